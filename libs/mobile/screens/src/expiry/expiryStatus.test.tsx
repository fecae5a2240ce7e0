import { insertUnseenItem } from '@snipstow/dev/testing/expiry';
import { createTestServices, type TestServices } from '@snipstow/dev/testing';
import { advanceTimers, pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { screen, within } from '@testing-library/react-native';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await insertUnseenItem(services, 90, { name: 'Sunscreen', expiryDate: '2026-05-31' });
  await insertUnseenItem(services, 0, { name: 'Milk', expiryDate: '2026-06-15' });
  await insertUnseenItem(services, 0, { name: 'Aspirin', expiryDate: '2026-06-18' });
  await insertUnseenItem(services, 0, { name: 'Honey', expiryDate: '2028-02-29' });
  await insertUnseenItem(services, 0, { name: 'Lamp' });
});

function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

function listStatuses() {
  return ['Sunscreen', 'Milk', 'Aspirin', 'Honey'].map((name) => {
    const button = screen.getByRole('button', { name: new RegExp(`^${name}`) });
    return within(button).queryByText(/^(Expired|Today|\d+ days?)$/)?.props.children;
  });
}

it('shows the status in words on tiles', async () => {
  await renderApp(services);

  expect(listStatuses()).toEqual(['Expired', 'Today', '3 days', undefined]);
});

it('shows the status in words in search results', async () => {
  const user = await renderApp(services);

  await pressButtons(user, 'Search 5 items');

  expect(listStatuses()).toEqual(['Expired', 'Today', '3 days', undefined]);
});

it.each([
  [/^Sunscreen/, 'Expired May 31, 2026'],
  [/^Aspirin/, 'Expires in 3 days'],
  [/^Honey/, 'Expires Feb 29, 2028'],
])('shows the status of %s in Item Detail', async (name, expectedText) => {
  const user = await renderApp(services);

  await pressButtons(user, name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Expired', 'checkbox', ['Sunscreen']],
  ['Expiring soon', 'checkbox', ['Aspirin', 'Milk']],
  ['No expiry date', 'checkbox', ['Lamp']],
  ['Needs attention', 'switch', ['Sunscreen']],
])('filters by "%s"', async (filterName, role, expectedNames) => {
  const user = await renderApp(services);

  await pressButtons(user, 'Filters');
  await user.press(screen.getByRole(role, { name: new RegExp(`^${filterName}`) }));
  await pressButtons(user, 'Show items');

  expect(listTexts(/^(Sunscreen|Milk|Aspirin|Honey|Lamp)$/)).toEqual(expectedNames);
});

it('turns an item that expires today to expired at midnight', async () => {
  services.clock.setTime(new Date('2026-06-15T23:59:55'));
  await renderApp(services);
  expect(screen.getByRole('button', { name: 'Milk, Expires today' })).toBeOnTheScreen();

  services.clock.advanceTime(5000);
  await advanceTimers(5000);

  expect(screen.getByRole('button', { name: 'Milk, Expired Jun 15, 2026' })).toBeOnTheScreen();
});
