import { buildStations } from '../../scripts/tideStations/buildStations';

function createStation(overrides) {
  return {
    id: 'ticon/sample-1-aus-bom',
    name: 'Sample',
    kind: 'tide',
    country_code: 'AU',
    timezone: 'Australia/Brisbane',
    latitude: -27,
    longitude: 153,
    license: { commercial_use: true },
    attribution: 'Sample credit',
    quality: { score: 80 },
    chart_datum: 'LAT',
    datums: { MSL: 1.5, LAT: 0.25 },
    harmonic_constituents: [
      { name: 'M2', amplitude: 0.7, phase: 345 },
      { name: 'M3', amplitude: 0.01, phase: 10 },
    ],
    ...overrides,
  };
}

const buildStation = (overrides) => buildStations([createStation(overrides)], ['AU'])[0];

test('estimates the datum from the database', () => {
  expect(buildStation()).toMatchObject({ datumOffsetM: 1.25, isDatumEstimated: true });
});

test('prefers a published mean sea level', () => {
  expect(buildStation({ id: 'ticon/brisbane_bar-59980-aus-bom' })).toMatchObject({
    datumOffsetM: 1.347,
    isDatumEstimated: false,
  });
});

test.each([
  ['ticon/sample', ['M2']],
  ['noaa/1', ['M2', 'M3']],
])('keeps of station %s the constituents %j', (id, expected) => {
  expect(buildStation({ id }).constituents.map(({ name }) => name)).toEqual(expected);
});

test('keeps the offsets of a subordinate station', () => {
  const offsets = { time: { high: 5, low: 9 }, height: { type: 'ratio', high: 0.8, low: 0.7 } };

  const station = buildStation({ id: 'noaa/1', offsets: { reference: 'noaa/2', ...offsets } });

  expect(station.offsets).toEqual(offsets);
});

test.each([
  ['a non-commercial licence', { license: { commercial_use: false } }],
  ['no constituents', { harmonic_constituents: [] }],
  ['no mean sea level', { datums: { LAT: 0 } }],
  ['currents instead of heights', { kind: 'current' }],
  ['a known fault', { id: 'ticon/cardwell-h035012a-aus-bom' }],
  ['another country', { country_code: 'NZ' }],
])('leaves out a station with %s', (_, overrides) => {
  expect(buildStation(overrides)).toBeUndefined();
});

test("keeps one series for each gauge, the Bureau of Meteorology's first", () => {
  const duplicate = createStation({ id: 'ticon/sample-uhslc', quality: { score: 99 } });
  const neighbour = createStation({ id: 'ticon/other', name: 'Other', latitude: -27.03 });

  const stations = buildStations([duplicate, createStation(), neighbour], ['AU-QLD']);

  expect(stations.map(({ id }) => id)).toEqual(['ticon/other', 'ticon/sample-1-aus-bom']);
});
