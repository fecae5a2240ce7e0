import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { NO_FILTERS } from '@snipstow/domain';
import { buildSql, selectValues } from '../sql';
import { listFilters } from './itemFilters';

const [filter] = listFilters({ filters: { ...NO_FILTERS, tagIds: ['winter', 'wool'] } });

it.each([
  ['condition', filter.condition],
  ['scanCondition', filter.scanCondition],
  ['buildMatchQuery', buildSql`row_id IN (${filter.buildMatchQuery([])})`],
])('requires every tag in %s', async (_description, { sql, parameters }) => {
  const services = await createTestServices();
  await insertItem(services, { name: 'Skates', tagNames: ['winter'] });
  await insertItem(services, { name: 'Scarf', tagNames: ['winter', 'wool'] });
  await insertItem(services, { name: 'Yarn', tagNames: ['wool'] });

  const names = await selectValues(
    services.database,
    `SELECT name FROM items WHERE ${sql}`,
    parameters,
  );

  expect(names).toEqual(['Scarf']);
});
