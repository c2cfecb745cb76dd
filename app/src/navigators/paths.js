import { CommonActions, StackActions, getPathFromState, getStateFromPath } from '@react-navigation/native';

export const TAB_ROOT = 'Tabs';
export const WEB_BASE = 'app';

const pathsOf = (routes) =>
  Object.fromEntries(
    routes.filter(({ path }) => path != null).map(({ name, path, parse }) => [name, { path, parse }]),
  );

/** React Navigation's linking configuration. A deep link always has the first screen behind it. */
export function pathConfig(routes) {
  const tabs = routes.filter(({ tab }) => tab);
  const screens = pathsOf(routes.filter(({ tab }) => !tab));
  if (tabs.length === 0) return { initialRouteName: 'SignIn', screens };
  return { initialRouteName: TAB_ROOT, screens: { [TAB_ROOT]: { screens: pathsOf(tabs) }, ...screens } };
}

/** `/notices/42` from that link in any form: bare, `workportal://notices/42` or the web build's address. */
export const inAppPath = (link) =>
  `/${link.replace(/^https?:\/\/[^/]*|^workportal:\/\//, '').replace(/^\/*(app(\/|$|(?=\?)))?/, '')}`;

export function stateOfLink(link, config) {
  try {
    return getStateFromPath(inAppPath(link), config);
  } catch {
    // A link with a broken percent escape leads nowhere.
    return undefined;
  }
}

/** The navigation action that opens a link, or undefined if no screen of this person's has that path. */
export function actionOfLink(link, config) {
  const route = stateOfLink(link, config)?.routes.at(-1);
  if (!route) return undefined;
  if (route.name !== TAB_ROOT) return CommonActions.navigate(route.name, route.params);
  const tab = route.state?.routes.at(-1);
  return StackActions.popTo(TAB_ROOT, tab && { screen: tab.name, params: tab.params });
}

// Lists and objects would not survive the address bar, so they stay out of it.
function withPlainParams(state) {
  const routes = state.routes.map((route) => {
    if (route.name === TAB_ROOT)
      return route.state ? { ...route, state: withPlainParams(route.state) } : route;
    const params = Object.entries(route.params ?? {}).filter(
      ([, value]) => value != null && Object(value) !== value,
    );
    return { ...route, params: params.length > 0 ? Object.fromEntries(params) : undefined };
  });
  return { ...state, routes };
}

export const pathOfState = (state, config) => getPathFromState(withPlainParams(state), config);
