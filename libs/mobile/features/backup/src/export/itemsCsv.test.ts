import { exportZip } from '@snipstow/dev/backup/backupTesting';
import { readEntryText } from '@snipstow/dev/backup/zipEditing';
import { insertNestedItems } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem, insertItemWithImages } from '@snipstow/dev/testing';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

async function exportRows(services) {
  const csvText = readEntryText(await exportZip(services), 'items.csv');
  return Papa.parse(csvText, { header: true, skipEmptyLines: true }).data;
}

it('starts with a UTF-8 byte order mark', async () => {
  const files = unzipSync(await exportZip(await createTestServices()));

  expect([...files['items.csv'].subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('writes the fields of an item under their headers', async () => {
  const services = await createTestServices();
  const [, bag] = await insertNestedItems(services, ['Étagère', '']);
  const sunscreen = await insertItemWithImages(services, {
    parentId: bag.id,
    name: 'Sunscreen',
    note: 'SPF 50, "sport"\nHalf full',
    tagNames: ['summer', 'beach'],
    isContainer: false,
    expiryDate: '2026-08-31',
  });

  expect((await exportRows(services)).at(-1)).toEqual({
    Name: 'Sunscreen',
    Location: 'Étagère › Untitled',
    Tags: 'summer, beach',
    Note: 'SPF 50, "sport"\nHalf full',
    'Expiry date': '2026-08-31',
    Container: 'No',
    Status: 'Active',
    Added: '2026-06-15',
    'Last seen': '2026-06-15',
    Photo: sunscreen.photoPath,
  });
});

it.each([
  '=1+1',
  '=A1\nsecond line',
  '+49 cable',
  '- socks',
  '@home',
  '007',
  '1/2',
  '1E5',
  '50%',
  '4111111111111111',
  '3-4',
  '5 pm',
  'TRUE',
  'May 5',
  'December 2024',
])('marks %j as text in every column that users write', async (text) => {
  const services = await createTestServices();
  const box = await insertItem(services, { name: text });
  await insertItem(services, { parentId: box.id, name: text, note: text, tagNames: [text] });

  const { Name, Location, Tags, Note } = (await exportRows(services)).at(-1);

  expect([Name, Location, Tags, Note]).toEqual(Array(4).fill(`'${text}`));
});

it.each(['Box 1', 'USB-C', '3.5mm', 'May', 'Marbles 2', 'a=b', 'E27', '收纳箱'])(
  'writes the name %j unchanged',
  async (name) => {
    const services = await createTestServices();
    await insertItem(services, { name });

    expect(await exportRows(services)).toMatchObject([{ Name: name }]);
  },
);
