import * as fc from 'fast-check';

import {
  formatBearing,
  formatDepth,
  formatKilometres,
  formatLength,
  formatNauticalMiles,
  formatWeight,
  fromPoundsAndOunces,
  toPoundsAndOunces,
} from '../../domain/units';

test('5 lb 4 oz is stored as 2.38136 kg', () => {
  expect(fromPoundsAndOunces(5, 4)).toBeCloseTo(2.38136, 5);
});

test('any pounds and ounces survive storage in kilograms', () => {
  fc.assert(
    fc.property(fc.nat(2200), fc.nat(15), (pounds, ounces) => {
      expect(toPoundsAndOunces(fromPoundsAndOunces(pounds, ounces))).toEqual({ pounds, ounces });
    }),
    { seed: 1 },
  );
});

test.each([
  [3.5, 'metric', '3.5 kg'],
  [2, 'metric', '2.0 kg'],
  [0.35, 'metric', '0.35 kg'],
  [2.38136, 'imperial', '5 lb 4 oz'],
  [0.9, 'imperial', '2 lb 0 oz'],
])('a weight of %d kg in %s units shows as %s', (kg, units, expected) => {
  expect(formatWeight(kg, units)).toBe(expected);
});

test.each([
  ['metric', '54 cm'],
  ['imperial', '21.26 in'],
])('a length of 54 cm in %s units shows as %s', (units, expected) => {
  expect(formatLength(54, units)).toBe(expected);
});

test.each([
  ['metric', '4.5 m'],
  ['imperial', '14.8 ft'],
])('a depth of 4.5 m in %s units shows as %s', (units, expected) => {
  expect(formatDepth(4.5, units)).toBe(expected);
});

test.each([
  [1.852, '1.00 nm'],
  [1852, '1000 nm'],
])('%d km shows as %s', (km, expected) => {
  expect(formatNauticalMiles(km)).toBe(expected);
});

test.each([
  [7.982, '7.98 km'],
  [0.35, '350 m'],
  [0.9997, '1.00 km'],
])('%d km shows as %s in metric', (km, expected) => {
  expect(formatKilometres(km)).toBe(expected);
});

test.each([
  [41.6, '042°'],
  [359.75, '000°'],
  [-11, '349°'],
])('a bearing of %d shows as %s', (degrees, expected) => {
  expect(formatBearing(degrees)).toBe(expected);
});
