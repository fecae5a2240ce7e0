import { getItemName } from '@snipstow/core';
import type { HistoryBatch } from '@snipstow/feature-items';
import { Chip, ListRow } from '@snipstow/ui';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ItemImage } from '../components/ItemImage';
import { formatTime } from '../format/dates';
import { useUndoMove } from '../move/moveFeedback';

export interface MoveBatchRowProps {
  batch: HistoryBatch;
}

/** A batch that cannot be restored is greyed out, but its Undo still reports the result. */
export function MoveBatchRow({ batch }: MoveBatchRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const undoMove = useUndoMove();
  const { undoState } = batch;
  const destination = getDestinationName(t, batch);
  const title = t('organize.history.batch', { count: batch.itemCount, destination });
  const time = formatTime(batch.createdAt);

  return (
    <ListRow
      leading={<ItemImage thumbPath={batch.thumbPath} size={52} />}
      title={title}
      subtitle={
        undoState === 'available'
          ? time
          : `${time} · ${t(`organize.history.undoStates.${undoState}`)}`
      }
      isMuted={undoState !== 'available'}
      detail={
        <Chip
          label={t('common.undo')}
          accessibilityLabel={t('organize.history.undoBatch', { title })}
          isDisabled={undoState === 'undone'}
          onPress={() => undoMove(batch.id)}
        />
      }
    />
  );
}

function getDestinationName(t: TFunction, batch: HistoryBatch): string {
  if (batch.destinationId === null) return t('organize.history.topLevel');
  if (batch.destinationName === null) return t('organize.history.deletedContainer');
  return getItemName(t, { name: batch.destinationName });
}
