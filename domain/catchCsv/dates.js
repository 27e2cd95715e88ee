import { isExists } from 'date-fns/isExists';

import { DAY_MS, MINUTE_MS, parseLocalTime } from '../time';

/**
 * @typedef {'day-first' | 'month-first'} DateOrder
 * @typedef {{ clockTime: string, offsetMinutes: number | null }} TimeOfDay `clockTime` is 'HH:mm:ss'.
 */

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const SEPARATOR = String.raw`(?:[/.-] ?|,? )`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?`;
const YEAR = String.raw`(\d{4}|\d{2})`;
const MONTH_NAME = String.raw`([a-z]{3,9})\.?`;
const TIME_SUFFIX = String.raw`(?:(?:t|,? (?:at )?)(.+))?$`;

const YEAR_FIRST = new RegExp(String.raw`^(\d{4})[/.-](\d{1,2})[/.-](\d{1,2})${TIME_SUFFIX}`);
const COMPACT = new RegExp(String.raw`^(\d{4})(\d\d)(\d\d)${TIME_SUFFIX}`);
const YEAR_LAST = new RegExp(String.raw`^(\d{1,2})[/.-] ?(\d{1,2})[/.-] ?${YEAR}${TIME_SUFFIX}`);
const DAY_THEN_NAME = new RegExp(
  `^${DAY}${SEPARATOR}${MONTH_NAME}${SEPARATOR}${YEAR}${TIME_SUFFIX}`,
);
const NAME_THEN_DAY = new RegExp(
  `^${MONTH_NAME}${SEPARATOR}${DAY}${SEPARATOR}${YEAR}${TIME_SUFFIX}`,
);
const CLOCK_TIME =
  /^(\d{1,2})(?:[:.h]?(\d\d)(?::(\d\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.?m\.?|hrs)? ?(z|utc|[+-]\d\d(?::?\d\d)?)?$/;

// A spreadsheet stores a date as days since 1899-12-30, and a time as a fraction of a day.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_DATE = /^([2-6]\d{4})([.,]\d+)?$/;
const SERIAL_TIME = /^0?[.,]\d{3,}$/;

function normalizeCell(text) {
  return text.toLowerCase().replace(/\s+/g, ' ').replace(WEEKDAY_PREFIX, '');
}

function padNumber(value) {
  return String(value).padStart(2, '0');
}

function expandYear(text) {
  if (text.length === 4) return Number(text);
  const year = 2000 + Number(text);
  return year > new Date().getFullYear() + 1 ? year - 100 : year;
}

function buildDate(yearText, month, day, timeText = '') {
  const year = expandYear(yearText);
  if (year < 1900 || !isExists(year, month - 1, Number(day))) return null;
  return { date: `${year}-${padNumber(Number(month))}-${padNumber(Number(day))}`, timeText };
}

function getMonthNumber(name) {
  return MONTH_NAMES.indexOf(name.slice(0, 3)) + 1;
}

/**
 * Parses a date cell, which may end in a time.
 * @param {DateOrder} dateOrder Applies to dates such as 03/04/2025.
 * @returns {{ date: string, timeText: string } | null} `date` is 'YYYY-MM-DD'.
 */
export function parseDateCell(cell, dateOrder) {
  const text = normalizeCell(cell);
  let match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (match) return buildDate(match[1], match[2], match[3], match[4]);

  match = YEAR_LAST.exec(text);
  if (match) {
    const [day, month] = dateOrder === 'day-first' ? [match[1], match[2]] : [match[2], match[1]];
    return buildDate(match[3], month, day, match[4]);
  }

  match = DAY_THEN_NAME.exec(text);
  if (match) return buildDate(match[3], getMonthNumber(match[2]), match[1], match[4]);

  match = NAME_THEN_DAY.exec(text);
  if (match) return buildDate(match[3], getMonthNumber(match[1]), match[2], match[4]);

  match = SERIAL_DATE.exec(text);
  if (!match) return null;
  const date = new Date(SERIAL_EPOCH_MS + match[1] * DAY_MS).toISOString().slice(0, 10);
  return { date, timeText: match[2]?.padEnd(4, '0') ?? '' };
}

/**
 * Returns what a date cell shows about its column's order: a DateOrder, 'ambiguous' if the two
 * orders give different dates, or null if the order does not matter.
 */
export function getDateOrderEvidence(cell) {
  const match = YEAR_LAST.exec(normalizeCell(cell));
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  if (first === second || (first > 12 && second > 12)) return null;
  if (first > 12) return 'day-first';
  return second > 12 ? 'month-first' : 'ambiguous';
}

function parseOffsetMinutes(text) {
  if (text === undefined) return null;
  const [, sign, hours = 0, minutes = 0] = /^([+-])(\d\d):?(\d\d)?$/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
}

/**
 * Parses a time such as "15:18", "3:18 pm", "1518" or "15:18:00+10:00".
 * @returns {TimeOfDay | null}
 */
export function parseTimeCell(cell) {
  const text = normalizeCell(cell);
  if (SERIAL_TIME.test(text)) {
    const seconds = Math.min(Math.round(text.replace(',', '.') * 86_400), 86_399);
    return { clockTime: new Date(seconds * 1000).toISOString().slice(11, 19), offsetMinutes: null };
  }
  const match = CLOCK_TIME.exec(text);
  if (!match) return null;
  const [, hourText, minutes, seconds = '00', meridiem, offsetText] = match;
  // A bare "6" could be morning or evening.
  if (minutes === undefined && !meridiem) return null;
  if (hourText > (meridiem ? 12 : 23) || minutes > 59 || seconds > 59) return null;
  const hour = meridiem ? (hourText % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  return {
    clockTime: `${padNumber(hour)}:${minutes ?? '00'}:${seconds}`,
    offsetMinutes: parseOffsetMinutes(offsetText),
  };
}

/** Returns the Date of `timeOfDay` on `date`, in `timeZone` unless it has its own offset. */
export function resolveTime(date, { clockTime, offsetMinutes }, timeZone) {
  if (offsetMinutes === null) return parseLocalTime(date, clockTime, timeZone);
  return new Date(Date.parse(`${date}T${clockTime}Z`) - offsetMinutes * MINUTE_MS);
}
