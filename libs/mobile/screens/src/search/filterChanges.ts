import type { ExpiryFilter, ItemFilters } from '@snipstow/domain';

export function toggleTagFilter(filters: ItemFilters, tagId: string): ItemFilters {
  const otherTagIds = filters.tagIds.filter((id) => id !== tagId);
  return {
    ...filters,
    tagIds: filters.tagIds.includes(tagId) ? otherTagIds : [...otherTagIds, tagId],
  };
}

export function toggleExpiryFilter(filters: ItemFilters, expiry: ExpiryFilter): ItemFilters {
  return { ...filters, expiry: filters.expiry === expiry ? null : expiry };
}
