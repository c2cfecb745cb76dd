import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Loading } from '../components/QueryState';
import { ErrorBoundary } from '../components/shell/ErrorBoundary';

const screens = new Map();

function createScreen({ load }) {
  let loaded = {};

  // Not React.lazy, which holds its fallback for 300 ms however soon the script is there, and never forgets
  // a failed download. The memo spares a screen from being drawn again each time another covers it.
  const Loaded = memo(function Loaded(props) {
    const [{ Content, error }, setOutcome] = useState(loaded);
    useEffect(() => {
      if (Content) return;
      load().then(
        (module) => setOutcome((loaded = { Content: module.default })),
        (failure) => setOutcome({ error: failure }),
      );
    }, [Content]);
    if (error) throw error;
    return Content ? <Content {...props} /> : <Loading />;
  });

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
