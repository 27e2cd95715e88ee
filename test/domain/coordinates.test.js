import * as fc from 'fast-check';

import {
  formatCoordinates,
  formatLatitude,
  formatLongitude,
  parseCoordinates,
  parseLatitude,
  parseLongitude,
} from '../../domain/coordinates';

const anyCoordinates = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
  lon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
});

describe('parseLatitude', () => {
  test.each([
    ['-10 30', -10.5],
    ['-0 30', -0.5],
    ['-27,500', -27.5],
    ['27 30 s', -27.5],
    ['-27.5 S', -27.5],
    ['N 90', 90],
  ])('reads %j as %d', (text, value) => {
    expect(parseLatitude(text)).toEqual({ value });
  });

  test.each([
    ['95', 'Latitude must be between −90 and 90'],
    ['90 01', 'Latitude must be between −90 and 90'],
    ['27 61', 'Latitude minutes must be less than 60'],
    ['27 30 60', 'Latitude seconds must be less than 60'],
    ['-27.5 N', 'Latitude has both a minus sign, which means S, and N. Remove one.'],
    ['27.5 E', 'Latitude must be N or S, not E'],
    ['27.5 30', 'Latitude must be in degrees, or degrees and minutes like 27 21.48 S'],
    ['', 'Enter a latitude'],
  ])('refuses %j and names the cause', (text, error) => {
    expect(parseLatitude(text)).toEqual({ error });
  });
});

test('parseLongitude refuses more than 180 degrees', () => {
  expect(parseLongitude('181 W')).toEqual({ error: 'Longitude must be between −180 and 180' });
});

describe('parseCoordinates', () => {
  test.each([
    `27°30.000'S 153°15.000'E`,
    `27°30.000'S153°15.000'E`,
    '27°30.000’S 153°15.000’E',
    '27º 30′ 00″ S, 153º 15′ 00″ E',
    '27°30’00.0”S 153°15’00.0”E',
    `27°30'.00 S 153°15'.00 E`,
    'S27 30.0 E153 15.0',
    's 27 30,0 e 153 15,0',
    '27-30.0S 153-15.0E',
    '27:30:00S/153:15:00E',
    '27.5° South 153.25° East',
    '153.25E 27.5S',
    '27.5 S 153.25',
    '-27 30 153 15',
    '-27 30,153 15',
    '-27.5, 153.25',
    '-27.5,153.25',
    '−27.5\u00a0153.25',
    '-27.5\n153.25\n',
    '(-27.5, 153.25)',
    '-27,5 153,25',
    '-27,5; 153,25',
    '-27,5,153,25',
    'Lat: -27.5 Long: 153.25',
    'lng=153.25, lat=-27.5',
    'geo:-27.5,153.25?z=12',
    'https://maps.example/place/Reef/@-27.5,153.25,14z',
    'https://maps.example/?ll=-27.5%2C153.25',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -27.5, lon: 153.25 });
  });

  test.each([
    ['95, 153', 'Latitude must be between −90 and 90'],
    ['27 61 S 153 15 E', 'Latitude minutes must be less than 60'],
    ['-27.5 N, 153.25', 'minus sign'],
    ['27.5 S, 53.25 S', 'Longitude must be E or W, not S'],
    ['27 30.0 S', 'Enter a latitude and longitude'],
    ['-27.5', 'Enter a latitude and longitude'],
    ['Mud Island', 'Enter a latitude and longitude'],
    ['10 20 30', 'Put a comma between'],
    ['1 '.repeat(500), 'at most 200 characters'],
  ])('refuses input %# and names the cause', (text, expectedMessage) => {
    expect(parseCoordinates(text)).toEqual({ error: expect.stringContaining(expectedMessage) });
  });

  test.each([
    ['decimal', ({ lat, lon }) => `${lat} ${lon}`],
    ['compact', formatCoordinates],
    ['full', ({ lat, lon }) => `${formatLatitude(lat)} ${formatLongitude(lon)}`],
  ])('reads back any position in the %s format', (_, formatPair) => {
    fc.assert(
      fc.property(anyCoordinates, (coordinates) => {
        const { lat, lon } = parseCoordinates(formatPair(coordinates));
        expect(Math.abs(lat - coordinates.lat)).toBeLessThan(0.0001);
        expect(Math.abs(lon - coordinates.lon)).toBeLessThan(0.0001);
      }),
      { seed: 1 },
    );
  });

  test('returns a position in range or an error for any text', () => {
    const anyText = fc.string({ unit: fc.constantFrom(...`0123456789 .,-°'"NSEW`) });
    fc.assert(
      fc.property(anyText, (text) => {
        const { lat, lon, error } = parseCoordinates(text);
        return Boolean(error) || (Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('formatting', () => {
  test('carries 60 rounded minutes into the degrees', () => {
    expect(formatLatitude(-27.999999)).toBe('28° 00.000′ S');
  });

  test('writes a pair on one line', () => {
    expect(formatCoordinates({ lat: -27.358, lon: 153.285 })).toBe('27°21.48′S 153°17.10′E');
  });
});
