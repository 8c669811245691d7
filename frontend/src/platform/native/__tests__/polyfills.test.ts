import { getRandomValues } from 'expo-crypto';

import '../polyfills';

it.each([
  ['utf-8', [70, 195, 170]],
  ['utf-16le', [70, 0, 234, 0]],
  ['windows-1252', [70, 234]],
])('installs a TextDecoder that reads %s', (encoding, bytes) => {
  expect(new TextDecoder(encoding).decode(new Uint8Array(bytes))).toBe('Fê');
});

it('installs the random source that uuid reads', () => {
  expect(crypto.getRandomValues).toBe(getRandomValues);
});
