import type { SqlExecutor } from '@snipstow/core';
import type { ItemSearch } from '@snipstow/domain';
import { buildSql, type SqlFragment } from '../sql';
import { findSelectiveFilter } from './findSelectiveFilter';
import { combineConditions, listFilters, type Filter } from './itemFilters';
import { SORT_CLAUSES } from './sortClauses';
import {
  ALL_WORDS,
  buildMatchExpression,
  buildTextMatchQuery,
  buildWordCondition,
  NAME_WORDS,
} from './textMatching';

interface SearchPlan {
  /** The `FROM` and `WHERE` clauses, which select rows of `items`. */
  source: SqlFragment;
  /** Empty if `source` already returns its rows in order. */
  sortClause: SqlFragment | string;
}

function hasText({ text }: ItemSearch): boolean {
  return text.trim() !== '';
}

/** Reads the items, or the matches of the text, in result order until the page is full. */
function planScan(search: ItemSearch, filters: readonly Filter[]): SearchPlan {
  const condition = combineConditions(filters.map((filter) => filter.scanCondition));
  if (!hasText(search)) {
    return {
      source: buildSql`FROM items WHERE ${condition}`,
      sortClause: SORT_CLAUSES[search.sortOrder],
    };
  }

  const anyMatch = buildMatchExpression(search.text);
  const nameMatch = `name_words : ${anyMatch}`;
  const nameQuery = buildTextMatchQuery(nameMatch);
  const otherQuery = buildTextMatchQuery(`${anyMatch} NOT ${nameMatch}`);
  // The limit keeps SQLite from copying the condition, and its subqueries, into both branches.
  return {
    source: buildSql`FROM (${nameQuery} UNION ALL ${otherQuery} LIMIT -1)
      CROSS JOIN items USING (row_id) WHERE ${condition}`,
    sortClause: '',
  };
}

/** Tests every match of `selectiveFilter`, and sorts the results into the order of `planScan`. */
function planSort(
  search: ItemSearch,
  filters: readonly Filter[],
  selectiveFilter: Filter,
): SearchPlan {
  const otherFilters = filters.filter((filter) => filter !== selectiveFilter);
  const matchQuery = selectiveFilter.buildMatchQuery(
    otherFilters.map(({ condition }) => condition),
  );
  if (!hasText(search)) {
    return {
      source: buildSql`FROM (${matchQuery}) CROSS JOIN items USING (row_id)`,
      sortClause: SORT_CLAUSES[search.sortOrder],
    };
  }

  // SQLite omits a LEFT JOIN from a statement that reads none of its columns.
  return {
    source: buildSql`FROM (${matchQuery}) CROSS JOIN item_words USING (row_id)
      LEFT JOIN items USING (row_id) WHERE ${buildWordCondition(search.text, ALL_WORDS)}`,
    sortClause: buildSql`ORDER BY ${buildWordCondition(search.text, NAME_WORDS)} DESC, row_id`,
  };
}

/** Plans for the first `requestedCount` results. `executor` comes from `bindCriteria`. */
export async function planSearch(
  executor: SqlExecutor,
  search: ItemSearch,
  requestedCount: number,
): Promise<SearchPlan> {
  const filters = listFilters(search);
  const textCondition = hasText(search) ? buildWordCondition(search.text, ALL_WORDS) : null;
  const selectiveFilter = await findSelectiveFilter(
    executor,
    filters,
    textCondition,
    requestedCount,
  );
  return selectiveFilter === undefined
    ? planScan(search, filters)
    : planSort(search, filters, selectiveFilter);
}
