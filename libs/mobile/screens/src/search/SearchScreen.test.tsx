import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

let user;

beforeEach(async () => {
  const services = await createTestServices();
  const { id: parentId } = await insertItem(services, { name: 'Desk' });
  await insertItem(services, { name: 'Charger', parentId, tagNames: ['cables', 'travel'] });
  await insertItem(services, { name: 'Passport', parentId, tagNames: ['travel'] });
  user = await renderApp(services);
});

it('states the limit for a pasted text that is too long', async () => {
  await pressButtons(user, 'Search 3 items');

  await user.paste(await screen.findByLabelText('Name, tag or note'), 'charger '.repeat(100));

  expect(
    await screen.findByText('Too long to search — use up to 500 characters.'),
  ).toBeOnTheScreen();
});

it('leads from no matches to the grid of everything', async () => {
  await pressButtons(user, 'Search 3 items');
  await user.paste(await screen.findByLabelText('Name, tag or note'), 'zebra');
  await screen.findByText('No matches — try a tag or browse by picture.');

  await pressButtons(user, 'Browse everything');

  expect(await screen.findAllByTestId('item-tile')).toHaveLength(3);
});

it('filters by a tag chip on Home', async () => {
  await user.press(await screen.findByRole('checkbox', { name: 'cables' }));

  expect(await screen.findByRole('button', { name: /, Desk$/ })).toHaveAccessibleName(
    'Charger, Desk',
  );
});

it('requires every tag that is chosen in the filter sheet', async () => {
  await pressButtons(user, 'Filters');
  await user.press(screen.getByRole('checkbox', { name: 'travel' }));
  await user.press(screen.getByRole('checkbox', { name: 'cables' }));

  await pressButtons(user, 'Show items');

  expect(await screen.findByRole('button', { name: /, Desk$/ })).toHaveAccessibleName(
    'Charger, Desk',
  );
});

it('selects only the results with Select all', async () => {
  await user.press(await screen.findByRole('checkbox', { name: 'travel' }));
  await user.longPress(await screen.findByRole('button', { name: 'Charger, Desk' }));

  await pressButtons(user, 'Select all');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});
