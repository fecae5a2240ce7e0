import { listUndeletedItems, restoreZip } from '@snipstow/dev/backup/backupTesting';
import { createZip } from '@snipstow/dev/backup/zipEditing';
import { createTestServices } from '@snipstow/dev/testing';
// Users keep backups for years. Never edit a fixture: add one for each new format version.
import manifestFormat1 from './fixtures/manifestFormat1.json';

function createFormat1Zip() {
  const { photoPath, thumbPath } = manifestFormat1.items[1];
  return createZip({
    'manifest.json': JSON.stringify(manifestFormat1),
    [photoPath]: 'photo',
    [thumbPath]: 'thumbnail',
  });
}

it('restores every item field of format 1', async () => {
  const services = await createTestServices();

  await restoreZip(services, createFormat1Zip());

  expect(await listUndeletedItems(services)).toMatchObject(manifestFormat1.items);
});

it('restores the settings of format 1', async () => {
  const services = await createTestServices();

  await restoreZip(services, createFormat1Zip(), { restoresSettings: true });

  expect(services.settingsStore.getState()).toMatchObject(manifestFormat1.settings);
});
