import { insertManyItems } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { completeAnimations, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

// The React Native preset replaces this method with a mock function.
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

let user;

beforeEach(async () => {
  const services = await createTestServices();
  await insertManyItems(services, await insertItem(services, { name: 'Box' }), 6);
  user = await renderApp(services);
  scrollTo.mockClear();
});

/** A view gets a new props object exactly when its component renders. */
function listTileProps() {
  return screen.getAllByTestId('item-tile').map((tile) => tile.props);
}

it('renders only the toggled tile when the selection changes', async () => {
  await user.press(await screen.findByRole('button', { name: /^Box/ }));
  await user.longPress(await screen.findByRole('button', { name: 'Item 1' }));
  await completeAnimations();
  const previousProps = listTileProps();

  await user.press(screen.getByRole('checkbox', { name: 'Item 2' }));

  const renderedProps = listTileProps().filter((props) => !previousProps.includes(props));
  expect(renderedProps.map((props) => props.accessibilityLabel)).toEqual(['Item 2']);
});

it('scrolls to the top when the sort order changes', async () => {
  await user.press(screen.getByRole('button', { name: /^Sort/ }));

  await user.press(await screen.findByRole('radio', { name: /name/i }));

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

it('scrolls to the top when the current tab is pressed again', async () => {
  await user.press(screen.getByRole('tab', { name: 'Archive' }));
  await completeAnimations();

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
