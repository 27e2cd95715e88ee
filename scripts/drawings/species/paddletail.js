import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,119 38,107 58,88 78,62 108,43 150,39 200,52 248,75 286,91 310,90',
  belly: '22,122 34,131 62,143 104,154 154,156 204,148 250,130 286,116 310,117',
  colours: ['#8c4048', '#c2605e', '#dc8a80', '#e9aea2', '#f3d0c4'],
  finColour: '#7e2c36',
  scaleSize: 6,
  gloss: 0.22,
  head: {
    endX: 120,
    eye: { at: [76, 88], radius: 7, iris: '#f0b02c' },
    mouth: { corner: [52, 126], lip: 3.6, colour: '#e49a70' },
  },
  dorsal: [
    { x: [120, 204], spines: 10, heights: [9, 22, 21, 17, 14], lean: [20, 46], colour: '#a8474c' },
    {
      x: [208, 272],
      rays: 14,
      heights: [16, 19, 23, 24, 11],
      lean: [44, 66],
      edgeColour: '#f6e6e2',
      edgeWidth: 2,
    },
  ],
  anal: [
    {
      x: [218, 264],
      spines: 3,
      rays: 8,
      heights: [10, 25, 31, 23, 12],
      lean: [30, 64],
      edgeColour: '#f6e6e2',
      edgeWidth: 2,
    },
  ],
  tail: {
    shape: 'paddle',
    length: 72,
    span: 112,
    upperLobeScale: 1.12,
    colour: '#69242f',
    edgeColour: '#f6e6e2',
    edgeWidth: 2,
  },
  pectoral: { at: [120, 120], shape: 'sickle', length: 80, angle: -2, colour: '#dd7a58' },
  pelvic: { x: 126, length: 44, colour: '#a63c42' },
  markings: [
    {
      type: 'bars',
      x: [116, 262],
      levels: [0.82, 0.08],
      count: 19,
      width: 1.6,
      slant: 52,
      colour: '#8a3540',
      opacity: 0.32,
    },
    {
      type: 'blotches',
      at: '104,112 120,120',
      size: [8, 11],
      colour: '#f2a92c',
      opacity: 0.7,
      edge: 'wide',
    },
  ],
});
