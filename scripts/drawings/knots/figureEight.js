import { transformPath } from './library/paths';

// The crossings alternate, and the determinant is that of the knot 4₁.
const TOPOLOGY = { crossings: 'OUOU OUOU', determinant: 5 };

const BODY = `92,100,1 138,96 178,70,-1 230,40 #start 282,54 304,100,1 284,148 246,156 212,126,-1
  178,70,1 140,42,1 #loop 104,56 92,100,-1 110,146 #behind 160,158 212,126,1 258,103 #tag 304,100,-1`;

const loose = {
  ...TOPOLOGY,
  strands: [{ path: `-10,100 50,100,1 ${BODY} 356,100,-1 #tip`, width: 16, isRope: true }],
};

const tightBody = transformPath(BODY, { scaleX: 0.62, scaleY: 0.58 });
const tight = {
  ...TOPOLOGY,
  strands: [{ path: `-10,100 90,100,1 ${tightBody} 345,100,-1`, width: 24, isRope: true }],
};

export default [
  { layout: loose, end: 'loop', highlight: ['start'], arrowEnd: 'behind' },
  { layout: loose, end: 'behind', highlight: ['loop'], arrowEnd: 'tip' },
  { layout: loose, highlight: ['behind'], arrows: ['328,72 372,72'] },
  { layout: tight, highlight: ['tag'], arrows: ['85,66 40,66', '305,66 350,66'] },
];
