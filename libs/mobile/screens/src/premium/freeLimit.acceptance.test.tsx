import { countActiveItems } from '@snipstow/database';
import { createTestServices } from '@snipstow/dev/testing';
import { fillArchive } from '@snipstow/dev/testing/items';
import { pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

it('acceptance check 10: at 200 free items, "+" shows the upgrade prompt and creates nothing', async () => {
  const services = await createTestServices();
  await fillArchive(services, 200);
  const user = await renderApp(services);

  await pressButtons(user, 'Add item');

  expect(screen.getByRole('heading', { name: "You've reached 200 items" })).toBeOnTheScreen();
  expect(await countActiveItems(services.database)).toBe(200);
});
