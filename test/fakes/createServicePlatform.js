import { randomUUID } from 'node:crypto';

import { createHttpAdapter, createLocation, createNetwork } from '../../dev/standIns/sensors';
import { createSimulator } from '../../dev/simulator';
import { createTimeOrderedId } from '../../domain/ids';
import { createFakeDocuments } from './createFakeDocuments';
import { createFakeFiles } from './createFakeFiles';
import { createFakeSqlite } from './createFakeSqlite';

function createKeyValueStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** A socket that never connects. Sync is correct without notifications. */
class StubWebSocket {
  close() {}
}

async function refuseRequest(config) {
  throw new Error(`No sendRequest was given to answer ${config.url}`);
}

/**
 * The part of the platform object that services need, with no React and no Jest, for service tests
 * and benchmarks. The phone starts offline unless `sendRequest`, an axios adapter, is given.
 * Other options are the simulator's initial state.
 */
export function createServicePlatform({
  serverUrl = 'http://127.0.0.1',
  sendRequest,
  WebSocket = StubWebSocket,
  ...simulatorState
} = {}) {
  const simulator = createSimulator({ isOnline: Boolean(sendRequest), ...simulatorState });
  return {
    simulator,
    serverUrl,
    httpAdapter: createHttpAdapter(simulator, sendRequest ?? refuseRequest),
    WebSocket,
    createId: () => createTimeOrderedId(randomUUID()),
    keyValueStorage: createKeyValueStorage(),
    documents: createFakeDocuments(),
    files: createFakeFiles(),
    images: {
      encodeJpeg: async (uri) => ({ uri: `${uri}.encoded.jpg`, width: 2048, height: 1536 }),
    },
    location: createLocation(simulator),
    network: createNetwork(simulator),
    sqlite: createFakeSqlite(),
    system: { appVersion: '0.0.0' },
  };
}
