import { mixColours } from '../mixColours';
import {
  createRandom,
  getDistance,
  getFractions,
  getTaperedOutline,
  interpolate,
  movePoint,
  parsePoints,
  parseSpline,
  sampleSpline,
} from './geometry';
import { WHITE, applyFilter, createGroup, drawEllipse, drawLine, drawShape } from './svg';

const PLACEMENT_ATTEMPTS_PER_SPOT = 30;
const MAZE_STEP = 1.5;

/** Scatters up to `count` spots, at least `gap` apart, over the ranges `x` and `levels`. */
function drawSpots({ body, random }, marking) {
  const { x, levels, y, count, radius, colour, ringColour, gap = 1.5, stretch = 1 } = marking;
  const spots = [];
  for (let attempt = 0; attempt < count * PLACEMENT_ATTEMPTS_PER_SPOT; attempt += 1) {
    const centre = y
      ? [random(...x), random(...y)]
      : body.getPoint(random(...x), random(...levels));
    const size = random(...radius);
    const isClear = spots.every(
      (spot) => getDistance(spot.centre, centre) > spot.size + size + gap,
    );
    if (isClear) spots.push({ centre, size });
    if (spots.length === count) break;
  }
  const ring = { stroke: ringColour, 'stroke-width': 0.45 };
  return spots.map(({ centre, size }) =>
    drawEllipse(centre, size * stretch, size * random(0.85, 1), colour, ring),
  );
}

/** Draws `count` tapered bars across the body. `waviness` and `slant` are in canvas units. */
function drawBars({ body, random }, { x, levels, count, width, colour, waviness = 0, slant = 0 }) {
  return getFractions(count).map((fraction) => {
    const barX = interpolate(...x, fraction) + random(-waviness, waviness) / 2;
    const endLevel = levels[1] + random(-0.04, 0.04);
    const centreLine = getFractions(5).map((step) =>
      body.getPoint(
        barX + slant * step + Math.sin(step * Math.PI) * 2 + random(-waviness, waviness),
        interpolate(levels[0], endLevel, step),
      ),
    );
    const widths = [levels[0] > 0 ? 0.3 : 1, 1, 0.95, 0.75, 0.15].map((scale) => scale * width);
    return drawShape(getTaperedOutline(sampleSpline(centreLine), widths), colour);
  });
}

/** Draws `count` stripes along the body, spread over `levels`. */
function drawStripes({ body }, { x, levels, count = 1, width, colour }) {
  return getFractions(count).map((fraction) => {
    const level = interpolate(...levels, fraction);
    const centreLine = body.getContour([level, level], ...x);
    return drawShape(
      getTaperedOutline(centreLine, [width * 0.5, width, width, width * 0.4]),
      colour,
    );
  });
}

/** Draws up to `count` wandering lines that stop short of each other, which makes a maze. */
function drawMaze({ body, random }, { x, levels, count, length, width, colour }) {
  const occupiedPoints = [];
  const isFree = (point) =>
    occupiedPoints.every((other) => getDistance(point, other) > width * 1.55);
  return getFractions(count).map(() => {
    const points = [];
    let point = body.getPoint(random(...x), random(...levels));
    let heading = random(0, 360);
    while (points.length * MAZE_STEP < length && isFree(point)) {
      points.push(point);
      heading += random(-48, 48);
      point = movePoint(point, heading, MAZE_STEP);
    }
    if (points.length < 2) return '';
    occupiedPoints.push(...points);
    return drawLine(points, colour, width * random(0.8, 1.2));
  });
}

/** Marks every scale within `levels`; `size` is the mark's [width, height] relative to the scale. */
function drawScaleMarks({ scales, random }, { x = [0, 400], levels, size, colour, share = 1 }) {
  const isWithin = (value, [minimum, maximum]) => value >= minimum && value <= maximum;
  return scales
    .filter(
      ({ centre, level }) => isWithin(centre[0], x) && isWithin(level, levels) && random() < share,
    )
    .map(({ centre, radiusX, radiusY }) =>
      drawEllipse(
        [centre[0] + radiusX * 0.35, centre[1]],
        radiusX * size[0],
        radiusY * size[1],
        colour,
        {
          opacity: random(0.6, 1),
        },
      ),
    );
}

function drawWarts({ body, random }, { x, levels, count, radius, colour }) {
  return getFractions(count).map(() => {
    const [centreX, centreY] = body.getPoint(random(...x), random(...levels));
    const size = random(...radius);
    return [
      drawEllipse([centreX + 0.5, centreY + 0.7], size, size, body.lineColour, { opacity: 0.6 }),
      drawEllipse([centreX, centreY], size, size * 0.9, colour),
      drawEllipse(
        [centreX - size * 0.3, centreY - size * 0.3],
        size * 0.4,
        size * 0.3,
        mixColours(colour, WHITE, 0.35),
      ),
    ];
  });
}

const MARKING_RENDERERS = {
  spots: drawSpots,
  bars: drawBars,
  stripes: drawStripes,
  maze: drawMaze,
  scaleMarks: drawScaleMarks,
  warts: drawWarts,
  blotches: (_, { at, size, colour }) =>
    parsePoints(at).map((centre) => drawEllipse(centre, ...size, colour)),
  patch: (_, { outline, colour }) => drawShape(parseSpline(outline), colour),
  lines: (_, { paths, width, colour }) =>
    paths.map((path) => drawLine(parseSpline(path), colour, width)),
  filaments: (_, { paths, width, colour }) =>
    paths.map((path) =>
      drawShape(getTaperedOutline(parseSpline(path), [width, width * 0.6, 0.3]), colour, {
        stroke: mixColours(colour, '#000000', 0.5),
        'stroke-width': 0.3,
      }),
    ),
};

/**
 * Draws the markings of one layer: 'skin' (the default, under the scales), 'fins' (over the body
 * and the median fins) or 'top' (over everything, unclipped). `edge` names a filter.
 */
export function drawMarkings(markings, layerName, body, scales) {
  return markings.map(({ type, layer = 'skin', opacity, edge, ...marking }, index) => {
    if (layer !== layerName) return '';
    const context = { body, scales, random: createRandom(index + 2) };
    return createGroup({ opacity }, applyFilter(edge, MARKING_RENDERERS[type](context, marking)));
  });
}
