import { formatCount, joinPhrases } from '../text';

const RECORD_COUNT_NOUNS = {
  fuelEntry: ['fill-up'],
  trip: ['trip'],
  serviceEntry: ['service entry', 'service entries'],
  reminder: ['due date'],
};

/** Says what is deleted with a vessel. `counts` is the number of its records by record type. */
export function describeVesselDeletion(counts) {
  const parts = Object.entries(RECORD_COUNT_NOUNS)
    .filter(([type]) => counts[type] > 0)
    .map(([type, nouns]) => formatCount(counts[type], ...nouns));
  if (parts.length === 0) return 'It has no entries.';
  return `Its ${joinPhrases(parts)} will be deleted with it.`;
}

/** Says what happens to a deleted trip's `fillUpCount` fill-ups. */
export function describeTripDeletion(fillUpCount) {
  if (fillUpCount === 0) return 'It has no fill-ups.';
  return `Its ${formatCount(fillUpCount, 'fill-up')} will stay in the Fuel Log with no trip.`;
}
