import { openDeviceServices } from '../../services/openDeviceServices';
import { createServicePlatform } from '../fakes/createServicePlatform';

const createPage = (ids, nextCursor = null, etag = 'v1') => ({
  status: 200,
  headers: { etag },
  data: { records: ids.map((id) => ({ id })), nextCursor },
});

// Species requests get `speciesResponses` in order; every other type is empty.
async function openReference(speciesResponses) {
  const speciesRequests = [];
  async function sendRequest(config) {
    if (config.url !== '/reference/species') return { ...createPage([]), config };
    speciesRequests.push(config);
    return { ...speciesResponses.shift(), config };
  }
  const { reference } = await openDeviceServices(createServicePlatform({ sendRequest }));
  const getSpeciesIds = async (regionCode = 'AU-QLD') =>
    (await reference.getAll('species', regionCode)).map(({ id }) => id);
  return { reference, speciesRequests, getSpeciesIds };
}

test('the bundled seed is used before any download', async () => {
  const { getSpeciesIds } = await openReference([]);

  expect(await getSpeciesIds()).toContain('snapper');
});

test('every page of a download replaces the bundled seed', async () => {
  const { reference, getSpeciesIds } = await openReference([
    createPage(['a'], 'next'),
    createPage(['b']),
  ]);

  await reference.refresh('AU-QLD');

  expect(await getSpeciesIds()).toEqual(['a', 'b']);
});

test('a refresh sends the ETag and keeps the copy on 304', async () => {
  const { reference, speciesRequests, getSpeciesIds } = await openReference([
    createPage(['a']),
    { status: 304, headers: {} },
  ]);
  await reference.refresh('AU-QLD');

  await reference.refresh('AU-QLD');

  expect(speciesRequests[1].headers['If-None-Match']).toBe('v1');
  expect(await getSpeciesIds()).toEqual(['a']);
});

test.each([
  ['a captive portal', [{ status: 200, headers: {}, data: '<html>Log in</html>' }]],
  ['a change between pages', [createPage(['b'], 'next', 'v2'), createPage(['c'], null, 'v3')]],
])('%s leaves the last copy', async (cause, responses) => {
  const { reference, getSpeciesIds } = await openReference([createPage(['a']), ...responses]);
  await reference.refresh('AU-QLD');

  const isComplete = await reference.refresh('AU-QLD');

  expect(isComplete).toBe(false);
  expect(await getSpeciesIds()).toEqual(['a']);
});

test('another region’s download is not used', async () => {
  const { reference, getSpeciesIds } = await openReference([createPage(['a'])]);

  await reference.refresh('AU-QLD');

  expect(await getSpeciesIds('AU-NSW')).toContain('snapper');
});

describe('storing a large download', () => {
  const BOUNDS = { minLat: -28, maxLat: -27, minLon: 153, maxLon: 154 };
  const createRamps = (prefix, count) =>
    Array.from({ length: count }, (_, index) => ({ id: prefix + index, lat: -27.5, lon: 153.5 }));
  let reference;
  let cacheDatabase;
  const storeRamps = (records) => reference.replaceCopy('ramps', 'AU-QLD', { records, etag: null });
  const readRamps = () => reference.getInBounds('ramps', BOUNDS);

  beforeEach(async () => {
    ({ reference, cacheDatabase } = await openDeviceServices(createServicePlatform()));
    await storeRamps(createRamps('old', 250));
  });

  test('answers queries meanwhile, each from one whole copy', async () => {
    const replacement = storeRamps(createRamps('new', 1000));
    const rampCounts = [];
    while (rampCounts.at(-1) !== 1000) rampCounts.push((await readRamps()).length);
    await replacement;

    expect(rampCounts.length).toBeGreaterThan(10);
    expect(new Set(rampCounts)).toEqual(new Set([250, 1000]));
  });

  test('leaves the last copy when it fails partway', async () => {
    const recordsWithDuplicateId = [...createRamps('new', 500), ...createRamps('new', 1)];

    await expect(storeRamps(recordsWithDuplicateId)).rejects.toThrow(/UNIQUE/);

    expect(await readRamps()).toHaveLength(250);
  });

  test('keeps the later of two that overlap, and no other rows', async () => {
    await Promise.all([storeRamps(createRamps('first', 300)), storeRamps(createRamps('last', 2))]);

    expect(await readRamps()).toEqual(createRamps('last', 2));
    expect(await cacheDatabase.getAll('SELECT id FROM referenceRecords')).toHaveLength(2);
  });
});
