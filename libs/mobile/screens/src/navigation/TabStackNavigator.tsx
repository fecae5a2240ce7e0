import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CleanupScreen } from '../cleanup/CleanupScreen';
import { DiscardedScreen } from '../discarded/DiscardedScreen';
import { HomeScreen } from '../home/HomeScreen';
import { ItemDetailScreen } from '../itemDetail/ItemDetailScreen';
import { MoveHistoryScreen } from '../moveHistory/MoveHistoryScreen';
import { PremiumScreen } from '../premium/PremiumScreen';
import { PrivacyScreen } from '../privacy/PrivacyScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { SearchScreen } from '../search/SearchScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TagsScreen } from '../tags/TagsScreen';
import type { TabStackRoutes } from './routes';

const Stack = createNativeStackNavigator<TabStackRoutes>();

export interface TabStackNavigatorProps {
  firstRoute: keyof TabStackRoutes;
}

export function TabStackNavigator({ firstRoute }: TabStackNavigatorProps): React.JSX.Element {
  return (
    <Stack.Navigator initialRouteName={firstRoute} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen
        name="ItemDetail"
        component={ItemDetailScreen}
        getId={({ params }) => params.itemId}
      />
      <Stack.Screen name="MoveHistory" component={MoveHistoryScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Cleanup" component={CleanupScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Premium" component={PremiumScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="Discarded" component={DiscardedScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
