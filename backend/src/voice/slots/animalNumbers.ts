import { uniqBy } from 'es-toolkit';

import {
  convertToTag,
  convertToWeightKg,
  isPlausibleWeight,
  splitTagAndWeight,
} from '../segments/numberValues.ts';
import { isKind, listNumbers, type NumberSegment, type Segment } from '../segments/segment.ts';

export interface AnimalNumbers {
  tag?: string;
  weightKg?: number;
}

/** Returns the numbers that can be a tag or a weight, which excludes "caminhão 2" and "3 cordas". */
export function listAnimalNumbers(segments: Segment[]): NumberSegment[] {
  const numbers = listNumbers(
    segments,
    'tag',
    'likelyTag',
    'weight',
    'likelyWeight',
    'bare',
  ).filter((number) => {
    const index = segments.indexOf(number);
    // "Mais um" announces the next animal.
    if (segments[index - 1]?.value === 'mais' && number.value === '1') return false;
    const precedesNoun =
      isKind(segments[index + 1], 'word') && !isKind(segments[index + 2], 'number');
    // In "vaca pintada 19" the unknown word is an adjective.
    const followsNoun =
      isKind(segments[index - 1], 'word') &&
      !isKind(segments[index - 2], 'category', 'animal', 'breed', 'sex');
    return number.role !== 'bare' || !(precedesNoun || followsNoun);
  });
  return uniqBy(numbers, ({ role, value }) => `${role} ${value}`);
}

/** Like `assignNumbers`, where a weight is expected: "1234 412" is then two values. */
export function assignWeighingNumbers(numbers: NumberSegment[]): AnimalNumbers | undefined {
  const [first] = numbers;
  const mayHoldBoth = first && numbers.length === 1 && convertToWeightKg(first) === undefined;
  return assignNumbers(mayHoldBoth ? splitTagAndWeight(first) : numbers);
}

/** Decides which number is the tag and which the weight. Returns undefined if any is left over. */
export function assignNumbers(numbers: NumberSegment[]): AnimalNumbers | undefined {
  const markedWeight =
    listNumbers(numbers, 'weight')[0] ?? listNumbers(numbers, 'likelyWeight').at(-1);
  const others = numbers.filter((number) => number !== markedWeight);
  const tag =
    listNumbers(others, 'tag')[0] ??
    listNumbers(others, 'likelyTag')[0] ??
    listNumbers(others, 'bare', 'likelyWeight')[0];
  const [unassigned, ...surplus] = others.filter((number) => number !== tag);

  const isBareWeight =
    !markedWeight && unassigned?.role === 'bare' && isPlausibleWeight(unassigned);
  if (surplus.length > 0 || (unassigned && !isBareWeight)) return undefined;
  return { tag: convertToTag(tag), weightKg: convertToWeightKg(markedWeight ?? unassigned) };
}
