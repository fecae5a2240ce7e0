import { countActiveItems, findItem } from '@snipstow/database';
import {
  eraseFakeAccount,
  getFakeAccount,
  putFakeRecord,
  RETRY_AFTER_MS,
  type FakeSyncMode,
} from '@snipstow/dev/fakeSyncStore';
import {
  activateSync,
  createDevicePair,
  listCalledMethods,
  runDuringNextCall,
  syncDevices,
} from '@snipstow/dev/sync/syncTesting';
import {
  insertItem,
  insertItemWithImages,
  relaunchServices,
  type TestServices,
} from '@snipstow/dev/testing';
import { listImagePaths } from '@snipstow/domain';
import { deleteItems, updateItem } from '@snipstow/feature-items';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createSyncEngine, type SyncEngine } from './createSyncEngine';

const TRIGGERS: [string, (services: TestServices, engine: SyncEngine) => unknown][] = [
  ['a local change', (services) => insertItem(services)],
  ['foreground', (services) => services.appLifecycle.enterForeground()],
  ['reconnect', (services) => services.networkMonitor.setConnected(true)],
  ['"Sync now"', (_services, engine) => engine.requestSync()],
];

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function advanceTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function countRuns(services: TestServices) {
  return listCalledMethods(services).filter((method) => method === 'signedIn').length;
}

/** The engine has synced one item, and the store's call log is empty. */
async function startEngine() {
  const [services, otherDevice] = await createDevicePair();
  const item = await insertItemWithImages(services);
  activateSync(services);
  const engine = createSyncEngine(services);
  engine.startListening();
  await advanceTimers();
  services.syncStore.calls.length = 0;

  async function syncInMode(mode: FakeSyncMode) {
    services.syncStore.setMode(mode);
    engine.requestSync();
    await advanceTimers();
  }

  return { services, otherDevice, item, engine, syncInMode, getState: engine.stateStore.getState };
}

describe('scheduling', () => {
  it('syncs at launch', async () => {
    const { services, getState } = await startEngine();

    expect(getState()).toMatchObject({ status: 'idle', lastSyncAt: services.clock.getTime() });
  });

  it.each(TRIGGERS)('runs once after %s, and never polls', async (_title, fireTrigger) => {
    const { services, engine } = await startEngine();

    await fireTrigger(services, engine);
    await advanceTimers(millisecondsInDay);

    expect(countRuns(services)).toBe(1);
  });

  it('does not run again for a pulled change', async () => {
    const { services, otherDevice, syncInMode } = await startEngine();
    await insertItem(otherDevice);
    await syncDevices(otherDevice);

    await syncInMode('succeed');
    await advanceTimers(millisecondsInDay);

    expect(countRuns(services)).toBe(1);
  });

  it('starts no second run while one is in progress', async () => {
    const { services, engine, syncInMode } = await startEngine();
    await syncInMode('hang');

    engine.requestSync();
    await advanceTimers(10_000);

    expect(countRuns(services)).toBe(1);
  });

  it('runs again for a change made during a run', async () => {
    const { services, item, getState } = await startEngine();
    runDuringNextCall(services, 'push', () => updateItem(services, item.id, { name: 'Second' }));

    await updateItem(services, item.id, { name: 'First' });
    await advanceTimers(millisecondsInHour);

    expect(countRuns(services)).toBe(2);
    expect(getState().pendingChanges).toBe(0);
  });
});

describe('timeouts', () => {
  it.each([
    [14_999, 'syncing'],
    [15_000, 'offline'],
  ])('after a call has hung for %i ms, the status is %s', async (durationMs, status) => {
    const { syncInMode, getState } = await startEngine();
    await syncInMode('hang');

    await advanceTimers(durationMs);

    expect(getState().status).toBe(status);
  });

  it('lets a transfer exceed 15 s while it reports activity', async () => {
    const { services, getState } = await startEngine();
    jest.spyOn(services.syncStore, 'putFile').mockImplementation((_path, _source, options) => {
      setTimeout(options.onActivity, 10_000);
      return new Promise((resolve) => setTimeout(resolve, 20_000));
    });

    await insertItemWithImages(services);
    await advanceTimers(60_000);

    expect(getState()).toMatchObject({ status: 'idle', pendingChanges: 0 });
  });

  it('rule 7: repeats a push that timed out after its write succeeded', async () => {
    const { services, item, syncInMode, getState } = await startEngine();
    await updateItem(services, item.id, { name: 'Crate' });
    await syncInMode('hangAfterWrite');
    services.syncStore.setMode('succeed');

    await advanceTimers(60_000);

    expect(listCalledMethods(services).filter((method) => method === 'push')).toHaveLength(2);
    expect(getState()).toMatchObject({ status: 'idle', pendingChanges: 0 });
  });
});

