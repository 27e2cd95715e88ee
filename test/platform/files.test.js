import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { documents } from '../../platform/documents';
import { files } from '../../platform/files';

// expo-file-system is the in-memory mock that the library ships for jest-expo.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

function exportFile(fileName) {
  const writer = documents.createWriter(fileName);
  writer.write(BYTES.subarray(0, 2));
  writer.write(BYTES.subarray(2));
  return writer.close();
}

describe('files', () => {
  test('a write creates the missing directories', async () => {
    await files.writeBytes('photos/new/a.jpg', BYTES);

    expect(await files.readBytes('photos/new/a.jpg')).toEqual(BYTES);
  });

  test('a moved file replaces the one at its path', async () => {
    await files.writeBytes('photos/log/b.jpg', Uint8Array.of(9));

    await files.moveIntoDocuments(exportFile('b.jpg'), 'photos/log/b.jpg');

    expect(await files.readBytes('photos/log/b.jpg')).toEqual(BYTES);
  });

  test('removing a directory removes its files', async () => {
    await files.writeBytes('photos/old/c.jpg', BYTES);

    await files.removeDirectory('photos/old');

    expect(await files.exists('photos/old/c.jpg')).toBe(false);
  });

  test.each(['remove', 'removeDirectory'])('%s accepts a missing path', async (methodName) => {
    await expect(files[methodName]('missing')).resolves.toBeUndefined();
  });
});

describe('documents', () => {
  test('a reader returns any range of a written file', async () => {
    const reader = await documents.openReader(exportFile('range.zip'));

    expect([reader.size, reader.read(3, 2), reader.read(0, 1)]).toEqual([
      5,
      Uint8Array.of(4, 5),
      Uint8Array.of(1),
    ]);
  });

  test.each([
    [DAY_MS - 1, true],
    [DAY_MS + 1, false],
  ])('an export that is %d ms old is kept by the next one: %s', (ageMs, expected) => {
    const file = new File(exportFile('earlier.gpx'));
    jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + ageMs);

    exportFile('later.gpx');

    expect(file.exists).toBe(expected);
  });

  test('the picker returns the size of a file, and makes no copy', async () => {
    const file = { name: 'marks.gpx', size: 5, uri: 'content://downloads/document/1' };
    getDocumentAsync.mockResolvedValue({ assets: [file] });

    expect(await documents.pick()).toEqual(file);
    expect(getDocumentAsync.mock.lastCall).toMatchObject([{ copyToCacheDirectory: false }]);
  });

  test('a cached copy outlives its original', async () => {
    const originalUri = exportFile('original.gpx');

    const uri = await documents.copyToCache(originalUri);
    documents.remove(originalUri);

    expect((await documents.openReader(uri)).read(0, 5)).toEqual(BYTES);
  });

  test('a dismissed picker gives no file', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pick()).toBeNull();
  });
});
