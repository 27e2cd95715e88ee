import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '18,119 36,104 62,78 92,55 128,45 172,46 220,59 264,79 295,89 318,87',
  belly: '19,122 34,130 64,141 108,151 160,153 212,145 260,127 295,116 318,118',
  colours: ['#67695f', '#9b9c90', '#c5c4b8', '#dedbd0', '#f1eee5'],
  finColour: '#d8453c',
  scaleSize: 7.6,
  scaleContrast: 1.2,
  head: {
    isScaled: false,
    endX: 124,
    eye: { at: [82, 80], radius: 7.2, iris: '#e0a464' },
    mouth: { corner: [52, 125], lip: 4.6, jawWidth: 5.5, colour: '#e2604e' },
  },
  dorsal: [
    {
      x: [126, 276],
      spines: 10,
      rays: 9,
      heights: [14, 30, 25, 20, 19, 23, 22, 14],
      lean: [20, 42, 64],
    },
  ],
  anal: [
    {
      x: [220, 270],
      spines: 3,
      rays: 8,
      heights: [10, 21, 24, 21, 13],
      lean: [32, 62],
      colour: '#dc8574',
    },
  ],
  tail: { shape: 'notched', length: 62, span: 92, colour: '#a5685c' },
  pectoral: { at: [124, 117], shape: 'sickle', length: 76, angle: -2, colour: '#e5a08c' },
  pelvic: { x: 130, length: 46, colour: '#c58a7e' },
  markings: [
    {
      type: 'bars',
      x: [134, 300],
      levels: [0, 0.75],
      count: 8,
      width: 10,
      colour: '#3c3e3a',
      opacity: 0.36,
      edge: 'ragged',
    },
    {
      type: 'scaleMarks',
      x: [124, 310],
      levels: [0.08, 0.66],
      size: [0.32, 0.4],
      share: 0.7,
      colour: '#2f302d',
      opacity: 0.55,
    },
    {
      type: 'patch',
      outline: '24,118 50,96 72,70 92,66 106,80 90,94 62,108 40,122',
      colour: '#dc4530',
      opacity: 0.7,
      edge: 'wide',
    },
    {
      type: 'blotches',
      layer: 'top',
      at: '125,117',
      size: [4.5, 7.5],
      colour: '#dc2a22',
      edge: 'soft',
    },
  ],
});
