import { Skia } from '@shopify/react-native-skia';
import type { ThumbnailRenderer } from '@snipstow/core';
import { renderThumbnail } from '@snipstow/thumbnail';
import { File } from 'expo-file-system';
import { toFileUri } from './fileUri';
import { writeBytes } from './writeBytes';

export function createThumbnailRenderer(): ThumbnailRenderer {
  return {
    async renderToFile(sourcePath, style, outputPath) {
      const sourceBytes = await new File(toFileUri(sourcePath)).bytes();
      await writeBytes(outputPath, renderThumbnail(Skia, sourceBytes, style));
    },
  };
}
