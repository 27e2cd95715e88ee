import { sortByDistance } from '../../domain/geo';
import { HOUR_MS } from '../../domain/time';

const MAX_SNAPSHOT_COUNT = 40;
// A boat soon leaves the grid cell of its ramp, where it last had signal.
const NEARBY_RADIUS_KM = 30;
// A nearer snapshot is preferred to a newer one unless it is older by more than this.
const MAX_AGE_DIFFERENCE_MS = 3 * HOUR_MS;

/** Returns the snapshot of the grid cell `placeKey`, or null. */
export async function readSnapshot(database, placeKey) {
  const row = await database.getFirst('SELECT * FROM conditionsSnapshots WHERE placeKey = ?', [
    placeKey,
  ]);
  return row && { ...row, weather: JSON.parse(row.weather), marine: JSON.parse(row.marine) };
}

/** Returns the best snapshot within 30 km of `coordinates`, with its `distanceKm`, or null. */
export async function readNearbySnapshot(database, coordinates) {
  const rows = await database.getAll(
    'SELECT placeKey, lat, lon, fetchedAt FROM conditionsSnapshots',
  );
  const nearbyRows = sortByDistance(rows, coordinates, NEARBY_RADIUS_KM);
  const newestMs = Math.max(...nearbyRows.map((row) => Date.parse(row.fetchedAt)));
  const bestRow = nearbyRows.find(
    (row) => newestMs - Date.parse(row.fetchedAt) <= MAX_AGE_DIFFERENCE_MS,
  );
  if (!bestRow) return null;
  const snapshot = await readSnapshot(database, bestRow.placeKey);
  return snapshot && { ...snapshot, distanceKm: bestRow.distanceKm };
}

/** Stores `snapshot`, and deletes the oldest snapshots beyond the limit. */
export function writeSnapshot(database, snapshot) {
  const { placeKey, lat, lon, fetchedAt, expiresAt, weather, marine } = snapshot;
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      'INSERT OR REPLACE INTO conditionsSnapshots VALUES (?, ?, ?, ?, ?, ?, ?)',
      [placeKey, lat, lon, fetchedAt, expiresAt, JSON.stringify(weather), JSON.stringify(marine)],
    );
    await transaction.run(
      `DELETE FROM conditionsSnapshots WHERE placeKey NOT IN (
         SELECT placeKey FROM conditionsSnapshots ORDER BY fetchedAt DESC LIMIT ?)`,
      [MAX_SNAPSHOT_COUNT],
    );
  });
}
