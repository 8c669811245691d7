import { memoize } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { createPhoneticKey } from './phoneticKey.ts';
import { isIntegerToken, LETTERS_BY_NAME, type SpeechToken } from './token.ts';
import { tokenizeSpeech } from './tokenizeSpeech.ts';

export const LOT_NOUNS: ReadonlySet<string> = new Set(['lote', 'lot', 'loti']);
export const PADDOCK_NOUNS: ReadonlySet<string> = new Set(
  'pasto pastagem piquete piquet piqueti manga invernada potreiro'.split(' '),
);
export const NAME_CONNECTORS: ReadonlySet<string> = new Set(
  'de da do das dos numero nº'.split(' '),
);

const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
const MIN_MISSPELLED_WORD_LENGTH = 6;

/** A name reduced to what identifies it: "Pasto da Sede II" has the terms "sede" and "2". */
export interface NameKey {
  noun: string | undefined;
  terms: string[];
}

export interface IndexedName extends NameKey {
  name: string;
}

/**
 * Returns the `names` that match `spokenName` best: none, one, or several to ask the user about.
 * Words may be misspelled but numbers must be equal, so "pasto 4" never matches "Pasto 14".
 */
export function findMatchingNames(spokenName: string, names: readonly string[]): string[] {
  if (names.includes(spokenName)) {
    return [spokenName];
  }
  return findClosestNames(createSpokenNameKey(tokenizeSpeech(spokenName)), indexNames(names));
}

export function indexNames(names: readonly string[]): IndexedName[] {
  // A farm's names repeat a few words many times.
  const createCachedTerm = memoize(createTerm);
  return [...new Set(names)].map((name) => {
    const { noun, words } = splitName(tokenizeSpeech(name));
    return { name, noun, terms: words.map(createCachedTerm) };
  });
}

export function createSpokenNameKey(tokens: SpeechToken[]): NameKey {
  const { noun, words } = splitName(tokens);
  return { noun, terms: words.map(createTerm) };
}

function splitName(tokens: SpeechToken[]): { noun: string | undefined; words: string[] } {
  const firstWord = tokens[0]?.text ?? '';
  const hasNoun = tokens.length > 1 && (LOT_NOUNS.has(firstWord) || PADDOCK_NOUNS.has(firstWord));
  const words = tokens
    .slice(hasNoun ? 1 : 0)
    .filter(({ text }) => /\w/.test(text) && !NAME_CONNECTORS.has(text))

    // "Zero três" is 3.
    .filter(({ text }, index, kept) => text !== '0' || !isIntegerToken(kept[index + 1]))
    .map(({ text }) => text);
  return { noun: hasNoun ? firstWord : undefined, words };
}

/** Prefers equal terms, then misspelled ones, then a name of which only a part was spoken. */
export function findClosestNames(spoken: NameKey, names: readonly IndexedName[]): string[] {
  if (spoken.terms.length === 0) {
    return [];
  }
  // Short terms, such as numbers, reject most names with no edit distance to compute.
  const spokenTerms = [...spoken.terms].sort((left, right) => left.length - right.length);
  const containing = names.filter(({ terms }) =>
    spokenTerms.every((spokenTerm) => terms.some((term) => isSimilarTerm(spokenTerm, term))),
  );
  const similar = containing.filter(({ terms }) => terms.length === spoken.terms.length);
  const equal = similar.filter(({ terms }) => terms.join() === spoken.terms.join());
  const equalWithNoun = equal.filter(({ noun }) => noun === spoken.noun);
  const closest = [equalWithNoun, equal, similar].find((tier) => tier.length > 0) ?? containing;
  return closest.map(({ name }) => name);
}

function createTerm(word: string): string {
  if (/^\d/.test(word)) {
    return word.replace(/^0+(?=\d)/, '');
  }
  const romanIndex = ROMAN_NUMERALS.indexOf(word);
  if (romanIndex >= 0) {
    return String(romanIndex + 1);
  }
  const singular = word.replace(/(...)s$/, '$1');
  return LETTERS_BY_NAME.get(word) ?? createPhoneticKey(singular);
}

/** A final "a" or "o" must agree, because it tells "bezerras" from "bezerros". */
function isSimilarTerm(left: string, right: string): boolean {
  if (left === right) {
    return true;
  }
  return (
    Math.max(left.length, right.length) >= MIN_MISSPELLED_WORD_LENGTH &&
    Math.abs(left.length - right.length) <= 1 &&
    distance(left, right) === 1 &&
    !/\d/.test(left) &&
    left.replace(/a$/, 'o') !== right.replace(/a$/, 'o')
  );
}
