import { Skia } from '@shopify/react-native-skia';
import type { ThumbnailRenderer } from '@snipstow/core';
import { renderThumbnail } from '@snipstow/thumbnail';
import { File } from 'expo-file-system';
import { toFileUri } from './fileUri';
import { runFileWrite } from './runFileWrite';

export function createThumbnailRenderer(): ThumbnailRenderer {
  return {
    async renderToFile(sourcePath, style, outputPath) {
      const sourceBytes = await new File(toFileUri(sourcePath)).bytes();
      const pngBytes = renderThumbnail(Skia, sourceBytes, style);
      await runFileWrite(() => new File(toFileUri(outputPath)).write(pngBytes));
    },
  };
}
