import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import speciesList from '../../assets/seed/species.json';

const MAX_TOTAL_IMAGE_BYTES = 2_500_000;

const readImage = ({ imageUrl }) =>
  readFileSync(imageUrl.replace('/reference/', 'server/tidemark/reference/seed/'));

test('every species has its own drawing', () => {
  const hashes = speciesList.map((species) =>
    createHash('sha1').update(readImage(species)).digest('hex'),
  );

  expect(new Set(hashes).size).toBe(speciesList.length);
});

test('the app bundles every drawing', () => {
  const index = readFileSync('assets/species/index.js', 'utf8');

  expect(speciesList.filter(({ imageUrl }) => !index.includes(`'${imageUrl}'`))).toEqual([]);
});

test('the drawings fit their size budget', () => {
  const totalBytes = speciesList.reduce((total, species) => total + readImage(species).length, 0);

  expect(totalBytes).toBeLessThan(MAX_TOTAL_IMAGE_BYTES);
});

test('every linked look-alike is in the guide', () => {
  const linkedIds = speciesList.flatMap(({ lookAlikes }) =>
    lookAlikes.map(({ speciesId }) => speciesId).filter(Boolean),
  );

  expect(speciesList.map(({ id }) => id)).toEqual(expect.arrayContaining(linkedIds));
});

test('no name belongs to two species', () => {
  const names = speciesList
    .flatMap(({ commonName, otherNames }) => [commonName, ...otherNames])
    .map((name) => name.toLowerCase());

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('every rule link is an HTTPS address on a government site', () => {
  const urls = speciesList.flatMap(({ links, noTake }) => [
    ...links.flatMap(({ regionCode, ...pages }) => Object.values(pages)),
    ...noTake.map(({ sourceUrl }) => sourceUrl),
  ]);

  expect(urls.filter((url) => !/^https:\/\/[\w.]+\.gov\.au\//.test(url))).toEqual([]);
});

test('no text states a size or a weight', () => {
  expect(JSON.stringify(speciesList)).not.toMatch(/\d ?(cm|mm|kg)\b/);
});
