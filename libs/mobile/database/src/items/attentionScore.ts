import { MAX_LEAD_DAYS } from '@snipstow/domain';
import { millisecondsInDay } from 'date-fns/constants';

// A statement that contains these expressions must run through `bindCriteria`.

export const IS_EXPIRED = '(items.expiry_date < :today)';

// The first condition is implied by the second, and lets SQLite use a range of the expiry index.
export const IS_EXPIRING_SOON = `(
  items.expiry_date BETWEEN :today AND date(:today, '+${MAX_LEAD_DAYS} days')
  AND julianday(items.expiry_date) - julianday(:today) <= items.reminder_lead_days
)`;

// Wall-clock time, in which every calendar day has 24 hours.
const UNSEEN_MS = `(
  :end_of_today - items.last_seen_at
  + (items.last_seen_at < :clock_changed_at) * :clock_shift_ms
)`;

// The lower bound covers a clock that was set backward.
export const UNSEEN_DAY_COUNT = `max(0, CAST(${UNSEEN_MS} / ${millisecondsInDay} AS INTEGER))`;

/** The terms add up to at most 100, and integer division rounds down. */
export const ATTENTION_SCORE = `(
  min(40, ${UNSEEN_DAY_COUNT} / 3)
  + CASE
      WHEN items.expiry_date IS NULL THEN 0
      WHEN ${IS_EXPIRED} THEN 30
      WHEN ${IS_EXPIRING_SOON} THEN 15
      ELSE 0
    END
  + 15 * (items.name = '' AND items.tag_names = '[]')
  + 15 * (items.is_container = 1 AND items.child_count = 0)
)`;

export const NEEDS_ATTENTION = `(
  items.repair_reason IS NOT NULL OR ${ATTENTION_SCORE} >= :threshold
)`;
