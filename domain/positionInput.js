import {
  formatLatitude,
  formatLongitude,
  isCoordinatePair,
  parseCoordinates,
  parseLatitude,
  parseLongitude,
} from './coordinates';

const POOR_ACCURACY_M = 100;

/**
 * The value of a position field.
 * @typedef {object} PositionInput
 * @property {'auto' | 'gps' | 'typed' | 'pasted' | 'pin' | 'photo' | 'stored' | 'none'} source `auto` is a
 *   fix that the form attaches by itself, and `gps` one that the user asked for.
 * @property {{ lat: number, lon: number } | null} coordinates Null when typed or not yet known.
 * @property {number | null} accuracyM
 * @property {string} latText
 * @property {string} lonText
 */

/** @returns {PositionInput} */
export function createPositionInput(source, position = null) {
  return {
    source,
    coordinates: position && { lat: position.lat, lon: position.lon },
    accuracyM: position?.accuracyM ?? null,
    latText: position ? formatLatitude(position.lat) : '',
    lonText: position ? formatLongitude(position.lon) : '',
  };
}

function differsByOneKeystroke(first, second) {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  if (longer.length !== shorter.length + 1) return false;
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) index += 1;
  return shorter.slice(index) === longer.slice(index + 1);
}

/** Returns `input` with `changes` typed into `latText` or `lonText`. A pasted pair fills both. */
export function typePositionInput(input, changes) {
  const [[name, text]] = Object.entries(changes);
  if (!differsByOneKeystroke(text, input[name]) && isCoordinatePair(text))
    return createPositionInput('pasted', parseCoordinates(text));
  return { ...input, ...changes, source: 'typed', coordinates: null, accuracyM: null };
}

/** Returns `{ coordinates }`, which may be null, or `{ latError, lonError }` for invalid text. */
export function resolvePositionInput({ source, coordinates, latText, lonText }) {
  if (source !== 'typed') return { coordinates };
  if (lonText.trim() === '') {
    if (latText.trim() === '') return { coordinates: null };
    if (isCoordinatePair(latText)) return { coordinates: parseCoordinates(latText) };
  }
  const latitude = parseLatitude(latText);
  const longitude = parseLongitude(lonText);
  if (latitude.error || longitude.error) {
    return { coordinates: null, latError: latitude.error, lonError: longitude.error };
  }
  return { coordinates: { lat: latitude.value, lon: longitude.value } };
}

/** Returns whether a position or a position input is too inaccurate to save without a warning. */
export function hasPoorAccuracy({ accuracyM }) {
  return accuracyM > POOR_ACCURACY_M;
}

/** Returns the warning for a position or a position input that `hasPoorAccuracy`. */
export function describePoorAccuracy({ accuracyM }) {
  return `Weak GPS signal: this could be out by ${Math.round(accuracyM)} m.`;
}

/** Returns `label` with the accuracy of `position`, if that is known: 'Your position · ±5 m'. */
export function appendAccuracy(label, { accuracyM }) {
  return accuracyM === null ? label : `${label} · ±${Math.round(accuracyM)} m`;
}
