import { createTidePredictor } from '@neaps/tide-predictor';

import {
  interpolateTideHeight,
  predictTideCurve,
  predictTideExtremes,
  predictTideState,
} from '../../domain/tides';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import stations from '../../server/tidemark/reference/seed/tide_stations.json';

const findStation = (name) => stations.find((station) => station.name === name);
const BRISBANE_BAR = findStation('Brisbane Bar');
const START = new Date('2027-01-19T00:00:00Z');
const END = new Date('2027-01-20T00:00:00Z');

// Maritime Safety Queensland's predictions for Brisbane Bar (CC BY 4.0).
const OFFICIAL_EXTREMES = [
  { time: '2027-01-19T03:20:00Z', heightM: 0.79, type: 'low' },
  { time: '2027-01-19T08:43:00Z', heightM: 1.75, type: 'high' },
  { time: '2027-01-19T14:59:00Z', heightM: 0.47, type: 'low' },
  { time: '2027-01-19T21:43:00Z', heightM: 2.52, type: 'high' },
];

test('agrees with the official table for Brisbane Bar', () => {
  const extremes = predictTideExtremes(BRISBANE_BAR, START, END);

  expect(extremes.map(({ type }) => type)).toEqual(OFFICIAL_EXTREMES.map(({ type }) => type));
  OFFICIAL_EXTREMES.forEach(({ time, heightM }, index) => {
    expect(Math.abs(extremes[index].time - new Date(time))).toBeLessThan(13 * MINUTE_MS);
    expect(Math.abs(extremes[index].heightM - heightM)).toBeLessThan(0.07);
  });
});

test.each(['Fremantle', 'Karumba', 'Bournemouth', 'Port Adelaide Outer Harbor'])(
  'alternates highs and lows in the irregular tide of %s',
  (name) => {
    const extremes = predictTideExtremes(findStation(name), START, START.getTime() + 60 * DAY_MS);

    const repeated = extremes.filter(({ type }, index) => type === extremes[index - 1]?.type);
    expect(extremes.length).toBeGreaterThan(100);
    expect(repeated).toEqual([]);
  },
);

test('finds the same extremes as the predictor’s own search, to within a minute', () => {
  const end = new Date(START.getTime() + 30 * DAY_MS);
  const expected = createTidePredictor(BRISBANE_BAR.constituents, {
    offset: BRISBANE_BAR.datumOffsetM,
    nodeCorrections: 'schureman',
  }).getExtremesPrediction({ start: START, end });

  const extremes = predictTideExtremes(BRISBANE_BAR, START, end);

  expect(extremes).toHaveLength(expected.length);
  expected.forEach(({ time, level }, index) => {
    expect(Math.abs(extremes[index].time - time)).toBeLessThan(MINUTE_MS);
    expect(extremes[index].heightM).toBeCloseTo(level, 3);
  });
});

test('adds the fixed height offset of a subordinate station', () => {
  const offsets = { height: { type: 'fixed', high: 0.3, low: -0.1 } };
  const [low, high] = predictTideExtremes(BRISBANE_BAR, START, END);

  const extremes = predictTideExtremes({ ...BRISBANE_BAR, offsets }, START, END);

  expect(extremes.slice(0, 2).map(({ heightM }) => heightM)).toEqual([
    expect.closeTo(low.heightM - 0.1),
    expect.closeTo(high.heightM + 0.3),
  ]);
});

test('leaves out an extreme a minute before the range', () => {
  const [first, second] = predictTideExtremes(BRISBANE_BAR, START, END);

  const [actual] = predictTideExtremes(BRISBANE_BAR, first.time.getTime() + MINUTE_MS, END);

  expect(actual.type).toBe(second.type);
});

