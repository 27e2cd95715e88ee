import * as fc from 'fast-check';

import {
  addCalendarDays,
  DAY_MS,
  formatAge,
  formatClockTime,
  formatDate,
  formatEventTime,
  formatRelativeDate,
  getDayInterval,
  getLocalDate,
  getTimeZone,
  getUtcOffsetMinutes,
  HOUR_MS,
  MINUTE_MS,
  parseLocalTime,
} from '../../domain/time';

const BRISBANE = 'Australia/Brisbane';

test('finds the time zone of a position', () => {
  expect(getTimeZone({ lat: -27.47, lon: 153.03 })).toBe(BRISBANE);
});

test('dates a Brisbane morning on the local day while UTC is a day behind', () => {
  const time = '2026-12-14T19:30:00.000Z';

  expect(formatDate(time, BRISBANE)).toBe('15 Dec 2026');
  expect(formatClockTime(time, BRISBANE)).toBe('05:30');
});

test('formats the first hour of a day as 00', () => {
  expect(formatClockTime('2026-12-14T14:05:00Z', BRISBANE)).toBe('00:05');
});

test.each([
  ['2026-12-14T18:46:40Z', '04:47'],
  ['2026-12-14T18:46:20Z', '04:46'],
  ['2026-12-14T13:59:50Z', '23:59'],
  ['2026-12-14T14:00:10Z', '00:00'],
])('rounds an event at %s to %s, within its own day', (time, expected) => {
  expect(formatEventTime(time, BRISBANE)).toBe(expected);
});

test.each([
  ['2026-12-14T14:00:00Z', 'Today'],
  ['2026-12-14T13:59:00Z', 'Yesterday'],
  ['2026-12-13T13:59:00Z', '13 Dec 2026'],
])('formats %s relative to 15 December as %s', (time, expected) => {
  expect(formatRelativeDate(time, BRISBANE, new Date('2026-12-15T02:00:00Z'))).toBe(expected);
});

test('adds days across a year boundary', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});

test.each([
  ['2026-10-03T15:59:30Z', 'Australia/Sydney', 600],
  ['2026-10-03T16:00:00Z', 'Australia/Sydney', 660],
  ['2026-07-01T00:00:00Z', 'Australia/Adelaide', 570],
  ['2026-07-01T00:00:00Z', 'Pacific/Honolulu', -600],
])('at %s, %s is %i minutes from UTC', (time, timeZone, expected) => {
  expect(getUtcOffsetMinutes(time, timeZone)).toBe(expected);
});

test.each([
  ['2026-10-04', 'Australia/Sydney', 23],
  ['2027-04-04', 'Australia/Sydney', 25],
  ['2027-03-14', 'America/Havana', 23],
  ['2027-03-13', 'America/Havana', 24],
])('%s in %s lasts %i hours', (date, timeZone, expectedHours) => {
  const { start, end } = getDayInterval(date, timeZone);

  expect((end - start) / HOUR_MS).toBe(expectedHours);
});

// The clocks of Boa Vista were ahead for one week only, from 8 October 2000.
test.each([
  ['Australia/Sydney', '2026-09-28'],
  ['Australia/Lord_Howe', '2026-03-30'],
  ['America/Boa_Vista', '2000-10-04'],
])('each hour around a clock change in %s agrees with Intl', (timeZone, firstDate) => {
  const formatter = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  const times = Array.from({ length: 360 }, (_, hour) => Date.parse(firstDate) + hour * HOUR_MS);

  expect(times.map((time) => formatClockTime(time, timeZone))).toEqual(times.map(formatter.format));
});

test('parsing a formatted time gives the same wall clock', () => {
  const times = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2040, 0) });
  const timeZones = fc.constantFrom(BRISBANE, 'Australia/Lord_Howe', 'America/New_York');

  fc.assert(
    fc.property(times, timeZones, (time, timeZone) => {
      const date = getLocalDate(time, timeZone);
      const clockTime = formatClockTime(time, timeZone);
      const parsed = parseLocalTime(date, clockTime, timeZone);

      expect(getLocalDate(parsed, timeZone)).toBe(date);
      expect(formatClockTime(parsed, timeZone)).toBe(clockTime);
    }),
    { seed: 1 },
  );
});

test.each([
  [-5000, 'just now'],
  [5 * MINUTE_MS, '5 min ago'],
  [30 * HOUR_MS, '30 h ago'],
  [3 * DAY_MS, '3 days ago'],
])('formats an age of %i ms as %s', (milliseconds, expected) => {
  expect(formatAge(milliseconds)).toBe(expected);
});
