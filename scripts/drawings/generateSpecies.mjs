// Renders scripts/drawings/species/<id>.js to the seed's WebP files and writes the app's index.
// Usage: tsx scripts/drawings/generateSpecies.mjs
import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import sharp from 'sharp';

import { updateImage } from '../updateImage.mjs';
import { getImageDirectory, writeImageIndex } from './writeImageIndex.mjs';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, 'species');
const [WIDTH, HEIGHT, MARGIN] = [1200, 600, 24];
const RENDER_DENSITY = 240;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

// tsx compiles the drawing modules to CommonJS.
const require = createRequire(import.meta.url);

async function encodeWebp(svg) {
  const bitmap = await sharp(Buffer.from(svg), { density: RENDER_DENSITY }).png().toBuffer();
  return sharp(bitmap)
    .trim({ background: TRANSPARENT })
    .resize(WIDTH - 2 * MARGIN, HEIGHT - 2 * MARGIN, { fit: 'contain', background: TRANSPARENT })
    .extend({ top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN, background: TRANSPARENT })
    .webp({ quality: 68, alphaQuality: 50 })
    .toBuffer();
}

const allIds = (await readdir(SOURCE_DIRECTORY)).map((name) => path.basename(name, '.js')).sort();
for (const id of allIds) {
  const svg = require(path.join(SOURCE_DIRECTORY, id)).default;
  await updateImage(path.join(getImageDirectory('species'), `${id}.webp`), svg, encodeWebp);
}
await writeImageIndex(
  'species',
  allIds.map((id) => `${id}.webp`),
);
