import { zipSync } from 'fflate';
import { createTestServices } from './testing';

const OPTIONS = { signal: new AbortController().signal, onProgress: () => {} };

it('extracts the files that it archived', async () => {
  const { fileStore, zipArchiver } = await createTestServices();
  await fileStore.appendText('/data/images/a.txt', 'Été');
  await zipArchiver.createZip('/data', '/cache/a.zip', OPTIONS);

  await zipArchiver.extractZip('/cache/a.zip', '/cache/output', OPTIONS);

  expect(await fileStore.readText('/cache/output/images/a.txt')).toBe('Été');
});

it.each([
  ['zipUnsafePath', zipSync({ '../a.txt': Uint8Array.of(1) })],
  ['zipCorrupt', zipSync({ 'a.txt': Uint8Array.of(1) }).subarray(0, 40)],
])('rejects an extraction with %s', async (expectedCode, zipBytes) => {
  const { fileStore, zipArchiver } = await createTestServices();
  await fileStore.writeFileBytes('/cache/a.zip', zipBytes);

  const extraction = zipArchiver.extractZip('/cache/a.zip', '/cache/output', OPTIONS);

  await expect(extraction).rejects.toMatchObject({ code: expectedCode });
});
