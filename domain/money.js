import { findNumberError, parseDecimal } from './numbers';
import { RECORD_FIELDS } from './recordTypes';
import { REGIONS } from './regions';

const CURRENCY_SYMBOLS = { AUD: '$', NZD: '$', USD: '$', GBP: '£' };
const MAX_COST = RECORD_FIELDS.fuelEntry.cost.max;
const COMPACT_THRESHOLD_CENTS = 10_000;

export const toCents = (amount) => Math.round(amount * 100);

/** Returns the ISO 4217 currency of `regionCode`, or null when no region is set. */
export function getCurrency(regionCode) {
  return REGIONS.find(({ code }) => code === regionCode)?.currency ?? null;
}

/** Formats `cents` as "$1,284.50". With a null `currency` it has no symbol. */
export function formatMoney(cents, currency, fractionDigitCount = 2) {
  const amount = (cents / 100).toLocaleString('en-AU', {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
  return `${CURRENCY_SYMBOLS[currency] ?? ''}${amount}`;
}

/** Formats `cents` for a narrow space: "$41.80", and from 100 with no cents, "$1,285". */
export function formatCompactMoney(cents, currency) {
  return formatMoney(cents, currency, cents < COMPACT_THRESHOLD_CENTS ? 2 : 0);
}

/** Formats the `cost` of a record. Returns null if `cost` is null. */
export function formatCost(cost, currency) {
  return cost === null ? null : formatMoney(toCents(cost), currency);
}

const removeCurrencySymbol = (text) => text.replace(/^\s*[$£]/, '');

/** Parses a typed or pasted cost, which may start with its currency symbol. Null if invalid. */
export function parseCost(text) {
  return parseDecimal(removeCurrencySymbol(text));
}

/** Returns the user's message for a typed cost that is invalid, or null. Blank is valid. */
export function findCostError(text) {
  const numberError = findNumberError(removeCurrencySymbol(text), {
    label: 'Cost',
    min: 0,
    max: MAX_COST,
  });
  const cost = parseCost(text);
  if (numberError || cost === null) return numberError;
  return toCents(cost) / 100 === cost ? null : 'Cost can have at most 2 decimal places';
}
