export const KNOT_CATEGORY_LABELS = { fishing: 'Fishing', boating: 'Boating' };
export const KNOT_LINE_LABELS = { mono: 'Mono', braid: 'Braid', terminal: 'Terminal' };

/**
 * Returns the non-empty groups of the `knots` in `category`, each sorted by `order`: one group per
 * line, then one with `line` null. A non-null `selectedLine` returns only that line's group.
 */
export function groupKnots(knots, category, selectedLine = null) {
  const sortedKnots = knots
    .filter((knot) => knot.category === category)
    .sort((first, second) => first.order - second.order || first.name.localeCompare(second.name));
  const lines = selectedLine ? [selectedLine] : [...Object.keys(KNOT_LINE_LABELS), null];
  return lines
    .map((line) => ({ line, knots: sortedKnots.filter((knot) => knot.line === line) }))
    .filter((group) => group.knots.length > 0);
}

/** Returns the distinct labels of `knot`: its category, its line if it has one, and its tags. */
export function getKnotLabels({ category, line, tags }) {
  const labels = [KNOT_CATEGORY_LABELS[category], KNOT_LINE_LABELS[line], ...tags];
  return [...new Set(labels.filter(Boolean))];
}
