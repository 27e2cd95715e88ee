const { existsSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/**
 * Imports invented zones and ramps for Moreton Bay into a new development database. Later starts
 * skip it, so edits made in the back office stay.
 */
function importSampleReference(runServerCommand, dataDirectory) {
  const markerPath = path.join(dataDirectory, 'samples-imported');
  if (existsSync(markerPath)) return;

  runServerCommand(
    'import-zones',
    path.join(__dirname, 'sampleZones.geojson'),
    '--preset=moreton-bay',
    '--source=Sample Marine Park (invented boundaries)',
    '--source-date=Sample data',
    '--zone-type=Preservation=no-entry',
    '--zone-type=Research=research',
    '--zone-type=Buffer=trolling-only',
    '--yes',
  );
  runServerCommand(
    'import-ramps',
    path.join(__dirname, 'sampleRamps.csv'),
    '--region=AU-QLD',
    '--source=Sample data',
    '--yes',
  );
  writeFileSync(markerPath, '');
}

module.exports = { importSampleReference };
