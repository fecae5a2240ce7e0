import { BAR_MAX_FONT_SCALE, radii, spacing, Text, Touchable, useTheme } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export interface DoneButtonProps {
  count: number;
  onPress: () => void;
}

/** Narrower than `Button`, to fit beside the shutter on a small phone and with large text. */
export function DoneButton({ count, onPress }: DoneButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('capture.batch.done', { count });

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors.primary }]}
      onPress={() => onPress()}
    >
      <Text
        variant="label"
        weight="semibold"
        color="onPrimary"
        isCentered
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: 96,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
