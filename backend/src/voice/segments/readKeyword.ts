import { createPhoneticKey, type SpeechToken } from '@aboio/domain/voice';

import { CATEGORY_PHRASES, SEX_PHRASES } from '../lexicon/animals.ts';
import { MARKER_PHRASES } from '../lexicon/markers.ts';
import { CONDITION_PHRASES, SUBJECT_PHRASES } from '../lexicon/readings.ts';
import type { Segment, SegmentMatch } from './segment.ts';

/** A trie of phrases, with one level per word. */
interface PhraseNode {
  segment?: Segment;
  children: Map<string, PhraseNode>;
}

const LEXICON = buildLexicon();

function buildLexicon(): PhraseNode {
  const root: PhraseNode = { children: new Map() };
  for (const [kind, phrases] of MARKER_PHRASES) {
    phrases.forEach((phrase) => insertPhrase(root, phrase, { kind, value: phrase }));
  }
  for (const [category, phrases] of CATEGORY_PHRASES) {
    phrases.forEach((phrase) => insertPhrase(root, phrase, { kind: 'category', ...category }));
  }
  for (const [value, phrases] of SEX_PHRASES) {
    phrases.forEach((phrase) => insertPhrase(root, phrase, { kind: 'sex', value }));
  }
  for (const [value, phrases] of SUBJECT_PHRASES) {
    const plurals = phrases.map((phrase) => `${phrase}s`);
    [...phrases, ...plurals].forEach((phrase) =>
      insertPhrase(root, phrase, { kind: 'subject', value }),
    );
  }
  for (const [value, phrases] of CONDITION_PHRASES) {
    phrases.forEach((phrase) => insertPhrase(root, phrase, { kind: 'condition', value }));
  }
  return root;
}

function insertPhrase(root: PhraseNode, phrase: string, segment: Segment): void {
  let node = root;
  for (const key of phrase.split(' ').map(createPhoneticKey)) {
    const child = node.children.get(key) ?? { children: new Map<string, PhraseNode>() };
    node.children.set(key, child);
    node = child;
  }
  node.segment = segment;
}

/** Reads the longest phrase of the lexicon that sounds like the start of `tokens`. */
export function readKeyword(tokens: SpeechToken[]): SegmentMatch | undefined {
  let match: SegmentMatch | undefined;
  let node: PhraseNode | undefined = LEXICON;
  for (const [index, token] of tokens.entries()) {
    node = node.children.get(createPhoneticKey(token.text));
    if (!node) break;
    if (node.segment) {
      match = { segments: [{ ...node.segment }], tokenCount: index + 1 };
    }
  }
  return match;
}

export function findKeywordAt(tokens: SpeechToken[], index: number): Segment | undefined {
  return readKeyword(tokens.slice(index))?.segments[0];
}
