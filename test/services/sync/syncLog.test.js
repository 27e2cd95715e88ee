import { HOUR_MS } from '../../../domain/time';
import { isOfflineError } from '../../../services/api/errors';
import { getBacklog } from '../../../services/sync/backlog';
import { getCheckpoint } from '../../../services/sync/checkpoint';
import { clearRejections } from '../../../services/sync/pendingRecords';
import { createCatch } from '../../support/createCatch';
import { createInProcessServer } from '../../support/createInProcessServer';
import {
  addPhoto,
  createImageBytes,
  createSyncPhone,
  readPhotos,
  requestCredentials,
} from '../../support/syncPhone';

const EMAIL = 'angler@example.com';
const START_TIME = Date.parse('2026-03-14T09:00:00.000Z');

let time;
let server;
let token;
let phoneA;
let phoneB;

const createPhone = (skewMs = 0) =>
  createSyncPhone(server, token, { getDeviceTime: () => time + skewMs });
const saveCatch = (phone, values) => phone.log.records.save('catch', createCatch(values));
const editCatch = (phone, id, values) => phone.log.records.save('catch', { id, ...values });
const getCatch = (phone, id) => phone.log.records.get('catch', id);

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

async function createSharedCatch() {
  const record = await saveCatch(phoneA);
  await syncInTurn(phoneA, phoneB);
  time += 1000;
  return record;
}

/** Passes each reply of `phone` through `transformResponse(response, config)`. */
function interceptReplies(phone, transformResponse) {
  phone.sendRequest = async (config) => transformResponse(await server.sendRequest(config), config);
}

function replyWithHtml(phone, urlPattern) {
  const page = {
    status: 200,
    headers: { 'content-type': 'text/html' },
    data: '<html>Log in</html>',
  };
  phone.sendRequest = async (config) =>
    urlPattern.test(config.url) ? { ...page, config } : server.sendRequest(config);
}

beforeEach(async () => {
  time = START_TIME;
  server = createInProcessServer({ getTime: () => time });
  ({ token } = await requestCredentials(server, EMAIL));
  phoneA = await createPhone();
  phoneB = await createPhone();
});

