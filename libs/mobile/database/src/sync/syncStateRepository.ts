import type { SqlExecutor } from '@snipstow/core';
import type { Timestamp } from '@snipstow/domain';
import { selectNumber, selectValues } from '../sql';

export async function getSyncCursor(executor: SqlExecutor): Promise<string | null> {
  const [cursor] = await selectValues<string | null>(executor, 'SELECT cursor FROM sync_state');
  return cursor ?? null;
}

export async function setSyncCursor(executor: SqlExecutor, cursor: string): Promise<void> {
  await executor.execute('UPDATE sync_state SET cursor = ?', [cursor]);
}

export async function getLastSyncAt(executor: SqlExecutor): Promise<Timestamp | null> {
  const [time] = await selectValues<number | null>(executor, 'SELECT last_sync_at FROM sync_state');
  return time ?? null;
}

export async function setLastSyncAt(executor: SqlExecutor, lastSyncAt: Timestamp): Promise<void> {
  await executor.execute('UPDATE sync_state SET last_sync_at = ?', [lastSyncAt]);
}

/** True from the detection of an erasure until the user answers the prompt. */
export async function isCloudErased(executor: SqlExecutor): Promise<boolean> {
  return (await selectNumber(executor, 'SELECT is_cloud_erased FROM sync_state')) === 1;
}

export async function setCloudErased(executor: SqlExecutor, isErased: boolean): Promise<void> {
  await executor.execute('UPDATE sync_state SET is_cloud_erased = ?', [Number(isErased)]);
}

/** Turning sync on approves the first account. Only `resetSyncState` approves another. */
export async function setCurrentAccountId(executor: SqlExecutor, accountId: string): Promise<void> {
  await executor.execute(
    `UPDATE sync_state
     SET current_account_id = ?, approved_account_id = coalesce(approved_account_id, ?)`,
    [accountId, accountId],
  );
}

export async function isCurrentAccountApproved(executor: SqlExecutor): Promise<boolean> {
  const sql = 'SELECT current_account_id = approved_account_id FROM sync_state';
  return (await selectNumber(executor, sql)) === 1;
}

/** Approves the current account, and queues the whole archive as if that account were empty. */
export async function resetSyncState(transaction: SqlExecutor): Promise<void> {
  await transaction.execute(
    `UPDATE sync_state SET approved_account_id = current_account_id,
       cursor = NULL, last_sync_at = NULL, is_cloud_erased = 0`,
  );
  await transaction.execute('DELETE FROM cloud_files');
  await transaction.execute('DELETE FROM deferred_records');
  await transaction.execute('DELETE FROM malformed_records');
  await transaction.execute('UPDATE items SET is_dirty = 1 WHERE is_dirty = 0');
}
