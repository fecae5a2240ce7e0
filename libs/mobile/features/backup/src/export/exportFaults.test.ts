import { createProgressOptions } from '@snipstow/dev/backup/backupTesting';
import { readArchiveState } from '@snipstow/dev/faults/archiveState';
import { failEachStep } from '@snipstow/dev/faults/failEachStep';
import { createTestServices, insertItemWithImages } from '@snipstow/dev/testing';
import { unzipSync } from 'fflate';
import { exportBackup } from './exportBackup';

async function insertArchive(services) {
  const box = await insertItemWithImages(services, { name: 'Box', tagNames: ['winter'] });
  await insertItemWithImages(services, { name: 'Socks', parentId: box.id });
}

/** Rejects for a truncated zip. */
async function readArchiveAndZips(services) {
  const zips = [...services.fileStore.nodes]
    .filter(([path]) => path.endsWith('.zip'))
    .map(([, { bytes }]) => unzipSync(bytes));
  return { archive: await readArchiveState(services), zips };
}

it('leaves the archive unchanged when no step fails', async () => {
  const services = await createTestServices();
  await insertArchive(services);
  const previousState = await readArchiveState(services);

  await exportBackup(services, createProgressOptions());

  expect(await readArchiveState(services)).toEqual(previousState);
});

it('writes a complete zip or changes nothing when any one step fails', async () => {
  const violations = await failEachStep(async (services) => {
    await insertArchive(services);
    return () => exportBackup(services, createProgressOptions());
  }, readArchiveAndZips);

  expect(violations).toEqual([]);
});
