import {
  isIntegerToken,
  LOT_NOUNS,
  NAME_CONNECTORS,
  PADDOCK_NOUNS,
  type SpeechToken,
} from '@aboio/domain/voice';
import { range, takeWhile } from 'es-toolkit';

import { splitPhrases } from '../lexicon/phraseLists.ts';
import type { FarmNames } from './FarmNames.ts';
import { countDesignatorTokens, countNameTokens } from './nameBoundary.ts';
import { findKeywordAt, readKeyword } from './readKeyword.ts';
import { type Cursor, isKind, type NameSegment, type SegmentMatch } from './segment.ts';

const MAX_NAME_TOKEN_COUNT = 7;

/** Words that are a name by themselves, or the start of one: "pra engorda", "no curral 2". */
const COMMON_LOT_NAMES = new Set(
  splitPhrases('engorda, recria, desmama, terminacao, confinamento, descarte, lactacao'),
);
const COMMON_PADDOCK_NAMES = new Set(
  splitPhrases('curral, baia, maternidade, retiro, mangueiro, remanga'),
);

/** Reads a lot, paddock or breed, whether or not the request lists it. */
export function readName(cursor: Cursor, names: FarmNames): SegmentMatch | undefined {
  return (
    readAfterNoun(cursor, names) ??
    readSplitName(cursor, names) ??
    readListedName(cursor, names) ??
    readCommonName(cursor, names) ??
    readMisspelledName(cursor, names)
  );
}

function createMatch(
  kind: NameSegment['kind'],
  tokens: SpeechToken[],
  names: FarmNames,
): SegmentMatch {
  return { segments: [names.createSegment(kind, tokens)], tokenCount: tokens.length };
}

/** Returns the prefixes of `tokens` that could be a whole name, longest first. */
function listPrefixes(tokens: SpeechToken[]): SpeechToken[][] {
  const words = takeWhile(tokens.slice(0, MAX_NAME_TOKEN_COUNT), ({ text }) => /[\w/]/.test(text));
  return range(words.length, 0, -1)
    .map((tokenCount) => words.slice(0, tokenCount))
    .filter((prefix) => !NAME_CONNECTORS.has(prefix.at(-1)?.text ?? ''));
}

/** "Engorda 2" is not the listed "Engorda", so a number after a listed name is part of the name. */
function appendDesignator(name: SpeechToken[], tokens: SpeechToken[]): SpeechToken[] {
  if (name.some(isIntegerToken)) return name;
  return tokens.slice(0, name.length + countDesignatorTokens(tokens.slice(name.length)));
}

function readAfterNoun({ tokens }: Cursor, names: FarmNames): SegmentMatch | undefined {
  const noun = tokens[0]?.text ?? '';
  if (!LOT_NOUNS.has(noun) && !PADDOCK_NOUNS.has(noun)) return undefined;
  const kind = LOT_NOUNS.has(noun) ? 'lot' : 'paddock';
  const spokenName = tokens.slice(0, 1 + countNameTokens(tokens.slice(1)));
  const listedName = listPrefixes(tokens).find((prefix) => names.listKinds(prefix).includes(kind));
  const extraTokens = spokenName.slice(listedName?.length);
  if (listedName && !extraTokens.some(({ text }) => /^(\d+|[a-z])$/.test(text))) {
    return createMatch(kind, appendDesignator(listedName, tokens), names);
  }
  return spokenName.length > 1 ? createMatch(kind, spokenName, names) : undefined;
}

function readListedName({ previous, tokens }: Cursor, names: FarmNames): SegmentMatch | undefined {
  if (!tokens[0] || !names.canStartName(tokens[0])) return undefined;
  const name = listPrefixes(tokens).find((prefix) => names.listKinds(prefix).length > 0);
  if (!name || name.every(isIntegerToken)) return undefined;

  // A paddock may be called "Represa", but "a represa secou" is about water.
  const introducer = previous.findLast((segment) => segment.kind !== 'article');
  const keyword = readKeyword(tokens);
  const meaning = keyword && keyword.tokenCount >= name.length ? keyword.segments[0] : undefined;
  const isDestination = isKind(introducer, 'to') && !isKind(meaning, 'article');
  if (meaning && meaning.kind !== 'herd' && !isDestination) return undefined;
  // Likewise "novilha 2" is an animal, although a lot is called "Novilhas 2".
  const isAnimal =
    isKind(keyword?.segments[0], 'category') &&
    (name.some(isIntegerToken) ||
      isIntegerToken(tokens[name.length]) ||
      isKind(findKeywordAt(tokens, name.length), 'tagCue'));
  if (isAnimal && !isDestination) return undefined;

  const kinds = names.listKinds(name);
  const [locationKind, otherLocationKind] = kinds.filter((kind) => kind !== 'breed');
  if (!locationKind || (kinds.includes('breed') && !isKind(introducer, 'to', 'in'))) {
    return createMatch('breed', name, names);
  }
  return otherLocationKind
    ? undefined
    : createMatch(locationKind, appendDesignator(name, tokens), names);
}

/** Dictation splits a word that it does not know: "giro lando". */
function readSplitName({ previous, tokens }: Cursor, names: FarmNames): SegmentMatch | undefined {
  const [first, second, ...rest] = tokens;
  if (!first || !second || !/^[a-z]+$/.test(first.text + second.text) || findKeywordAt(tokens, 1))
    return undefined;
  const joined = { text: first.text + second.text, spoken: first.spoken + second.spoken };
  const match = readListedName({ previous, tokens: [joined, ...rest] }, names);
  return match && { ...match, tokenCount: match.tokenCount + 1 };
}

function readCommonName({ previous, tokens }: Cursor, names: FarmNames): SegmentMatch | undefined {
  const word = tokens[0]?.text ?? '';
  if (COMMON_LOT_NAMES.has(word) || COMMON_PADDOCK_NAMES.has(word)) {
    const kind = COMMON_LOT_NAMES.has(word) ? 'lot' : 'paddock';
    return createMatch(kind, appendDesignator(tokens.slice(0, 1), tokens), names);
  }
  const followsBreedNoun = previous.findLast(({ value }) => value !== 'e')?.value === 'raca';
  const breedName = followsBreedNoun ? takeUnknownWords(tokens) : [];
  return breedName.length > 0 ? createMatch('breed', breedName, names) : undefined;
}

function readMisspelledName(
  { previous, tokens }: Cursor,
  names: FarmNames,
): SegmentMatch | undefined {
  const words = takeUnknownWords(tokens);
  if (words.length === 0) return undefined;
  if (isKind(previous.at(-1), 'category', 'sex') && names.findName('breed', words)) {
    return createMatch('breed', words, names);
  }
  const introducer = previous.findLast((segment) => segment.kind !== 'article');
  if (introducer && !isKind(introducer, 'to', 'in', 'from', 'moveVerb')) return undefined;
  const name = appendDesignator(words, tokens);
  const [kind, otherKind] = (['lot', 'paddock'] as const).filter((candidate) =>
    names.findName(candidate, name),
  );
  return kind && !otherKind ? createMatch(kind, name, names) : undefined;
}

function takeUnknownWords(tokens: SpeechToken[]): SpeechToken[] {
  return takeWhile(
    tokens.slice(0, 2),
    (token) => /^[a-z]{3}/.test(token.text) && !findKeywordAt(tokens, tokens.indexOf(token)),
  );
}
