import { Skia } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { createTestPhoto } from '@snipstow/dev/testing';
import { loadCanvasKit } from '@snipstow/dev/wasm/loadCanvasKit';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';
import { createThumbnailRenderer } from './thumbnailRenderer';

jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('react-native-fs', () => ({}));

const writeFile = jest.fn();

beforeAll(async () => {
  const canvasKit = await loadCanvasKit();
  Object.assign(Skia, JsiSkApi(canvasKit));
  File.mockImplementation((uri) => ({
    bytes: async () => createTestPhoto(canvasKit),
    write(bytes) {
      writeFile(uri, bytes);
      this.size = bytes.length;
    },
  }));
});

it('writes a 512 px thumbnail to the output URI', async () => {
  await createThumbnailRenderer().renderToFile('/photo.jpg', 'crop', '/my images/a.png');

  const [uri, bytes] = writeFile.mock.lastCall;
  expect(uri).toBe('file:///my%20images/a.png');
  expect(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)).width()).toBe(512);
});

it('rejects with storageFull on a full disk', async () => {
  writeFile.mockImplementationOnce(() => {
    throw new Error('write failed: ENOSPC');
  });

  const result = createThumbnailRenderer().renderToFile('/photo.jpg', 'crop', '/a.png');

  await expect(result).rejects.toMatchObject({ code: 'storageFull' });
});

describe('scheduling', () => {
  beforeEach(() => {
    writeFile.mockClear();
    globalThis.requestIdleCallback = jest.fn((callback) => setImmediate(callback));
  });

  it('lets a pending task run before the thumbnail is complete', async () => {
    AppState.currentState = 'active';

    const result = createThumbnailRenderer().renderToFile('/photo.jpg', 'crop', '/a.png');
    await new Promise(setImmediate);
    const writeCountDuringTask = writeFile.mock.calls.length;
    await result;

    expect(writeCountDuringTask).toBe(0);
    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  it('requests no idle callback in the background', async () => {
    AppState.currentState = 'background';

    await createThumbnailRenderer().renderToFile('/photo.jpg', 'crop', '/a.png');

    expect(globalThis.requestIdleCallback).not.toHaveBeenCalled();
  });
});
