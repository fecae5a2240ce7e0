import { createI18n } from '@snipstow/core';
import { getNotificationContent } from './notificationContent';

const { t } = createI18n();

function createReminder(itemName: string, expiryDate = '2026-06-25') {
  return { itemId: `id of ${itemName}`, itemName, expiryDate, leadDays: 7, fireDate: '2026-06-18' };
}

it.each([
  ['2026-06-25', 'Expires in 7 days'],
  ['2026-06-19', 'Expires tomorrow'],
  ['2026-06-18', 'Expires today'],
  ['2026-06-17', 'Expired yesterday'],
  ['2026-06-08', 'Expired 10 days ago'],
])('describes %s as of the fire date', (expiryDate, body) => {
  const content = getNotificationContent(t, [createReminder('Aspirin', expiryDate)]);

  expect(content).toEqual({ title: 'Aspirin', body, itemId: 'id of Aspirin' });
});

it.each([
  [['A', ''], 'A, Untitled'],
  [['A', 'B', 'C'], 'A, B, C'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more'],
  [['{{count}}', '$t(common.save)', '<b>&', 'D'], '{{count}}, $t(common.save), <b>& and 1 more'],
])('lists the names %j and targets no single item', (names, body) => {
  const reminders = names.map((name) => createReminder(name));

  expect(getNotificationContent(t, reminders)).toEqual({
    title: `Check the dates on ${names.length} items`,
    body,
    itemId: null,
  });
});
