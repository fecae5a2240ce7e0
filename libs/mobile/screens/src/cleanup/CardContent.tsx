import { formatShortPath, getItemName } from '@snipstow/core';
import { toLocalDate } from '@snipstow/domain';
import type { CleanupCard } from '@snipstow/feature-cleanup';
import { Pill, spacing, Text, useIsShortScreen } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ExpiryPill } from '../components/ExpiryPill';
import { ItemImage } from '../components/ItemImage';
import { formatDate } from '../format/dates';

export interface CardContentProps {
  card: CleanupCard;
}

/** An item and why it is offered. The thumbnail takes the space that the text leaves. */
export function CardContent({ card }: CardContentProps): React.JSX.Element {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const [imageSize, setImageSize] = useState(0);
  const lastSeenDate = formatDate(toLocalDate(card.lastSeenAt));

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isShortScreen && styles.compactContent]}
    >
      <View style={styles.pills}>
        <Pill label={t('cleanup.card.score', { score: card.attentionScore })} tone="warning" />
      </View>
      <View
        style={styles.imageArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setImageSize(Math.min(layout.width, layout.height))
        }
      >
        <View style={styles.image}>
          <ItemImage thumbPath={card.thumbPath} size={imageSize} />
        </View>
      </View>
      <View>
        <Text role="heading" variant={isShortScreen ? 'heading' : 'title'} numberOfLines={2}>
          {getItemName(t, card)}
        </Text>
        <Text variant="label" color={card.repairReason === null ? 'secondaryText' : 'warningText'}>
          {card.repairReason === null
            ? formatShortPath(t, card.path)
            : t(`items.repairReasons.${card.repairReason}`)}
        </Text>
      </View>
      <View style={styles.pills}>
        <ExpiryPill item={card} />
        <Pill label={t('items.detail.lastSeen', { when: lastSeenDate })} />
        {card.name === '' && card.tagNames.length === 0 && (
          <Pill label={t('cleanup.card.unlabeled')} />
        )}
        {card.isContainer && card.childCount === 0 && (
          <Pill label={t('cleanup.card.emptyContainer')} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: 20 },
  compactContent: { gap: 6, padding: spacing.md },
  imageArea: { flexGrow: 1, minHeight: 96 },
  // Out of the flow, so that the thumbnail's size cannot change the area that it was measured from.
  image: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
