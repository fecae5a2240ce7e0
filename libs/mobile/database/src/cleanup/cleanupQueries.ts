import type { SqlExecutor } from '@snipstow/core';
import type { AttentionCriteria, Item } from '@snipstow/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { buildAttentionCountQuery, buildHighScoreQuery } from '../items/attentionQueries';
import {
  ATTENTION_SCORE,
  IS_EXPIRED,
  IS_EXPIRING_SOON,
  NEEDS_ATTENTION,
  UNSEEN_MS,
} from '../items/attentionScore';
import { bindCriteria } from '../items/bindCriteria';
import { ITEM_FIELDS } from '../items/itemRows';
import { JSON_LIST, selectJsonRows, selectNumber } from '../sql';

export interface ScoredItem extends Item {
  attentionScore: number;
}

const MIN_UNSEEN_DAY_COUNT = 30;

const IS_CANDIDATE = `items.is_active = 1 AND (
  ${UNSEEN_MS} >= ${MIN_UNSEEN_DAY_COUNT * millisecondsInDay}
  OR ${IS_EXPIRED} OR ${IS_EXPIRING_SOON} OR ${NEEDS_ATTENTION}
)`;

const SELECT_SCORED_ITEMS = `SELECT json_object(${ITEM_FIELDS}, 'attentionScore', ${ATTENTION_SCORE})`;

export function countItemsNeedingAttention(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
): Promise<number> {
  return selectNumber(bindCriteria(executor, criteria), buildAttentionCountQuery(criteria));
}

/** Items that hierarchy repair moved come first, then the highest score, then the longest unseen. */
export function listTopCleanupCandidates(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
  { excludedIds, limit }: { excludedIds: readonly string[]; limit: number },
): Promise<ScoredItem[]> {
  // The subquery sorts row ids, so only the returned items are built.
  return selectJsonRows(
    bindCriteria(executor, criteria),
    `${SELECT_SCORED_ITEMS} FROM (
       SELECT row_id FROM items
       WHERE row_id IN (${buildHighScoreQuery(limit + excludedIds.length)})
         AND id NOT IN ${JSON_LIST} AND ${IS_CANDIDATE}
       ORDER BY repair_reason IS NULL, ${ATTENTION_SCORE} DESC, last_seen_at, row_id LIMIT ?
     ) CROSS JOIN items USING (row_id)`,
    [JSON.stringify(excludedIds), limit],
  );
}

/** Keeps the order of `itemIds`, and omits the items that are no longer candidates. */
export function listCleanupCandidatesByIds(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
  itemIds: readonly string[],
): Promise<ScoredItem[]> {
  return selectJsonRows(
    bindCriteria(executor, criteria),
    `${SELECT_SCORED_ITEMS} FROM json_each(?) AS entry CROSS JOIN items ON items.id = entry.value
     WHERE ${IS_CANDIDATE} ORDER BY entry.key`,
    [JSON.stringify(itemIds)],
  );
}
