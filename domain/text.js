const NON_ASCII_OR_DOUBLE_SPACE = /[^ -~]| {2}/;

/** Trims `text` and collapses each run of white space to one space. */
export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the form of `text` used for matching: lower case, with no accents or curly quotes. */
export function normalizeText(text) {
  // Most text needs none of the steps below, and they run for every record of a sync or an import.
  if (!NON_ASCII_OR_DOUBLE_SPACE.test(text)) return text.trim().toLowerCase();
  return collapseWhitespace(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

/** Returns the normalised words of a search `text`. */
export function splitSearchWords(text) {
  return normalizeText(text).split(' ').filter(Boolean);
}

/** Upper-cases the first character of `text`. */
export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats `value` with thousands separators: '1,200'. */
export function formatNumber(value) {
  return value.toLocaleString('en-AU');
}

/** Joins `phrases` as in a sentence: 'a, b and c'. Hermes has no `Intl.ListFormat`. */
export function joinPhrases(phrases) {
  if (phrases.length < 2) return phrases.join('');
  return `${phrases.slice(0, -1).join(', ')} and ${phrases[phrases.length - 1]}`;
}

/** Formats a count with its noun: '1 catch', '1,200 catches'. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a number of catches: '1 catch', '7 catches'. */
export function formatCatchCount(count) {
  return formatCount(count, 'catch', 'catches');
}
