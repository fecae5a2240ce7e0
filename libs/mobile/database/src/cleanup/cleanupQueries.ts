import type { SqlExecutor, SqlValue } from '@snipstow/core';
import type { AttentionCriteria, Item } from '@snipstow/domain';
import {
  ATTENTION_SCORE,
  CRITERIA_TABLE,
  getCriteriaParameters,
  IS_EXPIRED,
  IS_EXPIRING_SOON,
  NEEDS_ATTENTION,
  UNSEEN_DAY_COUNT,
} from '../items/attentionScore';
import { ITEM_COLUMNS, parseItemRow, type ItemRow } from '../items/itemRows';
import { JSON_LIST, selectNumber } from '../sql';

export interface ScoredItem extends Item {
  attentionScore: number;
}

const MIN_UNSEEN_DAY_COUNT = 30;

const IS_CANDIDATE = `items.is_active = 1 AND (
  ${UNSEEN_DAY_COUNT} >= ${MIN_UNSEEN_DAY_COUNT}
  OR ${IS_EXPIRED} OR ${IS_EXPIRING_SOON} OR ${NEEDS_ATTENTION}
)`;

export function countItemsNeedingAttention(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
): Promise<number> {
  return selectNumber(
    executor,
    `SELECT count(*) FROM ${CRITERIA_TABLE} CROSS JOIN items
     WHERE items.is_active = 1 AND ${NEEDS_ATTENTION}`,
    getCriteriaParameters(criteria),
  );
}

/** `clauses` is the statement after the criteria table. */
async function selectScoredItems(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<ScoredItem[]> {
  const rows = await executor.execute<ItemRow & { attentionScore: number }>(
    `SELECT ${ITEM_COLUMNS}, ${ATTENTION_SCORE} AS attentionScore FROM ${CRITERIA_TABLE} ${clauses}`,
    [...getCriteriaParameters(criteria), ...parameters],
  );
  return rows.map((row) => ({ ...parseItemRow(row), attentionScore: row.attentionScore }));
}

/** Items that hierarchy repair moved come first, then the highest score, then the longest unseen. */
export function listTopCleanupCandidates(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
  { excludedIds, limit }: { excludedIds: readonly string[]; limit: number },
): Promise<ScoredItem[]> {
  return selectScoredItems(
    executor,
    criteria,
    `CROSS JOIN items WHERE ${IS_CANDIDATE} AND items.id NOT IN ${JSON_LIST}
     ORDER BY items.repair_reason IS NULL, attentionScore DESC, items.last_seen_at, items.row_id
     LIMIT ?`,
    [JSON.stringify(excludedIds), limit],
  );
}

/** Keeps the order of `itemIds`, and omits the items that are no longer candidates. */
export function listCleanupCandidatesByIds(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
  itemIds: readonly string[],
): Promise<ScoredItem[]> {
  return selectScoredItems(
    executor,
    criteria,
    `CROSS JOIN json_each(?) AS entry CROSS JOIN items ON items.id = entry.value
     WHERE ${IS_CANDIDATE} ORDER BY entry.key`,
    [JSON.stringify(itemIds)],
  );
}
