/** Replaces the spaces of a short `text` with no-break spaces, so that it wraps as one word. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}

/** Joins short `phrases` with middle dots. A line can break only after a dot. */
export function joinWithDots(phrases) {
  return phrases.map(preventLineBreaks).join('\u00a0· ');
}

/** Adds a zero-width space before the "@" of `email`, so that a long address wraps there. */
export function addEmailLineBreak(email) {
  return email.replace('@', '\u200b@');
}

/**
 * Makes each space after a number non-breaking, so that a line never ends between '0.9' and 'kg',
 * or inside a latitude. For text on screen, not for text that is copied or saved.
 */
export function bindNumbers(text) {
  return text.replace(/(\d[°′]?) /g, '$1\u00a0');
}
