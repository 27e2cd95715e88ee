/**
 * Renders one step of a knot as SVG. Strands are split into short fragments that are painted in
 * depth order, so the picture has the crossings that `verifyLayout` computes.
 *
 * @typedef {object} Strand
 * @property {string} path
 * @property {number} width
 * @property {'blue' | 'green'} [colour]
 * @property {boolean} [isRope] Whether the strand has the texture of laid rope.
 *
 * @typedef {object} Layout
 * @property {Strand[]} strands The first is the working strand.
 * @property {import('./hardware').Hardware} [hardware]
 * @property {string} crossings Over (O) and under (U) sequence along the working strand.
 * @property {number} [determinant] Knot determinant of the working strand.
 *
 * @typedef {object} Step
 * @property {Layout} layout
 * @property {string} [end] Marker at which every strand that has it is truncated.
 * @property {string[]} [highlight] Start and optional end marker of the orange section.
 * @property {string} [arrowEnd] Marker up to which an arrow continues the path from `end`.
 * @property {string[]} [arrows] Paths of further arrows.
 * @property {{ x: number, y: number, scale: number }} [zoom] Centre and magnification of the view.
 */
import { mixColours } from '../../mixColours';
import { PALETTE } from './palette';
import { getOffsetPoint, getTangent, samplePath } from './paths';
import { findCrossings } from './topology';

export const CANVAS = { width: 400, height: 200 };

const FULL_VIEW = { x: 200, y: 100, scale: 1 };
const FRAGMENT_SAMPLE_COUNT = 2;
const LAY_INTERVAL = 9;
const HIGHLIGHT_FADE_LENGTH = 8;
const MAX_SHADOW_RATIO = 0.36;
const ARROW_GAP = 11;
const ARROW_HEAD_DEPTH = 50;

