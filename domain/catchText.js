import { hasRecordedTime } from './catchTime';
import { joinWithDots } from './lineBreaks';
import { MOON_PHASE_LABELS } from './moon';
import { capitalizeText, formatCatchCount } from './text';
import { formatClockTime, formatDate, formatEventTime, formatRelativeDate } from './time';
import { formatLength, formatWeight } from './units';

export const METHOD_LABELS = { lure: 'Lure', bait: 'Bait', fly: 'Fly' };
export const TIDE_STATE_LABELS = { rising: 'Rising', high: 'High', falling: 'Falling', low: 'Low' };

/** The extreme that a catch's `tideTime` refers to, by tide state. */
export const TIDE_EXTREMES = { rising: 'high', high: 'high', falling: 'low', low: 'low' };

/** Formats when a fish was caught, on the clocks where it was caught: 'Today, 06:42'. */
export function formatCatchTime({ caughtAt, timeZone }) {
  const date = formatRelativeDate(caughtAt, timeZone);
  return hasRecordedTime({ caughtAt, timeZone })
    ? `${date}, ${formatClockTime(caughtAt, timeZone)}`
    : date;
}

/** Returns 'Rising, high 08:12' or 'High, 08:12', or null for an unknown tide. */
export function formatTide({ tideState, tideTime, timeZone }) {
  if (tideState === 'unknown') return null;
  const label = TIDE_STATE_LABELS[tideState];
  if (!tideTime) return label;
  const extreme = TIDE_EXTREMES[tideState];
  const time = formatEventTime(tideTime, timeZone);
  return extreme === tideState ? `${label}, ${time}` : `${label}, ${extreme} ${time}`;
}

/** Returns 'Waxing gibbous, 78%'. */
export function formatMoon({ moonPhase, moonIllum }) {
  return `${MOON_PHASE_LABELS[moonPhase]}, ${Math.round(moonIllum * 100)}%`;
}

/** Returns the colour and type of the lure, bait or fly, 'White soft plastic', or ''. */
export function formatMethodDetail({ methodColour, methodDetail }) {
  return capitalizeText(`${methodColour} ${methodDetail}`.trim());
}

/** Returns the weight and the length as text, without those that were not measured. */
export function formatSizes({ weightKg, lengthCm }, units) {
  return [
    weightKg !== null && formatWeight(weightKg, units),
    lengthCm !== null && formatLength(lengthCm, units),
  ].filter(Boolean);
}

/** Returns the count and the personal best of one species in the log: '7 catches · best 4.2 kg'. */
export function formatSpeciesSummary(summary, units) {
  const [bestSize] = formatSizes(summary, units);
  const count = formatCatchCount(summary.catchCount);
  return bestSize ? joinWithDots([count, `best ${bestSize}`]) : count;
}

/** Returns the caption of a shared catch. It leaves out the position and the notes. */
export function createShareCaption(record, units) {
  return {
    title: record.count > 1 ? `${record.count} × ${record.speciesName}` : record.speciesName,
    details: joinWithDots([
      ...formatSizes(record, units),
      formatDate(record.caughtAt, record.timeZone),
    ]),
  };
}
