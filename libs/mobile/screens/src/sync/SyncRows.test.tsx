import { eraseFakeAccount, getFakeAccount, putFakeRecord } from '@snipstow/dev/fakeSyncStore';
import { activateSync, listCalledMethods, syncDevices } from '@snipstow/dev/sync/syncTesting';
import { createTestServices, grantPremium, insertItemWithImages } from '@snipstow/dev/testing';
import {
  advanceTimers,
  completeAnimations,
  pressButtons,
  renderApp,
  renderSettings,
} from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

async function createSyncingDevice() {
  const services = await createTestServices();
  await insertItemWithImages(services);
  activateSync(services);
  return services;
}

async function createDeviceWithChangedAccount() {
  const services = await createSyncingDevice();
  await syncDevices(services);
  services.syncStore.setAccountId('second');
  return services;
}

function getSyncSwitch() {
  return screen.getByRole('switch', { name: /^Sync with/ });
}

it('offers Premium instead of the toggle on the free tier', async () => {
  const user = await renderSettings(await createTestServices());

  await pressButtons(user, /^Sync with iCloud, Premium, iPhones sync with iPhones/);

  expect(await screen.findByRole('button', { name: /^Get Premium/ })).toBeOnTheScreen();
});

it.each([
  ['iCloud', false],
  ['googleDrive', true],
] as const)('turns sync on with %s, asking for consent: %s', async (provider, asksForConsent) => {
  const services = await createTestServices();
  services.syncStore.provider = provider;
  grantPremium(services);
  const user = await renderSettings(services);

  await user.press(getSyncSwitch());

  await screen.findByText('Synced just now');
  expect(listCalledMethods(services).includes('signIn')).toBe(asksForConsent);
});

it('updates the time since the last sync', async () => {
  const services = await createSyncingDevice();
  await renderSettings(services);

  services.clock.advanceTime(120_000);
  await advanceTimers(15_000);

  expect(screen.getByText('Synced 2 min ago')).toBeOnTheScreen();
});

it.each([
  ['hang', 'Syncing…'],
  ['hangAfterWrite', 'Uploading 0 of 1'],
  ['offline', '1 change is waiting'],
  ['refuse', 'iCloud refused to sync'],
  ['quotaExceeded', 'iCloud storage is full'],
] as const)('in mode %s, shows "%s"', async (mode, expectedText) => {
  const services = await createSyncingDevice();
  services.syncStore.setMode(mode);

  await renderSettings(services);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('asks for an update after pulling a newer format', async () => {
  const services = await createSyncingDevice();
  putFakeRecord(getFakeAccount(services.cloud), 'future', { formatVersion: 2 });

  await renderSettings(services);

  expect(await screen.findByText('Update Snipstow to keep syncing')).toBeOnTheScreen();
});

it('syncs on "Sync now"', async () => {
  const services = await createSyncingDevice();
  const user = await renderSettings(services);
  services.syncStore.calls.length = 0;

  await pressButtons(user, /^Sync now/);

  expect(listCalledMethods(services)).toContain('pull');
});

it('syncs after the user signs in', async () => {
  const services = await createSyncingDevice();
  services.syncStore.setMode('signedOut');
  const user = await renderSettings(services);
  await screen.findByText('Cloud account not signed in');

  await pressButtons(user, /^Sign in to iCloud/);

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

it('announces a changed account outside Settings', async () => {
  await renderApp(await createDeviceWithChangedAccount());

  expect(await screen.findByText(/^Your iCloud account changed/)).toBeOnTheScreen();
});

it('turns sync off when the user declines the changed account', async () => {
  const services = await createDeviceWithChangedAccount();
  const user = await renderSettings(services);

  await pressButtons(user, 'Turn sync off');
  await completeAnimations();

  expect(getSyncSwitch()).not.toBeChecked();
  expect(getFakeAccount(services.cloud, 'second').entriesById).toEqual({});
});

it('reopens a postponed prompt', async () => {
  const user = await renderSettings(await createDeviceWithChangedAccount());

  await pressButtons(user, 'Not now', /^Choose what happens next/, 'Sync with this account');

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

it('uploads the archive again when the user accepts after an erasure', async () => {
  const services = await createSyncingDevice();
  const account = getFakeAccount(services.cloud);
  await syncDevices(services);
  eraseFakeAccount(account);
  const user = await renderSettings(services);

  await pressButtons(user, 'Upload again');

  await screen.findByText('Synced just now');
  expect(Object.keys(account.entriesById)).toHaveLength(1);
});

describe('a skipped record', () => {
  async function openReport() {
    const services = await createSyncingDevice();
    putFakeRecord(getFakeAccount(services.cloud), 'bad', { id: 'bad', name: 'Tent' });
    const user = await renderSettings(services);
    await pressButtons(user, /^1 change was skipped/);
    return user;
  }

  it('is listed with its name and the reason', async () => {
    await openReport();

    expect(await screen.findByText('Tent')).toBeOnTheScreen();
    expect(screen.getByText("Its data couldn't be read")).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    const user = await openReport();

    await pressButtons(user, 'Dismiss unreadable changes');
    await completeAnimations();

    expect(screen.queryByText('1 change was skipped')).toBeNull();
  });
});
