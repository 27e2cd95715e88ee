import { getDeviceTimeZone, getTimeZone, parseLocalTime } from './time';

const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d)/;
const UTC_OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;

// iOS reports a magnitude and a hemisphere; Android reports a signed value and the hemisphere.
function applyHemisphere(degrees, hemisphere) {
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

function readCoordinates(exif) {
  const lat = applyHemisphere(Number(exif.GPSLatitude), exif.GPSLatitudeRef);
  const lon = applyHemisphere(Number(exif.GPSLongitude), exif.GPSLongitudeRef);
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  // Android writes (0, 0) when it withholds the position.
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

function readTime(exif, coordinates) {
  const match = EXIF_TIME_PATTERN.exec(exif.DateTimeOriginal);
  if (!match) return null;
  const [, year, month, day, clockTime] = match;
  const date = `${year}-${month}-${day}`;
  if (Number.isNaN(Date.parse(date))) return null;
  if (UTC_OFFSET_PATTERN.test(exif.OffsetTimeOriginal)) {
    return new Date(`${date}T${clockTime}${exif.OffsetTimeOriginal}`).toJSON();
  }
  const timeZone = coordinates ? getTimeZone(coordinates) : getDeviceTimeZone();
  return parseLocalTime(date, clockTime, timeZone).toJSON();
}

/** Reads `{ takenAt, coordinates }`, each possibly null, from the image picker's EXIF tags. */
export function readPhotoOrigin(exif) {
  const coordinates = exif ? readCoordinates(exif) : null;
  return { takenAt: exif ? readTime(exif, coordinates) : null, coordinates };
}
