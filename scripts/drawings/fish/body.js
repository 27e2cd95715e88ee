import { mixColours } from '../mixColours';
import { createRandom, getFractions, interpolate, parseSpline, sampleProfile } from './geometry';
import {
  INK,
  WHITE,
  applyFilter,
  drawPath,
  drawGlow,
  drawLine,
  drawShape,
  formatPath,
  sampleGradient,
} from './svg';

const COLOUR_BAND_COUNT = 90;

function getYAtX(curve, x) {
  const index = curve.findIndex(([curveX]) => curveX > x);
  if (index <= 0) return curve.at(index)[1];
  const [[startX, startY], [endX, endY]] = [curve[index - 1], curve[index]];
  return interpolate(startY, endY, (x - startX) / (endX - startX));
}

/**
 * Builds the body's geometry from its two outlines, each running from the snout to the tail.
 * A `level` is a fraction of the body's depth: 0 on the back, 1 on the belly.
 */
export function createBody({
  back,
  belly,
  colours,
  lineColour = mixColours(colours[0], INK, 0.6),
}) {
  const [backCurve, bellyCurve] = [parseSpline(back), parseSpline(belly)];
  const startX = Math.min(backCurve[0][0], bellyCurve[0][0]);
  const endX = backCurve.at(-1)[0];
  const getPoint = (x, level) => [
    x,
    interpolate(getYAtX(backCurve, x), getYAtX(bellyCurve, x), level),
  ];
  const getDepth = (x) => getPoint(x, 1)[1] - getPoint(x, 0)[1];
  const getContour = (levels, fromX = startX, toX = endX) =>
    getFractions(90).map((fraction) =>
      getPoint(interpolate(fromX, toX, fraction), sampleProfile(levels, fraction)),
    );
  const [[, topY], [, bottomY]] = [backCurve.at(-1), bellyCurve.at(-1)];
  const tailBase = parseSpline(
    `${endX},${topY} ${endX + (bottomY - topY) * 0.25},${(topY + bottomY) / 2} ${endX},${bottomY}`,
  );
  return {
    backCurve,
    bellyCurve,
    startX,
    endX,
    colours,
    outline: [...backCurve, ...tailBase, ...[...bellyCurve].reverse()],
    lineColour,
    getPoint,
    getDepth,
    getContour,
  };
}

/** Paints the back-to-belly gradient in bands that follow the outlines. */
export function drawSkin(body) {
  const [fromX, toX] = [body.startX - 10, body.endX + 20];
  const bands = getFractions(COLOUR_BAND_COUNT).map((level) => {
    const topLevel = level === 0 ? -2 : level;
    const band = [...body.getContour([topLevel, topLevel], fromX, toX), [toX, 250], [fromX, 250]];
    return drawShape(band, sampleGradient(body.colours, level));
  });
  return bands;
}

/** Returns the scales' centres and radii, in rows that converge towards the tail. */
export function layOutScales(body, startX, scaleSize) {
  const maximumDepth = Math.max(...body.backCurve.map(([x]) => body.getDepth(x)));
  const rowCount = Math.round((maximumDepth / scaleSize) * 1.15);
  const scales = [];
  for (let x = startX, column = 0; x < body.endX + 4; column += 1) {
    const size = scaleSize * (0.35 + (0.65 * body.getDepth(x)) / maximumDepth);
    for (let row = 0; row < rowCount; row += 1) {
      const fraction = (row + 0.25 + (column % 2) * 0.5) / rowCount;
      // Rows crowd together near the outlines, where the flank curves away from the viewer.
      const level = fraction - 0.07 * Math.sin(fraction * 2 * Math.PI);
      const rowHeight =
        (body.getDepth(x) / rowCount) * (1 - 0.44 * Math.cos(fraction * 2 * Math.PI));
      const centre = body.getPoint(x + Math.sin(fraction * Math.PI) * size * 0.9, level);
      scales.push({ centre, level, radiusX: size * 0.5, radiusY: rowHeight * 0.52 });
    }
    x += size * 0.56;
  }
  return scales;
}

export function drawScales(body, scales, contrast) {
  const random = createRandom(1);
  return scales.map(({ centre: [x, y], level, radiusX, radiusY }) => {
    const getEdge = (inset) =>
      `${formatPath([[x - inset, y - radiusY]])}a${radiusX},${radiusY} 0 0 1 0,${radiusY * 2}`;
    const sheen = drawPath(getEdge(radiusX * 0.2), {
      fill: WHITE,
      opacity: random(0.04, 0.26) * Math.min(contrast, 1) * Math.sin(level * Math.PI),
    });
    const edge = drawPath(getEdge(0), {
      fill: 'none',
      stroke: body.lineColour,
      'stroke-width': 0.25 + radiusX * 0.07,
      opacity: random(0.24, 0.4) * contrast * (1.1 - level * 0.7),
    });
    return sheen + edge;
  });
}

/** Shades the edges and adds a highlight along the shoulder, so that the body looks rounded. */
export function drawVolume(body, gloss) {
  const highlight = [
    ...body.getContour([0.34, 0.24, 0.26, 0.42], body.startX + 22, body.endX - 12),
    ...body.getContour([0.36, 0.42, 0.43, 0.48], body.startX + 22, body.endX - 12).reverse(),
  ];
  return [
    applyFilter(
      'wide',
      drawShape(highlight, WHITE, { opacity: gloss }),
      drawLine(body.backCurve, body.lineColour, 7, 0.45),
      drawLine(body.bellyCurve, body.lineColour, 9, 0.3),
    ),
    drawGlow(body.getContour([0.1, 0.045, 0.05, 0.14]), WHITE, 3, 0.16),
  ];
}

/** Draws the lateral line through `levels`. From `scutesFromX` it carries a row of bony plates. */
export function drawLateralLine(body, startX, { levels, opacity = 0.4, scutesFromX }) {
  const line = body.getContour(levels, startX, body.endX + 2);
  const highlight = line.map(([x, y]) => [x, y + 0.8]);
  const scutePoints = line.filter(([x], index) => x > scutesFromX && index % 2 === 0);
  const scutes = scutePoints.map(([x, y], index) => {
    const height = sampleProfile([1, 2.8, 4.2, 3], index / (scutePoints.length - 1));
    const plate = [
      [x - 3, y - height],
      [x + 1, y - height],
      [x + 3.5, y],
      [x + 1, y + height],
      [x - 3, y + height],
      [x - 0.5, y],
    ];
    return drawShape(plate, body.colours[1], {
      stroke: body.lineColour,
      'stroke-width': 0.4,
      opacity: 0.8,
    });
  });
  return [
    drawLine(highlight, WHITE, 0.7, opacity * 0.8),
    drawLine(line, body.lineColour, 0.75, opacity),
    scutes,
  ];
}
