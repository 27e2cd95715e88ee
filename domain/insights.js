import { LUNAR_MONTH_DAYS, MOON_PHASE_LABELS, MOON_PHASES } from './moon';
import { capitalizeText, formatNumber } from './text';

/**
 * @typedef {object} ConditionCount The number of catches made in one combination of conditions.
 * @property {number | null} hour The local hour, 0 to 23; null if the time was not recorded.
 * @property {string} tideState
 * @property {string} moonPhase
 * @property {number} catchCount
 *
 * @typedef {{ hours?: number[], tideState?: string, moonPhase?: string }} Conditions
 */

/** A pattern is stated only from this many catches, made on this many days. */
export const MIN_PATTERN_CATCH_COUNT = 10;
export const MIN_PATTERN_DAY_COUNT = 5;

const MIN_PATTERN_SHARE = 1 / 3;
// About 40 patterns are tested, so a lower score is often reached by chance.
const MIN_PATTERN_Z_SCORE = 3;

function createTimePattern(phrase, startHour, hourCount) {
  const hours = Array.from({ length: hourCount }, (_, index) => (startHour + index) % 24);
  return { phrase, conditions: { hours }, baseRate: hourCount / 24 };
}

// `baseRate` is the share of all time during which a pattern's conditions hold.
const TIME_PATTERNS = [
  createTimePattern('in the early morning', 4, 4),
  createTimePattern('between 8 am and noon', 8, 4),
  createTimePattern('in the early afternoon', 12, 4),
  createTimePattern('between 4 and 8 pm', 16, 4),
  createTimePattern('at night', 20, 8),
];
const TIDE_PATTERNS = [
  { phrase: 'on a rising tide', conditions: { tideState: 'rising' }, baseRate: 0.42 },
  { phrase: 'on a falling tide', conditions: { tideState: 'falling' }, baseRate: 0.42 },
  { phrase: 'at high tide', conditions: { tideState: 'high' }, baseRate: 0.08 },
  { phrase: 'at low tide', conditions: { tideState: 'low' }, baseRate: 0.08 },
];
const MOON_PATTERNS = MOON_PHASES.map((moonPhase, index) => ({
  phrase: `on a ${MOON_PHASE_LABELS[moonPhase].toLowerCase().replace(' moon', '')} moon`,
  conditions: { moonPhase },
  // New, full and the quarters last two days each; the other phases share the rest.
  baseRate: index % 2 === 0 ? 2 / LUNAR_MONTH_DAYS : 1 / 4 - 2 / LUNAR_MONTH_DAYS,
}));
const TIDE_AND_TIME_PATTERNS = TIDE_PATTERNS.flatMap((tide) =>
  TIME_PATTERNS.map((time) => ({
    phrase: `${tide.phrase} ${time.phrase}`,
    conditions: { ...tide.conditions, ...time.conditions },
    baseRate: tide.baseRate * time.baseRate,
    parts: [tide, time],
  })),
);
const PATTERNS = [...TIME_PATTERNS, ...TIDE_PATTERNS, ...MOON_PATTERNS, ...TIDE_AND_TIME_PATTERNS];

function sumCatchCounts(counts) {
  return counts.reduce((total, { catchCount }) => total + catchCount, 0);
}

/**
 * Returns the number of catches that were made in `conditions`.
 * @param {ConditionCount[]} counts
 * @param {Conditions} conditions
 */
export function countCatches(counts, { hours, tideState, moonPhase }) {
  return sumCatchCounts(
    counts.filter(
      (count) =>
        (!hours || hours.includes(count.hour)) &&
        (!tideState || count.tideState === tideState) &&
        (!moonPhase || count.moonPhase === moonPhase),
    ),
  );
}

function scorePattern(pattern, counts, dayCount) {
  const { conditions, baseRate } = pattern;
  const recordedCounts = counts.filter(
    ({ hour, tideState }) =>
      (!conditions.hours || hour !== null) && (!conditions.tideState || tideState !== 'unknown'),
  );
  const recordedCount = sumCatchCounts(recordedCounts);
  const matchCount = countCatches(recordedCounts, conditions);
  const share = matchCount / recordedCount;
  // Catches of one day share their conditions, so the sample size is the number of days.
  const sampleSize = (dayCount * recordedCount) / sumCatchCounts(counts);
  const zScore = (share - baseRate) / Math.sqrt((baseRate * (1 - baseRate)) / sampleSize);
  return { ...pattern, matchCount, recordedCount, share, sampleSize, zScore };
}

function isSupported({ recordedCount, sampleSize, share, zScore }) {
  return (
    recordedCount >= MIN_PATTERN_CATCH_COUNT &&
    sampleSize >= MIN_PATTERN_DAY_COUNT &&
    share >= MIN_PATTERN_SHARE &&
    zScore >= MIN_PATTERN_Z_SCORE
  );
}

/** A combination counts only if each part, by itself, is well above its base rate. */
function hasStrongParts({ parts = [] }, counts, dayCount) {
  return parts.every((part) => scorePattern(part, counts, dayCount).zScore >= 1.5);
}

/**
 * Finds the conditions in which catches exceed chance by the most.
 * @param {ConditionCount[]} counts
 * @param {number} dayCount The number of days with a catch.
 * @param {string | null} speciesName null for all species.
 * @returns {{ title: string, headline: string, detail: string, conditions: Conditions } | null} null if no
 *   pattern has enough catches behind it.
 */
export function findStrongestPattern(counts, dayCount, speciesName) {
  const [strongest] = PATTERNS.filter((pattern) => hasStrongParts(pattern, counts, dayCount))
    .map((pattern) => scorePattern(pattern, counts, dayCount))
    .filter(isSupported)
    .sort((a, b) => b.zScore - a.zScore);
  if (!strongest) return null;

  const { phrase, conditions, matchCount, recordedCount, share } = strongest;
  const subject = speciesName ? `${speciesName} catches` : 'catches';
  const qualifier =
    recordedCount < sumCatchCounts(counts)
      ? ` with a known ${conditions.tideState ? 'tide' : 'time'}`
      : '';
  return {
    title: capitalizeText(phrase),
    headline: `${share > 0.5 ? 'Most' : 'Many'} came ${phrase}`,
    detail: `${formatNumber(matchCount)} of your ${formatNumber(recordedCount)} ${subject}${qualifier}`,
    conditions,
  };
}
