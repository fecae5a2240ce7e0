import type { SqlExecutor } from '@snipstow/core';
import {
  insertItemRows,
  listRelatedNodes,
  updateItemRows,
  updatePlacements,
  updateSearchIndex,
  updateSubtreeSizes,
  updateTagIndex,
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
  const relocations = nodes.flatMap((node) => {
    const placement = placements.get(node.id) ?? node;
    const isCurrent =
      placement.effectiveParentId === node.effectiveParentId &&
      placement.repairReason === node.repairReason;
    return isCurrent ? [] : { previous: node, next: { id: node.id, ...placement } };
  });
  const changedPlacements = relocations.map(({ next }) => next);
  const affectedParentIds = relocations.flatMap(({ previous, next }) => [
    previous.effectiveParentId,
    next.effectiveParentId,
  ]);
  await updatePlacements(transaction, changedPlacements);
  await updateSubtreeSizes(transaction, affectedParentIds);
}

/** The single write path for records: it stores them and updates everything derived from them. */
export async function saveItemVersions(
  transaction: SqlExecutor,
  changes: readonly VersionChange[],
  options: { marksDirty: boolean },
): Promise<void> {
  const newRecords = changes.flatMap(({ previous, next }) => (previous ? [] : next));
  const updates = changes.flatMap(({ previous, next }) => (previous ? { previous, next } : []));
  if (newRecords.length > 0) await insertItemRows(transaction, newRecords, options);
  if (updates.length > 0) await updateItemRows(transaction, updates, options);

  const reindexedRecords = selectRecordsWithChanged(getIndexedFields, changes);
  if (reindexedRecords.length > 0) {
    await updateSearchIndex(transaction, reindexedRecords);
    await updateTagIndex(transaction, reindexedRecords);
  }

  const relocatedIds = selectRecordsWithChanged(getHierarchyFields, changes).map(({ id }) => id);
  if (relocatedIds.length > 0) await repairHierarchy(transaction, relocatedIds);
}
