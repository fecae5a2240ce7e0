import { createProgressOptions, exportZip, openZip } from '@snipstow/dev/backup/backupTesting';
import { createTestServices } from '@snipstow/dev/testing';
import { deleteStaleBackupFiles } from './backupStorage';
import { exportBackup, shareBackup } from './export/exportBackup';

it('deletes the files of an interrupted restore', async () => {
  const services = await createTestServices();
  await openZip(services, await exportZip(await createTestServices()));

  await deleteStaleBackupFiles(services);

  expect(services.fileStore.listFilePaths('/cache')).toEqual([]);
});

it.each([
  { elapsedHours: 23, isKept: true },
  { elapsedHours: 25, isKept: false },
])('keeps a zip shared $elapsedHours hours ago: $isKept', async ({ elapsedHours, isKept }) => {
  const services = await createTestServices();
  const backup = await exportBackup(services, createProgressOptions());
  await shareBackup(services, backup);
  services.clock.advanceTime(elapsedHours * 3_600_000);

  await deleteStaleBackupFiles(services);

  expect(await services.fileStore.hasPath(backup.zipPath)).toBe(isKept);
});
