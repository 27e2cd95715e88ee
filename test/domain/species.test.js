import speciesList from '../../assets/seed/species.json';
import {
  findMatchingOtherName,
  findSpeciesByName,
  getNoTakeRules,
  getRuleLinks,
  searchSpecies,
} from '../../domain/species';

const QUEENSLAND_RULES_URL =
  'https://www.qld.gov.au/recreation/activities/boating-fishing/rec-fishing/rules';

const getSpecies = (id) => speciesList.find((species) => species.id === id);
const searchIds = (filter) => searchSpecies(speciesList, filter).map(({ id }) => id);
const getRuleUrls = (id, regionCode) =>
  getRuleLinks(getSpecies(id), regionCode).map(({ url }) => url);

describe('searchSpecies', () => {
  test.each([
    ['squire', 'snapper'],
    [' JEWIE ', 'mulloway'],
    ['plectropomus', 'coral-trout'],
    ['māori', 'humphead-maori-wrasse'],
    ['nor’west', 'spangled-emperor'],
    ['red throat', 'redthroat-emperor'],
    ['coraltrout', 'coral-trout'],
    ['whiting sand', 'sand-whiting'],
  ])('finds %j', (text, expectedId) => {
    expect(searchIds({ text })).toEqual([expectedId]);
  });

  test.each([
    ['snapper', 'snapper'],
    ['GT', 'giant-trevally'],
    ['bream', 'yellowfin-bream'],
  ])('ranks the exact name %j first', (text, expectedId) => {
    expect(searchIds({ text })[0]).toBe(expectedId);
  });

  test('matches pattern characters literally', () => {
    expect(searchIds({ text: '.*' })).toEqual([]);
  });

  test('combines the text and the habitat', () => {
    expect(searchIds({ text: 'cod', habitat: 'freshwater' })).toEqual([
      'mary-river-cod',
      'murray-cod',
    ]);
  });

  test('sorts alphabetically when there is no text', () => {
    const unsortedList = [getSpecies('tailor'), getSpecies('cobia')];

    expect(searchSpecies(unsortedList, {}).map(({ id }) => id)).toEqual(['cobia', 'tailor']);
  });
});

describe('findSpeciesByName', () => {
  test('matches another name in any case', () => {
    expect(findSpeciesByName(speciesList, 'potato COD ').id).toBe('potato-rockcod');
  });

  test('does not match part of a name', () => {
    expect(findSpeciesByName(speciesList, 'potato')).toBeUndefined();
  });
});

test('findMatchingOtherName returns nothing if the common name matches', () => {
  expect(findMatchingOtherName(getSpecies('snapper'), 'snap')).toBeUndefined();
});

describe('getNoTakeRules', () => {
  test('leaves out the rules of other regions', () => {
    expect(getNoTakeRules(getSpecies('estuary-cod'), 'AU-QLD')).toEqual([]);
  });

  test('applies a national rule to a state', () => {
    expect(getNoTakeRules({ noTake: [{ regionCode: 'AU' }] }, 'AU-QLD')).toHaveLength(1);
  });

  test('returns every rule if the region is unknown', () => {
    const rules = getNoTakeRules(getSpecies('queensland-groper'), null);

    expect(rules.map(({ regionCode }) => regionCode)).toEqual(['AU-QLD', 'AU-NSW', 'AU-WA']);
  });
});

describe('getRuleLinks', () => {
  test('gives a coral reef fish the spawning closures page', () => {
    expect(getRuleUrls('coral-trout', 'AU-QLD')[2]).toMatch(/#coral-reef-fin-fish-closures$/);
  });

  test('gives another tidal fish the general page for spawning closures', () => {
    expect(getRuleLinks(getSpecies('snapper'), 'AU-QLD')[2]).toEqual({
      topic: 'spawning',
      url: QUEENSLAND_RULES_URL,
      isGeneral: true,
    });
  });

  test('gives a freshwater fish none of the tidal pages', () => {
    expect(getRuleUrls('murray-cod', 'AU-QLD')).toEqual(Array(3).fill(QUEENSLAND_RULES_URL));
  });

  test('has no URL in a region with no links', () => {
    expect(getRuleUrls('snapper', 'NZ')).toEqual([null, null, null]);
  });
});
