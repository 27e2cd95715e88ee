/**
 * The catch fields that a column can fill. `headers` are matched after `normalizeHeader`.
 * Several columns can fill a field that `isRepeatable`.
 */
export const CSV_FIELDS = {
  species: {
    label: 'Species',
    headers: ['species', 'fish', 'species name', 'fish species', 'common name', 'fish type'],
  },
  date: {
    label: 'Date',
    // "at" is what remains of "Caught at".
    headers: ['date', 'date time', 'datetime', 'timestamp', 'at', 'when', 'date and time'],
  },
  time: { label: 'Time', headers: ['time', 'time of day', 'local time'] },
  weight: { label: 'Weight', headers: ['weight', 'wt', 'mass', 'fish weight'] },
  ounces: { label: 'Extra ounces', headers: [] },
  length: { label: 'Length', headers: ['length', 'len', 'size', 'total length', 'fish length'] },
  count: {
    label: 'Number of fish',
    headers: ['count', 'quantity', 'qty', 'number of fish', 'no of fish', 'fish count'],
  },
  released: { label: 'Released', headers: ['released', 'release', 'kept released'] },
  kept: { label: 'Kept', headers: ['kept', 'keep', 'harvested'] },
  methodType: { label: 'Method', headers: ['method', 'method type'] },
  methodDetail: {
    label: 'Lure, bait or fly',
    headers: ['lure', 'bait', 'fly', 'lure bait', 'bait lure', 'lure bait or fly', 'method detail'],
    isRepeatable: true,
  },
  methodColour: {
    label: 'Colour',
    headers: ['colour', 'color', 'lure colour', 'lure color', 'method colour'],
  },
  technique: { label: 'Technique', headers: ['technique', 'retrieve'] },
  bottom: { label: 'Bottom', headers: ['bottom', 'structure', 'bottom structure'] },
  lat: { label: 'Latitude', headers: ['latitude', 'lat'] },
  lon: { label: 'Longitude', headers: ['longitude', 'lon', 'long', 'lng'] },
  coordinates: {
    label: 'Latitude and longitude',
    headers: ['coordinates', 'coords', 'position', 'gps', 'lat lon', 'lat long', 'lat lng'],
  },
  tideState: { label: 'Tide', headers: ['tide', 'tide state'] },
  tideTime: { label: 'Tide time', headers: ['tide time'] },
  moonPhase: { label: 'Moon', headers: ['moon', 'moon phase'] },
  timeZone: { label: 'Time zone', headers: ['time zone', 'timezone'] },
  notes: {
    label: 'Notes',
    headers: ['notes', 'note', 'comments', 'comment', 'remarks', 'location', 'spot', 'place'],
    isRepeatable: true,
  },
};

/** Each unit's spellings in a header or a cell, in lower case. */
const UNIT_SPELLINGS = {
  weight: {
    kg: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'],
    g: ['g', 'gram', 'grams'],
    lb: ['lb', 'lbs', 'pound', 'pounds'],
    oz: ['oz', 'ozs', 'ounce', 'ounces'],
  },
  length: {
    cm: ['cm', 'cms', 'centimetres', 'centimeters'],
    mm: ['mm', 'millimetres', 'millimeters'],
    m: ['m', 'metres', 'meters'],
    in: ['in', 'ins', 'inch', 'inches', '"', '”', '″'],
    ft: ['ft', 'feet', 'foot', "'", '’', '′'],
  },
};

// Words that qualify a header without changing its field, as in "Date caught".
const FILLER_WORDS = new Set(['catch', 'caught', 'used', 'decimal', 'deg', 'degrees', 'utc']);

/** Returns the unit of `quantity` ('weight' or 'length') that `word` spells, or null. */
export function findUnit(quantity, word) {
  const units = UNIT_SPELLINGS[quantity];
  return Object.keys(units).find((unit) => units[unit].includes(word)) ?? null;
}

/** Returns whether `word` spells a unit of weight or length. */
export function isUnit(word) {
  return findUnit('weight', word) !== null || findUnit('length', word) !== null;
}

function splitWords(header) {
  return header
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[^a-z]+/)
    .filter(Boolean);
}

/** Returns the unit of `quantity` that `header` names, as in "Weight (kg)", or null. */
export function findHeaderUnit(quantity, header) {
  // The last unit wins, since "in" is a preposition in "Length in cm".
  const units = splitWords(header).map((word) => findUnit(quantity, word));
  return units.filter(Boolean).pop() ?? null;
}

function normalizeHeader(header) {
  const words = splitWords(header.replace(/[([].*[)\]]/, ''));
  return words.filter((word) => !FILLER_WORDS.has(word) && !isUnit(word)).join(' ');
}

function matchField(header) {
  const text = normalizeHeader(header);
  if (text === '' && findHeaderUnit('weight', header)) return 'weight';
  if (text === '' && findHeaderUnit('length', header)) return 'length';
  return Object.keys(CSV_FIELDS).find((field) => CSV_FIELDS[field].headers.includes(text)) ?? null;
}

/** Returns `mapping` with column `columnIndex` set to `field`, which leaves any other column. */
export function assignColumn(mapping, columnIndex, field) {
  const isExclusive = field !== null && !CSV_FIELDS[field].isRepeatable;
  return mapping.map((current, index) => {
    if (index === columnIndex) return field;
    return isExclusive && current === field ? null : current;
  });
}

/**
 * Matches columns to catch fields by their headers.
 * @returns {(string | null)[]} A key of CSV_FIELDS for each column, or null if it is not imported.
 */
export function matchColumns(headers) {
  const mapping = [];
  for (const header of headers) {
    let field = matchField(header);
    if (field === 'weight' && mapping.includes('weight')) {
      const previousUnit = findHeaderUnit('weight', headers[mapping.indexOf('weight')]);
      if (previousUnit === 'lb' && findHeaderUnit('weight', header) === 'oz') field = 'ounces';
    }
    const isTaken = field !== null && !CSV_FIELDS[field].isRepeatable && mapping.includes(field);
    mapping.push(isTaken ? null : field);
  }
  return mapping;
}
