// The app must never save what the server would reject.
import { getFieldEntries, RECORD_TYPES } from '../../domain/recordTypes';
import openapi from '../../server/openapi.json';

const { schemas } = openapi.components;
const PATTERN_SAMPLES = {
  id: '5a3b1e00-0001-4000-8000-00000000000f',
  timestamp: '2026-03-14T06:42:00.000Z',
  date: '2026-03-14',
};

function getServerSchema(type) {
  const [recordReference] = schemas.RecordSet.properties[type].items.anyOf;
  return schemas[recordReference.$ref.split('/').at(-1)];
}

function getServerFieldKind({ type, enum: values, pattern }) {
  if (values) return 'choice';
  if (!pattern) return type === 'string' ? 'text' : type;
  return Object.keys(PATTERN_SAMPLES).find((kind) => RegExp(pattern).test(PATTERN_SAMPLES[kind]));
}

/** Converts a JSON Schema property to the form of the app's field declarations. */
function convertServerField(property) {
  const [variant, nullVariant] = property.anyOf ?? [property];
  return {
    kind: getServerFieldKind(variant),
    min: variant.minimum,
    max: variant.maximum,
    maxLength: variant.maxLength,
    values: variant.enum,
    isRequired: variant.minLength > 0 || undefined,
    isNullable: nullVariant && true,
  };
}

test('the app and the server declare the same record types', () => {
  expect(Object.keys(schemas.RecordSet.properties)).toEqual(RECORD_TYPES);
});

test.each(RECORD_TYPES)(
  'the app and the server declare the same fields and limits for %s',
  (type) => {
    const appFields = getFieldEntries(type).map(([name, { defaultValue, ...field }]) => [
      name,
      field,
    ]);
    const serverFields = Object.entries(getServerSchema(type).properties).map(
      ([name, property]) => [name, convertServerField(property)],
    );
    expect(Object.fromEntries(appFields)).toEqual(Object.fromEntries(serverFields));
  },
);
