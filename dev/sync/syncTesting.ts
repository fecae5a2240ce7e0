import { resolveImagePath, type SyncStore } from '@snipstow/core';
import { listImagePaths, type ItemImages, type ItemRecord } from '@snipstow/domain';
import { updateItem } from '@snipstow/feature-items';
import {
  createSyncEngine,
  runSync,
  type RunServices,
  type SyncEngine,
} from '@snipstow/feature-sync';
import type { FakeSyncMode } from '../fakeSyncStore';
import {
  createTestServices,
  grantPremium,
  insertItemWithImages,
  type TestServices,
} from '../testing';
import { createImages } from './simulation/deviceStorage';

/** Two phones on one cloud account, each with its own clock and database. */
export async function createDevicePair(): Promise<[TestServices, TestServices]> {
  const first = await createTestServices();
  return [first, await createTestServices({ cloud: first.cloud })];
}

/** Completes one run on each device, in order. */
export async function syncDevices(...devices: RunServices[]): Promise<void> {
  for (const services of devices) await runSync({ services, signal: new AbortController().signal });
}

export async function replaceImages(services: TestServices, itemId: string): Promise<ItemImages> {
  const images = await createImages(services);
  await updateItem(services, itemId, { images });
  return images;
}

export function listLocalImagePaths(
  { fileStore }: TestServices,
  item: Pick<ItemRecord, 'photoPath' | 'thumbPath'>,
): string[] {
  return listImagePaths(item).filter((imagePath) =>
    fileStore.nodes.has(resolveImagePath(fileStore, imagePath)),
  );
}

export function listCalledMethods({ syncStore }: TestServices): string[] {
  return syncStore.calls.map((call) => call.method);
}

/** Runs `action` once, when the next call of `method` has started but not yet reached the cloud. */
export function runDuringNextCall(
  { syncStore }: TestServices,
  method: Exclude<keyof SyncStore, 'provider'>,
  action: () => unknown,
): void {
  const original = syncStore[method] as (...parameters: unknown[]) => Promise<unknown>;
  Object.assign(syncStore, {
    async [method](...parameters: unknown[]) {
      Object.assign(syncStore, { [method]: original });
      await action();
      return original(...parameters);
    },
  });
}

export function activateSync(services: TestServices): void {
  grantPremium(services);
  services.settingsStore.setState({ isSyncEnabled: true });
}

interface StartedEngine {
  engine: SyncEngine;
  services: TestServices;
  otherDevice: TestServices;
  item: ItemRecord;
  getState: SyncEngine['stateStore']['getState'];
  syncInMode: (mode: FakeSyncMode) => Promise<void>;
}

/** Needs Jest's fake timers. The engine has synced one item, and the store's call log is empty. */
export async function startEngine(): Promise<StartedEngine> {
  const [services, otherDevice] = await createDevicePair();
  const item = await insertItemWithImages(services);
  activateSync(services);
  const engine = createSyncEngine(services);
  engine.startListening();
  await jest.advanceTimersByTimeAsync(0);
  services.syncStore.calls.length = 0;

  async function syncInMode(mode: FakeSyncMode): Promise<void> {
    services.syncStore.setMode(mode);
    engine.requestSync();
    await jest.advanceTimersByTimeAsync(0);
  }

  return { engine, services, otherDevice, item, syncInMode, getState: engine.stateStore.getState };
}
