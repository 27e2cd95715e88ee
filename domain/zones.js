/**
 * Which marine park zones apply at a position, and what to tell the angler.
 *
 * @typedef {import('../services/api/schema').components['schemas']['ZoneRecord']} Zone
 * @typedef {Zone & { distanceKm: number }} NearbyZone `distanceKm` is 0 inside the zone.
 * @typedef {object} ZoneStatus
 * @property {Zone | null} currentZone The strictest zone that contains the position.
 * @property {NearbyZone | null} adjacentZone The strictest zone within 200 m, if it is stricter.
 * @property {string | null} parkName The park whose data covers the position; null if none does.
 */
import { doBoundsIntersect, getBoundsAround, isInBounds } from './geo';
import { getDistanceToBoundaryKm, isPointInMultiPolygon } from './polygon';
import { formatKilometres } from './units';

export const NEAR_ZONE_RADIUS_KM = 25;
const ZONE_WARNING_DISTANCE_KM = 0.2;

/** The kinds of zone, strictest first. */
export const ZONE_KINDS = {
  'no-entry': {
    label: 'No entry',
    phrase: 'a pink zone',
    warning: 'No\u00a0entry.',
    tone: 'danger',
  },
  'no-take': {
    label: 'No fishing',
    phrase: 'a green zone',
    warning: 'No\u00a0fishing.',
    tone: 'danger',
  },
  research: {
    label: 'Research only',
    phrase: 'an orange research zone',
    warning: 'No\u00a0fishing.',
    tone: 'danger',
  },
  'trolling-only': {
    label: 'Trolling only',
    phrase: 'an olive buffer zone',
    warning: 'Trolling only.',
    tone: 'warning',
  },
  'limited-fishing': {
    label: 'Limited gear',
    phrase: 'a yellow zone',
    warning: 'Lines and hooks are limited.',
    tone: 'warning',
  },
  other: {
    label: 'Other limits',
    phrase: 'a restricted zone',
    warning: 'Check its rules.',
    tone: 'warning',
  },
};

const KINDS_BY_STRICTNESS = Object.keys(ZONE_KINDS);

const compareStrictness = (first, second) =>
  KINDS_BY_STRICTNESS.indexOf(first.kind) - KINDS_BY_STRICTNESS.indexOf(second.kind);

const containsPoint = (area, coordinates) =>
  isInBounds(coordinates, area.bounds) && isPointInMultiPolygon(coordinates, area.polygon);

export const getZoneTitle = (zone) => zone.name || zone.zoneType;

/** Returns an area's source without the credit in brackets that follows the park's name. */
export const getParkName = (area) => area.source.replace(/\s+\(.*\)$/, '');

/** Returns the `zones` that contain `coordinates`, strictest first. */
export function selectZonesAt(coordinates, zones) {
  return zones.filter((zone) => containsPoint(zone, coordinates)).sort(compareStrictness);
}

/**
 * Returns the `zones` that come within `radiusKm` of `coordinates`, nearest first.
 * @returns {NearbyZone[]}
 */
export function selectZonesNear(coordinates, zones, radiusKm) {
  const bounds = getBoundsAround(coordinates, radiusKm);
  const measureDistanceKm = (zone) =>
    containsPoint(zone, coordinates) ? 0 : getDistanceToBoundaryKm(coordinates, zone.polygon);
  return zones
    .filter((zone) => doBoundsIntersect(zone.bounds, bounds))
    .map((zone) => ({ ...zone, distanceKm: measureDistanceKm(zone) }))
    .filter((zone) => zone.distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** @returns {ZoneStatus} */
export function getZoneStatus(coordinates, zones, coverageTiles) {
  const [currentZone = null] = selectZonesAt(coordinates, zones);
  const stricterZones = zones.filter(
    (zone) => !currentZone || compareStrictness(zone, currentZone) < 0,
  );
  const [adjacentZone = null] = selectZonesNear(
    coordinates,
    stricterZones,
    ZONE_WARNING_DISTANCE_KM,
  ).sort(
    (first, second) => compareStrictness(first, second) || first.distanceKm - second.distanceKm,
  );
  const coveringArea =
    currentZone ?? coverageTiles.find((tile) => containsPoint(tile, coordinates));
  return { currentZone, adjacentZone, parkName: coveringArea ? getParkName(coveringArea) : null };
}

/**
 * Returns a warning for the zone that the position is in, and one for a zone that is close.
 * @param {ZoneStatus} status
 * @param {string} subject 'You are', 'This spot is'
 * @returns {{ zone: Zone, tone: string, message: string }[]}
 */
export function listZoneWarnings({ currentZone, adjacentZone }, subject) {
  const warnings = [];
  if (currentZone) {
    const { phrase, warning, tone } = ZONE_KINDS[currentZone.kind];
    warnings.push({ zone: currentZone, tone, message: `${subject} inside ${phrase}. ${warning}` });
  }
  if (adjacentZone) {
    const { phrase, label } = ZONE_KINDS[adjacentZone.kind];
    const distance = formatKilometres(adjacentZone.distanceKm);
    const message = `${subject} ${distance} from ${phrase} (${label.toLowerCase()}).`;
    warnings.push({ zone: adjacentZone, tone: 'warning', message });
  }
  return warnings;
}
