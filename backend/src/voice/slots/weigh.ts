import type { WeighAction } from '@aboio/domain/voice';

import { hasKind, listNumbers, type Segment } from '../segments/segment.ts';
import { assignWeighingNumbers, listAnimalNumbers } from './animalNumbers.ts';

const REQUEST_WORDS = new Set(['pesar', 'repesar', 'pesa', 'pese', 'peso', 'pesagem']);

export function extractWeighing(segments: Segment[]): WeighAction | undefined {
  const numbers = assignWeighingNumbers(listAnimalNumbers(segments));
  if (!numbers || hasKind(segments, 'subject')) return undefined;

  const isOrder =
    hasKind(segments, 'weighVerb', 'weightCue') && !hasKind(segments, 'intention', 'word');
  if (numbers.weightKg === undefined && !isOrder) return undefined;

  // With no value, "pesado" and "balança" are only talk about weighing.
  const hasValue = (numbers.tag ?? numbers.weightKg) !== undefined;
  if (!hasValue && !segments.some(({ value }) => REQUEST_WORDS.has(value))) return undefined;

  const hasOtherSubject =
    hasKind(segments, 'word', 'herd', 'lot') ||
    segments.some(({ value }) => value === 'eu') ||
    listNumbers(segments, 'quantity').length > 0;
  if (numbers.tag === undefined && hasOtherSubject) return undefined;

  return { action: 'weigh', ...numbers };
}
