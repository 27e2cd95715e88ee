import { IMPERIAL_GALLON, LITRE, US_GALLON } from '../../domain/fuelUnits';
import {
  calculatePremixOilMl,
  findPremixVolumeError,
  findRatioError,
  formatOil,
  parsePremix,
} from '../../domain/premix';

describe('calculatePremixOilMl', () => {
  test.each([
    [7.5, 25, 300],
    [10, 32, 310],
    [10, 60, 170],
    [0.1, 10, 10],
    [0.1, 100, 0],
    [500, 10, 50_000],
  ])('%f L at %i:1 needs %i ml', (litres, ratio, expectedMl) => {
    expect(calculatePremixOilMl(litres, ratio)).toBe(expectedMl);
  });

  test('a tie rounds up despite binary error: 4.02 L at 12:1 is 335 ml', () => {
    expect(calculatePremixOilMl(4.02, 12)).toBe(340);
  });

  test.each([
    [0.09, 50, 'litres'],
    [500.1, 50, 'litres'],
    [NaN, 50, 'litres'],
    [20, 9, 'ratio'],
    [20, 101, 'ratio'],
  ])('%f L at %i:1 is refused because of %s', (litres, ratio, parameterName) => {
    expect(() => calculatePremixOilMl(litres, ratio)).toThrow(`${parameterName} must be between`);
  });
});

describe('formatOil', () => {
  test('an amount that rounds to 0 reads "Less than 5 ml"', () => {
    expect(formatOil(0.1, 100, LITRE)).toBe('Less than 5 ml');
  });

  test('a US gallon at 50:1 is 128 ÷ 50 US fluid ounces', () => {
    expect(formatOil(US_GALLON.litres, 50, US_GALLON)).toBe('2.6 US fl oz');
  });

  test('an imperial gallon at 50:1 is 160 ÷ 50 imperial fluid ounces', () => {
    expect(formatOil(IMPERIAL_GALLON.litres, 50, IMPERIAL_GALLON)).toBe('3.2 imp fl oz');
  });

  test('a tiny amount never reads as 0 fluid ounces', () => {
    expect(formatOil(0.1, 100, US_GALLON)).toBe('Less than 0.1 US fl oz');
  });
});

describe('typed values', () => {
  test('a decimal comma is a decimal point', () => {
    expect(parsePremix('7,5', '25', LITRE)).toEqual({ litres: 7.5, ratio: 25 });
  });

  test.each([
    ['', '25'],
    ['7.5', ''],
    ['501', '25'],
    ['7.5', '9'],
  ])('"%s" L at "%s" gives no premix', (volumeText, ratioText) => {
    expect(parsePremix(volumeText, ratioText, LITRE)).toBeNull();
  });

  test('the volume limits are named in the unit that is typed', () => {
    expect(findPremixVolumeError('140', US_GALLON)).toBe(
      'US gallons must be between 0.03 and 132.09',
    );
  });

  test('the rounded limit in gallons stays within the limit in litres', () => {
    expect(parsePremix('132.09', '50', US_GALLON).litres).toBe(500);
  });

  test('a ratio must be a whole number', () => {
    expect(findRatioError('32.5')).toBe('Ratio must be a whole number');
  });
});
