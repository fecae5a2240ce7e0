import type { SqlExecutor } from '@snipstow/core';
import { buildSql, joinSql, selectJsonArray, type SqlFragment } from '../sql';
import type { Filter } from './itemFilters';

// A prime, so that the sample does not follow a pattern such as one box per ten items.
const SAMPLE_INTERVAL = 199;

// Testing and sorting more matches takes longer than nearly every scan.
const MAX_SORTED_MATCH_COUNT = 4000;

type SampledItem = [matchesText: 0 | 1, matchesFilters: (0 | 1 | null)[]];

function sampleItems(
  executor: SqlExecutor,
  filters: readonly Filter[],
  textCondition: SqlFragment | null,
): Promise<SampledItem[]> {
  const conditions = filters.map((filter) => filter.condition);
  const wordJoin = textCondition === null ? '' : 'CROSS JOIN item_words USING (row_id)';
  const { sql, parameters } = buildSql`
    WITH RECURSIVE sample (row_id) AS (
      SELECT ${SAMPLE_INTERVAL}
      UNION ALL
      SELECT row_id + ${SAMPLE_INTERVAL} FROM sample WHERE row_id < (SELECT max(row_id) FROM items)
    )
    SELECT json_group_array(
      json_array(${textCondition ?? 'true'}, json_array(${joinSql(conditions, ', ')}))
    )
    FROM sample CROSS JOIN items USING (row_id) ${wordJoin} WHERE items.is_active = 1`;
  return selectJsonArray(executor, sql, parameters);
}

function subtractStandardError(estimatedCount: number): number {
  return estimatedCount - Math.sqrt(estimatedCount * SAMPLE_INTERVAL);
}

/**
 * Returns the filter with the fewest matches, if sorting those costs less than a scan in result
 * order for `requestedCount` results. The counts are estimates, which affect only the speed.
 */
export async function findSelectiveFilter(
  executor: SqlExecutor,
  filters: readonly Filter[],
  textCondition: SqlFragment | null,
  requestedCount: number,
): Promise<Filter | undefined> {
  if (filters.length === 0) return undefined;
  const sample = await sampleItems(executor, filters, textCondition);

  function estimateCount(predicate: (item: SampledItem) => unknown): number {
    return sample.filter(predicate).length * SAMPLE_INTERVAL;
  }

  const textMatchCount = estimateCount(([matchesText]) => matchesText);
  const filterMatchCounts = filters.map((_filter, index) =>
    estimateCount(([, matchesFilters]) => matchesFilters[index]),
  );
  const minMatchCount = Math.min(...filterMatchCounts);
  if (minMatchCount > MAX_SORTED_MATCH_COUNT) return undefined;

  // A scan is slowest when it has fewer results than expected, so this estimate errs low.
  const resultCount = subtractStandardError(
    estimateCount(([matchesText, matchesFilters]) => matchesText && matchesFilters.every(Boolean)),
  );
  // Both costs count rows. A scan stops early. A sort tests every match and sorts every result.
  const scanCost =
    textMatchCount * (requestedCount < resultCount ? requestedCount / resultCount : 1);
  const sortCost = minMatchCount + resultCount;
  return sortCost <= scanCost ? filters[filterMatchCounts.indexOf(minMatchCount)] : undefined;
}
