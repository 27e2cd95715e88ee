import { createHook } from './library/hardware';
import { offsetPath, reversePath, transformPath } from './library/paths';

// One side of the doubled line: the overhand knot's alternating crossings, each against two
// strands, with the pass through the eye (OU) after the second.
const OUTWARD = 'UU OO OU UU OO UU OO';
const RETURN = [...OUTWARD].reverse().join('');

const THROUGH_EYE = '68,70,-1 120,68,1 170,62 218,58,1 242,66,1 254,85 242,104,-1 214,113,-0.3';
const OVERHAND = `${THROUGH_EYE} 172,116,-0.3 136,116,-1 96,112 72,94,1 68,70,1 78,42 102,40 119,68,-1
  127,94 136,116,1 150,144,1`;

/** Returns a line that runs along one side of `centreline`, around `bight` and back. */
function createDoubledLine({ centreline, bight, width = 7, tagStart = '26,70' }) {
  const offset = width / 2 - 0.2;
  const mainSide = offsetPath(`-10,${tagStart.split(',')[1]} ${tagStart} ${centreline}`, -offset);
  const tagSide = reversePath(offsetPath(`${tagStart} ${centreline}`, offset));
  return { width, path: `${mainSide} #bightStart ${bight} ${tagSide.replace(' ', ' #bightEnd ')}` };
}

const hardware = createHook({
  x: 256,
  y: 85,
  eyeRadius: 23,
  shankLength: 100,
  gape: 54,
  wireWidth: 6,
});

// The knot is tied in the bight, so without the hook every stage is the unknot.
const createLayout = (crossings, line) => ({
  crossings,
  determinant: 1,
  hardware,
  strands: [createDoubledLine(line)],
});

const threaded = createLayout('OU UO', {
  centreline: THROUGH_EYE,
  bight: '190,118 150,130 126,118 150,104 190,110',
});

const overhand = createLayout(`${OUTWARD} ${RETURN}`, {
  centreline: OVERHAND,
  bight: '176,154 216,148 240,164 214,182 168,170',
});

// The loop passes in front of the shank and returns behind it.
const overHook = createLayout(`${OUTWARD} OU ${RETURN}`, {
  centreline: OVERHAND,
  bight: '184,162 240,158 280,130,1 291,88,1 304,50 318,84,-1 306,134,-1 280,172 226,183 174,174',
});

// The loop has passed the eye and encircles all four strands that enter it.
const COLLAR =
  '168,152,2 184,134,2 188,88,2 189,52,2 200,38 211,54,-2 213,88,-2 208,138,-2 186,164 162,162';
const COLLAR_CROSSINGS = 'UU OO UO OU OU UU OO UU OO OOOO UUUU OO UU OO UU UO UO OU OO UU';
const collared = createLayout(COLLAR_CROSSINGS, { centreline: OVERHAND, bight: COLLAR });

const TIGHTENING = { scaleX: 0.56, scaleY: 0.56, shiftX: 22, shiftY: -7 };
const tight = createLayout(COLLAR_CROSSINGS, {
  centreline: transformPath(OVERHAND, TIGHTENING),
  bight: transformPath(COLLAR, TIGHTENING),
  width: 8,
  tagStart: '112,76',
});

const highlight = ['bightStart', 'bightEnd'];

export default [
  { layout: threaded, highlight, arrows: ['112,116 76,100,2 68,70,2 76,40,2'] },
  { layout: overhand, highlight, arrows: ['254,170 330,178 384,158'] },
  { layout: overHook, highlight, arrows: ['288,40 258,28 218,32'] },
  { layout: collared, highlight, arrows: ['50,46 16,46'] },
  { layout: tight, highlight, arrows: ['146,50 116,50'], zoom: { x: 250, y: 94, scale: 1.35 } },
];
