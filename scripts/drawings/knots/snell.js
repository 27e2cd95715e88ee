import { createHook } from './library/hardware';
import {
  createLooseUni,
  createTightUni,
  createWrapArrow,
  getLooseUniCrossings,
  getTightUniCrossings,
} from './library/uniPaths';

// Six wraps make the torus knot T(2, 13), whose determinant is 13.
const TURN_COUNT = 6;
const DETERMINANT = 13;

const THROUGH_EYE = '-10,140 24,128,1 52,112,1 #start 68,102 84,95,-1';

const HOOK = { x: 68, y: 105, eyeRadius: 17, shankLength: 272, gape: 76, wireWidth: 6 };

// The line passes through the eye (OU), then ties a uni knot with the shank as its core.
const loose = {
  crossings: `OU ${getLooseUniCrossings(TURN_COUNT)}`,
  determinant: DETERMINANT,
  hardware: createHook(HOOK),
  strands: [
    {
      width: 7,
      path: `${THROUGH_EYE} 104,95 ${createLooseUni({ startX: 112, endX: 312, turnCount: TURN_COUNT })}`,
    },
  ],
};

function createTightLayout(startX, tagLength) {
  const barrel = createTightUni({ startX, turnCount: TURN_COUNT, width: 9, tagLength });
  return {
    crossings: `OU ${getTightUniCrossings(TURN_COUNT)}`,
    determinant: DETERMINANT,
    hardware: createHook({ ...HOOK, shankLength: 180, gape: 66 }),
    strands: [{ width: 9, path: `${THROUGH_EYE} ${startX - 5},95,-0.6 ${barrel}` }],
  };
}

const TIGHT_ZOOM = { x: 152, y: 116, scale: 1.4 };

export default [
  {
    layout: loose,
    end: 'loopStart',
    highlight: ['start'],
    arrows: ['320,93 342,64 314,32 270,25'],
  },
  { layout: loose, end: 'loop', highlight: ['loopStart'], arrows: [createWrapArrow(112)] },
  { layout: loose, highlight: ['loop'], arrows: ['310,148 338,160'] },
  {
    layout: createTightLayout(140, 40),
    highlight: ['tag'],
    arrows: ['254,71 278,60'],
    zoom: TIGHT_ZOOM,
  },
  {
    layout: createTightLayout(95, 16),
    highlight: ['tag'],
    arrows: ['48,92 22,106'],
    zoom: TIGHT_ZOOM,
  },
];
