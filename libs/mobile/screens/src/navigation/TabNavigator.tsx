import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BottomBar } from './BottomBar';
import type { TabRoutes } from './routes';
import { TABS } from './tabs';
import { TabStackNavigator } from './TabStackNavigator';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): React.JSX.Element {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomBar {...props} />}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {() => <TabStackNavigator firstRoute={tab.firstRoute} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
