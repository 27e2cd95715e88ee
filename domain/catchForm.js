import { object } from 'yup';

import { getFormChanges } from './formChanges';
import {
  createNumberSchema,
  createPositionSchema,
  createRuleSchema,
  createTextSchema,
  findFutureTimeError,
} from './formSchemas';
import { getMoon, getTypicalIllumination } from './moon';
import { findNumberError, formatDecimal, parseDecimal } from './numbers';
import { createPositionInput, resolvePositionInput } from './positionInput';
import { RECORD_FIELDS } from './recordTypes';
import { collapseWhitespace } from './text';
import { getDeviceTimeZone, getTimeZone, MINUTE_MS } from './time';
import {
  cmToInches,
  fromPoundsAndOunces,
  inchesToCm,
  kgToPounds,
  toPoundsAndOunces,
} from './units';

const FIELDS = RECORD_FIELDS.catch;
const MAX_AUTO_POSITION_AGE_MS = 30 * MINUTE_MS;
const COPIED_FIELDS = [
  ...['speciesId', 'speciesName', 'caughtAt', 'released', 'methodType', 'methodColour'],
  ...['methodDetail', 'technique', 'bottom', 'notes', 'tideIsManual', 'moonIsManual'],
];

const MEASUREMENT_RULES = {
  metric: {
    weight: { label: 'Weight', min: 0, max: FIELDS.weightKg.max, unit: 'kg' },
    length: { label: 'Length', min: 0, max: FIELDS.lengthCm.max, unit: 'cm' },
  },
  imperial: {
    // One pound under the limit, which leaves room for the ounces.
    weight: {
      label: 'Weight',
      min: 0,
      max: Math.floor(kgToPounds(FIELDS.weightKg.max)) - 1,
      unit: 'lb',
    },
    length: {
      label: 'Length',
      min: 0,
      max: Math.floor(cmToInches(FIELDS.lengthCm.max)),
      unit: 'in',
    },
  },
};

function findOuncesError(text, { weightText }) {
  const max = parseDecimal(weightText) ? 16 : 999;
  return findNumberError(text, { label: 'Ounces', min: 0, max });
}

export const catchSchema = object({
  speciesName: createTextSchema('Species', FIELDS.speciesName),
  caughtAt: createRuleSchema(findFutureTimeError),
  weightText: createRuleSchema((text, { units }) =>
    findNumberError(text, MEASUREMENT_RULES[units].weight),
  ),
  ouncesText: createRuleSchema(findOuncesError),
  lengthText: createRuleSchema((text, { units }) =>
    findNumberError(text, MEASUREMENT_RULES[units].length),
  ),
  countText: createNumberSchema({
    ...FIELDS.count,
    label: 'Count',
    isInteger: true,
    isRequired: true,
  }),
  methodColour: createTextSchema('Colour', FIELDS.methodColour),
  methodDetail: createTextSchema('Type', FIELDS.methodDetail),
  technique: createTextSchema('Technique', FIELDS.technique),
  notes: createTextSchema('Notes', FIELDS.notes),
  position: createPositionSchema(),
});

