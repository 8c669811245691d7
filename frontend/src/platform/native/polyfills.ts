import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`, which uuid needs, and its `TextDecoder` reads only UTF-8, while
// spreadsheets also come in Windows-1252 and UTF-16.
Object.defineProperties(globalThis, {
  crypto: { value: { getRandomValues }, configurable: true, writable: true },
  TextDecoder: { value: TextDecoder, configurable: true, writable: true },
});
