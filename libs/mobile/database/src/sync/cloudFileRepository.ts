import type { SqlExecutor } from '@snipstow/core';
import { JSON_LIST, selectJsonArray } from '../sql';

export interface CloudFile {
  imagePath: string;
  itemId: string;
}

const SELECT_GIVEN_FILES = "SELECT value ->> 'itemId', value ->> 'imagePath' FROM json_each(?)";

export async function insertCloudFiles(
  executor: SqlExecutor,
  files: readonly CloudFile[],
): Promise<void> {
  await executor.execute(
    `INSERT OR IGNORE INTO cloud_files (item_id, image_path) ${SELECT_GIVEN_FILES}`,
    [JSON.stringify(files)],
  );
}

export async function deleteCloudFiles(
  executor: SqlExecutor,
  files: readonly CloudFile[],
): Promise<void> {
  await executor.execute(
    `DELETE FROM cloud_files WHERE (item_id, image_path) IN (${SELECT_GIVEN_FILES})`,
    [JSON.stringify(files)],
  );
}

/** Returns the image paths that this device uploaded or downloaded for the given items. */
export async function findUploadedPaths(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<Set<string>> {
  const sql = `SELECT json_group_array(image_path) FROM cloud_files WHERE item_id IN ${JSON_LIST}`;
  return new Set(await selectJsonArray<string>(executor, sql, [JSON.stringify(itemIds)]));
}

/** Lists the images that were downloaded for a new item whose record is not merged yet. */
export function listUnmergedImagePaths(executor: SqlExecutor): Promise<string[]> {
  return selectJsonArray(
    executor,
    'SELECT json_group_array(image_path) FROM cloud_files WHERE item_id NOT IN (SELECT id FROM items)',
  );
}

/** Lists the cloud files of items whose purged tombstone has reached the cloud. */
export function listPurgedFiles(executor: SqlExecutor): Promise<CloudFile[]> {
  return executor.execute(
    `SELECT item_id AS itemId, image_path AS imagePath
     FROM items CROSS JOIN cloud_files ON cloud_files.item_id = items.id
     WHERE is_purged = 1 AND is_dirty = 0`,
  );
}
