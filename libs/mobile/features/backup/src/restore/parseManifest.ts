import type { ProgressOptions } from '@snipstow/core';
import type { ItemRecord, Timestamp } from '@snipstow/domain';
import { z } from 'zod';
import { BackupError, InvalidFieldError } from '../backupErrors';
import {
  assertItemCount,
  backupItemSchema,
  backupSettingsSchema,
  FORMAT_NAME,
  FORMAT_VERSION,
  type BackupSettings,
} from '../backupFormat';
import { processInChunks } from '../progress';

export interface Manifest {
  exportedAt: Timestamp;
  settings: BackupSettings;
  records: ItemRecord[];
}

const formatSchema = z.object({ format: z.literal(FORMAT_NAME) });
const versionSchema = z.object({ formatVersion: z.int().min(1) });

// `tags` is not read: the tag list is derived from the items' `tagNames`.
const bodySchema = z.object({
  exportedAt: backupItemSchema.shape.createdAt,
  settings: backupSettingsSchema,
  items: z.custom<unknown[]>(Array.isArray),
});

function parseJson(text: string): unknown {
  if (text.includes('\uFFFD')) {
    throw new BackupError('manifestUnreadable', 'the manifest is not valid UTF-8');
  }
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch (error) {
    throw new BackupError('manifestUnreadable', 'the manifest is not valid JSON', { cause: error });
  }
}

/** `valuePath` is the location of `value` in the manifest. */
function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  valuePath: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const fieldPath = z.core.toDotPath([...valuePath, ...(issue?.path ?? [])]);
  if (issue?.code === 'invalid_format' && /\.(photo|thumb)Path$/.test(fieldPath)) {
    throw new BackupError('backupUnsafeImagePath', `${fieldPath} is not a file in IMAGE_DIRECTORY`);
  }
  throw new InvalidFieldError(fieldPath, z.prettifyError(result.error));
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function parseItems(items: unknown[], progress: ProgressOptions): Promise<ItemRecord[]> {
  const recordsById = new Map<string, ItemRecord>();
  await processInChunks(items, progress, async (chunk, startIndex) => {
    await yieldToEventLoop();
    for (const [offset, value] of chunk.entries()) {
      const index = startIndex + offset;
      const item = parseValue(backupItemSchema, value, ['items', index]);
      if (recordsById.has(item.id)) {
        throw new InvalidFieldError(`items[${index}].id`, `id ${item.id} is not unique`);
      }
      recordsById.set(item.id, { ...item, deletedAt: null, isPurged: false });
    }
  });
  return [...recordsById.values()];
}

export async function parseManifest(text: string, progress: ProgressOptions): Promise<Manifest> {
  const json = parseJson(text);
  if (!formatSchema.safeParse(json).success) {
    throw new BackupError('backupNotRecognized', `the manifest's format is not ${FORMAT_NAME}`);
  }
  const { formatVersion } = parseValue(versionSchema, json);
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'backupNewerFormat',
      `formatVersion ${formatVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
  const { exportedAt, settings, items } = parseValue(bodySchema, json);
  assertItemCount(items.length);
  return { exportedAt, settings, records: await parseItems(items, progress) };
}
