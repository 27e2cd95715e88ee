import * as fc from 'fast-check';

import { createGpxParser, parseGpx } from '../../domain/gpx';
import { InvalidFileError } from '../../domain/transfer/errors';
import { guessLocationKind, SYMBOLS_BY_KIND } from '../../domain/transfer/gpxSymbols';
import { formatGpx } from '../../domain/transfer/gpxWriter';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 100 };
const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'ab <>&"\'=\né魚🐟]'), maxLength: 20 })
  .map((text) => text.trim());
const degreesArbitrary = (limit) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 - 1 }).map((value) => value / 1e7);
const locationsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys(SYMBOLS_BY_KIND)),
    name: textArbitrary,
    notes: textArbitrary,
    lat: degreesArbitrary(90),
    lon: degreesArbitrary(180),
    createdAt: fc.integer({ min: 0, max: 2e12 }).map((time) => new Date(time).toISOString()),
  }),
  { maxLength: 5 },
);

function parseWaypoint(children) {
  return parseGpx(`<gpx><wpt lat="-27.4" lon="153.2">${children}</wpt></gpx>`).waypoints[0];
}

describe('parseGpx', () => {
  test('reads a waypoint with no children', () => {
    const { waypoints } = parseGpx('<gpx><wpt lon="153.2" lat="-27.4"/></gpx>');
    expect(waypoints).toMatchObject([{ name: '', lat: -27.4, lon: 153.2, time: null }]);
  });

  test('reads elements with a namespace prefix', () => {
    const text = '<g:gpx xmlns:g="x"><g:wpt lat="1" lon="2"><g:name>Reef</g:name></g:wpt></g:gpx>';
    expect(parseGpx(text).waypoints[0].name).toBe('Reef');
  });

  test('joins text, entities and CDATA', () => {
    expect(parseWaypoint('<name>A &amp; <![CDATA[<B>]]></name>').name).toBe('A & <B>');
  });

  test('ignores a name or type nested in a link or an extension', () => {
    const waypoint = parseWaypoint(
      '<name>Reef</name><link><type>text/html</type></link><extensions><name>x</name></extensions>',
    );
    expect(waypoint).toMatchObject({ name: 'Reef', type: '' });
  });

  test('keeps a comment that repeats the description once', () => {
    expect(parseWaypoint('<cmt>12 m</cmt><desc>12 m</desc>').notes).toBe('12 m');
  });

  test('reads a Furuno comment', () => {
    const waypoint = parseWaypoint('<extensions><GP39Comment>Bass</GP39Comment></extensions>');
    expect(waypoint.notes).toBe('Bass');
  });

  test.each([
    ['1774747582', '2026-03-29T01:26:22.000Z'],
    ['2024-02-17T20:25:21+10:00', '2024-02-17T10:25:21.000Z'],
    ['2024-02-17T20:25:21', '2024-02-17T20:25:21.000Z'],
    ['yesterday', null],
  ])('reads the time %s as %s', (text, expected) => {
    expect(parseWaypoint(`<time>${text}</time>`).time).toBe(expected);
  });

  test('separates route points and track points from waypoints', () => {
    const document = parseGpx(
      '<gpx><rte><name>R</name><rtept lat="1" lon="2"/></rte>' +
        '<trk><trkseg><trkpt lat="1" lon="2"/><trkpt lat="1" lon="3"/></trkseg></trk></gpx>',
    );
    expect(document).toMatchObject({
      waypoints: [],
      routePoints: [{ lat: 1 }],
      trackPointCount: 2,
    });
  });

  test.each(['lat="95" lon="2"', 'lat="" lon="2"', 'lon="2"', 'lat="0x10" lon="2"'])(
    'lists a waypoint with %s as invalid',
    (attributes) => {
      const document = parseGpx(`<gpx>\n<wpt ${attributes}><name>Reef</name></wpt></gpx>`);
      expect(document).toMatchObject({
        waypoints: [],
        invalidPoints: [{ lineNumber: 2, name: 'Reef' }],
      });
    },
  );

  test.each(['', 'Species,Date', '<kml></kml>', '{"type":"Feature"}'])(
    'rejects %j as not GPX',
    (text) => expect(() => parseGpx(text)).toThrow('not a GPX file'),
  );

  test('names the line of malformed XML', () => {
    expect(() => parseGpx('<gpx>\n<wpt lat="1" lon="2"></gpx>')).toThrow('damaged at line 2');
  });

  test('gives the same result for any chunk size', () => {
    fc.assert(
      fc.property(locationsArbitrary, fc.integer({ min: 1, max: 50 }), (locations, chunkSize) => {
        const text = formatGpx(locations);
        const parser = createGpxParser();
        for (let index = 0; index < text.length; index += chunkSize) {
          parser.write(text.slice(index, index + chunkSize));
        }
        expect(parser.end()).toEqual(parseGpx(text));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('rejects a document truncated at any index', () => {
    fc.assert(
      fc.property(locationsArbitrary, fc.nat(), (locations, seed) => {
        const text = formatGpx(locations).trimEnd();
        expect(() => parseGpx(text.slice(0, seed % text.length))).toThrow(InvalidFileError);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatGpx', () => {
  test('is read back as the same locations', () => {
    fc.assert(
      fc.property(locationsArbitrary, (locations) => {
        const parsedLocations = parseGpx(formatGpx(locations)).waypoints.map((point) => {
          const { name, notes, lat, lon, time } = point;
          return { kind: guessLocationKind(point), name, notes, lat, lon, createdAt: time };
        });
        expect(parsedLocations).toEqual(locations);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('omits characters that XML cannot hold', () => {
    const text = formatGpx([{ kind: 'fish', name: 'A\u0007B', lat: 0, lon: 0 }]);
    expect(text).toContain('<name>AB</name>');
  });

  test('writes longitude 180 as -180, which the schema allows', () => {
    expect(formatGpx([{ kind: 'fish', name: 'A', lat: 0, lon: 180 }])).toContain('lon="-180.0');
  });
});

describe('guessLocationKind', () => {
  test.each([
    ['Fishing Area 3', 'fish'],
    ['Shipwreck', 'obstacle'],
    ['Symbol-Anchor2', 'mooring'],
    ['Brush Pile', 'snag'],
    ['triangle', 'location'],
    ...Object.entries(SYMBOLS_BY_KIND).map(([kind, symbol]) => [symbol, kind]),
  ])('guesses the symbol %s as %s', (symbol, expected) => {
    expect(guessLocationKind({ symbol, type: 'WPT' })).toBe(expected);
  });
});
