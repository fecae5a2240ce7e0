import type { SqlExecutor } from '@snipstow/core';
import { listParentIds, listSubtreeSizes } from '@snipstow/database';
import {
  MISSING_DESTINATION,
  toDestination,
  TOP_LEVEL_DESTINATION,
  type Destination,
  type MovedSubtrees,
} from '@snipstow/domain';
import { listLocatedItems } from './readItems';

/** Loads the given parents at once and returns a lookup function. Null is the top level. */
export async function loadDestinations(
  executor: SqlExecutor,
  parentIds: readonly (string | null)[],
): Promise<(parentId: string | null) => Destination> {
  const containerIds = [...new Set(parentIds)].filter((parentId) => parentId !== null);
  const containers = await listLocatedItems(executor, containerIds);
  const destinationsById = new Map(containers.map((item) => [item.id, toDestination(item)]));
  return (parentId) =>
    parentId === null
      ? TOP_LEVEL_DESTINATION
      : (destinationsById.get(parentId) ?? MISSING_DESTINATION);
}

export async function loadDestination(
  executor: SqlExecutor,
  parentId: string | null,
): Promise<Destination> {
  const getDestination = await loadDestinations(executor, [parentId]);
  return getDestination(parentId);
}

export async function loadMovedSubtrees(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<MovedSubtrees> {
  const sizes = await listSubtreeSizes(executor, itemIds);
  const height = sizes.reduce((maxHeight, size) => Math.max(maxHeight, size.height), 1);
  return { rootIds: new Set(itemIds), height };
}

/** What the picker needs to know about the items that are about to move. */
export interface MoveSource {
  subtrees: MovedSubtrees;
  /** Undefined unless all items have the same parent. */
  commonParentId: string | null | undefined;
}

export async function loadMoveSource(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<MoveSource> {
  const parentIds = await listParentIds(executor, itemIds);
  return {
    subtrees: await loadMovedSubtrees(executor, itemIds),
    commonParentId: parentIds.length === 1 ? parentIds[0] : undefined,
  };
}
