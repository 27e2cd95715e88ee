import * as fc from 'fast-check';

import { DEFAULT_POSITION } from '../../../dev/simulator';
import { getBoundsAround, getDestination, sortByDistance, WORLD_BOUNDS } from '../../../domain/geo';
import { openLogServices } from '../../../services/openLogServices';
import { createServicePlatform } from '../../fakes/createServicePlatform';
import { createCatch } from '../../support/createCatch';
import { createMark, createMooring, getCoordinatesAt } from '../../support/createMark';

const getNames = (marks) => marks.map((mark) => mark.name);

let services;
beforeEach(async () => {
  services = await openLogServices(createServicePlatform());
});

const saveMarks = (marks) => services.records.write((writer) => writer.saveMany('location', marks));

test('findNear lists catches and locations within the radius, nearest first', async () => {
  await saveMarks([
    createMark({ name: 'Near', distanceKm: 9.9 }),
    createMark({ distanceKm: 10.1 }),
  ]);
  await services.catches.save(createCatch(getCoordinatesAt(2)));
  await services.catches.save(createCatch({ speciesName: 'No position' }));

  expect(getNames(await services.marks.findNear(DEFAULT_POSITION, 10))).toEqual([
    'Snapper',
    'Near',
  ]);
});

test('countNear counts the marks of its kinds inside the circle', async () => {
  const northEast = (distanceKm) => getDestination(DEFAULT_POSITION, 45, distanceKm);
  await saveMarks([createMark(northEast(0.499)), createMark(northEast(0.501))]);
  await services.catches.save(createCatch(northEast(0.1)));

  expect(await services.marks.countNear(DEFAULT_POSITION, 0.5, { kinds: ['hotspot'] })).toBe(1);
});

test('a 25 km search finds a mark across the antimeridian', async () => {
  await saveMarks([createMark({ lat: -16.8, lon: -179.9 })]);

  const [mark] = await services.marks.findNear({ lat: -16.8, lon: 179.9 }, 25);

  expect(mark.distanceKm).toBeCloseTo(21.29, 2);
});

test('kinds limits a query to those kinds', async () => {
  await saveMarks([createMark({ kind: 'snag', name: 'Log' }), createMark()]);
  await services.catches.save(createCatch(getCoordinatesAt(2)));

  expect(getNames(await services.marks.findMarkers(WORLD_BOUNDS, { kinds: ['snag'] }))).toEqual([
    'Log',
  ]);
});

test('a deleted mark is not found', async () => {
  const { id } = await services.locations.save(createMark());
  await services.locations.remove(id);

  expect(await services.marks.findMarkers(WORLD_BOUNDS)).toEqual([]);
  expect(await services.marks.findLatest()).toBeNull();
});

test('findMarkers merges a crowded viewport and still counts every mark', async () => {
  await saveMarks(
    Array.from({ length: 1500 }, (_, index) => createMark({ distanceKm: index / 100 })),
  );

  const markers = await services.marks.findMarkers(getBoundsAround(DEFAULT_POSITION, 50));

  expect(markers.length).toBeLessThan(100);
  expect(markers.reduce((total, marker) => total + marker.count, 0)).toBe(1500);
});

describe('findMarkers with more than 1,000 marks, in cells of 1/32 degree', () => {
  const BOUNDS = { minLat: -28, maxLat: -27, minLon: 153, maxLon: 154 };
  const createMarkInCell = (row, column) =>
    createMark({ lat: -28 + (row + 0.5) / 32, lon: 153 + (column + 0.5) / 32 });
  const createMarksInEveryCell = () =>
    Array.from({ length: 1024 }, (_, index) => createMarkInCell(index >> 5, index % 32));

  test('keeps adjacent cells apart while few are occupied', async () => {
    await saveMarks(Array.from({ length: 1200 }, (_, index) => createMarkInCell(0, index % 2)));

    expect(await services.marks.findMarkers(BOUNDS)).toMatchObject([
      { count: 600 },
      { count: 600 },
    ]);
  });

  test('merges blocks of four cells when most are occupied', async () => {
    await saveMarks(createMarksInEveryCell());

    const markers = await services.marks.findMarkers(BOUNDS);

    expect(markers.map(({ count }) => count)).toEqual(Array(256).fill(4));
  });

  test('positions a block’s marker in its fullest cell', async () => {
    const extraMark = createMarkInCell(1, 0);
    await saveMarks([...createMarksInEveryCell(), extraMark]);

    expect(await services.marks.findMarkers(BOUNDS)).toContainEqual(
      expect.objectContaining({ count: 5, lat: extraMark.lat, lon: extraMark.lon }),
    );
  });
});

test('findExtent holds catches and locations on both sides of the antimeridian', async () => {
  await saveMarks([createMark({ lat: -16, lon: 179.2 }), createMark({ lat: -18, lon: 179.9 })]);
  await services.catches.save(createCatch({ lat: -17, lon: -179.5 }));

  expect(await services.marks.findExtent()).toEqual({
    minLat: -18,
    maxLat: -16,
    minLon: 179.2,
    maxLon: -179.5,
  });
});

test('findNearest agrees with sorting every mark by distance', async () => {
  const coordinatesArbitrary = fc.record({
    lat: fc.integer({ min: -6000, max: 6000 }).map((value) => value / 100),
    lon: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
  });
  const marks = await saveMarks(
    fc.sample(coordinatesArbitrary, { numRuns: 200, seed: 1, unbiased: true }).map(createMark),
  );
  const getDistances = (rows) => rows.map((row) => row.distanceKm);

  await fc.assert(
    fc.asyncProperty(coordinatesArbitrary, async (center) => {
      const nearest = await services.marks.findNearest(center, { limit: 5 });
      expect(getDistances(nearest)).toEqual(
        getDistances(sortByDistance(marks, center).slice(0, 5)),
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('pages of nearest locations hold each location once', async () => {
  await saveMarks(Array.from({ length: 60 }, (_, index) => createMark({ distanceKm: index })));

  const first = await services.locations.findNearestPage(DEFAULT_POSITION, {}, 0);
  const second = await services.locations.findNearestPage(DEFAULT_POSITION, {}, first.nextOffset);

  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
  expect(second.nextOffset).toBeNull();
});

test.each(['50%', '_'])('the search text %s is matched literally', async (text) => {
  await saveMarks([createMark({ name: 'Reef_2 at 50%' }), createMark({ name: 'Reef 500' })]);

  expect(getNames(await services.locations.search({ text }))).toEqual(['Reef_2 at 50%']);
});

test('a listed mooring carries its type and depth', async () => {
  await services.locations.save(createMooring());

  expect(await services.locations.search()).toMatchObject([
    { mooring: { type: 'pen', depthM: 2.5 } },
  ]);
});

test('a mooring changed to another kind has no mooring details', async () => {
  const { id } = await services.locations.save(createMooring());
  await services.locations.save({ id, kind: 'snag' });

  expect((await services.locations.get(id)).mooring).toBeNull();
  expect(await services.locations.search()).toMatchObject([{ mooring: null }]);
});

test('invalid mooring details save nothing', async () => {
  const values = createMooring({ mooring: { type: 'pen', depthM: -1 } });

  await expect(services.locations.save(values)).rejects.toThrow('mooring.depthM');
  expect(await services.locations.search()).toEqual([]);
});
