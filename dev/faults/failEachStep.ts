import { createTestServices, type TestServices } from '../testing';
import { listMissingImagePaths, serializeArchive } from './archiveState';
import { injectFault } from './injectFault';

/** Arranges an archive and returns the write under test. */
export type ArrangeWrite = (services: TestServices) => Promise<() => Promise<unknown>>;

interface WriteRun {
  failedStep: string | null;
  isRejected: boolean;
  stateBefore: string;
  stateAfter: string;
  missingImagePaths: string[];
}

export interface FaultOutcome extends Pick<
  WriteRun,
  'failedStep' | 'isRejected' | 'missingImagePaths'
> {
  state: 'old' | 'new' | 'partial';
}

async function runWrite(arrangeWrite: ArrangeWrite, failingStepIndex: number): Promise<WriteRun> {
  // Every run generates the same ids, so that their states are comparable.
  let idCount = 0;
  const services = await createTestServices({
    idGenerator: { generateId: () => `id-${++idCount}` },
  });
  const write = await arrangeWrite(services);
  const stateBefore = await serializeArchive(services);

  const fault = injectFault(services, failingStepIndex);
  const [result] = await Promise.allSettled([write()]);
  fault.removeFault();

  return {
    failedStep: fault.getFailedStep(),
    isRejected: result.status === 'rejected',
    stateBefore,
    stateAfter: await serializeArchive(services),
    missingImagePaths: await listMissingImagePaths(services),
  };
}

/** Runs the write once for each of its steps, on a new device, with that step failing. */
export async function failEachStep(arrangeWrite: ArrangeWrite): Promise<FaultOutcome[]> {
  const reference = await runWrite(arrangeWrite, Infinity);
  if (reference.isRejected || reference.stateAfter === reference.stateBefore) {
    throw new Error('The write must succeed and change the archive when no step fails');
  }
  const stateNames = new Map<string, FaultOutcome['state']>([
    [reference.stateBefore, 'old'],
    [reference.stateAfter, 'new'],
  ]);

  const outcomes: FaultOutcome[] = [];
  for (let stepIndex = 0; ; stepIndex++) {
    const { failedStep, isRejected, stateAfter, missingImagePaths } = await runWrite(
      arrangeWrite,
      stepIndex,
    );
    if (failedStep === null) return outcomes;
    outcomes.push({
      failedStep,
      isRejected,
      missingImagePaths,
      state: stateNames.get(stateAfter) ?? 'partial',
    });
  }
}
