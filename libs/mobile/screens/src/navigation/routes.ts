import type { CompositeNavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ItemFilters } from '@snipstow/domain';
import type { CaptureRoutes } from '../capture/captureRoutes';

/** Every tab has a stack with these routes, so a screen opens inside the current tab. */
export type TabStackRoutes = {
  Home: undefined;
  Search: { filters: ItemFilters; focusesInput: boolean };
  ItemDetail: { itemId: string };
  MoveHistory: undefined;
  Reminders: undefined;
  Cleanup: undefined;
  Settings: undefined;
  Premium: undefined;
  Tags: undefined;
  Discarded: undefined;
  Privacy: undefined;
};

export type TabRouteName = 'ArchiveTab' | 'RemindersTab' | 'CleanupTab' | 'SettingsTab';

export type TabRoutes = Record<TabRouteName, NavigatorScreenParams<TabStackRoutes> | undefined>;

/** Full-screen routes, which cover the tab bar. */
export type RootRoutes = CaptureRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ItemEdit: { itemId: string };
  PhotoViewer: { itemId: string };
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabStackRoutes> = NativeStackScreenProps<
  TabStackRoutes,
  Name
>;

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<TabStackRoutes>,
  NativeStackNavigationProp<RootRoutes>
>;
