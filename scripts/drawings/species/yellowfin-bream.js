import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,110 34,97 54,76 82,54 122,40 168,41 218,57 264,80 295,89 318,87',
  belly: '23,112 35,122 62,137 105,152 158,158 212,148 262,125 295,115 318,117',
  colours: ['#5c6656', '#9ba28c', '#cdd0c1', '#e3e5dc', '#f5f5ef'],
  finColour: '#959883',
  scaleSize: 8,
  scaleContrast: 1.2,
  head: { endX: 106, eye: { at: [63, 88], radius: 7.2 }, mouth: { corner: [47, 116], lip: 3.4 } },
  dorsal: [
    {
      x: [112, 274],
      spines: 11,
      rays: 12,
      heights: [11, 29, 28, 21, 18, 20, 20, 14],
      lean: [18, 40, 64],
      edgeColour: '#42483e',
      edgeWidth: 3,
    },
  ],
  anal: [
    {
      x: [216, 268],
      spines: 3,
      rays: 8,
      heights: [13, 31, 24, 19, 13],
      lean: [32, 62],
      colour: '#edc835',
    },
  ],
  tail: {
    shape: 'forked',
    length: 64,
    span: 94,
    colour: '#b0a970',
    edgeColour: '#2f322c',
    edgeWidth: 5,
  },
  pectoral: { at: [108, 114], shape: 'sickle', length: 84, angle: -3, colour: '#d6cc8a' },
  pelvic: { x: 118, length: 46, colour: '#f3cb2c' },
  lateralLine: { opacity: 0.6 },
  markings: [
    {
      type: 'blotches',
      layer: 'top',
      at: '109,108',
      size: [2.8, 2.6],
      colour: '#1c1e1b',
      edge: 'slight',
    },
  ],
});
