import { useSetting, useUpdateSettings } from '@snipstow/core';
import type { SortOrder } from '@snipstow/domain';
import { IconButton, ListGroup, ListRow, SelectionMark, Sheet, SheetContent } from '@snipstow/ui';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const SORT_OPTIONS = [
  { sortOrder: 'newest', icon: Clock },
  { sortOrder: 'name', icon: ArrowDownAZ },
] as const;

/** Sets the order of every grid. */
export function SortButton(): React.JSX.Element {
  const { t } = useTranslation();
  const currentSortOrder = useSetting('sortOrder');
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);

  function selectSortOrder(sortOrder: SortOrder): void {
    updateSettings({ sortOrder });
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon={ArrowDownUp}
        label={t('search.sort.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetContent title={t('search.sort.title')}>
          <ListGroup>
            {SORT_OPTIONS.map(({ sortOrder, icon }) => (
              <ListRow
                key={sortOrder}
                role="radio"
                icon={icon}
                title={t(`search.sort.${sortOrder}`)}
                isChecked={sortOrder === currentSortOrder}
                trailing={<SelectionMark isSelected={sortOrder === currentSortOrder} />}
                onPress={() => selectSortOrder(sortOrder)}
              />
            ))}
          </ListGroup>
        </SheetContent>
      </Sheet>
    </>
  );
}
