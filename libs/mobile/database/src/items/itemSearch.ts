import type { SqlExecutor, SqlValue } from '@snipstow/core';
import {
  parseSearchTerms,
  type ExpiryFilter,
  type Item,
  type ItemFilters,
  type ItemSearch,
  type SearchTerm,
} from '@snipstow/domain';
import type { Page } from '../page';
import { selectValues } from '../sql';
import {
  CRITERIA_TABLE,
  getCriteriaParameters,
  IS_EXPIRED,
  IS_EXPIRING_SOON,
  NEEDS_ATTENTION,
} from './attentionScore';
import { ITEM_COLUMNS, parseItemRow, type ItemRow } from './itemRows';
import { SORT_CLAUSES } from './sortClauses';

interface Statement {
  sql: string;
  parameters: SqlValue[];
}

const EXPIRY_CONDITIONS = {
  expired: IS_EXPIRED,
  expiringSoon: IS_EXPIRING_SOON,
  none: 'items.expiry_date IS NULL',
} satisfies Record<ExpiryFilter, string>;

const HAS_TAG = 'EXISTS (SELECT 1 FROM item_tags WHERE tag_id = ? AND item_row_id = items.row_id)';

/** Takes `filters.tagIds` as its parameters. */
function buildFilterCondition(filters: ItemFilters): string {
  const conditions = ['items.is_active = 1', ...filters.tagIds.map(() => HAS_TAG)];
  if (filters.expiry !== null) conditions.push(EXPIRY_CONDITIONS[filters.expiry]);
  if (filters.containersOnly) conditions.push('items.is_container = 1');
  if (filters.needsAttention) conditions.push(NEEDS_ATTENTION);
  return conditions.join(' AND ');
}

/** Words contain no punctuation, so quoting them leaves no FTS5 syntax in the user's text. */
function buildPrefixExpression(words: readonly string[]): string {
  return words.map((word) => `"${word}"*`).join(' AND ');
}

function buildTermExpression({ words, joinedWords }: SearchTerm): string {
  const alternatives = new Set([words, joinedWords].map(buildPrefixExpression));
  return `(${[...alternatives].join(' OR ')})`;
}

function buildMatchExpression(text: string): string {
  const terms = parseSearchTerms(text);
  // An empty phrase matches nothing, which is the result for a query of only punctuation.
  return terms.length === 0 ? '""' : terms.map(buildTermExpression).join(' AND ');
}

function buildSearchStatement(columns: string, search: ItemSearch): Statement {
  const condition = buildFilterCondition(search.filters);
  const parameters = [...getCriteriaParameters(search), ...search.filters.tagIds];

  if (search.text.trim() === '') {
    const sql = `SELECT ${columns} FROM ${CRITERIA_TABLE} CROSS JOIN items
      WHERE ${condition} ${SORT_CLAUSES[search.sortOrder]}`;
    return { sql, parameters };
  }

  // FTS5 streams in rowid order, so a page costs the same however many items match.
  const selectMatches = `SELECT ${columns} FROM ${CRITERIA_TABLE}
    CROSS JOIN item_search CROSS JOIN items ON items.row_id = item_search.rowid
    WHERE ${condition} AND item_search MATCH ?`;
  const anyMatch = `(${buildMatchExpression(search.text)})`;
  const nameMatch = `name_words : ${anyMatch}`;
  return {
    sql: `${selectMatches} UNION ALL ${selectMatches}`,
    parameters: [...parameters, nameMatch, ...parameters, `${anyMatch} NOT ${nameMatch}`],
  };
}

export async function listMatchingItems(
  executor: SqlExecutor,
  search: ItemSearch,
  page: Page,
): Promise<Item[]> {
  const { sql, parameters } = buildSearchStatement(ITEM_COLUMNS, search);
  const rows = await executor.execute<ItemRow>(`${sql} LIMIT ? OFFSET ?`, [
    ...parameters,
    page.limit,
    page.offset,
  ]);
  return rows.map(parseItemRow);
}

export function listMatchingItemIds(executor: SqlExecutor, search: ItemSearch): Promise<string[]> {
  const { sql, parameters } = buildSearchStatement('items.id', search);
  return selectValues(executor, sql, parameters);
}
