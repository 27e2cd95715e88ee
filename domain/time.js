import lookUpTimeZone from '@photostructure/tz-lookup';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** @typedef {Date | string | number} Time A Date, an ISO 8601 string or epoch milliseconds. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** How far ahead of the phone's clock a record's time may be. */
export const MAX_FUTURE_MS = 5 * MINUTE_MS;

// Shorter than the time between any two changes of a zone's offset since 1970, which is a week.
const OFFSET_PERIOD_MS = 4 * DAY_MS;

const formattersByTimeZone = new Map();
const periodOffsetsByTimeZone = new Map();

// The options are limited to those that Hermes supports on both platforms.
function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  } catch {
    return null;
  }
}

/** Returns whether this phone knows the IANA time zone `timeZone`. */
export function isKnownTimeZone(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  return formattersByTimeZone.get(timeZone) !== null;
}

// A position's zone, or that of a record from another phone, can be newer than this phone's system.
function resolveTimeZone(timeZone) {
  return isKnownTimeZone(timeZone) ? timeZone : [getDeviceTimeZone(), 'UTC'].find(isKnownTimeZone);
}

/**
 * Reads the offset from the wall clock of `timeZone`. date-fns-tz is unsuitable: it passes through
 * the device's zone, so it is an hour off inside the device's own daylight-saving gap.
 */
function readOffsetMinutes(epochMs, timeZone) {
  const text = formattersByTimeZone.get(timeZone).format(new Date(epochMs));
  const [month, day, year, hour, minute] = text.match(/\d+/g);
  // With `hour12: false`, the first hour of a day is formatted as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

function getOffsetAtPeriodStart(periodIndex, timeZone) {
  if (!periodOffsetsByTimeZone.has(timeZone)) periodOffsetsByTimeZone.set(timeZone, new Map());
  const offsets = periodOffsetsByTimeZone.get(timeZone);
  if (!offsets.has(periodIndex)) {
    offsets.set(periodIndex, readOffsetMinutes(periodIndex * OFFSET_PERIOD_MS, timeZone));
  }
  return offsets.get(periodIndex);
}

/** Returns the offset of `timeZone` from UTC at `time`, in minutes, positive in the east. */
export function getUtcOffsetMinutes(time, timeZone) {
  const epochMs = new Date(time).getTime();
  const knownTimeZone = resolveTimeZone(timeZone);
  // Intl is slow, so it reads the two ends of a period once, and `time` only if they differ.
  const periodIndex = Math.floor(epochMs / OFFSET_PERIOD_MS);
  const startOffset = getOffsetAtPeriodStart(periodIndex, knownTimeZone);
  const endOffset = getOffsetAtPeriodStart(periodIndex + 1, knownTimeZone);
  return startOffset === endOffset ? startOffset : readOffsetMinutes(epochMs, knownTimeZone);
}

/** Returns a Date whose UTC fields are those of the wall clock in `timeZone`. */
function getWallClock(time, timeZone) {
  const epochMs = new Date(time).getTime();
  return new Date(epochMs + getUtcOffsetMinutes(epochMs, timeZone) * MINUTE_MS);
}

/** Returns the IANA time zone at `{ lat, lon }`, without a network. */
export function getTimeZone({ lat, lon }) {
  return lookUpTimeZone(lat, lon);
}

/** Returns the IANA time zone that the device is set to. */
export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the calendar date, 'YYYY-MM-DD', of `time` in `timeZone`. */
export function getLocalDate(time, timeZone) {
  return getWallClock(time, timeZone).toISOString().slice(0, 10);
}

/** Returns the hour, 0 to 23, of `time` in `timeZone`. */
export function getClockHour(time, timeZone) {
  return getWallClock(time, timeZone).getUTCHours();
}

/** Formats `time` in `timeZone` as '06:42'. Seconds are truncated, as on a clock. */
export function formatClockTime(time, timeZone) {
  return getWallClock(time, timeZone).toISOString().slice(11, 16);
}

/** Formats a predicted `time`, such as a sunrise, as '06:42', rounded to the nearest minute. */
export function formatEventTime(time, timeZone) {
  const rounded = formatClockTime(new Date(time).getTime() + MINUTE_MS / 2, timeZone);
  // Rounding 23:59:30 up would move the event to the start of its day.
  return rounded === '00:00' ? formatClockTime(time, timeZone) : rounded;
}

/** Formats `date` ('YYYY-MM-DD') with a date-fns `pattern`, by default as '14 Mar 2026'. */
export function formatCalendarDate(date, pattern = 'd MMM yyyy') {
  return format(parseISO(date), pattern);
}

/** Returns the calendar date `dayCount` days after `date`; both are 'YYYY-MM-DD'. */
export function addCalendarDays(date, dayCount) {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Returns the calendar date `monthCount` months after `date`; both are 'YYYY-MM-DD'. */
export function addCalendarMonths(date, monthCount) {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}

/** Formats `time` in `timeZone` as '14 Mar 2026'. */
export function formatDate(time, timeZone) {
  return formatCalendarDate(getLocalDate(time, timeZone));
}

/** Formats `time` in `timeZone` as 'Today', 'Yesterday' or '14 Mar 2026'. */
export function formatRelativeDate(time, timeZone, now = new Date()) {
  const date = getLocalDate(time, timeZone);
  const today = getLocalDate(now, timeZone);
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  return formatCalendarDate(date);
}

/** Returns the Date at which clocks in `timeZone` show `date` ('YYYY-MM-DD') and `clockTime` ('HH:mm'). */
export function parseLocalTime(date, clockTime, timeZone) {
  return fromZonedTime(`${date}T${clockTime}`, resolveTimeZone(timeZone));
}

function getStartOfDay(date, timeZone) {
  const midnight = parseLocalTime(date, '00:00', timeZone);
  // Where daylight saving starts at midnight, 00:00 does not exist and the day starts at 01:00.
  const isOnDate = getLocalDate(midnight, timeZone) === date;
  return isOnDate ? midnight : parseLocalTime(date, '01:00', timeZone);
}

/**
 * Returns the half-open interval of `date` ('YYYY-MM-DD') in `timeZone`: 23 to 25 hours.
 * @returns {{ start: Date, end: Date }}
 */
export function getDayInterval(date, timeZone) {
  return {
    start: getStartOfDay(date, timeZone),
    end: getStartOfDay(addCalendarDays(date, 1), timeZone),
  };
}

/** Formats an elapsed time as 'just now', '5 min ago', '3 h ago' or '2 days ago'. */
export function formatAge(milliseconds) {
  if (milliseconds < MINUTE_MS) return 'just now';
  if (milliseconds < HOUR_MS) return `${Math.floor(milliseconds / MINUTE_MS)} min ago`;
  if (milliseconds < 2 * DAY_MS) return `${Math.floor(milliseconds / HOUR_MS)} h ago`;
  return `${Math.floor(milliseconds / DAY_MS)} days ago`;
}
