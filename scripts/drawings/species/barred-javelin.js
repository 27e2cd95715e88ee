import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,112 34,98 56,76 86,57 126,47 175,50 225,64 270,84 296,89 320,87',
  belly: '23,114 36,123 64,135 106,145 158,148 210,142 256,127 294,116 320,118',
  colours: ['#727f6c', '#b1b79f', '#d8dbcd', '#e8eae2', '#f6f7f2'],
  finColour: '#b3b496',
  scaleSize: 7.5,
  gloss: 0.36,
  head: { endX: 118, eye: { at: [67, 86], radius: 7 }, mouth: { corner: [46, 117], lip: 3 } },
  dorsal: [
    { x: [120, 212], spines: 12, heights: [10, 40, 33, 21, 12], lean: [14, 48], notchDepth: 0.34 },
    { x: [216, 278], rays: 14, heights: [17, 21, 20, 18, 11], lean: [38, 64] },
  ],
  anal: [
    {
      x: [226, 262],
      spines: 3,
      rays: 7,
      heights: [16, 38, 27, 20, 12],
      lean: [34, 58],
      colour: '#e0d17e',
    },
  ],
  tail: { shape: 'concave', length: 58, span: 82, colour: '#9fa183' },
  pectoral: { at: [118, 114], shape: 'sickle', length: 80, angle: -2, colour: '#ddd7a2' },
  pelvic: { x: 124, length: 44, colour: '#e8d780' },
  markings: [
    ...[128, 149, 170, 191, 212, 233, 254, 275].map((x) => ({
      type: 'spots',
      x: [x - 3.5, x + 3.5],
      levels: [0.06, 0.55],
      count: 13,
      radius: [1.4, 2],
      gap: 1.2,
      colour: '#41483a',
      opacity: 0.7,
    })),
    {
      type: 'spots',
      layer: 'fins',
      x: [132, 216],
      y: [36, 46],
      count: 16,
      radius: [1.2, 1.7],
      gap: 3,
      colour: '#41483a',
      opacity: 0.55,
    },
    {
      type: 'blotches',
      at: '102,104',
      size: [11, 18],
      colour: '#e6cf62',
      opacity: 0.5,
      edge: 'wide',
    },
  ],
});