function pickFields(source, names) {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

function formatMeasurements({ weightKg, lengthCm }, units) {
  const isMetric = units === 'metric';
  const texts = { weightText: '', ouncesText: '', lengthText: '' };
  if (lengthCm !== null)
    texts.lengthText = formatDecimal(isMetric ? lengthCm : cmToInches(lengthCm), 2);
  if (weightKg === null) return texts;
  if (isMetric) return { ...texts, weightText: formatDecimal(weightKg, weightKg < 1 ? 3 : 2) };
  const { pounds, ounces } = toPoundsAndOunces(weightKg);
  return { ...texts, weightText: String(pounds), ouncesText: String(ounces) };
}

/** Returns the form values that edit the stored catch `record`. */
export function createEditValues(record, units) {
  return {
    ...pickFields(record, [...COPIED_FIELDS, 'id', 'timeZone', 'photos']),
    ...pickFields(record, ['tideState', 'tideTime', 'moonPhase', 'moonIllum']),
    ...formatMeasurements(record, units),
    isNew: false,
    units,
    countText: String(record.count),
    position:
      record.lat === null ? createPositionInput('none') : createPositionInput('stored', record),
  };
}

/** Returns the form values of a catch made now. `preset` has the fields to start from. */
export function createNewValues(id, units, preset) {
  return {
    id,
    isNew: true,
    units,
    speciesId: null,
    speciesName: '',
    caughtAt: new Date().toISOString(),
    timeZone: getDeviceTimeZone(),
    weightText: '',
    ouncesText: '',
    lengthText: '',
    countText: '1',
    released: false,
    methodType: null,
    methodColour: '',
    methodDetail: '',
    technique: '',
    bottom: null,
    position: createPositionInput('auto'),
    tideState: 'unknown',
    tideTime: null,
    tideIsManual: false,
    moonPhase: null,
    moonIllum: null,
    moonIsManual: false,
    notes: '',
    photos: [],
    ...preset,
  };
}

/** Returns the lure, bait or fly of `record`, which the next catch starts with. */
export function getMethodPreset(record) {
  return pickFields(record, ['methodType', 'methodColour', 'methodDetail']);
}

/** Returns what "Log Another" repeats from `record`. */
export function getRepeatPreset(record) {
  return {
    ...getMethodPreset(record),
    ...pickFields(record, ['speciesId', 'speciesName', 'technique']),
  };
}

/** Returns whether a fix taken at `fixTime` can be assumed to be where the fish was caught. */
export function canAttachFix(caughtAt, fixTime) {
  return Math.abs(fixTime - Date.parse(caughtAt)) <= MAX_AUTO_POSITION_AGE_MS;
}

const getCoordinates = (values) => resolvePositionInput(values.position).coordinates;

function hasMoved(values, initialValues) {
  const [current, initial] = [getCoordinates(values), getCoordinates(initialValues)];
  return current?.lat !== initial?.lat || current?.lon !== initial?.lon;
}

/** Returns the time zone of the catch: that of its position, once the form has changed it. */
export function getCatchTimeZone(values, initialValues) {
  const coordinates = getCoordinates(values);
  return coordinates && hasMoved(values, initialValues)
    ? getTimeZone(coordinates)
    : values.timeZone;
}

/** Returns whether the tide is to be predicted, rather than kept as stored or as the user set it. */
export function shouldPredictTide(values, initialValues) {
  if (values.tideIsManual) return false;
  const hasTimeChanged = values.caughtAt !== initialValues.caughtAt;
  return (
    values.isNew || initialValues.tideIsManual || hasTimeChanged || hasMoved(values, initialValues)
  );
}

/** Returns the `moonPhase` and `moonIllum` that the form shows and saves. */
export function getCatchMoon(values, initialValues) {
  const { moonPhase, moonIllum, moonIsManual, caughtAt } = values;
  const isUnchanged =
    !values.isNew &&
    moonIsManual === initialValues.moonIsManual &&
    (moonIsManual ? moonPhase === initialValues.moonPhase : caughtAt === initialValues.caughtAt);
  if (isUnchanged) return { moonPhase: initialValues.moonPhase, moonIllum };
  return moonIsManual
    ? { moonPhase, moonIllum: getTypicalIllumination(moonPhase) }
    : getMoon(caughtAt);
}

function parseMeasurements({ weightText, ouncesText, lengthText, units }) {
  const [weight, ounces, length] = [weightText, ouncesText, lengthText].map(parseDecimal);
  if (units === 'metric') return { weightKg: weight, lengthCm: length };
  const hasWeight = weight !== null || ounces !== null;
  return {
    weightKg: hasWeight ? fromPoundsAndOunces(weight ?? 0, ounces ?? 0) : null,
    lengthCm: length === null ? null : inchesToCm(length),
  };
}

function convertValues(values, initialValues) {
  const coordinates = getCoordinates(values);
  return {
    ...pickFields(values, [...COPIED_FIELDS, 'tideState', 'tideTime']),
    ...parseMeasurements(values),
    ...getCatchMoon(values, initialValues),
    speciesName: collapseWhitespace(values.speciesName),
    count: parseDecimal(values.countText),
    timeZone: getCatchTimeZone(values, initialValues),
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
  };
}

/** Returns the fields to save from valid form values: for an edit, only the changed ones. */
export function getCatchChanges(values, initialValues) {
  const toFields = (formValues) => convertValues(formValues, initialValues);
  return getFormChanges(toFields, values, initialValues);
}
