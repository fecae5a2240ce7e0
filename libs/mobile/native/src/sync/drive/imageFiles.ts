import type { FileStore } from '@snipstow/core';
import { downloadFile } from './driveApi';
import { assertSuccess } from './driveResponse';
import type { DriveClient } from './driveSession';
import { listGenerationFiles, type Generation } from './generation';
import { resumeUpload, startUpload, type UploadSource } from './resumableUpload';

interface ImageUpload {
  fileStore: FileStore;
  imagePath: string;
  sourcePath: string;
}

/** Resolves false if the upload needs a new session. */
async function resumeImageUpload(
  client: DriveClient,
  uploadUrl: string,
  source: UploadSource,
): Promise<boolean> {
  const response = await resumeUpload(client, uploadUrl, source);
  const isSessionEnded = response.status >= 400 && response.status < 500 && response.status !== 429;
  if (isSessionEnded) return false;
  assertSuccess(response);
  return true;
}

export async function uploadImage(
  client: DriveClient,
  generation: Generation,
  { fileStore, imagePath, sourcePath }: ImageUpload,
): Promise<void> {
  const source: UploadSource = {
    byteCount: await fileStore.getByteCount(sourcePath),
    readBytes: (offset, byteCount) => fileStore.readBytes(sourcePath, offset, byteCount),
  };
  const storedFiles = await listGenerationFiles(client, generation, imagePath);
  const interruptedUrl = generation.uploadUrlsByImagePath.get(imagePath);
  const isUploaded =
    storedFiles.length > 0 ||
    (interruptedUrl !== undefined && (await resumeImageUpload(client, interruptedUrl, source)));

  if (!isUploaded) {
    const mimeType = imagePath.endsWith('.png') ? 'image/png' : 'image/jpeg';
    const url = await startUpload(client, imagePath, mimeType);
    generation.uploadUrlsByImagePath.set(imagePath, url);
    assertSuccess(await client.sendRequest({ method: 'PUT', url, sourcePath }));
  }
  generation.uploadUrlsByImagePath.delete(imagePath);
}

/** Resolves null if Drive has no such image. */
export async function downloadImage(
  client: DriveClient,
  generation: Generation,
  imagePath: string,
): Promise<Uint8Array | null> {
  const reportedFileId = generation.fileIdsByImagePath.get(imagePath);
  const bytes = reportedFileId === undefined ? null : await downloadFile(client, reportedFileId);
  if (bytes !== null) return bytes;
  // Duplicates from retried uploads have equal content.
  const [file] = await listGenerationFiles(client, generation, imagePath);
  return file ? downloadFile(client, file.id) : null;
}
