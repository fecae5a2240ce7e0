import type { LocatedItem } from '@snipstow/domain';
import { useItemDetailQuery, type MoveSource } from '@snipstow/feature-items';
import { SearchField, spacing, Text } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Breadcrumb } from '../components/Breadcrumb';
import { ConfirmDestinationButton } from './ConfirmDestinationButton';
import { ContainerList } from './ContainerList';
import { DestinationShortcuts } from './DestinationShortcuts';
import { NewContainerForm, type NewContainerDefaults } from './NewContainerForm';

export interface PickerOptions {
  /** `move` acts at once. `choose` fills in a form. */
  purpose: 'move' | 'choose';
  /** The level that opens first. It defaults to the parent of the moved items. */
  initialParentId?: string | null;
  canCreateContainer?: boolean;
  /** Prefills "New container", until the user selects another location. */
  newContainerDefaults?: NewContainerDefaults;
  onSelect: (destinationId: string | null) => void;
}

export interface DestinationPickerProps extends PickerOptions {
  source: MoveSource;
}

export function DestinationPicker({
  purpose,
  source,
  initialParentId = source.commonParentId ?? null,
  canCreateContainer = true,
  newContainerDefaults,
  onSelect,
}: DestinationPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [levelId, setLevelId] = useState(initialParentId);
  const [selectedId, setSelectedId] = useState(initialParentId);
  const [isCreating, setIsCreating] = useState(false);
  const { data: level } = useItemDetailQuery(levelId);
  const isSearching = text.trim() !== '';
  const scope = isSearching ? { text } : { parentId: levelId };

  function openLevel(containerId: string | null): void {
    setText('');
    setLevelId(containerId);
    setSelectedId(containerId);
  }

  function selectContainer(container: LocatedItem | null): void {
    Keyboard.dismiss();
    if (container !== null && container.childCount > 0) openLevel(container.id);
    else setSelectedId(container?.id ?? null);
  }

  if (isCreating) {
    const usesDefaults = selectedId === initialParentId && !isSearching;
    return (
      <NewContainerForm
        defaults={
          (usesDefaults && newContainerDefaults) || { name: text.trim(), parentId: selectedId }
        }
        subtrees={source.subtrees}
        onCreated={onSelect}
        onCancel={() => setIsCreating(false)}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {purpose === 'move'
            ? t('organize.picker.moveTitle', { count: source.subtrees.rootIds.size })
            : t('organize.picker.chooseTitle')}
        </Text>
        <SearchField
          value={text}
          placeholder={t('organize.picker.search')}
          clearLabel={t('search.clear')}
          onChangeText={setText}
        />
        <DestinationShortcuts
          excludedId={initialParentId}
          subtrees={source.subtrees}
          onSelect={onSelect}
          onCreate={canCreateContainer ? () => setIsCreating(true) : undefined}
        />
      </View>
      <ContainerList
        scope={scope}
        header={
          isSearching ? null : (
            <Breadcrumb path={level ? [...level.path, level] : []} onPress={openLevel} />
          )
        }
        subtrees={source.subtrees}
        selectedId={selectedId}
        onPress={selectContainer}
      />
      <ConfirmDestinationButton
        mode={purpose === 'move' && selectedId === source.commonParentId ? 'current' : purpose}
        destinationId={selectedId}
        onPress={() => onSelect(selectedId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
