import type { TestServices } from '../testing';

type StepFunction = (...parameters: unknown[]) => Promise<unknown>;

// The image processor and zip extraction fail through the `fileStore` calls that they make.
const STEP_NAMES_BY_ADAPTER = {
  cutout: ['segment', 'segmentSubjects'],
  fileStore: [
    'appendText',
    'copyFile',
    'createDirectory',
    'deletePath',
    'findModifiedAt',
    'getByteCount',
    'getFreeByteCount',
    'hasPath',
    'listDirectory',
    'listNames',
    'moveFile',
    'readBytes',
    'readFileBytes',
    'readText',
    'writeFileBytes',
  ],
  notificationScheduler: [
    'cancelNotification',
    'getPermission',
    'listPendingIds',
    'scheduleNotification',
  ],
  syncStore: ['deleteFile', 'getAccountId', 'getFile', 'pull', 'push', 'putFile', 'signedIn'],
  thumbnailRenderer: ['renderToFile'],
  zipArchiver: ['createZip'],
} satisfies { [Name in keyof TestServices]?: (keyof TestServices[Name])[] };

type AdapterName = keyof typeof STEP_NAMES_BY_ADAPTER;

/** When one of these fails, it leaves a truncated file at the path in this parameter. */
const OUTPUT_PARAMETER_INDEXES: Partial<Record<string, number>> = {
  copyFile: 1,
  createZip: 1,
  renderToFile: 2,
};

export interface InjectedFault {
  /** Returns the step that failed, or null if fewer than `stepIndex + 1` steps ran. */
  getFailedStep: () => string | null;
  removeFault: () => void;
}

/** Makes one step fail: the database statement or adapter call at `stepIndex`, counted from 0. */
export function injectFault(services: TestServices, stepIndex: number): InjectedFault {
  const { writeFileBytes } = services.fileStore;
  let stepCount = 0;
  let failedStep: string | null = null;

  async function startStep(name: string, parameters: unknown[] = []): Promise<void> {
    if (stepCount++ !== stepIndex) return;
    failedStep = name;
    const outputIndex = OUTPUT_PARAMETER_INDEXES[name];
    if (outputIndex !== undefined) {
      await writeFileBytes(String(parameters[outputIndex]), new Uint8Array());
    }
    throw new Error(`Injected fault at stepIndex ${stepIndex}: ${name}`);
  }

  /** Returns the function that restores the step. */
  function interceptStep(adapterName: AdapterName, stepName: string): () => void {
    const adapter = services[adapterName];
    const runStep = Reflect.get(adapter, stepName) as StepFunction;
    Reflect.set(adapter, stepName, async (...parameters: unknown[]) => {
      await startStep(stepName, parameters);
      return runStep(...parameters);
    });
    return () => Reflect.set(adapter, stepName, runStep);
  }

  services.database.setStatementHook((sql) => startStep(sql));
  const restoreFunctions = Object.entries(STEP_NAMES_BY_ADAPTER).flatMap(([name, stepNames]) =>
    stepNames.map((stepName) => interceptStep(name as AdapterName, stepName)),
  );

  return {
    getFailedStep: () => failedStep,
    removeFault() {
      services.database.setStatementHook(null);
      for (const restoreStep of restoreFunctions) restoreStep();
    },
  };
}
