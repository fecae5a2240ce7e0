import { countActiveItems, findItem } from '@snipstow/database';
import { getFakeAccount, putFakeRecord, RETRY_AFTER_MS } from '@snipstow/dev/fakeSyncStore';
import {
  activateSync,
  listCalledMethods,
  runDuringNextCall,
  startEngine,
  syncDevices,
} from '@snipstow/dev/sync/syncTesting';
import {
  createTestServices,
  insertItem,
  insertItemWithImages,
  type TestServices,
} from '@snipstow/dev/testing';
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

function countRuns(services: TestServices) {
  return listCalledMethods(services).filter((method) => method === 'signedIn').length;
}

describe('scheduling', () => {
  it('syncs at launch', async () => {
    const { services, getState } = await startEngine();

    expect(getState()).toMatchObject({ status: 'idle', lastSyncAt: services.clock.getTime() });
  });

  it('ignores "Sync now" until it listens, so that no run overlaps the file cleanup', async () => {
    const services = await createTestServices();
    activateSync(services);

    createSyncEngine(services).requestSync();
    await jest.advanceTimersByTimeAsync(millisecondsInDay);

    expect(countRuns(services)).toBe(0);
  });

  it.each(TRIGGERS)('runs once after %s, and never polls', async (_title, fireTrigger) => {
    const { services, engine } = await startEngine();

    await fireTrigger(services, engine);
    await jest.advanceTimersByTimeAsync(millisecondsInDay);

    expect(countRuns(services)).toBe(1);
  });

  it('does not run again for a pulled change', async () => {
    const { services, otherDevice, syncInMode } = await startEngine();
    await insertItem(otherDevice);
    await syncDevices(otherDevice);

    await syncInMode('succeed');
    await jest.advanceTimersByTimeAsync(millisecondsInDay);

    expect(countRuns(services)).toBe(1);
  });

  it('starts no second run while one is in progress', async () => {
    const { services, engine, syncInMode } = await startEngine();
    await syncInMode('hang');

    engine.requestSync();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(countRuns(services)).toBe(1);
  });

  it('runs again for a change made during a run', async () => {
    const { services, item, getState } = await startEngine();
    runDuringNextCall(services, 'push', () => updateItem(services, item.id, { name: 'Second' }));

    await updateItem(services, item.id, { name: 'First' });
    await jest.advanceTimersByTimeAsync(millisecondsInHour);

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

    await jest.advanceTimersByTimeAsync(durationMs);

    expect(getState().status).toBe(status);
  });

  it('lets a transfer exceed 15 s while it reports activity', async () => {
    const { services, getState } = await startEngine();
    jest.spyOn(services.syncStore, 'putFile').mockImplementation((_path, _source, options) => {
      setTimeout(options.onActivity, 10_000);
      return new Promise((resolve) => setTimeout(resolve, 20_000));
    });

    await insertItemWithImages(services);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getState()).toMatchObject({ status: 'idle', pendingChanges: 0 });
  });

  it('rule 7: repeats a push that timed out after its write succeeded', async () => {
    const { services, item, syncInMode, getState } = await startEngine();
    await updateItem(services, item.id, { name: 'Crate' });
    await syncInMode('hangAfterWrite');
    services.syncStore.setMode('succeed');

    await jest.advanceTimersByTimeAsync(60_000);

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
    await jest.advanceTimersByTimeAsync(RETRY_AFTER_MS - 1);

    expect(countRuns(services)).toBe(1);
  });

  it('retries once retry-after has passed', async () => {
    const { services, syncInMode, getState } = await startEngine();
    await syncInMode('rateLimited');
    services.syncStore.setMode('succeed');

    await jest.advanceTimersByTimeAsync(RETRY_AFTER_MS + 1);

    expect(getState().status).toBe('idle');
  });

  it('clears the previous failure once an upload starts', async () => {
    const { services, syncInMode, getState } = await startEngine();
    await insertItem(services);
    await syncInMode('signedOut');

    await syncInMode('hangAfterWrite');

    expect(getState()).toMatchObject({ status: 'syncing', failure: null });
  });

  it('does not retry while signed out', async () => {
    const { services, syncInMode } = await startEngine();
    await syncInMode('signedOut');

    await jest.advanceTimersByTimeAsync(millisecondsInDay);

    expect(countRuns(services)).toBe(1);
  });

  it('pauses after a record with a newer formatVersion', async () => {
    const { services, syncInMode, getState } = await startEngine();
    putFakeRecord(getFakeAccount(services.cloud), 'future', { formatVersion: 2 });

    await syncInMode('succeed');
    await jest.advanceTimersByTimeAsync(millisecondsInDay);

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
    await jest.advanceTimersByTimeAsync(millisecondsInDay);

    expect(services.syncStore.calls).toEqual([]);
  });

  it('ends the current run and keeps every item', async () => {
    const { services, getState } = await startEngine();
    runDuringNextCall(services, 'pull', () => deactivateSync(services));

    await insertItem(services);
    await jest.advanceTimersByTimeAsync(millisecondsInDay);

    expect(listCalledMethods(services)).toEqual(['signedIn', 'getAccountId', 'pull']);
    expect(getState()).toMatchObject({ status: 'off', failure: null });
    expect(await countActiveItems(services.database)).toBe(2);
  });

  it('rule 12: delivers a deletion once sync is active again', async () => {
    const { services, otherDevice, item } = await startEngine();
    deactivateSync(services);
    await deleteItems(services, [item.id], 'includeChildren');

    activateSync(services);
    await jest.advanceTimersByTimeAsync(0);
    await syncDevices(otherDevice);

    expect(await findItem(otherDevice.database, item.id)).toMatchObject({
      deletedAt: services.clock.getTime(),
    });
  });
});