test('applies the offsets of a subordinate station, also across the start of the range', () => {
  const offsets = { time: { high: 90, low: 90 }, height: { type: 'ratio', high: 0.5, low: 0.5 } };
  const [reference] = predictTideExtremes(BRISBANE_BAR, START, END);
  const startMs = reference.time.getTime() + 60 * MINUTE_MS;

  const [subordinate] = predictTideExtremes({ ...BRISBANE_BAR, offsets }, startMs, END);

  expect((subordinate.time - reference.time) / MINUTE_MS).toBeCloseTo(90, 0);
  expect(subordinate.heightM).toBeCloseTo(reference.heightM / 2);
});

test('the curve passes through the extremes', () => {
  const curve = predictTideCurve(BRISBANE_BAR, START, END);

  for (const { time, heightM } of predictTideExtremes(BRISBANE_BAR, START, END)) {
    expect(interpolateTideHeight(curve, time)).toBeCloseTo(heightM);
  }
});

describe('the curve of a subordinate station', () => {
  const RATIO_OFFSETS = {
    time: { high: 95, low: -40 },
    height: { type: 'ratio', high: 0.8, low: 1.1 },
  };
  const FIXED_OFFSETS = {
    time: { high: -200, low: -170 },
    height: { type: 'fixed', high: 0.3, low: -0.1 },
  };

  test.each([
    ['Brisbane Bar', RATIO_OFFSETS],
    ['Brisbane Bar', FIXED_OFFSETS],
    ['Karumba', RATIO_OFFSETS],
  ])('matches the predictor’s own, to 5 mm, from %s (case %#)', (name, offsets) => {
    const station = { ...findStation(name), offsets };
    const expected = createTidePredictor(station.constituents, {
      offset: station.datumOffsetM,
      nodeCorrections: 'schureman',
    }).getTimelinePrediction({ start: START, end: END, timeFidelity: 900, offsets });

    const curve = predictTideCurve(station, START, END);

    expect(curve).toEqual(
      expected.map(({ time, level }) => ({ time, heightM: expect.closeTo(level) })),
    );
  });

  test('passes through the station’s extremes', () => {
    const station = { ...BRISBANE_BAR, offsets: RATIO_OFFSETS };

    const curve = predictTideCurve(station, START, END);

    for (const { time, heightM } of predictTideExtremes(station, START, END)) {
      expect(interpolateTideHeight(curve, time)).toBeCloseTo(heightM);
    }
  });

  test('is the datum offset if the level never turns', () => {
    const station = { constituents: [], datumOffsetM: 1.2, offsets: RATIO_OFFSETS };

    const heights = predictTideCurve(station, START, END).map(({ heightM }) => heightM);

    expect(new Set(heights)).toEqual(new Set([1.2]));
  });
});

test('the curve has no height outside its range', () => {
  const curve = predictTideCurve(BRISBANE_BAR, START, END);

  expect(interpolateTideHeight(curve, START.getTime() - MINUTE_MS)).toBeNull();
});

test.each([
  ['high', -120, 'rising'],
  ['high', -20, 'high'],
  ['high', 20, 'high'],
  ['low', -120, 'falling'],
  ['low', 20, 'low'],
])('relative to a %s tide, at %i minutes the state is %s', (type, offsetMinutes, expected) => {
  const { time } = predictTideExtremes(BRISBANE_BAR, START, END).find((tide) => tide.type === type);

  const tide = predictTideState(BRISBANE_BAR, time.getTime() + offsetMinutes * MINUTE_MS);

  expect(tide.tideState).toBe(expected);
  expect(Math.abs(new Date(tide.tideTime) - time)).toBeLessThan(MINUTE_MS);
});

test('finds the next extreme of a once-daily tide', () => {
  const station = { ...BRISBANE_BAR, constituents: [{ name: 'K1', amplitude: 1, phase: 0 }] };
  const low = predictTideExtremes(station, START, END).find(({ type }) => type === 'low');

  expect(predictTideState(station, low.time.getTime() + 40 * MINUTE_MS).tideState).toBe('rising');
});
