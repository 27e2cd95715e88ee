import * as fc from 'fast-check';

import { getBoundsOfPoints, getLongitudeSpan, isInBounds } from '../../../domain/geo';
import { createProjection, getPrefetchBounds, resolveCamera } from '../../../domain/map/projection';

const SIZE = { width: 390, height: 700 };
const createDouble = (min, max) => fc.double({ min, max, noNaN: true });
const viewArbitrary = fc.record({
  center: fc.record({ lat: createDouble(-60, 60), lon: createDouble(-180, 180) }),
  zoom: createDouble(2, 18),
});

test('a screen point survives a round trip through coordinates', () => {
  fc.assert(
    fc.property(viewArbitrary, createDouble(0, 390), createDouble(0, 700), (view, x, y) => {
      const projection = createProjection(view, SIZE);
      const point = projection.toScreenPoint(projection.toCoordinates({ x, y }));
      expect(Math.hypot(point.x - x, point.y - y)).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});

test('fitted bounds stay clear of the padding', () => {
  const northEast = { lat: -27.1, lon: 153.3 };
  const southWest = { lat: -27.6, lon: 153.2 };
  const camera = { bounds: getBoundsOfPoints([northEast, southWest]) };
  const view = resolveCamera(camera, SIZE, { padding: { top: 60, bottom: 300 } });
  const { toScreenPoint } = createProjection(view, SIZE);
  expect(toScreenPoint(northEast).y).toBeCloseTo(60 + 48);
  expect(toScreenPoint(southWest).y).toBeCloseTo(700 - 300 - 48);
});

test('bounds across the antimeridian are fitted the short way', () => {
  const bounds = { minLat: -16.8, maxLat: -16.8, minLon: 179.9, maxLon: -179.9 };
  const projection = createProjection(resolveCamera({ bounds }, SIZE), SIZE);
  expect(getLongitudeSpan(projection.bounds)).toBeLessThan(0.3);
  expect(isInBounds({ lat: -16.8, lon: 180 }, projection.bounds)).toBe(true);
});

test('the bounds of a single point are fitted at a finite zoom', () => {
  const bounds = getBoundsOfPoints([{ lat: -27, lon: 153 }]);
  expect(resolveCamera({ bounds }, SIZE).zoom).toBe(16);
});

test('a camera without a zoom keeps the current zoom', () => {
  expect(resolveCamera({ center: { lat: 0, lon: 0 } }, SIZE, { currentZoom: 7 }).zoom).toBe(7);
});

test('prefetch bounds contain the corners of the viewport', () => {
  fc.assert(
    fc.property(viewArbitrary, (view) => {
      const { bounds } = createProjection(view, SIZE);
      const prefetchBounds = getPrefetchBounds(bounds);
      expect(isInBounds({ lat: bounds.minLat, lon: bounds.minLon }, prefetchBounds)).toBe(true);
      expect(isInBounds({ lat: bounds.maxLat, lon: bounds.maxLon }, prefetchBounds)).toBe(true);
    }),
    { seed: 1 },
  );
});
