import { getDateOnlyCaughtAt } from '../catchTime';
import { parseCoordinates, parseLatitude, parseLongitude } from '../coordinates';
import { getMoon, getTypicalIllumination, MOON_PHASES } from '../moon';
import { parseDecimal } from '../numbers';
import { RECORD_FIELDS } from '../recordTypes';
import { collapseWhitespace } from '../text';
import { getLocalDate, getTimeZone, isKnownTimeZone, MAX_FUTURE_MS } from '../time';
import { CSV_FIELDS } from './columns';
import { parseDateCell, parseTimeCell, resolveTime } from './dates';
import { parseMeasurement } from './measurements';

const FIELDS = RECORD_FIELDS.catch;
const BLANK_VALUE = /^([-–—?]+|#?n\/?a|null|none|unknown)?$/i;
const YES_VALUE = /^(y|yes|true|1|x|✓)$/i;
const NO_VALUE = /^(n|no|false|0)$/i;
const CHOICE_SYNONYMS = {
  incoming: 'rising',
  flood: 'rising',
  'run-in': 'rising',
  outgoing: 'falling',
  ebb: 'falling',
  'run-out': 'falling',
  'third-quarter': 'last-quarter',
};
const TEXT_LABELS = {
  speciesName: 'The species is',
  methodColour: 'The colour is',
  methodDetail: 'The lure, bait or fly is',
  technique: 'The technique is',
  notes: 'The notes are',
};

/** Its message is the reason, in the user's words, that a row is skipped. */
class InvalidRowError extends Error {}

function collectCells(cells, mapping) {
  const cellsByField = Object.fromEntries(Object.keys(CSV_FIELDS).map((field) => [field, '']));
  mapping.forEach((field, index) => {
    if (field === null || !cells[index]) return;
    const separator = field === 'notes' ? '\n' : ', ';
    cellsByField[field] += (cellsByField[field] && separator) + cells[index];
  });
  return cellsByField;
}

/** Rewrites a spreadsheet's "(27.35)" and "27.35-" as "-27.35". */
function normalizeNegative(cell) {
  return cell.replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2');
}

function readCoordinates({ lat, lon, coordinates }) {
  const hasPair = !BLANK_VALUE.test(coordinates);
  if (!hasPair && BLANK_VALUE.test(lat) && BLANK_VALUE.test(lon)) return { lat: null, lon: null };
  let result;
  if (hasPair) {
    result = parseCoordinates(coordinates);
  } else if (BLANK_VALUE.test(lat) || BLANK_VALUE.test(lon)) {
    result = { error: 'It has only one of latitude and longitude' };
  } else {
    const latitude = parseLatitude(normalizeNegative(lat));
    const longitude = parseLongitude(normalizeNegative(lon));
    result = {
      lat: latitude.value,
      lon: longitude.value,
      error: latitude.error ?? longitude.error,
    };
  }
  if (result.error) throw new InvalidRowError(result.error);
  // Loggers write (0, 0) when they have no fix.
  const hasFix = result.lat !== 0 || result.lon !== 0;
  return hasFix ? { lat: result.lat, lon: result.lon } : { lat: null, lon: null };
}

function readTimeZone(cell, coordinates, defaultTimeZone) {
  if (BLANK_VALUE.test(cell)) {
    return coordinates.lat === null ? defaultTimeZone : getTimeZone(coordinates);
  }
  if (!isKnownTimeZone(cell)) {
    throw new InvalidRowError(`“${cell}” is not a time zone such as Australia/Brisbane`);
  }
  return cell;
}

function readCaughtAt(row, timeZone, { dateOrder, now }) {
  if (BLANK_VALUE.test(row.date)) throw new InvalidRowError('It has no date');
  const day = parseDateCell(row.date, dateOrder);
  if (!day) throw new InvalidRowError(`“${row.date}” is not a date`);

  const timeText = BLANK_VALUE.test(row.time) ? day.timeText : row.time;
  const timeOfDay = parseTimeCell(timeText);
  if (timeText && !timeOfDay) throw new InvalidRowError(`“${timeText}” is not a time of day`);
  const caughtAt = timeOfDay
    ? resolveTime(day.date, timeOfDay, timeZone).toISOString()
    : getDateOnlyCaughtAt(day.date, timeZone);

  const isInFuture = timeOfDay
    ? Date.parse(caughtAt) > now + MAX_FUTURE_MS
    : day.date > getLocalDate(now, timeZone);
  if (isInFuture) throw new InvalidRowError(`“${row.date}” is in the future`);
  return caughtAt;
}

function readMeasurement(cell, quantity, columnUnit, { decimalSeparator }) {
  if (BLANK_VALUE.test(cell)) return null;
  const value = parseMeasurement(cell, quantity, columnUnit, decimalSeparator);
  if (value === null) throw new InvalidRowError(`“${cell}” is not a ${quantity}`);
  const [field, unit] = quantity === 'weight' ? [FIELDS.weightKg, 'kg'] : [FIELDS.lengthCm, 'cm'];
  if (value > field.max) {
    throw new InvalidRowError(`The ${quantity} “${cell}” is over ${field.max} ${unit}`);
  }
  return value;
}

function readWeightKg(row, options) {
  const weightKg = readMeasurement(row.weight, 'weight', options.weightUnit, options);
  const extraKg = readMeasurement(row.ounces, 'weight', 'oz', options);
  return extraKg === null ? weightKg : Math.min((weightKg ?? 0) + extraKg, FIELDS.weightKg.max);
}

function readCount(cell) {
  if (BLANK_VALUE.test(cell)) return 1;
  const count = parseDecimal(cell);
  const { min, max } = FIELDS.count;
  if (Number.isInteger(count) && count >= min && count <= max) return count;
  throw new InvalidRowError(`“${cell}” is not a number of fish from ${min} to ${max}`);
}

function parseReleased(cell, isKeptColumn) {
  if (/^release/i.test(cell)) return true;
  if (/^(kept|keep)/i.test(cell)) return false;
  if (YES_VALUE.test(cell)) return !isKeptColumn;
  return NO_VALUE.test(cell) ? isKeptColumn : null;
}

function parseChoice(cell, values) {
  const word = cell
    .toLowerCase()
    .replace(/( moon| tide)?\.?$/, '')
    .replace(/[\s_]+/g, '-');
  return values.find((value) => value === word || value === CHOICE_SYNONYMS[word]) ?? null;
}

function parseTideTime(cell, caughtAt, timeZone, { dateOrder }) {
  const day = parseDateCell(cell, dateOrder);
  const timeOfDay = parseTimeCell(day?.timeText ?? cell);
  const date = day?.date ?? getLocalDate(caughtAt, timeZone);
  return timeOfDay && resolveTime(date, timeOfDay, timeZone).toISOString();
}

/** Reads the optional choices. A value that fits none is kept in the notes instead. */
function readDetails(row, caughtAt, timeZone, options) {
  const noteLines = row.notes ? [row.notes] : [];
  function readDetail(field, parse) {
    if (BLANK_VALUE.test(row[field])) return null;
    const value = parse(row[field]);
    if (value === null) noteLines.push(`${CSV_FIELDS[field].label}: ${row[field]}`);
    return value;
  }
  const readChoice = (field, values) => readDetail(field, (cell) => parseChoice(cell, values));

  const moon = getMoon(caughtAt);
  const moonPhase = readChoice('moonPhase', MOON_PHASES) ?? moon.moonPhase;
  const moonIsManual = moonPhase !== moon.moonPhase;
  const tideState = readChoice('tideState', FIELDS.tideState.values) ?? 'unknown';
  const tideTime = readDetail('tideTime', (cell) =>
    parseTideTime(cell, caughtAt, timeZone, options),
  );
  return {
    released:
      readDetail('released', (cell) => parseReleased(cell, false)) ??
      readDetail('kept', (cell) => parseReleased(cell, true)) ??
      false,
    methodType: readChoice('methodType', FIELDS.methodType.values),
    bottom: readChoice('bottom', FIELDS.bottom.values),
    tideState,
    tideTime,
    tideIsManual: tideState !== 'unknown' || tideTime !== null,
    moonPhase,
    moonIllum: moonIsManual ? getTypicalIllumination(moonPhase) : moon.moonIllum,
    moonIsManual,
    notes: noteLines.join('\n'),
  };
}

function readValues(cells, mapping, options) {
  if (cells.slice(mapping.length).some(Boolean)) {
    throw new InvalidRowError('It has more cells than the file has column headings');
  }
  const row = collectCells(cells, mapping);
  if (Object.values(row).some((cell) => cell.length > FIELDS.notes.maxLength)) {
    throw new InvalidRowError(`A cell is longer than ${FIELDS.notes.maxLength} characters`);
  }
  if (row.species === '') throw new InvalidRowError('It has no species');
  const coordinates = readCoordinates(row);
  const timeZone = readTimeZone(row.timeZone, coordinates, options.defaultTimeZone);
  const caughtAt = readCaughtAt(row, timeZone, options);
  const values = {
    speciesName: collapseWhitespace(row.species),
    caughtAt,
    timeZone,
    ...coordinates,
    weightKg: readWeightKg(row, options),
    lengthCm: readMeasurement(row.length, 'length', options.lengthUnit, options),
    count: readCount(row.count),
    methodColour: row.methodColour,
    methodDetail: row.methodDetail,
    technique: row.technique,
    ...readDetails(row, caughtAt, timeZone, options),
  };
  for (const [field, label] of Object.entries(TEXT_LABELS)) {
    if (values[field].length > FIELDS[field].maxLength) {
      throw new InvalidRowError(`${label} longer than ${FIELDS[field].maxLength} characters`);
    }
  }
  return values;
}

/**
 * Converts the cells of one row to the values of a catch, with its moon filled in.
 * @param {(string | null)[]} mapping From `matchColumns`.
 * @param {import('./conventions').Conventions & { defaultTimeZone: string, now: number }} options
 *   `defaultTimeZone` applies to a row with neither a time zone nor a position.
 * @returns {{ values: object } | { reason: string }}
 */
export function readCatchRow(cells, mapping, options) {
  try {
    return { values: readValues(cells, mapping, options) };
  } catch (error) {
    if (error instanceof InvalidRowError) return { reason: error.message };
    throw error;
  }
}
