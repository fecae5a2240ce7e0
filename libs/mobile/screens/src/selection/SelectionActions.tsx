import { ActionBar, ActionBarButton, Sheet, spacing } from '@snipstow/ui';
import { useIsMutating } from '@tanstack/react-query';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoveSheet } from '../move/MoveSheet';
import { useDeleteFlow } from '../removal/useDeleteFlow';
import { AddTagContent } from './AddTagContent';
import { RemoveTagContent } from './RemoveTagContent';
import { useSelectionState } from './selectionHooks';

const SHEET_ACTIONS = [
  { name: 'move', icon: FolderInput },
  { name: 'addTag', icon: Tag },
  { name: 'removeTag', icon: CircleMinus },
] as const;

type SheetName = (typeof SHEET_ACTIONS)[number]['name'];

/** Stays mounted outside Selection mode, so that its sheets can finish closing. */
export function SelectionActions(): React.JSX.Element {
  const { t } = useTranslation();
  const { isSelecting, selectedIds, endSelection } = useSelectionState((state) => state);
  const deleteFlow = useDeleteFlow(endSelection);
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const [itemIds, setItemIds] = useState<readonly string[]>([]);
  const isWriting = useIsMutating() > 0;
  const isDisabled = selectedIds.size === 0 || isWriting;

  function openSheet(name: SheetName): void {
    setItemIds([...selectedIds]);
    setOpenSheetName(name);
  }

  function closeSheet(): void {
    setOpenSheetName(null);
  }

  function finishAction(): void {
    closeSheet();
    endSelection();
  }

  return (
    <>
      {isSelecting && (
        <View style={styles.actions}>
          <ActionBar>
            {SHEET_ACTIONS.map(({ name, icon }) => (
              <ActionBarButton
                key={name}
                icon={icon}
                label={t(`organize.selection.${name}`)}
                isPrimary={name === 'move'}
                isDisabled={isDisabled}
                onPress={() => openSheet(name)}
              />
            ))}
            <ActionBarButton
              icon={Trash}
              label={t('common.delete')}
              isDisabled={isDisabled}
              onPress={() => deleteFlow.requestDelete([...selectedIds])}
            />
          </ActionBar>
        </View>
      )}
      <MoveSheet
        isOpen={openSheetName === 'move'}
        itemIds={itemIds}
        onClose={closeSheet}
        onMoved={endSelection}
      />
      <Sheet isOpen={openSheetName === 'addTag'} onClose={closeSheet}>
        <AddTagContent itemIds={itemIds} onDone={finishAction} />
      </Sheet>
      <Sheet isOpen={openSheetName === 'removeTag'} onClose={closeSheet}>
        <RemoveTagContent itemIds={itemIds} onDone={finishAction} />
      </Sheet>
      {deleteFlow.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
