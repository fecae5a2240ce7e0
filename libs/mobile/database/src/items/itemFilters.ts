import type { ExpiryFilter, ItemSearch } from '@snipstow/domain';
import { buildIntersection, buildSql, joinSql, type SqlFragment } from '../sql';
import { buildAttentionCondition, listAttentionRanges } from './attentionQueries';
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
  /** Selects the `row_id` of each match that meets `otherConditions`, from the filter's index. */
  buildMatchQuery: (otherConditions: readonly SqlFragment[]) => SqlFragment;
}

/** Tests that a row of `items` is active and meets all `conditions`. */
export function combineConditions(conditions: readonly SqlFragment[]): SqlFragment {
  return joinSql([...conditions, buildSql`items.is_active = 1`], ' AND ');
}

/** Each of `ranges` must imply `condition`, and exactly one must hold for each search result. */
function createColumnFilter(condition: string, ranges = [condition]): Filter {
  return {
    condition: buildSql`${condition}`,
    scanCondition: buildSql`${condition}`,
    buildMatchQuery(otherConditions) {
      const otherCondition = combineConditions(otherConditions);
      const rangeQueries = ranges.map(
        (range) => buildSql`SELECT row_id FROM items WHERE ${range} AND ${otherCondition}`,
      );
      return joinSql(rangeQueries, ' UNION ALL ');
    },
  };
}

/** Matches the items that have all of `tagIds`. */
function createTagFilter(tagIds: readonly string[]): Filter {
  const tagQueries = tagIds.map((tagId) => ({
    sql: 'SELECT item_row_id FROM item_tags WHERE tag_id = ?',
    parameters: [tagId],
  }));
  const conditions = tagQueries.map(
    (query) => buildSql`EXISTS (${query} AND item_row_id = row_id)`,
  );
  const rowIdQuery = buildSql`SELECT item_row_id AS row_id FROM (${buildIntersection(tagQueries)})`;
  return {
    condition: joinSql(conditions, ' AND '),
    // The unary plus keeps SQLite from starting at the tags' items, which it would have to sort.
    scanCondition: buildSql`+row_id IN (${rowIdQuery})`,
    buildMatchQuery(otherConditions) {
      if (otherConditions.length === 0) return rowIdQuery;
      return buildSql`SELECT row_id FROM (${rowIdQuery})
        CROSS JOIN items USING (row_id) WHERE ${combineConditions(otherConditions)}`;
    },
  };
}

function createAttentionFilter(search: ItemSearch): Filter {
  return createColumnFilter(buildAttentionCondition(search), listAttentionRanges(search));
}

export function listFilters(search: ItemSearch): Filter[] {
  const { tagIds, expiry, containersOnly, needsAttention } = search.filters;
  const filters: Filter[] = [];
  if (tagIds.length > 0) filters.push(createTagFilter(tagIds));
  if (expiry !== null) filters.push(createColumnFilter(EXPIRY_CONDITIONS[expiry]));
  if (containersOnly) filters.push(createColumnFilter('items.is_container = 1'));
  if (needsAttention) filters.push(createAttentionFilter(search));
  return filters;
}
