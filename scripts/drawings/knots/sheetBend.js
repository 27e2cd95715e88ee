import { transformPath } from './library/paths';

// Up through the bight and out over its short leg (U, over the later tuck, O), behind both legs,
// then over the long leg, under itself and over the short leg. Both ends finish on one side.
const CROSSINGS = 'UOO UU OUO';

const BIGHT = '130,122 215,142 266,134 286,100 266,66 215,58 130,78';
const HITCH = `286,100,-1 #start 262,100,-1 226,95,2.5 192,74,2 166,48,1 #through 138,42 122,76,-1
  122,122,-1 136,160 #behind 168,162 194,136,1 222,96,0.8 #tag 238,60,1`;

const thickRope = { colour: 'green', isRope: true };

const loose = {
  crossings: CROSSINGS,
  strands: [
    { path: `410,100 330,100,-1 ${HITCH} 248,26,1 #tip`, width: 13, isRope: true },
    { ...thickRope, path: `-10,120 70,120 ${BIGHT} 60,80`, width: 18 },
  ],
};

const TIGHTENING = { scaleX: 0.72, scaleY: 0.64 };
const tight = {
  crossings: CROSSINGS,
  strands: [
    {
      path: `410,100 300,100,-1 ${transformPath(HITCH, TIGHTENING)} 238,32,1`,
      width: 18,
      isRope: true,
    },
    {
      ...thickRope,
      path: `-10,113 100,113 ${transformPath(BIGHT, TIGHTENING)} 80,87`,
      width: 23,
    },
  ],
};

export default [
  { layout: loose, end: 'through', highlight: ['start'], arrowEnd: 'behind' },
  { layout: loose, end: 'behind', highlight: ['through'], arrowEnd: 'tip' },
  { layout: loose, highlight: ['behind'], arrows: ['272,48 280,22'] },
  { layout: tight, highlight: ['tag'], arrows: ['85,146 40,146', '315,130 360,130'] },
];
