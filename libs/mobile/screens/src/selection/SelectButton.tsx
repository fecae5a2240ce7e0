import { IconButton } from '@snipstow/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useSelectionState } from './selectionHooks';

export function SelectButton(): React.JSX.Element {
  const { t } = useTranslation();
  const selectItems = useSelectionState((state) => state.selectItems);

  return (
    <IconButton
      icon={CircleCheck}
      label={t('organize.selection.start')}
      onPress={() => selectItems([])}
    />
  );
}
