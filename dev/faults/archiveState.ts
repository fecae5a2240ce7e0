import { resolveImagePath } from '@snipstow/core';
import { listDraftImagePaths, visitItemImagePaths } from '@snipstow/database';
import type { TestServices } from '../testing';

// This omits the search index, whose type is `virtual`, and its `shadow` tables.
const TABLE_NAME_QUERY = `SELECT name FROM pragma_table_list
  WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name`;

/** Returns the rows of every table, by table name. */
export async function readTables({ database }: TestServices): Promise<Record<string, unknown[]>> {
  const rowsByTable: Record<string, unknown[]> = {
    item_search: await database.execute('SELECT rowid FROM item_search'),
  };
  for (const { name } of await database.execute<{ name: string }>(TABLE_NAME_QUERY)) {
    rowsByTable[name] = await database.execute(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
}

/** Returns the absolute paths of the images that an item or a draft references. */
async function listReferencedPaths({ database, fileStore }: TestServices): Promise<string[]> {
  const imagePaths = await listDraftImagePaths(database);
  await visitItemImagePaths(database, { includesUnpushedTombstones: false }, (imagePath) =>
    imagePaths.push(imagePath),
  );
  return imagePaths.map((imagePath) => resolveImagePath(fileStore, imagePath));
}

/** Returns every table, the content of every referenced image, and the settings. */
export async function readArchiveState(services: TestServices): Promise<unknown> {
  const images = (await listReferencedPaths(services)).map((path) =>
    Buffer.from(services.fileStore.nodes.get(path)?.bytes ?? []).toString('hex'),
  );
  const settings = services.settingsStore.getState();
  return { tables: await readTables(services), images, settings };
}

/** Lists the images that an item or a draft references but that do not exist. */
export async function listMissingImagePaths(services: TestServices): Promise<string[]> {
  const referencedPaths = await listReferencedPaths(services);
  return referencedPaths.filter((path) => !services.fileStore.nodes.has(path));
}

/** Lists the temporary files, and the image files that no item or draft references. */
export async function listUnreferencedFiles(services: TestServices): Promise<string[]> {
  const { cacheDirectory, dataDirectory, listFilePaths } = services.fileStore;
  const referencedPaths = await listReferencedPaths(services);
  return [dataDirectory, cacheDirectory]
    .flatMap(listFilePaths)
    .filter((path) => !referencedPaths.includes(path));
}
