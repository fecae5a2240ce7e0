import type { SqlExecutor } from '@snipstow/core';
import type { ExpiryFilter, ItemSearch } from '@snipstow/domain';
import { JSON_LIST, selectJsonArray, type SqlFragment } from '../sql';
import { buildAttentionCondition, buildHighScoreQuery } from './attentionQueries';
import { IS_EXPIRED, IS_EXPIRING_SOON } from './attentionScore';

// Sorting more matches costs more than reading the archive in order until a page is full.
export const MAX_RARE_MATCH_COUNT = 1500;

const EXPIRY_CONDITIONS = {
  // Without the hint, SQLite reads the whole archive in order to find the expired items.
  expired: `unlikely(${IS_EXPIRED})`,
  expiringSoon: IS_EXPIRING_SOON,
  none: 'items.expiry_date IS NULL',
} satisfies Record<ExpiryFilter, string>;

interface Filter {
  /** Tests one item. */
  condition: string;
  /** Selects the `row_id` of all matches, or more than MAX_RARE_MATCH_COUNT rows. */
  matchQuery: string;
  /** Bound to both `condition` and `matchQuery`. */
  parameters: string[];
}

function createColumnFilter(condition: string): Filter {
  const matchQuery = `SELECT row_id FROM items WHERE is_active = 1 AND ${condition}`;
  return { condition, matchQuery, parameters: [] };
}

function createTagFilter(tagId: string, rowIdColumn: string): Filter {
  const matchQuery = 'SELECT item_row_id AS row_id FROM item_tags WHERE tag_id = ?';
  // The unary plus keeps SQLite from starting at the tag's items, which it would have to sort.
  return { condition: `+${rowIdColumn} IN (${matchQuery})`, matchQuery, parameters: [tagId] };
}

function createAttentionFilter(search: ItemSearch): Filter {
  const highScoreQuery = buildHighScoreQuery(MAX_RARE_MATCH_COUNT + 1, search.attentionThreshold);
  return {
    condition: buildAttentionCondition(search),
    matchQuery: `SELECT row_id FROM (${highScoreQuery}) WHERE needs_attention`,
    parameters: [],
  };
}

function listFilters(search: ItemSearch, rowIdColumn: string): Filter[] {
  const { tagIds, expiry, containersOnly, needsAttention } = search.filters;
  const filters = tagIds.map((tagId) => createTagFilter(tagId, rowIdColumn));
  if (expiry !== null) filters.push(createColumnFilter(EXPIRY_CONDITIONS[expiry]));
  if (containersOnly) filters.push(createColumnFilter('items.is_container = 1'));
  if (needsAttention) filters.push(createAttentionFilter(search));
  return filters;
}

/** Returns the row ids that match the first filter with few matches, or null if there is none. */
async function findRareMatches(
  executor: SqlExecutor,
  filters: readonly Filter[],
): Promise<number[] | null> {
  for (const { matchQuery, parameters } of filters) {
    const rowIds = await selectJsonArray<number>(
      executor,
      `SELECT json_group_array(row_id) FROM (${matchQuery} LIMIT ${MAX_RARE_MATCH_COUNT + 1})`,
      parameters,
    );
    if (rowIds.length <= MAX_RARE_MATCH_COUNT) return rowIds;
  }
  return null;
}

/**
 * A filter with few matches never fills a page early, so the condition starts with their row ids,
 * which reject every other item without reading its row. `executor` comes from `bindCriteria`.
 */
export async function buildFilterCondition(
  executor: SqlExecutor,
  search: ItemSearch,
  rowIdColumn: string,
): Promise<SqlFragment> {
  const filters = listFilters(search, rowIdColumn);
  const sql = [...filters.map((filter) => filter.condition), 'items.is_active = 1'].join(' AND ');
  const parameters = filters.flatMap((filter) => filter.parameters);

  const rareRowIds = await findRareMatches(executor, filters);
  if (rareRowIds === null) return { sql, parameters };
  return {
    sql: `${rowIdColumn} IN ${JSON_LIST} AND ${sql}`,
    parameters: [JSON.stringify(rareRowIds), ...parameters],
  };
}
