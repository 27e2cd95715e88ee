import { getPlaceKey, roundToForecastGrid } from '../../domain/forecast';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { fetchConditions } from '../api/conditions';
import { createEmitter } from '../createEmitter';
import { getValue, setValue } from '../database/keyValues';
import { readNearbySnapshot, readSnapshot, writeSnapshot } from './snapshotTable';

export const SNAPSHOT_TTL_MS = 15 * MINUTE_MS;

const RECENT_VIEWS_KEY = 'recentConditionsViews';
const MAX_RECENT_VIEW_COUNT = 8;
const RECENT_VIEW_MAX_AGE_MS = 14 * DAY_MS;

/** Moves the `fetchedAt` of `part` to the phone's clock, so that its age is right if that is off. */
function convertToPhoneClock(part, serverTime) {
  if (!part) return null;
  const ageMs = Date.parse(serverTime) - Date.parse(part.fetchedAt);
  return { ...part, fetchedAt: new Date(Date.now() - ageMs).toISOString() };
}

function isExpired({ fetchedAt, expiresAt }) {
  return Date.now() >= Date.parse(expiresAt) || Date.now() < Date.parse(fetchedAt);
}

/** Keeps a snapshot of the weather for each grid cell that the user has looked at. */
export function createConditionsService({ database, api, tides }) {
  const changeEmitter = createEmitter();
  const downloadsByPlaceKey = new Map();
  const readRecentViews = async (queries) => (await getValue(queries, RECENT_VIEWS_KEY)) ?? [];

  async function downloadSnapshot(coordinates) {
    const placeKey = getPlaceKey(coordinates);
    const { serverTime, weather, marine, tideStation } = await fetchConditions(api, coordinates);
    if (tideStation) await tides.saveSuppliedStation(tideStation);
    if (!weather && !marine) return;
    // A part that the server lacks this time keeps its earlier data, with that data's own age.
    const previous = await readSnapshot(database, placeKey);
    await writeSnapshot(database, {
      placeKey,
      ...roundToForecastGrid(coordinates),
      fetchedAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + SNAPSHOT_TTL_MS).toISOString(),
      weather: convertToPhoneClock(weather, serverTime) ?? previous?.weather ?? null,
      marine: convertToPhoneClock(marine, serverTime) ?? previous?.marine ?? null,
    });
    changeEmitter.emit();
  }

  /** Downloads the conditions at `coordinates`. On failure it rejects and changes nothing. */
  function refresh(coordinates) {
    const placeKey = getPlaceKey(coordinates);
    if (!downloadsByPlaceKey.has(placeKey)) {
      const removeDownload = () => downloadsByPlaceKey.delete(placeKey);
      downloadsByPlaceKey.set(placeKey, downloadSnapshot(coordinates).finally(removeDownload));
    }
    return downloadsByPlaceKey.get(placeKey);
  }

  async function refreshIfExpired(coordinates) {
    const snapshot = await readSnapshot(database, getPlaceKey(coordinates));
    if (!snapshot || isExpired(snapshot)) await refresh(coordinates);
  }

  return {
    refresh,
    refreshIfExpired,
    getSnapshot: (coordinates) => readNearbySnapshot(database, coordinates),

    /** Adds `coordinates` to the places that `refreshRecentViews` keeps up to date. */
    recordView(coordinates) {
      return database.runTransaction(async (transaction) => {
        const otherViews = (await readRecentViews(transaction)).filter(
          (view) => getPlaceKey(view) !== getPlaceKey(coordinates),
        );
        const views = [
          { ...roundToForecastGrid(coordinates), viewedAt: Date.now() },
          ...otherViews,
        ];
        await setValue(transaction, RECENT_VIEWS_KEY, views.slice(0, MAX_RECENT_VIEW_COUNT));
      });
    },

    /** Refreshes each recently viewed place that has expired. Returns whether all succeeded. */
    async refreshRecentViews() {
      const views = (await readRecentViews(database)).filter(
        (view) => Date.now() - view.viewedAt < RECENT_VIEW_MAX_AGE_MS,
      );
      const results = await Promise.allSettled(views.map(refreshIfExpired));
      return results.every((result) => result.status === 'fulfilled');
    },

    /** Calls `listener()` after a snapshot is stored. */
    subscribe: changeEmitter.subscribe,
  };
}
