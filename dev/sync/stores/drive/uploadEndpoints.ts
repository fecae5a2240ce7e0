import { concatenateBytes, decodeText } from '@snipstow/native/sync/drive/http';
import { parseJsonOrText } from '@snipstow/native/sync/parseJsonOrText';
import { z } from 'zod';
import { addFile, type AppDataFolder } from './appDataFolder';
import {
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
  type DriveRequest,
  type DriveResponse,
} from './messages';

const CHUNK_UNIT_BYTE_COUNT = 256 * 1024;
const CONTENT_RANGE = /^bytes (?:\*|(\d+)-(\d+))\/(\d+)$/;

const metadataSchema = z.object({
  name: z.string(),
  parents: z.tuple([z.literal('appDataFolder')]),
});

export interface UploadSession {
  /** A session belongs to the account that started it, whichever token continues it. */
  folder: AppDataFolder;
  name: string;
  receivedBytes: Uint8Array;
  fileId?: string;
}

/** files.create, with metadata only or as the start of a resumable upload. */
export function createFile(
  folder: AppDataFolder,
  sessions: UploadSession[],
  { url, headers, body }: DriveRequest,
): DriveResponse {
  if (!headers['content-type']?.startsWith('application/json')) {
    return createErrorResponse(400, 'badContent');
  }
  const name = metadataSchema.safeParse(parseJsonOrText(decodeText(body))).data?.name;
  if (name === undefined) return createErrorResponse(403, 'insufficientFilePermissions');
  if (!url.pathname.startsWith('/upload/')) {
    return createJsonResponse({ id: addFile(folder, name, new Uint8Array()), name });
  }
  if (url.searchParams.get('uploadType') !== 'resumable') {
    return createErrorResponse(400, 'badRequest');
  }
  sessions.push({ folder, name, receivedBytes: new Uint8Array() });
  return createEmptyResponse(200, { location: `${url.href}&upload_id=${sessions.length - 1}` });
}

function getUploadStatus({ fileId, name, receivedBytes }: UploadSession): DriveResponse {
  if (fileId !== undefined) return createJsonResponse({ id: fileId, name });
  const hasBytes = receivedBytes.length > 0;
  return createEmptyResponse(308, hasBytes ? { range: `bytes=0-${receivedBytes.length - 1}` } : {});
}

/** A PUT to a session URL: the whole content, one chunk, or a status query. */
export function continueUpload(
  sessions: UploadSession[],
  { url, headers, body }: DriveRequest,
): DriveResponse {
  const session = sessions[Number(url.searchParams.get('upload_id') ?? NaN)];
  if (session === undefined) return createErrorResponse(404, 'notFound');
  const contentRange = headers['content-range'] ?? `bytes 0-${body.length - 1}/${body.length}`;
  const [, firstIndex, lastIndex, totalByteCount] = CONTENT_RANGE.exec(contentRange) ?? [];
  if (totalByteCount === undefined) return createErrorResponse(400, 'badContent');
  if (firstIndex === undefined || session.fileId !== undefined) return getUploadStatus(session);

  const bytes = concatenateBytes([session.receivedBytes, body]);
  const isLastChunk = bytes.length === Number(totalByteCount);
  const isValidChunk =
    Number(firstIndex) === session.receivedBytes.length &&
    Number(lastIndex) === bytes.length - 1 &&
    (isLastChunk || body.length % CHUNK_UNIT_BYTE_COUNT === 0);
  if (!isValidChunk) return createErrorResponse(400, 'badContent');
  session.receivedBytes = bytes;
  if (isLastChunk) session.fileId = addFile(session.folder, session.name, bytes);
  return getUploadStatus(session);
}
