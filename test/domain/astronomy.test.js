import * as fc from 'fast-check';

import { getNightIntervals, getSunAndMoonTimes } from '../../domain/astronomy';
import { addCalendarDays, formatEventTime, getLocalDate, HOUR_MS } from '../../domain/time';

const BRISBANE = { lat: -27.47, lon: 153.03 };
const SYDNEY = { lat: -33.87, lon: 151.21 };
const TROMSO = { lat: 69.65, lon: 18.96 };

test('gives the sun of the local day in Brisbane at 23:55', () => {
  const date = getLocalDate('2026-12-15T23:55:00+10:00', 'Australia/Brisbane');

  const { sunrise, sunset, timeZone } = getSunAndMoonTimes(BRISBANE, date);

  expect(formatEventTime(sunrise, timeZone)).toBe('04:47');
  expect(formatEventTime(sunset, timeZone)).toBe('18:39');
  expect(getLocalDate(sunrise, timeZone)).toBe('2026-12-15');
});

test.each([
  ['2026-10-03', '05:30'],
  ['2026-10-04', '06:29'],
])('follows daylight saving in Sydney: on %s the sun rises at %s', (date, expected) => {
  const { sunrise, timeZone } = getSunAndMoonTimes(SYDNEY, date);

  expect(formatEventTime(sunrise, timeZone)).toBe(expected);
});

test('reports no moonrise on a day that has none', () => {
  const { moonrise, moonset, timeZone } = getSunAndMoonTimes(BRISBANE, '2026-12-01');

  expect(moonrise).toBeNull();
  expect(formatEventTime(moonset, timeZone)).toBe('11:21');
});

test.each([
  ['2026-06-21', 'alwaysUp'],
  ['2026-12-21', 'alwaysDown'],
])('in Tromsø on %s the sun is %s', (date, sunState) => {
  expect(getSunAndMoonTimes(TROMSO, date)).toMatchObject({ sunrise: null, sunset: null, sunState });
});

test('lists both moonrises of a day that has two', () => {
  const { events, timeZone } = getSunAndMoonTimes(TROMSO, '2027-06-25');

  expect(events.moonrise.map((time) => formatEventTime(time, timeZone))).toEqual([
    '00:21',
    '23:59',
  ]);
});

test('neither repeats nor misses a moonrise over successive days', () => {
  const positions = fc.constantFrom(BRISBANE, SYDNEY, { lat: 1.87, lon: -157.43 });

  fc.assert(
    fc.property(positions, fc.nat(730), (coordinates, dayOffset) => {
      const moonrises = [0, 1, 2, 3].flatMap((dayIndex) => {
        const date = addCalendarDays('2026-01-01', dayOffset + dayIndex);
        return getSunAndMoonTimes(coordinates, date).events.moonrise;
      });

      expect(moonrises.length).toBeGreaterThanOrEqual(3);
      moonrises.slice(1).forEach((time, index) => {
        expect(Math.floor((time - moonrises[index]) / HOUR_MS / 2)).toBe(12);
      });
    }),
    { seed: 1 },
  );
});

describe('getNightIntervals', () => {
  test('runs from midnight to sunrise and from sunset to midnight', () => {
    const day = getSunAndMoonTimes(BRISBANE, '2026-12-15');

    expect(getNightIntervals(day)).toEqual([
      { start: day.start, end: day.sunrise },
      { start: day.sunset, end: day.end },
    ]);
  });

  test('starts at a sunset that falls after midnight', () => {
    const day = getSunAndMoonTimes({ lat: 64.15, lon: -21.94 }, '2027-06-21');

    expect(getNightIntervals(day)).toEqual([{ start: day.sunset, end: day.sunrise }]);
  });

  test('is empty under the midnight sun', () => {
    expect(getNightIntervals(getSunAndMoonTimes(TROMSO, '2026-06-21'))).toEqual([]);
  });
});
