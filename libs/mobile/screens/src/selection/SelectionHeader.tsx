import { useItemIdsQuery, type ItemScope } from '@snipstow/feature-items';
import { HeaderBar, TextButton } from '@snipstow/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectionState } from './selectionHooks';

export interface SelectionHeaderProps {
  /** The items that "Select all" selects. */
  scope: ItemScope;
}

export function SelectionHeader({ scope }: SelectionHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const { selectedIds, selectItems, retainItems, endSelection } = useSelectionState(
    (state) => state,
  );
  const { data: itemIds } = useItemIdsQuery(scope);

  // An undo or a sync can take a selected item out of the list. No action may then apply to it.
  useEffect(() => {
    if (itemIds !== undefined) retainItems(itemIds);
  }, [itemIds, retainItems]);

  return (
    <HeaderBar
      title={t('organize.selection.count', { count: selectedIds.size })}
      leading={<TextButton label={t('common.cancel')} onPress={endSelection} />}
      trailing={
        <TextButton
          label={t('organize.selection.selectAll')}
          weight="semibold"
          isDisabled={itemIds === undefined}
          onPress={() => selectItems(itemIds ?? [])}
        />
      }
    />
  );
}
