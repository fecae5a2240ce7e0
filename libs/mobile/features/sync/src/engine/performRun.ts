import { SyncError, type Services } from '@snipstow/core';
import { setCloudErased } from '@snipstow/database';
import { hasErrorCode } from '@snipstow/domain';
import type { StoreApi } from 'zustand/vanilla';
import { runSync } from '../run/runSync';
import type { RunServices, SyncRun } from '../run/syncRun';
import type { RunOutcome } from './runScheduler';
import {
  classifyFailure,
  getStatusAfterRun,
  readSyncSummary,
  type SyncFailure,
  type SyncState,
} from './syncState';

export type EngineServices = RunServices &
  Pick<Services, 'appLifecycle' | 'entitlementStore' | 'networkMonitor' | 'settingsStore'>;

/** Only the user can resolve these, so a timed retry would fail again. */
const PAUSING_FAILURES: readonly SyncFailure[] = ['signedOut', 'accountChanged', 'newerFormat'];

/** Never rejects: the status must appear even if the database fails. */
export async function publishSummary(
  { database, logger }: EngineServices,
  stateStore: StoreApi<SyncState>,
): Promise<void> {
  try {
    stateStore.setState(await readSyncSummary(database));
  } catch (error) {
    logger.logError('Failed to read the sync summary', error);
  }
}

/** The user erased the cloud data on purpose, so nothing may be uploaded again without consent. */
async function runSyncAndHandleErasure(services: EngineServices, run: SyncRun): Promise<void> {
  try {
    await runSync(run);
  } catch (error) {
    if (hasErrorCode(error, 'cloudDataErased')) {
      await setCloudErased(services.database, true);
      services.settingsStore.setState({ isSyncEnabled: false });
    }
    throw error;
  }
}

/** Syncs once and publishes the status. It never rejects. */
export async function performRun(
  services: EngineServices,
  stateStore: StoreApi<SyncState>,
  signal: AbortSignal,
): Promise<RunOutcome> {
  let failure: SyncFailure | null = null;
  let retryAfterMs: number | undefined;

  // Whoever aborts a run has already published the next status.
  function publishState(changes: Partial<SyncState>): void {
    if (!signal.aborted) stateStore.setState(changes);
  }

  publishState({ status: 'syncing' });
  try {
    await runSyncAndHandleErasure(services, {
      services,
      signal,
      onProgress: (progress) => publishState({ progress, failure: null }),
    });
  } catch (error) {
    services.logger.logError('Sync run failed', error);
    failure = classifyFailure(error);
    if (error instanceof SyncError) retryAfterMs = error.retryAfterMs;
  }
  await publishSummary(services, stateStore);
  publishState({ status: getStatusAfterRun(failure), failure, progress: null });
  return { needsRetry: failure !== null && !PAUSING_FAILURES.includes(failure), retryAfterMs };
}
