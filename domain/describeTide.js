import { KM_PER_NM } from './geo';
import { capitalizeText } from './text';
import { formatEventTime, HOUR_MS } from './time';
import { formatHeight } from './weather';

const MIN_LABEL_SPACING_MS = 8 * HOUR_MS;

export const TIDE_DISCLAIMER = 'Predictions only, not for bar crossings or navigation.';

/** Formats `distanceKm` as '9 km away', in nautical miles for imperial `units`. */
export function formatDistanceAway(distanceKm, units) {
  const [distance, unit] =
    units === 'imperial' ? [distanceKm / KM_PER_NM, 'nm'] : [distanceKm, 'km'];
  return distance < 1 ? `under 1 ${unit} away` : `${Math.round(distance)} ${unit} away`;
}

/** Returns 'Brisbane Bar · 9 km away' for a station that has `distanceKm`. */
export function describeStation(station, units) {
  return `${station.name} · ${formatDistanceAway(station.distanceKm, units)}`;
}

/** Returns '08:12 2.3 m' for a high or a low. */
export function formatExtreme({ time, heightM }, timeZone, units) {
  return `${formatEventTime(time, timeZone)} ${formatHeight(heightM, units)}`;
}

/** Returns 'High 08:12 2.3 m, low 14:24 0.6 m' for the highs and lows of a day. */
export function describeExtremes(extremes, timeZone, units) {
  const text = extremes
    .map((extreme) => `${extreme.type} ${formatExtreme(extreme, timeZone, units)}`)
    .join(', ');
  return capitalizeText(text) || 'No high or low on this day';
}

/** Returns the extremes whose labels do not collide with that of the previous one of their type. */
export function getLabelledExtremes(extremes) {
  return extremes.filter(
    ({ time }, index) => index < 2 || time - extremes[index - 2].time >= MIN_LABEL_SPACING_MS,
  );
}
