import * as fc from 'fast-check';

import { LOCATION_KINDS } from '../../../domain/marks';
import { formatGpx } from '../../../domain/transfer/gpxWriter';
import { CancelledError, createProgressReporter } from '../../../services/transfer/progress';
import { openTransferLog } from '../../support/openTransferLog';

const REEF = { kind: 'hotspot', name: 'Reef', lat: -27.4, lon: 153.2, notes: '' };
const createMarks = (count) =>
  Array.from({ length: count }, (_, index) => ({ ...REEF, name: `Reef ${index}` }));
const pickContent = ({ kind, name, lat, lon, notes, createdAt }) => ({
  kind,
  name,
  lat,
  lon,
  notes,
  createdAt,
});

let log;
beforeEach(async () => {
  log = await openTransferLog();
});

describe('import', () => {
  test('a waypoint with no name gets a default name', async () => {
    await log.importGpx('<gpx><wpt lon="153.2" lat="-27.4"/></gpx>');
    expect(await log.readRows('location')).toMatchObject([{ name: 'Imported mark 1' }]);
  });

  test('a second import of a file adds nothing and counts every duplicate', async () => {
    const text = formatGpx([REEF, { ...REEF, name: '', lat: -27.5 }]);
    await log.importGpx(text);
    expect((await log.importGpx(text)).waypoints).toMatchObject({
      candidates: [],
      duplicateCount: 2,
    });
  });

  test('a name that differs only in its Unicode form is a duplicate', async () => {
    await log.importGpx(formatGpx([{ ...REEF, name: 'Caf\u00e9 ledge' }]));
    const preview = await log.importGpx(formatGpx([{ ...REEF, name: 'Cafe\u0301\u00a0ledge' }]));
    expect(preview.waypoints.duplicateCount).toBe(1);
  });

  test('the same name at another position is kept', async () => {
    await log.importGpx(formatGpx([REEF, { ...REEF, lat: -27.5 }, REEF]));
    expect(await log.readRows('location')).toMatchObject([{ lat: -27.4 }, { lat: -27.5 }]);
  });

  test('a file with only a track says what it holds', async () => {
    const text = '<gpx><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>';
    await expect(log.importGpx(text)).rejects.toThrow('holds only a track of 1 point');
  });

  test('a name over the limit is skipped with its reason', async () => {
    const { skipped } = await log.importGpx(formatGpx([{ ...REEF, name: 'x'.repeat(201) }]));
    expect(skipped).toEqual([
      { title: 'Point 1', reason: 'The name is longer than 200 characters' },
    ]);
  });

  test('a file over the size limit is refused', async () => {
    await expect(log.importGpx(Buffer.alloc(26 * 1024 * 1024))).rejects.toThrow('limit is 25 MB');
  });

  test('a file that is not text is refused', async () => {
    await expect(log.importGpx([0xff, 0xd8, 0xff, 0xe0])).rejects.toThrow('not a GPX file');
  });

  test('a character that spans two chunks is decoded', async () => {
    const marks = createMarks(20).map((mark) => ({ ...mark, notes: '魚'.repeat(1000) }));
    await log.importGpx(formatGpx(marks));
    expect(await log.readRows('location')).toMatchObject(marks);
  });

  test('a truncated file changes nothing and names the cause', async () => {
    const text = formatGpx(createMarks(3)).trimEnd();
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 120, max: text.length - 1 }), async (length) => {
        await expect(log.importGpx(text.slice(0, length))).rejects.toThrow('cut off');
      }),
      { seed: 9, numRuns: 50 },
    );
    expect(await log.readRows('location')).toEqual([]);
  });

  test('cancelling after the first batch saves nothing', async () => {
    const controller = new AbortController();
    controller.abort();
    const reportProgress = createProgressReporter(() => {}, controller.signal);
    await expect(log.importGpx(formatGpx(createMarks(600)), reportProgress)).rejects.toThrow(
      CancelledError,
    );
    expect(await log.readRows('location', 'TRUE')).toEqual([]);
  });

  test('undo removes the last import and nothing else', async () => {
    await log.importGpx(formatGpx([REEF]));
    await log.importGpx(formatGpx([REEF, ...createMarks(300)]));
    await log.importHistory.undoLastImport('location');
    expect(await log.readRows('location')).toMatchObject([{ name: 'Reef' }]);
  });
});

describe('export', () => {
  test('export then import returns the same marks', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'=<&"\'é a'), minLength: 1 });
    const mark = fc.record({
      kind: fc.constantFrom(...LOCATION_KINDS),
      name: text.map((value) => `${value}x`.trim()),
      notes: text.map((value) => value.trim()),
      lat: fc.integer({ min: -9e7, max: 9e7 }).map((value) => value / 1e6),
      lon: fc.integer({ min: -18e7, max: 18e7 - 1 }).map((value) => value / 1e6),
    });
    const marks = fc.uniqueArray(mark, { minLength: 1, selector: ({ name }) => name });
    await fc.assert(
      fc.asyncProperty(marks, async (valuesList) => {
        const [source, destination] = [await openTransferLog(), await openTransferLog()];
        const expected = await source.saveRecords('location', valuesList);
        const { uri } = await source.exporter.exportAll('marks');
        await destination.importGpx(source.platform.documents.readText(uri));
        expect((await destination.readRows('location')).map(pickContent)).toEqual(
          expected.map(pickContent),
        );
      }),
      { seed: 9, numRuns: 15 },
    );
  });

  test('every page of a long list is exported', async () => {
    await log.saveRecords('location', createMarks(1001));
    const { uri } = await log.exporter.exportAll('marks');
    expect(log.platform.documents.readText(uri).match(/<wpt/g)).toHaveLength(1001);
  });

  test('a shared mark is alone in its file', async () => {
    const [mark] = await log.saveRecords('location', createMarks(2));
    const { uri } = await log.exporter.exportMarks([mark.id]);
    expect(log.platform.documents.readText(uri)).toBe(formatGpx([mark]));
  });

  test('a shared mark’s file name holds no path characters', async () => {
    const mark = await log.records.save('location', { ...REEF, name: '../East: ledge' });
    expect((await log.exporter.exportMarks([mark.id])).fileName).toBe('East ledge.gpx');
  });
});
