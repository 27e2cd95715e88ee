import { drawFish } from '../fish/drawFish';

export default drawFish({
  back: '18,118 36,102 60,76 90,53 128,42 172,43 220,57 264,78 295,89 318,87',
  belly: '19,121 34,130 64,142 108,153 160,156 212,147 260,128 295,116 318,118',
  colours: ['#867540', '#b9a35c', '#d6c68c', '#e7ddb8', '#f5f0dc'],
  finColour: '#c0a962',
  scaleSize: 8,
  scaleContrast: 1.2,
  gloss: 0.22,
  head: {
    isScaled: false,
    endX: 120,
    eye: { at: [80, 78], radius: 6.8, iris: '#e2c46a' },
    mouth: { corner: [48, 124], lip: 4.4, jawWidth: 5.2, colour: '#dcbb80' },
  },
  dorsal: [
    {
      x: [124, 276],
      spines: 10,
      rays: 9,
      heights: [12, 24, 23, 19, 18, 22, 21, 14],
      lean: [20, 42, 64],
      edgeColour: '#d0744c',
      edgeWidth: 3,
    },
  ],
  anal: [{ x: [220, 270], spines: 3, rays: 8, heights: [10, 21, 22, 19, 13], lean: [32, 62] }],
  tail: { shape: 'forked', length: 64, span: 94, colour: '#a98f58' },
  pectoral: { at: [120, 117], shape: 'sickle', length: 80, angle: -2, colour: '#dcc680' },
  pelvic: { x: 128, length: 46, colour: '#b5a878' },
  markings: [
    {
      type: 'scaleMarks',
      x: [118, 316],
      levels: [0.06, 0.68],
      size: [0.42, 0.42],
      share: 0.85,
      colour: '#62c8f5',
    },
    {
      type: 'lines',
      paths: ['71,82 56,94 40,108', '74,87 63,101 51,113', '80,89 75,103 66,117'],
      width: 2,
      colour: '#3fb0ee',
      edge: 'slight',
    },
  ],
});
