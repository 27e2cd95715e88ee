/**
 * Imports real chartplotter files and a real catch log, and fails unless the counts are the known ones.
 * Usage: npx tsx --conditions=import test/realData/checkImports.js DATA_DIRECTORY
 */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openTransferLog } from '../support/openTransferLog';

const GPX_FILES = {
  'navionics-fiordland-markers.gpx': { waypointCount: 532 },
  'navionics-route-only-guadeloupe.gpx': { waypointCount: 0, routePointCount: 36 },
  'garmin-echomap-uhd2-excerpt.gpx': { waypointCount: 37 },
  'opencpn-buoys.gpx': { waypointCount: 11 },
  'furuno-gp39-brittany.gpx': { waypointCount: 772, duplicateCount: 1 },
};
const TRACK_FILE = 'raymarine-track-only-excerpt.gpx';
const CATCH_FILE = 'catch-log-west-virginia.csv';
const CATCH_COUNT = 1154;

const readFile = (...segments) => readFileSync(path.join(process.argv[2], ...segments));

async function checkGpxFile(fileName, { waypointCount, routePointCount = 0, duplicateCount = 0 }) {
  const log = await openTransferLog();
  const { waypoints, routePoints, skipped } = await log.importGpx(readFile('gpx', fileName));
  assert.equal(waypoints.pointCount, waypointCount);
  assert.equal(waypoints.duplicateCount, duplicateCount);
  assert.equal(routePoints.candidates.length, routePointCount);
  assert.deepEqual(skipped, []);
  assert.equal((await log.readRows('location')).length, waypointCount - duplicateCount);

  const secondImport = await log.importGpx(readFile('gpx', fileName));
  assert.equal(secondImport.waypoints.duplicateCount, waypointCount);
  console.log(
    `ok ${fileName}: ${waypointCount} waypoints, ${duplicateCount} duplicate, ${routePointCount} route points`,
  );
}

async function checkTrackFile() {
  const log = await openTransferLog();
  await assert.rejects(log.importGpx(readFile('gpx', TRACK_FILE)), /only a track of 230 points/);
  console.log(`ok ${TRACK_FILE}: 0 waypoints, 230 track points`);
}

async function checkCatchFile() {
  const log = await openTransferLog();
  const importCatches = () =>
    log.importCsv(readFile('catch-logs', CATCH_FILE), { weightUnit: 'lb', lengthUnit: 'in' });
  const { questions, skipped } = await importCatches();
  const catches = await log.readRows('catch');
  assert.deepEqual(
    questions.map(({ key }) => key),
    ['weightUnit', 'lengthUnit'],
  );
  assert.deepEqual(skipped, []);
  assert.equal(catches.length, CATCH_COUNT);
  // The first row: 8/20/2023, 15:18:00, 5 inches.
  assert.deepEqual([catches[0].caughtAt, catches[0].lengthCm], ['2023-08-20T19:18:00.000Z', 12.7]);
  assert.equal((await importCatches()).duplicateCount, CATCH_COUNT);
  console.log(`ok ${CATCH_FILE}: ${CATCH_COUNT} catches`);
}

async function main() {
  for (const [fileName, expected] of Object.entries(GPX_FILES))
    await checkGpxFile(fileName, expected);
  await checkTrackFile();
  await checkCatchFile();
}

main();
