import {
  createRandom,
  getFractions,
  getTaperedOutline,
  movePoint,
  parsePoints,
  parseSpline,
  sampleArc,
} from './geometry';
import {
  WHITE,
  applyFilter,
  clipTo,
  createDocument,
  createGroup,
  drawEllipse,
  drawGlow,
  drawLine,
  drawRim,
  drawShape,
} from './svg';

const LINE_COLOUR = '#1b2317';
const EDGE = { stroke: LINE_COLOUR, 'stroke-width': 0.7 };
const FRONT_TEETH = [
  [203.5, 70, -90, 6],
  [210.5, 71, -86, 6],
  [216, 72, -80, 4.5],
];
const SHELL_GROOVES = [
  '200,122 210,121 214,110 211,98',
  '210,121 216,132 210,146',
  '216,108 238,104 254,112 270,116',
  '203,88 212,86 222,90',
  '200,162 222,160 234,154',
];

function drawSpine([x, y, angle, length], colour, width = 5) {
  const corners = [
    movePoint([x, y], angle - 110, width / 2),
    movePoint([x, y], angle, length),
    movePoint([x, y], angle + 110, width / 2),
  ];
  return drawShape(corners, colour, EDGE);
}

function getSegmentOutline([path, widths]) {
  const centreLine = parseSpline(path);
  const outline = getTaperedOutline(centreLine, widths);
  const half = outline.length / 2;
  const roundEnd = (start, end) => sampleArc(start, end, -0.28);
  return [
    ...outline.slice(0, half),
    ...roundEnd(outline[half - 1], outline[half]),
    ...outline.slice(half),
    ...roundEnd(outline.at(-1), outline[0]),
  ];
}

function drawSegment(segment, index, marbling) {
  const [path, widths, colour] = segment;
  const [centreLine, outline, width] = [
    parseSpline(path),
    getSegmentOutline(segment),
    Math.max(...widths),
  ];
  const random = createRandom(index);
  const spots = getFractions(Math.round(width * marbling.density)).map(() => {
    const centre = movePoint(
      centreLine[Math.floor(random(0, centreLine.length))],
      random(0, 360),
      random(0, width / 2),
    );
    return drawEllipse(centre, random(0.8, 2), random(0.7, 1.5), marbling.colour, {
      opacity: marbling.opacity,
    });
  });
  return [
    drawShape(outline, colour),
    clipTo(
      [outline],
      spots,
      drawGlow(outline, LINE_COLOUR, width * 0.6, 0.5),
      drawGlow(
        centreLine.slice(4, -4).map(([x, y]) => [x, y - width * 0.12]),
        WHITE,
        width * 0.5,
        0.26,
      ),
    ),
    drawShape(outline, 'none', EDGE),
  ];
}

function mirror(...children) {
  return [children, createGroup({ transform: 'matrix(-1 0 0 1 400 0)' }, children)];
}

function createSideTeeth(frontMargin, count) {
  return getFractions(count).map((fraction) => {
    const [x, y] = frontMargin[Math.round(2 + fraction * (frontMargin.length - 4))];
    return [x - 1, y + 1, -82 + fraction * 66, 8];
  });
}

function drawShell(outline, { colour, sheenColour, spots }) {
  const random = createRandom(1);
  return [
    drawShape(outline, colour),
    clipTo(
      [outline],
      drawGlow(outline, LINE_COLOUR, 30, 0.45),
      applyFilter(
        'wide',
        drawEllipse([200, 106], 42, 22, sheenColour, { opacity: 0.4 }),
        drawEllipse([184, 94], 18, 6, WHITE, { opacity: 0.3 }),
      ),
      getFractions(spots.count).map(() =>
        drawEllipse([random(126, 274), random(68, 168)], ...spots.size, spots.colour, {
          opacity: random(...spots.opacity),
        }),
      ),
      mirror(
        SHELL_GROOVES.map((path) => [
          drawGlow(parseSpline(path), LINE_COLOUR, 5, 0.3),
          drawLine(parseSpline(path), LINE_COLOUR, 0.6, 0.45),
        ]),
      ),
    ),
    drawShape(outline, 'none', { ...EDGE, opacity: 0.7 }),
  ];
}

/**
 * Draws a swimming crab from above and returns an SVG document. The arguments describe the right
 * half, which is mirrored about x = 200. Each of `segments` is [centre line, width profile,
 * colour], in drawing order, and each of `clawSpines` is [x, y, angle, length].
 */
export function drawCrab({ shell, segments, marbling, clawSpines, fingerTeeth }) {
  const frontMargin = parseSpline(shell.frontMargin);
  const halfShell = [
    ...parseSpline('200,69 214,70 226,73'),
    ...frontMargin,
    ...parseSpline(shell.rearMargin),
  ];
  const outline = [...halfShell, ...halfShell.map(([x, y]) => [400 - x, y]).reverse()];
  const shellTeeth = [...createSideTeeth(frontMargin, shell.sideToothCount), ...FRONT_TEETH];

  return createDocument(
    mirror(
      drawRim(segments.map(getSegmentOutline)),
      parsePoints(fingerTeeth.at).map((centre) =>
        drawEllipse(centre, ...fingerTeeth.size, '#eadfc2', EDGE),
      ),
      clawSpines.map((spine) => drawSpine(spine, '#b9ac72')),
      segments.map((segment, index) => drawSegment(segment, index, marbling)),
      drawLine(parseSpline('207,68 210,58 216,53'), '#7a6c3c', 0.9),
      drawLine(parsePoints('219,74 223,66'), '#7d8452', 4),
      drawEllipse([223.5, 65], 3, 3.2, '#15130f'),
      drawEllipse([222.7, 64], 0.9, 0.9, WHITE),
      shellTeeth.map((tooth) => drawSpine(tooth, shell.toothColour, 7.5)),
    ),
    drawShell(outline, shell),
  );
}
