import { getBoundsOfPoints, getDestination } from '../../../domain/geo';
import { getGreatCirclePoints, toLonLat } from '../../../domain/map/geoJson';
import { createAreaPath, createLinePath } from '../../../domain/map/paths';
import { createProjection } from '../../../domain/map/projection';

const SIZE = { width: 400, height: 400 };
const CENTER = { lat: -27, lon: 153 };

const parseNumbers = (path) => path.match(/-?[\d.]+/g).map(Number);

function createIsland(radiusKm) {
  const points = Array.from({ length: 3601 }, (_, index) =>
    getDestination(CENTER, index / 10, radiusKm),
  );
  return {
    polygon: { type: 'MultiPolygon', coordinates: [[points.map(toLonLat)]] },
    bounds: getBoundsOfPoints(points),
  };
}

test('a course line across the antimeridian is short', () => {
  const courseLine = {
    origin: { lat: -16.8, lon: 179.9 },
    destination: { lat: -16.8, lon: -179.9 },
  };
  const projection = createProjection({ center: { lat: -16.8, lon: 180 }, zoom: 10 }, SIZE);
  expect(createLinePath(getGreatCirclePoints(courseLine), projection)).toBe('M54.4 200 345.6 200');
});

test('a line of one point has no path', () => {
  expect(createLinePath([CENTER], createProjection({ center: CENTER, zoom: 10 }, SIZE))).toBe('');
});

test('vertices closer than a screen point are dropped', () => {
  const path = createAreaPath(
    [createIsland(5)],
    createProjection({ center: CENTER, zoom: 8 }, SIZE),
  );
  expect(parseNumbers(path).length / 2).toBeLessThan(120);
});

test('an area that surrounds the view keeps a few vertices on every side of it', () => {
  const projection = createProjection({ center: CENTER, zoom: 14 }, SIZE);
  const numbers = parseNumbers(createAreaPath([createIsland(20)], projection));
  expect(numbers.length / 2).toBeLessThan(12);
  for (const axis of [0, 1]) {
    const values = numbers.filter((_, index) => index % 2 === axis);
    expect(Math.min(...values)).toBeLessThan(0);
    expect(Math.max(...values)).toBeGreaterThan(400);
  }
});

test('an area out of view has no path', () => {
  const projection = createProjection({ center: { lat: -20, lon: 150 }, zoom: 10 }, SIZE);
  expect(createAreaPath([createIsland(5)], projection)).toBe('');
});
