/**
 * Compares sun and moon events with an ephemeris, and fails on a late, invented or missed event.
 * Usage: npx tsx test/realData/checkAstronomy.js DATA_DIRECTORY
 * Reads astronomy.csv, whose event columns hold UTC times separated by semicolons.
 */
import { getSunAndMoonTimes } from '../../domain/astronomy';
import { readCsvRows } from './readCsvRows';

const COLUMNS_BY_EVENT_TYPE = {
  sunrise: 'sunrise_utc',
  sunset: 'sunset_utc',
  moonrise: 'moonrise_utc',
  moonset: 'moonset_utc',
  moonTransit: 'moon_transit_utc',
  moonLowerTransit: 'moon_lower_transit_utc',
};
const HORIZON_STATES = { normal: 'normal', always_up: 'alwaysUp', always_down: 'alwaysDown' };

function measureDay(row) {
  const day = getSunAndMoonTimes({ lat: Number(row.lat), lon: Number(row.lon) }, row.local_date);
  const errorsSeconds = [];
  const mismatches = [];
  for (const [eventType, column] of Object.entries(COLUMNS_BY_EVENT_TYPE)) {
    const expected = row[column].split(';').filter(Boolean).map(Date.parse);
    const actual = day.events[eventType];
    if (actual.length !== expected.length) mismatches.push(eventType);
    else
      errorsSeconds.push(...actual.map((time, index) => Math.abs(time - expected[index]) / 1000));
  }
  if (day.sunState !== HORIZON_STATES[row.sun_state]) mismatches.push('sunState');
  if (day.moonState !== HORIZON_STATES[row.moon_state]) mismatches.push('moonState');
  return {
    day: `${row.location_name} ${row.local_date}`,
    eventCount: errorsSeconds.length,
    maximumErrorSeconds: Math.ceil(Math.max(0, ...errorsSeconds)),
    targetSeconds: Math.abs(row.lat) > 60 ? 240 : 60,
    mismatches: mismatches.join(' '),
  };
}

const results = readCsvRows(process.argv[2], 'astronomy.csv').map(measureDay);
console.table(results);
const hasMiss = results.some(
  (result) => result.mismatches || result.maximumErrorSeconds > result.targetSeconds,
);
process.exitCode = hasMiss ? 1 : 0;
