import { createCoil, transformPath } from './library/paths';

// In over the bend of the loop, through the wraps, and out under the lower leg. Ten passes over
// all three strands, with nine behind them. Then under the upper leg and out over the bend, on the
// side of entry.
const CROSSINGS = `O U${'OU'.repeat(9)} U ${'OOO UUU '.repeat(9)} OOO UO`;

const WRAPS = { y: 100, turnCount: 9.5, startSide: 'bottom', firstPass: 'over' };

// Stretches the loose knot vertically, so that each of its three strands is distinct.
const stretchPath = (path) => transformPath(path, { scaleY: 1.35 });

const loose = {
  crossings: CROSSINGS,
  strands: [
    {
      width: 6.5,
      path: stretchPath(`410,108 360,108,1 334,107,1 #start 290,102 260,100 84,100 #inside 50,100 40,105,-1 39,118,-1
        ${createCoil({ ...WRAPS, startX: 46, endX: 268, radius: 27 })} #wraps 278,76,-1 292,86,-1
        #tag 312,90,1 334,86,1 366,70,1`),
    },
    {
      colour: 'green',
      width: 12,
      path: stretchPath('-10,111 230,111 262,114 312,126 338,100 312,74 262,86 230,89 18,89'),
    },
  ],
};

const tight = {
  crossings: CROSSINGS,
  strands: [
    {
      width: 8,
      path: `410,104 300,104,1 272,104,1 246,101 230,100 170,100 152,100 146,104,-1 146,112,-1
        ${createCoil({ ...WRAPS, startX: 150, endX: 232, radius: 16 })} 237,87,-1 244,94,-1
        #tag 256,96,-1 266,94,1 274,91,1 294,78,1`,
    },
    {
      colour: 'green',
      width: 13,
      path: '-10,107 200,107 232,108 258,116 276,100 258,84 232,92 200,93 122,93',
    },
  ],
};

export default [
  {
    layout: loose,
    end: 'inside',
    highlight: ['start'],
    arrows: ['76,100 60,104,-1 54,120,-1 62,146 84,142,2 96,100,2 102,56,2'],
  },
  {
    layout: loose,
    end: 'wraps',
    highlight: ['inside'],
    arrows: ['274,56,-1 283,72,-1 295,86,-1 315,88,1 356,68,1'],
  },
  { layout: loose, highlight: ['wraps'], arrows: ['346,48 374,30'] },
  {
    layout: tight,
    highlight: ['tag'],
    arrows: ['128,128 102,128', '282,128 308,128'],
    zoom: { x: 205, y: 102, scale: 1.65 },
  },
];
