import { itemFieldsSchema, itemRecordSchema } from '@snipstow/domain';
import { z } from 'zod';
import { BackupError } from './backupErrors';

export const FORMAT_NAME = 'snipstow-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';
const MAX_ITEM_COUNT = 100_000;

/** Lists the settings that a backup carries. Parsing drops the others, such as `isSyncEnabled`. */
export const backupSettingsSchema = z.object({
  defaultLeadDays: itemFieldsSchema.shape.reminderLeadDays,
  attentionThreshold: z.int().min(0).max(100),
  keepDiscarded: z.boolean(),
  sortOrder: z.enum(['newest', 'name']),
  appearance: z.enum(['system', 'light', 'dark']),
});

export type BackupSettings = z.infer<typeof backupSettingsSchema>;

/** A backup holds no tombstones, so restoring one cannot delete an item. */
export const backupItemSchema = itemRecordSchema.omit({ deletedAt: true, isPurged: true });

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_ITEM_COUNT) {
    throw new BackupError(
      'backupTooManyItems',
      `itemCount ${itemCount} exceeds MAX_ITEM_COUNT ${MAX_ITEM_COUNT}`,
    );
  }
}
