import type { ItemRecord, Tag, Timestamp } from '@snipstow/domain';
import {
  backupItemSchema,
  FORMAT_NAME,
  FORMAT_VERSION,
  type BackupSettings,
} from '../backupFormat';

interface ManifestHeader {
  appVersion: string;
  exportedAt: Timestamp;
  settings: BackupSettings;
  tags: Tag[];
}

const ITEM_FIELD_NAMES = [...new Set(['id', ...Object.keys(backupItemSchema.shape)])];

export const MANIFEST_END = '\n  ]\n}\n';

/** Escapes U+FFFD, because `parseManifest` treats a literal one as a decoding error. */
function formatJson(value: unknown, fieldNames?: string[]): string {
  return JSON.stringify(value, fieldNames).replaceAll('\uFFFD', '\\ufffd');
}

/** Returns the manifest up to the opening bracket of `items`. */
export function formatManifestStart(header: ManifestHeader): string {
  const fields = Object.entries({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...header });
  const lines = fields.map(([name, value]) => `  "${name}": ${formatJson(value)},\n`);
  return `{\n${lines.join('')}  "items": [`;
}

/** Returns one line per item. `startIndex` is the index of the first one within `items`. */
export function formatManifestItems(records: readonly ItemRecord[], startIndex: number): string {
  const lines = records.map((record) => `\n    ${formatJson(record, ITEM_FIELD_NAMES)}`);
  return (startIndex === 0 ? '' : ',') + lines.join(',');
}
