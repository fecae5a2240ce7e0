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
import { JSON_LIST, selectJsonArray, selectValues } from '../sql';
import { buildAttentionCondition, IS_EXPIRED, IS_EXPIRING_SOON } from './attentionScore';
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
  // Without the hint, SQLite reads the whole archive in order to find a few expired items.
  expired: `unlikely(${IS_EXPIRED})`,
  expiringSoon: IS_EXPIRING_SOON,
  none: 'items.expiry_date IS NULL',
} satisfies Record<ExpiryFilter, string>;

const FROM_INDEXED_ITEMS = 'FROM item_search CROSS JOIN items ON items.row_id = item_search.rowid';
const TAGGED_ROW_IDS = '(SELECT item_row_id FROM item_tags WHERE tag_id = ?)';

// Sorting the items of a larger tag costs more than reading the archive in order until a page is full.
const MAX_SORTED_TAG_SIZE = 1500;

/**
 * Takes `filters.tagIds` as its parameters. `getRowIdTerm` returns the term to look up in a tag's
 * items. SQLite starts the query from those items, unless the term has a unary plus.
 */
function buildFilterCondition(search: ItemSearch, getRowIdTerm: (tagId: string) => string): string {
  const { filters } = search;
  const conditions = filters.tagIds.map((tagId) => `${getRowIdTerm(tagId)} IN ${TAGGED_ROW_IDS}`);
  if (filters.expiry !== null) conditions.push(EXPIRY_CONDITIONS[filters.expiry]);
  if (filters.containersOnly) conditions.push('items.is_container = 1');
  if (filters.needsAttention) conditions.push(buildAttentionCondition(search));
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

async function buildFilterStatement(
  executor: SqlExecutor,
  column: string,
  search: ItemSearch,
): Promise<Statement> {
  const { filters, sortOrder } = search;
  const rareTagIds = await selectValues<string>(
    executor,
    `SELECT id FROM tags WHERE id IN ${JSON_LIST} AND item_count <= ?`,
    [JSON.stringify(filters.tagIds), MAX_SORTED_TAG_SIZE],
  );
  const condition = buildFilterCondition(search, (tagId) =>
    rareTagIds.includes(tagId) ? 'items.row_id' : '+items.row_id',
  );
  return {
    sql: `SELECT ${column} FROM items WHERE ${condition}`,
    sortClause: SORT_CLAUSES[sortOrder],
    parameters: filters.tagIds,
  };
}

/** Repeats an expiry filter in a form that rejects a text match without reading its row. */
function buildExpiryPrefilter({ expiry }: ItemFilters): string {
  if (expiry === null || expiry === 'none') return 'true';
  return `+item_search.rowid IN (
    SELECT row_id FROM items WHERE is_active = 1 AND ${EXPIRY_CONDITIONS[expiry]}
  )`;
}

/** FTS5 streams in rowid order, so a page needs no sort. Name matches come first. */
function buildTextStatement(column: string, search: ItemSearch): Statement {
  const { tagIds } = search.filters;
  const selectMatches = `SELECT ${column} ${FROM_INDEXED_ITEMS}
    WHERE ${buildExpiryPrefilter(search.filters)}
      AND ${buildFilterCondition(search, () => '+item_search.rowid')} AND item_search MATCH ?`;
  const anyMatch = `(${buildMatchExpression(search.text)})`;
  const nameMatch = `name_words : ${anyMatch}`;
  return {
    sql: `${selectMatches} UNION ALL ${selectMatches}`,
    sortClause: '',
    parameters: [...tagIds, nameMatch, ...tagIds, `${anyMatch} NOT ${nameMatch}`],
  };
}

async function buildSearchStatement(
  executor: SqlExecutor,
  column: string,
  search: ItemSearch,
): Promise<Statement> {
  return search.text.trim() === ''
    ? buildFilterStatement(executor, column, search)
    : buildTextStatement(column, search);
}

export async function listMatchingItems(
  executor: SqlExecutor,
  search: ItemSearch,
  page: Page,
): Promise<Item[]> {
  const { sql, sortClause, parameters } = await buildSearchStatement(
    executor,
    'items.row_id',
    search,
  );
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
export async function listMatchingItemIds(
  executor: SqlExecutor,
  search: ItemSearch,
): Promise<string[]> {
  const { sql, parameters } = await buildSearchStatement(executor, 'items.id', search);
  return selectJsonArray(
    bindCriteria(executor, search),
    `SELECT json_group_array(id) FROM (${sql})`,
    parameters,
  );
}
