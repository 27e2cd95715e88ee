import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '25,111 40,104 60,93 80,70 108,48 148,40 196,47 244,66 286,84 318,84',
  belly: '19,111 27,123 54,140 98,156 150,162 204,155 252,137 288,122 318,123',
  colours: ['#5b5a28', '#9a8c32', '#cfb140', '#e9cb58', '#f5e498'],
  finColour: '#8b7a38',
  scaleSize: 5,
  gloss: 0.2,
  head: {
    endX: 122,
    eye: { at: [52, 106], radius: 4.6, iris: '#dcc878' },
    mouth: { corner: [54, 126], lip: 3.2, jawWidth: 7 },
  },
  dorsal: [
    { x: [134, 210], spines: 10, heights: [8, 22, 26, 21, 15], lean: [20, 48], notchDepth: 0.36 },
    { x: [214, 272], rays: 12, heights: [20, 30, 31, 26, 12], lean: [38, 70] },
  ],
  anal: [
    {
      x: [222, 268],
      spines: 3,
      rays: 8,
      heights: [11, 26, 33, 28, 13],
      lean: [30, 68],
      colour: '#c59a3a',
    },
  ],
  tail: { shape: 'rounded', length: 60, span: 76 },
  pectoral: { at: [120, 124], shape: 'rounded', length: 42, angle: -14, colour: '#d4b24a' },
  pelvic: { x: 126, length: 50, colour: '#e0b040' },
});
