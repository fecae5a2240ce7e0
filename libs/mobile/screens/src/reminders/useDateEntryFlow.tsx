import { Sheet } from '@snipstow/ui';
import { useState, type ReactNode } from 'react';
import { DestinationPickerSheet } from '../destinationPicker/DestinationPickerSheet';
import { DateEntry } from './DateEntry';

interface DateEntryFlow {
  startEntry: () => void;
  /** The caller renders this. */
  sheets: ReactNode;
}

/** Asks for a container, then for the expiry dates of its items. */
export function useDateEntryFlow(): DateEntryFlow {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const [containerId, setContainerId] = useState<string | null>(null);

  function openEntry(selectedId: string | null): void {
    setContainerId(selectedId);
    setIsEntryOpen(true);
  }

  return {
    startEntry: () => setIsPickerOpen(true),
    sheets: (
      <>
        <DestinationPickerSheet
          isOpen={isPickerOpen}
          purpose="choose"
          canCreateContainer={false}
          movedItemIds={[]}
          onSelect={openEntry}
          onClose={() => setIsPickerOpen(false)}
        />
        <Sheet isOpen={isEntryOpen} onClose={() => setIsEntryOpen(false)}>
          <DateEntry containerId={containerId} onClose={() => setIsEntryOpen(false)} />
        </Sheet>
      </>
    ),
  };
}
