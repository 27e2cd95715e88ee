import { createPost } from './library/hardware';
import { transformPath } from './library/paths';

// First turn: under the diagonal, in front of the post, behind it. Diagonal: over the first turn,
// the post and the end. Then behind the post, in front of it, and under the diagonal.
const CROSSINGS = 'UOU OOO UOU';

const TURNS = `120,118,1 #start 200,129,1 242,139,1 254,151 242,161,-1 200,166,-1 156,169,-1
  142,163 #firstTurn 156,146,2 200,106,3 244,66,2 #diagonal 254,52 242,43,-1 200,40,-1 156,43,-1
  143,54 #secondTurn 158,67,1 #tag 200,80,1 246,90,1`;

const hardware = createPost({ x: 200, radius: 40 });

const loose = {
  crossings: CROSSINGS,
  hardware,
  strands: [{ path: `-10,112 60,113,1 ${TURNS} 320,102,1 #tip`, width: 14, isRope: true }],
};

const tightTurns = transformPath(TURNS, { scaleX: 0.87, scaleY: 0.5, shiftY: 4 });
const tight = {
  crossings: CROSSINGS,
  hardware,
  strands: [{ path: `-10,112 90,112,1 ${tightTurns} 330,102,1`, width: 18, isRope: true }],
};

export default [
  { layout: loose, end: 'firstTurn', highlight: ['start'], arrowEnd: 'diagonal' },
  { layout: loose, end: 'secondTurn', highlight: ['firstTurn'], arrowEnd: 'tip' },
  { layout: loose, highlight: ['secondTurn'], arrows: ['336,104 366,108'] },
  { layout: tight, highlight: ['tag'], arrows: ['95,84 50,84', '295,74 340,74'] },
];
