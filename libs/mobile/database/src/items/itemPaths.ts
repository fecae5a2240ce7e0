import type { SqlExecutor } from '@snipstow/core';
import type { Item, PathSegment } from '@snipstow/domain';
import { JSON_LIST, selectJsonArray } from '../sql';

/** Maps each given item to the path that ends with that item. */
async function loadPathsById(
  executor: SqlExecutor,
  itemIds: readonly (string | null)[],
): Promise<Map<string | null, PathSegment[]>> {
  const uniqueIds = [...new Set(itemIds)];
  const nodes = await selectJsonArray<[id: string, name: string, parentId: string | null]>(
    executor,
    `WITH RECURSIVE nodes (id, name, parent_id) AS (
       SELECT id, name, effective_parent_id FROM items WHERE id IN ${JSON_LIST}
       UNION
       SELECT items.id, items.name, items.effective_parent_id
       FROM nodes JOIN items ON items.id = nodes.parent_id
     )
     SELECT json_group_array(json_array(id, name, parent_id)) FROM nodes`,
    [JSON.stringify(uniqueIds)],
  );
  const nodesById = new Map(nodes.map(([id, name, parentId]) => [id, { id, name, parentId }]));

  function buildPath(itemId: string | null): PathSegment[] {
    const node = itemId === null ? undefined : nodesById.get(itemId);
    if (node === undefined) return [];
    const path = buildPath(node.parentId);
    path.push({ id: node.id, name: node.name });
    return path;
  }

  return new Map(uniqueIds.map((id) => [id, buildPath(id)]));
}

/** Adds each item's path, with one query for the whole list. */
export async function attachPaths<PlacedItem extends Pick<Item, 'effectiveParentId'>>(
  executor: SqlExecutor,
  items: readonly PlacedItem[],
): Promise<(PlacedItem & { path: PathSegment[] })[]> {
  const parentIds = items.map((item) => item.effectiveParentId);
  const pathsById = await loadPathsById(executor, parentIds);
  return items.map((item) => ({ ...item, path: pathsById.get(item.effectiveParentId) ?? [] }));
}
