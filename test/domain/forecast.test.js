import {
  formatUpdateTime,
  getAccompanyingSeaReading,
  getHoursFrom,
  getMaximumWaveHeightM,
  getPlaceKey,
  getPressureTrend,
  getReadingAt,
  getWindPeaks,
} from '../../domain/forecast';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

const FETCHED_MS = Date.parse('2027-01-10T06:00:00+10:00');

function createHours(field, values) {
  return values.map((value, index) => ({
    time: new Date(FETCHED_MS + index * HOUR_MS).toISOString(),
    [field]: value,
  }));
}

const WEATHER = {
  fetchedAt: new Date(FETCHED_MS).toISOString(),
  current: { windKn: 5 },
  hours: createHours('windKn', [10, 11, 12, 13]),
};

test.each([
  [{ lat: -27.358, lon: 153.285 }, '-27.35,153.30'],
  [{ lat: -0.01, lon: 0.01 }, '0.00,0.00'],
])('the key of %j is %s', (coordinates, expected) => {
  expect(getPlaceKey(coordinates)).toBe(expected);
});

describe('getReadingAt', () => {
  test('uses the current reading of recent data', () => {
    expect(getReadingAt(WEATHER, FETCHED_MS + 20 * MINUTE_MS).windKn).toBe(5);
  });

  test('uses the forecast for the present hour once the data is old', () => {
    expect(getReadingAt(WEATHER, FETCHED_MS + 3 * HOUR_MS).windKn).toBe(13);
  });

  test('has no reading after the forecast has ended', () => {
    expect(getReadingAt(WEATHER, FETCHED_MS + DAY_MS)).toBeNull();
  });
});

test('old waves are not shown beside fresh weather', () => {
  const fetchedAt = new Date(FETCHED_MS - DAY_MS).toISOString();
  const marine = { fetchedAt, hours: createHours('waveHeightM', [0.5]) };

  expect(getAccompanyingSeaReading({ weather: WEATHER, marine }, FETCHED_MS)).toBeNull();
});

test('the hourly forecast starts at the present hour', () => {
  const hours = getHoursFrom(WEATHER.hours, FETCHED_MS + 70 * MINUTE_MS, 2);

  expect(hours.map(({ windKn }) => windKn)).toEqual([11, 12]);
});

test.each([
  [[1010, 1010, 1011, 1012], 'rising'],
  [[1010, 1010, 1009, 1008], 'falling'],
  [[1010, 1012, 1012, 1010.5], 'steady'],
  [[null, 1010, 1010, 1010], null],
])('the trend of the pressures %j is %s', (pressures, expected) => {
  const hours = createHours('pressureHpa', pressures);

  expect(getPressureTrend(hours, FETCHED_MS + 3 * HOUR_MS)).toBe(expected);
});

test('shows the peak of the wind in each three hours', () => {
  const hours = createHours('windKn', [10, 25, 12, 8]).map((hour) => ({ ...hour, gustKn: null }));

  expect(getWindPeaks(hours)).toEqual([{ ...hours[0], windKn: 25 }, hours[3]]);
});

test('finds the highest wave inside an interval', () => {
  const hours = createHours('waveHeightM', [0.5, null, 0.8, 3]);
  const interval = { start: FETCHED_MS, end: FETCHED_MS + 3 * HOUR_MS };

  expect(getMaximumWaveHeightM(hours, interval)).toBe(0.8);
});

test.each([
  [10 * MINUTE_MS, 'Updated 06:00'],
  [5 * HOUR_MS, 'Updated 06:00 · 5 h ago'],
  [2 * DAY_MS, 'Updated 10 Jan 06:00 · 2 days ago'],
])('describes data that is %i ms old as "%s"', (ageMs, expected) => {
  expect(formatUpdateTime(WEATHER, 'Australia/Brisbane', FETCHED_MS + ageMs)).toBe(expected);
});
