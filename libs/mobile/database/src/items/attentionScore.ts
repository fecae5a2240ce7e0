import { MAX_LEAD_DAYS } from '@snipstow/domain';
import { millisecondsInDay } from 'date-fns/constants';

// A statement that contains these expressions must run through `bindCriteria`.

const DAYS_PER_POINT = 3;

export const MAX_UNSEEN_POINTS = 40;

/** Further unseen days add nothing to the score. */
export const MAX_SCORED_DAY_COUNT = MAX_UNSEEN_POINTS * DAYS_PER_POINT;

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

// The lower bound covers a clock that was set backward.
const UNSEEN_POINTS = `CASE
  WHEN ${UNSEEN_MS} >= ${MAX_SCORED_DAY_COUNT * millisecondsInDay} THEN ${MAX_UNSEEN_POINTS}
  ELSE max(0, CAST(${UNSEEN_MS} / ${DAYS_PER_POINT * millisecondsInDay} AS INTEGER))
END`;

/** A range of `last_seen_at` that includes every item with at least `minPoints` unseen points. */
export function buildUnseenBound(minPoints: number): string {
  if (minPoints <= 0) return 'true';
  // A margin of one day covers a daylight saving change.
  const dayCount = minPoints * DAYS_PER_POINT - 1;
  return `items.last_seen_at <= :end_of_today - ${dayCount * millisecondsInDay}`;
}

export const IS_UNLABELED = "(items.name = '' AND items.tag_names = '[]')";

/** The part of the score that does not depend on the date. */
export const STATIC_POINTS = `(
  iif(${IS_UNLABELED}, 15, 0) + iif(items.is_container AND items.is_empty, 15, 0)
)`;

export const STATIC_POINT_VALUES = [30, 15, 0];

export const EXPIRY_POINTS = `CASE
  WHEN items.expiry_date IS NULL THEN 0
  WHEN ${IS_EXPIRED} THEN 30
  WHEN ${IS_EXPIRING_SOON} THEN 15
  ELSE 0
END`;

/** The terms add up to at most 100. */
export const ATTENTION_SCORE = `(${UNSEEN_POINTS} + ${EXPIRY_POINTS} + ${STATIC_POINTS})`;

export const NEEDS_ATTENTION = `(
  items.repair_reason IS NOT NULL OR ${ATTENTION_SCORE} >= :threshold
)`;
