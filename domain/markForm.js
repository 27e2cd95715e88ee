import { mixed, object } from 'yup';

import { createNumberSchema, createPositionSchema, createTextSchema } from './formSchemas';
import { formatDecimal, parseDecimal } from './numbers';
import { createPositionInput, resolvePositionInput } from './positionInput';
import { RECORD_FIELDS } from './recordTypes';
import { collapseWhitespace } from './text';
import { feetToMetres, metresToFeet } from './units';

const { name: NAME_FIELD, notes: NOTES_FIELD } = RECORD_FIELDS.location;
const MAX_DEPTH_M = RECORD_FIELDS.mooring.depthM.max;
const DEFAULT_MOORING_TYPE = 'buoy';

/** The unit in which a depth is typed. */
export const DEPTH_UNITS = {
  metric: { symbol: 'm', fromMetres: (metres) => metres, toMetres: (metres) => metres },
  imperial: { symbol: 'ft', fromMetres: metresToFeet, toMetres: feetToMetres },
};

function createDepthSchema([kind, units], schema) {
  if (kind !== 'mooring') return schema;
  const { symbol, fromMetres } = DEPTH_UNITS[units];
  const max = Math.ceil(fromMetres(MAX_DEPTH_M));
  return createNumberSchema({ label: 'Depth', min: 0, max, unit: symbol });
}

/** A blank name is allowed: the mark gets a default one. */
export const MARK_FORM_SCHEMA = object({
  name: createTextSchema('Name', { maxLength: NAME_FIELD.maxLength }),
  position: createPositionSchema({ isRequired: true }),
  depth: mixed().when(['kind', 'units'], createDepthSchema),
  notes: createTextSchema('Notes', NOTES_FIELD),
});

/** Returns the form's values for a new mark, at `coordinates` or else at the GPS position. */
export function createNewMarkValues({ id, kind, coordinates, units }) {
  return {
    id,
    kind,
    name: '',
    position: coordinates ? createPositionInput('pin', coordinates) : createPositionInput('auto'),
    mooringType: DEFAULT_MOORING_TYPE,
    depth: '',
    notes: '',
    photos: [],
    units,
  };
}

/** Returns the form's values for editing `location`. */
export function createStoredMarkValues(location, units) {
  const { id, kind, name, notes, photos, mooring } = location;
  const depthM = mooring?.depthM ?? null;
  return {
    id,
    kind,
    name,
    position: createPositionInput('stored', location),
    mooringType: mooring?.type ?? DEFAULT_MOORING_TYPE,
    depth: depthM === null ? '' : formatDecimal(DEPTH_UNITS[units].fromMetres(depthM), 1),
    notes,
    photos,
    units,
  };
}

function parseDepthM({ depth, units }) {
  if (depth.trim() === '') return null;
  // The limit in feet is rounded up, so its conversion can pass the limit in metres.
  return Math.min(MAX_DEPTH_M, DEPTH_UNITS[units].toMetres(parseDecimal(depth)));
}

/**
 * Returns the fields to save for validated form `values`. With `initialValues`, from an edit, it
 * omits each untouched field, which then keeps its stored value and precision.
 * @param {(coordinates: object) => string} getDefaultName Names a mark whose name is blank.
 */
export function toLocationChanges(values, initialValues, getDefaultName) {
  const isChanged = (fieldName) => !initialValues || values[fieldName] !== initialValues[fieldName];
  const { coordinates } = resolvePositionInput(values.position);
  const changes = values.position.source === 'stored' ? {} : { ...coordinates };
  if (isChanged('kind')) changes.kind = values.kind;
  if (isChanged('name'))
    changes.name = collapseWhitespace(values.name) || getDefaultName(coordinates);
  if (isChanged('notes')) changes.notes = values.notes;
  if (values.kind === 'mooring') {
    changes.mooring = { type: values.mooringType };
    if (isChanged('depth') || isChanged('kind')) changes.mooring.depthM = parseDepthM(values);
  }
  return changes;
}
