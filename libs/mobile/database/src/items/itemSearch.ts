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
import { selectJsonArray } from '../sql';
import { IS_EXPIRED, IS_EXPIRING_SOON, NEEDS_ATTENTION } from './attentionScore';
import { bindCriteria } from './bindCriteria';
import { selectPageOfItems } from './itemRows';
import { PICKER_SORT_CLAUSE, SORT_CLAUSES } from './sortClauses';

interface Statement {
  sql: string;
  /** Empty if `sql` already returns its rows in order. */
  sortClause: string;
  parameters: SqlValue[];
}

const EXPIRY_CONDITIONS = {
  expired: IS_EXPIRED,
  expiringSoon: IS_EXPIRING_SOON,
  none: 'items.expiry_date IS NULL',
} satisfies Record<ExpiryFilter, string>;

const FROM_INDEXED_ITEMS = 'FROM item_search CROSS JOIN items ON items.row_id = item_search.rowid';
const TAGGED_ROW_IDS = '(SELECT item_row_id FROM item_tags WHERE tag_id = ?)';

/** Takes `filters.tagIds` as its parameters. */
function buildFilterCondition(rowIdColumn: string, filters: ItemFilters): string {
  const conditions = filters.tagIds.map(() => `${rowIdColumn} IN ${TAGGED_ROW_IDS}`);
  if (filters.expiry !== null) conditions.push(EXPIRY_CONDITIONS[filters.expiry]);
  if (filters.containersOnly) conditions.push('items.is_container = 1');
  if (filters.needsAttention) conditions.push(NEEDS_ATTENTION);
  return [...conditions, 'items.is_active = 1'].join(' AND ');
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

function buildSearchStatement(column: string, { text, filters, sortOrder }: ItemSearch): Statement {
  const { tagIds } = filters;
  if (text.trim() === '') {
    const sql = `SELECT ${column} FROM items WHERE ${buildFilterCondition('items.row_id', filters)}`;
    return { sql, sortClause: SORT_CLAUSES[sortOrder], parameters: tagIds };
  }

  // FTS5 streams in rowid order, so a page needs no sort. Without the unary plus, SQLite would
  // repeat the text query for each item of a tag.
  const selectMatches = `SELECT ${column} ${FROM_INDEXED_ITEMS}
    WHERE ${buildFilterCondition('+item_search.rowid', filters)} AND item_search MATCH ?`;
  const anyMatch = `(${buildMatchExpression(text)})`;
  const nameMatch = `name_words : ${anyMatch}`;
  return {
    sql: `${selectMatches} UNION ALL ${selectMatches}`,
    sortClause: '',
    parameters: [...tagIds, nameMatch, ...tagIds, `${anyMatch} NOT ${nameMatch}`],
  };
}

export function listMatchingItems(
  executor: SqlExecutor,
  search: ItemSearch,
  page: Page,
): Promise<Item[]> {
  const { sql, sortClause, parameters } = buildSearchStatement('items.row_id', search);
  return selectPageOfItems(
    bindCriteria(executor, search),
    `${sql} ${sortClause}`,
    parameters,
    page,
  );
}

export function listMatchingContainers(
  executor: SqlExecutor,
  text: string,
  page: Page,
): Promise<Item[]> {
  return selectPageOfItems(
    executor,
    `SELECT items.row_id ${FROM_INDEXED_ITEMS}
     WHERE items.is_container = 1 AND item_search MATCH ? ${PICKER_SORT_CLAUSE}`,
    [buildMatchExpression(text)],
    page,
  );
}

/** The order is unspecified. */
export function listMatchingItemIds(executor: SqlExecutor, search: ItemSearch): Promise<string[]> {
  const { sql, parameters } = buildSearchStatement('items.id', search);
  return selectJsonArray(
    bindCriteria(executor, search),
    `SELECT json_group_array(id) FROM (${sql})`,
    parameters,
  );
}
