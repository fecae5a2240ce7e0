import { getCriteria, insertUnseenItem } from '@snipstow/dev/testing/expiry';
import { searchNames } from '@snipstow/dev/testing/items';
import { createTestServices, type TestServices } from '@snipstow/dev/testing';
import { setTimeZone } from '@snipstow/dev/testing/timeZone';
import { addCalendarDays, getExpiryState } from '@snipstow/domain';
import { selectNumber } from '../sql';
import { ATTENTION_SCORE } from './attentionScore';
import { bindCriteria } from './bindCriteria';

function getScore(services: TestServices, itemId: string) {
  return selectNumber(
    bindCriteria(services.database, getCriteria(services)),
    `SELECT ${ATTENTION_SCORE} FROM items WHERE id = ?`,
    [itemId],
  );
}

afterEach(() => setTimeZone(null));

describe('attention score', () => {
  it.each([
    ['is 0 for a named item seen today', 0, {}, 0],
    ['rounds a third of the unseen days down', 5, {}, 1],
    ['caps the unseen days at 40 points', 400, {}, 40],
    ['adds 30 for an expired item', 0, { expiryDate: '2026-06-14' }, 30],
    ['adds 15 for an item that expires today', 0, { expiryDate: '2026-06-15' }, 15],
    ['adds nothing for a date beyond the lead days', 0, { expiryDate: '2026-06-23' }, 0],
    ['adds 15 without a name and tags', 0, { name: '' }, 15],
    ['adds nothing for an unnamed item with a tag', 0, { name: '', tagNames: ['tools'] }, 0],
    ['adds 15 for an empty container', 0, { isContainer: true }, 15],
    ['is 100 with every term', 400, { name: '', isContainer: true, expiryDate: '2020-01-01' }, 100],
  ])('%s', async (_title, unseenDayCount, fields, expectedScore) => {
    const services = await createTestServices();
    const item = await insertUnseenItem(services, unseenDayCount, fields);

    expect(await getScore(services, item.id)).toBe(expectedScore);
  });

  it('adds nothing for a container with a child', async () => {
    const services = await createTestServices();
    const box = await insertUnseenItem(services, 0, { isContainer: true });
    await insertUnseenItem(services, 0, { parentId: box.id });

    expect(await getScore(services, box.id)).toBe(0);
  });

  it('is not negative after the clock is set backward', async () => {
    const services = await createTestServices();
    const item = await insertUnseenItem(services, 0);

    services.clock.advanceDays(-400);

    expect(await getScore(services, item.id)).toBe(0);
  });

  it.each([
    ['Pacific/Honolulu', '2026-03-01T23:30-10:00', 60, 20],
    ['Europe/Berlin', '2026-03-01T23:30+01:00', 60, 20],
    ['Europe/Berlin', '2026-10-01T00:30+02:00', 59, 19],
    ['Pacific/Auckland', '2026-09-01T23:30+12:00', 60, 20],
    ['Pacific/Auckland', '2026-03-01T00:30+13:00', 59, 19],
  ])('counts calendar days in %s since %s', async (timeZone, seenAt, dayCount, expectedScore) => {
    setTimeZone(timeZone);
    const services = await createTestServices();
    services.clock.setTime(new Date(seenAt));
    const item = await insertUnseenItem(services, 0);

    services.clock.advanceDays(dayCount);

    expect(await getScore(services, item.id)).toBe(expectedScore);
  });
});

describe('filters', () => {
  it.each(['expired', 'expiringSoon', 'none'] as const)(
    '%s agrees with getExpiryState',
    async (expiry) => {
      const services = await createTestServices();
      const { today } = getCriteria(services);
      const items = [await insertUnseenItem(services, 0)];
      for (const reminderLeadDays of [0, 7, 90]) {
        for (const dayCount of [-1, 0, 1, 7, 8, 90, 91]) {
          const fields = { expiryDate: addCalendarDays(today, dayCount), reminderLeadDays };
          items.push(
            await insertUnseenItem(services, 0, { name: `Item ${items.length}`, ...fields }),
          );
        }
      }
      const expectedItems = items.filter((item) => getExpiryState(item, today) === expiry);

      expect(await searchNames(services, '', { expiry })).toEqual(
        expectedItems.map(({ name }) => name),
      );
    },
  );

  it('needsAttention counts a day that daylight saving shortened', async () => {
    setTimeZone('Europe/Berlin');
    const services = await createTestServices();
    services.settingsStore.setState({ attentionThreshold: 20 });
    services.clock.setTime(new Date('2026-03-01T23:30+01:00'));
    await insertUnseenItem(services, 0, { name: 'Skis' });

    services.todayStore.setState({ today: addCalendarDays('2026-03-01', 60) });

    expect(await searchNames(services, '', { needsAttention: true })).toEqual(['Skis']);
  });

  it('needsAttention matches a score at or above the threshold', async () => {
    const services = await createTestServices();
    services.settingsStore.setState({ attentionThreshold: 20 });
    await insertUnseenItem(services, 59, { name: 'Below' });
    await insertUnseenItem(services, 60, { name: 'Equal' });

    expect(await searchNames(services, '', { needsAttention: true })).toEqual(['Equal']);
  });
});

it.each([
  [55, { isContainer: true }],
  [70, { isContainer: true, name: '' }],
  [70, { expiryDate: '2020-01-01' }],
])('finds an item that scores exactly the threshold %i with %j', async (threshold, fields) => {
  const services = await createTestServices();
  await insertUnseenItem(services, 400, fields);

  services.settingsStore.setState({ attentionThreshold: threshold });

  expect(await searchNames(services, '', { needsAttention: true })).toHaveLength(1);
});
