import type { SqlExecutor } from '@snipstow/core';
import type { Item, ItemSearch } from '@snipstow/domain';
import { getPageEnd, type Page } from '../page';
import { buildSql, selectJsonArray } from '../sql';
import { bindCriteria } from './bindCriteria';
import { selectPageOfItems } from './itemRows';
import { planSearch } from './planSearch';

/** With a text, name matches come first, and `search.sortOrder` does not apply. */
export async function listMatchingItems(
  executor: SqlExecutor,
  search: ItemSearch,
  page: Page,
): Promise<Item[]> {
  const boundExecutor = bindCriteria(executor, search);
  const { source, sortClause } = await planSearch(boundExecutor, search, getPageEnd(page));
  return selectPageOfItems(boundExecutor, buildSql`SELECT row_id ${source} ${sortClause}`, page);
}

/** The order is unspecified. */
export async function listMatchingItemIds(
  executor: SqlExecutor,
  search: ItemSearch,
): Promise<string[]> {
  const boundExecutor = bindCriteria(executor, search);
  const { source } = await planSearch(boundExecutor, search, Infinity);
  const { sql, parameters } = buildSql`SELECT json_group_array(id) ${source}`;
  return selectJsonArray(boundExecutor, sql, parameters);
}
