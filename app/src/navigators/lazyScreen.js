import { useIsFocused } from '@react-navigation/native';
import { Suspense, lazy, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Loading } from '../components/QueryState';
import { ErrorBoundary } from '../components/shell/ErrorBoundary';

const screens = new Map();

function createScreen({ load }) {
  // React remembers a failed download for good, so a failure gets a fresh loader for the next try.
  const loader = () =>
    lazy(() =>
      load().catch((error) => {
        Content = loader();
        throw error;
      }),
    );
  let Content = loader();

  function Loaded(props) {
    const [Current] = useState(() => Content);
    return (
      <Suspense fallback={<Loading />}>
        <Current {...props} />
      </Suspense>
    );
  }

  return function LazyScreen(props) {
    const { navigation } = props;
    // A browser would otherwise let the keyboard reach the tabs that lie behind this one.
    const hidden = !useIsFocused() && Platform.OS === 'web';
    return (
      <View style={[styles.screen, hidden && styles.hidden]}>
        <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          <Loaded {...props} />
        </ErrorBoundary>
      </View>
    );
  };
}

/** The component of a declared route: loaded on first use, behind its own error boundary. */
export function lazyScreen(route) {
  if (!screens.has(route.name)) screens.set(route.name, createScreen(route));
  return screens.get(route.name);
}

const styles = StyleSheet.create({ screen: { flex: 1 }, hidden: { visibility: 'hidden' } });
