import { SyncError } from '@snipstow/core';
import { postMetadata } from './driveApi';
import { assertSuccess, UPLOAD_INCOMPLETE_STATUS } from './driveResponse';
import type { DriveClient } from './driveSession';
import type { HttpResponse } from './http';

// Drive requires every chunk except the last to be a multiple of 256 KiB.
const CHUNK_BYTE_COUNT = 256 * 1024;

export interface UploadSource {
  byteCount: number;
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
}

/** Returns the URL of a new upload session. The file exists only once all bytes have arrived. */
export async function startUpload(
  client: DriveClient,
  name: string,
  mimeType: string,
): Promise<string> {
  const url = client.createUrl('/upload/drive/v3/files', { uploadType: 'resumable' });
  const response = await postMetadata(client, url, name, { 'x-upload-content-type': mimeType });
  assertSuccess(response);
  const uploadUrl = response.headers.get('location');
  if (uploadUrl === null) throw new SyncError('refused', `upload of ${name} has no Location`);
  return uploadUrl;
}

/** The Range header is `bytes=0-N`, or absent if nothing has arrived. */
function getReceivedByteCount(response: HttpResponse): number {
  const lastIndex = response.headers.get('range')?.split('-')[1];
  return lastIndex === undefined ? 0 : Number(lastIndex) + 1;
}

/** Sends the bytes from `offset` to the end, and returns the last response. */
export async function uploadChunks(
  client: DriveClient,
  uploadUrl: string,
  source: UploadSource,
  offset = 0,
): Promise<HttpResponse> {
  const body = await source.readBytes(offset, CHUNK_BYTE_COUNT);
  const range = `${offset}-${offset + body.length - 1}`;
  const headers = { 'content-range': `bytes ${range}/${source.byteCount}` };
  const response = await client.sendRequest({ method: 'PUT', url: uploadUrl, headers, body });
  if (response.status !== UPLOAD_INCOMPLETE_STATUS) return response;

  const nextOffset = getReceivedByteCount(response);
  if (nextOffset > offset) return uploadChunks(client, uploadUrl, source, nextOffset);
  throw new SyncError('offline', `Drive stored no bytes of range ${range}`);
}

/** Sends the bytes that Drive has not received, and returns the last response. */
export async function resumeUpload(
  client: DriveClient,
  uploadUrl: string,
  source: UploadSource,
): Promise<HttpResponse> {
  const headers = { 'content-range': `bytes */${source.byteCount}` };
  const response = await client.sendRequest({ method: 'PUT', url: uploadUrl, headers });
  if (response.status !== UPLOAD_INCOMPLETE_STATUS) return response;
  return uploadChunks(client, uploadUrl, source, getReceivedByteCount(response));
}
