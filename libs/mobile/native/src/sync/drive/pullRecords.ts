import { SyncError, type PullPage } from '@snipstow/core';
import { z } from 'zod';
import {
  createEmptyFile,
  downloadFile,
  getStartPageToken,
  listChanges,
  listFiles,
} from './driveApi';
import type { DriveClient } from './driveSession';
import { assertNotErased, MARKER_FILE_NAME, type Generation } from './generation';
import { decodeRecordFile, RECORD_FILE_NAME } from './recordFiles';

const cursorSchema = z.object({
  markerFileId: z.string(),
  pageToken: z.string(),
  /** Record files that precede `pageToken` and are not downloaded yet. */
  unreadFileIds: z.array(z.string()),
  /** Every record file seen so far. Null once a later listing has confirmed the first one. */
  knownFileIds: z.array(z.string()).nullable(),
});

type DriveCursor = z.infer<typeof cursorSchema>;

export function parseCursor(text: string): DriveCursor {
  return cursorSchema.parse(JSON.parse(text));
}

/** Lists every record file. Without `markerFileId`, it adopts or creates a marker. */
export async function createInitialCursor(
  client: DriveClient,
  markerFileId?: string,
): Promise<DriveCursor> {
  // The token precedes the listing, so the change feed reports any file that is written during it.
  const pageToken = await getStartPageToken(client);
  const files = await listFiles(client, [RECORD_FILE_NAME, MARKER_FILE_NAME]);
  const fileIds = files.filter((file) => file.name === RECORD_FILE_NAME).map((file) => file.id);
  return {
    markerFileId:
      markerFileId ??
      files.find((file) => file.name === MARKER_FILE_NAME)?.id ??
      (await createEmptyFile(client, MARKER_FILE_NAME)).id,
    pageToken,
    unreadFileIds: fileIds,
    knownFileIds: fileIds,
  };
}

async function restartCursor(
  client: DriveClient,
  generation: Generation,
  rejectedPageToken: string,
): Promise<DriveCursor> {
  const cursor = await createInitialCursor(client, generation.markerFileId);
  await assertNotErased(client, generation);
  if (cursor.pageToken !== rejectedPageToken) return cursor;
  throw new SyncError('refused', `Drive rejected its current pageToken ${rejectedPageToken}`);
}

/**
 * A listing can lag, so the first one may omit a file that precedes the start token. A listing that
 * shows a file from the change feed has caught up with that token.
 */
async function addOmittedFiles(client: DriveClient, cursor: DriveCursor): Promise<DriveCursor> {
  const { knownFileIds, unreadFileIds } = cursor;
  if (knownFileIds === null || unreadFileIds.length === 0) return cursor;
  const fileIds = (await listFiles(client, [RECORD_FILE_NAME])).map((file) => file.id);
  const omittedFileIds = fileIds.filter((fileId) => !knownFileIds.includes(fileId));
  const isListingCurrent = unreadFileIds.some((fileId) => fileIds.includes(fileId));
  return {
    ...cursor,
    unreadFileIds: [...omittedFileIds, ...unreadFileIds],
    knownFileIds: isListingCurrent ? null : [...knownFileIds, ...omittedFileIds],
  };
}

async function readChangeFeed(
  client: DriveClient,
  generation: Generation,
  since: DriveCursor,
): Promise<{ cursor: DriveCursor; hasMore: boolean }> {
  const { markerFileId, pushedFileIds, fileIdsByImagePath } = generation;
  const page = await listChanges(client, since.pageToken);
  if (page === null) {
    return { cursor: await restartCursor(client, generation, since.pageToken), hasMore: true };
  }

  const recordFileIds: string[] = [];
  for (const { fileId, file } of page.changes) {
    if (fileId === markerFileId || file?.name === MARKER_FILE_NAME) {
      await assertNotErased(client, generation);
    } else if (file?.name === RECORD_FILE_NAME) {
      recordFileIds.push(fileId);
    } else if (file) {
      fileIdsByImagePath.set(file.name, fileId);
    }
  }
  const cursor = {
    markerFileId,
    pageToken: page.pageToken,
    unreadFileIds: recordFileIds.filter((fileId) => !pushedFileIds.has(fileId)),
    knownFileIds: since.knownFileIds && [...since.knownFileIds, ...recordFileIds],
  };
  return { cursor: await addOmittedFiles(client, cursor), hasMore: page.hasMore };
}

/** Returns at most one record file per page. */
export async function pullRecords(
  client: DriveClient,
  generation: Generation,
  since: DriveCursor,
): Promise<PullPage> {
  const { cursor, hasMore } =
    since.unreadFileIds.length > 0
      ? { cursor: since, hasMore: true }
      : await readChangeFeed(client, generation, since);
  const [fileId, ...unreadFileIds] = cursor.unreadFileIds;
  if (fileId === undefined) return { records: [], cursor: JSON.stringify(cursor), hasMore };
  const bytes = await downloadFile(client, fileId);
  return {
    records: bytes === null ? [] : decodeRecordFile(bytes),
    cursor: JSON.stringify({ ...cursor, unreadFileIds }),
    // A pull ends on the change feed, which reports the replacement of a file compacted meanwhile.
    hasMore: true,
  };
}
