import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

it('states the limit for a pasted text that is too long', async () => {
  const services = await createTestServices();
  await insertItem(services, { name: 'Drawer' });
  const user = await renderApp(services);
  await pressButtons(user, /^Drawer/, 'Move');

  await user.paste(await screen.findByLabelText('Find a container'), 'drawer '.repeat(100));

  expect(await screen.findByText(/^Too long to search/)).toBeOnTheScreen();
});
