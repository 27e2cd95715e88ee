import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '24,102 28,93 48,79 86,63 130,52 165,51 210,65 255,86 282,95 298,95',
  belly: '25,105 31,113 54,127 94,142 140,152 172,152 214,138 256,118 282,109 298,109',
  colours: ['#4b7690', '#9db9c6', '#d5e0e4', '#e9eff0', '#f8fafa'],
  finColour: '#5b7486',
  gloss: 0.4,
  head: {
    endX: 84,
    eye: { at: [46, 95], radius: 6, iris: '#dde2dc' },
    mouth: { corner: [42, 109], lip: 2.2 },
  },
  dorsal: [
    { x: [112, 146], spines: 6, heights: [4, 6, 7], lean: [40, 50], notchDepth: 0.85 },
    {
      x: [154, 276],
      rays: 32,
      heights: [72, 30, 11, 8, 7, 7, 7, 7, 7],
      lean: [56, 54],
      tipColour: '#1f2c3a',
    },
  ],
  anal: [
    {
      x: [162, 276],
      rays: 30,
      heights: [76, 30, 11, 8, 7, 7, 7, 7, 7],
      lean: [58, 54],
      colour: '#7d93a2',
      tipColour: '#1f2c3a',
    },
  ],
  tail: { shape: 'swallow', length: 92, span: 124, colour: '#465d70' },
  pectoral: { at: [85, 107], shape: 'pointed', length: 40, angle: -6, colour: '#c3d0d4' },
  pelvic: { x: 98, length: 18, colour: '#e8eeee' },
  lateralLine: { levels: [0.38, 0.4, 0.46, 0.5, 0.5] },
  markings: [
    {
      type: 'blotches',
      at: '98,89 120,89 146,91 172,94 198,97 224,99',
      size: [3.8, 5],
      colour: '#263544',
      opacity: 0.85,
      edge: 'slight',
    },
  ],
});
