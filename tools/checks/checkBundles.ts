import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { APP_DIRECTORY, readAppManifest } from './appFiles';
import { runChecks } from './runChecks';

const MAX_BYTECODE_BYTE_COUNT = 7_000_000;
const OUTPUT_DIRECTORY = resolve('dist/bundles');
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

/** Runs the command that the Xcode and Gradle release builds run, and returns the module paths. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': resolve(APP_DIRECTORY, readAppManifest().main),
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export:embed', ...Object.entries(options).flat()],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return (JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] }).sources;
}

/** Uses the flags of the release builds, and returns the size of the bytecode. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`,
    ['-O', '-output-source-map', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

function assertReleaseBundle(platform: 'ios' | 'android'): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const modulePaths = buildBundle(platform, bundlePath);
  const byteCount = compileBundle(bundlePath);
  const megabytes = (byteCount / 1_000_000).toFixed(2);
  console.log(`${platform}: ${modulePaths.length} modules, ${megabytes} MB of Hermes bytecode`);

  // The filter below depends on module paths that start at the repository's root.
  const entryPath = `/${APP_DIRECTORY}/${readAppManifest().main}`;
  assert(modulePaths.includes(entryPath), `the source map does not list ${entryPath}`);
  const devPaths = modulePaths.filter((path) => path.startsWith('/dev/'));
  assert(devPaths.length === 0, `the bundle includes ${devPaths.join(', ')}`);
  assert(
    byteCount < MAX_BYTECODE_BYTE_COUNT,
    `byteCount ${byteCount} reaches MAX_BYTECODE_BYTE_COUNT ${MAX_BYTECODE_BYTE_COUNT}`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
void runChecks({
  'iOS: release bundle': () => assertReleaseBundle('ios'),
  'Android: release bundle': () => assertReleaseBundle('android'),
});
