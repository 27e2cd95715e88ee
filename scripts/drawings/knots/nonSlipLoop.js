import { createHook } from './library/hardware';
import { createCoil, transformPath } from './library/paths';

// Main line: through four wraps. Overhand knot: OUO, four crossings with the tag around its arch
// (OOUU), then UOU, which leaves it at the back. Eye: OU. Tag: in from the back and out at the
// front (UO), four wraps, then in from the front and out at the back (OU).
const TOPOLOGY = {
  crossings: `${'UO'.repeat(4)} OUO OOUU UOU OU UO ${'UO'.repeat(4)} OU`,
  determinant: 19,
};

const OVERHAND = `162,126,1 186,120 206,132,-1 230,144 254,126,1 258,96,1 244,62,1 206,48
  170,62,-1 156,96,-1 162,126,-1 182,144 #start 206,132,1 228,120 254,126,-1`;
const RETURN = '258,98,-1 206,96 156,98,1';
const TUCK = '168,64,1 #tag 206,74 244,64,-1';
const WRAPS = { turnCount: 4, startSide: 'top', firstPass: 'under', trim: [2, 2] };

const loose = {
  ...TOPOLOGY,
  hardware: createHook({ x: 322, y: 110, eyeRadius: 15, shankLength: 50, gape: 42 }),
  strands: [
    {
      width: 7,
      path: `-10,126 130,126 ${OVERHAND} 280,126 #overhand 308,119,1 323,110 308,101,-1 284,99,-1
        ${RETURN} 141,102,1 #through ${createCoil({ ...WRAPS, startX: 134, endX: 28, y: 126, radius: 17 })}
        30,100 #wraps 50,64 104,50 ${TUCK} 276,44,-1 #tip`,
    },
  ],
};

const tighten = (path) =>
  transformPath(path, { scaleX: 0.4, scaleY: 0.46, shiftX: -22, shiftY: -8 });
const tight = {
  ...TOPOLOGY,
  hardware: createHook({ x: 300, y: 96 }),
  strands: [
    {
      width: 9,
      path: `-10,104 140,104 ${tighten(OVERHAND)} 240,116 284,106,1 298,96 284,86,-1 240,78
        ${tighten(RETURN)} ${createCoil({ ...WRAPS, startX: 148, endX: 108, y: 104, radius: 11 })}
        108,88 118,81 142,78 ${tighten(TUCK)} 206,62,-1`,
    },
  ],
};

export default [
  {
    layout: loose,
    end: 'overhand',
    highlight: ['start'],
    arrows: ['291,124 308,119,1 323,110 308,101,-1 286,99,-1'],
    zoom: { x: 258, y: 100, scale: 1.38 },
  },
  {
    layout: loose,
    end: 'through',
    highlight: ['overhand'],
    arrows: ['134,106,-2 124,142,-2 112,146 106,108,2'],
    zoom: { x: 244, y: 100, scale: 1.26 },
  },
  { layout: loose, end: 'wraps', highlight: ['through'], arrowEnd: 'tip' },
  { layout: loose, highlight: ['wraps'], arrows: ['288,36 310,22'] },
  {
    layout: tight,
    highlight: ['tag'],
    arrows: ['100,66 70,66'],
    zoom: { x: 226, y: 100, scale: 1.18 },
  },
];
