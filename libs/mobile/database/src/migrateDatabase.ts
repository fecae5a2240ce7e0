import type { Database } from '@snipstow/core';
import { CodedError } from '@snipstow/domain';
import { CAPTURE_SCHEMA } from './capture/schema';
import { ITEM_WORDS_SCHEMA } from './items/itemWordsSchema';
import { CHILD_CONTAINER_INDEXES, LARGE_ARCHIVE_INDEXES } from './items/largeArchiveIndexes';
import { CHILD_COUNTS_WITHOUT_TRIGGER, ITEM_SCHEMA } from './items/schema';
import { MOVE_SCHEMA } from './moves/schema';
import { REMINDER_SCHEMA } from './reminders/schema';
import { selectNumber } from './sql';
import { CLOUD_FILES_BY_ITEM, SYNC_SCHEMA } from './sync/schema';
import { TAG_SCHEMA } from './tags/schema';

/** A list of single statements, because `execute` takes one at a time. */
type Migration = readonly string[];

/** Migration N sets `user_version` to N. Never change a released migration: append one. */
export const MIGRATIONS: readonly Migration[] = [
  [ITEM_SCHEMA, TAG_SCHEMA, MOVE_SCHEMA, CAPTURE_SCHEMA, REMINDER_SCHEMA, SYNC_SCHEMA].flat(),
  [LARGE_ARCHIVE_INDEXES, CHILD_COUNTS_WITHOUT_TRIGGER, CLOUD_FILES_BY_ITEM].flat(),
  [ITEM_WORDS_SCHEMA, CHILD_CONTAINER_INDEXES].flat(),
];

export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const userVersion = await selectNumber(database, 'PRAGMA user_version');
  if (userVersion > migrations.length) {
    throw new CodedError(
      'newerDatabase',
      `user_version ${userVersion} exceeds the supported version ${migrations.length}`,
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < userVersion) continue;
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
