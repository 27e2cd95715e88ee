import { createPost } from './library/hardware';
import { transformPath } from './library/paths';

// Standing part: through both hitches (UO UO). Round turn: OU OU. Each half hitch: under its own
// exit, over the standing part, behind it, then over its own entry. Without the post, two half
// hitches are a granny knot, whose determinant is 9.
const TOPOLOGY = { crossings: 'UOUO OUOU UOUO UOUO', determinant: 9 };

const ROUND_TURN = `285,78,1 #start 325,79,1 356,84,1 364,92 356,98,-1 325,101,-1 294,103,-1 286,110
  294,116,1 325,119,1 356,123,1 364,131 356,138,-1 325,141,-1 290,142,-1`;
const HITCHES = `258,142,-1 #roundTurn 212,126,-1 184,100,1 178,76,1 186,50 206,44 222,56,-1 226,78,-1
  224,100,-0.5 212,126,1 186,150,1 #firstHitch 148,148 116,126,-1 92,100,1  86,76,1 94,50 114,44
  130,56,-1 134,78,-1 130,100,-0.5 #tag 116,126,1`;

const hardware = createPost({ x: 325, radius: 30 });

const loose = {
  ...TOPOLOGY,
  hardware,
  strands: [
    { path: `-10,78 240,78 ${ROUND_TURN} ${HITCHES} 92,168,1 #tip`, width: 13, isRope: true },
  ],
};

const tightTurn = transformPath(ROUND_TURN, { scaleY: 0.62, shiftY: 4 });
const tightHitches = transformPath(HITCHES, { scaleX: 0.52, scaleY: 0.6, shiftX: 32, shiftY: 2 });
const tight = {
  ...TOPOLOGY,
  hardware,
  strands: [
    { path: `-10,90 250,90 ${tightTurn} ${tightHitches} 166,164,1`, width: 16, isRope: true },
  ],
};

export default [
  { layout: loose, end: 'roundTurn', highlight: ['start'], arrowEnd: 'firstHitch' },
  { layout: loose, end: 'firstHitch', highlight: ['roundTurn'], arrowEnd: 'tip' },
  { layout: loose, highlight: ['firstHitch'], arrows: ['78,146 62,174'] },
  { layout: tight, highlight: ['tag'], arrows: ['95,62 50,62', '150,136 138,166'] },
];
