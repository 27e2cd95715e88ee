import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '18,102 32,90 62,74 108,61 158,58 210,66 260,84 300,97 326,98',
  belly: '18,104 32,116 62,131 108,143 158,146 210,138 260,120 300,108 326,106',
  colours: ['#1c4658', '#5794a2', '#bccfd3', '#dfe6e8', '#f4f6f6'],
  finColour: '#364a5a',
  gloss: 0.3,
  head: {
    endX: 102,
    eye: { at: [47, 96], radius: 4.8, iris: '#ced6d6' },
    mouth: { corner: [50, 111], lip: 1.8, jawWidth: 4.5 },
  },
  dorsal: [
    { x: [110, 194], spines: 15, heights: [36, 25, 10, 6, 4, 3], lean: [24, 58], notchDepth: 0.16 },
    { x: [202, 226], rays: 12, heights: [20, 13, 6, 4], lean: [40, 54] },
  ],
  anal: [{ x: [214, 236], rays: 12, heights: [19, 12, 6, 4], lean: [40, 54], colour: '#b4c0c6' }],
  finlets: { x: [238, 306], count: 8, lowerColour: '#9aa9b2' },
  tail: { shape: 'crescent', length: 44, span: 104 },
  pectoral: { at: [103, 100], shape: 'sickle', length: 42, angle: 0, opacity: 1 },
  pelvic: { x: 108, length: 24, colour: '#66778a' },
  lateralLine: { opacity: 0.15 },
  markings: [
    {
      type: 'blotches',
      at: '78,72',
      size: [62, 20],
      colour: '#172f48',
      opacity: 0.75,
      edge: 'wide',
    },
    {
      type: 'bars',
      x: [140, 278],
      levels: [0.4, 0.03],
      count: 14,
      width: 3,
      slant: 30,
      waviness: 2.4,
      colour: '#0f1d2b',
      opacity: 0.9,
    },
    {
      type: 'blotches',
      at: '112,120 123,126 134,121 120,116',
      size: [2.6, 2.4],
      colour: '#1d2833',
      opacity: 0.85,
      edge: 'slight',
    },
    { type: 'lines', layer: 'top', paths: ['306,102 328,102'], width: 2.4, colour: '#17202e' },
  ],
});
