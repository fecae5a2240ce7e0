import type { SqlExecutor, SqlValue } from '@snipstow/core';
import {
  addCalendarDays,
  MAX_LEAD_DAYS,
  parseCalendarDate,
  type AttentionCriteria,
  type Timestamp,
} from '@snipstow/domain';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

// Further unseen days add nothing to the score.
const MAX_SCORED_DAY_COUNT = 120;

/**
 * A one-row table that the expressions below read. Put it first in the FROM clause, and start the
 * statement's parameters with `getCriteriaParameters`.
 */
export const CRITERIA_TABLE = `(
  SELECT ? AS today, ? AS end_of_today, ? AS threshold, ? AS clock_changed_at, ? AS clock_shift_ms
) AS criteria`;

/** Returns midday of the last daylight saving change, and how far the clock moved forward. */
function findLastClockChange(endOfToday: Timestamp): [changedAt: Timestamp, shiftMs: number] {
  const currentOffset = new Date(endOfToday).getTimezoneOffset();
  for (let dayCount = 0; dayCount <= MAX_SCORED_DAY_COUNT; dayCount++) {
    const dayStart = startOfDay(subDays(endOfToday, dayCount));
    const shiftMs = (dayStart.getTimezoneOffset() - currentOffset) * MS_PER_MINUTE;
    if (shiftMs !== 0) return [dayStart.getTime() + MS_PER_DAY / 2, shiftMs];
  }
  return [0, 0];
}

export function getCriteriaParameters({
  today,
  attentionThreshold,
}: AttentionCriteria): SqlValue[] {
  const endOfToday = parseCalendarDate(addCalendarDays(today, 1)).getTime() - 1;
  return [today, endOfToday, attentionThreshold, ...findLastClockChange(endOfToday)];
}

export function bindCriteria(executor: SqlExecutor, criteria: AttentionCriteria): SqlExecutor {
  const names = ['today', 'end_of_today', 'threshold', 'clock_changed_at', 'clock_shift_ms'];
  return {
    execute(sql, parameters = []) {
      const remaining = [...parameters];
      const bound: SqlValue[] = [];
      let values: SqlValue[] | undefined;
      const text = sql.replace(/\?|criteria\.(\w+)/g, (_match, name?: string) => {
        if (name === undefined) bound.push(remaining.shift() ?? null);
        else bound.push((values ??= getCriteriaParameters(criteria))[names.indexOf(name)] ?? null);
        return '?';
      });
      return executor.execute(text, bound);
    },
  };
}

export const IS_EXPIRED = '(items.expiry_date < criteria.today)';

// The first condition is implied by the second, and lets SQLite use a range of the expiry index.
export const IS_EXPIRING_SOON = `(
  items.expiry_date BETWEEN criteria.today AND date(criteria.today, '+${MAX_LEAD_DAYS} days')
  AND julianday(items.expiry_date) - julianday(criteria.today) <= items.reminder_lead_days
)`;

// Wall-clock time, in which every calendar day has 24 hours.
const UNSEEN_MS = `(
  criteria.end_of_today - items.last_seen_at
  + (items.last_seen_at < criteria.clock_changed_at) * criteria.clock_shift_ms
)`;

// The lower bound covers a clock that was set backward.
export const UNSEEN_DAY_COUNT = `max(0, CAST(${UNSEEN_MS} / ${MS_PER_DAY} AS INTEGER))`;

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
