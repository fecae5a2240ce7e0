import { createTestServices } from '@snipstow/dev/testing';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image } from 'react-native';
import { createImageProcessor } from './imageProcessor';

jest.mock('react-native-fs', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OUTPUT_PATH = '/cache/encoded photo.jpg';

async function createProcessorFixture(sourceSize = { width: 4032, height: 3024 }) {
  const { fileStore } = await createTestServices();
  await fileStore.writeFileBytes(OUTPUT_PATH, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  const image = {
    ...sourceSize,
    saveAsync: async () => ({ uri: 'file:///cache/encoded%20photo.jpg' }),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReset().mockReturnValue(context);
  return { processor: createImageProcessor(fileStore), fileStore, context, image };
}

describe('encodeJpeg', () => {
  it('returns the decoded path of the output', async () => {
    const { processor } = await createProcessorFixture();

    expect(await processor.encodeJpeg('/a.heic', {})).toBe(OUTPUT_PATH);
  });

  it('decodes the source URI once', async () => {
    const { processor } = await createProcessorFixture();

    await processor.encodeJpeg('/my box.heic', { maxDimension: 1600 });

    expect(ImageManipulator.manipulate.mock.calls).toEqual([['file:///my%20box.heic']]);
  });

  it.each([
    [4032, 3024, 1600, 1200],
    [3024, 4032, 1200, 1600],
    [8000, 2, 1600, 1],
  ])('scales %i x %i to %i x %i', async (width, height, expectedWidth, expectedHeight) => {
    const { processor, context } = await createProcessorFixture({ width, height });

    await processor.encodeJpeg('/a.jpg', { maxDimension: 1600 });

    expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth, height: expectedHeight });
  });

  it('does not enlarge a small image', async () => {
    const { processor, context } = await createProcessorFixture({ width: 640, height: 480 });

    await processor.encodeJpeg('/a.jpg', { maxDimension: 1600 });

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('converts the crop rectangle', async () => {
    const { processor, context } = await createProcessorFixture();

    await processor.encodeJpeg('/a.jpg', { crop: { x: 1, y: 2, width: 3, height: 4 } });

    expect(context.crop).toHaveBeenCalledWith({ originX: 1, originY: 2, width: 3, height: 4 });
  });

  it('releases the context and both rendered images', async () => {
    const { processor, context, image } = await createProcessorFixture();

    await processor.encodeJpeg('/a.jpg', { maxDimension: 1600 });

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(2);
  });

  it('rejects with photoUnreadable when decoding fails', async () => {
    const { processor, context } = await createProcessorFixture();
    context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(processor.encodeJpeg('/a.jpg', {})).rejects.toMatchObject({
      code: 'photoUnreadable',
    });
  });

  it.each([0, 100])(
    'discards an output that a full disk truncated to %i bytes',
    async (byteCount) => {
      const { processor, fileStore } = await createProcessorFixture();
      await fileStore.writeFileBytes(OUTPUT_PATH, new Uint8Array(byteCount));

      await expect(processor.encodeJpeg('/a.jpg', {})).rejects.toMatchObject({
        code: 'storageFull',
      });

      expect(await fileStore.hasPath(OUTPUT_PATH)).toBe(false);
    },
  );
});

describe('getImageSize', () => {
  it('returns the size of an image', async () => {
    const { processor } = await createProcessorFixture();
    jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 640, height: 480 });

    expect(await processor.getImageSize('/a.jpg')).toEqual({ width: 640, height: 480 });
  });

  it.each([
    ['an error', () => Promise.reject(new Error('Failed to get the size of the image'))],
    ['a zero size', async () => ({ width: 0, height: 0 })],
  ])('maps %s to photoUnreadable', async (_description, getSize) => {
    const { processor } = await createProcessorFixture();
    jest.spyOn(Image, 'getSize').mockImplementation(getSize);

    await expect(processor.getImageSize('/a.txt')).rejects.toMatchObject({
      code: 'photoUnreadable',
    });
  });
});
