// Three phones write and sync under random faults. A seed fixes the whole history.
import { createRandom, createSampleId } from '../../../dev/samples/random';
import { UserError } from '../../../domain/errors';
import { getFieldNames } from '../../../domain/recordTypes';
import { HOUR_MS } from '../../../domain/time';
import { getErrorCode } from '../../../services/api/errors';
import { convertRow, TABLES } from '../../../services/records/tables';
import { createTombstone, isTombstone } from '../../../services/sync/mergeRecords';
import { createFakeFiles } from '../../fakes/createFakeFiles';
import { createFakeSqlite } from '../../fakes/createFakeSqlite';
import { createCatch } from '../../support/createCatch';
import {
  addPhoto,
  createEmail,
  createSyncPhone,
  requestCredentials,
} from '../../support/syncPhone';

const STEP_COUNT = 60;
// Small, so that most pushes span pages that overlap in time.
const PUSH_PAGE_SIZE = 2;
const TYPES = ['catch', 'photo'];
const CLOCK_SKEWS_MS = [0, 0, 1, -HOUR_MS, HOUR_MS, -400 * 24 * HOUR_MS];

class InjectedFault extends Error {}

/** Wraps `sqlite` so that, as in a killed process, no call succeeds once `remainingCalls` is spent. */
function createKillableSqlite(sqlite, processState) {
  const guardCall =
    (method) =>
    async (...callArguments) => {
      processState.remainingCalls -= 1;
      if (processState.remainingCalls < 0) throw new InjectedFault('The process was killed');
      return method(...callArguments);
    };
  return {
    async openDatabase(name) {
      const connection = await sqlite.openDatabase(name);
      if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
      const methods = Object.entries(connection).map(([key, method]) => [key, guardCall(method)]);
      return Object.fromEntries(methods);
    },
  };
}

function getSyncedFields(type, record) {
  if (isTombstone(record)) return createTombstone(record);
  return Object.fromEntries(getFieldNames(type).map((name) => [name, record[name]]));
}

async function readRecords({ log }) {
  const recordsById = {};
  for (const type of TYPES) {
    for (const row of await log.database.getAll(`SELECT * FROM ${TABLES[type].name}`)) {
      recordsById[row.id] = getSyncedFields(type, convertRow(type, row));
    }
  }
  return recordsById;
}

/**
 * Runs one history against `server`, and then lets every phone sync with no faults.
 * @param {{ time: number }} clock True time, which the simulation advances.
 * @returns Every write that a phone completed, and the final state of the three phones and of a
 *   fourth that only downloads.
 */
export async function runSimulation(server, seed, clock) {
  const random = createRandom(seed);
  const isChosen = (probability) => random.getFraction() < probability;
  const email = createEmail();
  const writes = [];
  const delayedRequests = [];
  let { token } = await requestCredentials(server, email);
  let idCount = 0;
  let hasFaults = true;

  const createId = () => createSampleId(9, idCount++);
  const sendCopy = (config) => server.sendRequest({ ...config, headers: config.headers.concat() });

  async function sendUnreliably(config) {
    if (!hasFaults) return sendCopy(config);
    if (isChosen(0.15)) delayedRequests.push(config);
    if (isChosen(0.1)) throw new InjectedFault('The request was dropped');
    if (isChosen(0.2)) await runRandomAction();
    if (isChosen(0.1)) await sendCopy(config);
    const response = await sendCopy(config);
    if (isChosen(0.3)) await runRandomAction();
    if (isChosen(0.1)) throw new InjectedFault('The reply was lost');
    return response;
  }

  async function launchApp(device) {
    device.processState = { remainingCalls: Infinity };
    device.phone = await createSyncPhone(server, token, {
      sqlite: createKillableSqlite(device.sqlite, device.processState),
      files: device.files,
      getDeviceTime: () => clock.time + device.skewMs,
    });
    device.phone.sendRequest = sendUnreliably;
  }

  async function writeRecord({ phone }) {
    const { database, records } = phone.log;
    const type = isChosen(0.15) ? 'photo' : 'catch';
    const rows = await database.getAll(
      `SELECT id FROM ${TABLES[type].name} WHERE createdAt IS NOT NULL ORDER BY id`,
    );
    const { id } = rows.length > 0 && isChosen(0.75) ? random.pickItem(rows) : {};
    const notes = `write ${writes.length}`;
    let record;
    if (type === 'catch') {
      const values = id ? { id, deleted: isChosen(0.25) } : createCatch({ id: createId() });
      record = await records.save(type, { ...values, notes }).catch((error) => {
        if (!(error instanceof UserError)) throw error;
      });
    } else if (id && isChosen(0.4)) {
      [record] = await records.remove(type, id);
    } else {
      const photoId = await addPhoto(phone, createId(), createId());
      record = await records.get(type, photoId);
    }
    // There is no write if a concurrent sync has just purged the record.
    if (record) writes.push(getSyncedFields(type, record));
  }

  async function syncDevice(device) {
    if (device.isSyncing) return;
    device.isSyncing = true;
    device.phone.token = token;
    const isKilled = hasFaults && isChosen(0.2);
    if (isKilled) device.processState.remainingCalls = Math.floor(random.getBetween(0, 40));
    try {
      await device.phone.sync({ pageSize: PUSH_PAGE_SIZE });
    } catch (error) {
      const isExpected = error instanceof InjectedFault || getErrorCode(error) === 'invalid_token';
      if (!hasFaults || !isExpected) throw error;
    }
    if (isKilled) await launchApp(device);
    device.isSyncing = false;
  }

  async function runRandomAction() {
    const device = random.pickItem(devices);
    // Time often stands still, which makes ties.
    if (isChosen(0.4)) clock.time += Math.floor(random.getBetween(1, 60_000));
    if (isChosen(0.05)) device.skewMs = random.pickItem(CLOCK_SKEWS_MS);
    if (isChosen(0.03)) server.purgeDeletedRecords?.();
    if (isChosen(0.15) && delayedRequests.length > 0) {
      await sendCopy(random.pickItem(delayedRequests)).catch(() => {});
    }
    if (isChosen(0.45)) await syncDevice(device);
    else if (device.processState.remainingCalls === Infinity) await writeRecord(device);
  }

  const createDevice = () => ({
    sqlite: createFakeSqlite(),
    files: createFakeFiles(),
    skewMs: random.pickItem(CLOCK_SKEWS_MS),
  });
  const devices = [createDevice(), createDevice(), createDevice()];
  for (const device of devices) await launchApp(device);

  const backupStep = Math.floor(random.getBetween(0, STEP_COUNT / 2));
  const restoreStep = Math.floor(random.getBetween(STEP_COUNT / 2, STEP_COUNT));
  let backup;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await runRandomAction();
    if (step === backupStep) backup = await server.createBackup();
    if (step === restoreStep) {
      await server.restoreBackup(backup);
      ({ token } = await requestCredentials(server, email));
    }
  }

  hasFaults = false;
  devices.push(createDevice());
  await launchApp(devices[3]);
  for (const device of [...devices, ...devices]) await syncDevice(device);

  const finalStates = [];
  for (const { phone, files, sqlite } of devices) {
    const recordsById = await readRecords(phone);
    const livePhotos = Object.values(recordsById).filter((item) => item.ownerId && !item.deleted);
    const photoFiles = livePhotos.map(({ id }) => [
      id,
      files.contents.get(phone.log.photos.getLocalUri(id)),
    ]);
    finalStates.push({ recordsById, filesById: Object.fromEntries(photoFiles) });
    await sqlite.deleteDatabase('log.db');
  }
  return { writes, finalStates };
}
