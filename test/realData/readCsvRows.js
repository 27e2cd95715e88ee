import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

/** Reads a CSV file of the data directory as objects keyed by its header. */
export function readCsvRows(dataDirectory, relativePath) {
  if (!dataDirectory) throw new Error(`Pass the directory that holds ${relativePath}.`);
  const text = readFileSync(path.join(dataDirectory, relativePath), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
