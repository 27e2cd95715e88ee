import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,112 30,98 44,76 58,56 78,44 112,38 160,42 215,59 265,82 296,91 318,90',
  belly: '23,114 34,124 62,139 105,152 155,155 210,145 262,123 295,114 318,116',
  colours: ['#b9545a', '#dc8582', '#eeb3aa', '#f3d9d3', '#f8f1ee'],
  finColour: '#dd8a86',
  scaleSize: 7.5,
  head: {
    endX: 112,
    eye: { at: [70, 80], radius: 7.5, iris: '#e7bd7e' },
    mouth: { corner: [50, 119], lip: 3.6, teeth: { count: 3, length: 2 } },
  },
  dorsal: [
    {
      x: [112, 276],
      spines: 12,
      rays: 10,
      heights: [12, 31, 30, 24, 19, 19, 19, 15],
      lean: [18, 42, 62],
    },
  ],
  anal: [
    {
      x: [218, 272],
      spines: 3,
      rays: 8,
      heights: [11, 21, 19, 17, 14],
      lean: [35, 62],
      colour: '#ecc3c0',
      edgeColour: '#cfe6f7',
    },
  ],
  tail: {
    shape: 'forked',
    length: 68,
    span: 102,
    colour: '#cf7472',
    edgeColour: '#6e343a',
    edgeWidth: 4,
  },
  pectoral: { at: [113, 114], shape: 'sickle', length: 86, angle: -4, colour: '#e79a92' },
  pelvic: { x: 120, length: 46, colour: '#f0d2cf' },
  markings: [
    {
      type: 'spots',
      layer: 'fins',
      x: [108, 295],
      levels: [0.08, 0.52],
      count: 58,
      radius: [1.2, 1.9],
      gap: 7,
      colour: '#6fdcff',
      ringColour: '#3f9fd6',
    },
    { type: 'lines', paths: ['60,73 67,69 77,71'], width: 1.4, colour: '#86d4f5', edge: 'slight' },
  ],
});
