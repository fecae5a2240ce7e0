import { useServices, useSetting } from '@snipstow/core';
import {
  useDeleteDiscardsMutation,
  type CleanupRound,
  type RoundOutcome,
} from '@snipstow/feature-cleanup';
import { Button, ConfirmationDialog, spacing } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenItem } from '../navigation/navigationHooks';
import { useShowSnackbar } from '../snackbar/snackbarHooks';

type NextStep = 'nextRound' | 'home';

export interface SummaryActionsProps extends RoundOutcome {
  round: CleanupRound;
}

/** With `keepDiscarded` off, either button first confirms the deletion of the round's discards. */
export function SummaryActions({
  round,
  discardedCount: count,
  nextRoundCardCount,
}: SummaryActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const keepDiscarded = useSetting('keepDiscarded');
  const openItem = useOpenItem();
  const showSnackbar = useShowSnackbar();
  const deleteMutation = useDeleteDiscardsMutation();
  const [unconfirmedStep, setUnconfirmedStep] = useState<NextStep | null>(null);

  function closeRound(step: NextStep): void {
    if (step === 'nextRound') {
      round.startNextRound();
    } else {
      openItem(null);
      round.endVisit();
    }
  }

  function deleteDiscards(step: NextStep): void {
    deleteMutation.mutate(round.reviews, {
      onSuccess: (deletedCount) => {
        haptics.playEffect('impact');
        closeRound(step);
        // In the next round, a snackbar would cover the action buttons.
        if (step === 'home') {
          showSnackbar({ message: t('organize.removal.deleted', { count: deletedCount }) });
        }
      },
    });
  }

  const requestStep = count > 0 && !keepDiscarded ? setUnconfirmedStep : closeRound;

  return (
    <View style={styles.actions}>
      {nextRoundCardCount > 0 && (
        <Button
          label={t('cleanup.summary.reviewMore', { count: nextRoundCardCount })}
          isDisabled={deleteMutation.isPending}
          onPress={() => requestStep('nextRound')}
        />
      )}
      <Button
        label={t('common.done')}
        variant={nextRoundCardCount > 0 ? 'secondary' : 'primary'}
        isDisabled={deleteMutation.isPending}
        onPress={() => requestStep('home')}
      />
      {unconfirmedStep !== null && (
        <ConfirmationDialog
          title={t('cleanup.deletion.title', { count })}
          message={t('organize.removal.delete.consequence')}
          actions={[
            {
              label: t('common.delete'),
              variant: 'destructive',
              onPress: () => deleteDiscards(unconfirmedStep),
            },
            {
              label: t('cleanup.deletion.keep', { count }),
              variant: 'secondary',
              onPress: () => closeRound(unconfirmedStep),
            },
          ]}
          cancelLabel={t('common.cancel')}
          onClose={() => setUnconfirmedStep(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, padding: spacing.lg },
});
