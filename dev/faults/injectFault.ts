import type { TestServices } from '../testing';

const FILE_STEP_NAMES = [
  'appendText',
  'copyFile',
  'createDirectory',
  'deletePath',
  'getByteCount',
  'getFreeByteCount',
  'hasPath',
  'listDirectory',
  'moveFile',
  'readBytes',
  'readFileBytes',
  'readText',
  'writeFileBytes',
] as const;

export interface InjectedFault {
  /** Returns the step that failed, or null if fewer than `stepIndex + 1` steps ran. */
  getFailedStep: () => string | null;
  removeFault: () => void;
}

/** Makes one step fail: the database statement or file operation at `stepIndex`, counted from 0. */
export function injectFault(
  { database, fileStore }: Pick<TestServices, 'database' | 'fileStore'>,
  stepIndex: number,
): InjectedFault {
  const originalFileStore = { ...fileStore };
  let stepCount = 0;
  let failedStep: string | null = null;

  function countStep(description: string): void {
    if (stepCount++ !== stepIndex) return;
    failedStep = description;
    throw new Error(`Injected fault at stepIndex ${stepIndex}: ${description}`);
  }

  database.setStatementHook(countStep);
  for (const name of FILE_STEP_NAMES) {
    const runStep = originalFileStore[name] as (...parameters: unknown[]) => Promise<never>;
    fileStore[name] = async (...parameters: unknown[]) => {
      countStep(name);
      return runStep(...parameters);
    };
  }

  return {
    getFailedStep: () => failedStep,
    removeFault() {
      database.setStatementHook(null);
      Object.assign(fileStore, originalFileStore);
    },
  };
}
