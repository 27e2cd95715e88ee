/**
 * The uni knot's two forms, shared by the uni, double uni and snell. Both continue a line that
 * travels right at y = 95, around a core (another line or a hook shank) at y = 105.
 */
import { createCoil } from './paths';

/**
 * Returns the loose form: a loop above the line, a pass over line and core, then `turnCount`
 * wraps through the loop. Markers: #loopStart, #loop.
 */
export function createLooseUni({ startX, endX, turnCount }) {
  const wraps = createCoil({
    startX: startX + 14,
    endX: endX - 14,
    y: 100,
    radius: 24,
    turnCount: turnCount - 0.5,
    startSide: 'bottom',
    firstPass: 'under',
  });
  return `${endX - 30},95 ${endX - 4},95 #loopStart ${endX + 28},66 ${endX},32
    ${(startX + endX) / 2},22 ${startX + 24},32 ${startX},60,1 ${startX + 4},94,2
    ${startX + 10},119,2 #loop ${wraps} ${endX - 10},82,2 ${endX - 4},108,2 ${endX + 6},129,1
    ${endX + 28},142`;
}

/** Returns the path of an arrow that shows the first wrap of `createLooseUni`. */
export function createWrapArrow(startX) {
  return `${startX + 14},130 ${startX + 24},134 ${startX + 33},116,-2 ${startX + 38},84,-2
    ${startX + 48},66 ${startX + 58},84,2 ${startX + 64},124,2`;
}

/** The line runs inside its own wraps; its tag goes over line and core, then under and over both. */
export function getLooseUniCrossings(turnCount) {
  return `U${'OU'.repeat(turnCount)} OO ${'UUOO'.repeat(turnCount)}`;
}

/**
 * Returns the tightened form, in which the loop has rolled into a barrel of `turnCount` turns
 * around the line, the core and the tag. Marker: #tag.
 */
export function createTightUni({ startX, turnCount, width, tagLength }) {
  const endX = startX + turnCount * (width + 0.5);
  const barrel = createCoil({
    startX: endX,
    endX: startX,
    y: 100,
    radius: 13,
    turnCount,
    startSide: 'top',
    firstPass: 'over',
    trim: [0, 4],
  });
  return `${startX - 2},98 ${startX + 10},100 ${endX - 10},100 ${endX - 1},99,-0.6 ${endX + 1},92,-0.6
    ${barrel} ${startX + 2},100,-2 ${startX + 3.5},96,-1.5 ${startX + 10},95,-0.5
    ${endX - 10},95,0.3 #tag ${endX + 5},94,0.3 ${endX + 5 + tagLength},${94 - tagLength * 0.45},0.3`;
}

/**
 * The line runs through the barrel and turns up behind the tag. The barrel winds back around all
 * three strands, and the tag runs out through it.
 */
export function getTightUniCrossings(turnCount) {
  const barrel = `${'OOO UUU '.repeat(turnCount - 1)} OOO UU`;
  return `${'OU'.repeat(turnCount)} U ${barrel} U${'OU'.repeat(turnCount - 1)} O`;
}
