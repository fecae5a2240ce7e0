import { ZipError, type ZipEntry } from '@snipstow/core';
import { BackupError } from '../backupErrors';
import { MANIFEST_FILE_NAME } from '../backupFormat';

// The manifest is parsed in memory. This allows 2,000 bytes for each of MAX_ITEM_COUNT items.
const MAX_MANIFEST_BYTE_COUNT = 200_000_000;

const UNSAFE_PATH_PATTERN = /^[/\\]|(^|[/\\])\.\.([/\\]|$)/;

export function assertValidEntryPaths(entries: readonly ZipEntry[]): void {
  for (const { path } of entries) {
    if (UNSAFE_PATH_PATTERN.test(path)) {
      throw new ZipError('zipUnsafePath', `entry path ${path} is outside the zip's root`);
    }
    // The zip specification forbids this separator, and extractors disagree on its meaning.
    if (path.includes('\\')) {
      throw new BackupError('zipBackslashPath', `entry path ${path} contains a backslash`);
    }
  }
}

function isManifestEntry({ path }: ZipEntry): boolean {
  return `/${path}`.endsWith(`/${MANIFEST_FILE_NAME}`) && !path.includes('__MACOSX/');
}

/** Searches at any depth, because zipping an extracted backup usually adds a wrapping directory. */
export function findManifestEntry(entries: readonly ZipEntry[]): ZipEntry {
  const [entry, secondEntry] = entries.filter(isManifestEntry);
  if (entry === undefined) {
    throw new BackupError('backupNotRecognized', `the zip has no ${MANIFEST_FILE_NAME} entry`);
  }
  if (secondEntry !== undefined) {
    throw new BackupError('backupAmbiguous', `the zip has ${entry.path} and ${secondEntry.path}`);
  }
  if (entry.byteCount > MAX_MANIFEST_BYTE_COUNT) {
    throw new BackupError(
      'manifestTooLarge',
      `byteCount ${entry.byteCount} exceeds MAX_MANIFEST_BYTE_COUNT ${MAX_MANIFEST_BYTE_COUNT}`,
    );
  }
  return entry;
}
