import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const HASHES_PATH = path.join(import.meta.dirname, 'imageHashes.json');

/**
 * Writes `await encode(svg)` to `outputPath`, unless that file was made from the same `svg`:
 * rendering every drawing takes minutes. After a change to `encode`, delete the images.
 */
export async function updateImage(outputPath, svg, encode) {
  const hashes = JSON.parse(await readFile(HASHES_PATH, 'utf8'));
  const key = path.relative(ROOT_DIRECTORY, outputPath).replaceAll(path.sep, '/');
  const hash = createHash('sha256').update(svg).digest('hex').slice(0, 16);
  if (hashes[key] === hash && existsSync(outputPath)) return;
  await writeFile(outputPath, await encode(svg));
  await writeFile(HASHES_PATH, `${JSON.stringify({ ...hashes, [key]: hash }, null, 2)}\n`);
}
