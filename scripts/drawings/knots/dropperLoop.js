import { createCoil } from './library/paths';

// Twisting the middle of the overlap three full turns adds six crossings on each side, of opposite
// handedness, to the one that closes the loop. The knot is tied in the bight: determinant 1.
const FIRST_STRAND = 'OUOUOUO OUOUOU';
const SECOND_STRAND = 'UOUOUOU UOUOUO';

function createTwistedPath(y, loop) {
  const left = { startX: 46, endX: 172, y, radius: 9, turnCount: 3.5, trim: [2, 2] };
  const right = { startX: 228, endX: 346, y, radius: 9, turnCount: 3, trim: [2, 2] };
  return `-10,${y - 12} 30,${y - 12} ${createCoil({ ...left, startSide: 'top', firstPass: 'over' })}
    200,${y + 19} ${createCoil({ ...right, startSide: 'bottom', firstPass: 'over' })}
    358,${y + 26} ${loop} 36,${y + 26}
    ${createCoil({ ...left, startSide: 'bottom', firstPass: 'under' })} 200,${y - 19}
    ${createCoil({ ...right, startSide: 'top', firstPass: 'under' })} 362,${y - 12} 410,${y - 12}`;
}

const createLayout = (crossings, path, width = 7) => ({
  crossings,
  determinant: 1,
  strands: [{ path, width }],
});

const overlap = createLayout(
  'OU',
  `-10,56 60,56,1 110,62,1 160,74 260,74 330,88 346,130 290,168 #loopStart 200,176 110,168 #loopEnd
    56,132 66,86,-1 110,62,-1 170,54 300,54 410,54`,
);

const twisted = createLayout(
  `${FIRST_STRAND} ${SECOND_STRAND}`,
  createTwistedPath(62, '358,126 290,168 #loopStart 200,176 104,168 #loopEnd 34,126'),
);

// Both legs of the loop pass over the lower strand of the gap and under the upper one.
const tucked = createLayout(
  'OUOUOUO UU OUOUOU OU UO UOUOUOU OO UOUOUO',
  createTwistedPath(
    108,
    `346,166 290,178 #loopStart 226,164 209,126,1 209,92,-1 226,48 200,18 174,48 191,92,-1 191,126,1
      174,164 106,178 #loopEnd 48,166`,
  ),
);

// Tightening moves the twists to the outer strands, which coil around the two straight ones.
const BARREL = { y: 146, radius: 12, turnCount: 3, startSide: 'bottom' };
// First strand: over the second's exit, through the left barrel, under the loop, through the right
// barrel. Then the right barrel, the loop's two legs, the left barrel, and the second strand.
const TIGHT_CROSSINGS = `O UOUOUO UU OUOUOU ${'OOUU'.repeat(3)} OU UO ${'UUOO'.repeat(3)} U
  UOUOUO OO OUOUOU`;
const tight = createLayout(
  TIGHT_CROSSINGS,
  `-10,150 150,150 240,150 250,151 253,156
    ${createCoil({ ...BARREL, startX: 248, endX: 216, firstPass: 'over' })} 209,157,1 206,150,1
    #loopStart 205,141,-1 208,118,-1 228,78 200,46 172,78 192,118,-1 195,141,-1 #loopEnd 194,150,1
    191,157,1 ${createCoil({ ...BARREL, startX: 184, endX: 152, firstPass: 'under' })} 147,155,-1
    146,147,-1 152,142 170,142 190,142,1.5 210,142,1.5 230,142 410,142`,
  10,
);

const highlight = ['loopStart', 'loopEnd'];

export default [
  { layout: overlap, highlight, arrows: ['196,40,-2 208,30 218,48,2 218,84,2 208,98 198,90,-2'] },
  { layout: twisted, highlight, arrows: ['200,162,2 200,80,2 200,46,-2 200,22,-2'] },
  { layout: tucked, highlight, arrows: ['70,72 25,72', '330,72 375,72'] },
  {
    layout: tight,
    highlight,
    arrows: ['110,126 76,126', '290,120 324,120'],
    zoom: { x: 200, y: 104, scale: 1.35 },
  },
];
