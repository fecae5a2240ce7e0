import { mergeRecords, syncRecordSchema, type SyncRecord } from '@snipstow/domain';
import { z } from 'zod';
import { parseJsonOrText } from '../parseJsonOrText';
import { deleteFiles, downloadFile, type DriveFile } from './driveApi';
import { parseResponse } from './driveResponse';
import type { DriveClient } from './driveSession';
import { decodeText, encodeText } from './http';
import { startUpload, uploadChunks } from './resumableUpload';

/** Every record file has this name. Drive has no conditional update, so none is ever changed. */
export const RECORD_FILE_NAME = 'records.json';

// Every device downloads a merged file, so larger files are never merged again.
const MAX_COMPACTED_FILE_BYTE_COUNT = 64 * 1024;

const createdFileSchema = z.object({ id: z.string() });

/** Returns the ID of the new file. */
export async function writeRecordFile(
  client: DriveClient,
  records: readonly unknown[],
): Promise<string> {
  const bytes = encodeText(JSON.stringify(records));
  const uploadUrl = await startUpload(client, RECORD_FILE_NAME, 'application/json');
  const response = await uploadChunks(client, uploadUrl, {
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  });
  return parseResponse(response, createdFileSchema).id;
}

/** Content other than a JSON array counts as one malformed record. */
export function decodeRecordFile(bytes: Uint8Array): unknown[] {
  const content = parseJsonOrText(decodeText(bytes));
  return Array.isArray(content) ? content : [content];
}

/** Keeps one version of each item, and one copy of each value that this app cannot parse. */
function mergeVersions(values: unknown[]): unknown[] {
  const recordsById = new Map<string, SyncRecord>();
  const unparsedValuesByJson = new Map<string, unknown>();
  for (const value of values) {
    const record = syncRecordSchema.safeParse(value).data;
    if (record) {
      recordsById.set(record.id, mergeRecords(recordsById.get(record.id) ?? record, record));
    } else {
      unparsedValuesByJson.set(JSON.stringify(value), value);
    }
  }
  return [...recordsById.values(), ...unparsedValuesByJson.values()];
}

/**
 * Replaces `fileCount` small files with one, if there are that many. The merged file is complete
 * before any input is deleted, so concurrent readers and compactions lose nothing.
 */
export async function compactRecordFiles(
  client: DriveClient,
  files: DriveFile[],
  fileCount: number,
): Promise<void> {
  const inputFiles = files
    .filter((file) => file.size <= MAX_COMPACTED_FILE_BYTE_COUNT)
    .slice(0, fileCount);
  if (inputFiles.length < fileCount) return;
  const contents = await Promise.all(inputFiles.map((file) => downloadFile(client, file.id)));
  // A missing input means that another device is compacting the same files.
  if (!contents.every((bytes) => bytes !== null)) return;
  await writeRecordFile(client, mergeVersions(contents.flatMap(decodeRecordFile)));
  await deleteFiles(client, inputFiles);
}
