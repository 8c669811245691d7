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
  return findClosestNames(createNameKey(tokenizeSpeech(spokenName)), indexNames(names));
}

export function indexNames(names: readonly string[]): IndexedName[] {
  return [...new Set(names)].map((name) => ({ name, ...createNameKey(tokenizeSpeech(name)) }));
}

export function createNameKey(tokens: SpeechToken[]): NameKey {
  const firstWord = tokens[0]?.text ?? '';
  const hasNoun = tokens.length > 1 && (LOT_NOUNS.has(firstWord) || PADDOCK_NOUNS.has(firstWord));
  const terms = tokens
    .slice(hasNoun ? 1 : 0)
    .filter(({ text }) => /\w/.test(text) && !NAME_CONNECTORS.has(text))
    .map(createTerm);
  return { noun: hasNoun ? firstWord : undefined, terms };
}

/** Prefers equal terms, then misspelled ones, then a name of which only a part was spoken. */
export function findClosestNames(spoken: NameKey, names: readonly IndexedName[]): string[] {
  if (spoken.terms.length === 0) {
    return [];
  }
  const containing = names.filter(({ terms }) =>
    spoken.terms.every((spokenTerm) => terms.some((term) => isSimilarTerm(spokenTerm, term))),
  );
  const similar = containing.filter(({ terms }) => terms.length === spoken.terms.length);
  const equal = similar.filter(({ terms }) => terms.join() === spoken.terms.join());
  const equalWithNoun = equal.filter(({ noun }) => noun === spoken.noun);
  const closest = [equalWithNoun, equal, similar].find((tier) => tier.length > 0) ?? containing;
  return closest.map(({ name }) => name);
}

function createTerm(token: SpeechToken): string {
  if (isIntegerToken(token)) {
    return token.text.replace(/^0+(?=\d)/, '');
  }
  const romanIndex = ROMAN_NUMERALS.indexOf(token.text);
  if (romanIndex >= 0) {
    return String(romanIndex + 1);
  }
  const singular = token.text.replace(/(...)s$/, '$1');
  return LETTERS_BY_NAME.get(token.text) ?? createPhoneticKey(singular);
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
