import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Appearance } from './src/components/shell/Appearance';
import { ErrorBoundary } from './src/components/shell/ErrorBoundary';
import { GestureRoot } from './src/components/shell/GestureRoot';
import { ToastHost } from './src/components/shell/ToastHost';
import { AppNavigator } from './src/navigators/AppNavigator';
import { DataProvider } from './src/sync/DataProvider';

export default function App() {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <DataProvider>
          <Appearance>
            <ErrorBoundary>
              <AppNavigator />
            </ErrorBoundary>
            <ToastHost />
          </Appearance>
        </DataProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
