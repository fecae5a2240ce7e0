import { z } from 'zod';
import type { Timestamp } from './localDate';
import { imagePathSchema } from './imagePath';
import type { ItemRecord } from './item';
import { itemFieldsSchema } from './itemFields';

export const SYNC_FORMAT_VERSION = 1;

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

const idSchema = z.string().regex(/^[\w-]{1,100}$/);
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

/** Validates a record from a backup or the cloud, and drops unknown fields. */
export const itemRecordSchema = itemFieldsSchema.extend({
  id: idSchema,
  parentId: idSchema.nullable(),
  thumbPath: imagePathSchema.nullable(),
  photoPath: imagePathSchema.nullable(),
  cutoutUsed: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastSeenAt: timestampSchema,
  status: z.enum(['active', 'discarded']),
  deletedAt: timestampSchema.nullable(),
  editId: idSchema,
  isPurged: z.boolean(),
}) satisfies z.ZodType<ItemRecord>;

export const syncRecordSchema = itemRecordSchema.extend({
  formatVersion: z.literal(SYNC_FORMAT_VERSION),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;

export type ItemChanges = Partial<Omit<ItemRecord, 'id' | 'createdAt' | 'updatedAt' | 'editId'>>;

/** Drops the device-local fields of an `Item`. */
export function toItemRecord(item: ItemRecord): ItemRecord {
  return {
    id: item.id,
    parentId: item.parentId,
    name: item.name,
    note: item.note,
    tagNames: item.tagNames,
    isContainer: item.isContainer,
    thumbPath: item.thumbPath,
    photoPath: item.photoPath,
    cutoutUsed: item.cutoutUsed,
    expiryDate: item.expiryDate,
    reminderLeadDays: item.reminderLeadDays,
    createdAt: item.createdAt,
    updatedAt: item.updatedAt,
    lastSeenAt: item.lastSeenAt,
    status: item.status,
    deletedAt: item.deletedAt,
    editId: item.editId,
    isPurged: item.isPurged,
  };
}

/** The result wins a merge against `record`, even if the clock was set backward. */
export function applyEdit(
  record: ItemRecord,
  changes: ItemChanges,
  now: Timestamp,
  editId: string,
): ItemRecord {
  const updatedAt = Math.max(now, record.updatedAt + 1);
  return { ...toItemRecord(record), ...changes, updatedAt, editId };
}

function selectWinner<Version extends ItemRecord>(first: Version, second: Version): Version {
  if (first.isPurged !== second.isPurged) return first.isPurged ? first : second;
  if (first.updatedAt !== second.updatedAt) {
    return first.updatedAt > second.updatedAt ? first : second;
  }
  return first.editId >= second.editId ? first : second;
}

function isSameEdit(first: ItemRecord, second: ItemRecord): boolean {
  return (
    first.editId === second.editId &&
    first.updatedAt === second.updatedAt &&
    first.isPurged === second.isPurged
  );
}

/** Merges two versions of one item. The operation is commutative, associative and idempotent. */
export function mergeRecords<Version extends ItemRecord>(first: Version, second: Version): Version {
  const lastSeenAt = Math.max(first.lastSeenAt, second.lastSeenAt);
  if (!isSameEdit(first, second)) return { ...selectWinner(first, second), lastSeenAt };

  // A device that lacks an image file stores a null path without making an edit.
  const photoPath = first.photoPath ?? second.photoPath;
  const thumbPath = first.thumbPath ?? second.thumbPath;
  return { ...first, lastSeenAt, photoPath, thumbPath };
}

/** Two versions of one item are equal when merging them changes neither. */
export function isSameVersion(first: ItemRecord, second: ItemRecord): boolean {
  return (
    isSameEdit(first, second) &&
    first.lastSeenAt === second.lastSeenAt &&
    first.photoPath === second.photoPath &&
    first.thumbPath === second.thumbPath
  );
}
