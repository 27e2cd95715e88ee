import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '18,101 24,93 48,83 92,73 150,68 210,73 262,84 298,90 322,89',
  belly: '19,103 26,111 50,122 94,132 152,137 210,132 260,121 298,114 322,115',
  colours: ['#45585a', '#84979a', '#c3cdce', '#e0e5e5', '#f5f7f6'],
  finColour: '#7c8a8b',
  scaleSize: 9,
  scaleContrast: 1.3,
  gloss: 0.34,
  head: {
    endX: 86,
    eye: { at: [41, 97], radius: 5.6, ringColour: '#d5dcc8' },
    mouth: { corner: [31, 107], lip: 2 },
  },
  dorsal: [
    { x: [156, 180], spines: 4, heights: [30, 27, 14], lean: [22, 58], notchDepth: 0.2 },
    { x: [236, 264], rays: 9, heights: [27, 20, 12, 13], lean: [34, 62] },
  ],
  anal: [{ x: [230, 262], rays: 10, heights: [27, 21, 13, 13], lean: [36, 62], colour: '#c2c6b4' }],
  tail: { shape: 'forked', length: 62, span: 86, edgeColour: '#3a4648', edgeWidth: 3 },
  pectoral: { at: [88, 97], shape: 'pointed', length: 44, angle: -8, colour: '#8e9b9b' },
  pelvic: { x: 122, length: 32, colour: '#dedfce' },
  lateralLine: { opacity: 0 },
  markings: [
    {
      type: 'stripes',
      x: [88, 316],
      levels: [0.16, 0.64],
      count: 6,
      width: 2,
      colour: '#43545a',
      opacity: 0.4,
      edge: 'slight',
    },
    {
      type: 'blotches',
      layer: 'top',
      at: '89,95',
      size: [3, 4],
      colour: '#2b3f86',
      opacity: 0.9,
      edge: 'slight',
    },
  ],
});
