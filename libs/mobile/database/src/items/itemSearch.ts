import type { SqlExecutor } from '@snipstow/core';
import type { Item, ItemSearch } from '@snipstow/domain';
import type { Page } from '../page';
import { selectJsonArray, type SqlFragment } from '../sql';
import { bindCriteria } from './bindCriteria';
import { buildFilterCondition } from './itemFilters';
import { selectPageOfItems } from './itemRows';
import { buildMatchExpression } from './matchExpression';
import { PICKER_SORT_CLAUSE, SORT_CLAUSES } from './sortClauses';

interface Statement extends SqlFragment {
  /** Empty if `sql` already returns its rows in order. */
  sortClause: string;
}

const SELECT_TEXT_MATCHES = 'SELECT rowid AS row_id FROM item_search WHERE item_search MATCH ?';

async function buildFilterStatement(
  executor: SqlExecutor,
  column: string,
  search: ItemSearch,
): Promise<Statement> {
  const condition = await buildFilterCondition(executor, search, 'items.row_id');
  return {
    sql: `SELECT ${column} FROM items WHERE ${condition.sql}`,
    sortClause: SORT_CLAUSES[search.sortOrder],
    parameters: condition.parameters,
  };
}

/** FTS5 streams in rowid order, so a page needs no sort. Name matches come first. */
async function buildTextStatement(
  executor: SqlExecutor,
  column: string,
  search: ItemSearch,
): Promise<Statement> {
  const condition = await buildFilterCondition(executor, search, 'text_matches.row_id');
  const anyMatch = `(${buildMatchExpression(search.text)})`;
  const nameMatch = `name_words : ${anyMatch}`;
  // The limit keeps SQLite from copying the condition, and its subqueries, into both branches.
  return {
    sql: `SELECT ${column}
      FROM (${SELECT_TEXT_MATCHES} UNION ALL ${SELECT_TEXT_MATCHES} LIMIT -1) AS text_matches
      CROSS JOIN items USING (row_id) WHERE ${condition.sql}`,
    sortClause: '',
    parameters: [nameMatch, `${anyMatch} NOT ${nameMatch}`, ...condition.parameters],
  };
}

function buildSearchStatement(
  executor: SqlExecutor,
  column: string,
  search: ItemSearch,
): Promise<Statement> {
  return search.text.trim() === ''
    ? buildFilterStatement(executor, column, search)
    : buildTextStatement(executor, column, search);
}

export async function listMatchingItems(
  executor: SqlExecutor,
  search: ItemSearch,
  page: Page,
): Promise<Item[]> {
  const boundExecutor = bindCriteria(executor, search);
  const statement = await buildSearchStatement(boundExecutor, 'items.row_id', search);
  const rowIdQuery = `${statement.sql} ${statement.sortClause}`;
  return selectPageOfItems(boundExecutor, rowIdQuery, statement.parameters, page);
}

export function listMatchingContainers(
  executor: SqlExecutor,
  text: string,
  page: Page,
): Promise<Item[]> {
  // One letter can match half of the archive. The unary plus makes SQLite read the containers in
  // index order until the page is full, instead of reading and sorting every match.
  return selectPageOfItems(
    executor,
    `SELECT row_id FROM items WHERE is_active = 1 AND is_container = 1
       AND +row_id IN (${SELECT_TEXT_MATCHES})
     ${PICKER_SORT_CLAUSE}`,
    [buildMatchExpression(text)],
    page,
  );
}

/** The order is unspecified. */
export async function listMatchingItemIds(
  executor: SqlExecutor,
  search: ItemSearch,
): Promise<string[]> {
  const boundExecutor = bindCriteria(executor, search);
  const { sql, parameters } = await buildSearchStatement(boundExecutor, 'items.id', search);
  return selectJsonArray(boundExecutor, `SELECT json_group_array(id) FROM (${sql})`, parameters);
}
