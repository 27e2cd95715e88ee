import { readCatchRow } from '../../domain/catchCsv/rows';
import { parseCatchTable } from '../../domain/catchCsv/table';
import { hasRecordedTime } from '../../domain/catchTime';
import { normalizeText } from '../../domain/text';
import { predictTideState } from '../../domain/tides';
import { getDeviceTimeZone, MINUTE_MS } from '../../domain/time';
import { forEachPage } from '../database/pages';
import { forEachBatch, ignoreProgress, scaleProgress } from './progress';
import { readTextChunks } from './readText';

/**
 * @typedef {object} CatchPreview
 * @property {object[]} catches The values of the catches that importing would save.
 * @property {number} duplicateCount Rows that are in the log already.
 * @property {number} dateOnlyCount Those of `catches` that have no time of day.
 * @property {{ title: string, reason: string }[]} skipped
 */

// Predicting a tide takes milliseconds, so progress is reported often.
const BATCH_SIZE = 5;
const NOT_TEXT_MESSAGE =
  'This is not a CSV file in UTF-8 text. In your spreadsheet, choose Save As or Download, then ' +
  '“CSV UTF-8”.';

// Exports hold times to the second, and measurements that were converted between units.
function getCatchKey({ speciesName, caughtAt, weightKg, lengthCm }) {
  const measurements = [weightKg?.toFixed(3), lengthCm?.toFixed(2)];
  return [normalizeText(speciesName), caughtAt.slice(0, 19), ...measurements].join(' ');
}

/** Returns the predicted tide, unless the file gave one that differs from it. */
function chooseTide(values, predicted) {
  const isSameTime =
    values.tideTime === null ||
    Math.abs(Date.parse(values.tideTime) - Date.parse(predicted.tideTime)) < MINUTE_MS;
  const isSameState = values.tideState === 'unknown' || values.tideState === predicted.tideState;
  return isSameState && isSameTime ? { ...predicted, tideIsManual: false } : {};
}

async function fillTide(values, findStation) {
  if (values.lat === null || !hasRecordedTime(values)) return values;
  const station = await findStation(values);
  if (!station) return values;
  return { ...values, ...chooseTide(values, predictTideState(station, values.caughtAt)) };
}

/** Imports the rows of a CSV file as catches. */
export function createCatchImporter({ documents, database, importHistory }) {
  /** Counts the log's catches by key: two equal fish can be logged at one time. */
  async function countLoggedCatches(reportProgress) {
    const countsByKey = new Map();
    const sql = `SELECT rowid AS rowNumber, speciesName, caughtAt, weightKg, lengthCm
      FROM catches WHERE deleted = 0`;
    await forEachPage(database.getAll, sql, ['rowNumber'], (rows) => {
      for (const key of rows.map(getCatchKey))
        countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
      return reportProgress(0);
    });
    return countsByKey;
  }

  return {
    /** @returns {Promise<import('../../domain/catchCsv/table').CatchTable>} */
    async readTable(file, reportProgress = ignoreProgress) {
      const chunks = [];
      await readTextChunks(documents, file, {
        onChunk: (chunk) => chunks.push(chunk),
        notTextMessage: NOT_TEXT_MESSAGE,
        reportProgress: scaleProgress(reportProgress, 0, 0.5),
      });
      return parseCatchTable(chunks.join(''), scaleProgress(reportProgress, 0.5, 1));
    },

    /**
     * Converts the rows of `table`, and changes nothing. A name in `speciesList` links a catch to
     * that species, and the `tides` service fills in its tide.
     * @returns {Promise<CatchPreview>}
     */
    async preview(
      table,
      { mapping, conventions, speciesList, tides },
      reportProgress = ignoreProgress,
    ) {
      const loggedCounts = await countLoggedCatches(reportProgress);
      const speciesByName = new Map(
        speciesList.map(({ id, commonName }) => [
          normalizeText(commonName),
          { speciesId: id, speciesName: commonName },
        ]),
      );
      const findStation = await tides.createStationFinder();
      const options = { ...conventions, defaultTimeZone: getDeviceTimeZone(), now: Date.now() };
      const preview = { catches: [], duplicateCount: 0, dateOnlyCount: 0, skipped: [] };

      await forEachBatch(table.rows, BATCH_SIZE, reportProgress, async (rows) => {
        for (const { rowNumber, cells } of rows) {
          const { values, reason } = readCatchRow(cells, mapping, options);
          if (!values) {
            preview.skipped.push({ title: `Row ${rowNumber}`, reason });
            continue;
          }
          const key = getCatchKey(values);
          if (loggedCounts.get(key) > 0) {
            loggedCounts.set(key, loggedCounts.get(key) - 1);
            preview.duplicateCount += 1;
            continue;
          }
          if (!hasRecordedTime(values)) preview.dateOnlyCount += 1;
          const species = speciesByName.get(normalizeText(values.speciesName));
          preview.catches.push({ ...(await fillTide(values, findStation)), ...species });
        }
      });
      return preview;
    },

    /** Saves the `catches` of a preview in one transaction. */
    save: (file, catches, reportProgress = ignoreProgress) =>
      importHistory.saveImport('catch', file.name, catches, reportProgress),
  };
}
