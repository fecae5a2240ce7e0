import { pauseDatabase } from '@snipstow/dev/backup/backupTesting';
import { readManifest } from '@snipstow/dev/backup/zipEditing';
import { createTestServices, insertItemWithImages } from '@snipstow/dev/testing';
import { completeAnimations, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

let services;
let user;

async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
  await completeAnimations();
}

beforeEach(async () => {
  services = await createTestServices();
  await insertItemWithImages(services, { name: 'Mug' });
  user = await renderApp(services);
  await user.press(screen.getByRole('tab', { name: /^Settings/ }));
});

it('sends the backup to the share sheet', async () => {
  await pressButton('Export backup, Not exported yet');

  expect(screen.getByText('Snipstow-2026-06-15.zip')).toBeOnTheScreen();
  expect(readManifest(services.shareSheet.sharedFiles[0].bytes).items).toMatchObject([
    { name: 'Mug' },
  ]);
});

it('shows the date of the last export', async () => {
  await pressButton(/^Export backup/);
  await pressButton('Done');

  expect(screen.getByText('Last exported Jun 15')).toBeOnTheScreen();
});

it('records no export when the share sheet is dismissed', async () => {
  services.shareSheet.setResult('dismissed');

  await pressButton(/^Export backup/);

  expect(screen.getByRole('heading', { name: "Your backup isn't saved yet" })).toBeOnTheScreen();
  expect(services.settingsStore.getState().lastExportedAt).toBeNull();
});

it('reopens a dismissed share sheet', async () => {
  services.shareSheet.setResult('dismissed');
  await pressButton(/^Export backup/);
  services.shareSheet.setResult('shared');

  await pressButton('Save or share');

  expect(screen.getByRole('heading', { name: 'Backup exported' })).toBeOnTheScreen();
});

it('shows progress while it runs', async () => {
  await completeAnimations();
  pauseDatabase(services);

  await pressButton(/^Export backup/);

  expect(screen.getByRole('progressbar', { name: 'Packing your backup' })).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  await completeAnimations();
  const resumeDatabase = pauseDatabase(services);
  await pressButton(/^Export backup/);

  await pressButton('Cancel');
  resumeDatabase();

  expect(await screen.findByText('Export cancelled')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

it('says how much space is missing', async () => {
  services.fileStore.setFreeByteCount(0);

  await pressButton(/^Export backup/);

  expect(screen.getByText(/Free up \d+ KB, then try again/)).toBeOnTheScreen();
});

it('exports on Try again after a failure', async () => {
  services.fileStore.setFreeByteCount(0);
  await pressButton(/^Export backup/);
  services.fileStore.setFreeByteCount(1_000_000);

  await pressButton('Try again');

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});
