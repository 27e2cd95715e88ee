import { formatLatitude, formatLongitude } from '../coordinates';

/** Formats a mark for a message, in a chartplotter's notation and in decimal degrees. No notes. */
export function formatMarkText({ name, lat, lon }) {
  return [
    name,
    `${formatLatitude(lat)} ${formatLongitude(lon)}`,
    `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
  ].join('\n');
}
