import { getDateOnlyCaughtAt } from '../../domain/catchTime';
import { openLogServices } from '../../services/openLogServices';
import { createServicePlatform } from '../fakes/createServicePlatform';
import { createCatch } from '../support/createCatch';

// 05:30 on 1 January 2026 in Brisbane.
const NEW_YEAR_DAWN = '2025-12-31T19:30:00.000Z';
const LEDGE = { lat: -27.47, lon: 153.35 };

let log;
beforeEach(async () => {
  log = await openLogServices(createServicePlatform());
});

async function summarizeCatches(overridesList, filter = {}) {
  await log.records.write((writer) => writer.saveMany('catch', overridesList.map(createCatch)));
  return log.insights.getSummary(filter);
}

test('counts a catch in its local hour, month and year', async () => {
  expect(
    await summarizeCatches([{ caughtAt: NEW_YEAR_DAWN }], { firstDate: '2026-01-01' }),
  ).toMatchObject({ conditionCounts: [{ hour: 5 }], monthCounts: [{ month: 1, catchCount: 1 }] });
});

test('a catch with no time has no hour', async () => {
  const caughtAt = getDateOnlyCaughtAt('2026-03-14', 'Australia/Brisbane');
  expect((await summarizeCatches([{ caughtAt }])).conditionCounts).toMatchObject([{ hour: null }]);
});

test('a catch in a time zone that the phone lacks is still counted', async () => {
  expect((await summarizeCatches([{ timeZone: 'Pacific/Future' }])).catchCount).toBe(1);
});

test('totals count fish, and leave out deleted catches', async () => {
  expect(
    await summarizeCatches([{ count: 3, released: true }, { count: 2 }, { deleted: true }]),
  ).toMatchObject({ catchCount: 2, keptCount: 2, releasedCount: 3, dayCount: 1 });
});

test('the average weight of a species leaves out a blank weight', async () => {
  const catches = [{ weightKg: 2 }, { weightKg: 4 }, { weightKg: null }];
  expect((await summarizeCatches(catches, { speciesName: 'Snapper' })).averageWeightKg).toBe(3);
});

test('filters by species, whatever its case', async () => {
  const catches = [{}, { speciesName: 'snapper ' }, { speciesName: 'Tailor' }];
  expect((await summarizeCatches(catches, { speciesName: 'Snapper' })).catchCount).toBe(2);
});

test('ranks lures, whatever their case', async () => {
  const { bestLures } = await summarizeCatches([
    { methodDetail: 'Pilchard' },
    { methodColour: 'White', methodDetail: 'soft plastic' },
    { methodColour: 'white', methodDetail: 'Soft plastic ' },
    { methodColour: 'Gold' },
  ]);
  expect(bestLures).toMatchObject([
    { name: expect.stringMatching(/^White soft plastic$/i), catchCount: 2 },
    { name: 'Pilchard', catchCount: 1 },
  ]);
});

test('catches close together are one spot, named after the mark there', async () => {
  await log.locations.save({ kind: 'hotspot', name: 'Eastern ledge', ...LEDGE });
  const { bestSpots } = await summarizeCatches([
    { ...LEDGE, lat: LEDGE.lat + 0.001 },
    { ...LEDGE, lat: LEDGE.lat - 0.001 },
    { lat: -27, lon: 153 },
  ]);
  expect(bestSpots).toMatchObject([
    { name: 'Eastern ledge', catchCount: 2 },
    { name: null, catchCount: 1 },
  ]);
});

test('personal bests are the largest measured fish of each species in the period', async () => {
  const { personalBests } = await summarizeCatches(
    [
      { weightKg: 9, caughtAt: '2020-01-01T00:00:00.000Z' },
      { weightKg: 2 },
      { weightKg: 3.5 },
      { speciesName: 'Tailor', lengthCm: 50 },
      { speciesName: 'Bream' },
    ],
    { firstDate: '2026-01-01' },
  );
  expect(personalBests).toMatchObject([{ weightKg: 3.5 }, { lengthCm: 50 }]);
});

test.each([
  [{ hours: [4, 5] }, { caughtAt: NEW_YEAR_DAWN }],
  [{ month: 1 }, { caughtAt: NEW_YEAR_DAWN }],
  [{ tideState: 'rising' }, { tideState: 'rising' }],
  [{ moonPhase: 'full' }, { moonPhase: 'full' }],
  [{ lureKey: 'gold vibe' }, { methodColour: 'Gold', methodDetail: 'vibe' }],
  [{ spot: LEDGE }, LEDGE],
])('the filter %j finds only its catches', async (filter, values) => {
  await summarizeCatches([{}, values]);
  expect((await log.insights.searchCatches(filter)).items).toMatchObject([values]);
});
