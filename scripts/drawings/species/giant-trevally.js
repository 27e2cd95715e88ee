import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,110 27,94 40,70 64,50 105,38 155,38 205,52 255,78 295,95 320,96',
  belly: '21,113 30,126 58,142 105,155 165,159 210,149 258,124 295,107 320,106',
  colours: ['#39474f', '#76868d', '#b3bfc3', '#d8dfe0', '#eef1f0'],
  finColour: '#454f56',
  scaleSize: 3.6,
  scaleContrast: 0.4,
  gloss: 0.36,
  head: {
    endX: 108,
    eye: { at: [57, 82], radius: 6.4, iris: '#c9c7ae' },
    mouth: { corner: [60, 120], lip: 3, jawWidth: 8 },
  },
  dorsal: [
    { x: [128, 168], spines: 7, heights: [9, 21, 16, 5], lean: [28, 58] },
    { x: [176, 294], rays: 28, heights: [48, 20, 10, 8, 7, 7, 7, 7], lean: [46, 52] },
  ],
  anal: [{ x: [194, 294], rays: 24, heights: [42, 18, 9, 8, 7, 7, 7], lean: [44, 52] }],
  tail: { shape: 'scissor', length: 62, span: 124 },
  pectoral: { at: [108, 108], shape: 'sickle', length: 102, angle: -4, colour: '#8d999c' },
  pelvic: { x: 114, length: 30, colour: '#a9b2b4' },
  lateralLine: { levels: [0.3, 0.23, 0.29, 0.48, 0.5, 0.5, 0.5], scutesFromX: 218 },
  markings: [
    {
      type: 'spots',
      x: [90, 270],
      levels: [0.08, 0.5],
      count: 70,
      radius: [0.4, 0.9],
      gap: 4,
      colour: '#1f282d',
      opacity: 0.7,
    },
  ],
});
