import { getItemName } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import { spacing, Text, TextButton, useIsLargeText, useIsShortScreen } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemImage } from '../components/ItemImage';

// The name shares its line with the thumbnail and a button.
const NAME_MAX_FONT_SCALE = 1.5;

export interface DateEntryHeaderProps {
  item: Item;
  remainingCount: number;
  onSkip: () => void;
}

export function DateEntryHeader({
  item,
  remainingCount,
  onSkip,
}: DateEntryHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const imageSize = useIsShortScreen() || isLargeText ? 56 : 96;

  return (
    <View style={styles.header}>
      <ItemImage thumbPath={item.thumbPath} size={imageSize} />
      <View style={styles.text}>
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={NAME_MAX_FONT_SCALE}
          numberOfLines={2}
          aria-live="polite"
        >
          {getItemName(t, item)}
        </Text>
        <Text variant="label" color="secondaryText">
          {t('reminders.entry.remaining', { count: remainingCount })}
        </Text>
      </View>
      <TextButton
        label={t('reminders.entry.skip')}
        weight="semibold"
        color="link"
        onPress={onSkip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
