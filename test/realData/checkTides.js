/**
 * Compares predicted highs and lows with official ones, port by port, and fails on a missed target.
 * Usage: npx tsx --conditions=import test/realData/checkTides.js DATA_DIRECTORY
 * Reads tides/official_extremes_2027.csv (port, station_id, time_utc, height_m, type).
 */
import stations from '../../server/tidemark/reference/seed/tide_stations.json';
import { predictTideExtremes } from '../../domain/tides';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { readCsvRows } from './readCsvRows';

const TARGETS = { medianMinutes: 4, p95Minutes: 13, medianCm: 3, p95Cm: 7, countDifference: 0 };

function getPercentile(values, fraction) {
  const sorted = [...values].sort((first, second) => first - second);
  return Number(sorted[Math.ceil(fraction * sorted.length) - 1].toFixed(1));
}

function measurePort(rows) {
  const station = stations.find(({ id }) => id === rows[0].station_id);
  const times = rows.map((row) => Date.parse(row.time_utc));
  const predicted = predictTideExtremes(station, times[0] - HOUR_MS, times.at(-1) + HOUR_MS);
  const errors = rows.map((row, index) => {
    const getMinutes = (extreme) => Math.abs(extreme.time - times[index]) / MINUTE_MS;
    const nearest = predicted
      .filter(({ type }) => type === (row.type === 'H' ? 'high' : 'low'))
      .reduce((best, extreme) => (getMinutes(extreme) < getMinutes(best) ? extreme : best));
    return { minutes: getMinutes(nearest), cm: Math.abs(nearest.heightM - row.height_m) * 100 };
  });
  const minutes = errors.map((error) => error.minutes);
  const centimetres = errors.map((error) => error.cm);
  return {
    eventCount: rows.length,
    countDifference: Math.abs(predicted.length - rows.length),
    medianMinutes: getPercentile(minutes, 0.5),
    p95Minutes: getPercentile(minutes, 0.95),
    medianCm: getPercentile(centimetres, 0.5),
    p95Cm: getPercentile(centimetres, 0.95),
  };
}

const rows = readCsvRows(process.argv[2], 'tides/official_extremes_2027.csv');
const results = [...new Set(rows.map((row) => row.port))].map((port) => ({
  port,
  ...measurePort(rows.filter((row) => row.port === port)),
}));
console.table([...results, { port: 'Target, at most', ...TARGETS }]);
const hasMiss = results.some((result) =>
  Object.entries(TARGETS).some(([name, target]) => result[name] > target),
);
process.exitCode = hasMiss ? 1 : 0;
