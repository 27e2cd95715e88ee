import { AxiosError } from 'axios';

import { createApiClient } from '../../../services/api/client';
import { startSyncEngine } from '../../../services/sync/syncEngine';
import { createCatch } from '../../support/createCatch';
import { createInProcessServer } from '../../support/createInProcessServer';
import { createSyncPhone, requestCredentials } from '../../support/syncPhone';

let server;
let phone;
let engine;
let sockets;
let onStatusChange;
let onTokenChange;

class FakeWebSocket {
  constructor() {
    sockets.push(this);
  }
  close() {
    this.isClosed = true;
  }
}

const getPhase = () => onStatusChange.mock.lastCall[0].phase;
const isSyncRunning = () => getPhase() === 'syncing' || onStatusChange.mock.lastCall[0].isRetrying;
const saveCatch = (target = phone) => target.log.records.save('catch', createCatch());
const getSyncState = async ({ id }) => (await phone.log.records.get('catch', id)).syncState;
const setOnline = (isOnline) => phone.platform.simulator.setState({ isOnline });

/** Advances the fake timers, and lets any sync that they start finish. */
async function advanceTime(milliseconds = 0) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  do await new Promise(setImmediate);
  while (isSyncRunning() && onTokenChange.mock.lastCall?.[0] !== null);
}

function refuseRequests(status, data) {
  phone.sendRequest = jest.fn(async (config) => {
    throw new AxiosError('Refused', undefined, config, {}, { status, data, headers: {} });
  });
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  server = createInProcessServer();
  const { token } = await requestCredentials(server, 'angler@example.com');
  phone = await createSyncPhone(server, token, { WebSocket: FakeWebSocket });
  onStatusChange = jest.fn();
  onTokenChange = jest.fn();
  const { platform, log } = phone;
  const api = createApiClient(platform);
  engine = startSyncEngine({ platform, api, log, token, onStatusChange, onTokenChange });
  await advanceTime();
});

afterEach(async () => {
  await engine.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a write starts a sync', async () => {
  const record = await saveCatch();
  await advanceTime(500);
  expect(await getSyncState(record)).toBe('synced');
});

test('a write with no signal stays local until the phone reconnects', async () => {
  setOnline(false);
  const record = await saveCatch();
  await advanceTime(3_600_000);
  expect([getPhase(), await getSyncState(record)]).toEqual(['offline', 'local']);

  setOnline(true);
  await advanceTime();
  expect(await getSyncState(record)).toBe('synced');
});

test('a notification pulls the change of another phone', async () => {
  const otherPhone = await createSyncPhone(server, phone.token);
  await saveCatch(otherPhone);
  await otherPhone.sync();
  sockets[0].onmessage({ data: 'changed' });
  await advanceTime();
  expect(await phone.log.catches.count()).toBe(1);
});

test('a dropped socket is opened again', async () => {
  sockets[0].onclose({ code: 1006 });
  await advanceTime(2000);
  expect(sockets).toHaveLength(2);
});

test('the delay between retries doubles', async () => {
  refuseRequests(503, { code: 'storage_unavailable' });
  await engine.retry();
  const requestCounts = [];
  for (let second = 1; second <= 7; second += 1) {
    await advanceTime(1000);
    requestCounts.push(phone.sendRequest.mock.calls.length);
  }
  expect(requestCounts).toEqual([1, 2, 2, 2, 2, 3, 3]);
});

test('records move to error after three failures, and still sync later', async () => {
  server.switches.isOffline = true;
  const record = await saveCatch();
  const syncStates = [];
  for (const delayMs of [500, 2000, 4000, 8000]) {
    server.switches.isOffline = delayMs < 8000;
    await advanceTime(delayMs);
    syncStates.push(await getSyncState(record));
  }
  expect(syncStates).toEqual(['local', 'local', 'error', 'synced']);
});

test('a 401 from the API ends the session and keeps the record', async () => {
  server.switches.isUnauthorized = true;
  const record = await saveCatch();
  await engine.retry();
  expect(onTokenChange).toHaveBeenCalledWith(null);
  expect(await getSyncState(record)).toBe('local');
});

test('a 401 from a captive portal does not end the session', async () => {
  refuseRequests(401, '<html>Log in</html>');
  await engine.retry();
  expect([getPhase(), onTokenChange.mock.calls]).toEqual(['offline', []]);
});

test('a renewed token is reported and used', async () => {
  const { token: renewedToken } = await requestCredentials(server, 'angler@example.com');
  phone.sendRequest = jest.fn(async (config) => {
    const response = await server.sendRequest(config);
    return { ...response, data: { ...JSON.parse(response.data), renewedToken } };
  });
  await engine.retry();
  await engine.retry();
  expect(onTokenChange).toHaveBeenCalledWith(renewedToken);
  expect(phone.sendRequest.mock.lastCall[0].headers.Authorization).toBe(`Bearer ${renewedToken}`);
});

test('a stopped engine leaves no socket, timer or subscription', async () => {
  await engine.stop();
  await saveCatch();
  expect([sockets[0].isClosed, jest.getTimerCount()]).toEqual([true, 0]);
});
