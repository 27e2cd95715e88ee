import { findCostError, formatCompactMoney, formatMoney, getCurrency } from '../../domain/money';

test.each([
  ['AU-QLD', '$1,284.50'],
  ['GB', '£1,284.50'],
  [null, '1,284.50'],
])('money in region %s reads %s', (regionCode, expectedText) => {
  expect(formatMoney(128_450, getCurrency(regionCode))).toBe(expectedText);
});

test.each([
  [9999, '$99.99'],
  [128_420, '$1,284'],
])('%i cents in a narrow space read %s', (cents, expectedText) => {
  expect(formatCompactMoney(cents, 'AUD')).toBe(expectedText);
});

test.each(['', '0', '1.15', '1,284.50', '1.284,50'])('a cost of "%s" is accepted', (text) => {
  expect(findCostError(text)).toBeNull();
});

test.each([
  ['1,284', 'Cost 1,284 could mean 1284 or 1.284. Type one of those.'],
  ['1.284', 'Cost can have at most 2 decimal places'],
  ['-5', 'Cost must be between 0 and 10,000,000'],
])('a cost of "%s" is refused with its cause', (text, expectedMessage) => {
  expect(findCostError(text)).toBe(expectedMessage);
});
