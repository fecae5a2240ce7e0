import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const GENERATOR_PATH = 'dev/samples/generateSampleImages.ts';
const RENDERER_DIRECTORY = 'libs/mobile/thumbnail/src';
const INPUT_PATHS = [
  GENERATOR_PATH,
  'dev/samples/sampleImages.ts',
  ...readdirSync(join(ROOT_DIRECTORY, RENDERER_DIRECTORY)).map((name) =>
    join(RENDERER_DIRECTORY, name),
  ),
];
const MAX_SHARD_COUNT = 8;

async function runGenerator(outputDirectory: string): Promise<void> {
  const shardCount = Math.min(availableParallelism(), MAX_SHARD_COUNT);
  const shards = Array.from({ length: shardCount }, (_value, shardIndex) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', GENERATOR_PATH, outputDirectory, `${shardIndex}`, `${shardCount}`],
      { cwd: ROOT_DIRECTORY },
    ),
  );
  await Promise.all(shards);
}

/** Returns the cached directory of sample images, and renders them if their inputs changed. */
export async function prepareSampleImageDirectory(): Promise<string> {
  const hash = createHash('sha1');
  INPUT_PATHS.forEach((path) => hash.update(readFileSync(join(ROOT_DIRECTORY, path))));
  const directory = join(ROOT_DIRECTORY, 'node_modules/.cache/sample-images', hash.digest('hex'));
  const completionMarkerPath = join(directory, '.complete');

  if (!existsSync(completionMarkerPath)) {
    console.log('Rendering the sample images. Later starts reuse them.');
    mkdirSync(directory, { recursive: true });
    await runGenerator(directory);
    writeFileSync(completionMarkerPath, '');
  }
  return directory;
}
