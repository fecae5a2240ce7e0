import { isDeepStrictEqual } from 'node:util';
import type { TestServices } from '../testing';
import { readArchiveState } from './archiveState';
import {
  runWrite,
  type ArrangeWrite,
  type ReadUnits,
  type Snapshot,
  type WriteRun,
} from './runWrite';

const MAX_STEP_NAME_LENGTH = 50;

type ReadState = (services: TestServices) => Promise<unknown>;

export interface SequenceContract {
  readUnits: ReadUnits;
  /** What a retry must reach. The default is `readArchiveState`. */
  readFinalState?: ReadState;
  /** True if a failed run keeps files for the retry that no row references yet. */
  keepsUnreferencedFiles?: boolean;
}

function listDifferingUnits(first: Snapshot, second: Snapshot): string[] {
  return Object.keys({ ...first.unitsByName, ...second.unitsByName }).filter(
    (name) => !isDeepStrictEqual(first.unitsByName[name], second.unitsByName[name]),
  );
}

function checkUnits({ before, after }: WriteRun, reference: WriteRun): string[] {
  const unfinishedNames = listDifferingUnits(after, reference.after);
  return listDifferingUnits(before, after)
    .filter((name) => unfinishedNames.includes(name))
    .map((name) => `${name} is in neither its old nor its new state`);
}

function checkResult({ before, after, result }: WriteRun): string[] {
  const isChanged = listDifferingUnits(before, after).length > 0;
  if (result.status === 'rejected') return isChanged ? ['the write rejected after a change'] : [];
  return isChanged ? [] : ['the write resolved without a change'];
}

function checkMissingFiles({ before, after }: WriteRun): string[] {
  return after.missingPaths
    .filter((path) => !before.missingPaths.includes(path))
    .map((path) => `a row references the missing path ${path}`);
}

function checkUnreferencedFiles(run: WriteRun, reference: WriteRun): string[] {
  if (run.failedStep === 'deletePath') return [];
  const expectedSnapshot = run.result.status === 'rejected' ? run.before : reference.after;
  return run.after.unreferencedPaths
    .filter((path) => !expectedSnapshot.unreferencedPaths.includes(path))
    .map((path) => `the unreferenced path ${path} remains`);
}

async function runWithoutFault(
  arrangeWrite: ArrangeWrite,
  readUnits: ReadUnits,
): Promise<WriteRun> {
  const run = await runWrite(arrangeWrite, readUnits, Infinity);
  if (run.result.status === 'rejected') throw run.result.reason;
  if (listDifferingUnits(run.before, run.after).length === 0) {
    throw new Error('The write must change the state when no step fails');
  }
  return run;
}

async function checkEachStep(
  arrangeWrite: ArrangeWrite,
  readUnits: ReadUnits,
  checkRun: (run: WriteRun) => Promise<string[]>,
): Promise<string[]> {
  const violations: string[] = [];
  for (let stepIndex = 0; ; stepIndex++) {
    const run = await runWrite(arrangeWrite, readUnits, stepIndex);
    if (run.failedStep === null) return violations;
    const stepName = run.failedStep.replace(/\s+/g, ' ').slice(0, MAX_STEP_NAME_LENGTH);
    for (const violation of await checkRun(run)) {
      violations.push(`stepIndex ${stepIndex} (${stepName}): ${violation}`);
    }
    run.services.database.close();
  }
}

/**
 * Runs an atomic write once for each of its steps, with that step failing, and returns the
 * violations. It must reject in the old state or resolve in the new one.
 */
export async function failEachStep(
  arrangeWrite: ArrangeWrite,
  readState: ReadState = readArchiveState,
): Promise<string[]> {
  const readUnits: ReadUnits = async (services) => ({ archive: await readState(services) });
  const reference = await runWithoutFault(arrangeWrite, readUnits);
  return checkEachStep(arrangeWrite, readUnits, async (run) => [
    ...checkUnits(run, reference),
    ...checkResult(run),
    ...checkMissingFiles(run),
    ...checkUnreferencedFiles(run, reference),
  ]);
}

/**
 * Like `failEachStep`, for a write that commits several times. Each unit must be old or new, and
 * running the write again must reach the state of a run that never failed.
 */
export async function failEachStepAndRetry(
  arrangeWrite: ArrangeWrite,
  { readUnits, readFinalState = readArchiveState, keepsUnreferencedFiles }: SequenceContract,
): Promise<string[]> {
  const reference = await runWithoutFault(arrangeWrite, readUnits);
  const expectedState = await readFinalState(reference.services);

  async function checkRetry({ services, write }: WriteRun): Promise<string[]> {
    await write();
    const isComplete = isDeepStrictEqual(await readFinalState(services), expectedState);
    return isComplete ? [] : ['the retry reached another final state'];
  }

  return checkEachStep(arrangeWrite, readUnits, async (run) => [
    ...checkUnits(run, reference),
    ...checkMissingFiles(run),
    ...(keepsUnreferencedFiles ? [] : checkUnreferencedFiles(run, reference)),
    ...(await checkRetry(run)),
  ]);
}
