/** The `<sym>` written for each location kind. These are Garmin's names, which other makers read. */
export const SYMBOLS_BY_KIND = {
  location: 'Waypoint',
  fish: 'Fishing Area',
  snag: 'Stump',
  obstacle: 'Danger Area',
  mooring: 'Anchor',
  hotspot: 'Fishing Hot Spot Facility',
};

// The first match wins, so "Fishing Hot Spot" is a hotspot and "Rockfish" is a fish.
const KIND_PATTERNS = [
  ['hotspot', /hot ?spot|\bfad\b|attractor|ledge|drop ?off/],
  ['fish', /fish|bass|trout|shark|marlin|tuna|lobster|crab|bait/],
  ['snag', /snag|stump|brush|weed|laydown|\blogs?\b|underwater tree/],
  ['obstacle', /danger|hazard|skull|wreck|rock|reef|obstruct|obstacle|shoal|shallow|caution/],
  ['mooring', /anchor|mooring|marina|dock|jetty|pier|harbou?r|berth/],
];

/** Returns the location kind that a GPX point's `type` names, or else that its `symbol` suggests. */
export function guessLocationKind({ symbol, type }) {
  if (Object.hasOwn(SYMBOLS_BY_KIND, type)) return type;
  const description = `${symbol} ${type}`.toLowerCase().replace(/[_-]/g, ' ');
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? 'location';
}
