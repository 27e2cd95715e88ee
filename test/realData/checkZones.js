/**
 * Imports the real zone, ramp and coastline files, then compares the app's inside-a-zone answers
 * over the Reef with shapely's on the original file.
 * Usage: npx tsx --conditions=import test/realData/checkZones.js DATA_DIRECTORY
 */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/serverEnvironment';
import { openDeviceServices } from '../../services/openDeviceServices';
import { createServicePlatform } from '../fakes/createServicePlatform';

function runServerChecks(dataDirectory) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tidemark-zones-'));
  const outputPath = path.join(outputDirectory, 'reef.json');
  try {
    execFileSync(PYTHON_PATH, ['-m', 'scripts.check_real_imports', dataDirectory, outputPath], {
      cwd: SERVER_DIRECTORY,
      stdio: 'inherit',
    });
    return JSON.parse(readFileSync(outputPath, 'utf8'));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

async function compareWithShapely({ zones, positions }) {
  const services = await openDeviceServices(createServicePlatform());
  await services.reference.replaceCopy('zones', 'AU-QLD', { records: zones, etag: null });
  const comparedPositions = positions.filter((position) => !position.isAtBoundary);
  const mismatches = [];
  for (const position of comparedPositions) {
    const actualIds = (await services.zones.findAt(position)).map((zone) => zone.id);
    if (actualIds.sort().join() !== position.zoneIds.sort().join()) {
      mismatches.push({ ...position, actualIds });
    }
  }
  console.table({
    positions: positions.length,
    'over 10 m from a boundary': comparedPositions.length,
    'of those, in a zone': comparedPositions.filter(({ zoneIds }) => zoneIds.length > 0).length,
    'disagreeing with shapely': mismatches.length,
  });
  if (mismatches.length > 0) console.table(mismatches);
  process.exitCode = mismatches.length > 0 ? 1 : 0;
}

compareWithShapely(runServerChecks(path.resolve(process.argv[2])));
