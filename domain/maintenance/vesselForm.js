import { object } from 'yup';

import { createTextSchema } from '../formSchemas';
import { RECORD_FIELDS } from '../recordTypes';
import { collapseWhitespace } from '../text';
import { PREMIX_ENGINE_TYPE } from './labels';

const NEW_VESSEL = { name: '', engineType: 'four-stroke', defaultRatio: null };
const LISTED_RATIOS = [10, 16, 20, 24, 25, 30, 32, 33, 35, 40, 45, 50, 60, 70, 75, 80, 100];

export const VESSEL_SCHEMA = object({ name: createTextSchema('Name', RECORD_FIELDS.vessel.name) });

/** Returns the options of the ratio picker. They include `currentRatio`, which may be null. */
export function getRatioOptions(currentRatio) {
  const ratios = [...new Set([...LISTED_RATIOS, currentRatio])].filter(Boolean);
  return [
    { value: null, label: 'Not set' },
    ...ratios.sort((a, b) => a - b).map((ratio) => ({ value: ratio, label: `${ratio}:1` })),
  ];
}

/** Returns the form values for `vessel`, or for a new one if it is null. */
export function createVesselValues(vessel) {
  const { name, engineType, defaultRatio } = vessel ?? NEW_VESSEL;
  return { name, engineType, defaultRatio };
}

/** Converts valid form values to the fields of a vessel. */
export function toVesselFields({ name, engineType, defaultRatio }) {
  return {
    name: collapseWhitespace(name),
    engineType,
    defaultRatio: engineType === PREMIX_ENGINE_TYPE ? defaultRatio : null,
  };
}
