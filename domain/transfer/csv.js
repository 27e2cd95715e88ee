import { InvalidFileError } from './errors';
import { loadCsvLibrary } from './libraries';

// Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet evaluates a cell that starts with one of these characters. Apostrophes before them
// are escaped too, which makes the escape reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const CHUNK_LENGTH = 64 * 1024;

function formatLines(rows) {
  if (rows.length === 0) return '';
  return `${loadCsvLibrary().unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/**
 * Formats the start of a CSV file.
 * @param {import('./csvExports').CsvColumn[]} columns
 */
export function formatCsvHeader(columns) {
  return BYTE_ORDER_MARK + formatLines([columns.map(([header]) => header)]);
}

/** Formats `records` as CSV lines. Strings stay text in a spreadsheet; null is an empty cell. */
export function formatCsvRecords(columns, records) {
  return formatLines(records.map((record) => columns.map(([, getCell]) => getCell(record))));
}

function cleanCell(cell) {
  const isEscaped = cell.startsWith("'") && FORMULA_PATTERN.test(cell);
  return (isEscaped ? cell.slice(1) : cell).trim();
}

/** Parses the first `rowCount` rows of `text`, ignoring quoting errors. */
export function previewCsvRows(text, delimiter, rowCount) {
  const { data } = loadCsvLibrary().parse(text.slice(0, CHUNK_LENGTH), {
    delimiter,
    newline: '\n',
    preview: rowCount,
  });
  return data.map((row) => row.map(cleanCell));
}

/**
 * Parses `text`, whose lines end in "\n", into rows of trimmed cells.
 * @param {(fraction: number) => Promise<void>} reportProgress Awaited between chunks.
 * @returns {Promise<string[][]>} Rejects with InvalidFileError if a quote is unbalanced.
 */
export function parseCsvRows(text, delimiter, reportProgress) {
  const rows = [];
  return new Promise((resolve, reject) => {
    loadCsvLibrary().parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk({ data, errors, meta }, parser) {
        parser.pause();
        // An error past the last row of `data` is in an incomplete row, which is parsed again.
        const error = errors.find(({ row }) => row < data.length);
        if (error) {
          const rowNumber = rows.length + error.row + 1;
          reject(
            new InvalidFileError(
              `Row ${rowNumber} has a quotation mark that is never closed, so the file is cut ` +
                'off or damaged there. Save it again from your spreadsheet.',
            ),
          );
          return;
        }
        for (const row of data) rows.push(row.map(cleanCell));
        reportProgress(meta.cursor / text.length).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}
