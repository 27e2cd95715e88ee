import albright from './albright';
import bowline from './bowline';
import cleatHitch from './cleatHitch';
import cloveHitch from './cloveHitch';
import doubleUni from './doubleUni';
import dropperLoop from './dropperLoop';
import figureEight from './figureEight';
import improvedClinch from './improvedClinch';
import nonSlipLoop from './nonSlipLoop';
import palomar from './palomar';
import roundTurn from './roundTurn';
import sheetBend from './sheetBend';
import snell from './snell';
import surgeons from './surgeons';
import uni from './uni';

/** @type {Record<string, import('./library/render').Step[]>} Steps by knot id. */
export const KNOT_DRAWINGS = {
  'improved-clinch': improvedClinch,
  'non-slip-loop': nonSlipLoop,
  surgeons,
  palomar,
  'double-uni': doubleUni,
  albright,
  uni,
  snell,
  'dropper-loop': dropperLoop,
  bowline,
  'cleat-hitch': cleatHitch,
  'clove-hitch': cloveHitch,
  'figure-eight': figureEight,
  'round-turn': roundTurn,
  'sheet-bend': sheetBend,
};
