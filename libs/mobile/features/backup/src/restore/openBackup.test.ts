import {
  exportZip,
  listUndeletedItems,
  openZip,
  readDeviceState,
  readImageFiles,
  restoreZip,
} from '@snipstow/dev/backup/backupTesting';
import {
  changeFirstItem,
  changeManifest,
  createZip,
  readEntryText,
  readManifest,
  removeEntries,
  rezipInDirectory,
  setEntry,
} from '@snipstow/dev/backup/zipEditing';
import { createTestServices, insertItemWithImages } from '@snipstow/dev/testing';

let source;
let zipBytes;

beforeAll(async () => {
  source = await createTestServices();
  await insertItemWithImages(source, { name: 'Étagère', note: 'Top\nshelf' });
  zipBytes = await exportZip(source);
});

function rewriteManifest(convertText) {
  return setEntry(zipBytes, 'manifest.json', convertText(readEntryText(zipBytes, 'manifest.json')));
}

it.each([
  ['a wrapping directory and __MACOSX entries', () => rezipInDirectory(zipBytes, 'Snipstow 2')],
  ['two wrapping directories', () => rezipInDirectory(zipBytes, 'Téléchargements/Snipstow')],
  ['no items.csv', () => removeEntries(zipBytes, ['items.csv'])],
  ['a byte order mark', () => rewriteManifest((text) => `\uFEFF${text}`)],
  ['CRLF line endings', () => rewriteManifest((text) => text.replaceAll('\n', '\r\n'))],
  [
    'tab indentation',
    () => rewriteManifest((text) => JSON.stringify(JSON.parse(text), null, '\t')),
  ],
  ['unknown fields', () => changeFirstItem(zipBytes, { color: 'red', deletedAt: 1 })],
])('restores a backup with %s', async (_description, createVariant) => {
  const target = await createTestServices();

  await restoreZip(target, createVariant());

  expect(await listUndeletedItems(target)).toEqual(await listUndeletedItems(source));
  expect(readImageFiles(target)).toEqual(readImageFiles(source));
});

describe.each([
  ['a truncated zip', 'zipCorrupt', () => zipBytes.slice(0, -100)],
  ['a backslash separator', 'zipBackslashPath', () => setEntry(zipBytes, 'images\\a.jpg', 'x')],
  ['an empty file', 'zipCorrupt', () => new Uint8Array()],
  ['a zip without a manifest', 'backupNotRecognized', () => createZip({ 'notes.txt': 'milk' })],
  ["another app's manifest", 'backupNotRecognized', () => rewriteManifest(() => '{"name":"x"}')],
  ['a manifest that is not an object', 'backupNotRecognized', () => rewriteManifest(() => 'null')],
  [
    'two backups in one zip',
    'backupAmbiguous',
    () => setEntry(zipBytes, 'old/manifest.json', '{}'),
  ],
  [
    'a newer format',
    'backupNewerFormat',
    () => changeManifest(zipBytes, { formatVersion: 2, items: {} }),
  ],
  ['an entry outside the zip', 'zipUnsafePath', () => setEntry(zipBytes, '../outside.txt', 'x')],
  [
    'an entry with a Windows parent path',
    'zipUnsafePath',
    () => setEntry(zipBytes, '..\\outside.txt', 'x'),
  ],
  [
    'a photo outside images',
    'backupUnsafeImagePath',
    () => changeFirstItem(zipBytes, { photoPath: 'images/../a.jpg' }),
  ],
  [
    'an absolute thumbnail path',
    'backupUnsafeImagePath',
    () => changeFirstItem(zipBytes, { thumbPath: '/data/a.png' }),
  ],
  [
    '100,001 items',
    'backupTooManyItems',
    () => changeManifest(zipBytes, { items: Array(100_001).fill({}) }),
  ],
  [
    'a truncated manifest',
    'manifestUnreadable',
    () => rewriteManifest((text) => text.slice(0, -20)),
  ],
  [
    'a Latin-1 manifest',
    'manifestUnreadable',
    () => rewriteManifest((text) => Buffer.from(text, 'latin1')),
  ],
])('given %s', (_description, code, createBadZip) => {
  it(`rejects with ${code}`, async () => {
    const target = await createTestServices();

    await expect(openZip(target, createBadZip())).rejects.toMatchObject({ code });
  });

  it('leaves the device as it was', async () => {
    const target = await createTestServices();
    await insertItemWithImages(target);
    const expectedState = await readDeviceState(target);

    await Promise.allSettled([restoreZip(target, createBadZip())]);

    expect(await readDeviceState(target)).toEqual(expectedState);
    expect(target.fileStore.listFilePaths('/cache')).toEqual([]);
  });
});

it.each([
  [{ name: 'x'.repeat(81) }, 'items[0].name'],
  [{ expiryDate: '31/08/2026' }, 'items[0].expiryDate'],
  [{ tagNames: [''] }, 'items[0].tagNames[0]'],
  [{ status: undefined }, 'items[0].status'],
])('names the invalid field of %j', async (changes, fieldPath) => {
  const result = openZip(await createTestServices(), changeFirstItem(zipBytes, changes));

  await expect(result).rejects.toMatchObject({ fieldPath });
});

it('names the second of two items with one id', async () => {
  const [item] = readManifest(zipBytes).items;
  const items = [item, { ...item, name: 'Copy' }];

  const result = openZip(await createTestServices(), changeManifest(zipBytes, { items }));

  await expect(result).rejects.toMatchObject({ fieldPath: 'items[1].id' });
});

it('checks the free space before it extracts', async () => {
  const target = await createTestServices();
  const extractZip = jest.spyOn(target.zipArchiver, 'extractZip');
  target.fileStore.setFreeByteCount(2 * zipBytes.length);

  await expect(openZip(target, zipBytes)).rejects.toMatchObject({ code: 'storageFull' });
  expect(extractZip).not.toHaveBeenCalled();
});

it('refuses a manifest whose declared size exceeds 200 MB', async () => {
  const target = await createTestServices();
  const entry = { path: 'manifest.json', isDirectory: false, byteCount: 200_000_001 };
  jest.spyOn(target.zipArchiver, 'listEntries').mockResolvedValue([entry]);

  await expect(openZip(target, zipBytes)).rejects.toMatchObject({ code: 'manifestTooLarge' });
});
