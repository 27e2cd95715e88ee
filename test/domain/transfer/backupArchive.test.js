import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { createBackupWriter, openBackup } from '../../../domain/transfer/backupArchive';
import { InvalidFileError } from '../../../domain/transfer/errors';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 200 };
const RECORDS = [{ id: 'a', name: 'Récif “1”' }];
const PHOTO_BYTES = Uint8Array.from({ length: 300 }, (_, index) => index % 251);

function toSource(bytes) {
  return { size: bytes.length, read: (offset, length) => bytes.slice(offset, offset + length) };
}

function writeBackup(photos = { p1: PHOTO_BYTES }) {
  const chunks = [];
  const writer = createBackupWriter((bytes) => chunks.push(bytes));
  writer.addRecords('location', RECORDS);
  Object.entries(photos).forEach(([photoId, bytes]) => writer.addPhoto(photoId, bytes));
  writer.end('2026-03-14T00:00:00.000Z');
  return new Uint8Array(Buffer.concat(chunks));
}

function readBackup(bytes) {
  const backup = openBackup(toSource(bytes));
  return {
    records: backup.manifest.pages.flatMap(backup.readRecords),
    photos: backup.manifest.photoIds.map(backup.readPhoto),
  };
}

test('reads back the records and photos that were written', () => {
  expect(readBackup(writeBackup())).toEqual({ records: RECORDS, photos: [PHOTO_BYTES] });
});

test('reads back a photo that contains ZIP signatures', () => {
  const bytes = Uint8Array.from([1, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 1, 2, 9, 9]);
  expect(readBackup(writeBackup({ p1: bytes })).photos).toEqual([bytes]);
});

test('reads a backup that was unpacked and compressed again', () => {
  const bytes = zipSync(unzipSync(writeBackup()), { level: 6 });
  expect(readBackup(bytes)).toEqual({ records: RECORDS, photos: [PHOTO_BYTES] });
});

test('reads a ZIP64 directory', () => {
  const photos = Object.fromEntries(
    Array.from({ length: 66_000 }, (_, index) => [index, Uint8Array.of(index % 256)]),
  );
  const backup = openBackup(toSource(writeBackup(photos)));
  expect(backup.readPhoto('65999')).toEqual(photos[65_999]);
});

test('writes each photo out before the next is added', () => {
  let byteCount = 0;
  const writer = createBackupWriter((bytes) => (byteCount += bytes.length));
  for (let photoCount = 1; photoCount <= 3; photoCount += 1) {
    writer.addPhoto(`p${photoCount}`, PHOTO_BYTES);
    expect(byteCount).toBeGreaterThan(photoCount * PHOTO_BYTES.length);
  }
});

test('rejects a backup truncated at any index as cut off', () => {
  const bytes = writeBackup();
  fc.assert(
    fc.property(fc.integer({ min: 4, max: bytes.length - 1 }), (length) => {
      expect(() => readBackup(bytes.slice(0, length))).toThrow('cut off');
    }),
    PROPERTY_OPTIONS,
  );
});

test('a changed byte is either rejected or harmless', () => {
  const original = writeBackup();
  const expected = readBackup(original);
  original.forEach((byte, index) => {
    const bytes = original.slice();
    bytes[index] = byte ^ 0xff;
    let result = expected;
    try {
      result = readBackup(bytes);
    } catch (error) {
      if (!(error instanceof InvalidFileError)) throw error;
    }
    expect(result).toEqual(expected);
  });
});

test.each([
  ['text', strToU8('Species,Date')],
  ['another archive', zipSync({ 'holiday.txt': strToU8('x') })],
])('rejects %s as not a backup', (_, bytes) => {
  expect(() => readBackup(bytes)).toThrow('not a Tidemark backup');
});

test('rejects an entry over 32 MB without reading it', () => {
  const source = toSource(writeBackup({ p1: new Uint8Array(32 * 1024 * 1024 + 1) }));
  const backup = openBackup(source);
  const read = jest.spyOn(source, 'read');

  expect(() => backup.readPhoto('p1')).toThrow(InvalidFileError);
  expect(read).not.toHaveBeenCalled();
});

test('rejects a newer format version', () => {
  const manifest = strToU8(JSON.stringify({ format: 'tidemark-backup', version: 2 }));
  expect(() => readBackup(zipSync({ 'manifest.json': manifest }))).toThrow('newer version');
});
