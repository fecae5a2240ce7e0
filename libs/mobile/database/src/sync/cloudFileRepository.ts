import type { SqlExecutor } from '@snipstow/core';
import { JSON_LIST, selectValues } from '../sql';

export interface CloudFile {
  imagePath: string;
  itemId: string;
}

export async function insertCloudFiles(
  executor: SqlExecutor,
  files: readonly CloudFile[],
): Promise<void> {
  await executor.execute(
    `INSERT OR IGNORE INTO cloud_files (image_path, item_id)
     SELECT value ->> 'imagePath', value ->> 'itemId' FROM json_each(?)`,
    [JSON.stringify(files)],
  );
}

export async function deleteCloudFiles(
  executor: SqlExecutor,
  imagePaths: readonly string[],
): Promise<void> {
  await executor.execute(`DELETE FROM cloud_files WHERE image_path IN ${JSON_LIST}`, [
    JSON.stringify(imagePaths),
  ]);
}

/** Returns those of `imagePaths` that this device uploaded or downloaded. */
export async function findUploadedPaths(
  executor: SqlExecutor,
  imagePaths: readonly string[],
): Promise<Set<string>> {
  const sql = `SELECT image_path FROM cloud_files WHERE image_path IN ${JSON_LIST}`;
  return new Set(await selectValues<string>(executor, sql, [JSON.stringify(imagePaths)]));
}

/** Lists the cloud files of items whose purged tombstone has reached the cloud. */
export function listPurgedImagePaths(executor: SqlExecutor): Promise<string[]> {
  return selectValues(
    executor,
    `SELECT image_path FROM items CROSS JOIN cloud_files ON cloud_files.item_id = items.id
     WHERE is_purged = 1 AND is_dirty = 0`,
  );
}
