// One suite for the real server and the in-memory one, so that they cannot drift apart.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket } from 'ws';

import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { getFieldEntries, RECORD_TYPES } from '../../../domain/recordTypes';
import {
  deleteAccount,
  requestCode,
  revokeToken,
  savePreferences,
  verifyCode,
} from '../../../services/api/auth';
import { createApiClient } from '../../../services/api/client';
import { createSyncApi } from '../../../services/api/sync';
import { createTombstone } from '../../../services/sync/mergeRecords';
import { createInProcessServer } from '../../support/createInProcessServer';
import { listenOnFreePort, sendHttpRequest, startRealServer } from '../../support/startRealServer';
import {
  createEmail,
  createImageBytes,
  requestCredentials,
  serializeTables,
} from '../../support/syncPhone';

const EARLIER = '2026-03-14T06:00:00.000Z';
const LATER = '2026-03-14T07:00:00.000Z';
const SAMPLE_VALUES = {
  text: () => 'Reef 🐟',
  number: ({ max }) => max - 0.125,
  integer: ({ max }) => max,
  choice: ({ values }) => values[0],
  boolean: () => false,
  timestamp: () => EARLIER,
  date: () => '2026-03-14',
  id: () => randomUUID(),
};

function createRecord(type, overrides) {
  const entries = getFieldEntries(type).map(([name, field]) => [
    name,
    SAMPLE_VALUES[field.kind](field),
  ]);
  return { ...Object.fromEntries(entries), ...overrides };
}

const createLocations = (count) => Array.from({ length: count }, () => createRecord('location'));
const createFile = (label) => new Blob([createImageBytes(label)]);

function expectRefusal(request, status, code) {
  return expect(request).rejects.toMatchObject({ response: { status, data: { code } } });
}

async function startMemoryServer() {
  const api = createInProcessServer();
  const httpServer = createMemoryServer(api);
  return {
    ...api,
    serverUrl: `http://127.0.0.1:${await listenOnFreePort(httpServer)}`,
    sendRequest: sendHttpRequest,
    stop: () => httpServer.close().closeAllConnections(),
  };
}

