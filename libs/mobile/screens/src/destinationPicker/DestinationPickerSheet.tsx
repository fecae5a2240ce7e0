import { useMoveSourceQuery } from '@snipstow/feature-items';
import { Sheet } from '@snipstow/ui';
import { QueryBoundary } from '../components/QueryBoundary';
import { DestinationPicker, type PickerOptions } from './DestinationPicker';

interface PickerLoaderProps extends PickerOptions {
  /** The existing items that will go to the destination. Empty for a new item. */
  movedItemIds: readonly string[];
}

export interface DestinationPickerSheetProps extends PickerLoaderProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Picks the parent of new or existing items. It closes itself after `onSelect`. */
export function DestinationPickerSheet({
  isOpen,
  onSelect,
  onClose,
  ...pickerProps
}: DestinationPickerSheetProps): React.JSX.Element {
  function selectDestination(destinationId: string | null): void {
    onClose();
    onSelect(destinationId);
  }

  return (
    <Sheet isOpen={isOpen} isTall onClose={onClose}>
      <PickerLoader {...pickerProps} onSelect={selectDestination} />
    </Sheet>
  );
}

function PickerLoader({ movedItemIds, ...options }: PickerLoaderProps): React.JSX.Element {
  const sourceQuery = useMoveSourceQuery(movedItemIds);

  return (
    <QueryBoundary query={sourceQuery}>
      {(source) => <DestinationPicker {...options} source={source} />}
    </QueryBoundary>
  );
}
