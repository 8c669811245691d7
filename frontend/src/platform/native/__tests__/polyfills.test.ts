import { getRandomValues } from 'expo-crypto';

beforeAll(() => {
  // Hermes has no `Buffer`. With one, @exodus/bytes takes Expo's `TextDecoder` for Node's.
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  jest.requireActual('../polyfills');
  globalThis.Buffer = Buffer;
});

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
