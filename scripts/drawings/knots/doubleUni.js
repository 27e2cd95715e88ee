import { rotatePath } from './library/paths';
import {
  createLooseUni,
  createTightUni,
  createWrapArrow,
  getLooseUniCrossings,
  getTightUniCrossings,
} from './library/uniPaths';

// A uni knot of n wraps is the torus knot T(2, 2n + 1), whose determinant is 2n + 1.
const LEADER = { colour: 'green', width: 9, turnCount: 4, determinant: 9, isFromLeft: true };
const BRAID = { colour: 'blue', width: 6.5, turnCount: 8, determinant: 17, isFromLeft: false };

// Each line passes through the barrel of the other before it reaches its own knot.
const getBarrelCrossings = ({ turnCount }) => 'UO'.repeat(turnCount);

/** Returns a strand of `line`; `path` is written as if the line came from the left. */
function createStrand({ colour, width, isFromLeft }, path) {
  const fullPath = `-10,95 ${path}`;
  return { colour, width, path: isFromLeft ? fullPath : rotatePath(fullPath) };
}

function createLooseStrand(line, startX) {
  return createStrand(line, createLooseUni({ startX, endX: 350, turnCount: line.turnCount }));
}

function createTightStrand(line, startX, tagLength) {
  return createStrand(line, `${startX - 8},95 ${createTightUni({ ...line, startX, tagLength })}`);
}

const overlap = {
  crossings: '',
  strands: [createStrand(LEADER, '270,95 #tag 330,95'), createStrand(BRAID, '350,95')],
};

const leaderKnot = {
  crossings: getLooseUniCrossings(LEADER.turnCount),
  determinant: LEADER.determinant,
  strands: [createLooseStrand(LEADER, 205), createStrand(BRAID, '350,95')],
};

const braidKnot = {
  crossings: `${getBarrelCrossings(LEADER)} ${getLooseUniCrossings(BRAID.turnCount)}`,
  determinant: BRAID.determinant,
  strands: [createLooseStrand(BRAID, 130), createTightStrand(LEADER, 304, 30)],
};

function createTightLayout(startX, tagLength) {
  return {
    crossings: `${getBarrelCrossings(LEADER)} ${getTightUniCrossings(BRAID.turnCount)}`,
    determinant: BRAID.determinant,
    strands: [BRAID, LEADER].map((line) => createTightStrand(line, startX, tagLength)),
  };
}

export default [
  { layout: overlap, highlight: ['tag'], arrows: ['344,94 374,66 346,34 300,26'] },
  { layout: leaderKnot, end: 'loop', highlight: ['loopStart'], arrows: [createWrapArrow(205)] },
  { layout: leaderKnot, highlight: ['loop'], arrows: ['352,152 380,164'] },
  { layout: braidKnot, highlight: ['loop'], arrows: ['48,48 20,36'] },
  {
    layout: createTightLayout(240, 30),
    highlight: ['tag'],
    arrows: ['92,74 60,74', '294,126 326,126'],
    zoom: { x: 192, y: 100, scale: 1.3 },
  },
  {
    layout: createTightLayout(201, 12),
    highlight: ['tag'],
    arrows: ['128,78 106,78', '256,122 278,122'],
    zoom: { x: 192, y: 100, scale: 2 },
  },
];
