import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): React.JSX.Element {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {() => <TabStack firstRoute={tab.firstRoute} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
