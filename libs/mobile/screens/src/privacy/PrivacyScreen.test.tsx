import { createTestServices } from '@snipstow/dev/testing';
import { pressButtons, renderSettings } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

it.each([
  ['iCloud', 'Sync uses your own iCloud'],
  ['googleDrive', 'Sync uses your own Google Drive'],
])('names the sync provider %s', async (provider, expectedTitle) => {
  const services = await createTestServices();
  services.syncStore.provider = provider;

  await pressButtons(await renderSettings(services), 'Privacy');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
