import { createHook } from './library/hardware';
import { createCoil } from './library/paths';

// Main line: through five wraps, then the eye. Small loop: over and under the tag. Five wraps.
// Big loop: over the tag. Tag: through the small loop (UO), then through the big loop (U).
const TOPOLOGY = { crossings: `${'OU'.repeat(5)} OU OU ${'OU'.repeat(5)} O UO U`, determinant: 23 };

const WRAPS = { turnCount: 5, startSide: 'bottom', firstPass: 'over', trim: [2, 2] };

const loose = {
  ...TOPOLOGY,
  hardware: createHook({ x: 300, y: 80 }),
  strands: [
    {
      width: 7,
      path: `-10,80 170,80 200,74 234,61 264,63,1 286,70,1 #start 301,80 286,91,-1 270,99,-1
        254,104,1 226,107,-1 #eye 200,103
        ${createCoil({ ...WRAPS, startX: 192, endX: 48, y: 80, radius: 17 })} 50,108 #wraps
        68,138 120,152 190,153,1 238,138,1 257,104,-1 254,84,-1 #return 240,78 229,90,1 221,118,1
        #smallLoop 209,136,-1 192,154,-1 166,178,-1`,
    },
  ],
};

const tight = {
  ...TOPOLOGY,
  hardware: createHook({ x: 262, y: 86, eyeRadius: 19, shankLength: 88, gape: 62, wireWidth: 7 }),
  strands: [
    {
      width: 10,
      path: `-10,86 190,86 206,84 224,75,1 244,76,1 259,86 246,97,-1 233,101,1 216,102,-1 206,101
        ${createCoil({ ...WRAPS, startX: 202, endX: 148, y: 86, radius: 12 })} 148,104 160,112
        190,114,1 212,115,2 228,112,-1 233,100,-2 227,88,-1 #tag 218,91,1 214,102,1 208,115,-1 200,134,-1`,
    },
  ],
};

export default [
  {
    layout: loose,
    end: 'eye',
    highlight: ['start'],
    arrows: ['214,107 194,98,2 182,62,2 172,62,-2 164,104,-2'],
    zoom: { x: 262, y: 92, scale: 1.45 },
  },
  { layout: loose, end: 'wraps', highlight: ['eye'], arrowEnd: 'return' },
  {
    layout: loose,
    end: 'smallLoop',
    highlight: ['wraps'],
    arrows: ['214,130,-1 192,154,-1 172,173'],
  },
  { layout: loose, highlight: ['smallLoop'], arrows: ['154,168 136,184'] },
  {
    layout: tight,
    highlight: ['tag'],
    arrows: ['148,62 118,62'],
    zoom: { x: 250, y: 104, scale: 1.35 },
  },
];
