import { SyncError, type SyncCallOptions } from '@snipstow/core';
import { z } from 'zod';
import { callUntilAborted } from '../callUntilAborted';
import {
  getAccessToken,
  throwAuthorizationFailure,
  type DriveAuthModule,
} from './driveAuthorization';
import { parseResponse } from './driveResponse';
import { sendHttpRequest, type HttpRequest, type HttpResponse, type HttpTransport } from './http';

export interface DriveSessionDependencies {
  authModule: DriveAuthModule;
  origin: string;
  transport: HttpTransport;
}

/** Sends the requests of one store call. */
export interface DriveClient {
  createUrl: (path: string, parameters?: Record<string, string>) => string;
  sendRequest: (request: HttpRequest) => Promise<HttpResponse>;
}

interface DriveSession {
  /** Binds later requests to the account that has granted access, and returns its ID. */
  bindAccount: (options: SyncCallOptions) => Promise<string>;
  createClient: (options: SyncCallOptions) => DriveClient;
}

interface Credential {
  accessToken: string;
  accountId: string;
}

const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });

export function createDriveSession(dependencies: DriveSessionDependencies): DriveSession {
  const { authModule, origin, transport } = dependencies;
  let boundCredential: Credential | null = null;

  function createUrl(path: string, parameters?: Record<string, string>): string {
    const query = parameters ? `?${new URLSearchParams(parameters).toString()}` : '';
    return `${origin}${path}${query}`;
  }

  /** Clears a rejected token, so that the next authorization returns a new one. */
  async function sendWithToken(
    request: HttpRequest,
    accessToken: string,
    options: SyncCallOptions,
  ): Promise<HttpResponse> {
    const headers = { ...request.headers, authorization: `Bearer ${accessToken}` };
    const response = await sendHttpRequest(transport, { ...request, headers }, options);
    if (response.status === 401) {
      throwAuthorizationFailure(
        await callUntilAborted(options.signal, () => authModule.clearAccessToken(accessToken)),
      );
    }
    return response;
  }

  async function fetchCredential(options: SyncCallOptions, isRetry = false): Promise<Credential> {
    const accessToken = await getAccessToken(authModule, options.signal);
    if (accessToken === null) throw new SyncError('signedOut', 'Drive access is not granted');
    const url = createUrl('/drive/v3/about', { fields: 'user(permissionId)' });
    const response = await sendWithToken({ method: 'GET', url }, accessToken, options);
    if (response.status === 401 && !isRetry) return fetchCredential(options, true);
    return { accessToken, accountId: parseResponse(response, aboutSchema).user.permissionId };
  }

  async function sendRequest(
    request: HttpRequest,
    options: SyncCallOptions,
  ): Promise<HttpResponse> {
    if (boundCredential === null) throw new Error('getAccountId must precede every Drive request');
    const { accessToken, accountId } = boundCredential;
    const response = await sendWithToken(request, accessToken, options);
    if (response.status !== 401) return response;

    const credential = await fetchCredential(options);
    if (credential.accountId !== accountId) {
      throw new SyncError('accountChanged', 'the Google account changed after getAccountId');
    }
    boundCredential = credential;
    return sendWithToken(request, credential.accessToken, options);
  }

  return {
    async bindAccount(options) {
      boundCredential = await fetchCredential(options);
      return boundCredential.accountId;
    },
    createClient: (options) => ({
      createUrl,
      sendRequest: (request) => sendRequest(request, options),
    }),
  };
}
