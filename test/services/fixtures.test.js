/** Every later version must open the files in test/fixtures. docs/formats.md describes them. */
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOG_MIGRATIONS } from '../../services/database/logMigrations';
import { openDatabase } from '../../services/database/openDatabase';
import { openLogServices } from '../../services/openLogServices';
import { TABLES } from '../../services/records/tables';
import { createFakeSqlite } from '../fakes/createFakeSqlite';
import { createServicePlatform } from '../fakes/createServicePlatform';
import expectedRecords from '../fixtures/version-1/records.json';
import { createCatch } from '../support/createCatch';

const FIXTURE_DIRECTORY = 'test/fixtures/version-1';
const PHOTO_BYTES = new Uint8Array(readFileSync(`${FIXTURE_DIRECTORY}/photo.jpg`));
const [PHOTO] = expectedRecords.photo;
const PHOTO_PATH = `photos/log/${PHOTO.id}.jpg`;

let databaseDirectory;
let platform;

beforeEach(() => {
  databaseDirectory = mkdtempSync(path.join(tmpdir(), 'tidemark-'));
  platform = { ...createServicePlatform(), sqlite: createFakeSqlite(databaseDirectory) };
});

afterEach(() => {
  platform.sqlite.databases.forEach((database) => database.close());
  rmSync(databaseDirectory, { recursive: true });
});

async function copyFixtureLog() {
  copyFileSync(`${FIXTURE_DIRECTORY}/log.db`, `${databaseDirectory}/log.db`);
  await platform.files.writeBytes(PHOTO_PATH, PHOTO_BYTES);
}

async function openFixtureLog() {
  await copyFixtureLog();
  return openLogServices(platform);
}

async function restoreFixtureBackup() {
  const log = await openLogServices(platform);
  const bytes = readFileSync(`${FIXTURE_DIRECTORY}/backup.zip`);
  await log.backups.restore(platform.documents.addFile('backup.zip', bytes));
  return log;
}

describe.each([
  ['the version 1 log database', openFixtureLog],
  ['the version 1 backup', restoreFixtureBackup],
])('%s', (_, openLog) => {
  test('holds every field of every record', async () => {
    const { records } = await openLog();

    const recordsByType = {};
    for (const type of Object.keys(expectedRecords)) {
      const sql = `SELECT * FROM ${TABLES[type].name} ORDER BY id`;
      recordsByType[type] = await records.select(type, sql);
    }

    expect(recordsByType).toMatchObject(expectedRecords);
  });

  test('keeps the photo of its catch', async () => {
    const { catches } = await openLog();

    const [photo] = (await catches.get(PHOTO.ownerId)).photos;

    expect(await platform.files.readBytes(photo.localUri)).toEqual(PHOTO_BYTES);
  });

  test('counts a new catch once', async () => {
    const { catches } = await openLog();

    await catches.save(createCatch());

    const liveCatches = expectedRecords.catch.filter(({ deleted }) => !deleted);
    expect(await catches.count()).toBe(liveCatches.length + 1);
  });

  test('gives the vessel its fuel average', async () => {
    const { maintenance } = await openLog();

    expect((await maintenance.getAverages(expectedRecords.vessel[0].id)).litresPerHour).toBe(8);
  });
});

test('a further migration leaves photos attached', async () => {
  await copyFixtureLog();
  const migrations = [...LOG_MIGRATIONS, 'ALTER TABLE catches ADD COLUMN addedColumn TEXT'];

  const database = await openDatabase(platform.sqlite, 'log.db', migrations);

  expect(await database.getAll('SELECT ownerId, localUri FROM photos')).toEqual([
    { ownerId: PHOTO.ownerId, localUri: PHOTO_PATH },
  ]);
});
