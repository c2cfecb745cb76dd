import {
  DarkTheme,
  DefaultTheme,
  findFocusedRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { DialogHost } from '../components/dialogs';
import { useSession } from '../hooks/accounts/useSession';
import { ScreensContext } from '../hooks/useScreens';
import { useTheme } from '../hooks/useTheme';
import { followLinks, openLink } from '../libs/links';
import { routesFor } from './access';
import { declaredRoutes } from './declared';
import { WEB_BASE, actionOfLink, inAppPath, pathConfig, pathOfState, stateOfLink } from './paths';
import { RootStack } from './RootStack';
import { useKeptApp } from './useKeptApp';

const isWeb = Platform.OS === 'web';
const PUBLIC_PATHS = pathConfig(routesFor(declaredRoutes, null));
const documentTitle = { formatter: (options) => [options?.title, 'Work Portal'].filter(Boolean).join(' · ') };

const leadsInside = (link) => inAppPath(link) !== '/' && !stateOfLink(link, PUBLIC_PATHS);

/** Only a browser has an address bar to keep in step. An address that no screen has goes to `openLink`. */
const linkingOf = (config) => ({
  enabled: isWeb,
  prefixes: [],
  getPathFromState: (state) => `/${WEB_BASE}${pathOfState(state, config)}`,
  getStateFromPath(path) {
    const state = stateOfLink(path, config);
    // A route that remembers its path would put it back in the address bar, without the app's base.
    if (state) delete findFocusedRoute(state).path;
    if (!state && leadsInside(path)) queueMicrotask(() => openLink(path));
    return state;
  },
});

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    const { accent: primary, page: background, card, text, border } = colors;
    return { ...base, colors: { ...base.colors, primary, background, card, text, border } };
  }, [dark, colors]);
}

function Navigation({ user, onPlace }) {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const routes = useMemo(() => routesFor(declaredRoutes, user), [user]);
  const config = useMemo(() => pathConfig(routes), [routes]);
  const linking = useMemo(() => linkingOf(config), [config]);
  const signedIn = Boolean(user);
  useKeptApp(navigation, routes, signedIn);

  useEffect(() => {
    if (!ready) return undefined;
    return followLinks((link) => {
      const action = actionOfLink(link, config);
      if (action) navigation.dispatch(action);
      else if (leadsInside(link) && signedIn) navigation.navigate('Missing');
      else return !leadsInside(link);
      return true;
    });
  }, [ready, config, navigation, signedIn]);

  const reportPlace = () => signedIn && onPlace(pathOfState(navigation.getRootState(), config));

  function start() {
    setReady(true);
    reportPlace();
  }

  return (
    <ScreensContext value={routes}>
      <NavigationContainer
        ref={navigation}
        theme={useNavigationTheme()}
        linking={linking}
        documentTitle={documentTitle}
        onReady={start}
        onStateChange={reportPlace}
      >
        <Portal.Host>
          <RootStack />
          <DialogHost />
        </Portal.Host>
      </NavigationContainer>
    </ScreensContext>
  );
}

export function AppNavigator() {
  const { status, user, expired } = useSession();
  const place = useRef(null);

  useEffect(() => {
    if (isWeb) return undefined;
    getInitialURL().then((url) => url && openLink(url));
    const links = addEventListener('url', ({ url }) => openLink(url));
    return () => links.remove();
  }, []);

  // After an expired sign-in the person comes back to where they were. A sign-out leaves no trail.
  useEffect(() => {
    if (status !== 'signedOut' || !place.current) return;
    const link = expired ? place.current : '/';
    place.current = null;
    setTimeout(() => openLink(link));
  }, [status, expired]);

  if (status === 'starting') return null;
  return <Navigation key={user?.id ?? 'nobody'} user={user} onPlace={(path) => (place.current = path)} />;
}
