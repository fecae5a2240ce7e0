import { isSyncActive } from '@snipstow/core';
import { deleteUnreferencedFiles } from '@snipstow/feature-items';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { DEFAULT_ACCOUNT_ID } from '../../fakeSyncStore';
import { launchAppProcess, type StepOutcome } from './appProcess';
import { listAllItems } from './deviceStorage';
import {
  advanceClock,
  completeSuspendedSteps,
  performUserAction,
  setAccountId,
  type Device,
  type Simulation,
} from './simulation';
import { restoreBackup, USER_ACTIONS } from './userActions';

const MAX_STEPS_PER_EVENT = 60;
const REQUEST_FAULT_PROBABILITY = 0.02;
const MAX_CLOCK_CHANGE_MS = 48 * millisecondsInHour;

type SimulationEvent = (simulation: Simulation, device: Device) => unknown;

function pickStepOutcome({ random }: Simulation, device: Device): StepOutcome {
  if (device.isOffline) return 'loseRequest';
  if (!random.getBoolean(REQUEST_FAULT_PROBABILITY)) return 'succeed';
  return random.pickValue(['loseRequest', 'loseResponse']);
}

/** Often leaves the run suspended, so the following events happen in the middle of it. */
async function advanceSync(simulation: Simulation, device: Device): Promise<void> {
  if (isSyncActive(device.storage)) await device.process.startRun();
  const stepCount = simulation.random.getInteger(1, MAX_STEPS_PER_EVENT);
  for (let index = 0; index < stepCount; index += 1) {
    if (!(await device.process.resumeStep(pickStepOutcome(simulation, device)))) return;
  }
}

function advanceAllClocks(simulation: Simulation, durationMs: number): void {
  for (const device of simulation.devices) advanceClock(simulation, device, durationMs);
}

/** Time often stands still between actions, which makes equal timestamps common. */
function performRandomAction(simulation: Simulation, device: Device): Promise<void> {
  const { random } = simulation;
  advanceAllClocks(simulation, random.pickValue([0, 1, millisecondsInHour]));
  return performUserAction(simulation, device, random.pickWeighted(USER_ACTIONS).run);
}

async function crashAndRelaunch(simulation: Simulation, device: Device): Promise<void> {
  await device.process.crash();
  simulation.crashedProcesses.push(device.process);
  await deleteUnreferencedFiles({ ...device.storage, launchedAt: Infinity });
  device.process = launchAppProcess(device.storage, simulation.cloud, simulation.random);
  setAccountId(device, device.accountId);
}

export async function deliverLateRequests({ crashedProcesses }: Simulation): Promise<void> {
  for (const process of crashedProcesses) await completeSuspendedSteps(process);
}

export function skewClock(simulation: Simulation, device: Device): void {
  const durationMs = simulation.random.getInteger(-MAX_CLOCK_CHANGE_MS, MAX_CLOCK_CHANGE_MS);
  advanceClock(simulation, device, durationMs);
}

function changeConnectivity({ random }: Simulation, device: Device): void {
  device.isOffline = !device.isOffline && random.getBoolean(0.4);
}

async function changeSyncSetting({ random }: Simulation, device: Device): Promise<void> {
  const isSyncEnabled = !isSyncActive(device.storage) || random.getBoolean(0.6);
  device.storage.settingsStore.setState({ isSyncEnabled });
  if (!isSyncEnabled) await device.process.abortRun();
}

async function exportBackup(simulation: Simulation, { storage }: Device): Promise<void> {
  simulation.backup = (await listAllItems(storage)).filter((item) => item.deletedAt === null);
}

/** Erasures and account changes push every row again, which would hide faults if they were common. */
function injectCloudFault({ cloud, random }: Simulation, device: Device): void {
  if (random.getBoolean(0.6)) cloud.expireCursors();
  else if (random.getBoolean(0.5)) cloud.eraseData();
  else setAccountId(device, device.accountId === DEFAULT_ACCOUNT_ID ? 'other' : DEFAULT_ACCOUNT_ID);
}

export const EVENTS: { weight: number; run: SimulationEvent }[] = [
  { weight: 38, run: performRandomAction },
  { weight: 40, run: advanceSync },
  { weight: 3, run: (_simulation, device) => device.process.abortRun() },
  { weight: 3, run: crashAndRelaunch },
  { weight: 2, run: deliverLateRequests },
  { weight: 4, run: changeConnectivity },
  { weight: 3, run: changeSyncSetting },
  { weight: 2, run: skewClock },
  { weight: 2, run: (simulation) => advanceAllClocks(simulation, 29 * millisecondsInDay) },
  { weight: 1, run: exportBackup },
  { weight: 1, run: ({ backup }, { storage }) => restoreBackup(storage, backup) },
  { weight: 1, run: injectCloudFault },
];
