import { mixColours } from '../mixColours';

export const INK = '#1b1a1c';
export const WHITE = '#ffffff';

const BLUR_RADII = { slight: 0.5, soft: 1.5, wide: 4.5 };
const CANVAS = { x: 0, y: -20, width: 400, height: 240 };
const FILTER_REGION = { filterUnits: 'userSpaceOnUse', ...CANVAS };

/** Serialises an SVG element. Falsy children and undefined attributes are omitted. */
function createElement(tag, attributes, ...children) {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${value}"`)
    .join('');
  return `<${tag}${attributeText}>${children.flat(Infinity).filter(Boolean).join('')}</${tag}>`;
}

export function createGroup(attributes, ...children) {
  return createElement('g', attributes, ...children);
}

export function formatPath(points) {
  return `M${points.map(([x, y]) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ')}`;
}

// The `opacity` attribute makes the renderer allocate a layer per element, which is far slower.
function paintElement(tag, { opacity, ...attributes }) {
  return createElement(tag, { 'fill-opacity': opacity, 'stroke-opacity': opacity, ...attributes });
}

export function drawPath(d, attributes) {
  return paintElement('path', { d, ...attributes });
}

export function drawShape(points, fill, attributes = {}) {
  return drawPath(`${formatPath(points)}Z`, { fill, ...attributes });
}

export function drawLine(points, stroke, width, opacity = 1) {
  return drawPath(formatPath(points), { fill: 'none', stroke, 'stroke-width': width, opacity });
}

/** Draws a line that fades out towards its sides, without the cost of a blur filter. */
export function drawGlow(points, stroke, width, opacity) {
  const STEP_COUNT = 10;
  const stepOpacity = 1 - (1 - opacity) ** (1 / STEP_COUNT);
  return Array.from({ length: STEP_COUNT }, (_, step) =>
    drawLine(points, stroke, (width * (step + 1)) / STEP_COUNT, stepOpacity),
  );
}

export function drawEllipse([cx, cy], rx, ry, fill, attributes = {}) {
  return paintElement('ellipse', { cx, cy, rx, ry, fill, ...attributes });
}

/** Applies one of the document's filters: a key of BLUR_RADII, or 'ragged'. */
export function applyFilter(name, ...children) {
  return createGroup({ filter: name && `url(#${name})` }, ...children);
}

let clipCount = 0;

/** Clips `children` to the union of the polygons in `outlines`. */
export function clipTo(outlines, ...children) {
  const id = `clip${clipCount++}`;
  const shapes = outlines.map((outline) => drawShape(outline));
  return (
    createElement('clipPath', { id }, shapes) +
    createGroup({ 'clip-path': `url(#${id})` }, ...children)
  );
}

/** Returns the colour at `fraction` of a gradient through evenly spaced `colours`. */
export function sampleGradient(colours, fraction) {
  const position = fraction * (colours.length - 1);
  const index = Math.min(Math.floor(position), colours.length - 2);
  return mixColours(colours[index], colours[index + 1], position - index);
}

/** Draws a pale rim behind `outlines`, which separates a dark animal from a dark background. */
export function drawRim(outlines) {
  return createGroup(
    { opacity: 0.55, stroke: '#d9effa', 'stroke-width': 2.4 },
    outlines.map((outline) => drawShape(outline, '#d9effa')),
  );
}

/** Wraps `children` in an SVG document with a margin above and below the 400 × 200 drawing area. */
export function createDocument(...children) {
  const blurFilters = Object.entries(BLUR_RADII).map(([id, stdDeviation]) =>
    createElement(
      'filter',
      { id, ...FILTER_REGION, 'color-interpolation-filters': 'sRGB' },
      createElement('feGaussianBlur', { stdDeviation }),
    ),
  );
  const raggedFilter = createElement(
    'filter',
    { id: 'ragged', ...FILTER_REGION },
    createElement('feTurbulence', { type: 'fractalNoise', baseFrequency: 0.16, numOctaves: 2 }),
    createElement('feDisplacementMap', {
      in: 'SourceGraphic',
      scale: 8,
      xChannelSelector: 'R',
      yChannelSelector: 'G',
    }),
    createElement('feGaussianBlur', { stdDeviation: 0.55 }),
  );
  return createElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: Object.values(CANVAS).join(' '),
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    createElement('defs', {}, blurFilters, raggedFilter),
    ...children,
  );
}
