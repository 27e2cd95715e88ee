import {
  findBestPeriod,
  getAlmanacDay,
  getAlmanacWeek,
  getWeekStartDate,
} from '../../domain/almanac';
import { addCalendarDays, formatEventTime } from '../../domain/time';

const BRISBANE = { lat: -27.47, lon: 153.03 };

function describePeriod({ type, start, end }) {
  const [from, to] = [start, end].map((time) => formatEventTime(time, 'Australia/Brisbane'));
  return `${type} ${from}-${to}`;
}

test('centres major periods on the transits, and minor ones on moonrise and moonset', () => {
  const { solunarPeriods } = getAlmanacDay(BRISBANE, '2027-01-10');

  expect(solunarPeriods.map(describePeriod)).toEqual([
    'major 00:17-02:17',
    'minor 06:18-07:18',
    'major 12:39-14:39',
    'minor 19:54-20:54',
  ]);
});

test('rates the day of a full moon 5: four for the moon and one for its rise at sunset', () => {
  expect(getAlmanacDay(BRISBANE, '2027-01-22').rating).toMatchObject({
    value: 5,
    moonPoints: 4,
    nearestPhase: 'full',
    hasTwilightPeriod: true,
  });
});

test('gives a quarter moon one moon point', () => {
  expect(getAlmanacDay(BRISBANE, '2027-01-29').rating.moonPoints).toBe(1);
});

test('uses every rating from 1 to 5, and no other, over two months', () => {
  const ratings = Array.from(
    { length: 60 },
    (_, index) => getAlmanacDay(BRISBANE, addCalendarDays('2027-01-01', index)).rating.value,
  );

  expect(new Set(ratings)).toEqual(new Set([1, 2, 3, 4, 5]));
});

test('a week is seven successive days', () => {
  const days = getAlmanacWeek(BRISBANE, '2026-12-29').map(({ date }) => date.slice(-2));

  expect(days).toEqual(['29', '30', '31', '01', '02', '03', '04']);
});

test.each([
  ['2027-01-16', '2027-01-10'],
  ['2027-01-17', '2027-01-17'],
  ['2027-01-09', '2027-01-03'],
])('on 10 January, the week that holds %s starts on %s', (date, expected) => {
  expect(getWeekStartDate(date, '2027-01-10')).toBe(expected);
});

test.each([
  ['05:00', 'major 12:39-14:39'],
  ['13:00', 'major 12:39-14:39'],
  ['15:00', 'minor 19:54-20:54'],
  ['22:00', null],
])('at %s the best remaining period is %s', (clockTime, expected) => {
  const { solunarPeriods } = getAlmanacDay(BRISBANE, '2027-01-10');

  const period = findBestPeriod(solunarPeriods, new Date(`2027-01-10T${clockTime}:00+10:00`));

  expect(period && describePeriod(period)).toBe(expected);
});
