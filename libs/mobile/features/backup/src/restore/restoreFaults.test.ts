import {
  createAbortingOptions,
  createProgressOptions,
  exportZip,
  readDeviceState,
  restoreZip,
} from '@snipstow/dev/backup/backupTesting';
import { listMissingImagePaths } from '@snipstow/dev/faults/archiveState';
import { injectFault } from '@snipstow/dev/faults/injectFault';
import { applyRemoteEdit, insertManyItems, listChildNames } from '@snipstow/dev/testing/items';
import { writeTemporaryFile } from '@snipstow/dev/temporaryFile';
import { createTestServices, insertItemWithImages } from '@snipstow/dev/testing';
import { deleteItems } from '@snipstow/feature-items';
import { scaleProgress } from '../progress';
import { openBackup } from './openBackup';
import { restoreBackup } from './restoreBackup';

const RESTORED_NAMES = ['Added', 'Recovered', 'Updated'];

/** Arranges a restore that adds, updates and recovers items, and replaces a photo and a setting. */
async function arrangeRestore(childCount = 0) {
  const source = await createTestServices();
  const target = await createTestServices({ clock: source.clock });
  const updatedItem = await insertItemWithImages(source, { name: 'Original' });
  const deletedItem = await insertItemWithImages(source, { name: 'Recovered' });
  await restoreZip(target, await exportZip(source));
  await deleteItems(target, [deletedItem.id], 'includeChildren');

  await source.fileStore.appendText('/data/images/retaken.jpg', 'photo');
  await applyRemoteEdit(source, updatedItem, { name: 'Updated', photoPath: 'images/retaken.jpg' });
  const addedItem = await insertItemWithImages(source, { name: 'Added', tagNames: ['new'] });
  await insertManyItems(source, addedItem, childCount);
  source.settingsStore.setState({ defaultLeadDays: 30 });
  const zipPath = await writeTemporaryFile(target, await exportZip(source), 'zip');

  async function runRestore(progress = createProgressOptions()) {
    const backup = await openBackup(target, zipPath, scaleProgress(progress, 0, 0.5));
    const options = { recoversDeletedItems: true, restoresSettings: true };
    return restoreBackup(target, backup, options, scaleProgress(progress, 0.5, 1));
  }

  return { target, runRestore, previousState: await readDeviceState(target) };
}

describe('with a fault at each statement and file operation', () => {
  const runs = [];

  beforeAll(async () => {
    for (let stepIndex = 0; ; stepIndex++) {
      const { target, runRestore, previousState } = await arrangeRestore();
      const fault = injectFault(target, stepIndex);
      const [{ status }] = await Promise.allSettled([runRestore()]);
      fault.removeFault();
      if (fault.getFailedStep() === null) return;
      runs.push({
        failedStep: fault.getFailedStep(),
        isRejected: status === 'rejected',
        previousState,
        state: await readDeviceState(target),
        names: await listChildNames(target, null),
        missingImagePaths: await listMissingImagePaths(target),
        temporaryPaths: target.fileStore.listFilePaths('/cache'),
      });
    }
  });

  function listRuns({ isRejected }) {
    return runs.filter((run) => run.isRejected === isRejected);
  }

  it('rejects for a fault in any phase up to the commit', () => {
    expect(listRuns({ isRejected: true }).map((run) => run.failedStep)).toEqual(
      expect.arrayContaining([
        'writeFileBytes',
        'readText',
        'BEGIN',
        'moveFile',
        'copyFile',
        'COMMIT',
      ]),
    );
  });

  it('leaves the rows, images and settings intact whenever it rejects', () => {
    for (const { failedStep, state, previousState } of listRuns({ isRejected: true })) {
      expect({ failedStep, state }).toEqual({ failedStep, state: previousState });
    }
  });

  it('leaves no temporary file whenever it rejects', () => {
    expect(listRuns({ isRejected: true }).flatMap((run) => run.temporaryPaths)).toEqual([]);
  });

  it('completes the restore when only the deletion of an unused file fails', () => {
    const completedRuns = listRuns({ isRejected: false });

    expect(completedRuns).not.toEqual([]);
    for (const run of completedRuns) {
      expect(run).toMatchObject({
        failedStep: 'deletePath',
        names: RESTORED_NAMES,
        missingImagePaths: [],
      });
    }
  });
});

it.each([0.1, 0.45, 0.52, 0.7, 1])(
  'changes nothing when cancelled at progress %d',
  async (fraction) => {
    const { target, runRestore, previousState } = await arrangeRestore(600);

    const result = runRestore(createAbortingOptions(fraction));

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(await readDeviceState(target)).toEqual(previousState);
    expect(target.fileStore.listFilePaths('/cache')).toEqual([]);
  },
);

it('changes nothing when the database runs out of space', async () => {
  const { target, runRestore, previousState } = await arrangeRestore(600);
  await target.database.execute('PRAGMA max_page_count = 1');

  await expect(runRestore()).rejects.toMatchObject({ code: 'storageFull' });
  expect(await readDeviceState(target)).toEqual(previousState);
});
