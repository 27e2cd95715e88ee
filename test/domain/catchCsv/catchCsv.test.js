import { assignColumn, matchColumns } from '../../../domain/catchCsv/columns';
import { detectConventions } from '../../../domain/catchCsv/conventions';
import { readCatchRow } from '../../../domain/catchCsv/rows';
import { parseCatchTable } from '../../../domain/catchCsv/table';
import { getLocalHour } from '../../../domain/catchTime';

const OPTIONS = { defaultTimeZone: 'Australia/Brisbane', now: Date.parse('2026-12-31T00:00:00Z') };
const CLEAN_TEXT = 'Species,Date,Time,Weight (kg)\nSnapper,2026-03-14,06:42,3.5\n';

async function readFile(text, answers = {}) {
  const table = await parseCatchTable(text);
  const mapping = matchColumns(table.headers);
  const { conventions, questions } = detectConventions(table, mapping);
  const options = { ...OPTIONS, ...conventions, ...answers };
  const results = table.rows.map(({ cells }) => readCatchRow(cells, mapping, options));
  return { table, questions, results };
}

/** Reads one row: a valid catch with the columns in `cells` added or replaced. */
async function readRow(cells, answers) {
  const row = { Species: 'Snapper', Date: '2026-03-14', Time: '06:42', ...cells };
  const lines = [Object.keys(row), Object.values(row)].map((line) => `${line.join('\t')}\n`);
  const { results, questions } = await readFile(lines.join(''), answers);
  return { ...results[0], questions };
}

