/** What Node has and the app cannot count on in Hermes, even with the polyfills of Expo. */
const MISSING_PROPERTIES = [
  [globalThis, ['Buffer', 'crypto', 'WebAssembly', 'SharedArrayBuffer', 'Atomics']],
  [globalThis, ['CompressionStream', 'DecompressionStream', 'BroadcastChannel', 'MessageChannel']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat']],
  [Intl, ['Segmenter', 'supportedValuesOf']],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatToParts']],
  [Array.prototype, ['toSorted']],
];

for (const [owner, names] of MISSING_PROPERTIES) {
  names.forEach((name) => Reflect.deleteProperty(owner, name));
}
