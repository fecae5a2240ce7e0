import { getFileResource, type AppDataFolder } from './appDataFolder';
import { applyFieldMask } from './fieldMask';
import { createErrorResponse, createJsonResponse, type DriveResponse } from './messages';

const DEFAULT_PAGE_SIZE = 100;
const NAME_TERM = /^name = '((?:[^'\\]|\\.)*)'$/;

/** Drive may return fewer results than requested, so `maxPageSize` caps every page. */
function selectPage<Entry extends { sequence: number }>(
  entries: Entry[],
  parameters: URLSearchParams,
  maxPageSize: number,
): { page: Entry[]; nextPageToken: string | undefined } {
  const pageSize = Math.min(Number(parameters.get('pageSize') ?? DEFAULT_PAGE_SIZE), maxPageSize);
  const startSequence = Number(parameters.get('pageToken'));
  const remainingEntries = entries.filter((entry) => entry.sequence > startSequence);
  const page = remainingEntries.slice(0, pageSize);
  const hasMore = remainingEntries.length > pageSize;
  return { page, nextPageToken: hasMore ? String(page.at(-1)?.sequence) : undefined };
}

/** files.list. Of the query language, only `name = '...'` terms joined by `or` are supported. */
export function listFiles(
  folder: AppDataFolder,
  parameters: URLSearchParams,
  maxPageSize: number,
): DriveResponse {
  const names = (parameters.get('q') ?? '')
    .split(' or ')
    .map((term) => NAME_TERM.exec(term)?.[1]?.replace(/\\(.)/g, '$1'));
  if (names.includes(undefined)) return createErrorResponse(400, 'invalid');
  const matches = [...folder.filesById.values()].filter(
    (file) => file.isIndexed && names.includes(file.name),
  );
  const { page, nextPageToken } = selectPage(matches, parameters, maxPageSize);
  const body = { nextPageToken, files: page.map((file) => getFileResource(folder, file.id)) };
  const fields = parameters.get('fields') ?? 'nextPageToken,files(id,name)';
  return createJsonResponse(applyFieldMask(body, fields));
}

/** changes.list. */
export function listChanges(
  folder: AppDataFolder,
  parameters: URLSearchParams,
  maxPageSize: number,
): DriveResponse {
  const isTokenValid = Number(parameters.get('pageToken') ?? NaN) > folder.expiredSequence;
  if (!isTokenValid) return createErrorResponse(400, 'invalid');
  const { page, nextPageToken } = selectPage(folder.changes, parameters, maxPageSize);
  const body = {
    nextPageToken,
    newStartPageToken: nextPageToken ? undefined : String(folder.lastSequence),
    changes: page.map(({ fileId }) => {
      const file = getFileResource(folder, fileId);
      return { fileId, file, removed: file === undefined };
    }),
  };
  const fields = parameters.get('fields') ?? 'nextPageToken,newStartPageToken,changes';
  return createJsonResponse(applyFieldMask(body, fields));
}
