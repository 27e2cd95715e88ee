import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '18,104 26,95 52,84 95,73 150,69 210,73 270,84 320,96 352,102',
  belly: '20,108 30,116 58,126 102,135 156,138 214,133 272,122 320,111 352,106',
  colours: ['#3a3826', '#57533a', '#757050', '#a89468', '#eaa678'],
  finColour: '#4f4b34',
  scaleSize: 16,
  scaleContrast: 2.2,
  gloss: 0.16,
  head: {
    endX: 84,
    eye: { at: [42, 98], radius: 2.6, iris: '#8a7a48' },
    mouth: { corner: [40, 111], lip: 2.6, jawWidth: 2.6 },
  },
  dorsal: [{ x: [196, 352], rays: 60, heights: [0, 10, 19, 24, 24, 20], lean: [54, 58, 76] }],
  anal: [{ x: [252, 352], rays: 40, heights: [0, 15, 22, 23, 20], lean: [54, 60, 76] }],
  tail: { shape: 'pointed', length: 36, span: 22 },
  pectoral: {
    at: [86, 119],
    shape: 'flipper',
    length: 62,
    angle: 14,
    rays: 15,
    colour: '#666040',
    opacity: 1,
  },
  pelvic: { x: 218, shape: 'flipper', length: 52, angle: 46, rays: 15, colour: '#666040' },
  lateralLine: { opacity: 0 },
  markings: [
    {
      type: 'spots',
      x: [180, 340],
      levels: [0.15, 0.7],
      count: 14,
      radius: [2, 4],
      gap: 6,
      colour: '#1f1e14',
      opacity: 0.55,
      edge: 'ragged',
    },
  ],
});
