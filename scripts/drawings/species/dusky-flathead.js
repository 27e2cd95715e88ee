// Seen from above, which shows the flat head. The tail is turned to show its dark spot.
import { createBody, drawScales, drawSkin, layOutScales } from '../fish/body';
import { createPairedFin, createTail, drawFin } from '../fish/fins';
import { getTaperedOutline, parseSpline } from '../fish/geometry';
import { drawEye } from '../fish/head';
import { drawMarkings } from '../fish/markings';
import {
  WHITE,
  clipTo,
  createDocument,
  createGroup,
  drawGlow,
  drawLine,
  drawRim,
  drawShape,
} from '../fish/svg';

const body = createBody({
  back: '16,100 18,91 28,82 52,73 82,68 108,71 140,75 190,80 245,87 295,93 330,94',
  belly: '16,100 18,109 28,118 52,127 82,132 108,129 140,125 190,120 245,113 295,107 330,106',
  colours: ['#c4b58c', '#86744c', '#6b5b3c', '#6b5b3c', '#86744c', '#c4b58c'],
  lineColour: '#2e2618',
});

const markings = [
  {
    type: 'bars',
    x: [132, 300],
    levels: [0, 1],
    count: 5,
    width: 15,
    waviness: 3,
    colour: '#30271a',
    opacity: 0.5,
    edge: 'ragged',
  },
  {
    type: 'spots',
    x: [24, 326],
    levels: [0.03, 0.97],
    count: 130,
    radius: [1.4, 4],
    colour: '#30271a',
    opacity: 0.45,
    edge: 'ragged',
  },
  {
    type: 'spots',
    x: [24, 326],
    levels: [0.03, 0.97],
    count: 240,
    radius: [0.5, 1.3],
    gap: 2,
    colour: '#eadfbd',
    opacity: 0.7,
  },
  {
    type: 'spots',
    layer: 'top',
    x: [116, 140],
    y: [48, 68],
    count: 26,
    radius: [0.8, 1.4],
    gap: 1.6,
    colour: '#43331c',
    opacity: 0.8,
  },
  {
    type: 'blotches',
    layer: 'fins',
    at: '366,94',
    size: [7.5, 6],
    colour: '#15140f',
    edge: 'slight',
  },
  {
    type: 'blotches',
    layer: 'fins',
    at: '360,113',
    size: [22, 9],
    colour: '#7f9db4',
    opacity: 0.75,
    edge: 'soft',
  },
  {
    type: 'blotches',
    layer: 'fins',
    at: '342,94 350,90 357,85 365,82 371,83 352,97',
    size: [1.7, 1.4],
    colour: '#43331c',
  },
];

const scales = layOutScales(body, 104, 3.8);
const tail = createTail(body, { shape: 'square', length: 48, span: 46, colour: '#b7a87e' });
const pectoral = createPairedFin([106, 75], {
  shape: 'rounded',
  length: 42,
  angle: -14,
  flip: -1,
  rays: 16,
  colour: '#ad9862',
});
const pelvic = createPairedFin([134, 80], {
  shape: 'pointed',
  length: 50,
  angle: -28,
  rays: 6,
  colour: '#c0ad78',
});
const foldedDorsalFins = ['122,100 150,99.5 182,100', '192,100 250,99.5 304,100'].map((path) =>
  getTaperedOutline(parseSpline(path), [1, 5, 4, 3, 1]),
);
const drawLayer = (layerName) => drawMarkings(markings, layerName, body, scales);

function mirror(...children) {
  return [children, createGroup({ transform: 'matrix(1 0 0 -1 0 200)' }, children)];
}

function drawCrease(path, opacity) {
  const curve = parseSpline(path);
  return [
    drawLine(
      curve.map(([x, y]) => [x - 0.7, y + 0.7]),
      WHITE,
      0.8,
      opacity * 0.35,
    ),
    drawLine(curve, body.lineColour, 0.8, opacity),
  ];
}

const cheekSpines = ['80,70 89,65 97,62', '84,73 94,70 104,68'].map((path) =>
  drawShape(getTaperedOutline(parseSpline(path), [4, 2.4, 0.2]), '#dccfa8', {
    stroke: body.lineColour,
    'stroke-width': 0.5,
  }),
);

export default createDocument(
  drawRim([body.outline, tail.outline]),
  mirror(
    drawRim([pectoral.outline, pelvic.outline]),
    drawFin(pelvic),
    drawFin(pectoral),
    drawLayer('top'),
  ),
  drawFin(tail),
  clipTo([tail.outline], drawLayer('fins')),
  clipTo(
    [body.outline],
    drawSkin(body),
    drawLayer('skin'),
    drawScales(body, scales, 0.6),
    drawGlow(body.outline, body.lineColour, 12, 0.35),
    drawGlow(body.getContour([0.4, 0.4], 34, 300), WHITE, 16, 0.14),
  ),
  drawShape(body.outline, 'none', { stroke: body.lineColour, 'stroke-width': 0.7 }),
  foldedDorsalFins.map((outline) =>
    drawShape(outline, '#b3a47a', { stroke: body.lineColour, 'stroke-width': 0.5, opacity: 0.8 }),
  ),
  mirror(
    drawLine(parseSpline('21,100 23,92 32,84 50,76'), body.lineColour, 1.5),
    drawCrease('26,100 28,93 36,86 52,79', 0.6),
    drawCrease('94,69 106,75 112,84 106,92', 0.9),
    drawCrease('60,90 78,90 102,93', 0.5),
    drawCrease('42,96 64,96 92,97', 0.4),
    drawCrease('56,81 70,76 84,73', 0.5),
    cheekSpines,
    drawEye({ at: [51, 88.5], radius: 4.4, iris: '#cdb25e' }, body.lineColour),
  ),
);
