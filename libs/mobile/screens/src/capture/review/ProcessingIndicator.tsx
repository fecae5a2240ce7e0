import { radii, shadows, spacing, Text, useTheme } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

export function ProcessingIndicator(): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('capture.review.processing');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.indicator, { backgroundColor: colors.snackbar }]}
    >
      <ActivityIndicator aria-hidden color={colors.onSnackbar} />
      <Text variant="label" weight="medium" color="onSnackbar">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    boxShadow: shadows.raised,
  },
});
