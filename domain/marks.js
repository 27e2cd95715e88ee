import { RECORD_FIELDS } from './recordTypes';
import { capitalizeText } from './text';
import { formatClockTime, formatDate, getTimeZone } from './time';
import { formatDepth } from './units';

export const LOCATION_KINDS = RECORD_FIELDS.location.kind.values;
export const ALL_MARK_KINDS = ['catch', ...LOCATION_KINDS];
export const MOORING_TYPES = RECORD_FIELDS.mooring.type.values;

export const NEAR_MOORING_RADIUS_KM = 10;
/** Catches and marks within this distance of a mark are listed as around it. */
export const AROUND_MARK_RADIUS_KM = 0.5;

export const getMaxPhotoCount = (kind) => (kind === 'mooring' ? 5 : 1);

/** Returns a name for a mark that the user has not named: 'Snag 14 Mar 2026 06:42'. */
export function createDefaultName(label, coordinates, time) {
  const timeZone = getTimeZone(coordinates);
  return `${label} ${formatDate(time, timeZone)} ${formatClockTime(time, timeZone)}`;
}

/** Returns 'Pen · 2.5 m deep', or 'Pen' when the depth is blank. */
export function describeMooring({ type, depthM }, units) {
  const typeLabel = capitalizeText(type);
  return depthM === null ? typeLabel : `${typeLabel} · ${formatDepth(depthM, units)} deep`;
}
