import { createFakeCloud, createFakeSyncStore, type FakeCloud } from '@snipstow/dev/fakeSyncStore';
import { createMemoryFileStore } from '@snipstow/dev/memoryFileStore';
import { activateSync } from '@snipstow/dev/sync/syncTesting';
import { createTestServices, insertItemWithImages } from '@snipstow/dev/testing';
import { renderApp } from '@snipstow/dev/testing/screens';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

async function createSyncingDevice(cloud: FakeCloud) {
  const fileStore = createMemoryFileStore();
  const provider = Platform.OS === 'ios' ? 'iCloud' : 'googleDrive';
  const syncStore = createFakeSyncStore(cloud, fileStore, provider);
  const services = await createTestServices({ cloud, fileStore, syncStore });
  activateSync(services);
  return services;
}

it('acceptance check 11: an offline edit reaches another device after reconnecting', async () => {
  const cloud = createFakeCloud();
  const services = await createSyncingDevice(cloud);
  await insertItemWithImages(services, { name: 'Box' });
  const user = await renderApp(services);

  services.syncStore.setMode('offline');
  await act(async () => services.networkMonitor.setConnected(false));
  await user.press(await screen.findByRole('button', { name: /^Box/ }));
  await user.press(await screen.findByRole('button', { name: 'Edit' }));
  await user.paste(await screen.findByLabelText('Name'), 'Crate');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));
  expect(await screen.findByText('Offline — will sync')).toBeOnTheScreen();

  services.syncStore.setMode('succeed');
  await act(async () => services.networkMonitor.setConnected(true));
  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();

  screen.unmount();
  await renderApp(await createSyncingDevice(cloud));
  expect(await screen.findByRole('button', { name: /^Crate/ })).toBeOnTheScreen();
});
