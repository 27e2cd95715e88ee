import { MOON_PHASE_LABELS } from './moon';
import { fields, isValidFieldValue, NOTES_MAX_LENGTH } from './recordFields';

const { boolean, choice, date, id, integer, nullable, number, requiredText, text } = fields;
const { timestamp, withDefault } = fields;

const latitude = number(-90, 90);
const longitude = number(-180, 180);
const notes = text(NOTES_MAX_LENGTH);
const cost = nullable(number(0, 10_000_000));
const premixRatio = nullable(integer(10, 100));

/** The fields that every synced record has. */
export const COMMON_FIELDS = {
  id: id(),
  createdAt: timestamp(),
  updatedAt: timestamp(),
  deleted: boolean(),
};

/** The content fields of each synced record type, with the limits that the server also enforces. */
export const RECORD_FIELDS = {
  catch: {
    speciesId: nullable(text()),
    speciesName: requiredText(),
    caughtAt: timestamp(),
    timeZone: requiredText(),
    weightKg: nullable(number(0, 1000)),
    lengthCm: nullable(number(0, 1000)),
    count: withDefault(integer(1, 999), 1),
    released: boolean(),
    methodType: nullable(choice(['lure', 'bait', 'fly'])),
    methodColour: text(),
    methodDetail: text(),
    technique: text(),
    bottom: nullable(choice(['sand', 'reef', 'weed', 'mud', 'rock', 'drop-off', 'other'])),
    lat: nullable(latitude),
    lon: nullable(longitude),
    tideState: withDefault(choice(['rising', 'falling', 'high', 'low', 'unknown']), 'unknown'),
    tideTime: nullable(timestamp()),
    tideIsManual: boolean(),
    moonPhase: choice(Object.keys(MOON_PHASE_LABELS)),
    moonIllum: number(0, 1),
    moonIsManual: boolean(),
    notes,
  },
  location: {
    kind: choice(['location', 'fish', 'snag', 'obstacle', 'mooring', 'hotspot']),
    name: requiredText(),
    lat: latitude,
    lon: longitude,
    notes,
  },
  mooring: {
    locationId: id(),
    type: choice(['buoy', 'pen', 'anchorage', 'jetty']),
    depthM: nullable(number(0, 1000)),
  },
  photo: {
    ownerId: id(),
    width: integer(1, 20_000),
    height: integer(1, 20_000),
    sortOrder: withDefault(integer(0, 999), 0),
  },
  vessel: {
    name: requiredText(),
    engineType: choice(['four-stroke', 'two-stroke-premix', 'diesel', 'other']),
    defaultRatio: premixRatio,
  },
  trip: {
    vesselId: id(),
    name: text(),
    start: timestamp(),
    end: nullable(timestamp()),
    timeZone: requiredText(),
    distanceNm: nullable(number(0, 100_000)),
    engineHours: nullable(number(0, 10_000)),
  },
  fuelEntry: {
    vesselId: id(),
    tripId: nullable(id()),
    date: date(),
    litres: number(0.1, 100_000),
    cost,
    premixRatio,
    oilMl: nullable(integer(0, 50_000)),
  },
  serviceEntry: {
    vesselId: id(),
    date: date(),
    description: requiredText(NOTES_MAX_LENGTH),
    cost,
  },
  reminder: {
    vesselId: id(),
    kind: choice(['service', 'registration', 'flares', 'epirb', 'licence', 'other']),
    label: text(),
    dueDate: date(),
  },
};

export const RECORD_TYPES = Object.keys(RECORD_FIELDS);

/** The record types that belong to a vessel. */
export const VESSEL_CHILD_TYPES = RECORD_TYPES.filter((type) => 'vesselId' in RECORD_FIELDS[type]);

const FIELD_ENTRIES = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, Object.entries({ ...COMMON_FIELDS, ...RECORD_FIELDS[type] })]),
);

/** Returns `[name, field]` for the common and content fields of `type`. */
export function getFieldEntries(type) {
  return FIELD_ENTRIES[type];
}

/** Returns the names of the common and content fields of `type`. */
export function getFieldNames(type) {
  return FIELD_ENTRIES[type].map(([name]) => name);
}

/** Returns a copy of `values` in which each missing field has its default. */
export function applyFieldDefaults(type, values) {
  const record = { ...values };
  for (const [name, field] of FIELD_ENTRIES[type]) {
    if (record[name] === undefined) record[name] = field.defaultValue;
  }
  return record;
}

/** Returns whether every declared field of `record` is valid. */
export function isValidRecord(type, record) {
  return FIELD_ENTRIES[type].every(([name, field]) => isValidFieldValue(field, record[name]));
}

/** Throws a RangeError that names the first invalid field of `record`. */
export function validateRecord(type, record) {
  for (const [name, field] of FIELD_ENTRIES[type]) {
    if (!isValidFieldValue(field, record[name])) {
      throw new RangeError(`Invalid value for ${type}.${name} in record ${record.id}`);
    }
  }
}
