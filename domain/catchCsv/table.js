import { parseCsvRows, previewCsvRows } from '../transfer/csv';
import { InvalidFileError } from '../transfer/errors';
import { isUnit, matchColumns } from './columns';

/**
 * @typedef {object} CatchTable
 * @property {string[]} headers
 * @property {{ rowNumber: number, cells: string[] }[]} rows The non-empty rows below the header,
 *   numbered as a spreadsheet numbers them.
 */

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const NOT_CSV_MESSAGE =
  'This is not a CSV file. In your spreadsheet, save or download your catches as CSV. ' +
  'A GPX file goes in Import Marks.';

function countFilledCells(cells) {
  return cells.filter(Boolean).length;
}

/** Finds the header: the row that names the most fields or, failing that, the first widest row. */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    previewCsvRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).map((cells, rowIndex) => {
      const fieldCount = new Set(matchColumns(cells).filter(Boolean)).size;
      // A single match can be a value, such as the method "Lure".
      const score = fieldCount < 2 ? 0 : fieldCount;
      return { delimiter, rowIndex, score, width: countFilledCells(cells) };
    }),
  );
  return candidates.sort(
    (a, b) => b.score - a.score || b.width - a.width || a.rowIndex - b.rowIndex,
  )[0];
}

/** Moves a first row that holds only units, such as "kg" and "cm", into the headers. */
function mergeUnitsRow({ headers, rows }) {
  const units = rows[0]?.cells.map((cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, '')) ?? [];
  if (!units.some(isUnit) || units.some((word) => /\d/.test(word))) return { headers, rows };
  return {
    headers: headers.map((name, index) =>
      isUnit(units[index]) ? `${name} (${units[index]})` : name,
    ),
    rows: rows.slice(1),
  };
}

/** Detects a file that ends inside its last row, where every other row has all its cells. */
function assertNotTruncated(text, { headers, rows }) {
  const isShort = ({ cells }) => cells.length < headers.length;
  const shortRows = rows.filter(isShort);
  const lastRow = rows[rows.length - 1];
  if (!text.endsWith('\n') && shortRows.length === 1 && shortRows[0] === lastRow) {
    throw new InvalidFileError(
      `This file is cut off in row ${lastRow.rowNumber}, which has ${lastRow.cells.length} of ` +
        `${headers.length} columns. Save it again from your spreadsheet.`,
    );
  }
}

/**
 * Parses a CSV catch log, whatever its delimiter and whatever stands above its header.
 * @param {(fraction: number) => Promise<void>} [reportProgress] Awaited between chunks.
 * @returns {Promise<CatchTable>} Rejects with InvalidFileError.
 */
export async function parseCatchTable(fileText, reportProgress = async () => {}) {
  const text = fileText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new InvalidFileError('This file is empty.');
  const header = findHeader(text);
  const isMarkup = /^\s*[<{]/.test(text) && header.score === 0;
  if (header.width < 2 || isMarkup) throw new InvalidFileError(NOT_CSV_MESSAGE);

  const allRows = await parseCsvRows(text, header.delimiter, reportProgress);
  const headers = allRows[header.rowIndex];
  const isRepeatedHeader = (cells) => headers.every((name, index) => name === cells[index]);
  const rows = allRows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => countFilledCells(cells) > 0 && !isRepeatedHeader(cells));
  const table = mergeUnitsRow({ headers, rows });
  if (table.rows.length === 0) {
    throw new InvalidFileError('This file has column headings, but no catches below them.');
  }
  assertNotTruncated(text, table);
  return table;
}
