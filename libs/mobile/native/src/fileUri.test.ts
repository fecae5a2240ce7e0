import { toFilePath, toFileUri } from './fileUri';

describe.each([
  ['/data/images/a.jpg', 'file:///data/images/a.jpg'],
  ['/Application Support/a.jpg', 'file:///Application%20Support/a.jpg'],
  ['/tmp/100% #1?.zip', 'file:///tmp/100%25%20%231%3F.zip'],
  ['/tmp/été.zip', 'file:///tmp/%C3%A9t%C3%A9.zip'],
])('%s', (path, uri) => {
  it('converts to a percent-encoded URI', () => {
    expect(toFileUri(path)).toBe(uri);
  });

  it('is recovered from its URI', () => {
    expect(toFilePath(uri)).toBe(path);
  });
});

it('rejects a content URI', () => {
  expect(() => toFilePath('content://media/1')).toThrow('not a file URI');
});
