import { MAX_DEPTH } from './hierarchy';
import type { Placement } from './item';

export interface HierarchyNode {
  id: string;
  parentId: string | null;
  isActive: boolean;
  isContainer: boolean;
}

type PlacementsById = Map<string, Placement>;

function attachToValidParents(nodes: readonly HierarchyNode[]): PlacementsById {
  const validParentIds = new Set(
    nodes.filter((node) => node.isActive && node.isContainer).map((node) => node.id),
  );
  const placements: PlacementsById = new Map();
  for (const { id, parentId, isActive } of nodes) {
    if (!isActive || parentId === null) {
      placements.set(id, { effectiveParentId: null, repairReason: null });
    } else if (validParentIds.has(parentId)) {
      placements.set(id, { effectiveParentId: parentId, repairReason: null });
    } else {
      placements.set(id, { effectiveParentId: null, repairReason: 'invalidParent' });
    }
  }
  return placements;
}

function breakCycles(placements: PlacementsById): void {
  const visitedIds = new Set<string>();
  for (const startId of placements.keys()) {
    const chainIds: string[] = [];
    let currentId: string | null = startId;
    while (currentId !== null && !visitedIds.has(currentId)) {
      visitedIds.add(currentId);
      chainIds.push(currentId);
      currentId = placements.get(currentId)?.effectiveParentId ?? null;
    }
    if (currentId !== null && chainIds.includes(currentId)) {
      const cycleIds = chainIds.slice(chainIds.indexOf(currentId));
      const lowestId = cycleIds.reduce((lowest, id) => (id < lowest ? id : lowest));
      placements.set(lowestId, { effectiveParentId: null, repairReason: 'cycle' });
    }
  }
}

function limitDepth(placements: PlacementsById): void {
  const childIdsByParentId = new Map<string | null, string[]>();
  for (const [id, { effectiveParentId }] of placements) {
    const childIds = childIdsByParentId.get(effectiveParentId) ?? [];
    childIds.push(id);
    childIdsByParentId.set(effectiveParentId, childIds);
  }

  const stack = (childIdsByParentId.get(null) ?? []).map((id) => ({ id, depth: 1 }));
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    if (node.depth > MAX_DEPTH) {
      placements.set(node.id, { effectiveParentId: null, repairReason: 'maxDepthExceeded' });
      node.depth = 1;
    }
    for (const id of childIdsByParentId.get(node.id) ?? []) {
      stack.push({ id, depth: node.depth + 1 });
    }
  }
}

/**
 * Derives a valid tree from records that concurrent edits may have left inconsistent. The result
 * does not depend on the order of `nodes`, so all devices agree. `nodes` must include every
 * existing ancestor of each node.
 */
export function derivePlacements(nodes: readonly HierarchyNode[]): PlacementsById {
  const placements = attachToValidParents(nodes);
  breakCycles(placements);
  limitDepth(placements);
  return placements;
}
