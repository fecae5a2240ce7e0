import { Platform, Pressable } from 'react-native';
import { useTheme } from '../theme';
import { useSheetHost } from './sheetContext';

export interface BackdropProps {
  onPress: () => void;
}

/** Hidden from TalkBack, which would otherwise start on it. Android Back closes the overlay. */
export function Backdrop({ onPress }: BackdropProps): React.JSX.Element {
  const { colors } = useTheme();
  const { closeLabel } = useSheetHost();

  return (
    <Pressable
      role="button"
      aria-label={closeLabel}
      aria-hidden={Platform.OS === 'android'}
      style={{ flex: 1, backgroundColor: colors.scrim }}
      onPress={onPress}
    />
  );
}
