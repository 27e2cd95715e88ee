// Seen from above. The right half is drawn and then mirrored about x = 200.
import {
  createRandom,
  getFractions,
  getTaperedOutline,
  movePoint,
  parsePoints,
  parseSpline,
  sampleArc,
} from '../fish/geometry';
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
} from '../fish/svg';

const SHELL_COLOUR = '#4b5b38';
const LINE_COLOUR = '#1b2317';
const EDGE = { stroke: LINE_COLOUR, 'stroke-width': 0.7 };
const SIDE_TOOTH_COUNT = 9;

// Each limb segment is [centre line, width profile, colour], in drawing order.
const LEG_SEGMENTS = [
  ['352,120 368,130 380,147', [7, 5, 0.6], '#7a6c3c'],
  ['316,108 336,111 354,121', [11, 11, 7], '#5d7050'],
  ['258,126 288,114 318,108', [13, 16, 11], '#55694a'],
  ['348,149 361,163 367,182', [7, 5, 0.6], '#7a6c3c'],
  ['314,133 333,138 349,150', [11, 11, 7], '#5d7050'],
  ['252,136 284,133 316,133', [13, 16, 11], '#55694a'],
  ['328,175 335,190 335,206', [7, 5, 0.6], '#7a6c3c'],
  ['299,156 316,163 329,176', [11, 11, 7], '#5d7050'],
  ['244,144 272,149 301,157', [13, 16, 11], '#55694a'],
  ['276,188 290,196 306,205', [6, 18, 20, 15, 3], '#7f8654'],
  ['252,174 265,180 278,189', [12, 16, 12], '#5d7050'],
  ['226,156 240,165 254,175', [14, 18, 13], '#55694a'],
];
const CLAW_SEGMENTS = [
  ['254,112 282,97 308,82', [20, 27, 21], SHELL_COLOUR],
  ['264,24 240,14 222,18 211,29', [16, 13, 9, 1], '#5d5a38'],
  ['266,45 240,46 222,43 211,35', [19, 14, 9, 1], '#8a5630'],
  ['306,58 284,42 254,33', [22, 38, 41, 33], '#48603f'],
  ['309,87 313,72 305,56', [19, 28, 21], '#51623c'],
];
// Each spine is [x, y, angle, length].
const CLAW_SPINES = [
  [272, 90, -110, 8],
  [282, 84, -110, 8],
  [291, 80, -115, 7],
  [325, 70, -25, 8],
  [321, 59, -45, 7],
  [298, 72, 175, 11],
  [258, 18, -140, 7],
  [268, 19, -125, 6],
];
const FINGER_TEETH = '246,25 239,23 232,22.5 226,23.5 246,38 239,39 232,39 226,38';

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

function drawSegment(segment, index) {
  const [path, widths, colour] = segment;
  const [centreLine, outline, width] = [
    parseSpline(path),
    getSegmentOutline(segment),
    Math.max(...widths),
  ];
  const random = createRandom(index);
  const marbling = getFractions(Math.round(width * 2.4)).map(() => {
    const centre = movePoint(
      centreLine[Math.floor(random(0, centreLine.length))],
      random(0, 360),
      random(0, width / 2),
    );
    return drawEllipse(centre, random(0.8, 2), random(0.7, 1.5), '#cfd49a', { opacity: 0.3 });
  });
  return [
    drawShape(outline, colour),
    clipTo(
      [outline],
      marbling,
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

const frontMargin = parseSpline('226,73 250,82 267,97 274,116');
const halfShell = [
  ...parseSpline('200,69 214,70 226,73'),
  ...frontMargin,
  ...parseSpline('274,116 260,134 240,155 224,165 200,167'),
];
const shell = [...halfShell, ...halfShell.map(([x, y]) => [400 - x, y]).reverse()];
const sideTeeth = getFractions(SIDE_TOOTH_COUNT).map((fraction) => {
  const [x, y] = frontMargin[Math.round(2 + fraction * (frontMargin.length - 4))];
  return [x - 1, y + 1, -82 + fraction * 66, 8];
});
const frontTeeth = [
  [203.5, 70, -90, 6],
  [210.5, 71, -86, 6],
  [216, 72, -80, 4.5],
];
const shellGrooves = [
  '200,122 210,121 214,110 211,98',
  '210,121 216,132 210,146',
  '216,108 238,104 254,112 270,116',
  '203,88 212,86 222,90',
  '200,162 222,160 234,154',
];
const random = createRandom(1);
const shellGranules = getFractions(500).map(() =>
  drawEllipse([random(126, 274), random(68, 168)], 0.55, 0.55, '#c5cc98', {
    opacity: random(0.1, 0.4),
  }),
);
const segments = [...LEG_SEGMENTS, ...CLAW_SEGMENTS];

export default createDocument(
  mirror(
    drawRim(segments.map(getSegmentOutline)),
    parsePoints(FINGER_TEETH).map((centre) => drawEllipse(centre, 3.2, 3, '#eadfc2', EDGE)),
    CLAW_SPINES.map((spine) => drawSpine(spine, '#b9ac72')),
    segments.map(drawSegment),
    drawLine(parseSpline('207,68 210,58 216,53'), '#7a6c3c', 0.9),
    drawLine(parsePoints('219,74 223,66'), '#7d8452', 4),
    drawEllipse([223.5, 65], 3, 3.2, '#15130f'),
    drawEllipse([222.7, 64], 0.9, 0.9, WHITE),
    [...sideTeeth, ...frontTeeth].map((tooth) => drawSpine(tooth, '#77804c', 7.5)),
  ),
  drawShape(shell, SHELL_COLOUR),
  clipTo(
    [shell],
    drawGlow(shell, LINE_COLOUR, 30, 0.45),
    applyFilter(
      'wide',
      drawEllipse([200, 106], 42, 22, '#a9b87c', { opacity: 0.4 }),
      drawEllipse([184, 94], 18, 6, WHITE, { opacity: 0.3 }),
    ),
    shellGranules,
    mirror(
      shellGrooves.map((path) => [
        drawGlow(parseSpline(path), LINE_COLOUR, 5, 0.3),
        drawLine(parseSpline(path), LINE_COLOUR, 0.6, 0.45),
      ]),
    ),
  ),
  drawShape(shell, 'none', { ...EDGE, opacity: 0.7 }),
);
