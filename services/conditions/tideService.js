import { roundToForecastGrid } from '../../domain/forecast';
import { getBoundsAround, getDistanceKm, isInBounds, sortByDistance } from '../../domain/geo';
import { MAX_STATION_DISTANCE_KM, predictTideState, UNKNOWN_TIDE } from '../../domain/tides';
import { createEmitter } from '../createEmitter';
import { getValue, setValue } from '../database/keyValues';
import { isForRegion } from '../reference/referenceStore';
import { saveRecord } from '../reference/referenceTables';

/** A station chosen by the user applies this far from where it was chosen. */
const STATION_CHOICE_RADIUS_KM = 10;

const REGION_TYPE = 'tide-stations';
// Stations that came with a reply of GET /conditions. They outlive the copy of the region.
const SUPPLIED_TYPE = 'supplied-tide-stations';
const CHOICES_KEY = 'tideStationChoices';
const MAX_CHOICE_COUNT = 100;
// The search widens in steps, so that a coast with many stations is as quick as one with few.
const SEARCH_RADII_KM = [5, 20, MAX_STATION_DISTANCE_KM];
// No point of a cell of one degree is more than 79 km from its centre.
const CELL_SEARCH_RADIUS_KM = MAX_STATION_DISTANCE_KM + 79;

/** Returns the result of `findStation`, given `listStations(coordinates, radiusKm)`. */
async function selectStation(coordinates, choices, listStations) {
  async function findFirstStation(isMatch) {
    for (const radiusKm of SEARCH_RADII_KM) {
      const station = (await listStations(coordinates, radiusKm)).find(isMatch);
      if (station) return station;
    }
    return null;
  }

  const [choice] = sortByDistance(choices, coordinates, STATION_CHOICE_RADIUS_KM);
  const chosen = choice && (await findFirstStation(({ id }) => id === choice.stationId));
  const station = chosen ?? (await findFirstStation(() => true));
  return station && { ...station, isChosen: Boolean(chosen) };
}

/** Finds the tide station of a position among those on the phone, and remembers the user's choice. */
export function createTideService({ database, reference }) {
  const changeEmitter = createEmitter();
  const readChoices = async (queries) => (await getValue(queries, CHOICES_KEY)) ?? [];

  /** Returns the stations within `radiusKm` of `coordinates`, nearest first, with `distanceKm`. */
  async function listStations(coordinates, radiusKm = MAX_STATION_DISTANCE_KM) {
    const bounds = getBoundsAround(coordinates, radiusKm);
    const copy = await reference.getCopy(REGION_TYPE);
    const bundled = reference
      .getBundled(REGION_TYPE)
      .filter((station) => isInBounds(station, bounds))
      .filter((station) => !copy || !isForRegion(station, copy.regionCode));
    const stations = [
      ...bundled,
      ...(await reference.getInBounds(SUPPLIED_TYPE, bounds)),
      ...(await reference.getInBounds(REGION_TYPE, bounds)),
    ];
    const stationsById = new Map(stations.map((station) => [station.id, station]));
    return sortByDistance([...stationsById.values()], coordinates, radiusKm);
  }

  /**
   * Returns the station chosen near `coordinates`, else the nearest, or null if none is within
   * 100 km. The station has `distanceKm` and `isChosen` added.
   */
  async function findStation(coordinates) {
    return selectStation(coordinates, await readChoices(database), listStations);
  }

  /** Returns a `findStation` for many positions, which reads each area of the database once. */
  async function createStationFinder() {
    const choices = await readChoices(database);
    const stationsByCell = new Map();
    async function listCachedStations(coordinates, radiusKm) {
      const center = { lat: Math.round(coordinates.lat), lon: Math.round(coordinates.lon) };
      const cell = `${center.lat} ${center.lon}`;
      if (!stationsByCell.has(cell)) {
        stationsByCell.set(cell, await listStations(center, CELL_SEARCH_RADIUS_KM));
      }
      const bounds = getBoundsAround(coordinates, radiusKm);
      const stations = stationsByCell.get(cell).filter((station) => isInBounds(station, bounds));
      return sortByDistance(stations, coordinates, radiusKm);
    }
    return (coordinates) => selectStation(coordinates, choices, listCachedStations);
  }

  return {
    listStations,
    findStation,
    createStationFinder,

    /** Uses the station `stationId` around `coordinates`; null returns to the nearest station. */
    async chooseStation(coordinates, stationId) {
      await database.runTransaction(async (transaction) => {
        const otherChoices = (await readChoices(transaction)).filter(
          (choice) => getDistanceKm(choice, coordinates) > STATION_CHOICE_RADIUS_KM,
        );
        // All accounts on the phone share this database, so it holds no exact position.
        const newChoices = stationId ? [{ ...roundToForecastGrid(coordinates), stationId }] : [];
        const choices = [...newChoices, ...otherChoices].slice(0, MAX_CHOICE_COUNT);
        await setValue(transaction, CHOICES_KEY, choices);
      });
      changeEmitter.emit();
    },

    /** Keeps a station that came with a reply of GET /conditions. */
    async saveSuppliedStation(station) {
      await database.runTransaction((transaction) =>
        saveRecord(transaction, SUPPLIED_TYPE, station),
      );
      changeEmitter.emit();
    },

    /** Returns `{ tideState, tideTime }` for a catch made at `time`; `coordinates` may be null. */
    async getCatchTide(coordinates, time) {
      const station = coordinates && (await findStation(coordinates));
      return station ? predictTideState(station, time) : UNKNOWN_TIDE;
    },

    /** Calls `listener()` after a station is chosen or supplied. */
    subscribe: changeEmitter.subscribe,
  };
}
