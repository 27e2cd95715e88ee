import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { getFieldNames, RECORD_FIELDS, RECORD_TYPES } from '../../../domain/recordTypes';
import { createBackupWriter } from '../../../domain/transfer/backupArchive';
import { upsertRecords } from '../../../services/records/tables';
import { createTombstone } from '../../../services/sync/mergeRecords';
import { createCatch } from '../../support/createCatch';
import { openTransferLog } from '../../support/openTransferLog';

const PHOTO_BYTES = Uint8Array.from({ length: 64 }, (_, index) => 100 + index);
const timeArbitrary = fc.integer({ min: 0, max: 2e12 }).map((time) => new Date(time).toISOString());
const FIELD_ARBITRARIES = {
  text: () => fc.string({ unit: 'grapheme', maxLength: 8 }).map((text) => `x${text}`),
  number: ({ min, max }) => fc.double({ min, max, noNaN: true }).map((value) => value + 0),
  integer: ({ min, max }) => fc.integer({ min, max }),
  choice: ({ values }) => fc.constantFrom(...values),
  boolean: () => fc.boolean(),
  timestamp: () => timeArbitrary,
  date: () => timeArbitrary.map((time) => time.slice(0, 10)),
  id: () => fc.uuid(),
};

function createValuesArbitrary(type) {
  const fields = Object.entries(RECORD_FIELDS[type]).map(([name, field]) => {
    const arbitrary = FIELD_ARBITRARIES[field.kind](field);
    return [name, field.isNullable ? fc.option(arbitrary) : arbitrary];
  });
  return fc.record({ ...Object.fromEntries(fields), deleted: fc.boolean() });
}

async function readSyncedFields(log, type) {
  const rows = await log.readRows(type, 'TRUE');
  return rows.map((row) => getFieldNames(type).map((name) => row[name])).sort();
}

async function saveCatchWithPhoto(log) {
  const photo = await log.photos.importImage('file:///cache/camera.jpg');
  await log.platform.files.writeBytes(photo.localUri, PHOTO_BYTES);
  return log.catches.save(createCatch(), [photo]);
}

async function createBackupBytes(log) {
  return log.platform.documents.contents.get((await log.backups.create()).file.uri);
}

function restoreBytes(log, bytes) {
  return log.backups.restore(log.platform.documents.addFile('backup.zip', bytes));
}

function buildBackup(addEntries) {
  const chunks = [];
  const writer = createBackupWriter((bytes) => chunks.push(bytes));
  addEntries(writer);
  writer.end('2026-03-14T00:00:00.000Z');
  return Buffer.concat(chunks);
}

let oldPhone;
let newPhone;
beforeEach(async () => {
  [oldPhone, newPhone] = [await openTransferLog(), await openTransferLog()];
});

test('backup then restore returns the same records of every type', async () => {
  const logArbitrary = fc.tuple(
    ...RECORD_TYPES.map((type) => fc.array(createValuesArbitrary(type), { maxLength: 3 })),
  );
  await fc.assert(
    fc.asyncProperty(logArbitrary, async (valuesByType) => {
      const [source, destination] = [await openTransferLog(), await openTransferLog()];
      for (const [index, type] of RECORD_TYPES.entries()) {
        await source.saveRecords(type, valuesByType[index]);
      }
      await restoreBytes(destination, await createBackupBytes(source));
      for (const type of RECORD_TYPES) {
        expect(await readSyncedFields(destination, type)).toEqual(
          await readSyncedFields(source, type),
        );
      }
    }),
    { seed: 9, numRuns: 15 },
  );
});

test('a restored catch has its photo', async () => {
  const { id } = await saveCatchWithPhoto(oldPhone);
  await restoreBytes(newPhone, await createBackupBytes(oldPhone));
  const { photoUri } = await newPhone.catches.get(id);
  expect(await newPhone.platform.files.readBytes(photoUri)).toEqual(PHOTO_BYTES);
});

