import { MAX_LEAD_DAYS, type AttentionCriteria } from '@snipstow/domain';
import { millisecondsInDay } from 'date-fns/constants';

// A statement that contains these expressions must run through `bindCriteria`.

/** Further unseen days add nothing to the score. */
export const MAX_SCORED_DAY_COUNT = 120;

export const IS_EXPIRED = '(items.expiry_date < :today)';

// The first condition is implied by the second, and lets SQLite use a range of the expiry index.
export const IS_EXPIRING_SOON = `(
  items.expiry_date BETWEEN :today AND date(:today, '+${MAX_LEAD_DAYS} days')
  AND julianday(items.expiry_date) - julianday(:today) <= items.reminder_lead_days
)`;

// Wall-clock time, in which every calendar day has 24 hours.
export const UNSEEN_MS = `(
  :end_of_today - items.last_seen_at
  + (items.last_seen_at < :clock_changed_at) * :clock_shift_ms
)`;

// One point per 3 days. The lower bound covers a clock that was set backward.
const UNSEEN_POINTS = `CASE
  WHEN ${UNSEEN_MS} >= ${MAX_SCORED_DAY_COUNT * millisecondsInDay} THEN 40
  ELSE max(0, CAST(${UNSEEN_MS} / ${3 * millisecondsInDay} AS INTEGER))
END`;

const IS_UNLABELED = "(items.name = '' AND items.tag_names = '[]')";

/** The terms add up to at most 100. */
export const ATTENTION_SCORE = `(
  ${UNSEEN_POINTS}
  + CASE
      WHEN items.expiry_date IS NULL THEN 0
      WHEN ${IS_EXPIRED} THEN 30
      WHEN ${IS_EXPIRING_SOON} THEN 15
      ELSE 0
    END
  + iif(${IS_UNLABELED}, 15, 0)
  + iif(items.is_container = 1 AND items.child_count = 0, 15, 0)
)`;

export const NEEDS_ATTENTION = `(
  items.repair_reason IS NOT NULL OR ${ATTENTION_SCORE} >= :threshold
)`;

/** The most that an item can score with a name or tag and without an expiry date. */
export const MAX_ORDINARY_SCORE = 55;

// The condition of the attention_candidates indexes.
const CAN_EXCEED_ORDINARY_SCORE = `(
  items.expiry_date IS NOT NULL OR ${IS_UNLABELED} OR items.repair_reason IS NOT NULL
)`;

/** Equals NEEDS_ATTENTION. A high threshold implies a condition that lets SQLite skip most items. */
export function buildAttentionCondition({ attentionThreshold }: AttentionCriteria): string {
  return attentionThreshold > MAX_ORDINARY_SCORE
    ? `${CAN_EXCEED_ORDINARY_SCORE} AND ${NEEDS_ATTENTION}`
    : NEEDS_ATTENTION;
}
