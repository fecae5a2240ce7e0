import { exportZip, pauseDatabase } from '@snipstow/dev/backup/backupTesting';
import {
  changeFirstItem,
  changeManifest,
  createZip,
  removeEntries,
} from '@snipstow/dev/backup/zipEditing';
import { listChildNames } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem, insertItemWithImages } from '@snipstow/dev/testing';
import { pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { listImagePaths } from '@snipstow/domain';
import { deleteItems } from '@snipstow/feature-items';
import { screen } from '@testing-library/react-native';

let aspirin;
let source;
let zipBytes;
let services;
let user;

async function pickFile(bytes) {
  services.documentPicker.enqueueFile(bytes);
  await pressButtons(user, 'Restore from backup');
}

beforeEach(async () => {
  source = await createTestServices();
  aspirin = await insertItemWithImages(source, {
    name: 'Aspirin',
    tagNames: ['medicine'],
    expiryDate: '2026-06-25',
  });
  await insertItem(source, { name: 'Box' });
  source.settingsStore.setState({ attentionThreshold: 45 });
  zipBytes = await exportZip(source);
});

describe('on first launch', () => {
  beforeEach(async () => {
    services = await createTestServices();
    user = await renderApp(services);
  });

  it('shows what the backup holds before it changes anything', async () => {
    await pickFile(zipBytes);

    expect(screen.getByRole('heading', { name: 'Backup from Jun 15, 2026' })).toBeOnTheScreen();
    expect(screen.getByText('2 items · 1 photo · 1 tag')).toBeOnTheScreen();
    expect(await listChildNames(services, null)).toEqual([]);
  });

  it('shows the restored items in the archive', async () => {
    await pickFile(zipBytes);

    await pressButtons(user, 'Restore');
    await pressButtons(user, 'Done');

    expect(screen.getByRole('button', { name: /^Aspirin/ })).toBeOnTheScreen();
  });

  it('applies the settings of the backup', async () => {
    await pickFile(zipBytes);

    await pressButtons(user, 'Restore');

    expect(services.settingsStore.getState().attentionThreshold).toBe(45);
  });

  it('schedules the reminders of the restored items', async () => {
    await pickFile(zipBytes);

    await pressButtons(user, 'Restore');

    expect(services.notificationScheduler.listPending()).toMatchObject([
      { fireAt: new Date(2026, 5, 18, 9).getTime() },
    ]);
  });

  it('gives the count of items whose photo is missing', async () => {
    await pickFile(removeEntries(zipBytes, listImagePaths(aspirin)));

    await pressButtons(user, 'Restore');

    expect(screen.getByText(/^1 item came back without its photo/)).toBeOnTheScreen();
  });

  it('closes the sheet when the file picker is cancelled', async () => {
    await pressButtons(user, 'Restore from backup');

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  it('deletes the extracted files when the preview is cancelled', async () => {
    await pickFile(zipBytes);

    await pressButtons(user, 'Cancel');

    expect(services.fileStore.listFilePaths('/cache')).toEqual([]);
  });

  it('restores nothing when it is cancelled while running', async () => {
    await pickFile(zipBytes);
    const resumeDatabase = pauseDatabase(services);
    await pressButtons(user, 'Restore');

    await pressButtons(user, 'Cancel');
    resumeDatabase();

    expect(await screen.findByText('Restore cancelled. Nothing was changed.')).toBeOnTheScreen();
    expect(await listChildNames(services, null)).toEqual([]);
  });

  it.each([
    [/incomplete, damaged/, () => zipBytes.slice(0, 200)],
    [/isn't a Snipstow backup/, () => createZip({ 'notes.txt': 'milk' })],
    [/newer version of Snipstow/, () => changeManifest(zipBytes, { formatVersion: 2 })],
    [/images folder/, () => changeFirstItem(zipBytes, { photoPath: '../a.jpg' })],
    [/up to 100,000 items/, () => changeManifest(zipBytes, { items: Array(100_001).fill({}) })],
    [/at items\[0\]\.expiryDate/, () => changeFirstItem(zipBytes, { expiryDate: 'soon' })],
  ])('names the cause of a refusal: %s', async (expectedMessage, createBadZip) => {
    await pickFile(createBadZip());

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says how much space is missing', async () => {
    services.fileStore.setFreeByteCount(zipBytes.length);

    await pickFile(zipBytes);

    expect(screen.getByText(/Free up \d+ KB/)).toBeOnTheScreen();
  });

  it('opens another file after a refusal', async () => {
    await pickFile(zipBytes.slice(0, 200));
    services.documentPicker.enqueueFile(zipBytes);

    await pressButtons(user, 'Choose a file');

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });
});

describe('in Settings, after an item and a setting changed', () => {
  beforeEach(async () => {
    services = source;
    await deleteItems(services, [aspirin.id], 'includeChildren');
    services.settingsStore.setState({ attentionThreshold: 80 });
    user = await renderApp(services);
    await user.press(screen.getByRole('tab', { name: /^Settings/ }));
    await pickFile(zipBytes);
  });

  it('leaves the deleted item deleted by default', async () => {
    await pressButtons(user, 'Restore');

    expect(await listChildNames(services, null)).toEqual(['Box']);
  });

  it('brings the deleted item back on request', async () => {
    await user.press(screen.getByRole('switch', { name: 'Bring back deleted items, Aspirin' }));

    await pressButtons(user, 'Restore');

    expect(screen.getByRole('heading', { name: '1 item restored' })).toBeOnTheScreen();
    expect(await listChildNames(services, null)).toEqual(['Aspirin', 'Box']);
  });

  it('keeps the current settings by default', async () => {
    await pressButtons(user, 'Restore');

    expect(services.settingsStore.getState().attentionThreshold).toBe(80);
  });
});
