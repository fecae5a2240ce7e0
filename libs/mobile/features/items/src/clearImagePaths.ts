import type { SqlExecutor } from '@snipstow/core';
import { listItemsByIds } from '@snipstow/database';
import { toItemRecord } from '@snipstow/domain';
import { saveItemVersions } from './saveItemVersions';

/** Stores null for each of `missingPaths`. This is not an edit, so it cannot override one. */
export async function clearImagePaths(
  transaction: SqlExecutor,
  itemId: string,
  missingPaths: readonly (string | null)[],
): Promise<void> {
  const changes = (await listItemsByIds(transaction, [itemId])).map((item) => ({
    previous: item,
    next: {
      ...toItemRecord(item),
      photoPath: missingPaths.includes(item.photoPath) ? null : item.photoPath,
      thumbPath: missingPaths.includes(item.thumbPath) ? null : item.thumbPath,
    },
  }));
  await saveItemVersions(transaction, changes, { marksDirty: true });
}
