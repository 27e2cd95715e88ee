import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '24,104 38,98 58,91 80,77 108,62 142,56 190,60 240,73 282,85 318,85',
  belly: '19,105 27,114 52,127 92,139 145,145 200,142 248,129 286,117 318,118',
  colours: ['#4d5f52', '#8b9a86', '#c5cdc0', '#e2e6df', '#f3f4ee'],
  finColour: '#6c6d5c',
  scaleSize: 9.5,
  scaleContrast: 1.3,
  gloss: 0.36,
  head: {
    endX: 118,
    eye: { at: [48, 101], radius: 4.4, iris: '#e5703c' },
    mouth: { corner: [62, 120], lip: 2.6, jawWidth: 8 },
  },
  dorsal: [
    { x: [138, 198], spines: 8, heights: [9, 37, 31, 20, 8], lean: [16, 52] },
    { x: [204, 266], spines: 1, rays: 12, heights: [15, 26, 28, 26, 14], lean: [28, 70] },
  ],
  anal: [{ x: [226, 264], spines: 3, rays: 8, heights: [8, 22, 30, 27, 14], lean: [28, 68] }],
  tail: { shape: 'rounded', length: 62, span: 70, colour: '#5e5c4c' },
  pectoral: { at: [116, 121], shape: 'rounded', length: 36, angle: -12, colour: '#b4b59c' },
  pelvic: { x: 124, length: 42, colour: '#c3c4b0' },
  lateralLine: { levels: [0.3, 0.31, 0.38, 0.48, 0.5], opacity: 0.55 },
});
