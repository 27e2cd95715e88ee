/** Rules for reading a snapshot, whose `weather` and `marine` parts are those of GET /conditions. */
import { normalizeLongitude } from './geo';
import { formatAge, formatCalendarDate, formatClockTime, getLocalDate, HOUR_MS } from './time';

/** Data older than this is shown as a forecast with its age, never as the present. */
const CURRENT_MAX_AGE_MS = HOUR_MS;

const GRID_CELLS_PER_DEGREE = 20;
const PRESSURE_TREND_SPAN_MS = 3 * HOUR_MS;
const STEADY_PRESSURE_LIMIT_HPA = 1;

/** Rounds `coordinates` to 0.05°, so that a request does not reveal a fishing spot. */
export function roundToForecastGrid({ lat, lon }) {
  const round = (degrees) => Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  return { lat: round(lat), lon: round(normalizeLongitude(lon)) };
}

/** Returns the key of the grid cell that holds `coordinates`, such as '-27.35,153.30'. */
export function getPlaceKey(coordinates) {
  const { lat, lon } = roundToForecastGrid(coordinates);
  return `${lat.toFixed(2)},${lon.toFixed(2)}`;
}

/** Returns whether `part` is recent enough at `now` to be shown as the present. */
export function isCurrent(part, now) {
  return Math.abs(now - Date.parse(part.fetchedAt)) <= CURRENT_MAX_AGE_MS;
}

/** Returns the element of `hours` that is nearest to `time`, or null if none is within 30 minutes. */
function findHour(hours, time) {
  return hours.find((hour) => Math.abs(Date.parse(hour.time) - time) <= HOUR_MS / 2) ?? null;
}

/** Returns the reading of a weather or marine `part` that applies at `now`, or null. */
export function getReadingAt(part, now) {
  if (!part) return null;
  return part.current && isCurrent(part, now) ? part.current : findHour(part.hours, now);
}

/**
 * Returns the marine hours for display under the weather's update time: none if the marine part is
 * older than that time would suggest.
 */
export function getAccompanyingMarineHours({ weather, marine }) {
  if (!marine) return [];
  const lagMs = weather ? Date.parse(weather.fetchedAt) - Date.parse(marine.fetchedAt) : 0;
  return lagMs > CURRENT_MAX_AGE_MS ? [] : marine.hours;
}

/** Returns the accompanying marine hour of `snapshot` that is nearest to `time`, or null. */
export function getAccompanyingSeaReading(snapshot, time) {
  return findHour(getAccompanyingMarineHours(snapshot), time);
}

/** Returns up to `hourCount` of `hours`, from the one that contains `time`. */
export function getHoursFrom(hours, time, hourCount) {
  return hours.filter((hour) => Date.parse(hour.time) > time - HOUR_MS).slice(0, hourCount);
}

/**
 * Splits `hours` into blocks of three. Returns the windiest hour of each block, with the `time` at
 * which the block starts and its highest gust, so that a peak between two samples is not hidden.
 */
export function getWindPeaks(hours) {
  const windHours = hours.filter((hour) => hour.windKn !== null);
  return Array.from({ length: Math.ceil(windHours.length / 3) }, (_, blockIndex) => {
    const block = windHours.slice(blockIndex * 3, blockIndex * 3 + 3);
    const windiest = block.reduce((peak, hour) => (hour.windKn > peak.windKn ? hour : peak));
    const gusts = block.map((hour) => hour.gustKn).filter((gustKn) => gustKn !== null);
    return { ...windiest, time: block[0].time, gustKn: gusts.length ? Math.max(...gusts) : null };
  });
}

/** Returns the elements of `hours` from `start` up to, not including, `end`. */
export function getHoursWithin(hours, { start, end }) {
  return hours.filter((hour) => Date.parse(hour.time) >= start && Date.parse(hour.time) < end);
}

/** Returns 'rising', 'falling' or 'steady' over the three hours before `now`, or null if unknown. */
export function getPressureTrend(hours, now) {
  const latestHpa = findHour(hours, now)?.pressureHpa ?? null;
  const earlierHpa = findHour(hours, now - PRESSURE_TREND_SPAN_MS)?.pressureHpa ?? null;
  if (latestHpa === null || earlierHpa === null) return null;
  if (Math.abs(latestHpa - earlierHpa) < STEADY_PRESSURE_LIMIT_HPA) return 'steady';
  return latestHpa > earlierHpa ? 'rising' : 'falling';
}

/** Returns the highest wave of the `hours` within `interval`, or null if there is none. */
export function getMaximumWaveHeightM(hours, interval) {
  const heights = getHoursWithin(hours, interval)
    .map((hour) => hour.waveHeightM)
    .filter((heightM) => heightM !== null);
  return heights.length > 0 ? Math.max(...heights) : null;
}

/** Returns 'Updated 06:30', with the day and the age once `part` is no longer current. */
export function formatUpdateTime(part, timeZone, now) {
  const clockTime = formatClockTime(part.fetchedAt, timeZone);
  if (isCurrent(part, now)) return `Updated ${clockTime}`;
  const date = getLocalDate(part.fetchedAt, timeZone);
  const day = date === getLocalDate(now, timeZone) ? '' : `${formatCalendarDate(date, 'd MMM')} `;
  return `Updated ${day}${clockTime} · ${formatAge(now - Date.parse(part.fetchedAt))}`;
}
