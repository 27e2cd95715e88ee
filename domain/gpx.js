import { InvalidFileError } from './transfer/errors';
import { loadXmlLibrary } from './transfer/libraries';

/**
 * @typedef {object} GpxPoint
 * @property {string} name Empty if the point has none.
 * @property {number} lat
 * @property {number} lon
 * @property {string} notes
 * @property {string} symbol The text of `<sym>`.
 * @property {string} type The text of `<type>`.
 * @property {string | null} time ISO 8601, UTC.
 *
 * @typedef {object} GpxDocument
 * @property {GpxPoint[]} waypoints
 * @property {GpxPoint[]} routePoints
 * @property {number} trackPointCount
 * @property {{ lineNumber: number, name: string, reason: string }[]} invalidPoints
 */

const NOT_GPX_MESSAGE =
  'This is not a GPX file. On your chartplotter or in your app, export your waypoints as GPX. ' +
  'A spreadsheet of catches goes in Import Catches.';
const TRUNCATED_MESSAGE =
  'This GPX file is cut off before its end. Copy or export it again, then choose the new file.';

// GP39Comment is where a Furuno GP-39 keeps the waypoint's comment.
const NOTE_ELEMENTS = ['desc', 'cmt', 'gp39comment'];
const TEXT_ELEMENTS = new Set(['name', 'sym', 'type', 'time', ...NOTE_ELEMENTS]);
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

function getLocalName(qualifiedName) {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
}

function parseDegrees(text = '', limit) {
  // Programs that format numbers by locale write a decimal comma.
  const decimal = text.trim().replace(',', '.');
  return DECIMAL_PATTERN.test(decimal) && Math.abs(decimal) <= limit ? Number(decimal) : null;
}

function parseTime(text = '') {
  // Navionics writes epoch seconds.
  if (/^\d{9,10}$/.test(text)) return new Date(text * 1000).toISOString();
  const match = ISO_TIME_PATTERN.exec(text);
  if (!match) return null;
  const time = new Date(match[2] ? text : `${text}Z`);
  return Number.isNaN(time.getTime()) ? null : time.toISOString();
}

function addPoint(document, { listName, attributes, texts, lineNumber }) {
  const name = texts.name ?? '';
  const lat = parseDegrees(attributes.lat, 90);
  const lon = parseDegrees(attributes.lon, 180);
  if (lat === null || lon === null) {
    const reason = `“${attributes.lat ?? ''}, ${attributes.lon ?? ''}” is not a position`;
    document.invalidPoints.push({ lineNumber, name, reason });
    return;
  }
  // Garmin devices repeat the comment as the description.
  const notes = new Set(NOTE_ELEMENTS.map((element) => texts[element]).filter(Boolean));
  document[listName].push({
    name,
    lat,
    lon,
    notes: [...notes].join('\n'),
    symbol: texts.sym ?? '',
    type: texts.type ?? '',
    time: parseTime(texts.time),
  });
}

/**
 * Creates an incremental parser of GPX 1.0 and 1.1. Both methods throw InvalidFileError.
 * @returns {{ write(chunk: string): void, end(): GpxDocument }}
 */
export function createGpxParser() {
  const document = { waypoints: [], routePoints: [], trackPointCount: 0, invalidPoints: [] };
  const parser = loadXmlLibrary().parser(true);
  let hasRoot = false;
  let depth = 0;
  let point = null;
  let text = '';

  parser.onerror = () => {
    if (!hasRoot) throw new InvalidFileError(NOT_GPX_MESSAGE);
    throw new InvalidFileError(
      `This GPX file is damaged at line ${parser.line + 1}, column ${parser.column}. ` +
        'Export it again, then choose the new file.',
    );
  };

  parser.onopentag = ({ name, attributes }) => {
    const element = getLocalName(name);
    if (depth === 0 && element !== 'gpx') throw new InvalidFileError(NOT_GPX_MESSAGE);
    hasRoot = true;
    depth += 1;
    text = '';
    if (point) return;
    if (element === 'trkpt') document.trackPointCount += 1;
    if (element === 'wpt' || element === 'rtept') {
      const listName = element === 'wpt' ? 'waypoints' : 'routePoints';
      point = { listName, attributes, texts: {}, depth, lineNumber: parser.line + 1 };
    }
  };

  parser.ontext = parser.oncdata = (chunk) => {
    if (point) text += chunk;
  };

  parser.onclosetag = (name) => {
    depth -= 1;
    if (!point) return;
    if (depth < point.depth) {
      addPoint(document, point);
      point = null;
      return;
    }
    const element = getLocalName(name);
    // A nested <type> or <name> belongs to a <link> or to a vendor's extension.
    const isOwnElement = depth === point.depth || element === 'gp39comment';
    if (isOwnElement && TEXT_ELEMENTS.has(element)) {
      point.texts[element] = text.trim().replace(/\r\n?/g, '\n');
    }
  };

  return {
    write(chunk) {
      parser.write(chunk);
    },
    end() {
      if (!hasRoot) throw new InvalidFileError(NOT_GPX_MESSAGE);
      if (depth > 0) throw new InvalidFileError(TRUNCATED_MESSAGE);
      return document;
    },
  };
}

/**
 * Parses a whole GPX 1.0 or 1.1 document.
 * @returns {GpxDocument}
 * @throws {InvalidFileError} If `text` is not GPX, is malformed or is truncated.
 */
export function parseGpx(text) {
  const parser = createGpxParser();
  parser.write(text);
  return parser.end();
}
