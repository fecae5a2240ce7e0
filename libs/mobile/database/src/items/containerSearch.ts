import type { SqlExecutor } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import type { Page } from '../page';
import { buildSql } from '../sql';
import { selectPageOfItems } from './itemRows';
import { PICKER_SORT_CLAUSE } from './sortClauses';
import {
  ALL_WORDS,
  buildMatchExpression,
  buildTextMatchQuery,
  buildWordCondition,
} from './textMatching';

export const MAX_SCANNED_CONTAINER_COUNT = 1000;

const SELECT_CONTAINERS = 'SELECT row_id FROM items WHERE is_active = 1 AND is_container = 1';

function searchFirstContainers(executor: SqlExecutor, text: string, page: Page): Promise<Item[]> {
  const rowIdQuery = buildSql`SELECT row_id
    FROM (${SELECT_CONTAINERS} ${PICKER_SORT_CLAUSE} LIMIT ${MAX_SCANNED_CONTAINER_COUNT})
    CROSS JOIN item_words USING (row_id) WHERE ${buildWordCondition(text, ALL_WORDS)}`;
  return selectPageOfItems(executor, rowIdQuery, page);
}

function searchAllContainers(executor: SqlExecutor, text: string, page: Page): Promise<Item[]> {
  // The unary plus makes SQLite read the containers in index order, instead of sorting the matches.
  const rowIdQuery = buildSql`${SELECT_CONTAINERS}
    AND +row_id IN (${buildTextMatchQuery(buildMatchExpression(text))}) ${PICKER_SORT_CLAUSE}`;
  return selectPageOfItems(executor, rowIdQuery, page);
}

/**
 * Searching all containers collects every match of `text`, which for one letter is half of the
 * archive. Such a text fills the page from the first containers, so those are searched first.
 */
export async function listMatchingContainers(
  executor: SqlExecutor,
  text: string,
  page: Page,
): Promise<Item[]> {
  const containers = await searchFirstContainers(executor, text, page);
  return containers.length === page.limit ? containers : searchAllContainers(executor, text, page);
}
