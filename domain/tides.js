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
// Long enough to hold an extreme of a diurnal tide after a subordinate station's time offset.
const SUBORDINATE_PADDING_MS = 36 * HOUR_MS;

/**
 * Predicts the curve of the constituents of `station`, without its offsets. The predictor's
 * `offsets` option and `getExtremesPrediction` must not be used: both run a bisection loop that
 * Hermes miscompiles, which moves each extreme by minutes on a phone.
 */
function predictReferenceCurve(station, startMs, endMs) {
  const predictor = createTidePredictor(station.constituents, {
    offset: station.datumOffsetM,
    nodeCorrections: 'schureman',
  });
  return predictor
    .getTimelinePrediction({
      start: new Date(startMs),
      end: new Date(endMs),
      timeFidelity: CURVE_STEP_SECONDS,
    })
    .map(({ time, level }) => ({ time, heightM: level }));
}

/** Returns the vertex of the parabola through three consecutive points of a curve. */
function interpolateExtreme(previous, point, next) {
  const slope = (next.heightM - previous.heightM) / 2;
  const curvature = next.heightM - 2 * point.heightM + previous.heightM;
  const stepOffset = -slope / curvature;
  return {
    time: new Date(point.time.getTime() + stepOffset * CURVE_STEP_MS),
    heightM: point.heightM + (slope * stepOffset) / 2,
    type: curvature < 0 ? 'high' : 'low',
  };
}

/** Returns the turning points of `curve`. */
function findExtremes(curve) {
  const extremes = [];
  for (let index = 1; index < curve.length - 1; index += 1) {
    const wasRising = curve[index].heightM > curve[index - 1].heightM;
    const isRising = curve[index + 1].heightM > curve[index].heightM;
    if (wasRising !== isRising) {
      extremes.push(interpolateExtreme(...curve.slice(index - 1, index + 2)));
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

  return findExtremes(predictReferenceCurve(station, startMs - paddingMs, endMs + paddingMs))
    .map((extreme) => (station.offsets ? applyOffsets(extreme, station.offsets) : extreme))
    .filter(({ time }) => time >= startMs && time < endMs);
}

/** Maps `value` linearly from the range `[fromStart, fromEnd]` to `[toStart, toEnd]`. */
function rescaleValue(value, [fromStart, fromEnd], [toStart, toEnd]) {
  return toStart + ((value - fromStart) / (fromEnd - fromStart)) * (toEnd - toStart);
}

/**
 * Predicts the curve of a station with `offsets`: each rise and fall of the reference curve is
 * stretched, in time and in height, to end at the subordinate station's extremes.
 */
function predictSubordinateCurve(station, startMs, endMs) {
  const referenceCurve = predictReferenceCurve(
    station,
    startMs - SUBORDINATE_PADDING_MS,
    endMs + SUBORDINATE_PADDING_MS,
  );
  const referenceExtremes = findExtremes(referenceCurve);
  const extremes = referenceExtremes.map((extreme) => applyOffsets(extreme, station.offsets));

  function predictHeight(time) {
    const nextIndex = extremes.findIndex((extreme) => extreme.time > time);
    // A level that never turns has no extremes to apply the offsets to.
    if (nextIndex < 1) return interpolateTideHeight(referenceCurve, time);
    const getRange = (points, key) => [
      Number(points[nextIndex - 1][key]),
      Number(points[nextIndex][key]),
    ];
    const referenceTimeMs = rescaleValue(
      time.getTime(),
      getRange(extremes, 'time'),
      getRange(referenceExtremes, 'time'),
    );
    return rescaleValue(
      interpolateTideHeight(referenceCurve, referenceTimeMs),
      getRange(referenceExtremes, 'heightM'),
      getRange(extremes, 'heightM'),
    );
  }

  return referenceCurve
    .filter(({ time }) => time > startMs - CURVE_STEP_MS && time < endMs + CURVE_STEP_MS)
    .map(({ time }) => ({ time, heightM: predictHeight(time) }));
}

/**
 * Predicts the height at `station` every 15 minutes from `startTime` to `endTime`, both Dates.
 * @returns {{ time: Date, heightM: number }[]}
 */
export function predictTideCurve(station, startTime, endTime) {
  const predictCurve = station.offsets ? predictSubordinateCurve : predictReferenceCurve;
  return predictCurve(station, startTime.getTime(), endTime.getTime());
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