describe('records', () => {
  test('two phones that each hold offline records both end with all of them', async () => {
    await saveCatch(phoneA);
    await saveCatch(phoneB);
    await syncInTurn(phoneA, phoneB, phoneA);
    expect([await phoneA.log.catches.count(), await phoneB.log.catches.count()]).toEqual([2, 2]);
  });

  test('a later edit wins over a phone whose clock is an hour fast', async () => {
    const fastPhone = await createPhone(HOUR_MS);
    const { id } = await saveCatch(fastPhone);
    await syncInTurn(fastPhone, phoneB);
    await editCatch(phoneB, id, { notes: 'From B' });
    await syncInTurn(phoneB, fastPhone);
    expect((await getCatch(fastPhone, id)).notes).toBe('From B');
    expect((await getCatch(phoneB, id)).notes).toBe('From B');
  });

  test('after a sync, writes are stamped with server time', async () => {
    const fastPhone = await createPhone(HOUR_MS);
    await fastPhone.sync();
    expect((await saveCatch(fastPhone)).updatedAt).toBe(new Date(time).toISOString());
  });

  test('an edit made at 09:00 and pushed at 10:10 reaches a phone that pulled at 10:06', async () => {
    const { id } = await createSharedCatch();
    await editCatch(phoneA, id, { notes: 'Offline edit' });
    time = START_TIME + 66 * 60_000;
    await phoneB.sync();
    time = START_TIME + 70 * 60_000;
    await syncInTurn(phoneA, phoneB);
    expect((await getCatch(phoneB, id)).notes).toBe('Offline edit');
  });

  test('on a tie both phones keep the copy that reached the server first', async () => {
    const { id } = await createSharedCatch();
    await editCatch(phoneA, id, { notes: 'First' });
    await editCatch(phoneB, id, { notes: 'Second' });
    await syncInTurn(phoneA, phoneB);
    expect((await getCatch(phoneB, id)).notes).toBe('First');
  });

  test('a record edited while its push is in flight is pushed again', async () => {
    const { id } = await saveCatch(phoneA);
    interceptReplies(phoneA, async (response) => {
      phoneA.sendRequest = server.sendRequest;
      await editCatch(phoneA, id, { notes: 'In flight' });
      return response;
    });
    await syncInTurn(phoneA, phoneB);
    expect((await getCatch(phoneB, id)).notes).toBe('In flight');
  });

  test('an edit made during the first page survives the loss of a later one', async () => {
    const [{ id }] = await phoneA.log.records.write((writer) =>
      writer.saveMany('catch', Array(1001).fill(createCatch())),
    );
    interceptReplies(phoneA, async (response) => {
      phoneA.sendRequest = async (config) => {
        phoneA.sendRequest = () => Promise.reject(new Error('Dropped'));
        return server.sendRequest(config);
      };
      await editCatch(phoneA, id, { notes: 'In flight' });
      return response;
    });
    await expect(phoneA.sync()).rejects.toThrow('Dropped');
    phoneA.sendRequest = server.sendRequest;
    await syncInTurn(phoneA, phoneB);
    expect((await getCatch(phoneB, id)).notes).toBe('In flight');
  });

  test('a captive portal counts as offline and nothing is marked synced', async () => {
    await saveCatch(phoneA);
    replyWithHtml(phoneA, /./);
    expect(await phoneA.sync().catch(isOfflineError)).toBe(true);
    expect((await getBacklog(phoneA.log.database)).pendingCounts.catch).toBe(1);
  });

  test('a rejected record blocks no other, and stays with its reason', async () => {
    const { id } = await saveCatch(phoneA, { speciesName: 'Tailor' });
    await saveCatch(phoneA);
    await phoneA.log.database.run('UPDATE catches SET count = 0 WHERE id = ?', [id]);
    await syncInTurn(phoneA, phoneB);
    expect(await phoneB.log.catches.count()).toBe(1);
    expect((await getBacklog(phoneA.log.database)).rejections).toEqual([
      { type: 'catch', name: 'Tailor', recordCount: 1, reason: expect.stringContaining('count') },
    ]);
  });

  test('long notes are split into pages under 8 MB', async () => {
    const catches = Array(200).fill(createCatch({ notes: '\u0001'.repeat(10_000) }));
    await phoneA.log.records.write((writer) => writer.saveMany('catch', catches));
    const bodyLengths = [];
    interceptReplies(phoneA, (response, { data = '' }) => {
      bodyLengths.push(data.length);
      return response;
    });
    await syncInTurn(phoneA, phoneB);
    expect(Math.max(...bodyLengths)).toBeLessThan(8_000_000);
    expect(await phoneB.log.catches.count()).toBe(200);
  });

  test('a page that fails to store leaves the cursor where it was', async () => {
    await saveCatch(phoneA);
    await phoneA.sync();
    await phoneB.log.database.execute(
      "CREATE TRIGGER failInsert BEFORE INSERT ON catches BEGIN SELECT RAISE(ABORT, 'full'); END",
    );
    await expect(phoneB.sync()).rejects.toThrow('full');
    expect((await getCheckpoint(phoneB.log.database)).cursor).toBeNull();
  });

  test('pages that SQLite rolls back before their commit are pulled again', async () => {
    await phoneA.log.records.write((writer) =>
      writer.saveMany('catch', Array(501).fill(createCatch())),
    );
    await phoneA.sync();
    const connection = phoneB.platform.sqlite.databases.get('log.db');
    const onProgress = jest.fn().mockImplementationOnce(() => connection.exec('ROLLBACK'));
    await phoneB.sync({ onProgress });
    expect(await phoneB.log.catches.count()).toBe(501);
  });

  test.each([
    [100, 0],
    [5000, 500],
  ])('with replies %i ms apart, a crash after page 1 keeps %i records', async (delayMs, count) => {
    await phoneA.log.records.write((writer) =>
      writer.saveMany('catch', Array(501).fill(createCatch())),
    );
    await phoneA.sync();
    interceptReplies(phoneB, (response) => {
      time += delayMs;
      return response;
    });
    const connection = phoneB.platform.sqlite.databases.get('log.db');
    function simulateCrash() {
      if (connection.inTransaction) connection.exec('ROLLBACK');
      throw new Error('Killed');
    }
    await expect(phoneB.sync({ onProgress: simulateCrash })).rejects.toThrow('Killed');
    expect(await phoneB.log.catches.count()).toBe(count);
  });

  test('a sync that loses its connection commits the pages that it received', async () => {
    await saveCatch(phoneA);
    phoneA.sendRequest = (config) =>
      config.method === 'post' ? server.sendRequest(config) : Promise.reject(new Error('Offline'));
    await expect(phoneA.sync()).rejects.toThrow('Offline');
    expect(phoneA.platform.sqlite.databases.get('log.db').inTransaction).toBe(false);
  });

  test('a record that this version cannot read is pulled again after an update', async () => {
    await saveCatch(phoneA, { bottom: 'sand' });
    await phoneA.sync();
    interceptReplies(phoneB, (reply) => ({ ...reply, data: reply.data.replace('sand', 'kelp') }));
    await phoneB.sync();
    expect((await getBacklog(phoneB.log.database)).hasSkippedRecords).toBe(true);

    phoneB.sendRequest = server.sendRequest;
    phoneB.platform.system.appVersion = '2.0.0';
    await phoneB.sync();
    expect(await phoneB.log.catches.count()).toBe(1);
  });

  test('a restored server gets back what it lost, photo files included', async () => {
    const backup = server.createBackup();
    const { id } = await saveCatch(phoneA);
    const photoId = await addPhoto(phoneA, id);
    await phoneA.sync();
    server.restoreBackup(backup);
    phoneA.token = phoneB.token = (await requestCredentials(server, EMAIL)).token;
    await syncInTurn(phoneA, phoneB);
    expect(await readPhotos(phoneB, id)).toEqual([createImageBytes(photoId)]);
  });
});

