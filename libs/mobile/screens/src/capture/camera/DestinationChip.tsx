import { getItemName } from '@snipstow/core';
import { useNextContainerQuery } from '@snipstow/feature-capture';
import { useItemDetailQuery } from '@snipstow/feature-items';
import { Chip } from '@snipstow/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DestinationPickerSheet } from '../../destinationPicker/DestinationPickerSheet';

export interface DestinationChipProps {
  parentId: string | null;
  onChange: (parentId: string | null) => void;
}

export function DestinationChip({ parentId, onChange }: DestinationChipProps): React.JSX.Element {
  const { t } = useTranslation();
  const { data: parent } = useItemDetailQuery(parentId);
  const { data: nextContainer } = useNextContainerQuery(parentId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getLabel(): string {
    if (parentId === null) return t('capture.camera.topLevelDestination');
    if (parent === null) return t('organize.picker.chooseTitle');
    return t('capture.camera.destination', { name: parent ? getItemName(t, parent) : '…' });
  }

  return (
    <>
      <Chip
        icon={Package}
        trailingIcon={ChevronDown}
        label={getLabel()}
        onPress={() => setIsPickerOpen(true)}
      />
      <DestinationPickerSheet
        isOpen={isPickerOpen}
        purpose="choose"
        movedItemIds={[]}
        initialParentId={parent?.id ?? null}
        newContainerDefaults={nextContainer ?? undefined}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
