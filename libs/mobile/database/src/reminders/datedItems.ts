import type { SqlExecutor } from '@snipstow/core';
import type { AttentionCriteria, ExpiryState, Item } from '@snipstow/domain';
import { IS_EXPIRED, IS_EXPIRING_SOON } from '../items/attentionScore';
import { bindCriteria } from '../items/bindCriteria';
import { selectItems, selectPageOfItems } from '../items/itemRows';
import type { Page } from '../page';
import { JSON_LIST, selectNumber } from '../sql';

export type ExpiryCounts = Partial<Record<ExpiryState, number>>;

export interface NextUndatedChild {
  item: Item;
  /** Includes `item`. */
  remainingCount: number;
}

interface StateCount {
  state: ExpiryState;
  itemCount: number;
}

const IS_DATED = 'items.is_active = 1 AND items.expiry_date IS NOT NULL';

// In order of urgency. Each condition is a range of the expiry index.
const STATE_CONDITIONS: readonly [ExpiryState, string][] = [
  ['expired', IS_EXPIRED],
  ['expiringSoon', IS_EXPIRING_SOON],
  ['valid', `items.expiry_date >= :today AND NOT ${IS_EXPIRING_SOON}`],
];

export async function hasDatedItems(executor: SqlExecutor): Promise<boolean> {
  const sql = `SELECT EXISTS (SELECT 1 FROM items WHERE ${IS_DATED})`;
  return (await selectNumber(executor, sql)) === 1;
}

export async function countDatedItems(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
): Promise<ExpiryCounts> {
  const countQueries = STATE_CONDITIONS.map(
    ([state, condition]) =>
      `SELECT '${state}' AS state, count(*) AS itemCount
       FROM items WHERE ${IS_DATED} AND ${condition} HAVING itemCount > 0`,
  );
  const rows = await bindCriteria(executor, criteria).execute<StateCount>(
    countQueries.join(' UNION ALL '),
  );
  return Object.fromEntries(rows.map((row) => [row.state, row.itemCount]));
}

/** Lists expired items, then those expiring soon, then the others, each by date. */
export function listDatedItems(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
  page: Page,
): Promise<Item[]> {
  const rowIdQueries = STATE_CONDITIONS.map(
    ([, condition]) => `SELECT * FROM (
      SELECT row_id FROM items WHERE ${IS_DATED} AND ${condition} ORDER BY expiry_date, row_id
    )`,
  );
  return selectPageOfItems(
    bindCriteria(executor, criteria),
    { sql: rowIdQueries.join(' UNION ALL '), parameters: [] },
    page,
  );
}

/** Finds the oldest child that has no expiry date and holds nothing. */
export async function findNextUndatedChild(
  executor: SqlExecutor,
  parentId: string | null,
  excludedIds: readonly string[],
): Promise<NextUndatedChild | null> {
  const clauses = `FROM items WHERE effective_parent_id IS ? AND is_active = 1
    AND expiry_date IS NULL AND child_count = 0 AND id NOT IN ${JSON_LIST}`;
  const parameters = [parentId, JSON.stringify(excludedIds)];
  const [item] = await selectItems(
    executor,
    `${clauses} ORDER BY created_at, row_id LIMIT 1`,
    parameters,
  );
  if (item === undefined) return null;
  const remainingCount = await selectNumber(executor, `SELECT count(*) ${clauses}`, parameters);
  return { item, remainingCount };
}
