import { insertUnseenItem } from '@snipstow/dev/testing/expiry';
import { createTestServices } from '@snipstow/dev/testing';
import { openTab, pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

async function renderCleanup() {
  const services = await createTestServices();
  await insertUnseenItem(services, 200, { name: 'Lamp' });
  await insertUnseenItem(services, 60, { name: 'Sunscreen', expiryDate: '2026-05-31' });
  const user = await renderApp(services);
  await openTab(user, 'Cleanup');
  return user;
}

it('acceptance check 9: an expired item unseen for 60 days is the first card, with score 50', async () => {
  await renderCleanup();

  expect(screen.getByRole('heading', { name: 'Sunscreen' })).toBeOnTheScreen();
  expect(screen.getByText('Attention 50')).toBeOnTheScreen();
});

it('acceptance check 9: Keep lowers the score', async () => {
  const user = await renderCleanup();

  await pressButtons(user, 'Keep', 'Keep', 'Done');
  await openTab(user, 'Cleanup');

  expect(screen.getByRole('heading', { name: 'Sunscreen' })).toBeOnTheScreen();
  expect(screen.getByText('Attention 30')).toBeOnTheScreen();
});
