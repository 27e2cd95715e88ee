import { offsetPath, transformPath } from './library/paths';

// Each crossing of the knot occurs twice, once against each of the two parallel lines.
const repeatCrossings = (crossingCount) => 'OOUU'.repeat(crossingCount);

/**
 * Returns the main line and the leader side by side along `centreline`. The main line arrives
 * from the left edge at `y`, and the leader continues to `leaderEnd`.
 */
function createLines({ y, centreline, leaderEnd, width = 8 }) {
  const offset = width / 2 - 0.3;
  return [
    { width, path: offsetPath(`-10,${y} ${centreline}`, -offset) },
    { width, colour: 'green', path: offsetPath(`${centreline} ${leaderEnd}`, offset) },
  ];
}

const overlap = {
  crossings: '',
  strands: [
    { width: 8, path: '-10,116 270,116 #tag 330,116' },
    { width: 8, colour: 'green', path: '70,125 410,125' },
  ],
};

const loop = {
  crossings: repeatCrossings(1),
  determinant: 1,
  strands: createLines({
    y: 130,
    centreline: `40,130,1 124,130,1 220,130 286,108 282,48 200,24 128,52 #tag 112,126,-1 136,166,-1
      190,180`,
    leaderEnd: '410,184',
  }),
};

// An overhand knot: 3₁, determinant 3.
const firstPass = {
  crossings: repeatCrossings(3),
  determinant: 3,
  strands: createLines({
    y: 136,
    centreline: `40,136,1 76,136,1 112,132,1 156,120 200,138,-1 248,156 290,130,1 282,60 200,26 118,60
      110,130,-1 152,156 #tag 200,138,1 244,120 290,132,-1 324,136,-1 356,136,-1`,
    leaderEnd: '414,136,-1',
  }),
};

// A double overhand knot: 5₁, determinant 5.
const DOUBLE_OVERHAND = { crossings: repeatCrossings(5), determinant: 5 };

const createDoubleOverhand = (arch) => `88,134,1 120,121 148,138,-1 174,156 200,138,1 226,120
  252,138,-1 284,156 314,130,1 ${arch} 86,130,-1 116,156 148,138,1 174,120 200,138,-1 226,156 #tag
  252,138,1 280,121 314,133,-1`;

const secondPass = {
  ...DOUBLE_OVERHAND,
  strands: createLines({
    y: 138,
    centreline: `30,138,1 54,138,1 ${createDoubleOverhand('296,62 200,26 104,62')} 342,138,-1 366,138,-1`,
    leaderEnd: '414,138,-1',
  }),
};

const tightKnot = transformPath(createDoubleOverhand('284,94,1 200,82 116,94,-1'), {
  scaleX: 0.62,
  shiftY: -18,
});
const tight = {
  ...DOUBLE_OVERHAND,
  strands: createLines({
    y: 105,
    centreline: `102,105,1 ${tightKnot} 298,105,-1`,
    leaderEnd: '414,105,-1',
    width: 9,
  }),
};

export default [
  { layout: overlap, highlight: ['tag'], arrows: ['344,114 368,82 334,48 276,40'] },
  {
    layout: loop,
    highlight: ['tag'],
    arrows: ['198,166,2 206,130,2 226,106 244,126,-2 256,160,-2'],
  },
  {
    layout: firstPass,
    highlight: ['tag'],
    arrows: ['358,122,2 340,106,2 290,104,2 256,90 284,74,-2 330,70,-2'],
  },
  { layout: secondPass, highlight: ['tag'], arrows: ['342,110 382,110'] },
  {
    layout: tight,
    highlight: ['tag'],
    arrows: ['108,78 78,78', '292,78 322,78'],
    zoom: { x: 200, y: 98, scale: 1.45 },
  },
];
