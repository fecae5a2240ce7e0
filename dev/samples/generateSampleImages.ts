// Usage: tsx generateSampleImages.ts <outputDirectory> <shardIndex> <shardCount>
import type { CanvasKit } from 'canvaskit-wasm';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createImagingStandIns } from '../imaging';
import { drawEncodedImage } from '../imaging/canvasImages';
import { createMemoryFileStore } from '../memoryFileStore';
import { loadCanvasKit } from '../wasm/loadCanvasKit';
import {
  SAMPLE_IMAGE_EMOJIS,
  type SampleImageFileName,
  type SampleImageName,
} from './sampleImages';

type SceneObject = [name: SampleImageName, centerX: number, centerY: number, size: number];

const PHOTO_SIZE = { width: 720, height: 960 };
const BACKGROUND_COLOR = '#C5D6CF';

const FOUR_OBJECTS: SceneObject[] = [
  ['teddyBear', 250, 360, 200],
  ['cap', 470, 360, 200],
  ['key', 250, 590, 200],
  ['battery', 470, 590, 200],
];

// Objects that cross the photo's border leave no uniform background to remove.
const CLUTTERED_OBJECTS: SceneObject[] = [
  ['cabinet', 130, 230, 620],
  ['books', 600, 170, 480],
  ['box', 570, 620, 620],
  ['basket', 150, 800, 560],
];

function readEmoji(name: SampleImageName): Uint8Array {
  const codePoints = [...SAMPLE_IMAGE_EMOJIS[name]].map((symbol) =>
    symbol.codePointAt(0)?.toString(16),
  );
  return readFileSync(
    require.resolve(`@lobehub/fluent-emoji-3d/assets/${codePoints.join('-')}.webp`),
  );
}

function renderPhoto(canvasKit: CanvasKit, objects: SceneObject[]): Uint8Array {
  return drawEncodedImage(canvasKit, PHOTO_SIZE, 'jpg', (canvas) => {
    canvas.clear(canvasKit.parseColorString(BACKGROUND_COLOR));
    for (const [name, centerX, centerY, size] of objects) {
      const image = canvasKit.MakeImageFromEncoded(readEmoji(name));
      if (image === null) throw new Error(`cannot decode the emoji for name ${name}`);
      canvas.save();
      canvas.translate(centerX - size / 2, centerY - size / 2);
      canvas.scale(size / image.width(), size / image.height());
      canvas.drawImageOptions(image, 0, 0, canvasKit.FilterMode.Linear, canvasKit.MipmapMode.None);
      canvas.restore();
      image.delete();
    }
  });
}

async function generateSampleImages(
  outputDirectory: string,
  shardIndex: number,
  shardCount: number,
): Promise<void> {
  const canvasKit = await loadCanvasKit();
  const fileStore = createMemoryFileStore();
  const idGenerator = { generateId: randomUUID };
  const { thumbnailRenderer } = createImagingStandIns({ canvasKit, fileStore, idGenerator });
  const names = Object.keys(SAMPLE_IMAGE_EMOJIS) as SampleImageName[];

  function writeSampleImage(fileName: SampleImageFileName, bytes: Uint8Array): void {
    writeFileSync(join(outputDirectory, fileName), bytes);
  }

  for (const name of names.filter((_name, index) => index % shardCount === shardIndex)) {
    await fileStore.writeFileBytes('/cache/emoji', readEmoji(name));
    await thumbnailRenderer.renderToFile('/cache/emoji', 'cutout', '/cache/thumbnail');
    writeSampleImage(`${name}.png`, await fileStore.readFileBytes('/cache/thumbnail'));
    writeSampleImage(`${name}.jpg`, renderPhoto(canvasKit, [[name, 360, 480, 420]]));
  }
  if (shardIndex === 0) {
    writeSampleImage('fourObjects.jpg', renderPhoto(canvasKit, FOUR_OBJECTS));
    writeSampleImage('noSubject.jpg', renderPhoto(canvasKit, CLUTTERED_OBJECTS));
  }
}

const [outputDirectory = '.', shardIndex = 0, shardCount = 1] = process.argv.slice(2);
void generateSampleImages(outputDirectory, Number(shardIndex), Number(shardCount));
