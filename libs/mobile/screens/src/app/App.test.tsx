import { createTestServices, insertItem, insertItemWithImages } from '@snipstow/dev/testing';
import { renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await insertItem(services, { name: 'Mug' });
});

it.each([
  ['the database fails to open', 'user_version'],
  ['a read fails', 'previewThumbPaths'],
])('shows the archive after a retry when %s', async (_description, failingSql) => {
  services.database.setStatementHook((sql) => {
    if (sql.includes(failingSql)) throw new Error('disk I/O error');
  });
  const user = await renderApp(services);

  services.database.setStatementHook(null);
  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Mug' })).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer release', async () => {
  await services.database.execute('PRAGMA user_version = 999');

  await renderApp(services);

  expect(await screen.findByText(/Update the app to open it/)).toBeOnTheScreen();
});

it('offers a restart after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await insertItemWithImages(services);
  const getUri = jest.spyOn(services.fileStore, 'getUri').mockImplementation(() => {
    throw new Error('getUri failed');
  });
  const user = await renderApp(services);
  const restartButton = await screen.findByRole('button', { name: 'Restart' });

  getUri.mockRestore();
  await user.press(restartButton);

  expect(await screen.findByRole('button', { name: 'Mug' })).toBeOnTheScreen();
});
