import {
  catchSchema,
  createEditValues,
  createNewValues,
  getCatchChanges,
} from '../../domain/catchForm';
import { getNearestTimeOnClock } from '../../domain/catchTime';
import { getMoon } from '../../domain/moon';
import { createPositionInput } from '../../domain/positionInput';
import { applyFieldDefaults } from '../../domain/recordTypes';
import { createCatch } from '../support/createCatch';

function getEditChanges(recordOverrides, edits, units = 'metric') {
  const record = applyFieldDefaults(
    'catch',
    createCatch({ id: 'id', photos: [], ...recordOverrides }),
  );
  const initialValues = createEditValues(record, units);
  return getCatchChanges({ ...initialValues, ...edits }, initialValues);
}

function getNewFields(edits, units = 'metric') {
  const initialValues = createNewValues('id', units, { speciesName: 'Snapper' });
  return getCatchChanges({ ...initialValues, ...edits }, initialValues);
}

test.each(['3,5', ' 3.5 '])('the weight %j is 3.5 kg', (weightText) => {
  expect(getNewFields({ weightText }).weightKg).toBe(3.5);
});

test('5 lb 4 oz is stored in kilograms', () => {
  const { weightKg } = getNewFields({ weightText: '5', ouncesText: '4' }, 'imperial');

  expect(weightKg).toBeCloseTo(2.38136, 5);
});

test('a blank measurement is null', () => {
  expect(getNewFields({}, 'imperial')).toMatchObject({ weightKg: null, lengthCm: null });
});

test.each([
  ['metric', { weightText: '1001' }, 'Weight must be between 0 and 1,000 kg'],
  ['metric', { lengthText: '-1' }, 'Length must be between 0 and 1,000 cm'],
  ['metric', { countText: '0' }, 'Count must be between 1 and 999'],
  ['metric', { countText: '1.5' }, 'Count must be a whole number'],
  ['metric', { notes: 'x'.repeat(10_001) }, 'Notes can have at most 10,000 characters'],
  ['imperial', { weightText: '5', ouncesText: '20' }, 'Ounces must be between 0 and 16'],
])('in %s units, case %# is refused with its limit', (units, edits, message) => {
  const values = createNewValues('id', units, { speciesName: 'Snapper', ...edits });

  expect(() => catchSchema.validateSync(values)).toThrow(message);
});

test('an edit saves only the changed field, so other values are not rounded', () => {
  const record = { weightKg: 2.4, lengthCm: 61.234, lat: -27.123456789, lon: 153.1 };

  expect(getEditChanges(record, { notes: 'New' }, 'imperial')).toEqual({ id: 'id', notes: 'New' });
});

test('the moon follows a changed time', () => {
  const caughtAt = '2026-11-24T12:00:00.000Z';

  expect(getEditChanges({}, { caughtAt })).toMatchObject(getMoon(caughtAt));
});

test('a moon that the user set stays when the time changes', () => {
  const changes = getEditChanges({ moonIsManual: true }, { caughtAt: '2026-11-24T12:00:00.000Z' });

  expect(changes).not.toHaveProperty('moonPhase');
});

test('the time zone follows a changed position', () => {
  const position = createPositionInput('pin', { lat: -32, lon: 115.8 });

  expect(getEditChanges({}, { position }).timeZone).toBe('Australia/Perth');
});

test('a tide time just after midnight belongs to the day after a late catch', () => {
  const time = getNearestTimeOnClock('00:40', '2026-12-15T13:30:00.000Z', 'Australia/Brisbane');

  expect(time).toBe('2026-12-15T14:40:00.000Z');
});
