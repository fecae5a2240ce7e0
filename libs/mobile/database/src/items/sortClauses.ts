import type { SortOrder } from '@snipstow/domain';

export const SORT_CLAUSES = {
  newest: 'ORDER BY items.created_at DESC, items.row_id DESC',
  name: 'ORDER BY items.sort_name, items.row_id',
} satisfies Record<SortOrder, string>;

/** Containers that hold something come first. */
export const PICKER_SORT_CLAUSE = 'ORDER BY items.is_empty, items.sort_name, items.row_id';
