import { encodeText } from '@snipstow/native/sync/drive/http';

export interface DriveRequest {
  method: string;
  url: URL;
  /** Names are lowercase, here and in a response. */
  headers: Partial<Record<string, string>>;
  body: Uint8Array;
}

export interface DriveResponse {
  status: number;
  headers: Record<string, string>;
  body: Uint8Array;
}

export function createEmptyResponse(status: number, headers = {}): DriveResponse {
  return { status, headers, body: new Uint8Array() };
}

export function createJsonResponse(value: unknown, status = 200, headers = {}): DriveResponse {
  return {
    status,
    headers: { ...headers, 'content-type': 'application/json; charset=UTF-8' },
    body: encodeText(JSON.stringify(value)),
  };
}

export function createErrorResponse(status: number, reason: string, headers = {}): DriveResponse {
  const errors = [{ domain: 'global', reason, message: reason }];
  return createJsonResponse({ error: { code: status, message: reason, errors } }, status, headers);
}
