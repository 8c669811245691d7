import { LETTERS_BY_NAME, type SpeechToken } from '@aboio/domain/voice';
import { takeWhile } from 'es-toolkit';

import { OTHER_UNITS } from '../lexicon/units.ts';
import { convertToWeightKg, createNumber, splitTagAndWeight } from './numberValues.ts';
import { findKeywordAt } from './readKeyword.ts';
import { type Numeral, readNumeral } from './readNumeral.ts';
import {
  type Cursor,
  isKind,
  listNumbers,
  type NumberRole,
  type NumberSegment,
  type Segment,
  type SegmentMatch,
} from './segment.ts';

export function readNumber(cursor: Cursor): SegmentMatch | undefined {
  const role = inferRole(cursor.previous);
  if (
    role !== 'tag' &&
    role !== 'score' &&
    (isIndefiniteArticle(cursor.tokens) || precedesUnknownNoun(cursor.tokens))
  ) {
    return { segments: [{ kind: 'article', value: 'um' }], tokenCount: 1 };
  }
  const prefix = takeWhile(cursor.tokens, (token) => isTagPrefix(token, role)).map(
    convertToLetters,
  );
  const numeral = readNumeral(cursor.tokens.slice(prefix.length), role);
  if (!numeral) return undefined;

  const groups = [...prefix, ...numeral.groups];
  const tokenCount = prefix.length + numeral.tokenCount;
  if (numeral.kgPerUnit) {
    return { segments: createWeight({ ...numeral, groups }, role), tokenCount };
  }
  const nextWord = cursor.tokens[tokenCount]?.text ?? '';
  const isCount =
    role !== 'tag' && role !== 'score' && isKind(findKeywordAt(cursor.tokens, tokenCount), 'herd');
  if (isCount || OTHER_UNITS.has(nextWord)) {
    return { segments: createQuantity(groups, role), tokenCount: tokenCount + 1 };
  }
  if (isTagSuffix(cursor.tokens[tokenCount])) {
    return {
      segments: [createNumber('tag', [...groups, nextWord.toUpperCase()])],
      tokenCount: tokenCount + 1,
    };
  }
  return { segments: [createNumber(prefix.length > 0 ? 'tag' : role, groups)], tokenCount };
}

/** Tells "um bezerro" and "um pouco" from the number one. */
export function isIndefiniteArticle(tokens: SpeechToken[]): boolean {
  if (tokens[0]?.spoken.toLowerCase() !== 'um') return false;
  const nextWord = tokens[1]?.text ?? '';
  const keyword = findKeywordAt(tokens, 1);
  return (
    isKind(keyword, 'category', 'animal', 'sex', 'addVerb', 'registerVerb') ||
    /^(pouco|pouquinho|resto|restinho)$/.test(nextWord)
  );
}

function precedesUnknownNoun(tokens: SpeechToken[]): boolean {
  const isUnknownWord = /^[a-z]/.test(tokens[1]?.text ?? '') && !findKeywordAt(tokens, 1);
  return tokens[0]?.spoken.toLowerCase() === 'um' && isUnknownWord;
}

function inferRole(previous: Segment[]): NumberRole {
  const cue = previous.findLast(
    (segment) => !isKind(segment, 'filler', 'of', 'to', 'in', 'pause', 'correction'),
  );
  if (isKind(cue, 'tagCue')) return 'tag';
  if (isKind(cue, 'scoreCue')) return 'score';
  if (isKind(cue, 'weightCue', 'with')) return 'likelyWeight';
  // The second number of "380 pro 120" is the tag.
  if (
    listNumbers(previous.slice(-2, -1), 'bare', 'likelyWeight', 'weight').length > 0 &&
    isKind(previous.at(-1), 'to', 'in')
  )
    return 'likelyTag';
  return isKind(previous.at(-1), 'article', 'from', 'animal', 'category', 'sex', 'breed')
    ? 'likelyTag'
    : 'bare';
}

/** Recognizes the letters of "BR 123", "A12" and "brinco bê doze". */
function isTagPrefix(token: SpeechToken, role: NumberRole): boolean {
  const followsTagCue = role === 'tag' || role === 'likelyTag';
  if (token.touchesDigit && /^[a-z]{1,4}$/.test(token.text)) {
    return !isKind(findKeywordAt([token], 0), 'category', 'weightCue', 'scoreCue', 'with');
  }
  if (token.text === 'a') return followsTagCue;
  if (findKeywordAt([token], 0)) return followsTagCue && token.spoken === 'N';
  const isSpelled =
    LETTERS_BY_NAME.has(token.text) || /^([a-z]{1,2}|[b-df-hj-np-tv-z]{3,4})$/.test(token.text);
  return /^[A-Z]{1,4}$/.test(token.spoken) || (followsTagCue && isSpelled);
}

function isTagSuffix(token: SpeechToken | undefined): boolean {
  return /^[A-DF-Mb-df-m]$/.test(token?.spoken ?? '');
}

function convertToLetters({ text, spoken }: SpeechToken): string {
  const letters = text.toUpperCase();
  return spoken === letters ? letters : (LETTERS_BY_NAME.get(text)?.toUpperCase() ?? letters);
}

function createWeight({ groups, kgPerUnit }: Numeral, role: NumberRole): NumberSegment[] {
  const weight = createNumber('weight', groups, kgPerUnit);
  const includesTag =
    role === 'tag' || role === 'likelyTag' || convertToWeightKg(weight) === undefined;
  const numbers = includesTag ? splitTagAndWeight(weight) : [weight];
  // In "brinco duzentos e oitenta quilos" nothing shows where the tag ends.
  return role === 'tag' && numbers.length === 1 ? [createNumber('quantity', groups)] : numbers;
}

/** In "brinco 55 8 meses" only the last group is the quantity. */
function createQuantity(groups: string[], role: NumberRole): NumberSegment[] {
  const quantity = createNumber('quantity', groups.slice(-1));
  return groups.length > 1 ? [createNumber(role, groups.slice(0, -1)), quantity] : [quantity];
}
