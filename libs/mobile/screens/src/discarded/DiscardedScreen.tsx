import { useServices, useSetting } from '@snipstow/core';
import { useDiscardedItemsQuery, useRestoreDiscardedMutation } from '@snipstow/feature-items';
import { EmptyState, Screen } from '@snipstow/ui';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../components/BackHeader';
import { QueryBoundary } from '../components/QueryBoundary';
import { useDeleteFlow } from '../removal/useDeleteFlow';
import { useShowSnackbar } from '../snackbar/snackbarHooks';
import { DiscardedList } from './DiscardedList';

export function DiscardedScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const keepDiscarded = useSetting('keepDiscarded');
  const showSnackbar = useShowSnackbar();
  const itemsQuery = useDiscardedItemsQuery();
  const restoreMutation = useRestoreDiscardedMutation();
  const deleteFlow = useDeleteFlow();

  function reportRestoredCount(count: number): void {
    haptics.playEffect('success');
    showSnackbar({ message: t('settings.discarded.restored', { count }) });
  }

  function restoreItems(itemIds: readonly string[]): void {
    if (restoreMutation.isPending) return;
    restoreMutation.mutate(itemIds, { onSuccess: reportRestoredCount });
  }

  return (
    <Screen>
      <BackHeader title={t('settings.discarded.title')} />
      <QueryBoundary query={itemsQuery}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon={Trash}
              title={t('settings.discarded.emptyTitle')}
              message={t(`settings.discarded.emptyMessage.${keepDiscarded ? 'on' : 'off'}`)}
            />
          ) : (
            <DiscardedList
              query={itemsQuery}
              onRestore={restoreItems}
              onDelete={deleteFlow.requestDelete}
            />
          )
        }
      </QueryBoundary>
      {deleteFlow.dialog}
    </Screen>
  );
}
