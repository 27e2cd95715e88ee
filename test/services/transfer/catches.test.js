import * as fc from 'fast-check';

import { getDateOnlyCaughtAt } from '../../../domain/catchTime';
import { getMoon } from '../../../domain/moon';
import { RECORD_FIELDS } from '../../../domain/recordTypes';
import { createCatch } from '../../support/createCatch';
import { openTransferLog } from '../../support/openTransferLog';

const HEADER = 'Species,Date,Time,Lat,Lon,Tide\n';
const BAY = { lat: -27.35, lon: 153.28 };
const BAY_ROW = 'snapper ,2026-03-14,06:42,-27.35,153.28,';

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'=+-@\'",;\n<&é a1') })
  .map((text) => text.trim());
const decimalArbitrary = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const choiceArbitrary = (field) => fc.constantFrom(null, ...RECORD_FIELDS.catch[field].values);
const catchArbitrary = fc
  .record({
    speciesName: fc.constantFrom('Mystery fish', '=SUM(A1)', 'Cod, "rock"'),
    caughtAt: fc
      .integer({ min: 1e9, max: 1.7e9 })
      .map((time) => new Date(time * 1000).toISOString()),
    timeZone: fc.constantFrom('Australia/Sydney', 'America/New_York', 'Pacific/Chatham'),
    weightKg: fc.option(decimalArbitrary(0, 1000)),
    lengthCm: fc.option(decimalArbitrary(0, 1000)),
    count: fc.integer({ min: 1, max: 999 }),
    released: fc.boolean(),
    methodType: choiceArbitrary('methodType'),
    bottom: choiceArbitrary('bottom'),
    methodColour: textArbitrary,
    methodDetail: textArbitrary,
    technique: textArbitrary,
    notes: textArbitrary,
    // Central Australia, where no tide is filled in.
    lat: decimalArbitrary(-26, -23),
    lon: decimalArbitrary(130, 135),
    tideState: fc.constantFrom(...RECORD_FIELDS.catch.tideState.values),
  })
  .map((values) => ({
    ...values,
    ...getMoon(values.caughtAt),
    tideIsManual: values.tideState !== 'unknown',
  }));

function pickContent(record) {
  return Object.fromEntries(Object.keys(RECORD_FIELDS.catch).map((name) => [name, record[name]]));
}

async function exportText(log, name, units = 'metric') {
  return log.platform.documents.readText((await log.exporter.exportAll(name, { units })).uri);
}

/** Exports `valuesList` from one log and imports it into another. Returns the catches of both. */
async function transferCatches(valuesList, units) {
  const [source, destination] = [await openTransferLog(), await openTransferLog()];
  const saved = await source.saveRecords('catch', valuesList);
  await destination.importCsv(await exportText(source, 'catches', units));
  return {
    expected: saved.sort((a, b) => a.caughtAt.localeCompare(b.caughtAt)).map(pickContent),
    imported: (await destination.readRows('catch')).map(pickContent),
  };
}

let log;
beforeEach(async () => {
  log = await openTransferLog();
});

describe('import', () => {
  test('links a known species', async () => {
    const { catches } = await log.importCsv(HEADER + BAY_ROW);
    expect(catches).toMatchObject([{ speciesId: 'snapper', speciesName: 'Snapper' }]);
  });

  test('fills in the tide from the time and position', async () => {
    const expected = await log.tides.getCatchTide(BAY, '2026-03-13T20:42:00Z');
    const { catches } = await log.importCsv(HEADER + BAY_ROW);
    expect(catches).toMatchObject([{ ...expected, tideTime: expect.any(String) }]);
  });

  test('keeps a tide from the file that differs from the prediction', async () => {
    const { catches } = await log.importCsv(`${HEADER}${BAY_ROW}Low`);
    expect(catches).toMatchObject([{ tideState: 'low', tideIsManual: true }]);
  });

  test('keeps two equal fish of one file', async () => {
    const { catches } = await log.importCsv(`${HEADER}${BAY_ROW}\n${BAY_ROW}\n`);
    expect(catches).toHaveLength(2);
  });

  test('a file that has grown adds only its new rows', async () => {
    await log.importCsv(HEADER + BAY_ROW);
    const { catches, duplicateCount } = await log.importCsv(`${HEADER}${BAY_ROW}\n${BAY_ROW}\n`);
    expect([catches.length, duplicateCount]).toEqual([1, 1]);
  });

  test('lists a skipped row by its number', async () => {
    const { skipped } = await log.importCsv(`${HEADER}${BAY_ROW}\n,2026-03-14,,,,\n`);
    expect(skipped).toEqual([{ title: 'Row 3', reason: 'It has no species' }]);
  });

  test('a file that is not UTF-8 is refused with the way to save it', async () => {
    const bytes = Buffer.from(`${HEADER}Dorée,2026-03-14,,,,\n`, 'latin1');
    await expect(log.importCsv(bytes)).rejects.toThrow('CSV UTF-8');
  });

  test('a file truncated inside a row changes nothing and names the cause', async () => {
    const source = await openTransferLog();
    await source.saveRecords('catch', [createCatch(), createCatch({ notes: 'a, "b"' })]);
    const text = await exportText(source, 'catches');
    const range = { min: text.trimEnd().lastIndexOf('\n') + 2, max: text.lastIndexOf(',') };
    await fc.assert(
      fc.asyncProperty(fc.integer(range), async (length) => {
        await expect(log.importCsv(text.slice(0, length))).rejects.toThrow('cut off');
      }),
      { seed: 9, numRuns: 50 },
    );
    expect(await log.readRows('catch')).toEqual([]);
  });
});

