import { createTestServices, type TestServices } from '../testing';
import { listMissingImagePaths, listUnreferencedFiles } from './archiveState';
import { injectFault } from './injectFault';

/** Arranges an archive and returns the write under test. */
export type ArrangeWrite = (services: TestServices) => Promise<() => Promise<unknown>>;

/** Returns, by name, the parts of the state that must each change wholly or not at all. */
export type ReadUnits = (services: TestServices) => Promise<Record<string, unknown>>;

export interface Snapshot {
  unitsByName: Record<string, unknown>;
  missingPaths: string[];
  unreferencedPaths: string[];
}

export interface WriteRun {
  services: TestServices;
  write: () => Promise<unknown>;
  failedStep: string | null;
  result: PromiseSettledResult<unknown>;
  before: Snapshot;
  after: Snapshot;
}

async function takeSnapshot(services: TestServices, readUnits: ReadUnits): Promise<Snapshot> {
  return {
    unitsByName: await readUnits(services),
    missingPaths: await listMissingImagePaths(services),
    unreferencedPaths: await listUnreferencedFiles(services),
  };
}

/** Runs the write on a new device, with the step at `failingStepIndex` failing. */
export async function runWrite(
  arrangeWrite: ArrangeWrite,
  readUnits: ReadUnits,
  failingStepIndex: number,
): Promise<WriteRun> {
  // Every run generates the same ids, so that their states are comparable.
  let idCount = 0;
  const services = await createTestServices({
    idGenerator: {
      generateId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    },
  });
  const write = await arrangeWrite(services);
  const before = await takeSnapshot(services, readUnits);

  const fault = injectFault(services, failingStepIndex);
  const [result] = await Promise.allSettled([write()]);
  fault.removeFault();

  const after = await takeSnapshot(services, readUnits);
  return { services, write, failedStep: fault.getFailedStep(), result, before, after };
}
