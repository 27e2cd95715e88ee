/**
 * Path notation for knot drawings, on a 400 × 200 canvas with y pointing down.
 *
 * A path is a string of whitespace-separated tokens. `x,y` or `x,y,depth` is a spline control
 * point; depth defaults to 0 and increases towards the viewer. `#name` marks the preceding point.
 *
 * @typedef {{ x: number, y: number, depth: number, marker?: string }} Point
 */

const COIL_POINTS_PER_TURN = 12;
const COIL_DEPTH = 2;
const MIN_STRAIGHT_LENGTH = 20;
const SPLINE_ITERATION_COUNT = 12;

/** @returns {Point[]} */
function parsePath(path) {
  const points = [];
  for (const token of path.trim().split(/\s+/)) {
    if (token.startsWith('#')) {
      points.at(-1).marker = token.slice(1);
      continue;
    }
    const [x, y, depth = 0] = token.split(',').map(Number);
    if (![x, y, depth].every(Number.isFinite)) {
      throw new Error(`Path token "${token}" is not "x,y", "x,y,depth" or "#marker".`);
    }
    points.push({ x, y, depth });
  }
  return points;
}

function formatPath(points) {
  return points
    .map(({ x, y, depth, marker }) => `${x},${y},${depth}${marker ? ` #${marker}` : ''}`)
    .join(' ');
}

/** Scales `path` about the canvas centre, then translates it by (`shiftX`, `shiftY`). */
export function transformPath(path, { scaleX = 1, scaleY = scaleX, shiftX = 0, shiftY = 0 }) {
  return formatPath(
    parsePath(path).map((point) => ({
      ...point,
      x: 200 + (point.x - 200) * scaleX + shiftX,
      y: 100 + (point.y - 100) * scaleY + shiftY,
    })),
  );
}

/** Rotates `path` by 180° about the canvas centre, which preserves its crossings. */
export function rotatePath(path) {
  return transformPath(path, { scaleX: -1 });
}

export function reversePath(path) {
  return formatPath(parsePath(path).reverse());
}

function normalizeVector(x, y) {
  const length = Math.hypot(x, y);
  return { x: x / length, y: y / length };
}

/** Returns the unit tangent at `points[index]`, estimated from its two neighbours. */
export function getTangent(points, index) {
  const previous = points[Math.max(index - 1, 0)];
  const next = points[Math.min(index + 1, points.length - 1)];
  return normalizeVector(next.x - previous.x, next.y - previous.y);
}

/** Returns `points[index]` displaced by `distance` to the right of the direction of travel. */
export function getOffsetPoint(points, index, distance) {
  const tangent = getTangent(points, index);
  const point = points[index];
  return { ...point, x: point.x - tangent.y * distance, y: point.y + tangent.x * distance };
}

const getDistance = (first, second) => Math.hypot(second.x - first.x, second.y - first.y);

/**
 * Returns the derivative along `axis` at each point of a natural cubic spline with chord-length
 * parameters, by Gauss-Seidel iteration. A long horizontal chord is constrained to stay straight.
 */
function solveDerivatives(points, axis) {
  const chords = points.slice(1).map((end, index) => {
    const length = getDistance(points[index], end);
    const isStraight = end.y === points[index].y && length >= MIN_STRAIGHT_LENGTH;
    return { length, isStraight, slope: (end[axis] - points[index][axis]) / length };
  });
  const derivatives = points.map(() => 0);

  const solveAt = (index) => {
    const [before, after] = [chords[index - 1], chords[index]];
    const straightChord = [before, after].find((chord) => chord?.isStraight);
    if (straightChord) return straightChord.slope;
    if (!before) return (3 * after.slope - derivatives[index + 1]) / 2;
    if (!after) return (3 * before.slope - derivatives[index - 1]) / 2;
    const weightedSum =
      after.length * (3 * before.slope - derivatives[index - 1]) +
      before.length * (3 * after.slope - derivatives[index + 1]);
    return weightedSum / (2 * (before.length + after.length));
  };

  for (let iteration = 0; iteration < SPLINE_ITERATION_COUNT; iteration += 1) {
    for (const index of points.keys()) derivatives[index] = solveAt(index);
  }
  return derivatives;
}

/** Samples the spline through the control points of `path` at intervals of about one unit. */
export function samplePath(path) {
  const points = parsePath(path);
  const [xDerivatives, yDerivatives] = ['x', 'y'].map((axis) => solveDerivatives(points, axis));
  // Unit tangents keep sharp turns round, where the spline's own derivative approaches zero.
  const tangents = xDerivatives.map((x, index) => normalizeVector(x, yDerivatives[index]));

  const samples = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const chordLength = getDistance(start, end);
    const sampleCount = Math.max(1, Math.round(chordLength));
    return Array.from({ length: sampleCount }, (_, sampleIndex) => {
      const t = (sampleIndex + 1) / sampleCount;
      const blend = t * t * (3 - 2 * t);
      const interpolateAxis = (axis) => {
        const tangentTerm = tangents[index][axis] * (1 - t) - tangents[index + 1][axis] * t;
        return (
          start[axis] + (end[axis] - start[axis]) * blend + chordLength * t * (1 - t) * tangentTerm
        );
      };
      return {
        x: interpolateAxis('x'),
        y: interpolateAxis('y'),
        depth: start.depth + (end.depth - start.depth) * blend,
        marker: t === 1 ? end.marker : undefined,
      };
    });
  });
  return [points[0], ...samples];
}

/** Returns the path parallel to `path`, `distance` to the right of the direction of travel. */
export function offsetPath(path, distance) {
  const samples = samplePath(path);
  return formatPath(
    samples
      .map((_, index) => getOffsetPoint(samples, index, distance))
      .filter(({ marker }, index) => marker || index % 4 === 0),
  );
}

/**
 * Returns a helix around the horizontal axis at `y`, seen from the side.
 *
 * @param {object} coil
 * @param {number} coil.turnCount A multiple of 0.5; each half turn crosses the axis once.
 * @param {'top' | 'bottom'} coil.startSide
 * @param {'over' | 'under'} coil.firstPass
 * @param {[number, number]} [coil.trim] Twelfths of a turn to omit at the start and at the end, so
 *   that the adjoining path meets the helix without a kink.
 */
export function createCoil(coil) {
  const { startX, endX, y, radius, turnCount, startSide, firstPass, trim = [0, 0] } = coil;
  const segmentCount = turnCount * COIL_POINTS_PER_TURN;
  return formatPath(
    Array.from({ length: segmentCount + 1 }, (_, index) => {
      const angle = (2 * Math.PI * index) / COIL_POINTS_PER_TURN;
      return {
        x: startX + ((endX - startX) * index) / segmentCount,
        y: y + (startSide === 'top' ? -radius : radius) * Math.cos(angle),
        depth: (firstPass === 'over' ? COIL_DEPTH : -COIL_DEPTH) * Math.sin(angle),
      };
    }).slice(trim[0], segmentCount + 1 - trim[1]),
  );
}
