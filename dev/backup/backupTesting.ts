import type { ProgressOptions } from '@snipstow/core';
import { listItemsInOrder } from '@snipstow/database';
import type { Item } from '@snipstow/domain';
import {
  exportBackup,
  openBackup,
  restoreBackup,
  type OpenedBackup,
  type RestoreOptions,
  type RestoreResult,
} from '@snipstow/feature-backup';
import { readTables } from '../faults/archiveState';
import { writeTemporaryFile } from '../temporaryFile';
import type { TestServices } from '../testing';

export function createProgressOptions(): ProgressOptions {
  return { signal: new AbortController().signal, onProgress: () => undefined };
}

/** Returns options that cancel the operation once its progress reaches `abortFraction`. */
export function createAbortingOptions(abortFraction: number): ProgressOptions {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress(fraction) {
      if (fraction >= abortFraction) controller.abort();
    },
  };
}

export async function exportZip(services: TestServices): Promise<Uint8Array> {
  const { zipPath } = await exportBackup(services, createProgressOptions());
  return services.fileStore.readFileBytes(zipPath);
}

export async function openZip(services: TestServices, zipBytes: Uint8Array): Promise<OpenedBackup> {
  const zipPath = await writeTemporaryFile(services, zipBytes, 'zip');
  return openBackup(services, zipPath, createProgressOptions());
}

export async function restoreZip(
  services: TestServices,
  zipBytes: Uint8Array,
  options: Partial<RestoreOptions> = {},
): Promise<RestoreResult> {
  return restoreBackup(
    services,
    await openZip(services, zipBytes),
    { recoversDeletedItems: false, restoresSettings: false, ...options },
    createProgressOptions(),
  );
}

/** Lists the active and the discarded items, oldest first. */
export async function listUndeletedItems({ database }: TestServices): Promise<Item[]> {
  const rows = await database.execute<{ rowId: number }>(
    'SELECT row_id AS rowId FROM items WHERE deleted_at IS NULL ORDER BY created_at, id',
  );
  const rowIds = rows.map(({ rowId }) => rowId);
  return listItemsInOrder(database, rowIds);
}

/** Returns the bytes of every file in the data directory as hexadecimal text, by image path. */
export function readImageFiles({ fileStore }: TestServices): Record<string, string> {
  return Object.fromEntries(
    fileStore
      .listFilePaths(fileStore.dataDirectory)
      .map((path) => [
        path.slice(fileStore.dataDirectory.length + 1),
        Buffer.from(fileStore.nodes.get(path)?.bytes ?? []).toString('hex'),
      ]),
  );
}

/** Returns everything that a failed restore must leave as it was. */
export async function readDeviceState(services: TestServices): Promise<unknown> {
  return {
    tables: await readTables(services),
    imageFiles: readImageFiles(services),
    settings: services.settingsStore.getState(),
  };
}

/** Holds every statement until the returned function is called. */
export function pauseDatabase({ database }: TestServices): () => void {
  let resumeDatabase: () => void;
  const resumed = new Promise<void>((resolve) => (resumeDatabase = resolve));
  database.setStatementHook(() => resumed);
  return () => resumeDatabase();
}
