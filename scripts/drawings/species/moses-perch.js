import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,108 38,97 64,78 98,60 140,52 190,55 240,69 284,86 318,86',
  belly: '21,111 32,120 60,132 102,143 152,146 206,140 254,127 290,117 318,118',
  colours: ['#85694f', '#bb9781', '#dfbfb0', '#eddcd2', '#f8f1ea'],
  finColour: '#a9755c',
  scaleSize: 6.6,
  head: {
    endX: 120,
    eye: { at: [66, 91], radius: 7.2, iris: '#dfb260' },
    mouth: { corner: [58, 117], lip: 3.2, jawWidth: 6.5, teeth: { count: 3, length: 3.2 } },
  },
  dorsal: [
    { x: [124, 206], spines: 10, heights: [9, 25, 24, 19, 14], lean: [22, 46] },
    { x: [210, 274], rays: 14, heights: [16, 20, 21, 20, 10], lean: [42, 68] },
  ],
  anal: [
    {
      x: [224, 266],
      spines: 3,
      rays: 8,
      heights: [10, 25, 27, 20, 11],
      lean: [30, 64],
      colour: '#efc638',
    },
  ],
  tail: { shape: 'concave', length: 60, span: 82, colour: '#9e6450' },
  pectoral: { at: [119, 114], shape: 'pointed', length: 64, angle: -2, colour: '#efc94e' },
  pelvic: { x: 126, length: 40, colour: '#f3cb3a' },
  markings: [
    {
      type: 'blotches',
      layer: 'fins',
      at: '230,79',
      size: [14, 10.5],
      colour: '#211a1b',
      opacity: 0.92,
      edge: 'soft',
    },
  ],
});
