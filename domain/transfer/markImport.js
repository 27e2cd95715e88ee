import { NAME_MAX_LENGTH, NOTES_MAX_LENGTH } from '../recordFields';
import { guessLocationKind } from './gpxSymbols';

/**
 * @typedef {object} MarkCandidate A GPX point, as the location that importing it would save.
 * @property {string} groupKey Points with one symbol and one guessed kind share a key.
 * @property {string} symbol
 * @property {{ kind, name, lat, lon, notes, createdAt }} location
 */

// About one metre, which absorbs the rounding of a trip through a chartplotter.
const POSITION_STEPS_PER_DEGREE = 1e5;

function getPositionKey({ lat, lon }) {
  const toSteps = (degrees) => Math.round(degrees * POSITION_STEPS_PER_DEGREE);
  return `${toSteps(lat)} ${toSteps(lon === 180 ? -180 : lon)}`;
}

/** Creates the set of marks that a GPX point can duplicate, by name and position. */
export function createMarkIndex() {
  const keys = new Set();
  const getKey = (mark) => `${getPositionKey(mark)} ${mark.name.trim().toLowerCase()}`;
  return {
    add(mark) {
      keys.add(getKey(mark));
      // A point without a name duplicates any mark at its position.
      keys.add(getKey({ ...mark, name: '' }));
    },
    has: (mark) => keys.has(getKey(mark)),
  };
}

/**
 * Converts a GPX point to a candidate and adds it to `markIndex`.
 * @param {import('../gpx').GpxPoint} point
 * @param {number} pointNumber Numbers the default name.
 * @param {string} now ISO 8601; the latest possible `createdAt`.
 * @returns {{ candidate: MarkCandidate } | { isDuplicate: true } | { reason: string }}
 */
export function convertGpxPoint(point, pointNumber, markIndex, now) {
  if (point.name.length > NAME_MAX_LENGTH) {
    return { reason: `The name is longer than ${NAME_MAX_LENGTH} characters` };
  }
  if (point.notes.length > NOTES_MAX_LENGTH) {
    return { reason: `The notes are longer than ${NOTES_MAX_LENGTH} characters` };
  }
  if (markIndex.has(point)) return { isDuplicate: true };
  markIndex.add(point);

  const kind = guessLocationKind(point);
  const location = {
    kind,
    name: point.name || `Imported mark ${pointNumber}`,
    lat: point.lat,
    lon: point.lon,
    notes: point.notes,
    createdAt: point.time !== null && point.time < now ? point.time : now,
  };
  return { candidate: { groupKey: `${kind} ${point.symbol}`, symbol: point.symbol, location } };
}

/**
 * Groups candidates for the preview, largest group first.
 * @returns {{ key: string, symbol: string, kind: string, count: number }[]}
 */
export function groupCandidates(candidates) {
  const groups = new Map();
  for (const { groupKey: key, symbol, location } of candidates) {
    if (!groups.has(key)) groups.set(key, { key, symbol, kind: location.kind, count: 0 });
    groups.get(key).count += 1;
  }
  return [...groups.values()].sort((a, b) => b.count - a.count);
}
