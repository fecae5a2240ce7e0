import type { SqlExecutor } from '@snipstow/core';
import {
  listRelatedNodes,
  type ChildCountChange,
  type ItemPlacement,
  type RowChange,
} from '@snipstow/database';
import {
  derivePlacements,
  isActiveItem,
  type HierarchyNode,
  type ItemRecord,
  type Placement,
} from '@snipstow/domain';

const TOP_LEVEL_PLACEMENT: Placement = { effectiveParentId: null, repairReason: null };

type PlacementLookup = (itemId: string) => Placement;

interface HierarchyUpdate {
  getPlacement: PlacementLookup;
  /** The stored items whose placement changes. */
  relocations: RowChange<ItemPlacement>[];
  /** The items that gain or lose a child, and their ancestors. */
  childCountChanges: ChildCountChange[];
}

function toHierarchyNode(record: ItemRecord): HierarchyNode {
  const { id, parentId, isContainer } = record;
  return { id, parentId, isContainer, isActive: isActiveItem(record) };
}

function isSamePlacement(first: Placement, second: Placement): boolean {
  return (
    first.effectiveParentId === second.effectiveParentId &&
    first.repairReason === second.repairReason
  );
}

function listChildCountChanges(
  placementChanges: readonly RowChange<Placement>[],
  getPlacement: PlacementLookup,
): ChildCountChange[] {
  const changesById = new Map<string, ChildCountChange>();

  function addWithAncestors(id: string): ChildCountChange {
    const existingChange = changesById.get(id);
    if (existingChange !== undefined) return existingChange;
    const parentId = getPlacement(id).effectiveParentId;
    const depth = parentId === null ? 1 : addWithAncestors(parentId).depth + 1;
    const change = { id, depth, delta: 0 };
    changesById.set(id, change);
    return change;
  }

  for (const { previous, next } of placementChanges) {
    if (previous.effectiveParentId !== null)
      addWithAncestors(previous.effectiveParentId).delta -= 1;
    if (next.effectiveParentId !== null) addWithAncestors(next.effectiveParentId).delta += 1;
  }
  return [...changesById.values()];
}

/** Derives how storing `records` will change the tree. It must run before they are stored. */
export async function planHierarchyUpdate(
  executor: SqlExecutor,
  records: readonly ItemRecord[],
): Promise<HierarchyUpdate> {
  const storedNodes = records.length === 0 ? [] : await listRelatedNodes(executor, records);
  const nodesById = new Map<string, HierarchyNode>(storedNodes.map((node) => [node.id, node]));
  const newRecords = records.filter((record) => !nodesById.has(record.id));
  for (const record of records) nodesById.set(record.id, toHierarchyNode(record));

  const placementsById = derivePlacements([...nodesById.values()]);
  const getPlacement: PlacementLookup = (id) => placementsById.get(id) ?? TOP_LEVEL_PLACEMENT;
  const relocations = storedNodes
    .filter((node) => !isSamePlacement(node, getPlacement(node.id)))
    .map((node) => ({ previous: node, next: { id: node.id, ...getPlacement(node.id) } }));
  const insertions = newRecords.map(({ id }) => ({
    previous: TOP_LEVEL_PLACEMENT,
    next: getPlacement(id),
  }));
  const childCountChanges = listChildCountChanges([...relocations, ...insertions], getPlacement);
  return { getPlacement, relocations, childCountChanges };
}
