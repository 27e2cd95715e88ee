import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,111 38,98 60,78 86,55 122,42 166,42 214,56 260,78 293,88 318,86',
  belly: '19,114 30,126 60,142 106,154 158,157 212,148 258,129 293,117 318,118',
  colours: ['#b62f33', '#dc5049', '#ec7e6d', '#f3ab9a', '#f9d8cc'],
  finColour: '#d4453f',
  scaleSize: 6.2,
  gloss: 0.24,
  head: {
    endX: 126,
    eye: { at: [72, 86], radius: 6.4, iris: '#e85b3c' },
    mouth: { corner: [68, 124], lip: 3.6, jawWidth: 9 },
  },
  dorsal: [
    { x: [124, 212], spines: 11, heights: [9, 23, 23, 20, 18], lean: [20, 46] },
    { x: [216, 278], rays: 14, heights: [20, 25, 30, 27, 12], lean: [42, 68] },
  ],
  anal: [{ x: [224, 268], spines: 3, rays: 9, heights: [10, 24, 33, 26, 12], lean: [30, 64] }],
  tail: { shape: 'square', length: 60, span: 84, edgeColour: '#6b2026', edgeWidth: 2 },
  pectoral: { at: [125, 119], shape: 'sickle', length: 80, angle: -1, colour: '#ee7f6c' },
  pelvic: { x: 130, length: 44, colour: '#e8695a' },
  markings: [
    {
      type: 'blotches',
      layer: 'fins',
      at: '301,90',
      size: [12, 12],
      colour: '#34161e',
      opacity: 0.85,
      edge: 'soft',
    },
    {
      type: 'blotches',
      layer: 'fins',
      at: '285,88',
      size: [4, 6],
      colour: '#fff1ee',
      opacity: 0.85,
      edge: 'soft',
    },
  ],
});
