import { magvar } from 'magvar';

import { getClosestApproach } from './courseLine';
import { getBearingDegrees, getDistanceKm, KM_PER_NM, toRadians } from './geo';
import { hasPoorAccuracy } from './positionInput';
import { formatClockTime, MINUTE_MS } from './time';
import { mpsToKnots } from './units';

/**
 * @typedef {{ lat: number, lon: number }} Coordinates
 * @typedef {Coordinates & { name: string, kind: string, locationId?: string, catchId?: string,
 *   ramp?: object }} Target
 * @typedef {object} Course
 * @property {Target | null} target null while a man overboard course waits for its first fix
 * @property {Coordinates[]} track the points travelled so far
 * @property {number | null} arrivedAt epoch milliseconds
 * @property {{ reportedAt: number, fixTime: number | null, locationId: string } | null} manOverboard
 */

const ARRIVAL_RADIUS_M = 50;
const STALE_FIX_MS = 15_000;
// Below about one knot, the GPS heading is noise.
const MIN_MOVING_SPEED_MPS = 0.5;
const ON_COURSE_TOLERANCE_DEGREES = 2;
const MIN_TRACK_SPACING_M = 20;
const MAX_TRACK_POINT_COUNT = 500;
const FAR_TARGET_KM = 500 * KM_PER_NM;
const MAX_MAN_OVERBOARD_FIX_AGE_MS = 2 * MINUTE_MS;
const MIN_REPORTED_FIX_GAP_MS = 3000;

/** Returns a course to `target` that has not yet received a fix. */
export function createCourse(target, manOverboard = null) {
  return { target, track: [], arrivedAt: null, manOverboard };
}

/** Tests whether `course` exists and has not yet arrived. */
export function isCourseUnderway(course) {
  return course?.arrivedAt === null;
}

/** Returns the age of `position` in milliseconds, and 0 if the GPS clock is ahead of `now`. */
export function getFixAgeMs(position, now) {
  return Math.max(0, now - position.timestamp);
}

/** Tests whether `position` is too old to steer by. */
export function isFixStale(position, now) {
  return getFixAgeMs(position, now) >= STALE_FIX_MS;
}

// iOS reports an unknown speed or heading as -1.
function getValidReading(value) {
  return Number.isFinite(value) && value >= 0 ? value : null;
}

/** Returns the direction of travel of a fix, or null when it is too slow for the GPS to give one. */
export function getTravelHeading({ headingDegrees, speedMps }) {
  return getValidReading(speedMps) >= MIN_MOVING_SPEED_MPS ? getValidReading(headingDegrees) : null;
}

/** Returns the shorter turn from a heading to a bearing, from -180 (left) to 180 (right). */
export function getTurnDegrees(headingDegrees, bearingDegrees) {
  return ((bearingDegrees - headingDegrees + 540) % 360) - 180;
}

function getTimeToGoMs(distanceKm, speedMps, steeringDegrees) {
  if (steeringDegrees === null) return null;
  const closingSpeedMps = speedMps * Math.cos(toRadians(steeringDegrees));
  if (closingSpeedMps < MIN_MOVING_SPEED_MPS) return null;
  return ((distanceKm * 1000) / closingSpeedMps) * 1000;
}

/**
 * Returns what the Course screen shows for one fix. A figure that cannot be known is null.
 * `steeringDegrees` is the turn towards `target`.
 */
export function getCourseFigures(position, target) {
  const distanceKm = getDistanceKm(position, target);
  const bearingDegrees = getBearingDegrees(position, target);
  const speedMps = getValidReading(position.speedMps);
  const headingDegrees = getTravelHeading(position);
  const steeringDegrees =
    headingDegrees === null ? null : getTurnDegrees(headingDegrees, bearingDegrees);
  const declinationDegrees = magvar(position.lat, position.lon, 0, new Date(position.timestamp));
  const timeToGoMs = getTimeToGoMs(distanceKm, speedMps, steeringDegrees);
  return {
    distanceKm,
    bearingDegrees,
    magneticBearingDegrees: (bearingDegrees - declinationDegrees + 360) % 360,
    speedKnots: speedMps === null ? null : mpsToKnots(speedMps),
    headingDegrees,
    steeringDegrees,
    timeToGoMs,
    arrivalTime: timeToGoMs === null ? null : position.timestamp + timeToGoMs,
  };
}

/** Returns the instruction for a turn, such as "Steer 8° right". */
export function formatSteering(steeringDegrees) {
  const turnDegrees = Math.round(Math.abs(steeringDegrees));
  if (turnDegrees <= ON_COURSE_TOLERANCE_DEGREES) return 'On course';
  return `Steer ${turnDegrees}° ${steeringDegrees > 0 ? 'right' : 'left'}`;
}

