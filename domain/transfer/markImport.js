import { NAME_MAX_LENGTH, NOTES_MAX_LENGTH } from '../recordFields';
import { normalizeText } from '../text';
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

/**
 * Creates the set of marks that a GPX point can duplicate. A point duplicates a saved mark of its
 * name within about a metre, but an earlier point of its own file only at the very same position.
 */
export function createMarkIndex() {
  const savedKeys = new Set();
  const fileKeys = new Set();
  const getSavedKey = (mark) => `${getPositionKey(mark)} ${normalizeText(mark.name)}`;
  const getFileKey = ({ lat, lon, name }) => `${lat} ${lon} ${name}`;
  return {
    addSavedMark(mark) {
      savedKeys.add(getSavedKey(mark));
      // A point without a name duplicates any mark at its position.
      savedKeys.add(getSavedKey({ ...mark, name: '' }));
    },
    addFilePoint: (point) => fileKeys.add(getFileKey(point)),
    has: (point) => fileKeys.has(getFileKey(point)) || savedKeys.has(getSavedKey(point)),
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
  markIndex.addFilePoint(point);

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
