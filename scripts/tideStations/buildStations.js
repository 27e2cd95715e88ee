import { getDistanceKm } from '../../domain/geo';
import { detectRegionCode } from '../../domain/regions';
import {
  CORRECTED_NAMES,
  FAULTY_STATION_PATTERNS,
  UNSUPPORTED_TICON_CONSTITUENTS,
} from './corrections';
import { PUBLISHED_MEAN_SEA_LEVELS_M } from './meanSeaLevels';

// Lake and river gauges, which have no tide, stay below this amplitude in every constituent.
const MIN_TIDAL_AMPLITUDE_M = 0.03;
const MAIN_CONSTITUENTS = ['M2', 'S2', 'K1', 'O1'];
const SAME_GAUGE_DISTANCE_KM = 1;
const SAME_NAME_DISTANCE_KM = 10;

const round = (value, digitCount) => Number(value.toFixed(digitCount));
const isTicon = (station) => station.id.startsWith('ticon/');
const getCoordinates = (station) => ({ lat: station.latitude, lon: station.longitude });

function isUsable(station) {
  return (
    station.kind === 'tide' &&
    station.license.commercial_use &&
    'MSL' in station.datums &&
    station.chart_datum in station.datums &&
    station.harmonic_constituents.some(
      ({ name, amplitude }) =>
        MAIN_CONSTITUENTS.includes(name) && amplitude >= MIN_TIDAL_AMPLITUDE_M,
    ) &&
    !FAULTY_STATION_PATTERNS.some((pattern) => pattern.test(station.id))
  );
}

/** Ranks published constituents first, then the Bureau of Meteorology's series, then by quality. */
function compareByPreference(first, second) {
  const isBureauSeries = (station) => station.id.endsWith('-bom');
  return (
    isTicon(first) - isTicon(second) ||
    isBureauSeries(second) - isBureauSeries(first) ||
    second.quality.score - first.quality.score
  );
}

function isSameGauge(first, second) {
  const distanceKm = getDistanceKm(getCoordinates(first), getCoordinates(second));
  const isSameName = first.name.includes(second.name) || second.name.includes(first.name);
  return distanceKm < (isSameName ? SAME_NAME_DISTANCE_KM : SAME_GAUGE_DISTANCE_KM);
}

/** TICON lists a gauge once for each archive that holds its readings. */
function removeDuplicateGauges(stations) {
  const kept = [];
  for (const station of [...stations].sort(compareByPreference)) {
    if (!isTicon(station) || !kept.some((other) => isSameGauge(station, other))) kept.push(station);
  }
  return kept;
}

function getRegionCode({ country_code: countryCode, timezone: timeZone }) {
  const stateCode = countryCode === 'AU' ? detectRegionCode({ timeZone, countryCode }) : null;
  return stateCode?.startsWith('AU-') ? stateCode : countryCode;
}

function toSeedRecord(station) {
  const publishedLevelM = PUBLISHED_MEAN_SEA_LEVELS_M[station.id];
  const databaseLevelM = station.datums.MSL - station.datums[station.chart_datum];
  const constituents = station.harmonic_constituents
    .filter(({ name }) => !(isTicon(station) && UNSUPPORTED_TICON_CONSTITUENTS.has(name)))
    .map(({ name, amplitude, phase }) => ({
      name,
      amplitude: round(amplitude, 4),
      phase: round(phase, 2),
    }))
    .filter(({ amplitude }) => amplitude > 0);

  return {
    id: station.id,
    name: CORRECTED_NAMES[station.id] ?? station.name,
    regionCode: getRegionCode(station),
    lat: station.latitude,
    lon: station.longitude,
    timeZone: station.timezone,
    datumOffsetM: publishedLevelM ?? round(databaseLevelM, 3),
    isDatumEstimated: publishedLevelM === undefined && isTicon(station),
    attribution:
      publishedLevelM === undefined
        ? station.attribution
        : `${station.attribution}. Mean sea level: Maritime Safety Queensland, CC BY 4.0.`,
    constituents,
    offsets: station.offsets
      ? { time: station.offsets.time, height: station.offsets.height }
      : null,
  };
}

/**
 * Converts stations of @neaps/tide-database to seed records, one for each gauge, sorted by id.
 * @param {string[]} regionCodes Country codes such as 'NZ', or Australian states such as 'AU-QLD'.
 */
export function buildStations(databaseStations, regionCodes) {
  const selected = databaseStations.filter(
    (station) =>
      regionCodes.includes(station.country_code) || regionCodes.includes(getRegionCode(station)),
  );
  return removeDuplicateGauges(selected.filter(isUsable))
    .map(toSeedRecord)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}