const clampToUnit = (value) => Math.min(1, Math.max(0, value));
const formatPoint = ({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`;

function findMarkerIndex(samples, marker) {
  const index = samples.findIndex((sample) => sample.marker === marker);
  if (index === -1) throw new Error(`The working strand has no marker "#${marker}".`);
  return index;
}

/**
 * Strokes the fragment at `index` once per `[colour, width]` layer. Each layer is one sample
 * longer at both ends than the layer beneath, which hides the seams between fragments.
 */
function renderLayers(samples, index, layers) {
  return layers
    .map(([colour, width], overlap) => {
      const points = samples
        .slice(Math.max(0, index - overlap), index + FRAGMENT_SAMPLE_COUNT + 2 + overlap)
        .map(formatPoint);
      return `<polyline points="${points.join(' ')}" stroke="${colour}" stroke-width="${width}"/>`;
    })
    .join('');
}

/** Renders the diagonal grooves of laid rope that the fragment at `index` paints over. */
function renderLay(samples, index, width, colour) {
  const reach = Math.round(width * 0.3);
  const grooves = [];
  for (let centre = index - reach - 3; centre <= index + reach + 6; centre += 1) {
    if (centre % LAY_INTERVAL !== 0 || !samples[centre - reach] || !samples[centre + reach]) {
      continue;
    }
    const start = getOffsetPoint(samples, centre - reach, width / 2);
    const end = getOffsetPoint(samples, centre + reach, -width / 2);
    grooves.push(`M${formatPoint(start)} L${formatPoint(end)}`);
  }
  return `<path d="${grooves.join('')}" stroke="${colour}" stroke-width="1"/>`;
}

/** Wraps `svg` so that its origin is `samples[index]` and its x axis follows the tangent. */
function alignToSample(samples, index, svg) {
  const { x, y } = getTangent(samples, index);
  return `<g transform="matrix(${x},${y},${-y},${x},${formatPoint(samples[index])})">${svg}</g>`;
}

function createFragments(samples, renderFragment) {
  const fragments = [];
  for (let index = 0; index < samples.length - 1; index += FRAGMENT_SAMPLE_COUNT) {
    fragments.push({ depth: samples[index + 1].depth, svg: renderFragment(index) });
  }
  return fragments;
}

function createStrandFragments({ samples, width, isRope, colour = 'blue' }, highlight, crossings) {
  const outlineWidth = isRope ? 1.7 : 1.2;
  const fillWidth = width - 2 * outlineWidth;
  const underpasses = crossings.filter(({ depthGap }) => depthGap < 0);

  const getColour = (index) => {
    const highlightRatio = highlight
      ? clampToUnit(
          Math.min(index - highlight.start, highlight.end - index) / HIGHLIGHT_FADE_LENGTH,
        )
      : 0;
    const distance = Math.min(...underpasses.map(({ position }) => Math.abs(position - index - 1)));
    const shadowRatio = MAX_SHADOW_RATIO * clampToUnit(1.5 - distance / width);
    const baseColour = mixColours(PALETTE[colour], PALETTE.workingEnd, highlightRatio);
    return mixColours(baseColour, PALETTE.outline, shadowRatio);
  };

  const body = createFragments(samples, (index) => {
    const fill = getColour(index);
    const layers = renderLayers(samples, index, [
      [PALETTE.outline, width],
      [fill, fillWidth],
      [mixColours(fill, PALETTE.white, 0.24), fillWidth * 0.4],
    ]);
    const grooveColour = mixColours(fill, PALETTE.outline, 0.3);
    return isRope ? layers + renderLay(samples, index, fillWidth, grooveColour) : layers;
  });

  const radius = (width - outlineWidth) / 2;
  const caps = [0, samples.length - 1].map((index) => {
    const direction = index === 0 ? -1 : 1;
    const cap = `<path d="M-0.5,${-radius} h0.5 a${radius * 0.7},${radius} 0 0 1 0,${2 * radius}
      h-0.5" transform="scale(${direction},1)" fill="${getColour(index)}"
      stroke="${PALETTE.outline}" stroke-width="${outlineWidth}"/>`;
    return { depth: samples[index].depth, svg: alignToSample(samples, index, cap) };
  });
  return [...body, ...caps];
}

function createArrowFragments(samples) {
  const shaft = createFragments(samples, (index) =>
    renderLayers(samples, index, [
      [PALETTE.white, 4.2],
      [PALETTE.arrow, 2.6],
    ]),
  );
  const head = `<path d="M-3,-6 L9,0 L-3,6 Z" fill="${PALETTE.arrow}" stroke="${PALETTE.white}"
    stroke-width="0.9"/><path d="M-5,0 h3" stroke="${PALETTE.arrow}" stroke-width="2.6"/>`;
  const headSvg = alignToSample(samples, samples.length - 1, head);
  return [...shaft, { depth: ARROW_HEAD_DEPTH, svg: headSvg }];
}

function truncateSamples(samples, endMarker) {
  const index = samples.findIndex(({ marker }) => marker && marker === endMarker);
  return index === -1 ? samples : samples.slice(0, index + 1);
}

/** @param {Step} step */
export function renderStep({ layout, end, highlight, arrowEnd, arrows = [], zoom = FULL_VIEW }) {
  const { hardware } = layout;
  const workingSamples = samplePath(layout.strands[0].path);
  const getIndex = (marker) => findMarkerIndex(workingSamples, marker);
  const highlightRange = highlight && {
    start: getIndex(highlight[0]),
    end: highlight[1] ? getIndex(highlight[1]) : Infinity,
  };

  const strands = layout.strands.map((strand) => ({
    ...strand,
    samples: truncateSamples(samplePath(strand.path), end),
  }));
  const strandFragments = strands.flatMap((strand, index) => {
    const otherPolylines = [
      ...strands.filter((other) => other !== strand).map(({ samples }) => samples),
      ...(hardware?.centrelines ?? []).map(samplePath),
    ];
    const crossings = findCrossings(strand.samples, otherPolylines);
    return createStrandFragments(strand, index === 0 ? highlightRange : null, crossings);
  });

  const arrowPolylines = arrows.map(samplePath);
  if (arrowEnd) {
    arrowPolylines.push(workingSamples.slice(getIndex(end) + ARROW_GAP, getIndex(arrowEnd)));
  }

  const fragments = [
    { depth: -Infinity, svg: hardware?.backgroundSvg ?? '' },
    { depth: 0, svg: hardware?.svg ?? '' },
    ...strandFragments,
    ...arrowPolylines.flatMap(createArrowFragments),
  ].sort((first, second) => first.depth - second.depth);

  const [width, height] = [CANVAS.width / zoom.scale, CANVAS.height / zoom.scale];
  const viewBox = [zoom.x - width / 2, zoom.y - height / 2, width, height].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS.width}" height="${CANVAS.height}"
    viewBox="${viewBox}" fill="none" stroke-linejoin="round">${fragments.map(({ svg }) => svg).join('')}</svg>`;
}
