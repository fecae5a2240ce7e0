import type { LocalDate } from './localDate';
import type { ExpiryState } from './expiry';

export type SortOrder = 'newest' | 'name';

export type ExpiryFilter = Exclude<ExpiryState, 'valid'>;

/** An item must satisfy every filter that is set. */
export interface ItemFilters {
  tagIds: string[];
  expiry: ExpiryFilter | null;
  containersOnly: boolean;
  needsAttention: boolean;
}

/** The inputs of the expiry and attention rules that are not stored on an item. */
export interface AttentionCriteria {
  today: LocalDate;
  attentionThreshold: number;
}

export interface ItemSearch extends AttentionCriteria {
  text: string;
  filters: ItemFilters;
  /** Applies when `text` is blank. Text results list name matches first. */
  sortOrder: SortOrder;
}

export const NO_FILTERS: ItemFilters = {
  tagIds: [],
  expiry: null,
  containersOnly: false,
  needsAttention: false,
};

export function countActiveFilters(filters: ItemFilters): number {
  const flags = [filters.expiry !== null, filters.containersOnly, filters.needsAttention];
  return filters.tagIds.length + flags.filter(Boolean).length;
}
