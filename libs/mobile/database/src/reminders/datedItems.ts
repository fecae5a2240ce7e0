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

// The alphabetical order of these values is also the order of urgency.
const EXPIRY_STATE = `CASE
  WHEN ${IS_EXPIRED} THEN 'expired' WHEN ${IS_EXPIRING_SOON} THEN 'expiringSoon' ELSE 'valid'
END`;

export async function hasDatedItems(executor: SqlExecutor): Promise<boolean> {
  const sql = `SELECT EXISTS (SELECT 1 FROM items WHERE ${IS_DATED})`;
  return (await selectNumber(executor, sql)) === 1;
}

export async function countDatedItems(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
): Promise<ExpiryCounts> {
  const rows = await bindCriteria(executor, criteria).execute<StateCount>(
    `SELECT ${EXPIRY_STATE} AS state, count(*) AS itemCount
     FROM items WHERE ${IS_DATED} GROUP BY state`,
  );
  return Object.fromEntries(rows.map((row) => [row.state, row.itemCount]));
}

/** Lists expired items, then those expiring soon, then the others, each by date. */
export function listDatedItems(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
  page: Page,
): Promise<Item[]> {
  return selectPageOfItems(
    bindCriteria(executor, criteria),
    `SELECT row_id FROM items WHERE ${IS_DATED} ORDER BY ${EXPIRY_STATE}, expiry_date, row_id`,
    [],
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
