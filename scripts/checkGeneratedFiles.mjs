// Run on a clean checkout after `npm run generate`. Fails if that changed or added a file.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import sharp from 'sharp';

// Image encoders round differently on different processors, so pictures are compared by pixel.
const MAX_MEAN_CHANNEL_DIFFERENCE = 0.5;

const runGit = (...gitArguments) => execFileSync('git', gitArguments, { maxBuffer: Infinity });
const listFiles = (...flags) =>
  runGit('ls-files', ...flags)
    .toString()
    .split('\n')
    .filter(Boolean);
const readPixels = (image) => sharp(image).flatten().raw().toBuffer();

async function isSamePicture(path) {
  if (!/\.(png|webp)$/.test(path) || !existsSync(path)) return false;
  const committed = await readPixels(runGit('show', `HEAD:${path}`));
  const generated = await readPixels(path);
  if (committed.length !== generated.length) return false;
  const difference = committed.reduce(
    (sum, value, index) => sum + Math.abs(value - generated[index]),
    0,
  );
  return difference / committed.length <= MAX_MEAN_CHANNEL_DIFFERENCE;
}

const stalePaths = listFiles('--others', '--exclude-standard');
for (const path of listFiles('--modified')) {
  if (!(await isSamePicture(path))) stalePaths.push(path);
}
if (stalePaths.length > 0) {
  console.error(
    `Stale generated files; run npm run generate and commit:\n${stalePaths.join('\n')}`,
  );
  process.exit(1);
}
console.log('Generated files are current.');
