import { resolveImagePath, type SyncStore } from '@snipstow/core';
import { listImagePaths, type ItemImages, type ItemRecord } from '@snipstow/domain';
import { updateItem } from '@snipstow/feature-items';
import { runSync, type RunServices } from '@snipstow/feature-sync';
import { createTestServices, grantPremium, type TestServices } from '../testing';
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