describe('export then import', () => {
  test('returns the same catches', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(catchArbitrary, { minLength: 1 }), async (valuesList) => {
        const { imported, expected } = await transferCatches(valuesList, 'metric');
        expect(imported).toEqual(expected);
      }),
      { seed: 9, numRuns: 20 },
    );
  });

  test('returns the same sizes through pounds and inches', async () => {
    const sizes = { weightKg: 2.381, lengthCm: 54.5 };
    const { imported } = await transferCatches([createCatch(sizes)], 'imperial');
    expect(imported).toMatchObject([
      { weightKg: expect.closeTo(2.381, 5), lengthCm: expect.closeTo(54.5, 5) },
    ]);
  });

  test.each([
    ['the first 02:30 of a daylight-saving change', '2026-04-04T15:30:00.000Z'],
    ['the second 02:30', '2026-04-04T16:30:00.000Z'],
    ['a date with no time', getDateOnlyCaughtAt('2026-04-04', 'Australia/Sydney')],
  ])('keeps %s', async (_, caughtAt) => {
    const values = createCatch({ caughtAt, timeZone: 'Australia/Sydney' });
    expect((await transferCatches([values], 'metric')).imported).toMatchObject([{ caughtAt }]);
  });

  test('keeps a predicted tide automatic', async () => {
    const tide = await log.tides.getCatchTide(BAY, createCatch().caughtAt);
    const { imported } = await transferCatches([createCatch({ ...BAY, ...tide })], 'metric');
    expect(imported).toMatchObject([{ ...tide, tideIsManual: false }]);
  });
});

describe('export', () => {
  test('a note that starts with = stays text', async () => {
    await log.records.save('catch', createCatch({ notes: '=1+1' }));
    expect(await exportText(log, 'catches')).toContain(`,"'=1+1",`);
  });

  test('a negative latitude stays a number', async () => {
    await log.records.save('catch', createCatch(BAY));
    expect(await exportText(log, 'catches')).toContain(',-27.35,153.28,');
  });

  test('fill-ups are written with their boat and trip', async () => {
    const vessel = await log.records.save('vessel', { name: 'Tinny', engineType: 'other' });
    const { id: tripId } = await log.records.save('trip', {
      vesselId: vessel.id,
      name: 'Bay run',
      start: '2026-03-13T20:00:00.000Z',
      timeZone: 'Australia/Brisbane',
      engineHours: 4,
    });
    const fillUp = { date: '2026-03-14', litres: 7.5, cost: 15.2, premixRatio: 25, oilMl: 300 };
    await log.records.save('fuelEntry', { ...fillUp, vesselId: vessel.id, tripId });
    expect((await exportText(log, 'fuel')).split('\r\n')[1]).toBe(
      '2026-03-14,Tinny,7.5,15.2,25,300,Bay run,4,',
    );
  });

  test('in imperial units, fuel is in gallons that the header names', async () => {
    const vessel = await log.records.save('vessel', { name: 'Tinny', engineType: 'other' });
    await log.records.save('fuelEntry', {
      vesselId: vessel.id,
      date: '2026-03-14',
      litres: 45.4609,
    });
    const lines = (await exportText(log, 'fuel', 'imperial')).split('\r\n', 2);
    expect(lines.map((line) => line.split(',')[2])).toEqual(['Imperial gallons', '10']);
  });

  test('the service log has a byte-order mark, a header and its entries by date', async () => {
    const vessel = await log.records.save('vessel', { name: 'Tinny', engineType: 'other' });
    await log.saveRecords('serviceEntry', [
      { vesselId: vessel.id, date: '2026-05-01', description: 'Oil, filter' },
      { vesselId: vessel.id, date: '2026-03-14', description: 'Impeller', cost: 80 },
    ]);
    expect(await exportText(log, 'service')).toBe(
      '\uFEFFDate,Boat,Description,Cost\r\n' +
        '2026-03-14,Tinny,Impeller,80\r\n' +
        '2026-05-01,Tinny,"Oil, filter",\r\n',
    );
  });
});
