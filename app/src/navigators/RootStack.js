import { StackActions, getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useScreens } from '../hooks/useScreens';
import { useWideWindow } from '../hooks/useWideWindow';
import { tabsOf } from './access';
import { lazyScreen } from './lazyScreen';
import { MainTabs } from './MainTabs';
import { TAB_ROOT } from './paths';
import { SideRail } from './TabBar';

const Stack = createNativeStackNavigator();

// The same path with other ids is another screen, so that Back returns to the first.
const idOf = (path) => (route) =>
  (path?.match(/(?<=:)\w+/g) ?? []).map((name) => route.params?.[name]).join('/');

export function RootStack() {
  const routes = useScreens();
  const tabs = tabsOf(routes);
  const hasRail = useWideWindow() && tabs.length > 0;

  const renderLayout = ({ state, navigation, children }) => (
    <View style={styles.row}>
      {hasRail && (
        <SideRail
          tabs={tabs}
          activeName={getFocusedRouteNameFromRoute(state.routes[0]) ?? tabs[0].name}
          onSelect={(screen) => navigation.dispatch(StackActions.popTo(TAB_ROOT, { screen }))}
        />
      )}
      <View style={styles.screens}>{children}</View>
    </View>
  );

  return (
    <Stack.Navigator
      initialRouteName={tabs.length > 0 ? TAB_ROOT : 'SignIn'}
      layout={renderLayout}
      screenOptions={{ headerShown: false }}
    >
      {tabs.length > 0 && <Stack.Screen name={TAB_ROOT} component={MainTabs} />}
      {routes
        .filter(({ tab }) => !tab)
        .map((route) => (
          <Stack.Screen
            key={route.name}
            name={route.name}
            component={lazyScreen(route)}
            getId={idOf(route.path)}
            options={route.options}
          />
        ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
