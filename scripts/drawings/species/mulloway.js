import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '18,104 26,95 50,83 90,71 140,66 195,70 250,82 295,93 326,93',
  belly: '19,107 30,116 58,126 100,134 155,137 210,133 258,122 298,113 326,114',
  colours: ['#4c5a62', '#8b8f92', '#bfc2c2', '#dbdedd', '#f2f3f0'],
  finColour: '#7e766c',
  scaleSize: 5.2,
  gloss: 0.36,
  head: {
    endX: 102,
    eye: { at: [46, 94], radius: 4.8 },
    mouth: { corner: [52, 114], lip: 2.6, jawWidth: 6.5 },
  },
  dorsal: [
    { x: [112, 168], spines: 10, heights: [8, 28, 25, 16, 6], lean: [24, 54], notchDepth: 0.18 },
    { x: [172, 294], rays: 28, heights: [12, 17, 17, 16, 15, 10], lean: [40, 62] },
  ],
  anal: [
    {
      x: [248, 272],
      spines: 2,
      rays: 7,
      heights: [12, 28, 23, 13],
      lean: [32, 60],
      colour: '#a29c90',
    },
  ],
  tail: { shape: 'wedge', length: 58, span: 64, colour: '#655e57' },
  pectoral: { at: [103, 111], shape: 'pointed', length: 48, angle: 0, colour: '#a8a396' },
  pelvic: { x: 108, length: 38, colour: '#cdc8ba' },
  lateralLine: { levels: [0.3, 0.3, 0.42, 0.5, 0.5] },
  markings: [
    {
      type: 'stripes',
      x: [40, 300],
      levels: [0.2, 0.2],
      width: 13,
      colour: '#a5808f',
      opacity: 0.45,
      edge: 'wide',
    },
    {
      type: 'blotches',
      layer: 'top',
      at: '112,90 124,89 136,88 148,89 160,90 172,91 184,93 196,96 208,98 220,100 232,101 244,102 256,102 268,102 280,103 292,103 304,103',
      size: [1.9, 1.4],
      colour: '#ffffff',
    },
    {
      type: 'blotches',
      layer: 'top',
      at: '104,105',
      size: [3.4, 3],
      colour: '#1d2024',
      edge: 'slight',
    },
  ],
});
