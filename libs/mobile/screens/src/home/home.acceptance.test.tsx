import { countActiveItems } from '@snipstow/database';
import { createTestServices } from '@snipstow/dev/testing';
import { renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

it('acceptance check 1: the first launch shows the empty state and holds no items', async () => {
  const services = await createTestServices();

  await renderApp(services);

  expect(
    await screen.findByText('Nothing archived yet — photograph your first box or shelf'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  expect(await countActiveItems(services.database)).toBe(0);
});
