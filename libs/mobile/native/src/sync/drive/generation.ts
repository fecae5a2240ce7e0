import { SyncError } from '@snipstow/core';
import { hasFile, listFiles, type DriveFile } from './driveApi';
import type { DriveClient } from './driveSession';

/** An empty file that the app never deletes, so its absence proves an erasure. */
export const MARKER_FILE_NAME = 'generation';

/** One account's application data between two erasures, and what this process knows about it. */
export interface Generation {
  markerFileId: string;
  /** Record files that this device need not download. */
  pushedFileIds: Set<string>;
  /** From the change feed, which can report an image before a listing does. */
  fileIdsByImagePath: Map<string, string>;
  /** Sessions of interrupted uploads. */
  uploadUrlsByImagePath: Map<string, string>;
}

export function createGeneration(markerFileId: string): Generation {
  return {
    markerFileId,
    pushedFileIds: new Set(),
    fileIdsByImagePath: new Map(),
    uploadUrlsByImagePath: new Map(),
  };
}

export async function assertNotErased(client: DriveClient, generation: Generation): Promise<void> {
  if (await hasFile(client, generation.markerFileId)) return;
  throw new SyncError('cloudDataErased', `marker file ${generation.markerFileId} is deleted`);
}

/** Lists the files named `name`, and detects an erasure with the same request. */
export async function listGenerationFiles(
  client: DriveClient,
  generation: Generation,
  name: string,
): Promise<DriveFile[]> {
  const files = await listFiles(client, [name, MARKER_FILE_NAME]);
  const isMarkerListed = files.some((file) => file.id === generation.markerFileId);
  // A listing can lag behind writes, so only a read by ID proves that the marker is deleted.
  if (!isMarkerListed) await assertNotErased(client, generation);
  return files.filter((file) => file.name === name);
}
