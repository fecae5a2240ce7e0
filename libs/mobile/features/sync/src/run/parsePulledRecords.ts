import { hasNewerFormat, SyncError, type Logger } from '@snipstow/core';
import type { MalformedRecord } from '@snipstow/database';
import {
  itemFieldsSchema,
  SYNC_FORMAT_VERSION,
  syncRecordSchema,
  type SyncRecord,
} from '@snipstow/domain';
import { z } from 'zod';

const MAX_KEY_LENGTH = 200;

const nameSchema = itemFieldsSchema.pick({ name: true });
const identitySchema = z.object({ id: z.string(), editId: z.unknown().optional() });

interface ParsedRecords {
  records: SyncRecord[];
  malformedRecords: MalformedRecord[];
}

function describeMalformedRecord(value: unknown): MalformedRecord {
  const identity = identitySchema.safeParse(value).data ?? value;
  return {
    key: JSON.stringify([identity]).slice(0, MAX_KEY_LENGTH),
    name: nameSchema.safeParse(value).data?.name ?? null,
  };
}

/** Throws `newerFormat` for the whole page, so that an updated app pulls it again. */
export function parsePulledRecords(values: readonly unknown[], logger: Logger): ParsedRecords {
  if (values.some(hasNewerFormat)) {
    throw new SyncError('newerFormat', `a pulled formatVersion exceeds ${SYNC_FORMAT_VERSION}`);
  }
  const parsed: ParsedRecords = { records: [], malformedRecords: [] };
  for (const value of values) {
    const result = syncRecordSchema.safeParse(value);
    if (result.success) {
      parsed.records.push(result.data);
    } else {
      logger.logError('Skipped a malformed sync record', result.error);
      parsed.malformedRecords.push(describeMalformedRecord(value));
    }
  }
  return parsed;
}
