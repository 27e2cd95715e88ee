import { createTidePredictor } from '@neaps/tide-predictor';

import { HOUR_MS, MINUTE_MS } from './time';

/** A station further away than this says nothing about the tide at a position. */
export const MAX_STATION_DISTANCE_KM = 100;

export const UNKNOWN_TIDE = { tideState: 'unknown', tideTime: null };

const CURVE_STEP_SECONDS = 900;
const CURVE_STEP_MS = CURVE_STEP_SECONDS * 1000;
// The state is 'high' or 'low' for this long on either side of the extreme.
const STAND_MARGIN_MS = 30 * MINUTE_MS;
// The first span holds the next extreme of a semidiurnal tide; the second, of any tide.
const SEARCH_SPANS_MS = [8 * HOUR_MS, 48 * HOUR_MS];

function createPredictor(station) {
  return createTidePredictor(station.constituents, {
    offset: station.datumOffsetM,
    nodeCorrections: 'schureman',
    // The default threshold removes single extremes, which leaves two highs or two lows in a row.
    prominenceThreshold: 0,
  });
}

/** Returns the vertex of the parabola through three consecutive points of a predicted timeline. */
function interpolateExtreme(previous, point, next) {
  const slope = (next.level - previous.level) / 2;
  const curvature = next.level - 2 * point.level + previous.level;
  const stepOffset = -slope / curvature;
  return {
    time: new Date(point.time.getTime() + stepOffset * CURVE_STEP_MS),
    heightM: point.level + (slope * stepOffset) / 2,
    type: curvature < 0 ? 'high' : 'low',
  };
}

/**
 * Returns the turning points of `timeline`. The predictor's `getExtremesPrediction` is not used:
 * Hermes miscompiles its bisection loop, which moves each extreme by minutes on a phone.
 */
function findExtremes(timeline) {
  const extremes = [];
  for (let index = 1; index < timeline.length - 1; index += 1) {
    const wasRising = timeline[index].level > timeline[index - 1].level;
    const isRising = timeline[index + 1].level > timeline[index].level;
    if (wasRising !== isRising) {
      extremes.push(interpolateExtreme(...timeline.slice(index - 1, index + 2)));
    }
  }
  return extremes;
}

/** Converts an extreme of a reference station to that of a subordinate station with `offsets`. */
function applyOffsets({ time, heightM, type }, offsets) {
  const { height } = offsets;
  return {
    time: new Date(time.getTime() + (offsets.time?.[type] ?? 0) * MINUTE_MS),
    heightM:
      height?.type === 'fixed' ? heightM + (height[type] ?? 0) : heightM * (height?.[type] ?? 1),
    type,
  };
}

/**
 * Predicts the highs and lows at `station` from `startTime` up to, not including, `endTime`.
 * @returns {{ time: Date, heightM: number, type: 'high' | 'low' }[]} Heights above chart datum.
 */
export function predictTideExtremes(station, startTime, endTime) {
  const startMs = new Date(startTime).getTime();
  const endMs = new Date(endTime).getTime();
  if (endMs <= startMs) return [];
  // A subordinate station's time offsets move extremes into the range from outside it.
  const { high = 0, low = 0 } = station.offsets?.time ?? {};
  const paddingMs = Math.max(Math.abs(high), Math.abs(low)) * MINUTE_MS + CURVE_STEP_MS;

  const timeline = createPredictor(station).getTimelinePrediction({
    start: new Date(startMs - paddingMs),
    end: new Date(endMs + paddingMs),
    timeFidelity: CURVE_STEP_SECONDS,
  });
  return findExtremes(timeline)
    .map((extreme) => (station.offsets ? applyOffsets(extreme, station.offsets) : extreme))
    .filter(({ time }) => time >= startMs && time < endMs);
}

/**
 * Predicts the height at `station` every 15 minutes from `startTime` to `endTime`, both Dates.
 * @returns {{ time: Date, heightM: number }[]}
 */
export function predictTideCurve(station, startTime, endTime) {
  return createPredictor(station)
    .getTimelinePrediction({
      start: startTime,
      end: endTime,
      timeFidelity: CURVE_STEP_SECONDS,
      offsets: station.offsets,
    })
    .map(({ time, level }) => ({ time, heightM: level }));
}

/** Returns the height on `curve` at `time`, interpolated linearly, or null outside the curve. */
export function interpolateTideHeight(curve, time) {
  const nextIndex = curve.findIndex((point) => point.time > time);
  if (nextIndex < 1) return null;
  const previous = curve[nextIndex - 1];
  const next = curve[nextIndex];
  const fraction = (time - previous.time) / (next.time - previous.time);
  return previous.heightM + fraction * (next.heightM - previous.heightM);
}

/** Returns the first high or low at `station` from `time` on, or null if the level never turns. */
export function predictNextExtreme(station, time) {
  const timeMs = new Date(time).getTime();
  for (const spanMs of SEARCH_SPANS_MS) {
    const [extreme] = predictTideExtremes(station, timeMs, timeMs + spanMs);
    if (extreme) return extreme;
  }
  return null;
}

/**
 * Returns the tide fields of a catch made at `time`. `tideTime` is the coming high on a rising
 * tide, the coming low on a falling one, and otherwise the time of that high or low, to the minute.
 * @returns {{ tideState: 'rising' | 'falling' | 'high' | 'low' | 'unknown', tideTime: ?string }}
 */
export function predictTideState(station, time) {
  const timeMs = new Date(time).getTime();
  const extreme = predictNextExtreme(station, timeMs - STAND_MARGIN_MS);
  if (!extreme) return UNKNOWN_TIDE;
  const movingState = extreme.type === 'high' ? 'rising' : 'falling';
  return {
    tideState: extreme.time - timeMs <= STAND_MARGIN_MS ? extreme.type : movingState,
    tideTime: new Date(Math.round(extreme.time / MINUTE_MS) * MINUTE_MS).toISOString(),
  };
}

/** Predicts the `curve` and the `extremes` at `station` from `start` to `end`, both Dates. */
export function predictTideDay(station, { start, end }) {
  return {
    curve: predictTideCurve(station, start, end),
    extremes: predictTideExtremes(station, start, end),
  };
}
