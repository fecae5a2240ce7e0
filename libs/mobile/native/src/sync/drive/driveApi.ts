import { z } from 'zod';
import { assertSuccess, parseResponse } from './driveResponse';
import type { DriveClient } from './driveSession';
import { encodeText, type HttpResponse } from './http';

const FILES_PATH = '/drive/v3/files';
const LIST_PARAMETERS = { spaces: 'appDataFolder', pageSize: '1000' };
const REJECTED_PAGE_TOKEN_STATUSES = [400, 404, 410];

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.coerce.number().default(0),
});

const fileListSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});

const startPageTokenSchema = z.object({ startPageToken: z.string() });

const changesSchema = z.array(
  // A change of a removed file has no `file`.
  z.object({ fileId: z.string(), file: z.object({ name: z.string() }).optional() }),
);

const changeListSchema = z.union([
  z.object({ changes: changesSchema, nextPageToken: z.string() }),
  z.object({ changes: changesSchema, newStartPageToken: z.string() }),
]);

export type DriveFile = z.infer<typeof fileSchema>;

interface ChangePage {
  changes: z.infer<typeof changesSchema>;
  pageToken: string;
  hasMore: boolean;
}

function sendGet(
  client: DriveClient,
  path: string,
  parameters?: Record<string, string>,
): Promise<HttpResponse> {
  return client.sendRequest({ method: 'GET', url: client.createUrl(path, parameters) });
}

/** Posts the metadata of a new file in the application data folder. */
export function postMetadata(
  client: DriveClient,
  url: string,
  name: string,
  headers?: Record<string, string>,
): Promise<HttpResponse> {
  return client.sendRequest({
    method: 'POST',
    url,
    headers: { ...headers, 'content-type': 'application/json; charset=UTF-8' },
    body: encodeText(JSON.stringify({ name, parents: ['appDataFolder'] })),
  });
}

export async function createEmptyFile(client: DriveClient, name: string): Promise<DriveFile> {
  return parseResponse(await postMetadata(client, client.createUrl(FILES_PATH), name), fileSchema);
}

/** Names are not unique, so one name can match several files. */
export async function listFiles(client: DriveClient, names: string[]): Promise<DriveFile[]> {
  const parameters = {
    ...LIST_PARAMETERS,
    q: names.map((name) => `name = '${name.replace(/['\\]/g, '\\$&')}'`).join(' or '),
    fields: 'nextPageToken,files(id,name,size)',
  };
  const files: DriveFile[] = [];
  let pageToken: string | undefined;
  do {
    const pageParameters = pageToken ? { ...parameters, pageToken } : parameters;
    const page = parseResponse(await sendGet(client, FILES_PATH, pageParameters), fileListSchema);
    files.push(...page.files);
    pageToken = page.nextPageToken;
  } while (pageToken);
  return files;
}

export async function hasFile(client: DriveClient, fileId: string): Promise<boolean> {
  const response = await sendGet(client, `${FILES_PATH}/${fileId}`, { fields: 'id' });
  if (response.status === 404) return false;
  assertSuccess(response);
  return true;
}

/** Resolves null if the file is deleted. */
export async function downloadFile(
  client: DriveClient,
  fileId: string,
): Promise<Uint8Array | null> {
  const response = await sendGet(client, `${FILES_PATH}/${fileId}`, { alt: 'media' });
  if (response.status === 404) return null;
  assertSuccess(response);
  return response.body;
}

/** Accepts files that are already deleted. */
export async function deleteFiles(client: DriveClient, files: DriveFile[]): Promise<void> {
  for (const file of files) {
    const url = client.createUrl(`${FILES_PATH}/${file.id}`);
    const response = await client.sendRequest({ method: 'DELETE', url });
    if (response.status !== 404) assertSuccess(response);
  }
}

export async function getStartPageToken(client: DriveClient): Promise<string> {
  const response = await sendGet(client, '/drive/v3/changes/startPageToken');
  return parseResponse(response, startPageTokenSchema).startPageToken;
}

/** Resolves null if Drive rejects `pageToken`. */
export async function listChanges(
  client: DriveClient,
  pageToken: string,
): Promise<ChangePage | null> {
  const response = await sendGet(client, '/drive/v3/changes', {
    ...LIST_PARAMETERS,
    pageToken,
    fields: 'nextPageToken,newStartPageToken,changes(fileId,file(name))',
  });
  if (REJECTED_PAGE_TOKEN_STATUSES.includes(response.status)) return null;
  const page = parseResponse(response, changeListSchema);
  return 'nextPageToken' in page
    ? { changes: page.changes, pageToken: page.nextPageToken, hasMore: true }
    : { changes: page.changes, pageToken: page.newStartPageToken, hasMore: false };
}
