import { countActiveFilters, type ItemFilters } from '@snipstow/domain';
import { useTagsQuery } from '@snipstow/feature-items';
import { Chip, ChipRow, Sheet } from '@snipstow/ui';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpiryFilterChips, TagFilterChips, type FilterControlProps } from './filterChipLists';
import { FilterSheetContent } from './FilterSheetContent';

const TAG_CHIP_COUNT = 8;

export interface FilterChipsProps extends FilterControlProps {
  isShowingAllItems: boolean;
  onShowAllItems: () => void;
}

/** The common filters in one row, after a button that opens all of them. */
export function FilterChips({
  filters,
  isShowingAllItems,
  onChange,
  onShowAllItems,
}: FilterChipsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { data: tags = [] } = useTagsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = countActiveFilters(filters);

  function applyFilters(chosenFilters: ItemFilters): void {
    setIsSheetOpen(false);
    onChange(chosenFilters);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon={SlidersHorizontal}
          label={count === 0 ? undefined : String(count)}
          accessibilityLabel={
            count === 0 ? t('search.filters.title') : t('search.filters.active', { count })
          }
          isSelected={count > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          role="checkbox"
          label={t('search.filters.everything')}
          isSelected={isShowingAllItems}
          onPress={onShowAllItems}
        />
        <ExpiryFilterChips
          options={['expiringSoon', 'expired']}
          filters={filters}
          onChange={onChange}
        />
        <TagFilterChips
          tags={tags.slice(0, TAG_CHIP_COUNT)}
          filters={filters}
          onChange={onChange}
        />
        <Chip
          role="checkbox"
          label={t('search.filters.containers')}
          isSelected={filters.containersOnly}
          onPress={() => onChange({ ...filters, containersOnly: !filters.containersOnly })}
        />
      </ChipRow>
      <Sheet isOpen={isSheetOpen} isTall onClose={() => setIsSheetOpen(false)}>
        <FilterSheetContent initialFilters={filters} tags={tags} onApply={applyFilters} />
      </Sheet>
    </>
  );
}
