import { createCallOptions, createRecord, createSyncedDevice, OUTPUT_PATH } from '../storeDevice';
import { createDriveTestCloud } from './driveTestCloud';
import { createErrorResponse } from './messages';

let cloud;
let device;

beforeEach(async () => {
  cloud = createDriveTestCloud();
  device = await createSyncedDevice(cloud);
});

function pushWithResponse({ status, headers, body }) {
  jest
    .spyOn(device.transport, 'fetch')
    .mockImplementation(async () => new Response(body, { status, headers }));
  return device.pushRecords([createRecord()]);
}

describe('HTTP errors', () => {
  it.each([
    [400, 'badRequest', 'refused'],
    [401, 'authError', 'signedOut'],
    [403, 'storageQuotaExceeded', 'quotaExceeded'],
    [403, 'userRateLimitExceeded', 'rateLimited'],
    [403, 'rateLimitExceeded', 'rateLimited'],
    [403, 'dailyLimitExceeded', 'rateLimited'],
    [403, 'domainPolicy', 'refused'],
    [403, 'accessNotConfigured', 'refused'],
    [403, 'insufficientPermissions', 'refused'],
    [408, 'requestTimeout', 'rateLimited'],
    [429, 'tooManyRequests', 'rateLimited'],
    [500, 'backendError', 'rateLimited'],
  ])('maps status %d with reason %s to %s', async (status, reason, expectedCode) => {
    const push = pushWithResponse(createErrorResponse(status, reason));

    await expect(push).rejects.toMatchObject({ code: expectedCode });
  });

  it.each([
    [200, 'refused'],
    [502, 'rateLimited'],
  ])('maps status %d with an HTML body to %s', async (status, expectedCode) => {
    const push = pushWithResponse({ status, body: '<html></html>' });

    await expect(push).rejects.toMatchObject({ code: expectedCode });
  });

  it.each([
    ['120', 120_000],
    ['Mon, 15 Jun 2026 12:00:30 GMT', 30_000],
    ['soon', undefined],
  ])('converts Retry-After "%s" to %s ms', async (retryAfter, expectedRetryAfterMs) => {
    const headers = { 'retry-after': retryAfter, date: 'Mon, 15 Jun 2026 12:00:00 GMT' };

    const push = pushWithResponse(createErrorResponse(503, 'backendError', headers));

    await expect(push).rejects.toMatchObject({ retryAfterMs: expectedRetryAfterMs });
  });

  it.each([
    ['push', () => device.pushRecords([createRecord()])],
    ['putFile', () => device.uploadImage()],
  ])('rejects %s with offline when Drive stores no bytes', async (_method, callStore) => {
    device.setInterceptor(async (sendRequest, name) =>
      name.startsWith('PUT') ? new Response(null, { status: 308 }) : sendRequest(),
    );

    await expect(callStore()).rejects.toMatchObject({ code: 'offline' });
  });

  it('writes no file when the connection ends during a download', async () => {
    await device.uploadImage();
    await device.pullAll();
    const body = new ReadableStream({
      start: (controller) => controller.enqueue(Uint8Array.of(0xff)),
      pull: (controller) => controller.error(new Error('connection reset')),
    });
    jest.spyOn(device.transport, 'fetch').mockResolvedValue(new Response(body));

    await expect(device.downloadImage()).rejects.toMatchObject({ code: 'offline' });
    expect(await device.fileStore.hasPath(OUTPUT_PATH)).toBe(false);
  });
});

describe('access tokens', () => {
  it('replaces a token that expired before a run', async () => {
    cloud.putRawRecord('item', createRecord());
    cloud.service.expireAccessTokens();

    expect(await device.pullAll()).toEqual([createRecord()]);
  });

  it('replaces a token that expires during a run', async () => {
    cloud.service.expireAccessTokens();

    await device.pushRecords([createRecord()]);

    expect(cloud.listRecords()).toEqual([createRecord()]);
  });

  it('rejects with accountChanged when the new token belongs to another account', async () => {
    cloud.service.expireAccessTokens();
    device.setAccountId('other');

    await expect(device.pushRecords([createRecord()])).rejects.toMatchObject({
      code: 'accountChanged',
    });
  });

  it.each([
    ['NETWORK_ERROR', 'offline', 7],
    ['TIMEOUT', 'offline', 15],
    ['DEVELOPER_ERROR', 'refused', 10],
    ['API_NOT_CONNECTED', 'refused', 17],
  ])('maps authorization status %s to %s', async (_name, expectedCode, statusCode) => {
    jest.spyOn(device.authModule, 'authorizeSilently').mockResolvedValue({ statusCode });

    await expect(device.syncStore.signedIn(createCallOptions())).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('resolves signIn when the user cancels the consent screen', async () => {
    jest.spyOn(device.authModule, 'authorizeInteractively').mockResolvedValue({ statusCode: 16 });

    await expect(device.syncStore.signIn()).resolves.toBeUndefined();
  });

  it('stops waiting for Play services when the call is aborted', async () => {
    const controller = new AbortController();
    jest.spyOn(device.authModule, 'authorizeSilently').mockReturnValue(new Promise(() => {}));
    const signedIn = device.syncStore.signedIn(createCallOptions({ signal: controller.signal }));

    controller.abort();

    await expect(signedIn).rejects.toMatchObject({ code: 'offline' });
  });
});
