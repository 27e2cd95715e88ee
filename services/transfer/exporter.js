import { getFuelUnit } from '../../domain/fuelUnits';
import { formatCsvHeader, formatCsvRecords } from '../../domain/transfer/csv';
import { getCatchColumns, getFuelColumns, SERVICE_COLUMNS } from '../../domain/transfer/csvExports';
import { formatGpxWaypoint, GPX_FOOTER, GPX_HEADER } from '../../domain/transfer/gpxWriter';
import { forEachPage } from '../database/pages';
import { readRecordsById } from '../records/tables';
import { createDatedFileName, writeDocument } from './documentFiles';
import { forEachBatch, ignoreProgress } from './progress';

const GPX_TYPE = { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' };
const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const BATCH_SIZE = 500;
const MAX_FILE_NAME_LENGTH = 40;

const GPX_FORMAT = {
  ...GPX_TYPE,
  extension: 'gpx',
  header: GPX_HEADER,
  formatRecords: (locations) => locations.map(formatGpxWaypoint).join(''),
  footer: GPX_FOOTER,
};

function createCsvFormat(columns) {
  return {
    ...CSV_TYPE,
    extension: 'csv',
    header: formatCsvHeader(columns),
    formatRecords: (records) => formatCsvRecords(columns, records),
    footer: '',
  };
}

/** What each export reads, in which order, and how it is written. */
const EXPORTS = {
  marks: {
    type: 'location',
    sql: 'SELECT rowid AS rowNumber, * FROM locations WHERE deleted = 0',
    keyColumns: ['rowNumber'],
    getFormat: () => GPX_FORMAT,
  },
  catches: {
    type: 'catch',
    sql: 'SELECT rowid AS rowNumber, * FROM catches WHERE deleted = 0',
    keyColumns: ['caughtAt', 'rowNumber'],
    getFormat: ({ units }) => createCsvFormat(getCatchColumns(units)),
  },
  fuel: {
    type: 'fuelEntry',
    sql: `SELECT entry.*, vessels.name AS vesselName, trips.name AS tripName, trips.engineHours,
        trips.distanceNm
      FROM fuelEntries AS entry
      JOIN vessels ON vessels.id = entry.vesselId AND vessels.deleted = 0
      LEFT JOIN trips ON trips.id = entry.tripId AND trips.deleted = 0
      WHERE entry.deleted = 0`,
    keyColumns: ['date', 'id'],
    getFormat: ({ units, regionCode }) =>
      createCsvFormat(getFuelColumns(getFuelUnit(units, regionCode))),
  },
  service: {
    type: 'serviceEntry',
    sql: `SELECT entry.*, vessels.name AS vesselName FROM serviceEntries AS entry
      JOIN vessels ON vessels.id = entry.vesselId AND vessels.deleted = 0
      WHERE entry.deleted = 0`,
    keyColumns: ['date', 'id'],
    getFormat: () => createCsvFormat(SERVICE_COLUMNS),
  },
};

/** Writes GPX and CSV files for the share sheet, a page of records at a time. */
export function createExporter({ documents, database, records }) {
  async function countRows(name) {
    const row = await database.getFirst(`SELECT count(*) AS rowCount FROM (${EXPORTS[name].sql})`);
    return row.rowCount;
  }

  /** `readRecords(writeRecords)` calls `writeRecords` with each page. */
  async function writeFile(baseName, format, readRecords) {
    const fileName = `${baseName}.${format.extension}`;
    const uri = await writeDocument(documents, fileName, async (write) => {
      const writeText = (text) => write(new TextEncoder().encode(text));
      writeText(format.header);
      await readRecords((page) => writeText(format.formatRecords(page)));
      writeText(format.footer);
    });
    return { uri, fileName, mimeType: format.mimeType, UTI: format.UTI };
  }

  return {
    /** Returns how many records each export holds: `{ marks, catches, fuel, service }`. */
    async getCounts() {
      const counts = {};
      for (const name of Object.keys(EXPORTS)) counts[name] = await countRows(name);
      return counts;
    },

    /**
     * @param {'marks' | 'catches' | 'fuel' | 'service'} name
     * @param {{ units: string, regionCode: string | null }} settings Decide the file's units.
     */
    async exportAll(name, settings, reportProgress = ignoreProgress) {
      const { type, sql, keyColumns, getFormat } = EXPORTS[name];
      const select = (pageSql, parameters) => records.select(type, pageSql, parameters);
      const totalCount = await countRows(name);
      let writtenCount = 0;
      return writeFile(createDatedFileName(name), getFormat(settings), (writeRecords) =>
        forEachPage(select, sql, keyColumns, (page) => {
          writeRecords(page);
          writtenCount += page.length;
          return reportProgress(writtenCount / totalCount);
        }),
      );
    },

    /** Writes the chosen locations as GPX. A single mark gives its name to the file. */
    async exportMarks(locationIds, reportProgress = ignoreProgress) {
      const onlyMark = locationIds.length === 1 && (await records.get('location', locationIds[0]));
      const markName = (onlyMark?.name ?? '').replace(/[^a-z0-9]+/gi, ' ').trim();
      const baseName = markName.slice(0, MAX_FILE_NAME_LENGTH) || createDatedFileName('marks');
      return writeFile(baseName, GPX_FORMAT, (writeRecords) =>
        forEachBatch(locationIds, BATCH_SIZE, reportProgress, async (ids) => {
          const locations = await readRecordsById(database, 'location', ids);
          writeRecords([...locations.values()].filter((location) => !location.deleted));
        }),
      );
    },
  };
}
