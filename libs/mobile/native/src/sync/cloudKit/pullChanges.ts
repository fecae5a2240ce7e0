import { SyncError, type IdGenerator, type PullPage, type SyncCallOptions } from '@snipstow/core';
import { z } from 'zod';
import { parseJsonOrText } from '../parseJsonOrText';
import type { CloudKitChanges, CloudKitEntry, CloudKitResult } from './cloudKitModule';
import { getFoundValue, getValue, hasCloudKitError, throwUnexpectedError } from './cloudKitResult';
import type { CloudKitSession } from './cloudKitSession';

// This record holds a random ID, which differs once the zones are erased and created again.
const GENERATION_RECORD_NAME = 'generation';

const cursorSchema = z.object({ generationId: z.string(), changeToken: z.string().nullable() });

function fetchGeneration(
  session: CloudKitSession,
  options: SyncCallOptions,
): Promise<CloudKitResult<CloudKitEntry[]>> {
  return session.sendRequest(options, (cloudKit) =>
    cloudKit.fetchEntries([GENERATION_RECORD_NAME]),
  );
}

async function fetchGenerationId(
  session: CloudKitSession,
  options: SyncCallOptions,
): Promise<string | undefined> {
  return getFoundValue(await fetchGeneration(session, options))?.[0]?.payload;
}

async function fetchChanges(
  session: CloudKitSession,
  changeToken: string | null,
  options: SyncCallOptions,
): Promise<CloudKitChanges> {
  const result = await session.sendRequest(options, (cloudKit) =>
    cloudKit.fetchChanges(changeToken),
  );
  const isExpired = changeToken !== null && hasCloudKitError(result, 'changeTokenExpired');
  return isExpired ? fetchChanges(session, null, options) : getValue(result);
}

/** After a reset of the iCloud Keychain, the zones exist but nothing can decrypt them. */
async function deleteUndecryptableZones(
  session: CloudKitSession,
  options: SyncCallOptions,
): Promise<void> {
  if (!hasCloudKitError(await fetchGeneration(session, options), 'encryptedDataReset')) return;
  throwUnexpectedError(await session.sendRequest(options, (cloudKit) => cloudKit.deleteZones()));
}

/** Creates the zones and the generation record, unless another device already has. */
export async function createInitialCursor(
  session: CloudKitSession,
  idGenerator: IdGenerator,
  options: SyncCallOptions,
): Promise<string> {
  await deleteUndecryptableZones(session, options);
  throwUnexpectedError(await session.sendRequest(options, (cloudKit) => cloudKit.createZones()));
  const entry = { recordName: GENERATION_RECORD_NAME, payload: idGenerator.generateId() };
  const result = await session.sendRequest(options, (cloudKit) => cloudKit.saveEntries([entry]));
  throwUnexpectedError(result, 'serverRecordChanged');
  const generationId = (await fetchGenerationId(session, options)) ?? entry.payload;
  return JSON.stringify({ generationId, changeToken: null });
}

export async function pullChanges(
  session: CloudKitSession,
  cursor: string,
  options: SyncCallOptions,
): Promise<PullPage> {
  const { generationId, changeToken } = cursorSchema.parse(JSON.parse(cursor));
  const changes = await fetchChanges(session, changeToken, options);
  if ((await fetchGenerationId(session, options)) !== generationId) {
    throw new SyncError('cloudDataErased', `generation ${generationId} no longer exists`);
  }
  return {
    records: changes.entries
      .filter((entry) => entry.recordName !== GENERATION_RECORD_NAME)
      .map((entry) => parseJsonOrText(entry.payload)),
    cursor: JSON.stringify({ generationId, changeToken: changes.changeToken }),
    hasMore: changes.moreComing,
  };
}
