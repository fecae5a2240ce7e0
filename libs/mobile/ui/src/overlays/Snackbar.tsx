import { durationsMs, radii, shadows, spacing } from '@snipstow/design-tokens';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { Text } from '../content/Text';
import { TextButton } from '../controls/TextButton';
import { useTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

const ENTERING_ANIMATION = FadeIn.duration(durationsMs.medium).reduceMotion(ReduceMotion.Never);

export interface SnackbarProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Snackbar({ message, action }: SnackbarProps): React.JSX.Element {
  const { colors } = useTheme();

  useAnnouncement(action ? `${message}. ${action.label}` : message);

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.snackbar, { backgroundColor: colors.snackbar }]}
    >
      <Text variant="label" color="onSnackbar" style={styles.message}>
        {message}
      </Text>
      {action && (
        <>
          <Text aria-hidden variant="label" color="onSnackbar" style={styles.separator}>
            ·
          </Text>
          <TextButton {...action} isInline color="snackbarAction" />
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1, paddingVertical: spacing.lg },
  separator: { marginLeft: spacing.sm, marginRight: -spacing.xs },
});
