import { findStrongestPattern } from '../../domain/insights';
import { MOON_PHASES } from '../../domain/moon';

/** Returns `catchCount` catches, spread evenly over each condition that `conditions` omits. */
function buildCounts(catchCount, conditions = {}) {
  return Array.from({ length: catchCount }, (_, index) => ({
    hour: (index * 7) % 24,
    tideState: ['rising', 'falling', 'falling', 'rising', 'rising'][index % 5],
    moonPhase: MOON_PHASES[((index * 2) % 8) + 1],
    catchCount: 1,
    ...conditions,
  }));
}

test('states a combination of tide and time with its counts', () => {
  const counts = [...buildCounts(24, { hour: 5, tideState: 'rising' }), ...buildCounts(17)];
  expect(findStrongestPattern(counts, 20, 'Snapper')).toMatchObject({
    headline: 'Most came on a rising tide in the early morning',
    detail: '25 of your 41 Snapper catches',
  });
});

test('leaves the tide out when it makes no difference', () => {
  const pattern = findStrongestPattern(buildCounts(30, { hour: 22 }), 20, null);
  expect(pattern.headline).toBe('Most came at night');
});

test('says "Many" for a pattern that holds half the catches or fewer', () => {
  const counts = [...buildCounts(20, { moonPhase: 'full' }), ...buildCounts(30)];
  expect(findStrongestPattern(counts, 30, null).headline).toBe('Many came on a full moon');
});

test('counts a tide pattern among catches with a known tide', () => {
  const counts = [
    ...buildCounts(12, { tideState: 'high' }),
    ...buildCounts(20, { tideState: 'unknown' }),
  ];
  expect(findStrongestPattern(counts, 32, null).detail).toBe(
    '12 of your 12 catches with a known tide',
  );
});

test('finds no pattern in nine catches', () => {
  expect(findStrongestPattern(buildCounts(9, { hour: 5 }), 9, null)).toBeNull();
});

test('finds no pattern in many catches of one weekend', () => {
  expect(findStrongestPattern(buildCounts(80, { moonPhase: 'full' }), 2, null)).toBeNull();
});

test('finds no pattern in evenly spread catches', () => {
  expect(findStrongestPattern(buildCounts(120), 60, null)).toBeNull();
});

test('finds no time pattern in catches without a time', () => {
  expect(findStrongestPattern(buildCounts(40, { hour: null }), 20, null)).toBeNull();
});
