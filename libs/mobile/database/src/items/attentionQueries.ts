import type { AttentionCriteria, ItemSearch } from '@snipstow/domain';
import {
  buildUnseenBound,
  EXPIRY_POINTS,
  IS_EXPIRED,
  IS_EXPIRING_SOON,
  IS_UNLABELED,
  MAX_UNSEEN_POINTS,
  NEEDS_ATTENTION,
  STATIC_POINT_VALUES,
  STATIC_POINTS,
} from './attentionScore';

// These fragments let SQLite skip items that cannot score high enough. They never change a result.

/** The most that an item can score with a name or tag and without an expiry date. */
const MAX_ORDINARY_SCORE = 55;

/** The most STATIC_POINTS of an item with a name or tag. */
const MAX_LABELED_STATIC_POINTS = MAX_ORDINARY_SCORE - MAX_UNSEEN_POINTS;

// The condition of the attention_candidates indexes.
const CAN_EXCEED_ORDINARY_SCORE = `items.is_active = 1 AND (
  items.expiry_date IS NOT NULL OR ${IS_UNLABELED} OR items.repair_reason IS NOT NULL
)`;

const SELECT_ACTIVE_ITEMS = 'SELECT row_id FROM items WHERE is_active = 1';

const REPAIRED_RANGE = 'unlikely(repair_reason IS NOT NULL)';

/** The items with expiry points, as ranges of the expiry index. */
const EXPIRY_RANGES = [IS_EXPIRED, IS_EXPIRING_SOON];

function exceedsOrdinaryScore({ attentionThreshold }: AttentionCriteria): boolean {
  return attentionThreshold > MAX_ORDINARY_SCORE;
}

/** Equals NEEDS_ATTENTION. A high threshold implies a condition that lets SQLite skip most items. */
export function buildAttentionCondition(criteria: AttentionCriteria): string {
  return exceedsOrdinaryScore(criteria)
    ? `${CAN_EXCEED_ORDINARY_SCORE} AND ${NEEDS_ATTENTION}`
    : NEEDS_ATTENTION;
}

/** Counts the items that need attention from an index that holds every term of the score. */
export function buildAttentionCountQuery(criteria: AttentionCriteria): string {
  const indexClause = exceedsOrdinaryScore(criteria) ? '' : 'INDEXED BY items_by_static_points';
  return `SELECT count(*) FROM items ${indexClause}
    WHERE items.is_active = 1 AND ${buildAttentionCondition(criteria)}`;
}

/**
 * Splits NEEDS_ATTENTION into conditions that exclude each other, and each read one index range.
 * It omits the ranges in which no item can have the tags of `filters`.
 */
export function listAttentionRanges({ attentionThreshold, filters }: ItemSearch): string[] {
  const maxPoints = filters.tagIds.length > 0 ? MAX_LABELED_STATIC_POINTS : Infinity;
  const unseenRanges = STATIC_POINT_VALUES.filter(
    (points) => points <= maxPoints && points + MAX_UNSEEN_POINTS >= attentionThreshold,
  ).map(
    (points) => `${EXPIRY_POINTS} = 0 AND ${STATIC_POINTS} = ${points}
      AND ${buildUnseenBound(attentionThreshold - points)}`,
  );
  const scoreRanges = [...EXPIRY_RANGES, ...unseenRanges].map(
    (range) => `${range} AND repair_reason IS NULL AND ${NEEDS_ATTENTION}`,
  );
  return [REPAIRED_RANGE, ...scoreRanges];
}

/**
 * Selects the `row_id` of items, some repeatedly, among which are all repaired items and the
 * `itemCount` highest scores. Without expiry points, the longest unseen item has the highest score
 * of all items with its STATIC_POINTS.
 */
export function buildHighScoreQuery(itemCount: number): string {
  const rangeQueries = [REPAIRED_RANGE, ...EXPIRY_RANGES].map(
    (range) => `${SELECT_ACTIVE_ITEMS} AND ${range}`,
  );
  const longestUnseenQueries = STATIC_POINT_VALUES.map(
    (points) => `SELECT * FROM (
      ${SELECT_ACTIVE_ITEMS} AND ${STATIC_POINTS} = ${points}
      ORDER BY last_seen_at, row_id LIMIT ${itemCount}
    )`,
  );
  return [...rangeQueries, ...longestUnseenQueries].join(' UNION ALL ');
}
