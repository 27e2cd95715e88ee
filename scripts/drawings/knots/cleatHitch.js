import { createCleat } from './library/hardware';

const BASE_TURN = `-10,190 120,170,-1 #start 200,153,-1 240,136,-1 256,100,-1  244,62,-1
  200,52,-1 #behind 156,62,-1 144,100,-1 152,134,-1 #nearHorn`;
const FIRST_DIAGONAL = `172,138,1 204,108,1 244,72,1 #across 268,58,1 284,70,-1 287,100,-1 284,132,-1
  #diagonal 266,144,2`;
const END = '172,96,1.5 214,56,1.5  268,22,1.5';

const hardware = createCleat();
const rope = { width: 13, isRope: true };

// Base turn: under the second diagonal, the far horn, the first diagonal, the end, the second
// diagonal, the near horn and the end.
// First diagonal: over the cleat, under the second diagonal, over the base turn, under the horn.
// Second diagonal: over the base turn, the cleat, the first diagonal, the end and the base turn.
// Locking turn: under the near horn, over the base turn and the cleat, under the second diagonal,
// over the base turn.
const locked = {
  crossings: 'UUUUUUU UOOU OOOOO UOOUO',
  hardware,
  strands: [
    {
      ...rope,
      path: `${BASE_TURN} ${FIRST_DIAGONAL} 240,128,3 200,96,3 160,66,3 #second 134,54,2 116,68,-1
        113,100,-1 116,126,-1 132,132,1 ${END}`,
    },
  ],
};

// The same loop before it is drawn under the tip of the near horn.
const unhooked = {
  crossings: 'UUUUUUU UOOU OOOOO OOUO',
  hardware,
  strands: [
    {
      ...rope,
      path: `${BASE_TURN} ${FIRST_DIAGONAL} 240,128,3 200,96,3 160,66,3 110,42,2 52,52 28,100 52,146
        104,148,1.5 136,128,1.5 ${END}`,
    },
  ],
};

export default [
  { layout: locked, end: 'behind', highlight: ['start'], arrowEnd: 'nearHorn' },
  { layout: locked, end: 'nearHorn', highlight: ['behind'], arrowEnd: 'across' },
  { layout: locked, end: 'diagonal', highlight: ['nearHorn'], arrowEnd: 'second' },
  {
    layout: unhooked,
    highlight: ['diagonal'],
    arrows: ['44,84,-1 70,76,-1 100,76,-1', '44,116,-1 70,124,-1 100,124,-1'],
  },
  { layout: locked, highlight: ['diagonal'], arrows: ['284,34 318,16'] },
];
