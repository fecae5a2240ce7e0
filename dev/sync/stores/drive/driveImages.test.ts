import { createHash } from 'node:crypto';
import { createCallOptions, createSyncedDevice, IMAGE_BYTES, IMAGE_PATH } from '../storeDevice';
import { startLoopbackHost } from './driveHosts';
import { createDriveTestCloud } from './driveTestCloud';

const KIB = 1024;
const LARGE_IMAGE_BYTES = Uint8Array.from({ length: 600 * KIB }, (_, index) => index % 251);

let host;
let cloud;
let device;

beforeAll(async () => {
  host = await startLoopbackHost();
});

afterAll(() => host.stop());

beforeEach(async () => {
  cloud = createDriveTestCloud({ host });
  device = await createSyncedDevice(cloud);
});

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

describe('an upload that is interrupted after 256 KiB', () => {
  beforeEach(async () => {
    jest.spyOn(device.transport, 'uploadFile').mockRejectedValueOnce(new Error('connection reset'));
    await Promise.allSettled([device.uploadImage(LARGE_IMAGE_BYTES)]);
    cloud.service.uploadSessions[0].receivedBytes = LARGE_IMAGE_BYTES.slice(0, 256 * KIB);
  });

  it('sends only the remaining bytes when it is repeated', async () => {
    const fetch = jest.spyOn(device.transport, 'fetch');

    await device.uploadImage(LARGE_IMAGE_BYTES);

    const byteCounts = fetch.mock.calls.flatMap(([, init]) => init.body?.length ?? []);
    expect(byteCounts).toEqual([256 * KIB, 88 * KIB]);
  });

  it('stores the exact bytes when it is resumed', async () => {
    await device.uploadImage(LARGE_IMAGE_BYTES);

    expect(hashBytes(await device.downloadImage())).toBe(hashBytes(LARGE_IMAGE_BYTES));
  });

  it('starts again when its session has expired', async () => {
    cloud.service.uploadSessions.length = 0;

    await device.uploadImage(LARGE_IMAGE_BYTES);

    expect(hashBytes(await device.downloadImage())).toBe(hashBytes(LARGE_IMAGE_BYTES));
  });

  it('is not resumed in the previous account after an account change', async () => {
    device.setAccountId('other');
    device.resetCursor();
    await device.pullAll();

    await device.uploadImage(LARGE_IMAGE_BYTES);

    expect(cloud.listImagePaths()).toEqual([]);
  });
});

describe('while listings lag behind writes', () => {
  beforeEach(() => {
    cloud.folder.isListingDelayed = true;
  });

  it('creates no duplicate when the response to a complete upload is lost', async () => {
    device.setInterceptor(async (sendRequest, name) => {
      const response = await sendRequest();
      if (name.startsWith('PUT')) throw new Error('connection reset');
      return response;
    });
    await expect(device.uploadImage()).rejects.toMatchObject({ code: 'offline' });
    device.setInterceptor((sendRequest) => sendRequest());

    await device.uploadImage();

    expect(cloud.listImagePaths()).toEqual([IMAGE_PATH]);
  });

  it('downloads an image that only the change feed reports', async () => {
    const reader = await createSyncedDevice(cloud);
    await device.uploadImage();
    await reader.pullAll();

    expect(await reader.downloadImage()).toEqual(IMAGE_BYTES);
  });
});

it('reports the response and each downloaded chunk as activity', async () => {
  await device.uploadImage();
  await device.pullAll();
  const body = ReadableStream.from([IMAGE_BYTES, IMAGE_BYTES, IMAGE_BYTES]);
  jest.spyOn(device.transport, 'fetch').mockResolvedValue(new Response(body));
  const onActivity = jest.fn();

  await device.downloadImage(createCallOptions({ onActivity }));

  expect(onActivity).toHaveBeenCalledTimes(4);
});

it('does not report a missing source file as a network failure', async () => {
  const upload = device.syncStore.putFile(IMAGE_PATH, '/data/missing.jpg', createCallOptions());

  await expect(upload).rejects.toThrow('ENOENT');
});
