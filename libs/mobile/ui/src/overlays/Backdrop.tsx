import { durationsMs } from '@snipstow/design-tokens';
import { useEffect, useState } from 'react';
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
  // The second half of a double tap must not close the overlay that the first half opened.
  const [hasOpened, setHasOpened] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasOpened(true), durationsMs.long);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Pressable
      role="button"
      aria-label={closeLabel}
      aria-hidden={Platform.OS === 'android'}
      style={{ flex: 1, backgroundColor: colors.scrim }}
      onPress={hasOpened ? onPress : undefined}
    />
  );
}
