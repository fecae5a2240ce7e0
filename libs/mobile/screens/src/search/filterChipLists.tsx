import type { ExpiryFilter, ItemFilters, Tag } from '@snipstow/domain';
import { Chip } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { toggleExpiryFilter, toggleTagFilter } from './filterChanges';

export interface FilterControlProps {
  filters: ItemFilters;
  onChange: (filters: ItemFilters) => void;
}

export function ExpiryFilterChips({
  options,
  filters,
  onChange,
}: FilterControlProps & { options: readonly ExpiryFilter[] }): React.JSX.Element[] {
  const { t } = useTranslation();

  return options.map((expiry) => (
    <Chip
      key={expiry}
      role="checkbox"
      label={t(`search.filters.expiry.${expiry}`)}
      isSelected={filters.expiry === expiry}
      onPress={() => onChange(toggleExpiryFilter(filters, expiry))}
    />
  ));
}

export function TagFilterChips({
  tags,
  filters,
  onChange,
}: FilterControlProps & { tags: readonly Tag[] }): React.JSX.Element[] {
  return tags.map((tag) => (
    <Chip
      key={tag.id}
      role="checkbox"
      label={tag.name}
      dotColor={tag.color}
      isSelected={filters.tagIds.includes(tag.id)}
      onPress={() => onChange(toggleTagFilter(filters, tag.id))}
    />
  ));
}
