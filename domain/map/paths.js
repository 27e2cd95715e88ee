import { doBoundsIntersect } from '../geo';
import { toLinePositions } from './geoJson';
import { toWorldPoint, wrapWorldOffset } from './projection';

/** SVG path data for the grid map, reduced to the vertices that change the picture. */

const MIN_VERTEX_SPACING = 1.5;
const CLIP_MARGIN = 8;

// Projecting a vertex needs trigonometry, so each polygon is projected once for all views.
const worldRingsByPolygon = new WeakMap();

/** Returns world points as a flat array: x0, y0, x1, y1, ... */
function toWorldVertices(positions) {
  const vertices = new Float64Array(positions.length * 2);
  positions.forEach(([lon, lat], index) => {
    const { x, y } = toWorldPoint({ lat, lon });
    vertices[2 * index] = x;
    vertices[2 * index + 1] = y;
  });
  return vertices;
}

function getWorldRings(polygon) {
  if (!worldRingsByPolygon.has(polygon)) {
    worldRingsByPolygon.set(polygon, polygon.coordinates.flat().map(toWorldVertices));
  }
  return worldRingsByPolygon.get(polygon);
}

/** Returns the Manhattan length of the edge that starts at `index`, or 0 at the last vertex. */
function getEdgeLength(vertices, index) {
  if (index + 2 === vertices.length) return 0;
  return (
    Math.abs(vertices[index + 2] - vertices[index]) +
    Math.abs(vertices[index + 3] - vertices[index + 1])
  );
}

/** Returns the Cohen-Sutherland outcode: one bit for each edge that the point lies beyond. */
function getOutcode(x, y, { width, height }) {
  return (
    (x < -CLIP_MARGIN ? 1 : 0) |
    (x > width + CLIP_MARGIN ? 2 : 0) |
    (y < -CLIP_MARGIN ? 4 : 0) |
    (y > height + CLIP_MARGIN ? 8 : 0)
  );
}

/**
 * Returns the flat screen points of the vertices that are visibly apart. A run of vertices
 * beyond one edge of the canvas is reduced to its ends, which leaves the visible shape unchanged.
 */
function listVisiblePoints(vertices, { origin, worldSize, size }) {
  const worldShift = wrapWorldOffset(vertices[0] - origin.x) - vertices[0];
  const offsetX = size.width / 2 + worldShift * worldSize;
  const offsetY = size.height / 2 - origin.y * worldSize;
  const points = [];
  let lastX = Infinity;
  let lastY = Infinity;
  let lastOutcode = 0;
  let secondLastOutcode = 0;
  for (let index = 0; index < vertices.length; index += 2) {
    const x = vertices[index] * worldSize + offsetX;
    const y = vertices[index + 1] * worldSize + offsetY;
    const stepFromLast = Math.abs(x - lastX) + Math.abs(y - lastY);
    // The start of a long edge is kept, or a seam would open between two land tiles.
    if (
      stepFromLast < MIN_VERTEX_SPACING &&
      getEdgeLength(vertices, index) * worldSize < MIN_VERTEX_SPACING
    ) {
      continue;
    }
    const outcode = getOutcode(x, y, size);
    if (outcode & lastOutcode & secondLastOutcode) {
      points.length -= 2;
    } else {
      secondLastOutcode = lastOutcode;
    }
    points.push(x, y);
    lastX = x;
    lastY = y;
    lastOutcode = outcode;
  }
  return points;
}

// Coordinate pairs after the first in a moveto command are implicit lineto commands.
const formatPath = (points) => `M${points.map((value) => Math.round(value * 10) / 10).join(' ')}`;

/**
 * Returns one path, to be filled with the even-odd rule, for the areas in view.
 * @param {{ polygon: object, bounds: import('../geo').Bounds }[]} areas GeoJSON MultiPolygons.
 * @param {ReturnType<import('./projection').createProjection>} projection
 */
export function createAreaPath(areas, projection) {
  return areas
    .filter((area) => doBoundsIntersect(area.bounds, projection.bounds))
    .flatMap((area) => getWorldRings(area.polygon))
    .map((ring) => listVisiblePoints(ring, projection))
    .filter((points) => points.length >= 6)
    .map((points) => `${formatPath(points)}Z`)
    .join('');
}

/** Returns the path of a line through `coordinatesList`, or '' if it has no visible length. */
export function createLinePath(coordinatesList, projection) {
  const points = listVisiblePoints(toWorldVertices(toLinePositions(coordinatesList)), projection);
  return points.length >= 4 ? formatPath(points) : '';
}

/** Returns the path of the lines of `graticule` across the whole canvas. */
export function createGraticulePath({ parallels, meridians }, { size, toScreenPoint }) {
  return [
    ...parallels.map(({ lat }) => `M0 ${toScreenPoint({ lat, lon: 0 }).y}H${size.width}`),
    ...meridians.map(({ lon }) => `M${toScreenPoint({ lat: 0, lon }).x} 0V${size.height}`),
  ].join('');
}
