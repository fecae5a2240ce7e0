import { pauseDatabase } from '@snipstow/dev/backup/backupTesting';
import { readManifest } from '@snipstow/dev/backup/zipEditing';
import { createTestServices, insertItemWithImages } from '@snipstow/dev/testing';
import { completeAnimations, pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

let services;
let user;

beforeEach(async () => {
  services = await createTestServices();
  await insertItemWithImages(services, { name: 'Mug' });
  user = await renderApp(services);
  await user.press(screen.getByRole('tab', { name: /^Settings/ }));
});

it('sends the backup to the share sheet', async () => {
  await pressButtons(user, 'Export backup, Not exported yet');

  expect(screen.getByText('Snipstow-2026-06-15.zip')).toBeOnTheScreen();
  expect(readManifest(services.shareSheet.sharedFiles[0].bytes).items).toMatchObject([
    { name: 'Mug' },
  ]);
});

it('shows the date of the last export', async () => {
  await pressButtons(user, /^Export backup/);
  await pressButtons(user, 'Done');

  expect(screen.getByText('Last exported Jun 15')).toBeOnTheScreen();
});

it('records no export when the share sheet is dismissed', async () => {
  services.shareSheet.setResult('dismissed');

  await pressButtons(user, /^Export backup/);

  expect(screen.getByRole('heading', { name: "Your backup isn't saved yet" })).toBeOnTheScreen();
  expect(services.settingsStore.getState().lastExportedAt).toBeNull();
});

it('reopens a dismissed share sheet', async () => {
  services.shareSheet.setResult('dismissed');
  await pressButtons(user, /^Export backup/);
  services.shareSheet.setResult('shared');

  await pressButtons(user, 'Save or share');

  expect(screen.getByRole('heading', { name: 'Backup exported' })).toBeOnTheScreen();
});

it('shows progress while it runs', async () => {
  await completeAnimations();
  pauseDatabase(services);

  await pressButtons(user, /^Export backup/);

  expect(screen.getByRole('progressbar', { name: 'Packing your backup' })).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  await completeAnimations();
  const resumeDatabase = pauseDatabase(services);
  await pressButtons(user, /^Export backup/);

  await pressButtons(user, 'Cancel');
  resumeDatabase();

  expect(await screen.findByText('Export cancelled')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

it('says how much space is missing', async () => {
  services.fileStore.setFreeByteCount(0);

  await pressButtons(user, /^Export backup/);

  expect(screen.getByText(/Free up \d+ KB, then try again/)).toBeOnTheScreen();
});

it('exports on Try again after a failure', async () => {
  services.fileStore.setFreeByteCount(0);
  await pressButtons(user, /^Export backup/);
  services.fileStore.setFreeByteCount(1_000_000);

  await pressButtons(user, 'Try again');

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});
