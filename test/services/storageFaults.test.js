import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describeError } from '../../domain/errors';
import { openDeviceServices } from '../../services/openDeviceServices';
import { openLogServices } from '../../services/openLogServices';
import { createFakeSqlite } from '../fakes/createFakeSqlite';
import { createServicePlatform } from '../fakes/createServicePlatform';
import { createCatch } from '../support/createCatch';

const PAGE_SIZE = 4096;
const CONTACT = { id: 'downloaded', regionCode: 'AU-QLD' };
let directory;

beforeEach(() => (directory = mkdtempSync(path.join(tmpdir(), 'tidemark-faults-'))));
afterEach(() => rmSync(directory, { recursive: true }));

const createFilePlatform = () => ({
  ...createServicePlatform(),
  sqlite: createFakeSqlite(directory),
});
const readNotes = ({ database }) => database.getAll('SELECT notes FROM catches');

describe('a full disk', () => {
  const LARGE_CATCHES = Array(20).fill(createCatch({ notes: 'x'.repeat(10_000) }));

  async function openFullLog() {
    const log = await openLogServices(createFilePlatform());
    await log.records.save('catch', createCatch({ notes: 'Committed' }));
    // SQLite raises the limit to the current page count, and then fails as on a full disk.
    await log.database.execute('PRAGMA max_page_count = 1');
    const saveCatches = () =>
      log.records.write((writer) => writer.saveMany('catch', LARGE_CATCHES));
    return { log, saveCatches };
  }

  test('is explained to the user', async () => {
    const { saveCatches } = await openFullLog();

    expect(await saveCatches().catch(describeError)).toMatch('out of storage. Free up some space');
  });

  test('leaves the log as it was', async () => {
    const { log, saveCatches } = await openFullLog();

    await expect(saveCatches()).rejects.toThrow('disk is full');

    expect(await readNotes(log)).toEqual([{ notes: 'Committed' }]);
  });

  test('accepts the same write once there is space', async () => {
    const { log, saveCatches } = await openFullLog();
    await expect(saveCatches()).rejects.toThrow('disk is full');
    await log.database.execute('PRAGMA max_page_count = 100000');

    await saveCatches();

    expect(await log.catches.count()).toBe(21);
  });
});

test('a kill inside a transaction keeps what was committed and nothing else', async () => {
  const { signal, stderr } = spawnSync(
    process.execPath,
    ['--import=tsx', '--conditions=import', 'test/support/writeUntilKilled.js', directory],
    { encoding: 'utf8' },
  );
  expect({ signal, stderr }).toMatchObject({ signal: 'SIGKILL' });
  expect(statSync(path.join(directory, 'log.db-wal')).size).toBeGreaterThan(1_000_000);
  // This build of SQLite locks with a directory, which outlives a killed process.
  rmSync(path.join(directory, 'log.db.lock'), { recursive: true });

  const log = await openLogServices(createFilePlatform());

  expect(await readNotes(log)).toEqual([{ notes: 'Committed' }]);
  expect(await log.database.getFirst('PRAGMA integrity_check')).toEqual({ integrity_check: 'ok' });
});

describe('the downloads database', () => {
  async function downloadContact() {
    const platform = createFilePlatform();
    const { reference } = await openDeviceServices(platform);
    await reference.replaceCopy('emergency-contacts', 'AU-QLD', { records: [CONTACT], etag: null });
    platform.sqlite.databases.get('cache.db').close();
  }

  async function readContacts(platform = createFilePlatform()) {
    const { reference } = await openDeviceServices(platform);
    const readAll = () => reference.getAll('emergency-contacts', 'AU-QLD');
    // Screens query at the same time, so several queries meet the same damage.
    const [contacts] = await Promise.all([readAll(), readAll()]);
    platform.sqlite.databases.get('cache.db')?.close();
    return contacts;
  }

  function overwriteFrom(offset) {
    const filePath = path.join(directory, 'cache.db');
    writeFileSync(filePath, readFileSync(filePath).fill(0xab, offset));
  }

  describe.each([
    ['its header', 0],
    ['its tables', PAGE_SIZE],
  ])('with damage to %s', (_, offset) => {
    beforeEach(async () => {
      await downloadContact();
      overwriteFrom(offset);
    });

    test('gives the bundled records', async () => {
      expect(await readContacts()).toContainEqual(expect.objectContaining({ phone: '000' }));
    });

    test('stores the next download in a new file', async () => {
      await downloadContact();

      expect(await readContacts()).toEqual([CONTACT]);
    });
  });

  test('survives a launch on which a full disk keeps it from opening', async () => {
    await downloadContact();
    const platform = createFilePlatform();
    const { openDatabase } = platform.sqlite;
    platform.sqlite.openDatabase = (name) =>
      name === 'cache.db' ? Promise.reject(new Error('disk I/O error')) : openDatabase(name);

    await readContacts(platform);

    expect(await readContacts()).toEqual([CONTACT]);
  });
});

test('a log restored without its photo files no longer points at them', async () => {
  const platform = createServicePlatform();
  const log = await openLogServices(platform);
  const missingPhoto = await log.photos.importImage('file:///missing.jpg');
  const presentPhoto = await log.photos.importImage('file:///present.jpg');
  const { id } = await log.catches.save(createCatch(), [missingPhoto, presentPhoto]);
  await platform.files.remove(missingPhoto.localUri);

  const photos = await (await openLogServices(platform)).photos.getForOwner(id);

  expect(photos.map(({ localUri }) => localUri)).toEqual([null, presentPhoto.localUri]);
});
