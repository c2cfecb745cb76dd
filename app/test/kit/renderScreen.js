import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { Portal } from 'react-native-paper';
import { Provider } from 'react-redux';
import { DialogHost } from '../../src/components/dialogs';
import { ToastHost } from '../../src/components/shell/ToastHost';
import { sessionClosed, sessionOpened } from '../../src/redux/slice/sessionSlice';
import { store } from '../../src/redux/store';

const Stack = createNativeStackNavigator();

export const someone = (fields) => ({
  id: 'user-1',
  loginId: 'foreman',
  name: 'Shop foreman',
  kind: 'employee',
  roles: [],
  projectIds: [],
  company: { name: 'Test Steel', timeZone: 'Asia/Seoul', workWeek: [1, 2, 3, 4, 5], epoch: '1' },
  ...fields,
});

/** Draws a component as a screen of the app, for `user` (null for nobody). No data layer is started. */
export function renderScreen(Component, { user = someone(), params } = {}) {
  store.dispatch(user ? sessionOpened(user) : sessionClosed());
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  return renderAsync(
    <Provider store={store}>
      <QueryClientProvider client={client}>
        <NavigationContainer>
          <Portal.Host>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tested" component={Component} initialParams={params} />
            </Stack.Navigator>
            <DialogHost />
          </Portal.Host>
        </NavigationContainer>
        <ToastHost />
      </QueryClientProvider>
    </Provider>,
  );
}
