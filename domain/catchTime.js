import {
  addCalendarDays,
  formatClockTime,
  getClockHour,
  getLocalDate,
  parseLocalTime,
} from './time';

// A catch always has a `caughtAt`. One millisecond past midday stands for "date only", so that a
// spreadsheet without times does not show up in Insights as a midday pattern.
const MIDDAY = '12:00';

/** Returns the `caughtAt` of a catch on `date` ('YYYY-MM-DD') whose time was not recorded. */
export function getDateOnlyCaughtAt(date, timeZone) {
  return new Date(parseLocalTime(date, MIDDAY, timeZone).getTime() + 1).toISOString();
}

/** Returns whether a catch has a time of day, rather than only a date. */
export function hasRecordedTime({ caughtAt, timeZone }) {
  return !caughtAt.endsWith(':00.001Z') || formatClockTime(caughtAt, timeZone) !== MIDDAY;
}

/** Returns the local date of a catch, 'YYYY-MM-DD'. */
export function getLocalCatchDate({ caughtAt, timeZone }) {
  return getLocalDate(caughtAt, timeZone);
}

/** Returns the local hour of a catch, 0 to 23, or null if its time was not recorded. */
export function getLocalHour(record) {
  if (!hasRecordedTime(record)) return null;
  return getClockHour(record.caughtAt, record.timeZone);
}

/** Returns the ISO time nearest to `caughtAt` at which local clocks show `clockTime` ('HH:mm'). */
export function getNearestTimeOnClock(clockTime, caughtAt, timeZone) {
  const date = getLocalDate(caughtAt, timeZone);
  const getGap = (time) => Math.abs(time - Date.parse(caughtAt));
  const [nearestTime] = [-1, 0, 1]
    .map((dayOffset) => parseLocalTime(addCalendarDays(date, dayOffset), clockTime, timeZone))
    .sort((first, second) => getGap(first) - getGap(second));
  return nearestTime.toISOString();
}
