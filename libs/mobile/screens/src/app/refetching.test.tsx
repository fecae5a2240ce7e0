import { insertUnseenItem } from '@snipstow/dev/testing/expiry';
import { createTestServices } from '@snipstow/dev/testing';
import { completeAnimations, renderApp } from '@snipstow/dev/testing/screens';
import { markItemSeen } from '@snipstow/feature-items';
import { act, screen } from '@testing-library/react-native';

let services, item, user;

beforeEach(async () => {
  services = await createTestServices();
  item = await insertUnseenItem(services, 200, { name: 'Aspirin', expiryDate: '2020-01-01' });
  user = await renderApp(services);
});

async function markSeen() {
  await act(() => markItemSeen(services, item.id));
  await completeAnimations();
}

it('does not read a grid again after an item is seen', async () => {
  const statements = [];
  services.database.setStatementHook((sql) => statements.push(sql));

  await markSeen();

  expect(statements.join('\n')).not.toContain('previewThumbPaths');
});

it('removes a seen item from the results of the attention filter', async () => {
  await user.press(await screen.findByRole('button', { name: /^Search/ }));
  await user.press(await screen.findByRole('button', { name: 'Filters' }));
  await user.press(await screen.findByRole('switch', { name: /^Needs attention/ }));
  await user.press(screen.getByRole('button', { name: 'Show items' }));
  await screen.findByRole('button', { name: /^Aspirin.*Top level/ });

  await markSeen();

  expect(screen.getByText(/^No matches/)).toBeOnTheScreen();
});
