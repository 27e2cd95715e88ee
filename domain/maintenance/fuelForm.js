import { object } from 'yup';

import { pickChangedFields } from '../formChanges';
import { createRuleSchema, createTextSchema } from '../formSchemas';
import { findVolumeError, formatVolumeInput, parseLitres } from '../fuelUnits';
import { parseCost } from '../money';
import { parseDecimal } from '../numbers';
import { DEFAULT_RATIO, findRatioError, PREMIX_LITRES_RANGE } from '../premix';
import { RECORD_FIELDS } from '../recordTypes';
import { getDayInterval, getLocalDate } from '../time';
import {
  COST_SCHEMA,
  createDivisorValues,
  DIVISOR_SCHEMAS,
  formatCostInput,
  PAST_DATE_SCHEMA,
} from './formRules';
import { getTripTitle, PREMIX_ENGINE_TYPE } from './labels';
import { toDivisorFields, toTripFields } from './tripForm';

/**
 * The form's copy of the linked trip, with its divisors as they were when it was picked.
 * @typedef {{ id: string, title: string, isNew: boolean, hoursText?: string,
 *   distanceText?: string }} TripLink
 */

const getLitresRange = (isPremix) =>
  isPremix ? PREMIX_LITRES_RANGE : RECORD_FIELDS.fuelEntry.litres;

export const FUEL_ENTRY_SCHEMA = object({
  date: PAST_DATE_SCHEMA,
  volumeText: createRuleSchema((text, { fuelUnit, isPremix }) =>
    findVolumeError(text, fuelUnit, getLitresRange(isPremix)),
  ),
  costText: COST_SCHEMA,
  ratioText: createRuleSchema((text, { isPremix }) => (isPremix ? findRatioError(text) : null)),
  tripName: createTextSchema('Trip name', RECORD_FIELDS.trip.name),
  ...DIVISOR_SCHEMAS,
});

/** @returns {TripLink} */
export function createTripLink(trip) {
  return { id: trip.id, title: getTripTitle(trip), isNew: false, ...createDivisorValues(trip) };
}

/** @returns {TripLink} */
export function createNewTripLink(id) {
  return { id, title: 'New trip', isNew: true };
}

/** Returns the form values for `entry`, or for a new fill-up if it is null. `trip` may be null. */
export function createFuelEntryValues(entry, { vessel, trip, fuelUnit, timeZone }) {
  return {
    date: entry?.date ?? getLocalDate(Date.now(), timeZone),
    volumeText: entry ? formatVolumeInput(entry.litres, fuelUnit) : '',
    costText: formatCostInput(entry?.cost ?? null),
    isPremix: entry ? entry.premixRatio !== null : vessel?.engineType === PREMIX_ENGINE_TYPE,
    ratioText: String(entry?.premixRatio ?? vessel?.defaultRatio ?? DEFAULT_RATIO),
    tripLink: trip && createTripLink(trip),
    tripName: '',
    ...createDivisorValues(trip),
    fuelUnit,
    timeZone,
  };
}

/** Converts valid form values to the fields of a fill-up, except the derived `oilMl`. */
export function toFuelEntryFields(values) {
  const { vesselId, tripLink, date, volumeText, fuelUnit, costText, isPremix, ratioText } = values;
  return {
    vesselId,
    tripId: tripLink?.id ?? null,
    date,
    litres: parseLitres(volumeText, fuelUnit, getLitresRange(isPremix)),
    cost: parseCost(costText),
    premixRatio: isPremix ? parseDecimal(ratioText) : null,
  };
}

/** Returns what the form saves to its linked trip, or null if there is nothing. */
export function getLinkedTripChanges(values) {
  const { tripLink, tripName, date, timeZone } = values;
  if (!tripLink) return null;
  if (tripLink.isNew) {
    // Only the day is known. A trip that ends as it starts is shown without clock times.
    const start = getDayInterval(date, timeZone).start.toISOString();
    const tripValues = { ...values, name: tripName, start, end: start, isCompleted: true };
    return { id: tripLink.id, ...toTripFields(tripValues) };
  }
  const changes = pickChangedFields(toDivisorFields(values), toDivisorFields(tripLink));
  return Object.keys(changes).length > 0 ? { id: tripLink.id, ...changes } : null;
}
