import { mapValues } from 'es-toolkit';
import fc from 'fast-check';

export const EDGE_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  "'; --",
  '__proto__',
  'constructor',
  '1e999',
  '-0',
  'NaN',
  '0000-01-01',
  '2027-02-30',
  '9'.repeat(400),
  'ç'.repeat(3000),
];

const invalidValue = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS),
  fc.constantFrom(null, -1, 0.5, 5e-324, 2 ** 53, 1e308, [], {}),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

function createText({ farmId, ids = [], idsByField }, { format, maxLength }, field) {
  if (field === 'farmId') {
    return fc.constant(farmId);
  }
  if (field === 'email') {
    return fc.nat().map((number) => `user${number}@aboio.test`);
  }
  const dates = fc.constantFrom(
    '2027-03-15',
    '2020-02-29',
    '1900-01-01',
    '0001-01-01',
    '9999-12-31',
  );
  const referencedIds = idsByField?.(field);
  const textsByFormat = {
    uuid: referencedIds
      ? fc.constantFrom(...referencedIds)
      : fc.oneof(fc.uuid(), ...ids.map(fc.constant)),
    date: dates,
    'date-time': dates.map((date) => `${date}T00:00:00.000Z`),
  };
  return (
    textsByFormat[format] ??
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: Math.min(maxLength ?? 12, 12) })
  );
}

function createValidValue(context, schema, field) {
  const createChild = (child, name = field) => createSchemaArbitrary(context, child, name);
  const variants = schema.anyOf ?? schema.oneOf;
  if (schema.$ref) {
    return createChild(context.document.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  if (variants) {
    return fc.oneof(...variants.map((variant) => createValidValue(context, variant, field)));
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  const min = Math.ceil(schema.minimum ?? 0);
  const max = Math.floor(schema.maximum ?? 1e15);
  switch (schema.type) {
    case 'object': {
      const recordEntries = (schema.required ?? []).map((name) => [
        name,
        schema.additionalProperties,
      ]);
      const properties = schema.properties ?? Object.fromEntries(recordEntries);
      return fc.record(mapValues(properties, createChild), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return schema.prefixItems
        ? fc.tuple(...schema.prefixItems.map((item) => createChild(item)))
        : fc.array(createChild(schema.items), { maxLength: 4 });
    case 'string':
      return createText(context, schema, field);
    case 'integer':
    case 'number':
      return fc.constantFrom(min, min + 1, Math.round((min + max) / 2), max);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Generates values that follow a JSON Schema except in a few places, so most pass some validation. */
export function createSchemaArbitrary(context, schema, field = '') {
  return fc.noBias(
    fc.oneof({ weight: 11, arbitrary: createValidValue(context, schema, field) }, invalidValue),
  );
}

/** Generates `bytes` with a few ranges replaced, inserted or removed, or with its end cut off. */
export function createMutatedBytes(bytes) {
  const mutation = fc.record({
    index: fc.noBias(fc.nat(bytes.length)),
    replacement: fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc.constantFrom(...EDGE_TEXTS).map((text) => Buffer.from(text)),
    ),
    removedCount: fc.constantFrom(undefined, undefined, undefined, 0, 20, Infinity),
  });
  return fc
    .array(mutation, { minLength: 1, maxLength: 3 })
    .map((mutations) =>
      mutations.reduce(
        (mutated, { index, replacement, removedCount = replacement.length }) =>
          Buffer.concat([
            mutated.subarray(0, index),
            replacement,
            mutated.subarray(index + removedCount),
          ]),
        Buffer.from(bytes),
      ),
    );
}
