import { listPendingNotifications } from '@snipstow/dev/testing/expiry';
import { createFakeExpiryDateInput, createTestServices, insertItem } from '@snipstow/dev/testing';
import { completeAnimations, pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** On June 15, gives "Aspirin" the expiry date June 25 with the default 7 lead days. */
async function saveExpiryDate() {
  const isInline = Platform.OS === 'ios';
  const services = await createTestServices({
    expiryDateInput: createFakeExpiryDateInput(isInline ? 'inline' : 'dialog'),
  });
  await insertItem(services, { name: 'Aspirin' });
  const user = await renderApp(services);

  await pressButtons(user, 'Aspirin', 'Edit', 'Expires, No date');
  await user.press(screen.getByRole('radio', { name: 'Exact day' }));
  fireEvent.changeText(screen.getByLabelText('Expiry date'), '2026-06-25');
  if (isInline) await pressButtons(user, 'Use Jun 25, 2026');
  await pressButtons(user, 'Save');
  return { services, user };
}

it('acceptance check 7: schedules the reminder 3 days ahead at 09:00', async () => {
  const { services } = await saveExpiryDate();

  expect(listPendingNotifications(services)).toEqual(['2026-06-18 09:00 Aspirin']);
});

it('acceptance check 7: filters the item as expiring soon from the reminder date', async () => {
  const { services, user } = await saveExpiryDate();
  await user.press(screen.getByText('Expiring soon'));

  const resultCounts = [];
  for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
    services.clock.advanceDays(1);
    await act(async () => services.appLifecycle.enterForeground());
    await completeAnimations();
    resultCounts.push(screen.queryAllByRole('button', { name: /^Aspirin/ }).length);
  }

  expect(resultCounts).toEqual([0, 0, 1]);
});
