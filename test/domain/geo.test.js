import * as fc from 'fast-check';

import {
  doBoundsIntersect,
  getBearingDegrees,
  getBoundsAround,
  getBoundsOfPoints,
  getDestination,
  getDistanceKm,
  isInBounds,
  KM_PER_NM,
  sortByDistance,
  splitBounds,
} from '../../domain/geo';

const WEST_OF_ANTIMERIDIAN = { lat: -16.8, lon: 179.9 };
const EAST_OF_ANTIMERIDIAN = { lat: -16.8, lon: -179.9 };

const createDouble = (min, max) => fc.double({ min, max, noNaN: true });
const coordinatesArbitrary = fc.record({
  lat: createDouble(-89, 89),
  lon: createDouble(-180, 180),
});

test.each([
  [{ lat: -27.4, lon: 153.2 }, { lat: -27.3, lon: 153.3 }, 8.03, 42],
  [{ lat: -27.3, lon: 153.2 }, { lat: -27.3, lon: 153.3 }, 5.34, 90],
  [WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 11.5, 90],
])('%j to %j is %d nm on a bearing of %d', (origin, destination, expectedNm, expectedBearing) => {
  expect(getDistanceKm(origin, destination) / KM_PER_NM).toBeCloseTo(expectedNm, 2);
  expect(getBearingDegrees(origin, destination)).toBeCloseTo(expectedBearing, 0);
});

test('antipodes are half a circumference apart', () => {
  expect(getDistanceKm({ lat: 10, lon: 20 }, { lat: -10, lon: -160 })).toBeCloseTo(20015.09, 1);
});

test('a destination lies at the given distance, inside the bounds of that radius', () => {
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      createDouble(0, 360),
      createDouble(0.01, 3000),
      (origin, bearingDegrees, distanceKm) => {
        const destination = getDestination(origin, bearingDegrees, distanceKm);
        expect(getDistanceKm(origin, destination)).toBeCloseTo(distanceKm, 3);
        expect(isInBounds(destination, getBoundsAround(origin, distanceKm + 0.001))).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

test('bounds across the antimeridian split into two parts', () => {
  expect(splitBounds({ minLat: 0, maxLat: 1, minLon: 179, maxLon: -179 })).toEqual([
    { minLat: 0, maxLat: 1, minLon: 179, maxLon: 180 },
    { minLat: 0, maxLat: 1, minLon: -180, maxLon: -179 },
  ]);
});

test('the bounds of points either side of the antimeridian cross it', () => {
  expect(getBoundsOfPoints([EAST_OF_ANTIMERIDIAN, WEST_OF_ANTIMERIDIAN])).toMatchObject({
    minLon: 179.9,
    maxLon: -179.9,
  });
});

test('bounds intersect across the antimeridian', () => {
  const bounds = getBoundsAround(WEST_OF_ANTIMERIDIAN, 15);
  expect(doBoundsIntersect(bounds, getBoundsAround(EAST_OF_ANTIMERIDIAN, 8))).toBe(true);
  expect(doBoundsIntersect(bounds, getBoundsAround(EAST_OF_ANTIMERIDIAN, 5))).toBe(false);
});

test('sortByDistance orders nearest first and omits records outside the radius', () => {
  const origin = { lat: -27, lon: 153 };
  const records = [8, 12, 2].map((id) => ({ id, ...getDestination(origin, 45, id) }));
  expect(sortByDistance(records, origin, 10).map((record) => record.id)).toEqual([2, 8]);
});
