import { hasRecordedTime } from '../catchTime';
import { MOON_PHASE_LABELS } from '../moon';
import { capitalizeText } from '../text';
import { formatClockTime, getLocalDate, getUtcOffsetMinutes, parseLocalTime } from '../time';
import { cmToInches, kgToPounds } from '../units';

/**
 * A column's header and the function that gives its cell. A cell that is a number is written as a
 * number, so a negative latitude is not escaped as a formula.
 * @typedef {[string, (record: object) => string | number | null]} CsvColumn
 */

// Six decimals keep every value out of exponent notation.
function roundNumber(value, convert = (number) => number) {
  return value === null ? null : Number(convert(value).toFixed(6));
}

function formatChoice(value) {
  return value === null || value === 'unknown' ? null : capitalizeText(value);
}

function formatUtcOffset(offsetMinutes) {
  const clockTime = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
  return `${offsetMinutes < 0 ? '-' : '+'}${clockTime}`;
}

/** Formats 'HH:mm:ss', with the UTC offset in the hour that repeats when daylight saving ends. */
function formatLocalTime(time, timeZone) {
  const clockTime = formatClockTime(time, timeZone) + time.slice(16, 19);
  const parsedTime = parseLocalTime(getLocalDate(time, timeZone), clockTime, timeZone);
  const isUnambiguous = parsedTime.toISOString().startsWith(time.slice(0, 19));
  return clockTime + (isUnambiguous ? '' : formatUtcOffset(getUtcOffsetMinutes(time, timeZone)));
}

function formatTideTime({ tideTime, timeZone }) {
  return tideTime && `${getLocalDate(tideTime, timeZone)} ${formatLocalTime(tideTime, timeZone)}`;
}

const MEASUREMENT_COLUMNS = {
  metric: [
    ['Weight (kg)', (record) => roundNumber(record.weightKg)],
    ['Length (cm)', (record) => roundNumber(record.lengthCm)],
  ],
  imperial: [
    ['Weight (lb)', (record) => roundNumber(record.weightKg, kgToPounds)],
    ['Length (in)', (record) => roundNumber(record.lengthCm, cmToInches)],
  ],
};

/** @returns {CsvColumn[]} */
export function getCatchColumns(units) {
  return [
    ['Date', (record) => getLocalDate(record.caughtAt, record.timeZone)],
    [
      'Time',
      (record) =>
        hasRecordedTime(record) ? formatLocalTime(record.caughtAt, record.timeZone) : null,
    ],
    ['Species', (record) => record.speciesName],
    ...MEASUREMENT_COLUMNS[units],
    ['Number of fish', (record) => record.count],
    ['Released', (record) => (record.released ? 'Yes' : 'No')],
    ['Method', (record) => formatChoice(record.methodType)],
    ['Colour', (record) => record.methodColour],
    ['Lure, bait or fly', (record) => record.methodDetail],
    ['Technique', (record) => record.technique],
    ['Bottom', (record) => formatChoice(record.bottom)],
    ['Latitude', (record) => roundNumber(record.lat)],
    ['Longitude', (record) => roundNumber(record.lon)],
    ['Tide', (record) => formatChoice(record.tideState)],
    ['Tide time', formatTideTime],
    ['Moon', (record) => MOON_PHASE_LABELS[record.moonPhase]],
    ['Notes', (record) => record.notes],
    ['Time zone', (record) => record.timeZone],
  ];
}

/**
 * Each record also has `vesselName` and its trip's name, hours and distance.
 * @param {import('../fuelUnits').FuelUnit} fuelUnit
 * @returns {CsvColumn[]}
 */
export function getFuelColumns(fuelUnit) {
  return [
    ['Date', (record) => record.date],
    ['Boat', (record) => record.vesselName],
    [fuelUnit.name, (record) => roundNumber(record.litres / fuelUnit.litres)],
    ['Cost', (record) => roundNumber(record.cost)],
    // A spreadsheet would read "50:1" as a time.
    ['Premix ratio (to 1)', (record) => record.premixRatio],
    ['Oil (ml)', (record) => record.oilMl],
    ['Trip', (record) => record.tripName],
    ['Trip engine hours', (record) => roundNumber(record.engineHours)],
    ['Trip distance (nm)', (record) => roundNumber(record.distanceNm)],
  ];
}

/** @type {CsvColumn[]} Each record also has `vesselName`. */
export const SERVICE_COLUMNS = [
  ['Date', (record) => record.date],
  ['Boat', (record) => record.vesselName],
  ['Description', (record) => record.description],
  ['Cost', (record) => roundNumber(record.cost)],
];
