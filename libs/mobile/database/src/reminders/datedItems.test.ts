import { getCriteria } from '@snipstow/dev/testing/expiry';
import { createTestServices, insertItem, type TestServices } from '@snipstow/dev/testing';
import { discardItem } from '@snipstow/feature-items';
import { countDatedItems, listDatedItems } from './datedItems';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await insertItem(services, { name: 'Undated' });
  await insertItem(services, { name: 'Later', expiryDate: '2026-06-20', reminderLeadDays: 0 });
  await insertItem(services, { name: 'Soon', expiryDate: '2026-08-31', reminderLeadDays: 90 });
  await insertItem(services, { name: 'Today', expiryDate: '2026-06-15' });
  await insertItem(services, { name: 'Expired', expiryDate: '2026-06-14' });
  const discardedItem = await insertItem(services, { expiryDate: '2026-06-01' });
  await discardItem(services, discardedItem.id, 'includeChildren');
});

it.each([
  [{ offset: 0, limit: 10 }, ['Expired', 'Today', 'Soon', 'Later']],
  [{ offset: 1, limit: 2 }, ['Today', 'Soon']],
])('lists page %j by state, then by date', async (page, expectedNames) => {
  const items = await listDatedItems(services.database, getCriteria(services), page);

  expect(items.map((item) => item.name)).toEqual(expectedNames);
});

it('counts the active items in each state', async () => {
  const counts = await countDatedItems(services.database, getCriteria(services));

  expect(counts).toEqual({ expired: 1, expiringSoon: 2, valid: 1 });
});
