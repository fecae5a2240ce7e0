import {
  mergeRecords,
  SYNC_FORMAT_VERSION,
  syncRecordSchema,
  type SyncRecord,
} from '@snipstow/domain';
import { z } from 'zod';
import { SyncError } from './syncStore';

const newerFormatSchema = z.object({ formatVersion: z.number().gt(SYNC_FORMAT_VERSION) });

export function hasNewerFormat(record: unknown): boolean {
  return newerFormatSchema.safeParse(record).success;
}

/** Returns the value that `push` stores for `change`. A missing or malformed record is replaced. */
export function mergeWithStoredRecord(change: SyncRecord, storedRecord: unknown): SyncRecord {
  if (hasNewerFormat(storedRecord)) {
    throw new SyncError(
      'newerFormat',
      `formatVersion of stored record ${change.id} exceeds ${SYNC_FORMAT_VERSION}`,
    );
  }
  const parsed = syncRecordSchema.safeParse(storedRecord);
  return parsed.success ? mergeRecords(parsed.data, change) : change;
}
