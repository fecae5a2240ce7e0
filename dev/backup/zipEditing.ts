import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

export interface ManifestJson {
  [fieldName: string]: unknown;
  items: Record<string, unknown>[];
}

const MANIFEST_PATH = 'manifest.json';

export function createZip(textsByPath: Record<string, string>): Uint8Array {
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(entries) as Unzipped);
}

/** Drops a leading byte order mark. */
export function readEntryText(zipBytes: Uint8Array, path: string): string {
  const bytes = unzipSync(zipBytes)[path];
  if (bytes === undefined) throw new Error(`the zip has no entry at path ${path}`);
  return strFromU8(bytes);
}

export function readManifest(zipBytes: Uint8Array): ManifestJson {
  return JSON.parse(readEntryText(zipBytes, MANIFEST_PATH)) as ManifestJson;
}

export function setEntry(
  zipBytes: Uint8Array,
  path: string,
  content: string | Uint8Array,
): Uint8Array {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return zipSync({ ...unzipSync(zipBytes), [path]: Uint8Array.from(bytes) });
}

export function removeEntries(zipBytes: Uint8Array, paths: readonly unknown[]): Uint8Array {
  return zipSync(unzipSync(zipBytes, { filter: ({ name }) => !paths.includes(name) }));
}

export function changeManifest(zipBytes: Uint8Array, changes: Partial<ManifestJson>): Uint8Array {
  const manifest = { ...readManifest(zipBytes), ...changes };
  return setEntry(zipBytes, MANIFEST_PATH, JSON.stringify(manifest));
}

export function changeFirstItem(
  zipBytes: Uint8Array,
  changes: Record<string, unknown>,
): Uint8Array {
  const [firstItem, ...otherItems] = readManifest(zipBytes).items;
  return changeManifest(zipBytes, { items: [{ ...firstItem, ...changes }, ...otherItems] });
}

/** Imitates Compress in the macOS Finder, applied to the extracted backup. */
export function rezipInDirectory(zipBytes: Uint8Array, directory: string): Uint8Array {
  const metadata = Uint8Array.of(0, 5, 22, 7);
  const files: Unzipped = {
    [`${directory}/`]: new Uint8Array(),
    [`${directory}/images/.DS_Store`]: metadata,
  };
  for (const [path, bytes] of Object.entries(unzipSync(zipBytes))) {
    files[`${directory}/${path}`] = bytes;
    files[`__MACOSX/${directory}/${path.replace(/[^/]+$/, '._$&')}`] = metadata;
  }
  return zipSync(files);
}
