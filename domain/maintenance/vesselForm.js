import { object } from 'yup';

import { createRuleSchema, createTextSchema } from '../formSchemas';
import { parseDecimal } from '../numbers';
import { findRatioError } from '../premix';
import { RECORD_FIELDS } from '../recordTypes';
import { collapseWhitespace } from '../text';
import { formatNumberInput } from './formRules';
import { PREMIX_ENGINE_TYPE } from './labels';

const NEW_VESSEL = { name: '', engineType: 'four-stroke', defaultRatio: null };

export const VESSEL_SCHEMA = object({
  name: createTextSchema('Name', RECORD_FIELDS.vessel.name),
  ratioText: createRuleSchema((text, { engineType }) =>
    engineType === PREMIX_ENGINE_TYPE && text.trim() !== '' ? findRatioError(text) : null,
  ),
});

/** Returns the form values for `vessel`, or for a new one if it is null. */
export function createVesselValues(vessel) {
  const { name, engineType, defaultRatio } = vessel ?? NEW_VESSEL;
  return { name, engineType, ratioText: formatNumberInput(defaultRatio) };
}

/** Converts valid form values to the fields of a vessel. */
export function toVesselFields({ name, engineType, ratioText }) {
  const defaultRatio = engineType === PREMIX_ENGINE_TYPE ? parseDecimal(ratioText) : null;
  return { name: collapseWhitespace(name), engineType, defaultRatio };
}
