import { requireNativeModule } from 'expo';
import { createCutout } from './cutout';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

it('returns the foreground of the given photo', async () => {
  requireNativeModule.mockReturnValue({ segment: async (path) => ({ pngPath: `${path}.png` }) });

  expect(await createCutout().segment('/my box.jpg')).toEqual({ pngPath: '/my box.jpg.png' });
});

it.each([null, undefined])('returns null when the module resolves %s', async (nativeResult) => {
  requireNativeModule.mockReturnValue({ segment: async () => nativeResult });

  expect(await createCutout().segment('/wall.jpg')).toBeNull();
});

describe.each(['segment', 'segmentSubjects'])('%s', (method) => {
  it.each([
    ['ERR_CUTOUT_UNSUPPORTED', 'cutoutUnsupported'],
    ['ERR_CUTOUT_MODEL_DOWNLOADING', 'cutoutModelDownloading'],
    ['ERR_UNEXPECTED', 'cutoutFailed'],
  ])('maps %s to %s', async (nativeCode, expectedCode) => {
    requireNativeModule.mockReturnValue({ [method]: () => Promise.reject({ code: nativeCode }) });

    await expect(createCutout()[method]('/mug.jpg')).rejects.toMatchObject({ code: expectedCode });
  });
});
