import {
  isIntegerToken,
  LOT_NOUNS,
  NAME_CONNECTORS,
  PADDOCK_NOUNS,
  type SpeechToken,
} from '@aboio/domain/voice';

import { KG_PER_UNIT, OTHER_UNITS } from '../lexicon/units.ts';
import { findKeywordAt } from './readKeyword.ts';
import { isIndefiniteArticle } from './readNumber.ts';
import { isKind } from './segment.ts';

const MAX_NAME_WORD_COUNT = 3;
const VERB_ENDING_PATTERN = /..(ou|eu|iu|aram|ando|endo|indo)$/;

/** Counts the tokens of an unlisted name at the start of `tokens`, which follow "lote" or "pasto". */
export function countNameTokens(tokens: SpeechToken[]): number {
  let tokenCount = 0;
  for (let wordCount = 0; wordCount < MAX_NAME_WORD_COUNT; wordCount += 1) {
    const hasConnector = NAME_CONNECTORS.has(tokens[tokenCount]?.text ?? '');
    const wordIndex = hasConnector ? tokenCount + 1 : tokenCount;
    const rest = tokens.slice(wordIndex);
    const isHerdAdjective =
      wordCount === 1 &&
      isKind(findKeywordAt(tokens, wordIndex - 1), 'herd') &&
      /^(secas|magr[ao]s|doentes)$/.test(rest[0]?.text ?? '');
    if (
      !isPlainWord(rest) &&
      !isHerdAdjective &&
      !(wordCount === 0 && isNamingKeyword(rest, hasConnector))
    )
      break;
    tokenCount = wordIndex + 1;
  }
  if (
    tokenCount === 0 &&
    /^(numero|nº)$/.test(tokens[0]?.text ?? '') &&
    isIntegerToken(tokens[1])
  ) {
    return 2;
  }
  return tokenCount + countDesignatorTokens(tokens.slice(tokenCount));
}

/** Counts the tokens of the number or letter that ends a name: "4", "zero quatro", "B", "4 B". */
export function countDesignatorTokens(tokens: SpeechToken[]): number {
  if (isLetter(tokens)) {
    return 1 + countNumberTokens(tokens.slice(1));
  }
  const tokenCount = countNumberTokens(tokens);
  return tokenCount > 0 && isLetter(tokens.slice(tokenCount)) ? tokenCount + 1 : tokenCount;
}

function countNumberTokens(tokens: SpeechToken[]): number {
  const nextWord = tokens[1]?.text ?? '';
  const hasUnit = KG_PER_UNIT.has(nextWord) || OTHER_UNITS.has(nextWord);
  if (!isIntegerToken(tokens[0]) || hasUnit || isIndefiniteArticle(tokens)) return 0;
  if (tokens[0]?.text !== '0') return 1;
  return isIntegerToken(tokens[1]) ? 2 : 0;
}

/** "A" is an article before a noun or a tag. */
function isLetter(tokens: SpeechToken[]): boolean {
  const spoken = tokens[0]?.spoken ?? '';
  if (spoken !== 'a') return /^[A-NP-Zb-df-np-z]$/.test(spoken);
  return (
    !isIntegerToken(tokens[1]) &&
    !isKind(findKeywordAt(tokens, 1), 'category', 'subject', 'sex', 'scoreCue')
  );
}

function isPlainWord(tokens: SpeechToken[]): boolean {
  const word = tokens[0]?.text ?? '';
  const isNoun = LOT_NOUNS.has(word) || PADDOCK_NOUNS.has(word);
  return (
    /^[a-z]{2}/.test(word) &&
    !isNoun &&
    !VERB_ENDING_PATTERN.test(word) &&
    !findKeywordAt(tokens, 0)
  );
}

/** A keyword can start a name: "lote novilhas", "pasto novo", "pasto da represa", "manga de baixo". */
function isNamingKeyword(tokens: SpeechToken[], followsConnector: boolean): boolean {
  const keyword = findKeywordAt(tokens, 0);
  const word = tokens[0]?.text ?? '';
  return (
    isKind(keyword, 'herd') ||
    /^nov[oa]$/.test(word) ||
    (/^bo[am]$/.test(word) && isPlainWord(tokens.slice(1))) ||
    (followsConnector && isKind(keyword, 'subject', 'condition', 'otherTask'))
  );
}