describe('photos', () => {
  test('a photo added on A survives an edit of the same catch on B', async () => {
    const { id } = await createSharedCatch();
    const photoId = await addPhoto(phoneA, id);
    time += 1000;
    await editCatch(phoneB, id, { notes: 'From B' });
    await syncInTurn(phoneA, phoneB, phoneA);
    expect(await readPhotos(phoneA, id)).toEqual([createImageBytes(photoId)]);
    expect(await readPhotos(phoneB, id)).toEqual([createImageBytes(photoId)]);
  });

  test('a captive portal leaves an upload pending', async () => {
    await addPhoto(phoneA, (await saveCatch(phoneA)).id);
    replyWithHtml(phoneA, /photos/);
    await phoneA.sync().catch(() => {});
    expect((await getBacklog(phoneA.log.database)).pendingCounts.photo).toBe(1);
  });

  test('the page of a captive portal is not saved as a photo', async () => {
    const { id } = await saveCatch(phoneA);
    await addPhoto(phoneA, id);
    await phoneA.sync();
    replyWithHtml(phoneB, /photos/);
    await phoneB.sync().catch(() => {});
    expect(await readPhotos(phoneB, id)).toEqual([null]);
  });

  test('a refused file blocks no other, and is offered again on retry', async () => {
    const { id } = await saveCatch(phoneA);
    const localUri = phoneA.log.photos.getLocalUri(await addPhoto(phoneA, id));
    await addPhoto(phoneA, id);
    await phoneA.platform.files.writeBytes(localUri, new Uint8Array(8));
    await syncInTurn(phoneA, phoneB);
    expect((await readPhotos(phoneB, id)).filter(Boolean)).toHaveLength(1);

    await phoneA.platform.files.writeBytes(localUri, createImageBytes(''));
    await phoneA.log.database.runTransaction(clearRejections);
    await syncInTurn(phoneA, phoneB);
    expect((await readPhotos(phoneB, id)).filter(Boolean)).toHaveLength(2);
  });

  test('a photo whose file is gone does not stay in the backlog', async () => {
    await addPhoto(phoneA, (await saveCatch(phoneA)).id);
    phoneA.platform.files.contents.clear();
    await phoneA.sync();
    expect((await getBacklog(phoneA.log.database)).pendingCounts.photo).toBe(0);
  });

  test('a purge on the server deletes the file on the phone', async () => {
    const photoId = await addPhoto(phoneA, (await saveCatch(phoneA)).id);
    await phoneA.log.records.remove('photo', photoId);
    await phoneA.sync();
    server.purgeDeletedRecords();
    await phoneA.sync();
    expect(phoneA.platform.files.contents.size).toBe(0);
  });
});
