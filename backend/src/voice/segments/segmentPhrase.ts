import { tokenizeSpeech } from '@aboio/domain/voice';

import type { FarmNames } from './FarmNames.ts';
import { readKeyword } from './readKeyword.ts';
import { readName } from './readName.ts';
import { readNumber } from './readNumber.ts';
import type { Segment } from './segment.ts';

/** Splits `text` into names, numbers, keywords and unknown words, from left to right. */
export function segmentPhrase(text: string, names: FarmNames): Segment[] {
  const segments: Segment[] = [];
  let tokens = tokenizeSpeech(text);
  while (tokens[0]) {
    const cursor = { previous: segments, tokens };
    const match = readName(cursor, names) ?? readNumber(cursor) ?? readKeyword(tokens);
    segments.push(...(match?.segments ?? [{ kind: 'word', value: tokens[0].text }]));
    tokens = tokens.slice(match?.tokenCount ?? 1);
  }
  return segments;
}
