import type { SqlExecutor } from '@snipstow/core';
import { listItemsByIds } from '@snipstow/database';
import { isSameVersion, mergeRecords, toItemRecord, type ItemRecord } from '@snipstow/domain';
import { saveItemVersions, type VersionChange } from './saveItemVersions';

export type { VersionChange };

/**
 * Records have random ids, so a merge rewrites pages all over each index. A long import costs the
 * same per record at every size only if each of its merges has a fixed share of `itemCount`.
 */
export function calculateMergeSize(itemCount: number): number {
  return Math.floor(itemCount / 10);
}

/** Returns what merging `records` would change, without writing. An id may occur repeatedly. */
export async function listMergeChanges(
  executor: SqlExecutor,
  records: readonly ItemRecord[],
): Promise<VersionChange[]> {
  const itemIds = records.map((record) => record.id);
  const localItems = await listItemsByIds(executor, itemIds);
  const localById = new Map(localItems.map((item) => [item.id, toItemRecord(item)]));

  const mergedById = new Map(localById);
  for (const record of records.map(toItemRecord)) {
    mergedById.set(record.id, mergeRecords(mergedById.get(record.id) ?? record, record));
  }

  return [...mergedById.values()]
    .map((next) => ({ previous: localById.get(next.id), next }))
    .filter(({ previous, next }) => previous === undefined || !isSameVersion(previous, next));
}

/**
 * Merges records with their original timestamps and repairs the hierarchy. Rows changed by a
 * backup become dirty, because the cloud has not seen them. The caller emits `itemsChanged`.
 */
export async function mergeItemRecords(
  transaction: SqlExecutor,
  records: readonly ItemRecord[],
  origin: 'cloud' | 'backup',
): Promise<VersionChange[]> {
  const changes = await listMergeChanges(transaction, records);
  await saveItemVersions(transaction, changes, { marksDirty: origin === 'backup' });
  return changes;
}
