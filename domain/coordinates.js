import { normalizeNumericText } from './numbers';

const LATITUDE = { name: 'Latitude', limit: 90, hemispheres: 'NS', example: '27 21.48 S' };
const LONGITUDE = { name: 'Longitude', limit: 180, hemispheres: 'EW', example: '153 17.10 E' };
const MAX_TEXT_LENGTH = 200;
const PAIR_EXAMPLE = '27°21.48′S 153°17.10′E or -27.358, 153.285';

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const SECONDS = String.raw`(?: ?' ?|[ :-])${NUMBER} ?"?`;
const MINUTES = String.raw`(?: ?° ?|[ :-])${NUMBER}(?:${SECONDS}| ?'?)`;
const ANGLE = new RegExp(String.raw`^([NSEW])? ?([+-])? ?${NUMBER}(?:${MINUTES}| ?°?) ?([NSEW])?$`);
const MAP_LINK = /(?:^geo:|\/@|[?&](?:q|ll|query)=)(-?[\d.]+)(?:,|%2C) ?(-?[\d.]+)/i;
const AXIS_LABEL = /\b(?:LAT(?:ITUDE)?|LON(?:G|GITUDE)?|LNG)\b\.? ?[:=]?/g;
const LONGITUDE_LABEL_FIRST = /\b(?:lon|lng).*\blat/i;

