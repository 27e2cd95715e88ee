import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '20,110 20.5,92 23,72 34,59 62,55 110,59 170,67 230,79 285,93 320,98',
  belly: '21,113 28,123 52,133 96,138 155,136 220,127 282,113 320,108',
  colours: ['#12707e', '#2fa574', '#a6cc40', '#eddb38', '#f7ee9a'],
  finColour: '#d5c93a',
  gloss: 0.24,
  head: {
    endX: 84,
    eye: { at: [43, 103], radius: 4.6, iris: '#dfd47a' },
    mouth: { corner: [45, 118], lip: 2.2, jawWidth: 4.5 },
  },
  dorsal: [
    {
      x: [40, 308],
      rays: 56,
      heights: [13, 28, 28, 24, 21, 18, 16, 14, 14],
      lean: [22, 44, 56],
      colour: '#1d63a8',
    },
  ],
  anal: [{ x: [182, 308], rays: 26, heights: [22, 13, 11, 10, 10, 11], lean: [38, 58] }],
  tail: { shape: 'swallow', length: 72, span: 108, colour: '#bfc23c' },
  pectoral: { at: [85, 110], shape: 'sickle', length: 48, angle: -6, colour: '#3f9cb4' },
  pelvic: { x: 86, length: 44, angle: 30, colour: '#8fae42' },
  lateralLine: { levels: [0.48, 0.36, 0.52, 0.52, 0.5, 0.5, 0.5, 0.5], opacity: 0.3 },
  markings: [
    {
      type: 'spots',
      x: [56, 308],
      levels: [0.1, 0.85],
      count: 110,
      radius: [0.8, 1.6],
      gap: 5,
      colour: '#1678cc',
      opacity: 0.9,
    },
  ],
});
