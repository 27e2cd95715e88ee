import { mixColours } from '../mixColours';
import {
  getFractions,
  getTaperedOutline,
  interpolate,
  interpolatePoint,
  movePoint,
  sampleArc,
  sampleProfile,
} from './geometry';
import { INK, WHITE, clipTo, createGroup, drawGlow, drawLine, drawShape } from './svg';

const MAX_JOINED_GAP = 4;

// Ray lengths from the leading ray to the last, and the angle that the rays spread over.
const PAIRED_FIN_SHAPES = {
  sickle: { lengths: [1, 0.7, 0.48, 0.35, 0.27, 0.21, 0.14], spread: 38, bend: -0.075 },
  pointed: { lengths: [1, 0.93, 0.74, 0.57, 0.43, 0.28], spread: 40, bend: -0.05 },
  rounded: { lengths: [0.68, 0.94, 1, 0.96, 0.82, 0.55], spread: 50, bend: -0.02 },
  fan: { lengths: [0.75, 0.97, 1, 0.95, 0.82, 0.6], spread: 100, bend: -0.02 },
  flipper: { lengths: [0.45, 0.75, 1, 0.75, 0.45], spread: 26, bend: -0.08 },
  triangular: { lengths: [1, 0.93, 0.78, 0.66, 0.54], spread: 30, bend: -0.05 },
};

// Ray lengths from the middle ray to the outer one, as fractions of the tail's length.
const TAIL_SHAPES = {
  rounded: { lengths: [1, 0.985, 0.93, 0.83, 0.62], bend: 0.03, hasRoundedLobes: true },
  wedge: { lengths: [1, 0.97, 0.92, 0.9, 0.88], bend: 0.02 },
  square: { lengths: [0.97, 0.98, 0.99, 1, 0.94], bend: 0.03 },
  concave: { lengths: [0.8, 0.82, 0.87, 0.95, 1], bend: 0.03 },
  notched: { lengths: [0.62, 0.7, 0.83, 0.95, 1], bend: 0.04 },
  forked: { lengths: [0.44, 0.55, 0.73, 0.9, 1], bend: 0.07 },
  paddle: { lengths: [0.5, 0.74, 0.94, 1, 0.8], bend: 0.07, hasRoundedLobes: true },
  scissor: { lengths: [0.3, 0.41, 0.58, 0.79, 1], bend: 0.08 },
  swallow: { lengths: [0.24, 0.35, 0.54, 0.77, 1], bend: 0.07 },
  crescent: { lengths: [0.42, 0.46, 0.57, 0.75, 1], bend: 0.1 },
  pointed: { lengths: [1, 0.94, 0.78, 0.5, 0.1], bend: 0.02 },
};

/** Joins `rays` with a membrane, which is cut back between the first `spineCount` of them. */
function createFin(rays, style, spineCount = 0, notchDepth = 0.3) {
  const edge = rays.slice(0, -1).flatMap((ray, index) => {
    const nextRay = rays[index + 1];
    if (index >= spineCount) return [ray.at(-1)];
    const notch = nextRay[Math.round((nextRay.length - 1) * (1 - notchDepth))];
    const control = interpolatePoint(ray[Math.round(ray.length * 0.6)], notch, 0.5);
    return getFractions(6)
      .map((t) =>
        interpolatePoint(
          interpolatePoint(ray.at(-1), control, t),
          interpolatePoint(control, notch, t),
          t,
        ),
      )
      .concat([nextRay.at(-1)]);
  });
  const base = rays.map((ray) => ray[0]);
  const outline = [...rays[0], ...edge, ...[...rays.at(-1)].reverse(), ...[...base].reverse()];
  return { rays, base, outline, spineCount, ...style };
}

/**
 * Builds a dorsal (`level` 0) or anal (`level` 1) fin whose base spans `x`. `heights` and `lean`
 * (degrees from the vertical, towards the tail) are profiles from the first ray to the last.
 */
function createMedianFin(body, level, fin) {
  const { x, heights, lean = [28, 62], spines = 0, rays = 0, notchDepth, ...style } = fin;
  const direction = level === 0 ? -1 : 1;
  const curves = getFractions(spines + rays).map((fraction) => {
    const [baseX, baseY] = body.getPoint(interpolate(...x, fraction), level);
    const base = [baseX, baseY - direction * 1.5];
    const angle = direction * (90 - sampleProfile(lean, fraction));
    const tip = movePoint(base, angle, sampleProfile(heights, fraction) + 1.5);
    return sampleArc(base, tip, direction * 0.05);
  });
  return createFin(curves, style, spines, notchDepth);
}

