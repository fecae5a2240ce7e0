import type { ExpiryFilter, ItemSearch } from '@snipstow/domain';
import { buildSql, type SqlFragment } from '../sql';
import { buildAttentionCondition, buildAttentionMatchQuery } from './attentionQueries';
import { IS_EXPIRED, IS_EXPIRING_SOON } from './attentionScore';

const EXPIRY_CONDITIONS = {
  // Without the hint, SQLite reads the whole archive in order to find the expired items.
  expired: `unlikely(${IS_EXPIRED})`,
  expiringSoon: IS_EXPIRING_SOON,
  none: 'items.expiry_date IS NULL',
} satisfies Record<ExpiryFilter, string>;

/** A statement with a filter must run through `bindCriteria`, and join with `USING (row_id)`. */
export interface Filter {
  /** Tests one row of `items`. */
  condition: SqlFragment;
  /** Equals `condition`, but can cost more to start and less per row. */
  scanCondition: SqlFragment;
  /** Selects the `row_id` of each active item that meets `condition`. */
  matchQuery: SqlFragment;
}

function createColumnFilter(sql: string): Filter {
  const condition = { sql, parameters: [] };
  const matchQuery = buildSql`SELECT row_id FROM items WHERE is_active = 1 AND ${condition}`;
  return { condition, scanCondition: condition, matchQuery };
}

function createTagFilter(tagId: string): Filter {
  const matchQuery = {
    sql: 'SELECT item_row_id AS row_id FROM item_tags WHERE tag_id = ?',
    parameters: [tagId],
  };
  return {
    condition: {
      sql: 'EXISTS (SELECT 1 FROM item_tags WHERE tag_id = ? AND item_row_id = row_id)',
      parameters: [tagId],
    },
    // The unary plus keeps SQLite from starting at the tag's items, which it would have to sort.
    scanCondition: buildSql`+row_id IN (${matchQuery})`,
    matchQuery,
  };
}

function createAttentionFilter(search: ItemSearch): Filter {
  return {
    ...createColumnFilter(buildAttentionCondition(search)),
    matchQuery: { sql: buildAttentionMatchQuery(search), parameters: [] },
  };
}

export function listFilters(search: ItemSearch): Filter[] {
  const { tagIds, expiry, containersOnly, needsAttention } = search.filters;
  const filters = tagIds.map(createTagFilter);
  if (expiry !== null) filters.push(createColumnFilter(EXPIRY_CONDITIONS[expiry]));
  if (containersOnly) filters.push(createColumnFilter('items.is_container = 1'));
  if (needsAttention) filters.push(createAttentionFilter(search));
  return filters;
}
