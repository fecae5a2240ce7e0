import { useServices } from '@snipstow/core';
import type { MoveBatch } from '@snipstow/domain';
import { useMoveItemsMutation } from '@snipstow/feature-items';
import { DestinationPickerSheet } from '../destinationPicker/DestinationPickerSheet';
import { useReportMove } from './moveFeedback';

export interface MoveSheetProps {
  isOpen: boolean;
  itemIds: readonly string[];
  onClose: () => void;
  onMoved?: () => void;
}

/** Picks a destination, moves the items there and offers Undo. */
export function MoveSheet({
  isOpen,
  itemIds,
  onClose,
  onMoved,
}: MoveSheetProps): React.JSX.Element {
  const { haptics } = useServices();
  const moveMutation = useMoveItemsMutation();
  const reportMove = useReportMove();

  function handleMoved(batch: MoveBatch): void {
    haptics.playEffect('success');
    reportMove(batch);
    onMoved?.();
  }

  return (
    <DestinationPickerSheet
      isOpen={isOpen}
      purpose="move"
      movedItemIds={itemIds}
      onSelect={(destinationId) =>
        moveMutation.mutate({ itemIds, destinationId }, { onSuccess: handleMoved })
      }
      onClose={onClose}
    />
  );
}
