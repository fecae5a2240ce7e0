import { Skia } from '@shopify/react-native-skia';
import type { ThumbnailRenderer } from '@snipstow/core';
import { renderThumbnailInStages } from '@snipstow/thumbnail';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';
import { toFileUri } from './fileUri';
import { writeBytes } from './writeBytes';

// React Native provides this global, but its types omit it.
declare function requestIdleCallback(callback: () => void): unknown;

/**
 * Resolves after pending touches and renders. React Native's `setImmediate` is a microtask, which
 * runs before them, and Android suspends `setTimeout` when the app leaves the foreground.
 */
function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}

async function runStages<Result>(stages: Generator<void, Result>): Promise<Result> {
  let result = stages.next();
  while (!result.done) {
    // Only an active app receives touches.
    if (AppState.currentState === 'active') await waitUntilIdle();
    result = stages.next();
  }
  return result.value;
}

export function createThumbnailRenderer(): ThumbnailRenderer {
  return {
    async renderToFile(sourcePath, style, outputPath) {
      const sourceBytes = await new File(toFileUri(sourcePath)).bytes();
      const pngBytes = await runStages(renderThumbnailInStages(Skia, sourceBytes, style));
      await writeBytes(outputPath, pngBytes);
    },
  };
}
