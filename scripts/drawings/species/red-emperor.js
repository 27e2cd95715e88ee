import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '22,114 34,98 54,72 80,48 116,35 160,36 210,52 258,78 292,89 318,87',
  belly: '22,117 34,128 64,143 108,155 160,158 212,149 260,127 292,116 318,118',
  colours: ['#d9675f', '#ec9a8e', '#f4bdb0', '#f7d6cb', '#faebe3'],
  finColour: '#dc5f55',
  scaleSize: 6.5,
  gloss: 0.2,
  head: {
    endX: 124,
    eye: { at: [74, 79], radius: 6.4, iris: '#e2543c' },
    mouth: { corner: [58, 123], lip: 4, teeth: { count: 3, length: 2.2 } },
  },
  dorsal: [
    { x: [120, 212], spines: 11, heights: [11, 29, 28, 22, 17], lean: [18, 44] },
    {
      x: [215, 280],
      rays: 16,
      heights: [19, 27, 48, 25, 11],
      lean: [40, 68],
      edgeColour: '#9c2226',
    },
  ],
  anal: [
    {
      x: [220, 272],
      spines: 3,
      rays: 10,
      heights: [10, 26, 50, 24, 11],
      lean: [30, 64],
      colour: '#c03a38',
    },
  ],
  tail: { shape: 'notched', length: 62, span: 92 },
  pectoral: { at: [123, 118], shape: 'sickle', length: 80, angle: 0, colour: '#ee8f80' },
  pelvic: { x: 128, length: 48, colour: '#b02e30' },
  markings: [
    {
      type: 'patch',
      outline: '18,112 48,74 84,42 112,32 100,56 78,88 52,114 30,124',
      colour: '#b3232a',
      opacity: 0.8,
      edge: 'soft',
    },
    {
      type: 'patch',
      layer: 'fins',
      outline:
        '146,8 166,6 186,14 178,60 168,110 166,162 166,162 132,160 132,160 136,110 144,58 146,8',
      colour: '#b3232a',
      opacity: 0.64,
      edge: 'soft',
    },
    {
      type: 'patch',
      layer: 'fins',
      outline:
        '222,16 256,20 272,74 304,98 350,116 386,150 386,150 346,146 300,118 252,92 230,60 222,16',
      colour: '#b3232a',
      opacity: 0.64,
      edge: 'soft',
    },
    {
      type: 'blotches',
      layer: 'fins',
      at: '374,58',
      size: [16, 10],
      colour: '#a21e25',
      opacity: 0.7,
      edge: 'soft',
    },
  ],
});