/** Formats a time to go, such as "14 min" or "2 h 5 min". */
export function formatTimeToGo(milliseconds) {
  const totalMinutes = Math.round(milliseconds / MINUTE_MS);
  if (totalMinutes === 0) return '<1 min';
  if (totalMinutes < 60) return `${totalMinutes} min`;
  const hours = Math.floor(totalMinutes / 60);
  return hours < 24
    ? `${hours} h ${totalMinutes % 60} min`
    : `${Math.floor(hours / 24)} d ${hours % 24} h`;
}

/** Formats the age of a fix, with seconds below one minute, such as "18 s" or "4 min". */
export function formatFixAge(milliseconds) {
  return milliseconds < MINUTE_MS
    ? `${Math.floor(milliseconds / 1000)} s`
    : formatTimeToGo(milliseconds);
}

/** Says when the man overboard mark was made, and from how old a fix unless that was current. */
export function describeManOverboard({ reportedAt, fixTime }, timeZone) {
  if (fixTime === null) return 'No position yet. The first GPS fix will be marked.';
  const gapMs = Math.abs(reportedAt - fixTime);
  const gapText = `${formatFixAge(gapMs)} ${fixTime > reportedAt ? 'later' : 'old'}`;
  const fixText = gapMs < MIN_REPORTED_FIX_GAP_MS ? '' : ` from a fix ${gapText}`;
  return `Marked at ${formatClockTime(reportedAt, timeZone)}${fixText}. Allow for drift.`;
}

/** A fast boat can cross the whole arrival circle between two fixes, so the segment counts too. */
function hasReachedTarget(target, position, previousPosition) {
  const isConsecutive =
    previousPosition &&
    !hasPoorAccuracy(previousPosition) &&
    !isFixStale(previousPosition, position.timestamp);
  const origin = isConsecutive ? previousPosition : position;
  return getClosestApproach(origin, position, target).offsetKm * 1000 <= ARRIVAL_RADIUS_M;
}

/** When the track is full, every second point is dropped, so that it still reaches its start. */
function extendTrack(track, { lat, lon }) {
  const point = { lat, lon };
  const lastPoint = track[track.length - 1];
  if (lastPoint && getDistanceKm(lastPoint, point) * 1000 < MIN_TRACK_SPACING_M) return track;
  const isFull = track.length >= MAX_TRACK_POINT_COUNT;
  return [...(isFull ? track.filter((_, index) => index % 2 === 0) : track), point];
}

/**
 * Tests whether `position` should become the man overboard mark: there was no recent fix when the
 * button was pressed, and `position` is nearer in time to that moment.
 */
function isBetterManOverboardFix({ reportedAt, fixTime }, position) {
  if (fixTime === null) return true;
  const fixAgeMs = reportedAt - fixTime;
  return (
    fixAgeMs > MAX_MAN_OVERBOARD_FIX_AGE_MS && Math.abs(position.timestamp - reportedAt) < fixAgeMs
  );
}

function markManOverboard(manOverboard, { lat, lon, timestamp }) {
  const { locationId } = manOverboard;
  const target = { kind: 'manOverboard', name: 'Man overboard', lat, lon, locationId };
  return createCourse(target, { ...manOverboard, fixTime: timestamp });
}

/**
 * Returns `course` after one more fix, or the same object if nothing changed.
 * `arrivedAt` is set once, and never for a man overboard.
 * @param {Course} course
 * @returns {Course}
 */
export function advanceCourse(course, position, previousPosition = null) {
  if (course.manOverboard && isBetterManOverboardFix(course.manOverboard, position)) {
    return markManOverboard(course.manOverboard, position);
  }
  if (hasPoorAccuracy(position)) return course;
  const track = extendTrack(course.track, position);
  const isArriving =
    !course.manOverboard &&
    course.arrivedAt === null &&
    hasReachedTarget(course.target, position, previousPosition);
  if (isArriving) return { ...course, track, arrivedAt: position.timestamp };
  return track === course.track ? course : { ...course, track };
}

/**
 * Returns `target` in the other hemisphere if a missing or extra minus sign is the likely reason
 * that it is over 500 nm from `origin`; otherwise null.
 */
export function findMirroredTarget(origin, target) {
  const mirroredTarget = { ...target, lat: -target.lat };
  const isLikelyMistake =
    getDistanceKm(origin, target) > FAR_TARGET_KM &&
    getDistanceKm(origin, mirroredTarget) <= FAR_TARGET_KM;
  return isLikelyMistake ? mirroredTarget : null;
}
