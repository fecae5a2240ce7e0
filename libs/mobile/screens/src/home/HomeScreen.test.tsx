import {
  createTestServices,
  insertItem,
  insertItemWithImages,
  relaunchServices,
} from '@snipstow/dev/testing';
import { renderApp } from '@snipstow/dev/testing/screens';
import { fireEvent, screen } from '@testing-library/react-native';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('labels a tile with its name, child count and expiry', async () => {
  const box = await insertItem(services, { name: 'Box', expiryDate: '2026-06-18' });
  await insertItem(services, { parentId: box.id });

  await renderApp(services);

  expect(
    await screen.findByRole('button', { name: 'Box, 1 item, Expires in 3 days' }),
  ).toBeOnTheScreen();
});

it('shows the placeholder when an image fails to load', async () => {
  await insertItemWithImages(services);
  await renderApp(services);

  fireEvent(await screen.findByTestId('item-image'), 'error');

  expect(screen.getByTestId('item-image-placeholder')).toBeOnTheScreen();
});

it('remembers the sort order after a relaunch', async () => {
  await insertItem(services, { name: 'Box 2' });
  await insertItem(services, { name: 'Box 10' });
  const user = await renderApp(services);
  await user.press(await screen.findByRole('button', { name: 'Sort' }));
  await user.press(await screen.findByRole('radio', { name: 'By name' }));

  screen.unmount();
  await renderApp(relaunchServices(services));

  const [firstTile] = await screen.findAllByRole('button', { name: /^Box/ });
  expect(firstTile).toHaveAccessibleName('Box 2');
});
