import { CodedError, type Item, type Timestamp } from '@snipstow/domain';
import { DEFAULT_ACCOUNT_ID } from '../../fakeSyncStore';
import type { AdapterConnection, TestCloud } from '../stores/testCloud';
import { createFakeClock, type FakeClock } from '../../fakeDevice';
import { launchAppProcess, type AppProcess } from './appProcess';
import { acquireDatabase, type PooledDatabase } from './databasePool';
import { createDeviceStorage, listAllItems, type DeviceStorage } from './deviceStorage';
import { assertDeviceInvariants } from './invariants';
import type { Oracle } from './oracle';
import type { Random } from './random';
import type { UserAction } from './userActions';

export const START_TIME = Date.UTC(2026, 5, 15);

export interface Device {
  storage: DeviceStorage;
  clock: FakeClock;
  database: PooledDatabase;
  process: AppProcess;
  accountId: string;
  isOffline: boolean;
}

/** The state of one history. */
export interface Simulation {
  random: Random;
  cloud: TestCloud<AdapterConnection>;
  oracle: Oracle;
  devices: Device[];
  /** Their suspended requests can still reach the cloud. */
  crashedProcesses: AppProcess[];
  /** The live items of the last export. */
  backup: Item[];
  /** The highest time that any device's clock has shown. */
  latestTime: Timestamp;
}

export async function addDevice({ cloud, devices, random }: Simulation): Promise<Device> {
  const clock = createFakeClock(START_TIME);
  const database = await acquireDatabase();
  const storage = await createDeviceStorage(clock, database, random);
  const process = launchAppProcess(storage, cloud, random);
  const device = {
    storage,
    clock,
    database,
    process,
    accountId: DEFAULT_ACCOUNT_ID,
    isOffline: false,
  };
  devices.push(device);
  return device;
}

export function setAccountId(device: Device, accountId: string): void {
  device.accountId = accountId;
  device.process.connection.setAccountId(accountId);
}

/** `durationMs` may be negative. */
export function advanceClock(simulation: Simulation, device: Device, durationMs: number): void {
  device.clock.advanceTime(durationMs);
  simulation.latestTime = Math.max(simulation.latestTime, device.clock.getTime());
}

export async function performUserAction(
  { oracle, random }: Simulation,
  { storage }: Device,
  runAction: UserAction,
): Promise<void> {
  const items = await listAllItems(storage);
  assertDeviceInvariants(storage, items);
  try {
    await runAction({ storage, random, items });
  } catch (error) {
    // A use case refuses some random actions, such as a move into a descendant.
    if (!(error instanceof CodedError)) throw error;
  }
  oracle.logAction(items, await listAllItems(storage), storage.clock.getTime());
}

export async function completeSuspendedSteps(process: AppProcess): Promise<void> {
  let hasResumed = true;
  while (hasResumed) hasResumed = await process.resumeStep('succeed');
}

export async function syncWithoutFaults({ process }: Device): Promise<void> {
  await process.startRun();
  await completeSuspendedSteps(process);
}