describe.each([
  ['real server', startRealServer],
  ['in-memory server', startMemoryServer],
])('%s', (serverName, startServer) => {
  let server;
  let api;
  let email;
  let phone;
  let socket;

  async function signIn(address = email) {
    const credentials = await requestCredentials(server, address);
    const syncApi = createSyncApi(api, () => credentials.token);
    const pushRecords = (since, records) => syncApi.pushRecords(since, serializeTables(records));
    return { ...credentials, ...syncApi, pushRecords };
  }

  async function addPhoto() {
    const photo = createRecord('photo');
    await phone.pushRecords(null, { photo: [photo] });
    await phone.uploadPhoto(photo.id, createFile('first'));
    return photo;
  }

  async function openSocket(token) {
    socket = new WebSocket(`${server.serverUrl.replace('http', 'ws')}/sync/notifications`);
    await once(socket, 'open');
    socket.send(token);
    await once(socket, 'message');
  }

  beforeAll(async () => {
    server = await startServer();
    api = createApiClient({ serverUrl: server.serverUrl, httpAdapter: server.sendRequest });
  });
  afterEach(() => socket?.terminate());
  afterAll(() => server.stop());
  beforeEach(async () => {
    email = createEmail();
    phone = await signIn();
  });

  test('a code works once', () =>
    expectRefusal(verifyCode(api, email, server.getCode(email)), 400, 'code_expired'));

  test('a code allows five attempts', async () => {
    await requestCode(api, email);
    const code = server.getCode(email);
    const incorrectCode = code === '000000' ? '000001' : '000000';
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await expectRefusal(verifyCode(api, email, incorrectCode), 400, 'code_incorrect');
    }
    await expectRefusal(verifyCode(api, email, code), 400, 'code_exhausted');
  });

  test('the account is identified by its normalised email', async () => {
    await requestCode(api, ` ${email.toUpperCase()}`);
    const credentials = await verifyCode(api, email.toUpperCase(), server.getCode(email));
    expect(credentials).toMatchObject({ email, userId: phone.userId });
  });

  test('a sign-in returns the preferences that another phone saved', async () => {
    const preferences = { units: 'imperial', regionCode: 'AU-NT' };
    await savePreferences(api, phone.token, preferences);
    expect((await signIn()).preferences).toEqual(preferences);
  });

  test('an invalid email is refused', () =>
    expectRefusal(requestCode(api, 'angler'), 422, 'invalid_request'));

  test('sign-out revokes the token', async () => {
    await revokeToken(api, phone.token);
    await expectRefusal(phone.pullRecords(), 401, 'invalid_token');
  });

  test('a deleted account comes back empty and with another id', async () => {
    await phone.pushRecords(null, { location: createLocations(1) });
    await deleteAccount(api, phone.token);
    const recreated = await signIn();
    expect(recreated.userId).not.toBe(phone.userId);
    expect((await recreated.pullRecords()).records).toEqual({});
  });

  test('every record type is pulled as it was pushed', async () => {
    const records = Object.fromEntries(RECORD_TYPES.map((type) => [type, [createRecord(type)]]));
    await phone.pushRecords(null, records);
    expect((await phone.pullRecords()).records).toEqual(records);
  });

  test('a newer copy replaces the stored one', async () => {
    const [location] = createLocations(1);
    const newer = { ...location, name: 'Newer', updatedAt: LATER };
    await phone.pushRecords(null, { location: [location] });
    await phone.pushRecords(null, { location: [newer] });
    expect((await phone.pullRecords()).records).toEqual({ location: [newer] });
  });

  test.each([EARLIER, LATER])(
    'a copy updated at %s loses and gets the winner',
    async (updatedAt) => {
      const stored = createRecord('location', { updatedAt: LATER });
      await phone.pushRecords(null, { location: [stored] });
      const reply = await phone.pushRecords(null, {
        location: [{ ...stored, name: 'B', updatedAt }],
      });
      expect(reply.winners).toEqual({ location: [stored] });
    },
  );

  test('an invalid record is rejected alone, with its field named', async () => {
    const [valid] = createLocations(1);
    const location = [valid, createRecord('location', { lat: 95 })];
    expect((await phone.pushRecords(null, { location })).rejections).toEqual([
      { type: 'location', index: 1, code: 'invalid', detail: expect.stringContaining('lat') },
    ]);
    expect((await phone.pullRecords()).records).toEqual({ location: [valid] });
  });

  test('a record with an unknown field is rejected, with that field named', async () => {
    const location = [createRecord('location', { depthM: 12 })];
    expect((await phone.pushRecords(null, { location })).rejections).toEqual([
      { type: 'location', index: 0, code: 'invalid', detail: expect.stringContaining('depthM') },
    ]);
  });

  test('a push of 501 records is refused', () =>
    expectRefusal(
      phone.pushRecords(null, { location: createLocations(501) }),
      413,
      'too_many_records',
    ));

  test('a pull comes in pages of 500', async () => {
    await phone.pushRecords(null, { location: createLocations(500) });
    await phone.pushRecords(null, { location: createLocations(2) });
    const first = await phone.pullRecords();
    const second = await phone.pullRecords(first.cursor);
    expect([first.records.location.length, first.remainingCount]).toEqual([500, 2]);
    expect([second.records.location.length, second.remainingCount]).toEqual([2, 0]);
  });

  test('the cursor of a current phone skips its own push', async () => {
    const { cursor } = await phone.pushRecords(null, { location: createLocations(1) });
    expect((await phone.pullRecords(cursor)).records).toEqual({});
  });

  test('the cursor of a phone that is behind stays', async () => {
    const { cursor } = await phone.pullRecords();
    await phone.pushRecords(null, { location: createLocations(1) });
    expect((await phone.pushRecords(cursor, { location: createLocations(1) })).cursor).toBe(cursor);
  });

  test('a photo is listed as missing until its file arrives', async () => {
    const missing = createRecord('photo');
    await phone.pushRecords(null, { photo: [missing, createRecord('photo', { deleted: true })] });
    await addPhoto();
    expect((await phone.pullRecords()).missingPhotoIds).toEqual([missing.id]);
  });

  test('a repeated upload keeps the first file', async () => {
    const { id } = await addPhoto();
    await phone.uploadPhoto(id, createFile('second'));
    expect(await phone.downloadPhoto(id)).toEqual(createImageBytes('first'));
  });

  test('a file needs its record', () =>
    expectRefusal(phone.uploadPhoto(randomUUID(), createFile('')), 404, 'photo_not_found'));

  test('a file that is not an image is refused', async () => {
    const { id } = await addPhoto();
    await expectRefusal(phone.uploadPhoto(id, new Blob(['<html>'])), 415, 'unsupported_image');
  });

  test('a tombstone removes the file', async () => {
    const { id } = await addPhoto();
    await phone.pushRecords(null, { photo: [createTombstone({ id, updatedAt: LATER })] });
    await expectRefusal(phone.downloadPhoto(id), 404, 'photo_not_found');
  });

  test('user B cannot read the records or photos of user A', async () => {
    const { cursor } = await phone.pullRecords();
    const { id } = await addPhoto();
    const userB = await signIn(createEmail());
    expect((await userB.pullRecords(cursor)).records).toEqual({});
    await expectRefusal(userB.downloadPhoto(id), 404, 'photo_not_found');
  });

  test('user B cannot overwrite the records or photos of user A', async () => {
    const photo = await addPhoto();
    const userB = await signIn(createEmail());
    const reply = await userB.pushRecords(null, { photo: [{ ...photo, width: 1 }] });
    await userB.uploadPhoto(photo.id, createFile('second'));
    await userB.pushRecords(null, { photo: [createTombstone({ ...photo, updatedAt: LATER })] });
    expect(reply.winners).toEqual({});
    expect((await phone.pullRecords()).records).toEqual({ photo: [photo] });
    expect(await phone.downloadPhoto(photo.id)).toEqual(createImageBytes('first'));
  });

  test('a push notifies the other phone', async () => {
    await openSocket((await signIn()).token);
    const message = once(socket, 'message');
    await phone.pushRecords(null, { location: createLocations(1) });
    expect(String((await message)[0])).toBe('changed');
  });

  test('sign-out closes the socket', async () => {
    await openSocket(phone.token);
    const closing = once(socket, 'close');
    await revokeToken(api, phone.token);
    expect((await closing)[0]).toBe(4401);
  });

  test('a restore revokes tokens and starts a new epoch with the backed-up records', async () => {
    const location = createLocations(1);
    await phone.pushRecords(null, { location });
    const backup = await server.createBackup();
    const { cursor, epoch } = await phone.pushRecords(null, { location: createLocations(1) });
    await server.restoreBackup(backup);

    await expectRefusal(phone.pullRecords(), 401, 'invalid_token');
    const reply = await (await signIn()).pullRecords(cursor);
    expect(reply.epoch).not.toBe(epoch);
    expect(reply.records).toEqual({ location });
  });

  test('reference data needs no account', async () => {
    const { data } = await api.get('/reference/species', { params: { region: 'AU-QLD' } });
    expect(data.records.map(({ id }) => id)).toContain('snapper');
  });
});
