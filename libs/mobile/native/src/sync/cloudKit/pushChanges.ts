import { mergeWithStoredRecord, SyncError, type SyncCallOptions } from '@snipstow/core';
import type { SyncRecord } from '@snipstow/domain';
import { parseJsonOrText } from '../parseJsonOrText';
import type { CloudKitEntry, CloudKitResult } from './cloudKitModule';
import { getFoundValue, hasCloudKitError, throwUnexpectedError } from './cloudKitResult';
import type { CloudKitSession } from './cloudKitSession';

// CloudKit's guideline is 400 records per request. The server may enforce a lower limit.
const MAX_BATCH_SIZE = 400;
const MAX_SAVE_ATTEMPT_COUNT = 5;

export function getRecordName(itemId: string): string {
  return `items/${itemId}`;
}

/** Omits each entry that the merge leaves unchanged. */
function mergeEntries(
  changes: readonly SyncRecord[],
  storedEntries: CloudKitEntry[],
): CloudKitEntry[] {
  const storedEntriesByName = new Map(storedEntries.map((entry) => [entry.recordName, entry]));
  return changes.flatMap((change) => {
    const recordName = getRecordName(change.id);
    const storedEntry = storedEntriesByName.get(recordName);
    const storedRecord = storedEntry && parseJsonOrText(storedEntry.payload);
    const record = mergeWithStoredRecord(change, storedRecord);
    // Sorted keys give equal records equal payloads.
    const payload = JSON.stringify(record, Object.keys(record).sort());
    return payload === storedEntry?.payload ? [] : [{ ...storedEntry, recordName, payload }];
  });
}

/** Fetches, merges, and saves if unchanged. Returns the result of its last request. */
async function attemptSave(
  session: CloudKitSession,
  changes: readonly SyncRecord[],
  options: SyncCallOptions,
): Promise<CloudKitResult<unknown>> {
  const fetchResult = await session.sendRequest(options, (cloudKit) =>
    cloudKit.fetchEntries(changes.map((change) => getRecordName(change.id))),
  );
  if (hasCloudKitError(fetchResult, 'limitExceeded')) return fetchResult;
  const entries = mergeEntries(changes, getFoundValue(fetchResult) ?? []);
  if (entries.length === 0) return { errors: [] };
  return session.sendRequest(options, (cloudKit) => cloudKit.saveEntries(entries));
}

export async function pushChanges(
  session: CloudKitSession,
  changes: readonly SyncRecord[],
  options: SyncCallOptions,
): Promise<void> {
  async function pushHalves(): Promise<void> {
    const middleIndex = Math.ceil(changes.length / 2);
    await pushChanges(session, changes.slice(0, middleIndex), options);
    await pushChanges(session, changes.slice(middleIndex), options);
  }

  if (changes.length === 0) return;
  if (changes.length > MAX_BATCH_SIZE) return pushHalves();
  for (let attemptCount = 1; attemptCount <= MAX_SAVE_ATTEMPT_COUNT; attemptCount += 1) {
    const result = await attemptSave(session, changes, options);
    if (changes.length > 1 && hasCloudKitError(result, 'limitExceeded')) return pushHalves();
    throwUnexpectedError(result, 'serverRecordChanged');
    if (result.errors.length === 0) return;
  }
  throw new SyncError('rateLimited', `${MAX_SAVE_ATTEMPT_COUNT} conditional saves conflicted`);
}