describe('retries', () => {
  it('doubles the delay from 5 s up to 15 min', async () => {
    const { syncInMode } = await startEngine();
    await syncInMode('offline');
    const delaysSeconds = [];

    for (let index = 0; index < 10; index += 1) {
      const failedAt = jest.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysSeconds.push((jest.now() - failedAt) / 1000);
    }

    expect(delaysSeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
  });

  it.each(TRIGGERS)('waits for retry-after despite %s', async (_title, fireTrigger) => {
    const { services, engine, syncInMode } = await startEngine();
    await syncInMode('rateLimited');

    await fireTrigger(services, engine);
    await advanceTimers(RETRY_AFTER_MS - 1);

    expect(countRuns(services)).toBe(1);
  });

  it('retries once retry-after has passed', async () => {
    const { services, syncInMode, getState } = await startEngine();
    await syncInMode('rateLimited');
    services.syncStore.setMode('succeed');

    await advanceTimers(RETRY_AFTER_MS + 1);

    expect(getState().status).toBe('idle');
  });

  it('does not retry while signed out', async () => {
    const { services, syncInMode } = await startEngine();
    await syncInMode('signedOut');

    await advanceTimers(millisecondsInDay);

    expect(countRuns(services)).toBe(1);
  });

  it('pauses after a record with a newer formatVersion', async () => {
    const { services, syncInMode, getState } = await startEngine();
    putFakeRecord(getFakeAccount(services.cloud), 'future', { formatVersion: 2 });

    await syncInMode('succeed');
    await advanceTimers(millisecondsInDay);

    expect(getState()).toMatchObject({ status: 'error', failure: 'newerFormat' });
    expect(countRuns(services)).toBe(1);
  });
});

describe.each<[string, (services: TestServices) => void]>([
  ['turning sync off', ({ settingsStore }) => settingsStore.setState({ isSyncEnabled: false })],
  ['losing Premium', ({ entitlementStore }) => entitlementStore.setState({ premium: false })],
])('after %s', (_title, deactivateSync) => {
  it.each(TRIGGERS)('makes no store call on %s', async (_triggerTitle, fireTrigger) => {
    const { services, engine } = await startEngine();
    deactivateSync(services);

    await fireTrigger(services, engine);
    await advanceTimers(millisecondsInDay);

    expect(services.syncStore.calls).toEqual([]);
  });

  it('ends the current run and keeps every item', async () => {
    const { services, getState } = await startEngine();
    runDuringNextCall(services, 'pull', () => deactivateSync(services));

    await insertItem(services);
    await advanceTimers(millisecondsInDay);

    expect(listCalledMethods(services)).toEqual(['signedIn', 'getAccountId', 'pull']);
    expect(getState()).toMatchObject({ status: 'off', failure: null });
    expect(await countActiveItems(services.database)).toBe(2);
  });

  it('rule 12: delivers a deletion once sync is active again', async () => {
    const { services, otherDevice, item } = await startEngine();
    deactivateSync(services);
    await deleteItems(services, [item.id], 'includeChildren');

    activateSync(services);
    await advanceTimers();
    await syncDevices(otherDevice);

    expect(await findItem(otherDevice.database, item.id)).toMatchObject({
      deletedAt: services.clock.getTime(),
    });
  });
});

describe('rule 13: a changed account', () => {
  async function changeAccount() {
    const context = await startEngine();
    context.services.syncStore.setAccountId('second');
    await updateItem(context.services, context.item.id, { name: 'Crate' });
    await context.syncInMode('succeed');
    return { ...context, account: getFakeAccount(context.services.cloud, 'second') };
  }

  it('pauses sync before any pull or upload', async () => {
    const { services, getState } = await changeAccount();

    expect(getState().failure).toBe('accountChanged');
    expect(listCalledMethods(services)).toEqual(['signedIn', 'getAccountId']);
  });

  it('receives every item and image after approval', async () => {
    const { engine, item, account } = await changeAccount();

    await engine.approveUpload();
    await advanceTimers();

    expect(Object.keys(account.entriesById)).toEqual([item.id]);
    expect(Object.keys(account.files)).toEqual(listImagePaths(item));
  });

  it('asks again if the account changes once more before the approval', async () => {
    const { services, engine, getState } = await changeAccount();
    services.syncStore.setAccountId('third');

    await engine.approveUpload();
    await advanceTimers();

    expect(getState().failure).toBe('accountChanged');
  });
});

describe('erased cloud data', () => {
  async function eraseCloud() {
    const context = await startEngine();
    const account = getFakeAccount(context.services.cloud);
    eraseFakeAccount(account);
    await context.syncInMode('succeed');
    return { ...context, account };
  }

  it('turns sync off and asks', async () => {
    const { services, getState } = await eraseCloud();

    expect(services.settingsStore.getState().isSyncEnabled).toBe(false);
    expect(getState()).toMatchObject({ status: 'off', isCloudErased: true });
  });

  it('still asks after a relaunch', async () => {
    const { services } = await eraseCloud();
    const engine = createSyncEngine(relaunchServices(services));

    engine.startListening();
    await advanceTimers();

    expect(engine.stateStore.getState().isCloudErased).toBe(true);
  });

  it('is uploaded again after approval', async () => {
    const { engine, item, account } = await eraseCloud();

    await engine.approveUpload();
    await advanceTimers();

    expect(account.entriesById[item.id]?.record).toMatchObject({ editId: item.editId });
    expect(Object.keys(account.files)).toHaveLength(2);
  });

  it('asks again when the user declines and later turns sync on', async () => {
    const { services, engine, account, getState } = await eraseCloud();
    await engine.declineUpload();

    activateSync(services);
    await advanceTimers();

    expect(getState().isCloudErased).toBe(true);
    expect(account.entriesById).toEqual({});
  });
});
