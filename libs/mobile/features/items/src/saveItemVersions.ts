import type { SqlExecutor } from '@snipstow/core';
import {
  listRelatedNodes,
  updatePlacements,
  updateSearchIndex,
  updateTagIndex,
  upsertItemRows,
} from '@snipstow/database';
import { derivePlacements, isActiveItem, type ItemRecord } from '@snipstow/domain';

export interface VersionChange {
  /** Undefined for an item that is new to this device. */
  previous: ItemRecord | undefined;
  next: ItemRecord;
}

function getIndexedFields(record: ItemRecord): unknown[] {
  return [isActiveItem(record), record.name, record.note, record.tagNames];
}

function getHierarchyFields(record: ItemRecord): unknown[] {
  return [isActiveItem(record), record.parentId, record.isContainer];
}

function selectRecordsWithChanged(
  getFields: (record: ItemRecord) => unknown[],
  changes: readonly VersionChange[],
): ItemRecord[] {
  return changes
    .filter(
      ({ previous, next }) =>
        previous === undefined ||
        JSON.stringify(getFields(previous)) !== JSON.stringify(getFields(next)),
    )
    .map((change) => change.next);
}

/** Derives the placement of every item that the changed items can affect. */
async function repairHierarchy(
  transaction: SqlExecutor,
  changedIds: readonly string[],
): Promise<void> {
  const nodes = await listRelatedNodes(transaction, changedIds);
  const placements = derivePlacements(nodes);
  const changedPlacements = nodes.flatMap(({ id, effectiveParentId, repairReason }) => {
    const placement = placements.get(id);
    const isCurrent =
      placement?.effectiveParentId === effectiveParentId && placement.repairReason === repairReason;
    return placement === undefined || isCurrent ? [] : [{ id, ...placement }];
  });
  await updatePlacements(transaction, changedPlacements);
}

/** The single write path for records: it stores them and updates everything derived from them. */
export async function saveItemVersions(
  transaction: SqlExecutor,
  changes: readonly VersionChange[],
  options: { marksDirty: boolean },
): Promise<void> {
  if (changes.length === 0) return;
  const records = changes.map((change) => change.next);
  await upsertItemRows(transaction, records, options);

  const reindexedRecords = selectRecordsWithChanged(getIndexedFields, changes);
  if (reindexedRecords.length > 0) {
    await updateSearchIndex(transaction, reindexedRecords);
    await updateTagIndex(transaction, reindexedRecords);
  }

  const relocatedIds = selectRecordsWithChanged(getHierarchyFields, changes).map(({ id }) => id);
  if (relocatedIds.length > 0) await repairHierarchy(transaction, relocatedIds);
}
