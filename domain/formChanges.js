/** Returns the entries of `fields` that differ from `initialFields`. */
export function pickChangedFields(fields, initialFields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== initialFields[name]),
  );
}

/**
 * Returns what a form saves: every field of a new record, or the edited fields of a stored one. An
 * untouched field then keeps its precision, and another phone's edit of it survives.
 * @param {(values: object) => object} toFields Converts form values to record fields.
 */
export function getFormChanges(toFields, values, initialValues) {
  const fields = toFields(values);
  const changes = values.isNew ? fields : pickChangedFields(fields, toFields(initialValues));
  return { ...changes, id: values.id };
}
