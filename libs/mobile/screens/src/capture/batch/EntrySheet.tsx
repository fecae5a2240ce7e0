import { getErrorMessage } from '@snipstow/core';
import {
  useRemoveEntryMutation,
  useRetryFailedDrafts,
  useSetEntryStyleMutation,
  type BatchEntry,
} from '@snipstow/feature-capture';
import { useItemDetailQuery } from '@snipstow/feature-items';
import { Banner, Button, Sheet, SheetContent } from '@snipstow/ui';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../../snackbar/snackbarHooks';
import { SwitchStyleButton } from '../SwitchStyleButton';
import { EntryImage } from './EntryImage';

export interface EntrySheetProps {
  entry: BatchEntry;
  /** The photo's position in the batch, from 1. */
  number: number;
  isOpen: boolean;
  onClose: () => void;
}

export function EntrySheet({ entry, number, isOpen, onClose }: EntrySheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const retryFailedDrafts = useRetryFailedDrafts();
  const removeMutation = useRemoveEntryMutation();
  const styleMutation = useSetEntryStyleMutation();
  // A photographed box can become the destination of the shots that follow it.
  const { data: item } = useItemDetailQuery(entry.status === 'saved' ? entry.item.id : null);
  const childCount = item?.childCount ?? 0;

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={t('capture.batch.entry', { number })}>
        <EntryImage entry={entry} size={entry.status === 'saved' ? 180 : 120} />
        {'error' in entry && <Banner tone="danger" message={getErrorMessage(t, entry.error)} />}
        {entry.status === 'failed' && (
          <Button label={t('common.retry')} onPress={retryFailedDrafts} />
        )}
        {entry.status === 'saved' && (
          <SwitchStyleButton
            cutoutUsed={entry.item.cutoutUsed}
            onPress={(style) => {
              onClose();
              styleMutation.mutate(
                { entry, style },
                {
                  onSuccess: (reason) =>
                    reason && showSnackbar({ message: t(`capture.fallbackReasons.${reason}`) }),
                },
              );
            }}
          />
        )}
        {childCount > 0 && (
          <Banner message={t('capture.batch.holdsItems', { count: childCount })} />
        )}
        <Button
          icon={Trash}
          label={t('capture.batch.remove')}
          variant="danger"
          onPress={() => {
            onClose();
            removeMutation.mutate(entry.id);
          }}
        />
      </SheetContent>
    </Sheet>
  );
}