test('a photo with no file on the phone is counted', async () => {
  await saveCatchWithPhoto(oldPhone);
  oldPhone.platform.files.contents.clear();
  expect((await oldPhone.backups.create()).missingPhotoCount).toBe(1);
});

test('restored records are pending, so that they sync', async () => {
  await saveCatchWithPhoto(oldPhone);
  await oldPhone.database.run("UPDATE catches SET syncState = 'synced'");
  await restoreBytes(newPhone, await createBackupBytes(oldPhone));
  expect(await newPhone.readRows('catch')).toMatchObject([{ syncState: 'local' }]);
});

test('a second restore changes nothing', async () => {
  await saveCatchWithPhoto(oldPhone);
  const bytes = await createBackupBytes(oldPhone);
  await restoreBytes(newPhone, bytes);
  expect(await restoreBytes(newPhone, bytes)).toEqual({
    restoredCount: 0,
    unchangedCount: 1,
    deletedCount: 0,
    photoCount: 0,
  });
});

test('an edit made after the backup stays', async () => {
  const { id } = await saveCatchWithPhoto(oldPhone);
  const bytes = await createBackupBytes(oldPhone);
  await oldPhone.records.save('catch', { id, notes: 'Later' });
  await restoreBytes(oldPhone, bytes);
  expect((await oldPhone.catches.get(id)).notes).toBe('Later');
});

test('a purged deletion in the backup removes an older copy', async () => {
  const { id } = await saveCatchWithPhoto(oldPhone);
  await restoreBytes(newPhone, await createBackupBytes(oldPhone));
  const [deleted] = await oldPhone.catches.remove(id);
  await upsertRecords(oldPhone.database, 'catch', [createTombstone(deleted)], 'local');
  expect(await restoreBytes(newPhone, await createBackupBytes(oldPhone))).toMatchObject({
    deletedCount: 1,
  });
});

test('a backup with a changed byte either restores or changes nothing', async () => {
  await saveCatchWithPhoto(oldPhone);
  const original = await createBackupBytes(oldPhone);
  await fc.assert(
    fc.asyncProperty(fc.nat(original.length - 1), async (index) => {
      const log = await openTransferLog();
      const bytes = original.map((byte, byteIndex) => (byteIndex === index ? byte ^ 1 : byte));
      const error = await restoreBytes(log, bytes).then(
        () => null,
        (reason) => reason,
      );
      const state = [(await log.readAllRows()).flat().length, log.platform.files.contents.size];
      expect({ state, errorName: error?.name }).toEqual(
        error ? { state: [0, 0], errorName: 'InvalidFileError' } : { state: [2, 1] },
      );
    }),
    { seed: 9, numRuns: 40 },
  );
});

test('an invalid record undoes the pages and photos before it', async () => {
  const record = await saveCatchWithPhoto(oldPhone);
  const bytes = buildBackup((writer) => {
    writer.addPhoto(randomUUID(), PHOTO_BYTES);
    writer.addRecords('catch', [record]);
    writer.addRecords('catch', [{ ...record, id: randomUUID(), weightKg: -1 }]);
  });
  await expect(restoreBytes(newPhone, bytes)).rejects.toThrow('cannot read');
  expect([await newPhone.readRows('catch'), newPhone.platform.files.contents.size]).toEqual([
    [],
    0,
  ]);
});

test('a photo id that is a path is refused', async () => {
  const bytes = buildBackup((writer) => writer.addPhoto('../../log', PHOTO_BYTES));
  await expect(restoreBytes(newPhone, bytes)).rejects.toThrow('cannot read');
});

test('a failed backup leaves no partial file', async () => {
  await saveCatchWithPhoto(oldPhone);
  oldPhone.platform.files.readBytes = () => Promise.reject(new Error('I/O error'));
  await expect(oldPhone.backups.create()).rejects.toThrow('I/O error');
  expect(oldPhone.platform.documents.contents.size).toBe(0);
});
