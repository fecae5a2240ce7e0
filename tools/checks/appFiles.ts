import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

interface AppManifest {
  version: string;
  main: string;
  'op-sqlite'?: { fts5?: unknown };
}

/** npm runs the checks from the repository's root. */
export const APP_DIRECTORY = 'apps/mobile';

export function readAppFile(path: string): string {
  return readFileSync(join(APP_DIRECTORY, path), 'utf8');
}

export function listAppDirectory(path: string): string[] {
  return readdirSync(join(APP_DIRECTORY, path));
}

export function readAppManifest(): AppManifest {
  return JSON.parse(readAppFile('package.json')) as AppManifest;
}
