import {
  PhotoError,
  StorageError,
  type FileStore,
  type ImageProcessor,
  type ImageSize,
  type JpegOptions,
} from '@snipstow/core';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Image } from 'react-native';
import { toFilePath, toFileUri } from './fileUri';
import { runFileWrite } from './runFileWrite';

const JPEG_QUALITY = 0.85;

function createUnreadableError(path: string, cause?: unknown): PhotoError {
  return new PhotoError('photoUnreadable', `cannot decode the image at ${path}`, { cause });
}

async function getImageSize(path: string): Promise<ImageSize> {
  const { width, height } = await Image.getSize(toFileUri(path)).catch((error: unknown) => {
    throw createUnreadableError(path, error);
  });
  // iOS resolves a zero size for data that is not an image.
  if (width === 0 || height === 0) throw createUnreadableError(path);
  return { width, height };
}

/** Decodes the source once: a context applies each step to the result of the previous one. */
async function renderImage(
  sourcePath: string,
  { crop, maxDimension = Infinity }: JpegOptions,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(toFileUri(sourcePath));
  try {
    if (crop !== undefined) {
      context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    }
    const uprightImage = await context.renderAsync();
    const { width, height } = uprightImage;
    const scale = maxDimension / Math.max(width, height);
    if (scale >= 1) return uprightImage;

    uprightImage.release();
    context.resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    });
    return await context.renderAsync();
  } catch (error) {
    throw createUnreadableError(sourcePath, error);
  } finally {
    context.release();
  }
}

async function saveJpeg(fileStore: FileStore, image: ImageRef): Promise<string> {
  const { uri } = await runFileWrite(() =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
  );
  const jpegPath = toFilePath(uri);

  // On Android the library ignores a failed write, so a full disk leaves a truncated file.
  const byteCount = await fileStore.getByteCount(jpegPath);
  const endMarker = await fileStore.readBytes(jpegPath, Math.max(0, byteCount - 2), 2);
  if (endMarker[0] === 0xff && endMarker[1] === 0xd9) return jpegPath;
  await fileStore.deletePath(jpegPath);
  throw new StorageError('storageFull', `${jpegPath} is truncated at byteCount ${byteCount}`);
}

export function createImageProcessor(fileStore: FileStore): ImageProcessor {
  return {
    getImageSize,
    async encodeJpeg(sourcePath, options) {
      const image = await renderImage(sourcePath, options);
      try {
        return await saveJpeg(fileStore, image);
      } finally {
        image.release();
      }
    },
  };
}
