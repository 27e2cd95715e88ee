import { mixColours } from '../mixColours';
import {
  getFractions,
  getTaperedOutline,
  interpolate,
  interpolatePoint,
  movePoint,
  sampleArc,
  sampleSpline,
} from './geometry';
import { INK, WHITE, drawEllipse, drawGlow, drawLine, drawShape, sampleGradient } from './svg';

/** Builds the gill cover, whose rear edge reaches `endX`, and the cheek bone in front of it. */
export function createHead(body, { endX, eye, mouth }) {
  const length = endX - body.startX;
  const eyeY = eye.at[1];
  const [, throatY] = body.getPoint(endX - length * 0.3, 1);
  const [, napeY] = body.getPoint(endX - length * 0.2, 0);
  const topY = Math.max(eyeY - eye.radius - 5, napeY + 4);
  const getY = (fraction) => interpolate(topY, throatY, fraction);
  const gillCover = sampleSpline([
    [endX - length * 0.2, topY],
    [endX - length * 0.07, getY(0.14)],
    [endX, getY(0.38)],
    [endX - length * 0.06, getY(0.64)],
    [endX - length * 0.2, getY(0.88)],
    body.getPoint(endX - length * 0.45, 0.985),
  ]);
  const cheekX = interpolate(Math.max(eye.at[0] + eye.radius, mouth.corner[0]), endX, 0.42);
  const cheek = sampleSpline([
    [cheekX - 3, getY(0.14)],
    [cheekX, getY(0.42)],
    [cheekX - 1.5, getY(0.66)],
    [cheekX - length * 0.13, getY(0.8)],
    [
      Math.min(mouth.corner[0], cheekX - length * 0.26),
      Math.min(getY(0.85), body.getPoint(mouth.corner[0], 0.92)[1]),
    ],
  ]);
  const napeX = eye.at[0] + eye.radius * 2;
  const scaledRegion = [
    [napeX, -50],
    body.getPoint(napeX, 0),
    ...gillCover,
    [gillCover.at(-1)[0], 250],
    [440, 250],
    [440, -50],
  ];
  const cheekRegion = [
    ...gillCover.slice(0, -14),
    ...cheek.slice(-14),
    [eye.at[0] + eye.radius * 0.6, eyeY + eye.radius * 2.2],
    [napeX, eyeY],
    body.getPoint(napeX, 0),
  ];
  return { gillCover, cheek, scaledRegion, cheekRegion };
}

export function drawGillCover(body, { gillCover, cheek }) {
  const shift = (curve, offsetX) => curve.map(([x, y]) => [x + offsetX, y]);
  const drawCrease = (curve, width, colour, opacity) =>
    drawShape(getTaperedOutline(curve, [0, width, width, width * 0.8, 0]), colour, { opacity });
  return [
    drawGlow(shift(gillCover, -10).slice(12, -16), WHITE, 22, 0.18),
    [1, 2, 3, 4, 5].map((width) => [
      drawCrease(shift(gillCover, width * 0.6), width * 1.2, body.lineColour, 0.08),
      drawCrease(shift(cheek, width * 0.5), width, body.lineColour, 0.04),
    ]),
    drawCrease(shift(gillCover, -1), 1.1, WHITE, 0.35),
    drawCrease(gillCover, 0.95, body.lineColour, 0.85),
    drawCrease(shift(gillCover, -4).slice(20), 0.5, body.lineColour, 0.3),
    drawCrease(shift(cheek, -0.8), 0.9, WHITE, 0.28),
    drawCrease(cheek, 0.75, body.lineColour, 0.55),
  ];
}

