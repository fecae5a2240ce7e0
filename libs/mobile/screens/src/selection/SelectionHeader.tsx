import { useListItemIdsMutation, type ItemScope } from '@snipstow/feature-items';
import { HeaderBar, TextButton } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { useSelectionState } from './selectionHooks';

export interface SelectionHeaderProps {
  /** The items that "Select all" selects. */
  scope: ItemScope;
}

export function SelectionHeader({ scope }: SelectionHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const { selectedIds, selectItems, endSelection } = useSelectionState((state) => state);
  const listIdsMutation = useListItemIdsMutation();

  return (
    <HeaderBar
      title={t('organize.selection.count', { count: selectedIds.size })}
      leading={<TextButton label={t('common.cancel')} onPress={endSelection} />}
      trailing={
        <TextButton
          label={t('organize.selection.selectAll')}
          weight="semibold"
          onPress={() => listIdsMutation.mutate(scope, { onSuccess: selectItems })}
        />
      }
    />
  );
}
