/** Crossings and knot invariants of sampled polylines. */

const MIN_DEPTH_GAP = 0.3;
const CLOSURE_DEPTH = 100;
// Assigns an intersection on a shared vertex to exactly one of its two segments.
const VERTEX_BIAS = { x: 1e-6, y: Math.PI * 1e-6 };

/** Returns the interpolation parameters at which segments ab and cd intersect, or null. */
function intersectSegments(a, b, c, d) {
  const denominator = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const deltaX = c.x - a.x + VERTEX_BIAS.x;
  const deltaY = c.y - a.y + VERTEX_BIAS.y;
  const t = (deltaX * (d.y - c.y) - deltaY * (d.x - c.x)) / denominator;
  const u = (deltaX * (b.y - a.y) - deltaY * (b.x - a.x)) / denominator;
  return t >= 0 && t < 1 && u >= 0 && u < 1 ? { t, u } : null;
}

/**
 * Returns every crossing on `polyline`, with itself or with `otherPolylines`, in order of travel.
 * `position` and `otherPosition` are fractional sample indices on the two polylines.
 */
export function findCrossings(polyline, otherPolylines = []) {
  const crossings = [];
  for (const other of [polyline, ...otherPolylines]) {
    for (let index = 0; index < polyline.length - 1; index += 1) {
      const [a, b] = [polyline[index], polyline[index + 1]];
      for (let otherIndex = 0; otherIndex < other.length - 1; otherIndex += 1) {
        if (other === polyline && otherIndex >= index - 1 && otherIndex <= index + 1) continue;
        const intersection = intersectSegments(a, b, other[otherIndex], other[otherIndex + 1]);
        if (!intersection) continue;
        crossings.push({
          position: index + intersection.t,
          otherPosition: otherIndex + intersection.u,
          point: a,
          depthGap: a.depth - other[otherIndex].depth,
        });
      }
    }
  }
  return crossings.sort((first, second) => first.position - second.position);
}

/** Returns one letter per crossing on `polyline`: O where it passes over, U where under. */
export function getCrossingSequence(polyline, otherPolylines) {
  return findCrossings(polyline, otherPolylines)
    .map(({ depthGap, point }) => {
      if (Math.abs(depthGap) < MIN_DEPTH_GAP) {
        const coordinates = `${Math.round(point.x)},${Math.round(point.y)}`;
        throw new Error(`The depth gap at crossing ${coordinates} is below ${MIN_DEPTH_GAP}.`);
      }
      return depthGap > 0 ? 'O' : 'U';
    })
    .join('');
}

/** Returns the absolute determinant of a square BigInt `matrix`, by Bareiss elimination. */
function getAbsoluteDeterminant(matrix) {
  const rows = [...matrix];
  let previousPivot = 1n;
  for (let column = 0; column < rows.length; column += 1) {
    const pivotIndex = rows.findIndex((row, index) => index >= column && row[column] !== 0n);
    if (pivotIndex === -1) return 0;
    [rows[column], rows[pivotIndex]] = [rows[pivotIndex], rows[column]];
    const pivotRow = rows[column];
    for (let index = column + 1; index < rows.length; index += 1) {
      const factor = rows[index][column];
      rows[index] = rows[index].map(
        (value, at) => (value * pivotRow[column] - factor * pivotRow[at]) / previousPivot,
      );
    }
    previousPivot = pivotRow[column];
  }
  return Math.abs(Number(previousPivot));
}

/**
 * Returns the knot determinant of `polyline` with its two ends joined in front of the drawing:
 * 1 for the unknot, 3 for an overhand knot, 5 for a figure-eight. It is a topological invariant,
 * so the loose and the tightened drawing of one knot have the same value.
 */
export function getKnotDeterminant(polyline) {
  const closure = [polyline.at(-1), polyline[0]].map(({ x, y }) => ({
    x: x + 0.01,
    y: y + 0.01,
    depth: CLOSURE_DEPTH,
  }));
  const underpasses = findCrossings([...polyline, ...closure]).filter(
    ({ depthGap }) => depthGap < 0,
  );
  const arcCount = underpasses.length;
  const getArcIndex = (position) =>
    underpasses.filter((underpass) => underpass.position < position).length % arcCount;

  // Fox colouring matrix: 2 × over arc − incoming arc − outgoing arc, one row per crossing.
  const matrix = underpasses.map(({ otherPosition }, index) => {
    const row = new Array(arcCount).fill(0n);
    row[getArcIndex(otherPosition)] += 2n;
    row[index] -= 1n;
    row[(index + 1) % arcCount] -= 1n;
    return row;
  });
  return getAbsoluteDeterminant(matrix.slice(1).map((row) => row.slice(1)));
}