export function drawEye({ at, radius, iris = '#d9cfa6', ringColour }, lineColour) {
  const drawDisc = (scale, fill, attributes) =>
    drawEllipse(at, radius * scale, radius * scale, fill, attributes);
  const upperLid = sampleArc(
    movePoint(at, 195, radius * 0.82),
    movePoint(at, 345, radius * 0.82),
    -0.33,
  );
  return [
    [4, 3, 2, 1].map((width) =>
      drawDisc(1.1 + (width * 0.7) / radius, lineColour, { opacity: 0.08 }),
    ),
    drawDisc(1.2, ringColour ?? WHITE, { opacity: ringColour ? 1 : 0.22 }),
    drawDisc(1, mixColours(iris, INK, 0.3), { stroke: lineColour, 'stroke-width': 0.6 }),
    drawDisc(0.8, iris),
    drawLine(upperLid, INK, radius * 0.3, 0.28),
    drawDisc(0.57, '#0b0d12'),
    drawEllipse(movePoint(at, 235, radius * 0.36), radius * 0.2, radius * 0.16, WHITE, {
      opacity: 0.92,
    }),
  ];
}

export function drawNostrils(body, { at, radius }) {
  const nostril = interpolatePoint([at[0] - radius, at[1] - 1], body.backCurve[0], 0.2);
  return [
    drawEllipse(nostril, 1.1, 0.8, body.lineColour, { opacity: 0.7 }),
    drawEllipse([nostril[0] - 2.8, nostril[1] + 1.4], 0.7, 0.6, body.lineColour, { opacity: 0.6 }),
  ];
}

function drawTeeth(jaw, direction, { count, length }) {
  return getFractions(count).map((fraction) => {
    const [x, y] = jaw[Math.round(1 + fraction * Math.min(count, 8))];
    const tooth = [
      [x - 0.8, y],
      [x + 0.2, y + direction * length * (1 - fraction * 0.4)],
      [x + 0.9, y],
    ];
    return drawShape(tooth, '#fffdf4', { stroke: INK, 'stroke-width': 0.2 });
  });
}

/** Draws the jaws, from the first point of each outline to `corner`. `lip` is the lips' width. */
export function drawMouth(body, { corner, lip = 3, jawWidth = lip * 1.7, colour, teeth }) {
  const upperJaw = sampleArc(body.backCurve[0], corner, -0.07);
  const lowerJaw = sampleArc(body.bellyCurve[0], corner, -0.07);
  const upperColour = colour ?? mixColours(sampleGradient(body.colours, 0.42), WHITE, 0.08);
  const lowerColour = colour ?? sampleGradient(body.colours, 0.72);
  const edge = { stroke: body.lineColour, 'stroke-width': 0.5, 'stroke-opacity': 0.75 };
  const [cornerX, cornerY] = corner;
  const offset = (jaw, index, x, y) => [jaw[index][0] + x, jaw[index][1] + y];
  const upperLip = [
    ...upperJaw,
    ...sampleSpline([
      corner,
      [cornerX + jawWidth * 0.42, cornerY - jawWidth * 0.3],
      [cornerX + jawWidth * 0.3, cornerY - jawWidth * 0.95],
      offset(upperJaw, 7, 0.6, -(lip + jawWidth) * 0.46),
      offset(upperJaw, 1, 0, -lip),
      offset(upperJaw, 0, -lip * 0.3, -lip * 0.45),
      upperJaw[0],
    ]),
  ];
  const lowerLip = [
    ...lowerJaw,
    ...sampleSpline([
      corner,
      offset(lowerJaw, 7, 0, lip * 0.8),
      offset(lowerJaw, 1, 0, lip * 0.9),
      offset(lowerJaw, 0, -lip * 0.28, lip * 0.38),
      lowerJaw[0],
    ]),
  ];
  const gape = [...upperJaw, ...lowerJaw.reverse()];
  return [
    drawGlow(
      upperJaw.slice(6).map(([x, y]) => [x + 2, y]),
      body.lineColour,
      7,
      0.25,
    ),
    drawShape(gape, '#3a2024'),
    teeth && [drawTeeth(lowerJaw, -1, teeth), drawTeeth(upperJaw, 1, teeth)],
    drawShape(lowerLip, lowerColour, edge),
    drawShape(upperLip, upperColour, edge),
    drawLine(
      upperJaw.slice(1, -1).map(([x, y]) => [x, y - lip * 0.55]),
      WHITE,
      lip * 0.3,
      0.25,
    ),
    drawLine(upperJaw, body.lineColour, 0.8),
  ];
}
