import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '16,102 34,93 64,81 110,72 165,69 215,73 270,87 308,96 328,96',
  belly: '15,104 34,113 66,124 114,132 170,135 218,130 270,115 308,106 328,106',
  colours: ['#2c6068', '#7ba7a6', '#cad8d7', '#e5ebea', '#f6f8f7'],
  finColour: '#5f757c',
  gloss: 0.36,
  head: {
    endX: 86,
    eye: { at: [50, 95], radius: 4.8, iris: '#d8dfdc' },
    mouth: { corner: [56, 109], lip: 1.6, jawWidth: 4.4, teeth: { count: 8, length: 1.8 } },
  },
  dorsal: [
    {
      x: [92, 122],
      spines: 6,
      heights: [19, 18, 15],
      lean: [28, 38],
      notchDepth: 0.2,
      colour: '#14171d',
    },
    {
      x: [126, 160],
      spines: 7,
      heights: [14, 12, 9],
      lean: [39, 48],
      notchDepth: 0.2,
      colour: '#fbfcfc',
    },
    { x: [164, 178], spines: 4, heights: [8, 4], lean: [49, 55], colour: '#14171d' },
    { x: [184, 218], rays: 15, heights: [31, 21, 9, 6], lean: [38, 55] },
  ],
  anal: [{ x: [192, 222], rays: 14, heights: [28, 18, 8, 5], lean: [38, 55], colour: '#eef1f1' }],
  finlets: { x: [226, 308], count: 9, lowerColour: '#e0e6e7' },
  tail: { shape: 'crescent', length: 54, span: 106, colour: '#52676f' },
  pectoral: { at: [87, 104], shape: 'sickle', length: 36, angle: -4 },
  pelvic: { x: 95, length: 13, colour: '#e5eaec' },
  lateralLine: { levels: [0.26, 0.29, 0.38, 0.52, 0.5] },
  markings: [
    {
      type: 'spots',
      x: [112, 292],
      levels: [0.38, 0.74],
      count: 23,
      radius: [3.4, 5],
      gap: 5,
      colour: '#59666c',
      opacity: 0.7,
      edge: 'slight',
    },
  ],
});
