/**
 * Verifies every knot drawing, then writes its WebP files and the app's index of them.
 * Usage: tsx scripts/drawings/generateKnots.mjs
 */
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';

import { updateImage } from '../updateImage.mjs';
import { getImageDirectory, writeImageIndex } from './writeImageIndex.mjs';

// tsx compiles the drawing modules to CommonJS, whose named exports `import` cannot bind.
const require = createRequire(import.meta.url);
const { KNOT_DRAWINGS } = require('./knots');
const { CANVAS, renderStep } = require('./knots/library/render');
const { verifyLayout } = require('./knots/library/verify');

const IMAGE_WIDTH = 900;
// Overlapping fragments leave serrated edges unless the SVG is rasterised larger and reduced.
const SUPERSAMPLING_FACTOR = 3;
const SVG_BASE_DENSITY = 72;

async function encodeWebp(svg) {
  const density = (SVG_BASE_DENSITY * IMAGE_WIDTH * SUPERSAMPLING_FACTOR) / CANVAS.width;
  const { data, info } = await sharp(Buffer.from(svg), { density })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
    .resize({ width: IMAGE_WIDTH, kernel: 'mitchell' })
    .webp({ quality: 62, alphaQuality: 20, smartSubsample: true, effort: 5 })
    .toBuffer();
}

const images = Object.entries(KNOT_DRAWINGS).flatMap(([knotId, steps]) =>
  steps.map((step, index) => ({ fileName: `${knotId}-${index + 1}.webp`, step })),
);

for (const { fileName, step } of images) {
  try {
    verifyLayout(step.layout);
  } catch (error) {
    throw new Error(`${fileName}: ${error.message}`, { cause: error });
  }
}

const outputDirectory = getImageDirectory('knots');
for (const { fileName, step } of images) {
  await updateImage(path.join(outputDirectory, fileName), renderStep(step), encodeWebp);
}

await writeImageIndex(
  'knots',
  images.map(({ fileName }) => fileName),
);
