import type { SqlExecutor } from '@snipstow/core';
import { buildSql, joinSql, selectJsonArray, type SqlFragment } from '../sql';
import type { Filter } from './itemFilters';

// A prime, so that the sample does not follow a pattern such as one box per ten items.
const SAMPLE_INTERVAL = 199;

// Testing and sorting more matches takes longer than nearly every scan.
const MAX_SORTED_MATCH_COUNT = 4000;

/** The cost of a sorted match, relative to an item that a scan tests. */
const SORT_COST_FACTOR = 2;

type SampleRow = [hasName: number, matchesText: number, ...matchesFilters: (number | null)[]];

interface SampledItem {
  hasName: boolean;
  matchesText: boolean;
  matchesFilters: boolean[];
}

async function sampleItems(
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
      json_array(items.name <> '', ${textCondition ?? 'true'}, ${joinSql(conditions, ', ')})
    )
    FROM sample CROSS JOIN items USING (row_id) ${wordJoin} WHERE items.is_active = 1`;
  const rows = await selectJsonArray<SampleRow>(executor, sql, parameters);
  return rows.map(([hasName, matchesText, ...matchesFilters]) => ({
    hasName: hasName === 1,
    matchesText: matchesText === 1,
    matchesFilters: matchesFilters.map(Boolean),
  }));
}

function estimateItemCount(sampledItems: readonly SampledItem[]): number {
  return sampledItems.length * SAMPLE_INTERVAL;
}

/** Estimates how many items a scan tests before it has `requestedCount` results. */
function estimateScannedCount(
  sample: readonly SampledItem[],
  hasText: boolean,
  requestedCount: number,
): number {
  const textMatchCount = estimateItemCount(sample.filter((item) => item.matchesText));
  const filterMatches = sample.filter((item) => item.matchesFilters.every(Boolean));
  if (!filterMatches.some((item) => item.matchesText)) return textMatchCount;

  // The sample has too few results to count them, so the text is taken to match the same share of
  // the filtered items as of all items. Unnamed items match hardly any text.
  const candidates = hasText ? filterMatches.filter((item) => item.hasName) : filterMatches;
  const resultCount = (textMatchCount * candidates.length) / sample.length;
  return textMatchCount * Math.min(1, requestedCount / resultCount);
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

  const matchCounts = filters.map((_filter, index) =>
    estimateItemCount(sample.filter((item) => item.matchesFilters[index])),
  );
  const minMatchCount = Math.min(...matchCounts);
  const scannedCount = estimateScannedCount(sample, textCondition !== null, requestedCount);
  const maxMatchCount = Math.min(MAX_SORTED_MATCH_COUNT, scannedCount / SORT_COST_FACTOR);
  return minMatchCount <= maxMatchCount ? filters[matchCounts.indexOf(minMatchCount)] : undefined;
}
