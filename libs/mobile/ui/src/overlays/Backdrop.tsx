import { Pressable } from 'react-native';
import { useTheme } from '../theme';
import { useSheetHost } from './sheetContext';

export interface BackdropProps {
  onPress: () => void;
}

export function Backdrop({ onPress }: BackdropProps): React.JSX.Element {
  const { colors } = useTheme();
  const { closeLabel } = useSheetHost();

  return (
    <Pressable
      role="button"
      aria-label={closeLabel}
      style={{ flex: 1, backgroundColor: colors.scrim }}
      onPress={onPress}
    />
  );
}
