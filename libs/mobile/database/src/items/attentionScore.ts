import type { SqlValue } from '@snipstow/core';
import {
  addCalendarDays,
  MAX_LEAD_DAYS,
  parseCalendarDate,
  type AttentionCriteria,
} from '@snipstow/domain';

const MS_PER_DAY = 86_400_000;

/**
 * A one-row table that the expressions below read. Put it first in the FROM clause, and start the
 * statement's parameters with `getCriteriaParameters`.
 */
export const CRITERIA_TABLE = '(SELECT ? AS today, ? AS end_of_today, ? AS threshold) AS criteria';

export function getCriteriaParameters({
  today,
  attentionThreshold,
}: AttentionCriteria): SqlValue[] {
  const endOfToday = parseCalendarDate(addCalendarDays(today, 1)).getTime() - 1;
  return [today, endOfToday, attentionThreshold];
}

export const IS_EXPIRED = '(items.expiry_date < criteria.today)';

// The first condition is implied by the second, and lets SQLite use a range of the expiry index.
export const IS_EXPIRING_SOON = `(
  items.expiry_date BETWEEN criteria.today AND date(criteria.today, '+${MAX_LEAD_DAYS} days')
  AND julianday(items.expiry_date) - julianday(criteria.today) <= items.reminder_lead_days
)`;

// The lower bound covers a clock that was set backward.
export const UNSEEN_DAY_COUNT = `max(
  0, CAST((criteria.end_of_today - items.last_seen_at) / ${MS_PER_DAY} AS INTEGER)
)`;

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
  items.repair_reason IS NOT NULL OR ${ATTENTION_SCORE} >= criteria.threshold
)`;
