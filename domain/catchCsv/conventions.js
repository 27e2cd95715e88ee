import { findHeaderUnit } from './columns';
import { getDateOrderEvidence } from './dates';
import { getDecimalSeparatorEvidence, isBareNumber } from './measurements';

/**
 * @typedef {object} Conventions How a file writes its values.
 * @property {import('./dates').DateOrder} dateOrder
 * @property {string} weightUnit
 * @property {string} lengthUnit
 * @property {'.' | ','} decimalSeparator
 *
 * @typedef {{ key: keyof Conventions, example: string }} Question A convention that the file
 *   leaves open, with a cell that depends on it.
 */

function getDistinctCells(table, mapping, field) {
  const columnIndex = mapping.indexOf(field);
  if (columnIndex < 0) return [];
  return [...new Set(table.rows.map(({ cells }) => cells[columnIndex]))].filter(Boolean);
}

/** Returns the first cell that gives each kind of evidence. */
function collectEvidence(cells, getEvidence) {
  const examples = new Map();
  for (const cell of cells) {
    const evidence = getEvidence(cell);
    if (evidence !== null && !examples.has(evidence)) examples.set(evidence, cell);
  }
  return examples;
}

function detectDateOrder(table, mapping) {
  const header = table.headers[mapping.indexOf('date')] ?? '';
  const examples = collectEvidence(getDistinctCells(table, mapping, 'date'), getDateOrderEvidence);
  const orders = ['day-first', 'month-first'].filter((order) => examples.has(order));
  if (orders.length === 1) return { value: orders[0] };
  if (examples.size === 0 || /dd\W?mm/i.test(header)) return { value: 'day-first' };
  if (/mm\W?dd/i.test(header)) return { value: 'month-first' };
  return { example: examples.get('ambiguous') ?? examples.get('day-first') };
}

function detectUnit(table, mapping, quantity) {
  if (quantity === 'weight' && mapping.includes('ounces')) return { value: 'lb' };
  const headerUnit = findHeaderUnit(quantity, table.headers[mapping.indexOf(quantity)] ?? '');
  if (headerUnit) return { value: headerUnit };
  const example = getDistinctCells(table, mapping, quantity).find(isBareNumber);
  return example === undefined ? { value: null } : { example };
}

function detectDecimalSeparator(table, mapping) {
  const cells = ['weight', 'length'].flatMap((field) => getDistinctCells(table, mapping, field));
  const examples = collectEvidence(cells, getDecimalSeparatorEvidence);
  const separators = ['.', ','].filter((separator) => examples.has(separator));
  if (separators.length === 1) return { value: separators[0] };
  return examples.has('ambiguous') ? { example: examples.get('ambiguous') } : { value: '.' };
}

/**
 * Reads a file's conventions from its headers and cells, and guesses none.
 * @param {import('./table').CatchTable} table
 * @param {(string | null)[]} mapping From `matchColumns`.
 * @returns {{ conventions: Partial<Conventions>, questions: Question[] }}
 */
export function detectConventions(table, mapping) {
  const results = Object.entries({
    dateOrder: detectDateOrder(table, mapping),
    weightUnit: detectUnit(table, mapping, 'weight'),
    lengthUnit: detectUnit(table, mapping, 'length'),
    decimalSeparator: detectDecimalSeparator(table, mapping),
  });
  const isOpen = ([, result]) => 'example' in result;
  return {
    conventions: Object.fromEntries(
      results.filter((entry) => !isOpen(entry)).map(([key, { value }]) => [key, value]),
    ),
    questions: results.filter(isOpen).map(([key, { example }]) => ({ key, example })),
  };
}
