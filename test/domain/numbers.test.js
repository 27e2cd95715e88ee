import * as fc from 'fast-check';

import { describeDecimalError, formatDecimal, parseDecimal } from '../../domain/numbers';

describe('parseDecimal', () => {
  test.each([
    ['3,5', 3.5],
    [' 3.5 ', 3.5],
    ['.5', 0.5],
    ['7.', 7],
    ['−2,25', -2.25],
    ['-0', 0],
    ['0,125', 0.125],
    ['1.284', 1.284],
    ['1234,567', 1234.567],
    ['1,284.50', 1284.5],
    ['1.284,50', 1284.5],
    ['1\u202f284,50', 1284.5],
    ['1,284,500', 1284500],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each([
    '1,284',
    '',
    ' ',
    '.',
    '-',
    '3 5',
    '3.5.1',
    '1,28.5',
    '1,284,50',
    '1e3',
    '0x10',
    '3kg',
    'Infinity',
    null,
  ])('refuses %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  test('reads back what formatDecimal writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e9, max: 1e9 }), (thousandths) => {
        expect(parseDecimal(formatDecimal(thousandths / 1000, 3))).toBe(thousandths / 1000);
      }),
      { seed: 1 },
    );
  });

  test.each(['en-AU', 'de-DE', 'fr-FR'])(
    'reads any amount of money in the %s notation',
    (locale) => {
      const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
      fc.assert(
        fc.property(fc.nat(), (cents) => {
          expect(parseDecimal(format.format(cents / 100))).toBe(cents / 100);
        }),
        { seed: 1 },
      );
    },
  );
});

describe('describeDecimalError', () => {
  test('names both readings of an ambiguous number', () => {
    expect(describeDecimalError('1,284', 'Cost')).toBe(
      'Cost 1,284 could mean 1284 or 1.284. Type one of those.',
    );
  });

  test('asks for a number when the text is none', () => {
    expect(describeDecimalError('heavy', 'Weight')).toBe('Weight must be a number, such as 3.5');
  });
});
