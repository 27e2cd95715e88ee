import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '18,103 30,92 58,78 102,67 155,63 210,68 262,83 300,96 324,97',
  belly: '18,106 30,115 58,127 104,137 158,140 212,135 262,121 300,109 324,108',
  colours: ['#27546a', '#5b8c98', '#bfd0d2', '#e4eaea', '#f7f8f7'],
  finColour: '#8b9a5c',
  scaleSize: 3.2,
  scaleContrast: 0.3,
  gloss: 0.3,
  head: {
    endX: 96,
    eye: { at: [50, 95], radius: 4.8, iris: '#dfd08a' },
    mouth: { corner: [47, 111], lip: 2.6, jawWidth: 6 },
  },
  dorsal: [
    { x: [122, 152], spines: 6, heights: [5, 10, 9, 4], lean: [34, 58], colour: '#51767a' },
    {
      x: [158, 300],
      rays: 33,
      heights: [27, 17, 9, 8, 7, 7, 8],
      lean: [42, 58],
      edgeColour: '#d9c33c',
      edgeWidth: 3,
    },
  ],
  anal: [
    { x: [216, 300], rays: 21, heights: [22, 13, 8, 7, 8], lean: [42, 58], colour: '#d6cb70' },
  ],
  tail: { shape: 'scissor', length: 58, span: 102, colour: '#ecc51f' },
  pectoral: { at: [97, 109], shape: 'pointed', length: 38, angle: -2, colour: '#d0cb82' },
  pelvic: { x: 104, length: 34, colour: '#e9d65c' },
  lateralLine: { levels: [0.3, 0.27, 0.38, 0.5, 0.5], opacity: 0.3 },
  markings: [
    {
      type: 'stripes',
      x: [20, 324],
      levels: [0.44, 0.44],
      width: 6.5,
      colour: '#cfae2a',
      opacity: 0.85,
      edge: 'soft',
    },
  ],
});
