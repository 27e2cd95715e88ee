/**
 * Writes tide stations as a JSON array: by default the server's seed, or any other regions.
 * Usage: npx tsx scripts/generateTideStations.js [--output FILE REGION_CODE...]
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { stations } from '@neaps/tide-database';

import { buildStations } from './tideStations/buildStations';

const SEED_PATH = path.join(__dirname, '../server/tidemark/reference/seed/tide_stations.json');
const SEED_REGION_CODES = ['AU', 'NZ', 'GB'];

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const { values, positionals } = parseArgs({
  options: { output: { type: 'string' } },
  allowPositionals: true,
});
if (positionals.length > 0 !== Boolean(values.output)) {
  exitWithError('Pass both --output FILE and region codes, or neither to regenerate the seed.');
}

const regionCodes = values.output
  ? positionals.map((code) => code.toUpperCase())
  : SEED_REGION_CODES;
const records = buildStations(stations, regionCodes);
if (records.length === 0) exitWithError(`No usable station for regions ${regionCodes.join(', ')}.`);

const lines = records.map((record) => JSON.stringify(record));
writeFileSync(values.output ?? SEED_PATH, `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${records.length} tide stations for ${regionCodes.join(', ')}.`);
