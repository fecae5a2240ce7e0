import { useServices } from '@snipstow/core';
import type { MoveBatch } from '@snipstow/domain';
import { useUndoMoveMutation } from '@snipstow/feature-items';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../snackbar/snackbarHooks';

/** Returns a function that undoes a batch and reports how many items went back. */
export function useUndoMove(): (batchId: string) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const undoMutation = useUndoMoveMutation((result) => {
    haptics.playEffect(result.restoredCount > 0 ? 'success' : 'failure');
    showSnackbar({ message: t('organize.restored', { ...result }) });
  });

  return undoMutation.mutate;
}

/** Returns a function that shows the snackbar with Undo for a completed move. */
export function useReportMove(): (batch: MoveBatch) => void {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const undoMove = useUndoMove();

  return (batch) => {
    if (batch.itemCount === 0) {
      showSnackbar({ message: t('organize.alreadyThere') });
      return;
    }
    showSnackbar({
      message: t('organize.moved', { count: batch.itemCount }),
      action: { label: t('common.undo'), onPress: () => undoMove(batch.id) },
    });
  };
}
