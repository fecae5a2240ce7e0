import { findItem } from '@snipstow/database';
import { listPendingNotifications } from '@snipstow/dev/testing/expiry';
import {
  createFakeExpiryDateInput,
  createTestServices,
  insertItem,
  type TestServices,
} from '@snipstow/dev/testing';
import { pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import type { Item } from '@snipstow/domain';
import { createReminderReconciler } from '@snipstow/feature-reminders';
import { fireEvent, screen } from '@testing-library/react-native';

let services: TestServices;
let item: Item;

beforeEach(async () => {
  services = await createTestServices({ expiryDateInput: createFakeExpiryDateInput('dialog') });
  item = await insertItem(services, { name: 'Aspirin', expiryDate: '2026-12-31' });
});

async function openForm() {
  const user = await renderApp(services);
  await pressButtons(user, /^Aspirin/, 'Edit');
  return user;
}

function getRadio(name: string) {
  return screen.getByRole('radio', { name });
}

function readStoredItem() {
  return findItem(services.database, item.id);
}

describe('the expiry date', () => {
  it.each([
    ['February', '2028'],
    ['2028', 'February'],
  ])('is the last day of the month after tapping %s and %s', async (firstName, secondName) => {
    const user = await openForm();
    await pressButtons(user, /^Expires, /);

    await user.press(getRadio(firstName));
    await user.press(getRadio(secondName));
    await pressButtons(user, 'Save');

    expect(await readStoredItem()).toMatchObject({ expiryDate: '2028-02-29' });
  });

  it('can be removed, which cancels the reminder', async () => {
    const user = await openForm();

    await pressButtons(user, /^Expires, /, 'Remove date', 'Save');

    expect(await readStoredItem()).toMatchObject({ expiryDate: null });
    expect(listPendingNotifications(services)).toEqual([]);
  });

  it('returns to month and year when the system dialog is dismissed', async () => {
    const user = await openForm();
    await pressButtons(user, /^Expires, /);
    await user.press(getRadio('Exact day'));

    fireEvent(screen.getByLabelText('Expiry date'), 'dismiss');

    expect(getRadio('Month and year')).toBeChecked();
  });
});

describe('the lead days', () => {
  it('show the resulting reminder time', async () => {
    const user = await openForm();

    await pressButtons(user, 'More days before');

    expect(screen.getByText(/^Dec 23 at 9:00\sAM$/)).toBeOnTheScreen();
  });

  it('are saved from a quick choice', async () => {
    const user = await openForm();

    await user.press(getRadio('30 days before'));
    await pressButtons(user, 'Save');

    expect(listPendingNotifications(services)).toEqual(['2026-12-01 09:00 Aspirin']);
  });

  it.each([
    ['On the day', 'Fewer days before'],
    ['90 days before', 'More days before'],
  ])('stop at "%s"', async (choiceName, buttonName) => {
    const user = await openForm();

    await user.press(getRadio(choiceName));

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  it('show the date of a reminder that has already fired', async () => {
    await createReminderReconciler(services)();
    services.clock.setTime(new Date('2026-12-26T12:00'));

    await openForm();

    expect(screen.getByText('Reminded Dec 24')).toBeOnTheScreen();
  });

  it('promise no reminder while notifications are denied', async () => {
    services.notificationScheduler.setPermission('denied');

    await openForm();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

it.each([
  ['the permission is revoked', () => services.notificationScheduler.setPermission('denied')],
  [
    'the scheduler fails',
    () =>
      jest
        .spyOn(services.notificationScheduler, 'scheduleNotification')
        .mockRejectedValue(new Error('scheduler unavailable')),
  ],
])('saves the item and closes the form when %s', async (_title, injectFailure) => {
  const user = await openForm();
  injectFailure();

  await pressButtons(user, 'More days before', 'Save');

  expect(await readStoredItem()).toMatchObject({ reminderLeadDays: 8 });
  expect(screen.getByRole('heading', { name: 'Archive' })).toBeOnTheScreen();
});
