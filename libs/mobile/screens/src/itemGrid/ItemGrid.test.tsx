import { insertManyItems } from '@snipstow/dev/itemTesting';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { completeAnimations, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

/** A view gets a new props object exactly when its component renders. */
function listTileProps() {
  return screen.getAllByTestId('item-tile').map((tile) => tile.props);
}

it('renders only the toggled tile when the selection changes', async () => {
  const services = await createTestServices();
  await insertManyItems(services, await insertItem(services, { name: 'Box' }), 6);
  const user = await renderApp(services);
  await user.press(await screen.findByRole('button', { name: /^Box/ }));
  await user.longPress(await screen.findByRole('button', { name: 'Item 1' }));
  await completeAnimations();
  const previousProps = listTileProps();

  await user.press(screen.getByRole('checkbox', { name: 'Item 2' }));

  const renderedProps = listTileProps().filter((props) => !previousProps.includes(props));
  expect(renderedProps.map((props) => props.accessibilityLabel)).toEqual(['Item 2']);
});
