import {
  getZoneStatus,
  listZoneWarnings,
  selectZonesAt,
  selectZonesNear,
} from '../../domain/zones';
import { createArea, createRing, createZone } from '../support/createReferenceRecords';

const BOUNDS = { minLat: -27.4, maxLat: -27.3, minLon: 153.2, maxLon: 153.3 };
const CENTER = { lat: -27.35, lon: 153.25 };
const PARK_BOUNDS = { minLat: -27.5, maxLat: -27, minLon: 153, maxLon: 153.5 };
const greenZone = createZone(BOUNDS);
const yellowZone = createZone(PARK_BOUNDS, { kind: 'limited-fishing' });

const getPointNorthOfZone = (metres) => ({ lat: BOUNDS.maxLat + metres / 111_195, lon: 153.25 });

function listMessages(coordinates, zones) {
  const status = getZoneStatus(coordinates, zones, []);
  return listZoneWarnings(status, 'You are').map((warning) => warning.message);
}

test('a position in a green zone is told not to fish', () => {
  expect(listMessages(CENTER, [greenZone])).toEqual([
    'You are inside a green zone. No\u00a0fishing.',
  ]);
});

test('a position on an island within a zone is not inside it', () => {
  const island = { minLat: -27.36, maxLat: -27.34, minLon: 153.24, maxLon: 153.26 };

  expect(selectZonesAt(CENTER, [createZone(BOUNDS, { holes: [island] })])).toEqual([]);
});

test('the strictest of overlapping zones gives the warning', () => {
  const pinkZone = createZone(BOUNDS, { kind: 'no-entry' });

  expect(listMessages(CENTER, [yellowZone, pinkZone, greenZone])).toEqual([
    'You are inside a pink zone. No\u00a0entry.',
  ]);
});

test('a position within 200 m of a zone is told the distance', () => {
  expect(listMessages(getPointNorthOfZone(190), [greenZone])).toEqual([
    'You are 190 m from a green zone (no fishing).',
  ]);
});

test('a position over 200 m from a zone gets no warning', () => {
  expect(listMessages(getPointNorthOfZone(210), [greenZone])).toEqual([]);
});

test('a position in a yellow zone is also warned of a green zone beside it', () => {
  expect(listMessages(getPointNorthOfZone(50), [greenZone, yellowZone])).toEqual([
    'You are inside a yellow zone. Lines and hooks are limited.',
    'You are 50 m from a green zone (no fishing).',
  ]);
});

test('open water in a park is known to be in that park', () => {
  const status = getZoneStatus(getPointNorthOfZone(5000), [greenZone], [createArea(PARK_BOUNDS)]);

  expect(status.parkName).toBe('Test Marine Park');
});

test('water just outside a park has no data', () => {
  const status = getZoneStatus(
    { lat: -26.999, lon: 153.25 },
    [greenZone],
    [createArea(PARK_BOUNDS)],
  );

  expect(status.parkName).toBeNull();
});

test('the distance to a zone is measured to its corner when that is nearest', () => {
  const [zone] = selectZonesNear({ lat: -27.2, lon: 153.4 }, [greenZone], 25);

  expect(zone.distanceKm).toBeCloseTo(14.88, 1);
});

test('a zone is measured across the antimeridian', () => {
  const zone = createZone({ minLat: -17, maxLat: -16, minLon: -180, maxLon: -179 });

  const [nearbyZone] = selectZonesNear({ lat: -16.8, lon: 179.9 }, [zone], 25);

  expect(nearbyZone.distanceKm).toBeCloseTo(10.64, 1);
});

test('both parts of a zone that is split at the antimeridian count as inside', () => {
  const bounds = { minLat: -17, maxLat: -16, minLon: 179, maxLon: -179 };
  const parts = [{ maxLon: 180 }, { minLon: -180 }].map((edge) => [
    createRing({ ...bounds, ...edge }),
  ]);
  const zone = createZone(bounds, { polygon: { type: 'MultiPolygon', coordinates: parts } });

  expect(selectZonesAt({ lat: -16.5, lon: 179.5 }, [zone])).toEqual([zone]);
  expect(selectZonesAt({ lat: -16.5, lon: -179.5 }, [zone])).toEqual([zone]);
});
