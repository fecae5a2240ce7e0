import { insertNestedItems } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

it('acceptance check 8: a tag prefix lists the item with its path', async () => {
  const services = await createTestServices();
  const [, drawer] = await insertNestedItems(services, ['Desk', 'Drawer']);
  await insertItem(services, { name: 'Charger', parentId: drawer.id, tagNames: ['cables'] });
  const user = await renderApp(services);

  await user.press(await screen.findByRole('button', { name: 'Search 3 items' }));
  await user.type(await screen.findByLabelText('Name, tag or note'), 'cab');

  const result = await screen.findByRole('button', { name: /^Charger,/ });
  expect(result).toHaveTextContent(/Desk › Drawer/);
});
