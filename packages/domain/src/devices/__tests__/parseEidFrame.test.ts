import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseEidFrame } from '../index.ts';

it.each([
  ['14 digits', '76000123456789'],
  ['16 digits that start with neither 0 nor 8', '1076000123456789'],
  ['two joined EIDs', '076000123456789076000123456780'],
  ['a hex country code above 999', '3FF.0000000001'],
  ['an empty frame', ''],
])('rejects %s', (_description, text) => {
  expect(parseEidFrame(text)).toBeNull();
});

it('returns null or 15 digits for any text', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9A-F.]{14,16}$/));
  const property = fc.property(texts, (text) => {
    expect(String(parseEidFrame(text))).toMatch(/^(null|\d{15})$/);
  });
  fc.assert(property, { seed: 11784, numRuns: 2000 });
});

it('returns null for two frames with no separator', () => {
  expect(parseEidFrame('076000123456789076000123456790')).toBeNull();
});
