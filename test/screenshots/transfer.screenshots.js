import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/preview';

const SYMBOLS = ['Waypoint', 'Fishing Area', 'Waypoint', 'Shipwreck', 'Anchor'];
const SPECIES = ['Snapper', 'Tailor', 'Sand whiting'];

function createFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

function createPoints(element, count) {
  return Array.from({ length: count }, (_, index) => {
    const lat = -27.33 + Math.sin(index * 1.7) * 0.1;
    const lon = 153.27 + Math.cos(index * 2.3) * 0.07;
    const children = `<name>Sample ${element} ${index}</name><sym>${SYMBOLS[index % 5]}</sym>`;
    return `<${element} lat="${lat}" lon="${lon}">${children}</${element}>`;
  }).join('\n');
}

const createGpxFile = (name, content) => createFile(name, `<gpx>${content}</gpx>`);
const MARKS_FILE = createGpxFile('moreton-bay.gpx', createPoints('wpt', 48));
const CATCHES_FILE = createFile(
  'my-catches.csv',
  [
    'Sample fishing log',
    'Date;Time;Fish;Weight;Length (cm);Lure;Lat;Long;Boat',
    ...Array.from({ length: 24 }, (_, index) =>
      [`0${(index % 9) + 1}/04/2025`, index === 5 ? '' : `6:${10 + index}`, SPECIES[index % 3]]
        .concat([`1,${index + 2}`, 40 + index, 'Soft plastic', '-27,35', '153,28', 'Tinny'])
        .join(';'),
    ),
    '02/05/2025;6:10;;2;40;;;;',
    'Easter;6:10;Snapper;2;40;;;;',
    '02/05/2025;dawn;Snapper;2;40;;;;',
    '02/05/2025;6:10;Snapper;big;40;;;;',
    '',
  ].join('\n'),
);

async function openDataPage(phone, rowName) {
  await phone.openTab('More');
  await phone.tap(rowName);
}

async function captureWithText(phone, text, name) {
  await expect(phone.getText(text)).toBeVisible();
  await phone.capture(name);
}

test('Import marks', async ({ phone }) => {
  await phone.launch();
  await openDataPage(phone, /^Import marks/);
  await phone.capture('import-marks-start');
  const track = `<trk><trkseg>${createPoints('trkpt', 230)}</trkseg></trk>`;
  await phone.chooseFile('Choose GPX File', createGpxFile('track.gpx', track));
  await captureWithText(phone, 'only a track', 'import-marks-error');
  const route = `<rte>${createPoints('rtept', 6)}</rte>`;
  await phone.chooseFile('Choose Another File', createGpxFile('route.gpx', route));
  await captureWithText(phone, 'no waypoints', 'import-marks-route');
  await phone.chooseFile('Choose Another File', MARKS_FILE);
  await captureWithText(phone, 'Import 48 Marks', 'import-marks-preview');
  await phone.tap(/Shipwreck/);
  await phone.capture('import-marks-kind');
  await phone.tap('Hotspot', 'radio');
  await phone.tap('Import 48 Marks');
  await captureWithText(phone, '48 marks added', 'import-marks-done');
  await phone.tap('Undo Import');
  await phone.capture('import-marks-undo');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.tap(/^Import marks/);
  await captureWithText(phone, 'Last import', 'import-marks-last');
  await phone.chooseFile('Choose GPX File', MARKS_FILE);
  await captureWithText(phone, 'Nothing to add', 'import-marks-duplicates');
});

test('Import progress', async ({ phone }) => {
  await phone.launch();
  await openDataPage(phone, /^Import marks/);
  await phone.chooseFile('Choose GPX File', MARKS_FILE);
  await phone.page.evaluate(() => {
    // Holds the task at 62%.
    window.preview.services.markImporter.save = async (file, candidates, kinds, reportProgress) => {
      for (;;) await reportProgress(0.62).then(() => new Promise((done) => setTimeout(done, 100)));
    };
  });
  await phone.tap('Import 48 Marks');
  await captureWithText(phone, '62%', 'import-progress');
  await phone.tap('Cancel');
  await expect(phone.getText('Import 48 Marks')).toBeVisible();
});

test('Import catches', async ({ phone }) => {
  await phone.launch();
  await openDataPage(phone, /^Import catches/);
  await phone.capture('import-catches-start');
  await phone.chooseFile('Choose CSV File', createFile('log.xlsx', [0x50, 0x4b, 3, 4, 0xff, 0]));
  await captureWithText(phone, 'not a CSV file', 'import-catches-error');
  await phone.chooseFile('Choose Another File', CATCHES_FILE);
  await phone.tap('Continue');
  await captureWithText(phone, 'questions first', 'import-catches-questions');
  await phone.tap('1 April 2025', 'radio');
  await phone.tap('Kilograms', 'radio');
  await phone.tap(/^Boat column/);
  await phone.capture('import-catches-field');
  await phone.tap('Notes', 'radio');
  await phone.capture('import-catches-columns');
  await phone.tap('Continue');
  await captureWithText(phone, 'Look right?', 'import-catches-preview');
  await phone.tap('See all 4');
  await phone.capture('import-catches-skipped');
  await phone.page.getByRole('button', { name: 'Close' }).last().click();
  await phone.tap('Import 24 Catches');
  await captureWithText(phone, '24 catches added', 'import-catches-done');
});

test('Export and backup', async ({ phone }) => {
  await phone.launch();
  await openDataPage(phone, /^Export data/);
  await captureWithText(phone, 'Nothing to export', 'export-empty');
  await phone.loadSampleData();
  await captureWithText(phone, 'For a chartplotter', 'export');
  await phone.tap(/^Full backup/);
  await phone.capture('backup');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Back Up Now');
  const bytes = await readFile(await (await download).path());
  await phone.chooseFile('Choose Backup File', createFile('half.zip', bytes.subarray(0, 900)));
  await captureWithText(phone, 'cut off', 'restore-error');
  await phone.chooseFile('Choose Another File', createFile('backup.zip', bytes));
  await captureWithText(phone, 'Backup of', 'restore-preview');
  await phone.page.evaluate(() => window.preview.services.database.run('DELETE FROM catches'));
  await phone.tap('Restore Backup');
  await captureWithText(phone, 'Backup restored', 'restore-done');
  await phone.tap('Done');
  await phone.tap(/^Full backup/);
  await phone.chooseFile('Choose Backup File', createFile('backup.zip', bytes));
  await phone.tap('Restore Backup');
  await captureWithText(phone, 'Nothing new', 'restore-nothing-new');
});

test('Recently Deleted', async ({ phone }) => {
  await phone.launch();
  await phone.loadSampleData();
  await phone.openTab('More');
  await phone.capture('more-your-data', 'Your data');
  await phone.tap(/^Recently deleted/);
  await captureWithText(phone, 'Nothing deleted', 'recently-deleted-empty');
  await phone.page.evaluate(async () => {
    const { catches, locations } = window.preview.services;
    for (const { id } of await locations.search({ limit: 2 })) await locations.remove(id);
    for (const { id } of (await catches.search({}, 0, 3)).items) await catches.remove(id);
  });
  await captureWithText(phone, 'days left', 'recently-deleted');
});
