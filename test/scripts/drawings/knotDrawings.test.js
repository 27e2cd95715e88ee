import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { KNOT_DRAWINGS } from '../../../scripts/drawings/knots';
import { verifyLayout } from '../../../scripts/drawings/knots/library/verify';
import knots from '../../../server/tidemark/reference/seed/knots.json';

const IMAGE_DIRECTORY = path.join(
  __dirname,
  '../../../server/tidemark/reference/seed/images/knots',
);
const MAX_TOTAL_BYTES = 1_300_000;

describe.each(knots)('$name', ({ id, steps }) => {
  test('is drawn with its declared crossings and determinant', () => {
    const layouts = new Set(KNOT_DRAWINGS[id].map(({ layout }) => layout));

    expect(() => layouts.forEach(verifyLayout)).not.toThrow();
  });

  test('pairs each instruction with the drawing of the same step', () => {
    const expectedUrls = KNOT_DRAWINGS[id].map(
      (_, index) => `/reference/images/knots/${id}-${index + 1}.webp`,
    );

    expect(steps.map(({ imageUrl }) => imageUrl)).toEqual(expectedUrls);
  });
});

test('every knot has 3 to 6 steps', () => {
  expect(knots.filter(({ steps }) => steps.length < 3 || steps.length > 6)).toEqual([]);
});

test('the image directory holds exactly the files that the seed names', () => {
  const fileNames = knots.flatMap(({ steps }) => steps.map((step) => path.basename(step.imageUrl)));

  expect(readdirSync(IMAGE_DIRECTORY).sort()).toEqual(fileNames.sort());
});

test('the images total at most 1.3 MB', () => {
  const totalBytes = readdirSync(IMAGE_DIRECTORY)
    .map((fileName) => statSync(path.join(IMAGE_DIRECTORY, fileName)).size)
    .reduce((sum, size) => sum + size, 0);

  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
