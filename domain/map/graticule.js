import { getLongitudeSpan, normalizeLongitude } from '../geo';
import { getWorldSize } from './projection';

const STEPS_IN_MINUTES = [0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 60, 120, 300, 600, 1800];
const MIN_LINE_SPACING = 96;

function formatLabel(degrees, stepMinutes, [positiveHemisphere, negativeHemisphere]) {
  const totalMinutes = Math.round(Math.abs(degrees) * 6000) / 100;
  const hasHemisphere = totalMinutes !== 0 && totalMinutes !== 180 * 60;
  const hemisphere = degrees > 0 ? positiveHemisphere : negativeHemisphere;
  const suffix = hasHemisphere ? hemisphere : '';
  const wholeDegrees = Math.floor(totalMinutes / 60);
  if (stepMinutes >= 60) {
    return `${wholeDegrees}°${suffix}`;
  }
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(stepMinutes)));
  const minutes = totalMinutes % 60;
  return `${wholeDegrees}°${minutes < 10 ? '0' : ''}${minutes.toFixed(fractionDigits)}′${suffix}`;
}

function listMultiples(minDegrees, maxDegrees, stepMinutes) {
  const firstIndex = Math.ceil((minDegrees * 60) / stepMinutes);
  const lastIndex = Math.floor((maxDegrees * 60) / stepMinutes);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => ((firstIndex + index) * stepMinutes) / 60,
  );
}

/**
 * Returns the labelled lines of latitude and longitude inside `bounds`, at round degrees and
 * minutes that are far enough apart at `zoom` for their labels.
 * @param {import('../geo').Bounds} bounds
 * @returns {{ parallels: { lat: number, label: string }[],
 *   meridians: { lon: number, label: string }[] }}
 */
export function getGraticule(bounds, zoom) {
  const pointsPerMinute = getWorldSize(zoom) / (360 * 60);
  const stepMinutes = STEPS_IN_MINUTES.find((step) => step * pointsPerMinute >= MIN_LINE_SPACING);
  const maxLon = bounds.minLon + Math.min(getLongitudeSpan(bounds), 359);
  return {
    parallels: listMultiples(bounds.minLat, bounds.maxLat, stepMinutes).map((lat) => ({
      lat,
      label: formatLabel(lat, stepMinutes, 'NS'),
    })),
    meridians: listMultiples(bounds.minLon, maxLon, stepMinutes)
      .map(normalizeLongitude)
      .map((lon) => ({ lon, label: formatLabel(lon, stepMinutes, 'EW') })),
  };
}
