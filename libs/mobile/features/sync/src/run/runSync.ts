import { SyncError } from '@snipstow/core';
import { isCurrentAccountApproved, setCurrentAccountId, setLastSyncAt } from '@snipstow/database';
import { callStore } from './callStore';
import { pullChanges } from './pullChanges';
import { deletePurgedImages, purgeTombstones } from './purgeTombstones';
import { pushChanges } from './pushChanges';
import type { SyncRun } from './syncRun';

async function verifyAccount(run: SyncRun): Promise<void> {
  const { database } = run.services;
  if (!(await callStore(run, (store, options) => store.signedIn(options)))) {
    throw new SyncError('signedOut', 'the device has no cloud account');
  }
  const accountId = await callStore(run, (store, options) => store.getAccountId(options));
  await setCurrentAccountId(database, accountId);
  if (!(await isCurrentAccountApproved(database))) {
    throw new SyncError('accountChanged', 'the current account is not the approved account');
  }
}

/** Syncs once. A run may end at any point, and the next one continues. See docs/sync.md. */
export async function runSync(run: SyncRun): Promise<void> {
  await verifyAccount(run);
  await pullChanges(run);
  await purgeTombstones(run);
  await pushChanges(run);
  await deletePurgedImages(run);
  await setLastSyncAt(run.services.database, run.services.clock.getTime());
}
