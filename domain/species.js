import { isWithinRegion } from './regions';
import { normalizeText } from './text';

/** @typedef {import('../services/api/schema').components['schemas']['SpeciesRecord']} Species */

export const HABITAT_LABELS = {
  estuary: 'Estuary',
  beach: 'Beach',
  reef: 'Reef',
  pelagic: 'Pelagic',
  freshwater: 'Freshwater',
};

const RULE_URL_FIELDS = {
  limits: 'limitsUrl',
  closedSeasons: 'closedSeasonUrl',
  spawning: 'spawningUrl',
};

// Anglers write "large-mouth" as "largemouth" and "nor'west" as "norwest".
function normalizeName(name) {
  return normalizeText(name).replace(/[-']/g, '');
}

// Lower is better: the whole name, the start of one of its words, then anywhere in any name.
function getMatchRank(species, query) {
  const names = [species.commonName, ...species.otherNames].map(normalizeName);
  if (names[0] === query) return 0;
  if (names.includes(query)) return 1;
  if (` ${names[0]}`.includes(` ${query}`)) return 2;
  const allNames = [...names, normalizeName(species.scientificName)];
  const searchText = allNames.map((name) => name.replaceAll(' ', '')).join('|');
  return query.split(' ').every((word) => searchText.includes(word)) ? 3 : null;
}

/**
 * Returns the species of `habitat` that have `text` in any of their names, best match first and
 * otherwise in alphabetical order.
 * @param {Species[]} speciesList
 */
export function searchSpecies(speciesList, { text = '', habitat = null }) {
  const query = normalizeName(text);
  return speciesList
    .filter((species) => !habitat || species.habitats.includes(habitat))
    .map((species) => ({ species, rank: getMatchRank(species, query) }))
    .filter(({ rank }) => rank !== null)
    .sort((a, b) => a.rank - b.rank || a.species.commonName.localeCompare(b.species.commonName))
    .map(({ species }) => species);
}

/** Returns the species whose common name, or failing that whose other name, is exactly `name`. */
export function findSpeciesByName(speciesList, name) {
  const isMatch = (candidate) => normalizeName(candidate) === normalizeName(name);
  return (
    speciesList.find((species) => isMatch(species.commonName)) ??
    speciesList.find((species) => species.otherNames.some(isMatch))
  );
}

/** Returns the other name that explains why `species` matches `text`, if its common name does not. */
export function findMatchingOtherName(species, text) {
  const isMatch = (name) => normalizeName(name).includes(normalizeName(text));
  return isMatch(species.commonName) ? undefined : species.otherNames.find(isMatch);
}

/** Returns the no-take rules of `regionCode`, or those of every region if `regionCode` is null. */
export function getNoTakeRules(species, regionCode) {
  return species.noTake.filter(
    (rule) => !regionCode || isWithinRegion(regionCode, rule.regionCode),
  );
}

/** Returns whether every fish of `species` must be released, whatever its sex or origin. */
export function mustRelease(species, regionCode) {
  return getNoTakeRules(species, regionCode).some((rule) => !rule.appliesTo);
}

/**
 * Returns the page for each rule topic in `regionCode`. A topic with no page of its own gets the
 * region's general rules page and `isGeneral`; if there is none either, its `url` is null.
 * @returns {{ topic: keyof typeof RULE_URL_FIELDS, url: string | null, isGeneral: boolean }[]}
 */
export function getRuleLinks(species, regionCode) {
  const links =
    species.links.find((candidate) => candidate.regionCode === regionCode) ??
    species.links.find((candidate) => isWithinRegion(regionCode, candidate.regionCode));
  return Object.entries(RULE_URL_FIELDS).map(([topic, field]) => ({
    topic,
    url: links?.[field] ?? links?.rulesUrl ?? null,
    isGeneral: !links?.[field],
  }));
}

/** Returns 'No take', or 'Females: no take' for a rule that covers only part of a species. */
export function formatNoTakeLabel({ appliesTo }) {
  return appliesTo ? `${appliesTo}: no take` : 'No take';
}

export function isVenomous(species) {
  return species.warnings.some((warning) => warning.kind === 'venomous');
}
