import { createHook } from './library/hardware';
import { rotatePath } from './library/paths';
import {
  createLooseUni,
  createTightUni,
  createWrapArrow,
  getLooseUniCrossings,
  getTightUniCrossings,
} from './library/uniPaths';

const TURN_COUNT = 5;

// The uni is a noose, so without the hook it is the unknot.
const DETERMINANT = 1;

// The main line passes through the wraps, then the eye.
const loose = {
  crossings: `U${'OU'.repeat(TURN_COUNT)} OU ${getLooseUniCrossings(TURN_COUNT)}`,
  determinant: DETERMINANT,
  hardware: createHook({ x: 300, y: 100 }),
  strands: [
    {
      width: 7,
      path: `-10,95 230,95 262,93,1 286,91,1 #start 300,100 286,109,-1 262,107,-1 236,105
        ${rotatePath(createLooseUni({ startX: 165, endX: 335, turnCount: TURN_COUNT }))}`,
    },
  ],
};

function createTightLayout({ barrelX, tagLength }) {
  const barrel = createTightUni({
    startX: 400 - barrelX,
    turnCount: TURN_COUNT,
    width: 9,
    tagLength,
  });
  return {
    crossings: `${'UO'.repeat(TURN_COUNT)} OU ${getTightUniCrossings(TURN_COUNT)}`,
    determinant: DETERMINANT,
    hardware: createHook({
      x: 270,
      y: 100,
      eyeRadius: 18,
      shankLength: 82,
      gape: 58,
      wireWidth: 6,
    }),
    strands: [
      {
        width: 9,
        path: `-10,95 ${barrelX - 10},95 ${barrelX + 4},95 254,92,1 266,100 254,108,-1
          ${rotatePath(barrel)}`,
      },
    ],
  };
}

export default [
  {
    layout: loose,
    end: 'loopStart',
    highlight: ['start'],
    arrows: ['58,108 38,134 62,166 110,175'],
  },
  {
    layout: loose,
    end: 'loop',
    highlight: ['loopStart'],
    arrows: [rotatePath(createWrapArrow(165))],
  },
  { layout: loose, highlight: ['loop'], arrows: ['60,48 30,36'] },
  {
    layout: createTightLayout({ barrelX: 170, tagLength: 56 }),
    highlight: ['tag'],
    arrows: ['100,142 72,154'],
    zoom: { x: 225, y: 112, scale: 1.15 },
  },
  {
    layout: createTightLayout({ barrelX: 241, tagLength: 16 }),
    highlight: ['tag'],
    arrows: ['165,76 135,76'],
    zoom: { x: 256, y: 116, scale: 1.45 },
  },
];
