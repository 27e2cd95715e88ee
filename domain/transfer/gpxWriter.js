import { SYMBOLS_BY_KIND } from './gpxSymbols';

export const GPX_HEADER =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Tidemark" xmlns="http://www.topografix.com/GPX/1/1">\n';
export const GPX_FOOTER = '</gpx>\n';

const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// XML 1.0 cannot represent these characters, even as references.
const NON_XML_CHARACTERS = /[\x00-\x08\x0B\x0C\x0E-\x1F\uFFFE\uFFFF]/g;

function formatElement(name, text) {
  if (!text) return '';
  const escaped = text
    .replace(NON_XML_CHARACTERS, '')
    .replace(/[&<>]/g, (character) => XML_ENTITIES[character]);
  return `    <${name}>${escaped}</${name}>\n`;
}

/** Formats a location as a `<wpt>`, with its children in the order that the GPX 1.1 schema requires. */
export function formatGpxWaypoint({ kind, name, lat, lon, notes, createdAt }) {
  // The schema's longitude range excludes 180.
  const lonText = lon.toFixed(9).replace(/^180\./, '-180.');
  return (
    `  <wpt lat="${lat.toFixed(9)}" lon="${lonText}">\n` +
    formatElement('time', createdAt) +
    formatElement('name', name) +
    // Garmin and Raymarine units show <cmt>; OpenCPN and Navionics show <desc>.
    formatElement('cmt', notes) +
    formatElement('desc', notes) +
    formatElement('sym', SYMBOLS_BY_KIND[kind]) +
    formatElement('type', kind) +
    '  </wpt>\n'
  );
}

/** Formats `locations` as a whole GPX 1.1 document. */
export function formatGpx(locations) {
  return GPX_HEADER + locations.map(formatGpxWaypoint).join('') + GPX_FOOTER;
}
