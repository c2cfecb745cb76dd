import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFirstPages } from '../hooks/useFirstPages';
import { useScreens } from '../hooks/useScreens';
import { useWideWindow } from '../hooks/useWideWindow';
import { tabsOf } from './access';
import { lazyScreen } from './lazyScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  const tabs = tabsOf(useScreens());
  const wide = useWideWindow();
  useFirstPages();

  function renderBar({ state, navigation }) {
    if (wide) return null;
    function select(name) {
      const route = state.routes.find((each) => each.name === name);
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name, route.params);
    }
    return <TabBar tabs={tabs} activeName={state.routes[state.index].name} onSelect={select} />;
  }

  return (
    <Tabs.Navigator tabBar={renderBar} screenOptions={{ headerShown: false }}>
      {tabs.map((route) => (
        <Tabs.Screen key={route.name} name={route.name} component={lazyScreen(route)} />
      ))}
    </Tabs.Navigator>
  );
}
