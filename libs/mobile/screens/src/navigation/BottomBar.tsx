import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { spacing, useTheme } from '@snipstow/ui';
import { View } from 'react-native';
import { SelectionActions } from '../selection/SelectionActions';
import { useSelectionState } from '../selection/selectionHooks';
import { useSnackbarAnchor } from '../snackbar/snackbarHooks';
import { TabBar } from './TabBar';

/** Shows the tabs, or the selection's actions while Selection mode is on. */
export function BottomBar(props: BottomTabBarProps): React.JSX.Element {
  const { colors } = useTheme();
  const isSelecting = useSelectionState((selection) => selection.isSelecting);
  const handleLayout = useSnackbarAnchor();
  const barStyle = {
    paddingBottom: Math.max(props.insets.bottom, spacing.xs),
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  };

  return (
    <View style={barStyle} onLayout={handleLayout}>
      <SelectionActions />
      {!isSelecting && <TabBar {...props} />}
    </View>
  );
}
