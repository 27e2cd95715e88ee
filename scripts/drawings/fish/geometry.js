const SAMPLES_PER_SEGMENT = 14;

export function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}

export function interpolatePoint([startX, startY], [endX, endY], fraction) {
  return [interpolate(startX, endX, fraction), interpolate(startY, endY, fraction)];
}

/** Returns `count` evenly spaced fractions from 0 to 1 inclusive. */
export function getFractions(count) {
  return Array.from({ length: count }, (_, index) => index / Math.max(1, count - 1));
}

/** Returns the point `distance` from `origin`, at `angleDegrees` clockwise from the +x axis. */
export function movePoint([x, y], angleDegrees, distance) {
  const angle = (angleDegrees * Math.PI) / 180;
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

/** Evaluates the Catmull-Rom spline through evenly spaced `values` at `fraction` (0 to 1). */
export function sampleProfile(values, fraction) {
  const lastIndex = values.length - 1;
  const index = Math.min(Math.floor(fraction * lastIndex), lastIndex - 1);
  const t = fraction * lastIndex - index;
  const [b, c] = [values[index], values[index + 1]];
  const a = values[index - 1] ?? 2 * b - c;
  const d = values[index + 2] ?? 2 * c - b;
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

/** Parses 'x,y x,y ...' into [[x, y], ...]. */
export function parsePoints(text) {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(',').map(Number));
}

/** Samples a smooth curve through `points`. A repeated point makes a corner. */
export function sampleSpline(points) {
  const getTangent = (index, segmentLength) => {
    const point = points[index];
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    // Scaling by the chord lengths prevents overshoot where the spacing is uneven.
    const scale = segmentLength / (getDistance(previous, point) + getDistance(point, next) || 1);
    return [(next[0] - previous[0]) * scale, (next[1] - previous[1]) * scale];
  };
  return points.slice(0, -1).flatMap((start, index) => {
    const end = points[index + 1];
    const length = getDistance(start, end);
    const [startTangent, endTangent] = [getTangent(index, length), getTangent(index + 1, length)];
    return getFractions(SAMPLES_PER_SEGMENT).map((t) =>
      [0, 1].map(
        (axis) =>
          interpolate(start[axis], end[axis], t * t * (3 - 2 * t)) +
          t * (1 - t) * ((1 - t) * startTangent[axis] - t * endTangent[axis]),
      ),
    );
  });
}

export function parseSpline(text) {
  return sampleSpline(parsePoints(text));
}

export function getDistance([startX, startY], [endX, endY]) {
  return Math.hypot(endX - startX, endY - startY);
}

/** Samples an arc whose middle is `bend` × its length to the right of the chord. */
export function sampleArc(start, end, bend) {
  const [x, y] = interpolatePoint(start, end, 0.5);
  const control = [x - (end[1] - start[1]) * bend * 2, y + (end[0] - start[0]) * bend * 2];
  return getFractions(SAMPLES_PER_SEGMENT).map((t) =>
    interpolatePoint(interpolatePoint(start, control, t), interpolatePoint(control, end, t), t),
  );
}

/** Returns the outline of a band around `centreLine`, whose width follows the profile `widths`. */
export function getTaperedOutline(centreLine, widths) {
  const getSide = (sign) =>
    centreLine.map((point, index) => {
      const previous = centreLine[Math.max(0, index - 2)];
      const next = centreLine[Math.min(centreLine.length - 1, index + 2)];
      const angle = (Math.atan2(next[1] - previous[1], next[0] - previous[0]) * 180) / Math.PI;
      const width = Math.max(0, sampleProfile(widths, index / (centreLine.length - 1)));
      return movePoint(point, angle + sign * 90, width / 2);
    });
  return [...getSide(-1), ...getSide(1).reverse()];
}

/** Returns a seeded Park-Miller generator of numbers between `minimum` and `maximum`. */
export function createRandom(seed) {
  const MODULUS = 2147483647;
  let state = (seed * 7919 + 104729) % MODULUS;
  return (minimum = 0, maximum = 1) => {
    state = (state * 48271) % MODULUS;
    return interpolate(minimum, maximum, state / MODULUS);
  };
}
