import * as fc from 'fast-check';

import {
  advanceCourse,
  createCourse,
  findMirroredTarget,
  formatFixAge,
  formatSteering,
  formatTimeToGo,
  getCourseFigures,
  isFixStale,
} from '../../domain/course';
import { getDestination } from '../../domain/geo';
import { formatBearing, formatNauticalMiles } from '../../domain/units';

const NOW = Date.UTC(2027, 0, 10);
const TARGET = { lat: -27.3, lon: 153.3, name: 'Eastern ledge', kind: 'hotspot' };

function createFix(coordinates, overrides) {
  return {
    ...coordinates,
    accuracyM: 5,
    speedMps: 5,
    headingDegrees: 0,
    timestamp: NOW,
    ...overrides,
  };
}

/** Returns a fix `metres` due south of the target; a negative distance is north of it. */
function createFixSouthOfTarget(metres, overrides) {
  return createFix(getDestination(TARGET, 180, metres / 1000), overrides);
}

function followFixes(course, fixes) {
  return fixes.reduce(
    (current, fix, index) => advanceCourse(current, fix, fixes[index - 1]),
    course,
  );
}

describe('getCourseFigures', () => {
  test.each([
    [{ lat: -27.4, lon: 153.2 }, TARGET, '042°', '8.03 nm'],
    [{ lat: -27.3, lon: 153.2 }, TARGET, '090°', '5.34 nm'],
    [{ lat: -16.8, lon: 179.9 }, { lat: -16.8, lon: -179.9 }, '090°', '11.50 nm'],
  ])('gives the bearing and distance from %j', (origin, target, bearing, distance) => {
    const figures = getCourseFigures(createFix(origin), target);
    expect(formatBearing(figures.bearingDegrees)).toBe(bearing);
    expect(formatNauticalMiles(figures.distanceKm)).toBe(distance);
  });

  test("subtracts Moreton Bay's 11° easterly variation for the magnetic bearing", () => {
    const figures = getCourseFigures(createFixSouthOfTarget(1000), TARGET);
    expect(formatBearing(figures.magneticBearingDegrees)).toBe('349°');
  });

  test.each([
    [352, 'Steer 8° right'],
    [20, 'Steer 20° left'],
    [1, 'On course'],
  ])('on a heading of %d with the target due north says "%s"', (headingDegrees, expected) => {
    const figures = getCourseFigures(createFixSouthOfTarget(1000, { headingDegrees }), TARGET);
    expect(formatSteering(figures.steeringDegrees)).toBe(expected);
  });

  test('bases the time to go on the speed towards the target', () => {
    const fix = createFixSouthOfTarget(1000, { speedMps: 10, headingDegrees: 60 });
    expect(getCourseFigures(fix, TARGET).timeToGoMs).toBeCloseTo(200_000, 0);
  });

  test.each([
    { speedMps: -1 },
    { speedMps: null },
    { speedMps: 0 },
    { headingDegrees: -1 },
    { headingDegrees: 180 },
  ])('has no time to go with %j', (overrides) => {
    expect(getCourseFigures(createFixSouthOfTarget(1000, overrides), TARGET).timeToGoMs).toBeNull();
  });

  test('gives no NaN, infinite or negative figure for any readings', () => {
    const anyReading = fc.oneof(fc.constantFrom(null, NaN, -1), fc.integer({ min: 0, max: 360 }));
    fc.assert(
      fc.property(fc.nat(50_000), anyReading, anyReading, (metres, speedMps, headingDegrees) => {
        const fix = createFixSouthOfTarget(metres, { speedMps, headingDegrees });
        const { steeringDegrees, ...figures } = getCourseFigures(fix, TARGET);
        return Object.values(figures).every(
          (value) => value === null || (Number.isFinite(value) && value >= 0),
        );
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [14_999, false],
  [15_000, true],
])('a fix that is %d ms old is stale: %s', (ageMs, expected) => {
  expect(isFixStale(createFix(TARGET), NOW + ageMs)).toBe(expected);
});

test.each([
  [20_000, '<1 min'],
  [840_000, '14 min'],
  [3_599_000, '1 h 0 min'],
  [97_200_000, '1 d 3 h'],
])('a time to go of %d ms shows as "%s"', (milliseconds, expected) => {
  expect(formatTimeToGo(milliseconds)).toBe(expected);
});

test('the age of a fix shows seconds below a minute', () => {
  expect(formatFixAge(18_400)).toBe('18 s');
});

describe('arrival', () => {
  test.each([
    [49, NOW],
    [51, null],
  ])('at %d m from the target sets arrivedAt to %s', (metres, expected) => {
    expect(advanceCourse(createCourse(TARGET), createFixSouthOfTarget(metres)).arrivedAt).toBe(
      expected,
    );
  });

  test('is detected between two fixes 80 m either side of the target', () => {
    const fixes = [
      createFixSouthOfTarget(80),
      createFixSouthOfTarget(-80, { timestamp: NOW + 5000 }),
    ];
    expect(followFixes(createCourse(TARGET), fixes).arrivedAt).toBe(NOW + 5000);
  });

  test('is recorded only once', () => {
    const fixes = [10, 200, 10].map((metres, index) =>
      createFixSouthOfTarget(metres, { timestamp: NOW + index * 1000 }),
    );
    expect(followFixes(createCourse(TARGET), fixes).arrivedAt).toBe(NOW);
  });

  test('is not inferred across a gap in the fixes', () => {
    const fixes = [
      createFixSouthOfTarget(900),
      createFixSouthOfTarget(-900, { timestamp: NOW + 600_000 }),
    ];
    expect(followFixes(createCourse(TARGET), fixes).arrivedAt).toBeNull();
  });

  test('is not triggered by an inaccurate fix', () => {
    const fix = createFixSouthOfTarget(10, { accuracyM: 800 });
    expect(advanceCourse(createCourse(TARGET), fix).arrivedAt).toBeNull();
  });

  test('never happens for a man overboard', () => {
    const course = createCourse(TARGET, { reportedAt: NOW, fixTime: NOW });
    expect(advanceCourse(course, createFix(TARGET)).arrivedAt).toBeNull();
  });
});

describe('track', () => {
  test('ignores GPS jitter at rest', () => {
    const fixes = [1000, 1004, 998].map((metres) => createFixSouthOfTarget(metres));
    expect(followFixes(createCourse(TARGET), fixes).track).toHaveLength(1);
  });

  test('stays bounded on a long passage and keeps both ends', () => {
    const fixes = Array.from({ length: 3000 }, (_, index) =>
      createFixSouthOfTarget(100_000 - index * 30),
    );
    const { track } = followFixes(createCourse(TARGET), fixes);
    expect(track.length).toBeLessThanOrEqual(500);
    expect([track[0].lat, track.at(-1).lat]).toEqual([fixes[0].lat, fixes.at(-1).lat]);
  });
});

describe('the man overboard mark', () => {
  const nextFix = createFixSouthOfTarget(200, { timestamp: NOW + 2000 });

  test.each([
    ['is the first fix when there was none', null, nextFix.lat],
    ['stays when it came from a recent fix', NOW - 40_000, TARGET.lat],
    ['moves to the next fix when it came from an hour-old one', NOW - 3_600_000, nextFix.lat],
    ['does not move a second time', NOW + 1000, TARGET.lat],
  ])('%s', (_, fixTime, expectedLat) => {
    const course = createCourse(fixTime && TARGET, { reportedAt: NOW, fixTime });
    expect(advanceCourse(course, nextFix).target.lat).toBe(expectedLat);
  });
});

describe('findMirroredTarget', () => {
  const origin = { lat: -27.4, lon: 153.2 };

  test('suggests South for a far target whose mirrored latitude is near', () => {
    expect(findMirroredTarget(origin, { lat: 27.3, lon: 153.3 })).toEqual({
      lat: -27.3,
      lon: 153.3,
    });
  });

  test('suggests nothing for a near target', () => {
    expect(findMirroredTarget(origin, TARGET)).toBeNull();
  });

  test('suggests nothing when both hemispheres are far', () => {
    expect(findMirroredTarget(origin, { lat: 50, lon: -4 })).toBeNull();
  });
});
