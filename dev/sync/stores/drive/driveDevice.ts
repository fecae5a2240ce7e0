import type { DriveAuthModule } from '@snipstow/native/sync/drive/driveAuthorization';
import { sendHttpRequest, type HttpTransport } from '@snipstow/native/sync/drive/http';
import { hangUntilAborted, RETRY_AFTER_MS } from '../../../fakeSyncStore';
import type { MemoryFileStore } from '../../../memoryFileStore';
import type { DeviceState } from '../deviceState';
import type { DriveService } from './driveService';
import { createErrorResponse, type DriveRequest, type DriveResponse } from './messages';

/** Tells the server the mode of the device that sent a request. */
const MODE_HEADER = 'x-test-mode';

/** Returns the error response that the mode of the requesting device demands, if any. */
export function findModeResponse({ method, headers }: DriveRequest): DriveResponse | undefined {
  switch (headers[MODE_HEADER]) {
    case 'signedOut':
      return createErrorResponse(401, 'authError');
    case 'refuse':
      return createErrorResponse(403, 'domainPolicy');
    case 'rateLimited':
      return createErrorResponse(429, 'rateLimitExceeded', {
        'retry-after': String(RETRY_AFTER_MS / 1000),
      });
    case 'quotaExceeded':
      return method === 'PUT' ? createErrorResponse(403, 'storageQuotaExceeded') : undefined;
    default:
      return undefined;
  }
}

/** Stands in for the Kotlin module. Like Play services, it caches a token until it is cleared. */
export function createMockAuthModule(service: DriveService, device: DeviceState): DriveAuthModule {
  const tokensByAccountId: Record<string, string> = {};

  function getCachedToken(): string {
    return (tokensByAccountId[device.accountId] ??= service.issueAccessToken(device.accountId));
  }

  return {
    authorizeSilently: async () =>
      device.mode === 'signedOut' ? {} : { accessToken: getCachedToken() },
    async authorizeInteractively() {
      device.mode = 'succeed';
      return { accessToken: getCachedToken() };
    },
    async clearAccessToken(accessToken) {
      for (const [accountId, cachedToken] of Object.entries(tokensByAccountId)) {
        if (cachedToken === accessToken) delete tokensByAccountId[accountId];
      }
      return {};
    },
  };
}

/** Adds the device's network conditions and files to `sendFetch`. */
export function createTestTransport(
  sendFetch: HttpTransport['fetch'],
  device: DeviceState,
  fileStore: MemoryFileStore,
): HttpTransport {
  const sendInMode: HttpTransport['fetch'] = async (url, init) => {
    const { mode } = device;
    if (mode === 'offline') throw new Error('the network is unreachable');
    if (mode === 'hang') return hangUntilAborted(init.signal);
    const headers = { ...init.headers, [MODE_HEADER]: mode };
    const response = await sendFetch(url, { ...init, headers });
    const isWrite = init.method === 'PUT' || init.method === 'DELETE';
    return mode === 'hangAfterWrite' && isWrite ? hangUntilAborted(init.signal) : response;
  };

  const transport: HttpTransport = {
    async fetch(url, init) {
      if (init.signal.aborted) throw new Error('the request was aborted');
      const name = `${init.method} ${new URL(url).pathname}`;
      return device.interceptRequest(() => sendInMode(url, init), name);
    },
    async uploadFile(url, sourcePath, { headers, ...options }) {
      const body = await fileStore.readFileBytes(sourcePath);
      return sendHttpRequest(transport, { method: 'PUT', url, headers, body }, options);
    },
    writeFile: fileStore.writeFileBytes,
  };
  return transport;
}
