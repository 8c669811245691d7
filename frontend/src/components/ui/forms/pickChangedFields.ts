import { isEqual, pickBy } from 'es-toolkit';

/** Leaves out what the user did not edit, so that saving never reverts a value pulled meanwhile. */
export function pickChangedFields<Fields extends Record<string, unknown>>(
  fields: Fields,
  initialFields: Partial<Record<keyof Fields, unknown>>,
): Partial<Fields> {
  return pickBy(fields, (value, name) => !isEqual(value, initialFields[name]));
}
