import { getItemName } from '@snipstow/core';
import type { CleanupAction, CleanupCard, Decision } from '@snipstow/feature-cleanup';
import { useRemovalSummaryMutation } from '@snipstow/feature-items';
import { spacing, useIsShortScreen } from '@snipstow/ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { DestinationPickerSheet } from '../destinationPicker/DestinationPickerSheet';
import { RemovalDialog } from '../removal/RemovalDialog';
import { ActionButtons } from './ActionButtons';
import { StackCard } from './StackCard';
import type { CardExit } from './useCardExit';
import { STACK_OFFSET } from './useCardMotion';

const LOWER_CARD_COUNT = 2;

export interface CardStackProps extends CardExit {
  topCard: CleanupCard;
  lowerCards: readonly CleanupCard[];
}

export function CardStack({
  topCard,
  lowerCards,
  exit,
  isBusy,
  startExit,
}: CardStackProps): React.JSX.Element {
  const { t } = useTranslation();
  const paddingBottom = useIsShortScreen() ? spacing.xs : spacing.lg;
  // The picker and the dialog name their item, because a sync can replace the top card behind them.
  const [movedItemId, setMovedItemId] = useState<string | null>(null);
  const summaryMutation = useRemovalSummaryMutation();
  const topCardName = getItemName(t, topCard);

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(topCardName),
    [topCard.id, topCardName],
  );

  function submitDecision(decision: Decision): void {
    startExit({ itemId: topCard.id, decision });
  }

  function requestAction(action: CleanupAction): void {
    if (isBusy) return;
    if (action === 'move') setMovedItemId(topCard.id);
    else if (action !== 'discard') submitDecision({ action });
    else if (topCard.childCount > 0) summaryMutation.mutate([topCard.id]);
    else submitDecision({ action, childPolicy: 'moveChildrenToParent' });
  }

  const stackCards = [topCard, ...lowerCards.slice(0, LOWER_CARD_COUNT)].map((card, index) => (
    <StackCard
      key={card.id}
      card={card}
      stackIndex={index}
      exitAction={exit?.itemId === card.id ? exit.decision.action : null}
      onSwipe={requestAction}
    />
  ));

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <View style={styles.stack}>{stackCards.reverse()}</View>
      <ActionButtons onPress={requestAction} />
      <DestinationPickerSheet
        isOpen={movedItemId === topCard.id}
        purpose="move"
        movedItemIds={[topCard.id]}
        onSelect={(destinationId) => submitDecision({ action: 'move', destinationId })}
        onClose={() => setMovedItemId(null)}
      />
      {summaryMutation.data?.singleItem?.id === topCard.id && (
        <RemovalDialog
          kind="discard"
          summary={summaryMutation.data}
          onConfirm={(childPolicy) => submitDecision({ action: 'discard', childPolicy })}
          onClose={summaryMutation.reset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  stack: { flex: 1, marginBottom: LOWER_CARD_COUNT * STACK_OFFSET },
});