/** Builds the fins along one outline. Neighbours that nearly touch share one membrane. */
export function createMedianFins(body, level, fins) {
  return fins.map((fin, index) => {
    const { rays, spineCount, outline, base, ...style } = createMedianFin(body, level, fin);
    const nextFin = fins[index + 1];
    const isJoined = nextFin && nextFin.x[0] - fin.x[1] <= MAX_JOINED_GAP;
    const joiningRays = isJoined ? [createMedianFin(body, level, nextFin).rays[0]] : [];
    return createFin([...rays, ...joiningRays], style, spineCount, fin.notchDepth);
  });
}

/** Builds the small separate fins between a tuna's or mackerel's median fins and its tail. */
export function createFinlets(body, { x, count, height = 6, colour, lowerColour = colour }) {
  const width = ((x[1] - x[0]) / count) * 0.5;
  return [colour, lowerColour].flatMap((finletColour, level) =>
    getFractions(count).map((fraction) => {
      const startX = interpolate(...x, fraction);
      const heights = [height * (1 - fraction * 0.3), height * 0.6, height * 0.9];
      const finlet = { x: [startX, startX + width], rays: 3, heights, lean: [48, 68] };
      return createMedianFin(body, level, { ...finlet, colour: finletColour });
    }),
  );
}

/** Builds a pectoral or pelvic fin whose leading ray points at `angle`. */
export function createPairedFin(origin, { shape, length, angle, rays = 13, flip = 1, ...style }) {
  const { lengths, spread, bend } = PAIRED_FIN_SHAPES[shape];
  const baseWidth = Math.min(length * spread * 0.005, shape === 'fan' ? 26 : 12);
  const curves = getFractions(rays).map((fraction) => {
    const base = movePoint(origin, angle + flip * (90 + spread / 3), baseWidth * (fraction - 0.5));
    const rayLength = length * sampleProfile(lengths, fraction);
    const tip = movePoint(base, angle + flip * spread * fraction, rayLength);
    return sampleArc(base, tip, flip * bend * (1 - fraction * 1.6));
  });
  return createFin(curves, style);
}

export function createTail(body, { shape, length, span, upperLobeScale = 1, ...style }) {
  const { lengths, bend, hasRoundedLobes } = TAIL_SHAPES[shape];
  const [, centreY] = body.getPoint(body.endX, 0.5);
  const curves = getFractions(25).map((fraction) => {
    const offset = fraction * 2 - 1;
    const base = body.getPoint(body.endX - 5, interpolate(0.02, 0.98, fraction));
    const lobeScale = interpolate(1, upperLobeScale, Math.max(0, -offset));
    const tipX = body.endX + length * lobeScale * sampleProfile(lengths, Math.abs(offset));
    const spread = hasRoundedLobes ? Math.sin(offset * 1.6) : offset;
    return sampleArc(base, [tipX, centreY + (spread * span) / 2], bend * offset ** 3);
  });
  return createFin(curves, style);
}

function drawRay(ray, isSpine, lineColour, colour) {
  if (isSpine) {
    return drawShape(getTaperedOutline(ray, [1.9, 1.3, 0.2]), mixColours(colour, WHITE, 0.3), {
      stroke: lineColour,
      'stroke-width': 0.35,
    });
  }
  const highlight = ray.map(([x, y]) => [x + 0.5, y + 0.5]);
  return [
    drawLine(highlight, WHITE, 0.6, 0.18),
    drawShape(getTaperedOutline(ray, [0.8, 0.55, 0.3]), lineColour, { opacity: 0.42 }),
  ];
}

/** Draws a fin. `edgeColour` tints its margin, and `tipColour` the tip of its leading ray. */
export function drawFin(fin) {
  const { rays, base, outline, spineCount, colour, edgeColour, tipColour } = fin;
  const { edgeWidth = 6, opacity = 1 } = fin;
  const lineColour = mixColours(colour, INK, 0.62);
  const margin = rays.map((ray) => ray.at(-1));
  return createGroup(
    { opacity },
    drawShape(outline, colour),
    clipTo(
      [outline],
      drawGlow(margin, WHITE, 24, 0.2),
      drawGlow(base, lineColour, 20, 0.3),
      edgeColour && drawGlow(margin, edgeColour, edgeWidth * 1.7, 0.97),
      tipColour && drawGlow(rays[0].slice(-5), tipColour, 18, 0.99),
    ),
    drawShape(outline, 'none', { stroke: lineColour, 'stroke-width': 0.5, opacity: 0.8 }),
    rays.map((ray, index) => drawRay(ray, index < spineCount, lineColour, colour)),
  );
}