/** Rewrites the symbols and words of every supported notation to the ones that `ANGLE` reads. */
function normalizeNotation(text) {
  const canonicalText = normalizeNumericText(text)
    .replace(/[º˚]/g, '°')
    .toUpperCase()
    .replace(/[′‘’`´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word[0])
    .replace(AXIS_LABEL, ' ')
    .replace(/[()[\]\u200b-\u200f\u202a-\u202e]/g, ' ')
    // Charts print the minute symbol before the decimal point: 21'.48
    .replace(/'(\.\d+)/g, "$1'");
  return normalizeNumericText(canonicalText);
}

/** Returns the syntax of one angle, `{ hemisphere, sign, parts }`, or null. Checks no ranges. */
function matchAngle(text) {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const partTexts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasInnerFraction = partTexts.slice(0, -1).some((part) => /[.,]/.test(part));
  if ((prefix && suffix) || hasInnerFraction) return null;
  const parts = partTexts.map((part) => Number(part.replace(',', '.')));
  return { hemisphere: prefix ?? suffix, sign, parts };
}

function evaluateAngle({ hemisphere, sign, parts }, { name, limit, hemispheres }) {
  const [degrees, minutes = 0, seconds = 0] = parts;
  const [positiveHemisphere, negativeHemisphere] = hemispheres;
  if (hemisphere && !hemispheres.includes(hemisphere)) {
    return {
      error: `${name} must be ${positiveHemisphere} or ${negativeHemisphere}, not ${hemisphere}`,
    };
  }
  if (sign === '-' && hemisphere === positiveHemisphere) {
    return {
      error: `${name} has both a minus sign, which means ${negativeHemisphere}, and ${hemisphere}. Remove one.`,
    };
  }
  if (minutes >= 60) return { error: `${name} minutes must be less than 60` };
  if (seconds >= 60) return { error: `${name} seconds must be less than 60` };

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > limit) return { error: `${name} must be between −${limit} and ${limit}` };
  const isNegative = sign === '-' || hemisphere === negativeHemisphere;
  return { value: isNegative && magnitude > 0 ? -magnitude : magnitude };
}

function parseAngle(text, axis) {
  const normalizedText = normalizeNotation(text);
  if (!normalizedText) return { error: `Enter a ${axis.name.toLowerCase()}` };
  const angle = matchAngle(normalizedText);
  if (angle) return evaluateAngle(angle, axis);
  return { error: `${axis.name} must be in degrees, or degrees and minutes like ${axis.example}` };
}

/**
 * Parses a latitude in decimal degrees, degrees and minutes, or degrees, minutes and seconds.
 * @returns {{ value: number } | { error: string }}
 */
export function parseLatitude(text) {
  return parseAngle(text, LATITUDE);
}

/**
 * Parses a longitude in the notations of `parseLatitude`.
 * @returns {{ value: number } | { error: string }}
 */
export function parseLongitude(text) {
  return parseAngle(text, LONGITUDE);
}

/** Returns every way to split `text` into two well-formed angles. */
function findAnglePairs(text) {
  const pairs = [];
  for (let index = 1; index < text.length; index += 1) {
    const isSeparator = /[ ,;/]/.test(text[index]);
    const isBesideHemisphere = /[NSEW]/.test(text[index - 1] + text[index]);
    if (!isSeparator && !isBesideHemisphere) continue;
    const first = matchAngle(text.slice(0, index).trim());
    const second = matchAngle(text.slice(isSeparator ? index + 1 : index).trim());
    if (first && second) pairs.push([first, second]);
  }
  return pairs;
}

function evaluatePair([first, second], isLabelledLongitudeFirst) {
  const isLongitudeFirst =
    isLabelledLongitudeFirst ||
    (['E', 'W'].includes(first.hemisphere) && ['N', 'S'].includes(second.hemisphere));
  const latitude = evaluateAngle(isLongitudeFirst ? second : first, LATITUDE);
  const longitude = evaluateAngle(isLongitudeFirst ? first : second, LONGITUDE);
  const error = latitude.error ?? longitude.error;
  return error ? { error } : { lat: latitude.value, lon: longitude.value };
}

/**
 * Parses a latitude and longitude from one string or map link. Latitude comes first, unless
 * hemisphere letters or labels say otherwise.
 * @returns {{ lat: number, lon: number } | { error: string }}
 */
export function parseCoordinates(text) {
  const trimmedText = normalizeNumericText(text);
  const linkMatch = MAP_LINK.exec(trimmedText);
  const pairText = linkMatch ? `${linkMatch[1]}, ${linkMatch[2]}` : trimmedText;
  if (pairText.length > MAX_TEXT_LENGTH) {
    return { error: `Coordinates must be at most ${MAX_TEXT_LENGTH} characters` };
  }

  const normalizedText = normalizeNotation(pairText);
  // "27 30.0 S" is one angle, although it also splits into two.
  const pairs = matchAngle(normalizedText)?.hemisphere ? [] : findAnglePairs(normalizedText);
  if (pairs.length === 0) return { error: `Enter a latitude and longitude, like ${PAIR_EXAMPLE}` };

  // Both halves normally use one notation, which decides where "27 30 153 15" splits.
  const uniformPairs = pairs.filter(
    ([first, second]) => first.parts.length === second.parts.length,
  );
  const results = (uniformPairs.length > 0 ? uniformPairs : pairs).map((pair) =>
    evaluatePair(pair, LONGITUDE_LABEL_FIRST.test(pairText)),
  );
  const [firstValid, ...otherValid] = results.filter((result) => !result.error);
  if (!firstValid) return results[0];
  if (otherValid.some(({ lat, lon }) => lat !== firstValid.lat || lon !== firstValid.lon)) {
    return { error: 'Put a comma between the latitude and the longitude' };
  }
  return firstValid;
}

/** Tests whether `text` is a valid pair that cannot also be read as one angle, as "27 30.5" can. */
export function isCoordinatePair(text) {
  return matchAngle(normalizeNotation(text)) === null && !parseCoordinates(text).error;
}

/** Rounds before splitting, so that `minutes` is never 60. */
function splitAngle(value, { hemispheres }, fractionDigits) {
  const stepsPerMinute = 10 ** fractionDigits;
  const stepsPerDegree = 60 * stepsPerMinute;
  const stepCount = Math.round(Math.abs(value) * stepsPerDegree);
  const minutes = (stepCount % stepsPerDegree) / stepsPerMinute;
  return {
    degrees: Math.floor(stepCount / stepsPerDegree),
    minutes: minutes.toFixed(fractionDigits).padStart(fractionDigits + 3, '0'),
    hemisphere: hemispheres[value < 0 && stepCount > 0 ? 1 : 0],
  };
}

function formatAngle(value, axis) {
  const { degrees, minutes, hemisphere } = splitAngle(value, axis, 3);
  return `${degrees}° ${minutes}′ ${hemisphere}`;
}

function formatCompactAngle(value, axis) {
  const { degrees, minutes, hemisphere } = splitAngle(value, axis, 2);
  return `${degrees}°${minutes}′${hemisphere}`;
}

/** Formats a latitude, such as "27° 21.480′ S". */
export function formatLatitude(lat) {
  return formatAngle(lat, LATITUDE);
}

/** Formats a longitude, such as "153° 17.100′ E". */
export function formatLongitude(lon) {
  return formatAngle(lon, LONGITUDE);
}

/** Formats a pair for one line, such as "27°21.48′S 153°17.10′E". */
export function formatCoordinates({ lat, lon }) {
  return `${formatCompactAngle(lat, LATITUDE)} ${formatCompactAngle(lon, LONGITUDE)}`;
}

const HEMISPHERE_NAMES = { N: 'North', S: 'South', E: 'East', W: 'West' };

function formatSpokenAngle(value, axis) {
  const { degrees, minutes, hemisphere } = splitAngle(value, axis, 3);
  return `${degrees} degrees ${minutes} minutes ${HEMISPHERE_NAMES[hemisphere]}`;
}

/** Formats a pair to read aloud, such as "27 degrees 21.480 minutes South, 153 degrees ...". */
export function formatSpokenCoordinates({ lat, lon }) {
  return `${formatSpokenAngle(lat, LATITUDE)}, ${formatSpokenAngle(lon, LONGITUDE)}`;
}
