import { resolveImagePath } from '@snipstow/core';
import { listDraftImagePaths, listItemImagePaths } from '@snipstow/database';
import type { TestServices } from '../testing';

const STATE_QUERIES = [
  'SELECT * FROM items',
  'SELECT * FROM item_totals',
  'SELECT rowid FROM item_search',
  'SELECT * FROM tags',
  'SELECT * FROM item_tags',
  'SELECT * FROM move_batches',
  'SELECT * FROM move_entries',
];

/** Serializes the items and everything derived from them, for comparison. */
export async function serializeArchive({ database }: TestServices): Promise<string> {
  return JSON.stringify(await Promise.all(STATE_QUERIES.map((sql) => database.execute(sql))));
}

/** Returns the image paths that an item or a draft references but that do not exist. */
export async function listMissingImagePaths({
  database,
  fileStore,
}: TestServices): Promise<string[]> {
  const itemPaths = await listItemImagePaths(database, { includesUnpushedTombstones: false });
  const draftPaths = await listDraftImagePaths(database);
  const filePaths = new Set(fileStore.listFilePaths(fileStore.dataDirectory));
  return [...itemPaths, ...draftPaths].filter(
    (imagePath) => !filePaths.has(resolveImagePath(fileStore, imagePath)),
  );
}
