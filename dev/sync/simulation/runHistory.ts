import { countDirtyItems, countSkippedRecords } from '@snipstow/database';
import type { Item } from '@snipstow/domain';
import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_ACCOUNT_ID } from '../../fakeSyncStore';
import { createCloudKitTestCloud } from '../stores/cloudKit/cloudKitTestCloud';
import { createDriveTestCloud } from '../stores/drive/driveTestCloud';
import { listAllItems } from './deviceStorage';
import { deliverLateRequests, EVENTS, skewClock } from './events';
import { assertDeviceInvariants } from './invariants';
import { createOracle } from './oracle';
import { createRandom } from './random';
import {
  addDevice,
  completeSuspendedSteps,
  performUserAction,
  setAccountId,
  START_TIME,
  syncWithoutFaults,
  type Device,
  type Simulation,
} from './simulation';
import { createDeepChain, createItem } from './userActions';
import { Violation } from './violation';

const EVENT_COUNT = 70;
const INITIAL_ITEM_COUNT = 3;
/** One round answers prompts, one pushes every change, and one delivers it to every device. */
const FINAL_ROUND_COUNT = 3;

// Small limits make paging, batch splitting and compaction happen in short histories.
const CLOUD_FACTORIES = {
  cloudKit: () => createCloudKitTestCloud({ pageSize: 4, maxBatchSize: 4 }),
  drive: () => createDriveTestCloud({ pageSize: 6, compactionFileCount: 3 }),
};

export type StoreName = keyof typeof CLOUD_FACTORIES;

export const STORE_NAMES = Object.keys(CLOUD_FACTORIES) as StoreName[];

/** Most devices start with a shared archive, so that their edits conflict. */
async function setUpDevices(simulation: Simulation): Promise<void> {
  const { devices, random } = simulation;
  const firstDevice = await addDevice(simulation);
  for (let index = 0; index < INITIAL_ITEM_COUNT; index += 1) {
    await performUserAction(simulation, firstDevice, createItem);
  }
  if (random.getBoolean(0.15)) await performUserAction(simulation, firstDevice, createDeepChain);
  const deviceCount = random.getInteger(2, 4);
  while (devices.length < deviceCount) await addDevice(simulation);
  for (const device of devices) {
    if (random.getBoolean(0.5)) skewClock(simulation, device);
    if (random.getBoolean(0.9)) await syncWithoutFaults(device);
  }
}

async function endFaultsAndSync(simulation: Simulation): Promise<void> {
  await deliverLateRequests(simulation);
  for (const device of simulation.devices) {
    await completeSuspendedSteps(device.process);
    setAccountId(device, DEFAULT_ACCOUNT_ID);
    // A clock that is ahead could otherwise start a purge in the last round.
    device.clock.setTime(simulation.latestTime);
  }
  for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) {
    for (const device of simulation.devices) await syncWithoutFaults(device);
  }
}

async function assertConverged({ storage }: Device, expectedItems: Item[]): Promise<void> {
  const items = await listAllItems(storage);
  assertDeviceInvariants(storage, items);
  for (let index = 0; index < Math.max(items.length, expectedItems.length); index += 1) {
    if (isDeepStrictEqual(items[index], expectedItems[index])) continue;
    const versions = JSON.stringify([items[index], expectedItems[index]]);
    throw new Violation('divergence', `two devices hold ${versions}`);
  }
  const dirtyCount = await countDirtyItems(storage.database);
  const skippedCount = await countSkippedRecords(storage.database);
  if (dirtyCount + skippedCount > 0) {
    throw new Violation('divergence', `dirtyCount ${dirtyCount}, skippedCount ${skippedCount}`);
  }
}

async function simulateHistory(simulation: Simulation): Promise<Item[]> {
  const { crashedProcesses, devices, oracle, random } = simulation;

  await setUpDevices(simulation);
  for (let index = 0; index < EVENT_COUNT; index += 1) {
    await random.pickWeighted(EVENTS).run(simulation, random.pickValue(devices));
  }
  await endFaultsAndSync(simulation);

  // A new device proves that the cloud alone holds every record and image.
  const newDevice = await addDevice(simulation);
  await syncWithoutFaults(newDevice);

  const processes = [...crashedProcesses, ...devices.map((device) => device.process)];
  const unexpectedErrors = processes.flatMap((process) => process.unexpectedErrors);
  if (unexpectedErrors.length > 0) throw unexpectedErrors[0];
  const items = await listAllItems(newDevice.storage);
  for (const device of devices) await assertConverged(device, items);
  oracle.assertExpectedItems(items, simulation.latestTime);
  return items;
}

/** Returns the final archive, or rejects with a `Violation`. Equal arguments replay one history. */
export async function runHistory(storeName: StoreName, seed: number): Promise<Item[]> {
  const simulation: Simulation = {
    random: createRandom(seed),
    cloud: CLOUD_FACTORIES[storeName](),
    oracle: createOracle(),
    devices: [],
    crashedProcesses: [],
    backup: [],
    latestTime: START_TIME,
  };
  try {
    return await simulateHistory(simulation);
  } finally {
    for (const device of simulation.devices) await device.database.release();
  }
}
