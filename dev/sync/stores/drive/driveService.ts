import {
  createAppDataFolder,
  getFileResource,
  removeFile,
  type AppDataFolder,
} from './appDataFolder';
import { applyFieldMask } from './fieldMask';
import { listChanges, listFiles } from './listEndpoints';
import {
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
  type DriveRequest,
  type DriveResponse,
} from './messages';
import { continueUpload, createFile, type UploadSession } from './uploadEndpoints';

/** The part of the Drive v3 API that the `drive.appdata` scope reaches. */
export interface DriveService {
  handleRequest: (request: DriveRequest) => DriveResponse;
  getFolder: (accountId: string) => AppDataFolder;
  issueAccessToken: (accountId: string) => string;
  expireAccessTokens: () => void;
  uploadSessions: UploadSession[];
}

/** files.get and files.delete. */
function handleFileRequest(folder: AppDataFolder, { method, url }: DriveRequest): DriveResponse {
  const file = folder.filesById.get(url.pathname.replace('/drive/v3/files/', ''));
  if (file === undefined) return createErrorResponse(404, 'notFound');
  if (method === 'DELETE') {
    removeFile(folder, file.id);
    return createEmptyResponse(204);
  }
  if (method !== 'GET') return createErrorResponse(405, 'httpMethodNotAllowed');
  if (url.searchParams.get('alt') === 'media')
    return { status: 200, headers: {}, body: file.bytes };
  const fields = url.searchParams.get('fields') ?? 'id,name';
  return createJsonResponse(applyFieldMask(getFileResource(folder, file.id), fields));
}

/** about.get. */
function getAbout(folder: AppDataFolder, parameters: URLSearchParams): DriveResponse {
  const fields = parameters.get('fields');
  if (fields === null) return createErrorResponse(400, 'required');
  return createJsonResponse(applyFieldMask({ user: { permissionId: folder.accountId } }, fields));
}

export function createDriveService(maxPageSize: number): DriveService {
  const foldersByAccountId: Record<string, AppDataFolder> = {};
  const accountIdsByAuthorization = new Map<string | undefined, string>();
  const uploadSessions: UploadSession[] = [];
  let tokenCount = 0;

  function getFolder(accountId: string): AppDataFolder {
    return (foldersByAccountId[accountId] ??= createAppDataFolder(accountId));
  }

  function handleRequest(request: DriveRequest): DriveResponse {
    const accountId = accountIdsByAuthorization.get(request.headers.authorization);
    if (accountId === undefined) return createErrorResponse(401, 'authError');
    const folder = getFolder(accountId);
    const { pathname, searchParams } = request.url;
    const isInScope = searchParams.get('spaces') === 'appDataFolder';

    switch (`${request.method} ${pathname}`) {
      case 'GET /drive/v3/about':
        return getAbout(folder, searchParams);
      case 'GET /drive/v3/changes/startPageToken':
        return createJsonResponse({ startPageToken: String(folder.lastSequence) });
      case 'GET /drive/v3/changes':
        if (!isInScope) return createErrorResponse(403, 'insufficientScopes');
        return listChanges(folder, searchParams, maxPageSize);
      case 'GET /drive/v3/files':
        if (!isInScope) return createErrorResponse(403, 'insufficientScopes');
        return listFiles(folder, searchParams, maxPageSize);
      case 'POST /drive/v3/files':
      case 'POST /upload/drive/v3/files':
        return createFile(folder, uploadSessions, request);
      case 'PUT /upload/drive/v3/files':
        return continueUpload(uploadSessions, request);
      default:
        return handleFileRequest(folder, request);
    }
  }

  return {
    handleRequest,
    getFolder,
    uploadSessions,
    issueAccessToken(accountId) {
      tokenCount += 1;
      const accessToken = `token-${tokenCount}`;
      accountIdsByAuthorization.set(`Bearer ${accessToken}`, accountId);
      return accessToken;
    },
    expireAccessTokens: () => accountIdsByAuthorization.clear(),
  };
}
