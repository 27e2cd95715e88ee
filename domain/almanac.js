import { getSunAndMoonTimes } from './astronomy';
import { getMoonCycle, LUNAR_MONTH_DAYS } from './moon';
import { addCalendarDays, DAY_MS, formatEventTime, HOUR_MS, MINUTE_MS } from './time';

export const WEEK_DAY_COUNT = 7;
export const MAX_RATING = 5;
export const RATING_LABELS = {
  1: 'Poor fishing',
  2: 'Slow fishing',
  3: 'Fair fishing',
  4: 'Good fishing',
  5: 'Excellent fishing',
};

const MAJOR_PERIOD_MS = 2 * HOUR_MS;
const MINOR_PERIOD_MS = HOUR_MS;
const TWILIGHT_MARGIN_MS = 30 * MINUTE_MS;
// A day earns one moon point for each of these limits that its distance from new or full is within.
const MOON_POINT_LIMITS_DAYS = [2, 3.5, 5, Infinity];

function createPeriods(type, centreTimes, durationMs) {
  return centreTimes.map((centreTime) => ({
    type,
    start: new Date(centreTime.getTime() - durationMs / 2),
    end: new Date(centreTime.getTime() + durationMs / 2),
  }));
}

/** Major periods are centred on the moon's transits, and minor ones on its rising and setting. */
function getSolunarPeriods(events) {
  return [
    ...createPeriods('major', [...events.moonTransit, ...events.moonLowerTransit], MAJOR_PERIOD_MS),
    ...createPeriods('minor', [...events.moonrise, ...events.moonset], MINOR_PERIOD_MS),
  ].sort((first, second) => first.start - second.start);
}

function isNearPeriod(time, { start, end }) {
  return start - time <= TWILIGHT_MARGIN_MS && time - end <= TWILIGHT_MARGIN_MS;
}

/** Scores 1 to 4 for nearness to new or full moon, and 1 more for a period at sunrise or sunset. */
function rateDay(cycleFraction, solunarPeriods, events) {
  const nearestHalf = Math.round(cycleFraction * 2);
  const moonOffsetDays = Math.abs(cycleFraction - nearestHalf / 2) * LUNAR_MONTH_DAYS;
  const moonPoints = MOON_POINT_LIMITS_DAYS.filter((limit) => moonOffsetDays <= limit).length;
  const hasTwilightPeriod = [...events.sunrise, ...events.sunset].some((time) =>
    solunarPeriods.some((period) => isNearPeriod(time, period)),
  );
  return {
    value: moonPoints + (hasTwilightPeriod ? 1 : 0),
    moonPoints,
    moonOffsetDays,
    nearestPhase: nearestHalf === 1 ? 'full' : 'new',
    hasTwilightPeriod,
  };
}

/**
 * Returns the almanac of the calendar `date` ('YYYY-MM-DD') at `coordinates`: the result of
 * `getSunAndMoonTimes`, with the `moon` at midday, the `solunarPeriods` and the `rating`.
 */
export function getAlmanacDay(coordinates, date) {
  const times = getSunAndMoonTimes(coordinates, date);
  const moon = getMoonCycle(times.start.getTime() + 12 * HOUR_MS);
  const solunarPeriods = getSolunarPeriods(times.events);
  const rating = rateDay(moon.cycleFraction, solunarPeriods, times.events);
  return { ...times, date, moon, solunarPeriods, rating };
}

/** Returns the first date of the week that holds `date`, where weeks start on `today`'s weekday. */
export function getWeekStartDate(date, today) {
  const weekOffset = Math.floor((Date.parse(date) - Date.parse(today)) / (WEEK_DAY_COUNT * DAY_MS));
  return addCalendarDays(today, weekOffset * WEEK_DAY_COUNT);
}

/** Returns the almanacs of the seven days from `firstDate` ('YYYY-MM-DD'). */
export function getAlmanacWeek(coordinates, firstDate) {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, dayIndex) =>
    getAlmanacDay(coordinates, addCalendarDays(firstDate, dayIndex)),
  );
}

/** Returns the first major period that has not ended at `now`, else the first such minor, or null. */
export function findBestPeriod(solunarPeriods, now) {
  const remaining = solunarPeriods.filter((period) => period.end > now);
  return remaining.find((period) => period.type === 'major') ?? remaining[0] ?? null;
}

/** Formats a solunar period as '07:40–09:40'. */
export function formatPeriod({ start, end }, timeZone) {
  return `${formatEventTime(start, timeZone)}–${formatEventTime(end, timeZone)}`;
}
