import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { ImageProcessor, ThumbnailRenderer } from '@snipstow/core';
import { renderThumbnail } from '@snipstow/thumbnail';
import { createCanvasImageProcessor } from './canvasImageProcessor';
import type { ImagingDependencies } from './canvasImages';
import { createFakeCutout, type FakeCutout } from './fakeCutout';

export { createBackgroundRemovalCutout } from './backgroundRemovalCutout';
export { createTestPhoto } from './testPhoto';

export interface ImagingStandIns {
  imageProcessor: ImageProcessor;
  thumbnailRenderer: ThumbnailRenderer;
  cutout: FakeCutout;
}

export function createImagingStandIns(dependencies: ImagingDependencies): ImagingStandIns {
  const { canvasKit, fileStore } = dependencies;
  const skia = JsiSkApi(canvasKit);

  return {
    imageProcessor: createCanvasImageProcessor(dependencies),
    thumbnailRenderer: {
      renderToFile: async (sourcePath, style, outputPath) => {
        const sourceBytes = await fileStore.readFileBytes(sourcePath);
        await fileStore.writeFileBytes(outputPath, renderThumbnail(skia, sourceBytes, style));
      },
    },
    cutout: createFakeCutout(dependencies),
  };
}
