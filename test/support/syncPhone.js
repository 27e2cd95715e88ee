import { randomUUID } from 'node:crypto';

import { getFieldNames } from '../../domain/recordTypes';
import { requestCode, verifyCode } from '../../services/api/auth';
import { createApiClient } from '../../services/api/client';
import { createSyncApi } from '../../services/api/sync';
import { openLogServices } from '../../services/openLogServices';
import { syncLog } from '../../services/sync/syncLog';
import { createServicePlatform } from '../fakes/createServicePlatform';

// A 1 × 1 PNG. Decoders ignore whatever follows it.
const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

export const createEmail = () => `${randomUUID()}@example.com`;

/** Returns a valid image whose bytes differ for each `label`. */
export const createImageBytes = (label) => new Uint8Array([...PNG_BYTES, ...Buffer.from(label)]);

/** Signs in through the API, and returns `{ token, userId, email }`. */
export async function requestCredentials(server, email) {
  const api = createApiClient({ serverUrl: server.serverUrl, httpAdapter: server.sendRequest });
  await requestCode(api, email);
  return verifyCode(api, email, server.getCode(email));
}

/** Returns `recordsByType` as `pushRecords` takes it. A record's unknown keys become fields too. */
export function serializeTables(recordsByType) {
  const tables = Object.entries(recordsByType).map(([type, records]) => {
    const fields = [...new Set([...getFieldNames(type), ...records.flatMap(Object.keys)])];
    const rows = records.map((record) => fields.map((name) => record[name] ?? null));
    return [type, { fields, rows }];
  });
  return JSON.stringify(Object.fromEntries(tables));
}

/** Attaches a new photo, whose content is `createImageBytes(id)`, and returns its id. */
export async function addPhoto({ log, platform }, ownerId, id = randomUUID()) {
  const photo = { id, localUri: log.photos.getLocalUri(id), width: 1, height: 1 };
  await platform.files.writeBytes(photo.localUri, createImageBytes(id));
  await log.records.write((writer) => log.photos.saveForOwner(writer, ownerId, [photo]));
  return id;
}

/** Returns the bytes of each of an owner's photos, or null for one whose file the phone lacks. */
export async function readPhotos({ log, platform }, ownerId) {
  const photos = await log.photos.getForOwner(ownerId);
  return photos.map(({ localUri }) => platform.files.contents.get(localUri) ?? null);
}

/**
 * A log and the app's sync code, with no timers: it syncs when `sync()` is called.
 * Assign to `sendRequest` to intercept its requests, and to `token` to sign it in again.
 */
export async function createSyncPhone(server, token, { getDeviceTime, ...platformOverrides } = {}) {
  const phone = { token, sendRequest: server.sendRequest };
  const sendRequest = (config) => phone.sendRequest(config);
  const platform = {
    ...createServicePlatform({ serverUrl: server.serverUrl, sendRequest }),
    ...platformOverrides,
  };
  const syncApi = createSyncApi(createApiClient(platform), () => phone.token);
  const log = await openLogServices(platform, 'log', getDeviceTime);
  const sync = (options) => syncLog({ platform, log, syncApi, ...options });
  return Object.assign(phone, { platform, log, sync });
}
