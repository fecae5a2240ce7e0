import type { SqlExecutor, SqlValue } from '@snipstow/core';
import {
  addCalendarDays,
  parseLocalDate,
  type AttentionCriteria,
  type Timestamp,
} from '@snipstow/domain';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { MAX_SCORED_DAY_COUNT } from './attentionScore';

const PARAMETER_PATTERN = /\?|:\w+/g;

/** Returns midday of the last daylight saving change, and how far the clock moved forward. */
function findLastClockChange(endOfToday: Timestamp): [changedAt: Timestamp, shiftMs: number] {
  const today = new Date(endOfToday);
  const currentOffset = today.getTimezoneOffset();
  for (let dayCount = 0; dayCount <= MAX_SCORED_DAY_COUNT; dayCount++) {
    const dayStart = new Date(today.getFullYear(), today.getMonth(), today.getDate() - dayCount);
    const shiftMs = (dayStart.getTimezoneOffset() - currentOffset) * millisecondsInMinute;
    if (shiftMs !== 0) return [dayStart.getTime() + millisecondsInDay / 2, shiftMs];
  }
  return [0, 0];
}

function getNamedValues({
  today,
  attentionThreshold,
}: AttentionCriteria): Record<string, SqlValue> {
  const endOfToday = parseLocalDate(addCalendarDays(today, 1)).getTime() - 1;
  const [clockChangedAt, clockShiftMs] = findLastClockChange(endOfToday);
  return {
    ':today': today,
    ':end_of_today': endOfToday,
    ':threshold': attentionThreshold,
    ':clock_changed_at': clockChangedAt,
    ':clock_shift_ms': clockShiftMs,
  };
}

function listParameterNames(sql: string): string[] {
  const names: string[] = sql.match(PARAMETER_PATTERN) ?? [];
  return names.filter((name, index) => name === '?' || names.indexOf(name) === index);
}

/**
 * Returns an executor for statements that contain the expressions of attentionScore.ts. op-sqlite
 * binds only by position, and SQLite gives a named parameter the position of its first occurrence.
 */
export function bindCriteria(executor: SqlExecutor, criteria: AttentionCriteria): SqlExecutor {
  let namedValues: Record<string, SqlValue> | undefined;

  return {
    execute(sql, parameters = []) {
      const positionalValues = [...parameters];
      const values = listParameterNames(sql).map((name) => {
        const value =
          name === '?'
            ? positionalValues.shift()
            : (namedValues ??= getNamedValues(criteria))[name];
        if (value === undefined) throw new Error(`parameter ${name} has no value in sql ${sql}`);
        return value;
      });
      return executor.execute(sql, values);
    },
  };
}