describe('file layout', () => {
  test.each([
    ['semicolons and decimal commas', 'Species;Date;Time;Weight (kg)\nSnapper;14.03.2026;6:42;3,5'],
    ['title rows', `My fishing log, 2026\n\n,,,\n${CLEAN_TEXT}`],
    ['a separator line', `sep=,\n${CLEAN_TEXT}`],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,,,\n\n')],
    ['Windows line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['padded cells', CLEAN_TEXT.replaceAll(',', ' , ')],
    ['a row of units', 'Species,Date,Time,Weight\n,,,(kg)\nSnapper,2026-03-14,06:42,3.5\n'],
    ['a repeated header', `${CLEAN_TEXT}Species,Date,Time,Weight (kg)\n`],
  ])('a file with %s reads as a clean one', async (_, text) => {
    expect((await readFile(text)).results).toEqual((await readFile(CLEAN_TEXT)).results);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { table } = await readFile('Log\nSpecies,Date\n\nBream,2026-03-14\n');
    expect(table.rows.map(({ rowNumber }) => rowNumber)).toEqual([4]);
  });

  test('reads quoted cells across chunk boundaries', async () => {
    const rows = Array.from({ length: 9000 }, (_, index) => `Bream,"${index}, ""a""\nb" \n`);
    const table = await parseCatchTable(`Species,Notes\n${rows.join('')}`);
    expect(table.rows.map(({ cells }) => cells[1])).toEqual(
      rows.map((_, index) => `${index}, "a"\nb`),
    );
  });

  test.each([
    ['', 'empty'],
    ['Species,Date\n', 'no catches'],
    ['<gpx><wpt lat="1,5" lon="2"/></gpx>', 'not a CSV file'],
    ['Just a letter', 'not a CSV file'],
    [`${CLEAN_TEXT}Bream,2026-0`, 'cut off in row 3'],
    [`${CLEAN_TEXT}"Bream,2026-03-14,06:42,1\n`, 'Row 3 has a quotation mark'],
  ])('rejects %j', async (text, expected) => {
    await expect(parseCatchTable(text)).rejects.toThrow(expected);
  });
});

describe('columns', () => {
  test('matches headers whatever their case, units and punctuation', () => {
    expect(matchColumns(['FISH', 'Date caught', 'weight_lb', 'lengthCm', 'LocationID'])).toEqual([
      'species',
      'date',
      'weight',
      'length',
      null,
    ]);
  });

  test('assigning a field to a column takes it from the previous column', () => {
    expect(assignColumn(['species', null], 1, 'species')).toEqual([null, 'species']);
  });

  test('several columns can fill the notes', async () => {
    const { values } = await readRow({ Spot: 'The Spit', Comments: 'Calm' });
    expect(values.notes).toBe('The Spit\nCalm');
  });
});

describe('questions', () => {
  test.each([
    [{ Date: '03/04/2026' }, { key: 'dateOrder', example: '03/04/2026' }],
    [{ Weight: '2.4' }, { key: 'weightUnit', example: '2.4' }],
    [{ Length: '14' }, { key: 'lengthUnit', example: '14' }],
    [{ 'Weight (g)': '1,250' }, { key: 'decimalSeparator', example: '1,250' }],
  ])('asks about %j', async (cells, expected) => {
    expect((await readRow(cells)).questions).toEqual([expected]);
  });

  test.each([{ Date: '04/04/2026' }, { Weight: '2.4 kg' }, { 'Length in cm': '14' }])(
    'asks nothing about %j',
    async (cells) => expect((await readRow(cells)).questions).toEqual([]),
  );

  test('one date settles the order of its column', async () => {
    const { results } = await readFile('Species,Date\nBream,3/4/2026\nBream,8/20/2026\n');
    expect(results[0].values.caughtAt).toMatch('2026-03-04');
  });

  test('asks when dates disagree about the order', async () => {
    const { questions } = await readFile('Species,Date\nBream,20/8/2026\nBream,8/20/2026\n');
    expect(questions).toMatchObject([{ key: 'dateOrder' }]);
  });

  test('another decimal comma settles "1,250"', async () => {
    const text = 'Species;Date;kg\nBream;2026-03-14;1,250\nBream;2026-03-14;0,5\n';
    expect((await readFile(text)).results[0].values.weightKg).toBe(1.25);
  });
});

describe('values', () => {
  test.each([
    [{ Date: '14 Mar 2026' }],
    [{ Date: 'Saturday, March 14th, 2026' }],
    [{ Date: '14-Mar-26' }],
    [{ Date: '46095' }],
    [{ Time: '6:42 a.m.' }],
    [{ Time: '0642' }],
    [{ Time: '0.279166667' }],
    [{ Date: '14/3/2026 6:42 AM', Time: '' }],
    [{ Date: '2026-03-13T20:42:00Z', Time: '' }],
  ])('reads %j as 06:42 in Brisbane', async (cells) => {
    expect((await readRow(cells)).values.caughtAt).toBe('2026-03-13T20:42:00.000Z');
  });

  test('reads the time in the zone of the position', async () => {
    const { values } = await readRow({ Lat: '39,629', Long: '79°57.17′W' });
    expect(values).toMatchObject({
      caughtAt: '2026-03-14T10:42:00.000Z',
      timeZone: 'America/New_York',
    });
  });

  test('a row without a time has no hour', async () => {
    expect(getLocalHour((await readRow({ Time: '' })).values)).toBeNull();
  });

  test.each([
    [{ Weight: '5 lb 4 oz' }, { weightKg: expect.closeTo(2.38136) }],
    [{ Lbs: '5', Oz: '4' }, { weightKg: expect.closeTo(2.38136) }],
    [{ Weight: '350g' }, { weightKg: 0.35 }],
    [{ 'Weight (kg)': 'n/a' }, { weightKg: null }],
    [{ Length: '14 1/2"' }, { lengthCm: 36.83 }],
    [{ Kept: 'No' }, { released: true }],
    [{ Tide: 'Run out' }, { tideState: 'falling', tideIsManual: true }],
    [{ Moon: 'Full' }, { moonPhase: 'full', moonIllum: 1, moonIsManual: true }],
    [{ Moon: '' }, { moonPhase: 'waning-crescent', moonIsManual: false }],
    [{ Bottom: 'Gravel' }, { bottom: null, notes: 'Bottom: Gravel' }],
    [{ Lat: '(27.35)', Lon: '153.28' }, { lat: -27.35 }],
    [{ 'Length (cm)': '5.45E+01' }, { lengthCm: 54.5 }],
    [{ Method: 'Lure.' }, { methodType: 'lure' }],
    [{ GPS: '0, 0' }, { lat: null, lon: null }],
  ])('reads %j', async (cells, expected) => {
    expect((await readRow(cells)).values).toMatchObject(expected);
  });

  test.each([
    [{ Species: '' }, 'It has no species'],
    [{ Date: '31/02/2026' }, '“31/02/2026” is not a date'],
    [{ Date: '2031-01-01' }, '“2031-01-01” is in the future'],
    [{ Time: '25:00' }, '“25:00” is not a time of day'],
    [{ 'Weight (kg)': '-2' }, '“-2” is not a weight'],
    [{ 'Weight (kg)': '2400' }, 'The weight “2400” is over 1000 kg'],
    [{ Qty: '0' }, '“0” is not a number of fish from 1 to 999'],
    [{ Lat: '95', Lon: '153' }, 'Latitude must be between −90 and 90'],
    [{ Lat: '-27' }, 'It has only one of latitude and longitude'],
    [{ 'Time zone': 'Australia/Bris' }, expect.stringContaining('is not a time zone')],
    [{ Notes: 'a\tb' }, 'It has more cells than the file has column headings'],
    [{ Lure: 'x'.repeat(201) }, 'The lure, bait or fly is longer than 200 characters'],
  ])('skips a row with %j', async (cells, expected) => {
    expect((await readRow(cells)).reason).toEqual(expected);
  });
});
