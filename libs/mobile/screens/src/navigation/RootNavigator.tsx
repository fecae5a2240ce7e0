import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CaptureScreen } from '../capture/CaptureScreen';
import { CutoutReviewScreen } from '../capture/CutoutReviewScreen';
import { NameItemsScreen } from '../capture/NameItemsScreen';
import { NewItemScreen } from '../capture/NewItemScreen';
import { ItemEditScreen } from '../itemEdit/ItemEditScreen';
import { PhotoViewerScreen } from '../photoViewer/PhotoViewerScreen';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

// The back swipe would compete with zooming, and would bypass the screen's own close handler.
const IMMERSIVE_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

/** No route is a native modal, because iOS would draw it above the sheets and the snackbar. */
export function RootNavigator(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Capture" component={CaptureScreen} options={IMMERSIVE_OPTIONS} />
      <Stack.Screen name="CutoutReview" component={CutoutReviewScreen} />
      <Stack.Screen name="NewItem" component={NewItemScreen} />
      <Stack.Screen name="NameItems" component={NameItemsScreen} />
      <Stack.Screen name="ItemEdit" component={ItemEditScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={IMMERSIVE_OPTIONS} />
    </Stack.Navigator>
  );
}
