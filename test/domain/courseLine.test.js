import { findHazardsAhead, findAreaCrossing, getLineBounds } from '../../domain/courseLine';
import { getDestination, getDistanceKm, isInBounds } from '../../domain/geo';
import { createArea } from '../support/createReferenceRecords';

const ORIGIN = { lat: -27.4, lon: 153.2 };
const DESTINATION = getDestination(ORIGIN, 0, 10);

function createHazard(id, aheadKm, rightKm) {
  return { id, ...getDestination(getDestination(ORIGIN, 0, aheadKm), 90, rightKm) };
}

describe('findHazardsAhead', () => {
  test('measures the distance along the line and off it', () => {
    const [result] = findHazardsAhead(ORIGIN, DESTINATION, [createHazard('snag', 4, -0.04)]);
    expect(result).toMatchObject({
      alongKm: expect.closeTo(4, 3),
      offsetKm: expect.closeTo(0.04, 3),
    });
  });

  test('lists the nearest hazard first', () => {
    const hazards = [createHazard('far', 8, 0), createHazard('near', 2, 0.099)];
    const results = findHazardsAhead(ORIGIN, DESTINATION, hazards);
    expect(results.map(({ hazard }) => hazard.id)).toEqual(['near', 'far']);
  });

  test('includes a hazard just past the target', () => {
    expect(findHazardsAhead(ORIGIN, DESTINATION, [createHazard('snag', 10.05, 0)])).toHaveLength(1);
  });

  test.each([
    ['more than 100 m off the line', 4, 0.101],
    ['astern', -0.05, 0],
    ['well past the target', 10.2, 0],
  ])('ignores a hazard %s', (_, aheadKm, rightKm) => {
    expect(findHazardsAhead(ORIGIN, DESTINATION, [createHazard('snag', aheadKm, rightKm)])).toEqual(
      [],
    );
  });
});

describe('getLineBounds', () => {
  test('includes the margin beside a line due north', () => {
    expect(isInBounds(createHazard('snag', 4, 0.09), getLineBounds(ORIGIN, DESTINATION, 0.1))).toBe(
      true,
    );
  });

  test('stays narrow across the antimeridian', () => {
    const bounds = getLineBounds({ lat: -16.8, lon: 179.9 }, { lat: -16.8, lon: -179.9 }, 0.1);
    expect(bounds).toMatchObject({ minLon: expect.closeTo(179.9), maxLon: expect.closeTo(-179.9) });
  });
});

describe('findAreaCrossing', () => {
  const island = createArea({ minLat: -27.36, maxLat: -27.35, minLon: 153.19, maxLon: 153.21 });

  test('returns the near shore of an island on the line', () => {
    const crossing = findAreaCrossing(ORIGIN, DESTINATION, [island]);
    expect(getDistanceKm(crossing, { lat: -27.36, lon: 153.2 })).toBeLessThan(0.001);
  });

  test('finds nothing when the line passes beside the island', () => {
    expect(findAreaCrossing(ORIGIN, getDestination(ORIGIN, 45, 10), [island])).toBeNull();
  });

  test('finds nothing when the line ends before the island', () => {
    expect(findAreaCrossing(ORIGIN, getDestination(ORIGIN, 0, 2), [island])).toBeNull();
  });

  test('returns the origin when the whole line is on land', () => {
    const mainland = createArea({ minLat: -27.5, maxLat: -27, minLon: 153, maxLon: 153.5 });
    expect(findAreaCrossing(ORIGIN, DESTINATION, [mainland])).toEqual(ORIGIN);
  });

  test('treats a lake as water', () => {
    const lake = { minLat: -27.45, maxLat: -27.2, minLon: 153.1, maxLon: 153.3 };
    const mainland = createArea({ minLat: -27.5, maxLat: -27, minLon: 153, maxLon: 153.5 }, [lake]);
    expect(findAreaCrossing(ORIGIN, DESTINATION, [mainland])).toBeNull();
  });

  test('finds land beyond the antimeridian', () => {
    const tile = createArea({ minLat: -17, maxLat: -16.5, minLon: -179.99, maxLon: -179.95 });
    const crossing = findAreaCrossing({ lat: -16.8, lon: 179.92 }, { lat: -16.8, lon: -179.9 }, [
      tile,
    ]);
    expect(crossing.lon).toBeCloseTo(-179.99, 4);
  });
});
