/**
 * Hooks, posts and cleats. `svg` is painted at depth 0 and `backgroundSvg` behind every strand.
 * `centrelines` are the paths against which crossings are computed.
 *
 * @typedef {{ svg: string, backgroundSvg?: string, centrelines: string[] }} Hardware
 */
import { PALETTE } from './palette';

const { outline, steel, steelLight, steelDark, timber, timberLight, timberDark } = PALETTE;

/**
 * Returns a hook with its eye centred on (`x`, `y`), its shank to the right and its point below.
 *
 * @returns {Hardware}
 */
export function createHook({ x, y, eyeRadius = 16, shankLength = 62, gape = 46, wireWidth = 5 }) {
  const bendX = x + shankLength;
  const bendRadius = gape / 2;
  const bottomY = y + gape;
  const barbX = bendX - gape * 0.12;
  const tipX = barbX - gape * 0.62;
  const halfWire = wireWidth / 2;

  const wire = `M${x + eyeRadius},${y} a${eyeRadius},${eyeRadius} 0 1 0 0,0.01
    M${x + eyeRadius},${y} H${bendX} a${bendRadius},${bendRadius} 0 0 1 0,${gape} H${barbX}`;
  const point = `M${barbX + 1},${bottomY + halfWire}
    Q${(barbX + tipX) / 2},${bottomY + halfWire} ${tipX},${bottomY - gape * 0.1}
    L${barbX - gape * 0.06},${bottomY - halfWire - gape * 0.15}
    L${barbX - gape * 0.17},${bottomY - halfWire} H${barbX + 1} Z`;
  const eyePoints = Array.from({ length: 13 }, (_, index) => {
    const angle = (index * Math.PI) / 6;
    return `${x + eyeRadius * Math.cos(angle)},${y + eyeRadius * Math.sin(angle)}`;
  });

  return {
    svg: `<path d="${wire}" stroke="${outline}" stroke-width="${wireWidth + 2.6}"/>
      <path d="${point}" stroke="${outline}" stroke-width="2.6"/>
      <path d="${wire}" stroke="${steel}" stroke-width="${wireWidth}"/>
      <path d="${point}" fill="${steel}"/>
      <path d="${wire}" stroke="${steelLight}" stroke-width="${wireWidth * 0.3}"
        stroke-linecap="round" transform="translate(-0.4 -0.7)"/>`,
    centrelines: [
      eyePoints.join(' '),
      `${x + eyeRadius},${y} ${bendX},${y}`,
      `${bendX},${y} ${bendX + bendRadius},${y + bendRadius} ${bendX},${bottomY}`,
      `${bendX},${bottomY} ${tipX},${bottomY}`,
    ],
  };
}

/**
 * Returns an upright timber post centred on `x`. A strand behind it shows through faintly.
 *
 * @returns {Hardware}
 */
export function createPost({ x, radius }) {
  const [left, right] = [x - radius, x + radius];
  const grain = [-0.55, -0.15, 0.3, 0.62].map(
    (ratio, index) => `M${x + ratio * radius},${30 + index * 9} q3,30 0,55 m1,14 q-4,35 0,80`,
  );
  const svg = `<path d="M${left},16 V205 H${right} V16 Z" fill="${timber}"/>
    <path d="M${left + radius * 0.4},16 V205" stroke="${timberLight}"
      stroke-width="${radius * 0.3}" opacity="0.6"/>
    <path d="M${right - radius * 0.2},16 V205" stroke="${timberDark}"
      stroke-width="${radius * 0.4}" opacity="0.4"/>
    <path d="${grain.join(' ')}" stroke="${timberDark}" stroke-width="0.9" opacity="0.7"/>
    <path d="M${left},16 V205 M${right},16 V205" stroke="${outline}" stroke-width="1.8"/>
    <ellipse cx="${x}" cy="16" rx="${radius}" ry="9" fill="${timberLight}" stroke="${outline}"
      stroke-width="1.8"/>
    <ellipse cx="${x}" cy="16" rx="${radius * 0.6}" ry="5" stroke="${timberDark}"/>
    <ellipse cx="${x}" cy="16" rx="${radius * 0.25}" ry="2" stroke="${timberDark}"/>`;
  return {
    backgroundSvg: svg,
    svg: `<g opacity="0.84">${svg}</g>`,
    centrelines: [`${x},0 ${x},200`],
  };
}

/**
 * Returns a horn cleat seen from above, centred on the canvas, with horns from x = 62 to 338.
 *
 * @returns {Hardware}
 */
export function createCleat() {
  const bolts = [174, 226].flatMap((x) =>
    [74, 126].map(
      (y) => `<circle cx="${x}" cy="${y}" r="4.5" fill="${steel}" stroke="${outline}"/>
        <path d="M${x - 3},${y + 2} l6,-4" stroke="${outline}"/>`,
    ),
  );
  return {
    backgroundSvg: `<rect x="158" y="64" width="84" height="72" rx="16" fill="${steelDark}"
      stroke="${outline}" stroke-width="1.8"/>${bolts.join('')}`,
    svg: `<path d="M70,92 Q200,76 330,92 a8,8 0 0 1 0,16 Q200,124 70,108 a8,8 0 0 1 0,-16 Z"
        fill="${steel}" stroke="${outline}" stroke-width="1.8"/>
      <path d="M72,97 Q200,83 328,97 Q200,96 72,97 Z" fill="${steelLight}" stroke="${steelLight}"/>
      <path d="M72,105 Q200,120 328,105 Q200,111 72,105 Z" fill="${steelDark}" opacity="0.6"/>`,
    centrelines: ['62,100 338,100'],
  };
}
