import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { renderApp } from '@snipstow/dev/testing/screens';

it.each([
  ['the attention badge', /count\(\*\).*repair_reason/s],
  ['reminder planning', /WITH upcoming/],
  ['file cleanup', /photo_path, thumb_path/],
])('reads the first page of Home before %s scans the archive', async (_task, sqlPattern) => {
  const services = await createTestServices();
  await insertItem(services, { name: 'Box' });
  const statements = [];
  services.database.setStatementHook((sql) => statements.push(sql));

  await renderApp(services);

  const scanIndex = statements.findIndex((sql) => sqlPattern.test(sql));
  const firstPageIndex = statements.findIndex((sql) => sql.includes('previewThumbPaths'));
  expect(firstPageIndex).not.toBe(-1);
  expect(firstPageIndex).toBeLessThan(scanIndex);
});
