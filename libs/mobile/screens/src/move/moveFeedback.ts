import { useServices } from '@snipstow/core';
import type { MoveBatch } from '@snipstow/domain';
import { useUndoMoveMutation } from '@snipstow/feature-items';
import { useRef } from 'react';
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

  // A ref, because a second tap can arrive before the first has disabled the button.
  const requestedBatchIdRef = useRef<string>(null);

  return (batchId) => {
    if (requestedBatchIdRef.current === batchId) return;
    requestedBatchIdRef.current = batchId;
    undoMutation.mutate(batchId, {
      onSettled: (result) => {
        if (!result?.restoredCount) requestedBatchIdRef.current = null;
      },
    });
  };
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
