import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '18,102 32,95 62,87 108,78 160,74 215,77 265,87 302,95 324,94',
  belly: '14,104 24,112 56,122 106,130 162,132 216,128 266,118 302,110 324,111',
  colours: ['#2e2722', '#4b3d32', '#6d5d4c', '#d6d0c2', '#f3f0e8'],
  finColour: '#3e352e',
  gloss: 0.18,
  head: {
    endX: 92,
    eye: { at: [46, 99], radius: 3.6, iris: '#c0b48e' },
    mouth: { corner: [44, 110], lip: 2.4, jawWidth: 4.6 },
  },
  dorsal: [
    { x: [100, 150], spines: 8, heights: [4, 6, 5], lean: [40, 50], notchDepth: 0.9 },
    { x: [160, 298], rays: 32, heights: [33, 24, 13, 10, 9, 8, 8], lean: [42, 60] },
  ],
  anal: [
    { x: [196, 296], rays: 25, heights: [25, 17, 10, 8, 8, 8], lean: [42, 60], colour: '#6c6358' },
  ],
  tail: { shape: 'forked', length: 58, span: 92, upperLobeScale: 1.12 },
  pectoral: { at: [92, 112], shape: 'sickle', length: 62, angle: 12, opacity: 1 },
  pelvic: { x: 92, length: 24, angle: 44, colour: '#8b8377' },
  lateralLine: { opacity: 0.2 },
  markings: [
    {
      type: 'stripes',
      x: [60, 322],
      levels: [0.33, 0.33],
      width: 4,
      colour: '#ddd6c2',
      opacity: 0.7,
      edge: 'slight',
    },
    {
      type: 'stripes',
      x: [22, 324],
      levels: [0.48, 0.48],
      width: 10,
      colour: '#221d1a',
      opacity: 0.9,
      edge: 'slight',
    },
    {
      type: 'stripes',
      x: [92, 316],
      levels: [0.75, 0.75],
      width: 4,
      colour: '#5d5347',
      opacity: 0.55,
      edge: 'slight',
    },
  ],
});
