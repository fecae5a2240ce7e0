import type { SqlExecutor } from '@snipstow/core';
import {
  insertItemRows,
  updateItemRows,
  updateSearchIndex,
  updateSubtreeSizes,
  updateTagIndex,
} from '@snipstow/database';
import { isActiveItem, type ItemRecord } from '@snipstow/domain';
import { planHierarchyUpdate } from './planHierarchyUpdate';

export interface VersionChange {
  /** Undefined for an item that is new to this device. */
  previous: ItemRecord | undefined;
  next: ItemRecord;
}

function getIndexedFields(record: ItemRecord): unknown[] {
  return [isActiveItem(record), record.name, record.note, JSON.stringify(record.tagNames)];
}

function getHierarchyFields(record: ItemRecord): unknown[] {
  return [isActiveItem(record), record.parentId, record.isContainer];
}

function selectRecordsWithChanged(
  getFields: (record: ItemRecord) => unknown[],
  changes: readonly VersionChange[],
): ItemRecord[] {
  return changes
    .filter(({ previous, next }) => {
      if (previous === undefined) return true;
      const previousFields = getFields(previous);
      return getFields(next).some((field, index) => field !== previousFields[index]);
    })
    .map((change) => change.next);
}

/** The single write path for records: it stores them and updates everything derived from them. */
export async function saveItemVersions(
  transaction: SqlExecutor,
  changes: readonly VersionChange[],
  options: { marksDirty: boolean },
): Promise<void> {
  const { getPlacement, relocations, childCountChanges } = await planHierarchyUpdate(
    transaction,
    selectRecordsWithChanged(getHierarchyFields, changes),
  );

  const newRecords = changes.flatMap(({ previous, next }) =>
    previous ? [] : { ...next, ...getPlacement(next.id) },
  );
  const updates = changes.flatMap(({ previous, next }) => (previous ? { previous, next } : []));
  if (newRecords.length > 0) await insertItemRows(transaction, newRecords, options);
  await updateItemRows(transaction, updates, relocations, options);
  await updateSubtreeSizes(transaction, childCountChanges);

  const reindexedRecords = selectRecordsWithChanged(getIndexedFields, changes);
  if (reindexedRecords.length > 0) {
    await updateSearchIndex(transaction, reindexedRecords);
    await updateTagIndex(transaction, reindexedRecords);
  }
}
