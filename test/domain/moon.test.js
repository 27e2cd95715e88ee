import { getLitSide, getMoon, getTypicalIllumination } from '../../domain/moon';

test.each([
  ['2027-01-07T06:00:00Z', 'new'],
  ['2027-01-08T06:00:00Z', 'new'],
  ['2027-01-11T00:00:00Z', 'waxing-crescent'],
  ['2027-01-15T20:00:00Z', 'first-quarter'],
  ['2027-01-19T00:00:00Z', 'waxing-gibbous'],
  ['2027-01-22T12:00:00Z', 'full'],
  ['2027-01-26T00:00:00Z', 'waning-gibbous'],
  ['2027-01-29T11:00:00Z', 'last-quarter'],
  ['2027-02-02T00:00:00Z', 'waning-crescent'],
])('the phase at %s is %s', (time, expected) => {
  expect(getMoon(time).moonPhase).toBe(expected);
});

test('the illumination agrees with PyEphem', () => {
  expect(getMoon('2027-01-27T02:00:00Z').moonIllum).toBeCloseTo(0.7387, 2);
});

test.each([
  ['new', 0],
  ['last-quarter', 0.5],
  ['full', 1],
])('the typical illumination of the phase %s is %d', (moonPhase, expected) => {
  expect(getTypicalIllumination(moonPhase)).toBeCloseTo(expected);
});

test.each([
  ['waxing', 'southern', 'left', 0.2, -27],
  ['waning', 'southern', 'right', 0.8, -27],
  ['waxing', 'northern', 'right', 0.2, 50],
  ['waning', 'northern', 'left', 0.8, 50],
])('a %s moon in the %s hemisphere is lit on the %s', (_, __, expected, cycleFraction, lat) => {
  expect(getLitSide(cycleFraction, lat)).toBe(expected);
});
