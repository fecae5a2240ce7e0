import { useServices } from '@snipstow/core';
import {
  useDeleteItemsMutation,
  useRemovalSummaryMutation,
  type ChildPolicy,
  type Removal,
} from '@snipstow/feature-items';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../snackbar/snackbarHooks';
import { RemovalDialog } from './RemovalDialog';

interface DeleteFlow {
  requestDelete: (itemIds: readonly string[]) => void;
  /** The caller renders this. */
  dialog: ReactNode;
}

/** Asks for confirmation, deletes the items and reports the result. */
export function useDeleteFlow(onDeleted?: () => void): DeleteFlow {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const summaryMutation = useRemovalSummaryMutation();
  const deleteMutation = useDeleteItemsMutation();

  function reportDeletion(removal: Removal): void {
    haptics.playEffect('impact');
    showSnackbar({ message: t('organize.removal.deleted', { count: removal.items.length }) });
    onDeleted?.();
  }

  function deleteItems(itemIds: readonly string[], childPolicy: ChildPolicy): void {
    showSnackbar({ message: t('organize.removal.deleting') });
    deleteMutation.mutate({ itemIds, childPolicy }, { onSuccess: reportDeletion });
  }

  return {
    requestDelete: summaryMutation.mutate,
    dialog: summaryMutation.isSuccess && (
      <RemovalDialog
        kind="delete"
        summary={summaryMutation.data}
        onConfirm={(childPolicy) => deleteItems(summaryMutation.variables, childPolicy)}
        onClose={summaryMutation.reset}
      />
    ),
  };
}
