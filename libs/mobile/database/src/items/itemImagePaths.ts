import type { SqlExecutor } from '@snipstow/core';
import { selectJsonArray, selectNumber } from '../sql';

export const IMAGE_PATH_PAGE_SIZE = 1000;

/**
 * Reads a page of items at a time, so that other queries can run in between, and omits the items
 * that are inserted meanwhile. With `includesUnpushedTombstones`, a deleted item keeps its images
 * until it is pushed.
 */
export async function visitItemImagePaths(
  executor: SqlExecutor,
  { includesUnpushedTombstones }: { includesUnpushedTombstones: boolean },
  visitPath: (imagePath: string) => void,
): Promise<void> {
  const maxRowId = await selectNumber(executor, 'SELECT max(row_id) FROM items');
  for (let firstRowId = 1; firstRowId <= maxRowId; firstRowId += IMAGE_PATH_PAGE_SIZE) {
    const pathPairs = await selectJsonArray<(string | null)[]>(
      executor,
      `SELECT json_group_array(json_array(photo_path, thumb_path)) FROM items
       WHERE row_id >= ? AND row_id < ? AND (deleted_at IS NULL OR (? AND is_dirty = 1))`,
      [firstRowId, firstRowId + IMAGE_PATH_PAGE_SIZE, Number(includesUnpushedTombstones)],
    );
    for (const imagePath of pathPairs.flat()) {
      if (imagePath !== null) visitPath(imagePath);
    }
  }
}
