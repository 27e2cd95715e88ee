import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { getDistanceKm } from '../../domain/geo';
import { openLogServices } from '../../services/openLogServices';
import { createServicePlatform } from '../fakes/createServicePlatform';
import { createCatch } from '../support/createCatch';

async function openLogWith(overridesList) {
  const services = await openLogServices(createServicePlatform());
  const saved = await services.records.write((writer) =>
    writer.saveMany('catch', overridesList.map(createCatch)),
  );
  return { ...services, saved };
}

async function searchField(overridesList, filter, fieldName) {
  const { catches } = await openLogWith(overridesList);
  return (await catches.search(filter)).items.map((record) => record[fieldName]);
}

test('Largest puts blank weights last and breaks ties by length', async () => {
  const sizes = [{ lengthCm: 90 }, { weightKg: 2, lengthCm: 40 }, { weightKg: 2, lengthCm: 50 }];

  expect(await searchField(sizes, { order: 'largest' }, 'lengthCm')).toEqual([50, 40, 90]);
});

test.each(['50%', '_', "'", 'MAORI'])('the search text %s is matched literally', async (text) => {
  const notes = ['500 fish', "50% of a_b's Māori wrasse"];
  const overridesList = notes.map((note) => ({ notes: note }));

  expect(await searchField(overridesList, { text }, 'notes')).toEqual([notes[1]]);
});

test('an area search crosses the antimeridian', async () => {
  const area = { center: { lat: -16.8, lon: 179.9 }, radiusKm: 25 };

  expect(await searchField([{ lat: -16.8, lon: -179.9 }], { area }, 'lon')).toEqual([-179.9]);
});

test('the pages of an area search hold each catch in the radius once', async () => {
  const area = { center: { lat: -27.4, lon: 153.2 }, radiusKm: 10 };
  const offset = fc.integer({ min: -1500, max: 1500 }).map((value) => value / 10_000);
  const points = fc.sample(fc.tuple(offset, offset), { seed: 1, numRuns: 300 });
  const { catches, saved } = await openLogWith(
    points.map(([north, east]) => ({ lat: -27.4 + north, lon: 153.2 + east })),
  );

  const foundIds = [];
  for (let page = { nextOffset: 0 }; page.nextOffset !== null;) {
    page = await catches.search({ area }, page.nextOffset);
    foundIds.push(...page.items.map(({ id }) => id));
  }

  const expected = saved.filter((record) => getDistanceKm(area.center, record) <= area.radiusKm);
  expect(foundIds.sort()).toEqual(expected.map(({ id }) => id).sort());
});

test('the personal best passes to the next biggest when the best is deleted', async () => {
  const { catches, saved } = await openLogWith([{ weightKg: 4 }, { weightKg: 2 }, {}]);

  await catches.remove(saved[0].id);

  const { items } = await catches.search({ order: 'largest' });
  expect(items.map((record) => Boolean(record.isPersonalBest))).toEqual([true, false]);
});

test('counts follow edits, deletions and restores', async () => {
  const { catches, saved } = await openLogWith([{}, {}, { methodType: 'fly' }]);

  await catches.save({ id: saved[0].id, speciesName: 'Tailor' });
  await catches.remove(saved[1].id);
  await catches.remove(saved[2].id);
  await catches.save({ id: saved[2].id });

  expect(await catches.count()).toBe(2);
  expect(await catches.count({ speciesName: 'snapper' })).toBe(1);
  expect(await catches.count({ methodType: 'fly' })).toBe(1);
});

test('counts follow a batch that mixes new, deleted, stored and repeated ids', async () => {
  const { catches, records, saved } = await openLogWith([{}]);
  const repeatedId = randomUUID();

  await records.write((writer) =>
    writer.saveMany('catch', [
      createCatch({ id: repeatedId, speciesName: 'Bream' }),
      { id: saved[0].id, speciesName: 'Tailor' },
      createCatch({ deleted: true }),
      createCatch({ id: repeatedId, speciesName: 'Tailor' }),
      createCatch(),
    ]),
  );

  const summaries = await catches.getSpeciesSummaries();
  const counts = summaries.map(({ speciesKey, catchCount }) => [speciesKey, catchCount]);
  expect(Object.fromEntries(counts)).toEqual({ snapper: 1, tailor: 2 });
});

test('a write is stamped later than a stored copy from a fast clock', async () => {
  const { catches, database, saved } = await openLogWith([{}]);
  await database.run("UPDATE catches SET updatedAt = '2999-01-01T00:00:00.000Z'");

  const record = await catches.save({ id: saved[0].id, notes: 'Edited' });

  expect(record.updatedAt).toBe('2999-01-01T00:00:00.001Z');
});

test('a value that the server would reject is not saved', async () => {
  const { catches } = await openLogWith([]);

  await expect(catches.save(createCatch({ lat: 95 }))).rejects.toThrow('catch.lat');
});
