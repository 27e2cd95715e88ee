import { getValue, setValue } from '../database/keyValues';

const CHECKPOINT_KEY = 'sync';

/**
 * What a log remembers about the server.
 * @typedef {object} Checkpoint
 * @property {string | null} epoch
 * @property {string | null} cursor
 * @property {number} clockOffsetMs Server time minus device time.
 * @property {number | null} syncedAt The device time at which a pull last completed.
 * @property {string | null} skippedByVersion The app version that skipped records it cannot read.
 */
const INITIAL_CHECKPOINT = {
  epoch: null,
  cursor: null,
  clockOffsetMs: 0,
  syncedAt: null,
  skippedByVersion: null,
};

/** @returns {Promise<Checkpoint>} */
export async function getCheckpoint(queries) {
  return (await getValue(queries, CHECKPOINT_KEY)) ?? INITIAL_CHECKPOINT;
}

export async function updateCheckpoint(transaction, changes) {
  await setValue(transaction, CHECKPOINT_KEY, {
    ...(await getCheckpoint(transaction)),
    ...changes,
  });
}

/** Opens the clock that stamps a log's writes: device time plus the last known server offset. */
export async function openClock(database, getDeviceTime) {
  let offsetMs = (await getCheckpoint(database)).clockOffsetMs;
  return {
    getDeviceTime,
    getTime: () => getDeviceTime() + offsetMs,

    /** Adopts the ISO timestamp `serverTime` as the current time, and returns the new offset. */
    adjustToServer(serverTime) {
      offsetMs = Date.parse(serverTime) - getDeviceTime();
      return offsetMs;
    },
  };
}
