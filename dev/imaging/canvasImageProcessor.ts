import type { ImageProcessor, JpegOptions } from '@snipstow/core';
import type { CanvasKit, Image } from 'canvaskit-wasm';
import { writeTemporaryFile } from '../temporaryFile';
import { drawEncodedImage, getSize, readImageFile, type ImagingDependencies } from './canvasImages';

function drawJpeg(canvasKit: CanvasKit, image: Image, options: JpegOptions): Uint8Array {
  const { crop = { x: 0, y: 0, ...getSize(image) }, maxDimension = Infinity } = options;
  const isInsideImage =
    Math.min(crop.x, crop.y) >= 0 &&
    crop.x + crop.width <= image.width() &&
    crop.y + crop.height <= image.height();
  if (!isInsideImage) {
    throw new Error(`crop ${JSON.stringify(crop)} exceeds ${image.width()} x ${image.height()}`);
  }

  const scale = Math.min(1, maxDimension / Math.max(crop.width, crop.height));
  const width = Math.max(1, Math.round(crop.width * scale));
  const height = Math.max(1, Math.round(crop.height * scale));
  return drawEncodedImage(canvasKit, { width, height }, 'jpg', (canvas) => {
    const { FilterMode, MipmapMode, WHITE } = canvasKit;
    canvas.clear(WHITE);
    canvas.scale(width / crop.width, height / crop.height);
    canvas.drawImageOptions(image, -crop.x, -crop.y, FilterMode.Linear, MipmapMode.Nearest);
  });
}

export function createCanvasImageProcessor(dependencies: ImagingDependencies): ImageProcessor {
  return {
    getImageSize: (path) => readImageFile(dependencies, path, getSize),
    encodeJpeg: async (sourcePath, options) => {
      const bytes = await readImageFile(dependencies, sourcePath, (image) =>
        drawJpeg(dependencies.canvasKit, image, options),
      );
      return writeTemporaryFile(dependencies, bytes, 'jpg');
    },
  };
}
