import { getMoonPosition, getMoonTimes, getPosition, getTimes } from 'suncalc';

import { DAY_MS, getDayInterval, getTimeZone, HOUR_MS, MINUTE_MS } from './time';

// suncalc reports one event of each type in a window of 24 hours. A calendar day can last 25 hours
// or hold two events of one type, so overlapping windows are scanned and their events merged.
const HALF_DAY_MS = DAY_MS / 2;
// Covers the error of suncalc's first estimate, which decides whether an event is in a window.
const MOON_WINDOW_LEAD_MS = 10 * MINUTE_MS;
// Below this latitude, successive moonrises or moonsets are always more than 24 hours apart.
const HIGH_LATITUDE_DEGREES = 60;
// The altitude that suncalc reports for the centre of the sun or the moon as it rises or sets.
const UPPER_LIMB_ALTITUDE_DEGREES = -0.35;

/** Returns the `utcOffset`, in minutes, at which suncalc's civil day starts at `startMs`. */
function getWindowOffsetMinutes(startMs) {
  return -(startMs % DAY_MS) / MINUTE_MS;
}

function scanSunWindow({ lat, lon }, startMs) {
  return getTimes(new Date(startMs), lat, lon, 0, getWindowOffsetMinutes(startMs));
}

function scanMoonWindow({ lat, lon }, startMs) {
  return getMoonTimes(new Date(startMs), lat, lon, getWindowOffsetMinutes(startMs));
}

/** Returns the distinct times of `eventType` in `windows` that fall inside the interval, in order. */
function collectTimes(windows, eventType, { start, end }) {
  const times = windows
    .map((events) => events[eventType])
    .filter((time) => time && time >= start && time < end)
    .sort((first, second) => first - second);
  return times.filter((time, index) => index === 0 || time - times[index - 1] > HOUR_MS);
}

function scanMoonWindows(coordinates, interval) {
  const startMs = interval.start.getTime();
  const firstWindow = scanMoonWindow(coordinates, startMs - MOON_WINDOW_LEAD_MS);
  const isComplete =
    Math.abs(coordinates.lat) < HIGH_LATITUDE_DEGREES &&
    interval.end - interval.start <= DAY_MS &&
    ['rise', 'set', 'transit', 'lowerTransit'].every((type) => firstWindow[type] >= interval.start);
  if (isComplete) return [firstWindow];
  return [firstWindow, scanMoonWindow(coordinates, startMs + HALF_DAY_MS)];
}

/** Returns 'normal', 'alwaysUp' or 'alwaysDown' for a body with these rises and sets in a day. */
function getHorizonState(rises, sets, isUp) {
  if (rises.length + sets.length > 0) return 'normal';
  return isUp() ? 'alwaysUp' : 'alwaysDown';
}

/**
 * Returns the sun's and the moon's events on the calendar `date` ('YYYY-MM-DD') at `coordinates`.
 * `sunrise`, `sunset`, `moonrise` and `moonset` are each the first such event, or null. `events`
 * lists every time of each type, and `start` and `end` bound the day in `timeZone`.
 */
export function getSunAndMoonTimes(coordinates, date) {
  const { lat, lon } = coordinates;
  const timeZone = getTimeZone(coordinates);
  const interval = getDayInterval(date, timeZone);
  const startMs = interval.start.getTime();
  const midday = new Date(startMs + HALF_DAY_MS);
  const sunWindows = [-HALF_DAY_MS, 0, HALF_DAY_MS].map((shiftMs) =>
    scanSunWindow(coordinates, startMs + shiftMs),
  );
  const moonWindows = scanMoonWindows(coordinates, interval);
  const events = {
    sunrise: collectTimes(sunWindows, 'sunrise', interval),
    sunset: collectTimes(sunWindows, 'sunset', interval),
    moonrise: collectTimes(moonWindows, 'rise', interval),
    moonset: collectTimes(moonWindows, 'set', interval),
    moonTransit: collectTimes(moonWindows, 'transit', interval),
    moonLowerTransit: collectTimes(moonWindows, 'lowerTransit', interval),
  };
  const isMoonUp = () => getMoonPosition(midday, lat, lon).altitude > UPPER_LIMB_ALTITUDE_DEGREES;

  return {
    ...interval,
    timeZone,
    sunrise: events.sunrise[0] ?? null,
    sunset: events.sunset[0] ?? null,
    moonrise: events.moonrise[0] ?? null,
    moonset: events.moonset[0] ?? null,
    events,
    sunState: getHorizonState(events.sunrise, events.sunset, () => isSunUp(coordinates, midday)),
    moonState: getHorizonState(events.moonrise, events.moonset, isMoonUp),
  };
}

/** Returns whether any of the sun's disc is above the horizon at `time`. */
export function isSunUp({ lat, lon }, time) {
  return getPosition(new Date(time), lat, lon).altitude > UPPER_LIMB_ALTITUDE_DEGREES;
}

/**
 * Returns the parts of a day, a result of `getSunAndMoonTimes`, in which the sun is down.
 * @returns {{ start: Date, end: Date }[]}
 */
export function getNightIntervals({ start, end, events, sunState }) {
  if (sunState !== 'normal') return sunState === 'alwaysDown' ? [{ start, end }] : [];
  const startsAtNight = (events.sunrise[0] ?? end) < (events.sunset[0] ?? end);
  const nightStarts = startsAtNight ? [start, ...events.sunset] : events.sunset;
  return nightStarts.map((nightStart) => ({
    start: nightStart,
    end: events.sunrise.find((sunrise) => sunrise >= nightStart) ?? end,
  }));
}
