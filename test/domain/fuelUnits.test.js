import { formatRate, formatVolume, getFuelUnit, LITRE } from '../../domain/fuelUnits';

test.each([
  ['metric', 'US', '20.0 L'],
  ['imperial', 'US', '5.28 US gal'],
  ['imperial', 'GB', '4.4 imp gal'],
  ['imperial', 'AU-QLD', '4.4 imp gal'],
])('20 L in %s units in %s reads %s', (units, regionCode, expectedText) => {
  expect(formatVolume(20, getFuelUnit(units, regionCode))).toBe(expectedText);
});

test('a rate names its gallon', () => {
  expect(formatRate(8, 'h', getFuelUnit('imperial', 'US'))).toBe('2.1 US gal/h');
});

test('a small rate never reads as 0', () => {
  expect(formatRate(0.04, 'nm', LITRE)).toBe('0.040 L/nm');
});
