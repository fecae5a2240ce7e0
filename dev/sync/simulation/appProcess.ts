import { SyncError } from '@snipstow/core';
import { resetSyncState } from '@snipstow/database';
import { hasErrorCode } from '@snipstow/domain';
import { runSync, type RunServices } from '@snipstow/feature-sync';
import { setImmediate } from 'node:timers/promises';
import type { AdapterConnection, TestCloud } from '../stores/testCloud';
import type { DeviceStorage } from './deviceStorage';
import type { Random } from './random';

export type StepOutcome = 'succeed' | 'loseRequest' | 'loseResponse';

/**
 * One launch of the app. Its sync run suspends before each network request, SQL statement or
 * transaction, and file deletion, so that the simulation can interleave anything between them.
 */
export interface AppProcess {
  connection: AdapterConnection;
  /** Errors of runs that no injected fault explains. */
  unexpectedErrors: unknown[];
  /** Does nothing during a run. */
  startRun: () => Promise<void>;
  /** Resumes one suspended step, and resolves false if there is none. Only a request can be lost. */
  resumeStep: (outcome: StepOutcome) => Promise<boolean>;
  /** Stops waiting, as a timeout does. A suspended request can still reach the cloud later. */
  abortRun: () => Promise<void>;
  /** Also ends all access to the device's storage. */
  crash: () => Promise<void>;
}

class CrashError extends Error {}

/** A user can replace a photo, and so delete its file, while a run is about to read it. */
function isExpectedError(error: unknown): boolean {
  return error instanceof SyncError || error instanceof CrashError || /ENOENT/.test(String(error));
}

export function launchAppProcess(
  storage: DeviceStorage,
  cloud: TestCloud<AdapterConnection>,
  random: Random,
): AppProcess {
  const { database, fileStore } = storage;
  const connection = cloud.connectDevice(storage);
  const suspendedSteps = new Set<(outcome: StepOutcome) => void>();
  const unexpectedErrors: unknown[] = [];
  let runController: AbortController | null = null;
  let hasCrashed = false;

  function suspendStep(): Promise<StepOutcome> {
    return new Promise((resolve) => suspendedSteps.add(resolve));
  }

  async function runStorageStep<Result>(operation: () => Promise<Result>): Promise<Result> {
    await suspendStep();
    if (hasCrashed) throw new CrashError('the process has crashed');
    return operation();
  }

  connection.setInterceptor(async (sendRequest) => {
    const outcome = await suspendStep();
    if (outcome === 'loseRequest') throw new Error('the request was lost');
    const response = await sendRequest();
    if (outcome === 'loseResponse' || hasCrashed) throw new Error('the response was lost');
    return response;
  });

  const services: RunServices = {
    ...storage,
    syncStore: connection.syncStore,
    database: {
      execute: (sql, parameters) => runStorageStep(() => database.execute(sql, parameters)),
      runTransaction: (body) => runStorageStep(() => database.runTransaction(body)),
    },
    fileStore: {
      ...fileStore,
      deletePath: (path) => runStorageStep(() => fileStore.deletePath(path)),
    },
  };

  /** The simulated user accepts both prompts. */
  async function executeRun(signal: AbortSignal): Promise<void> {
    try {
      await runSync({ services, signal });
    } catch (error) {
      const isPrompt =
        hasErrorCode(error, 'accountChanged') || hasErrorCode(error, 'cloudDataErased');
      if (!isPrompt) throw error;
      await services.database.runTransaction(resetSyncState);
    }
  }

  function abortRun(): Promise<void> {
    runController?.abort();
    return setImmediate();
  }

  // The stand-ins use no timers, so a run has suspended again or ended by the next macrotask.
  return {
    connection,
    unexpectedErrors,
    abortRun,
    async startRun() {
      if (runController !== null) return;
      runController = new AbortController();
      void executeRun(runController.signal)
        .catch((error: unknown) => isExpectedError(error) || unexpectedErrors.push(error))
        .finally(() => (runController = null));
      await setImmediate();
    },
    async resumeStep(outcome) {
      if (suspendedSteps.size === 0) return false;
      const resolveStep = random.pickValue([...suspendedSteps]);
      suspendedSteps.delete(resolveStep);
      resolveStep(outcome);
      return setImmediate(true);
    },
    crash() {
      hasCrashed = true;
      return abortRun();
    },
  };
}
