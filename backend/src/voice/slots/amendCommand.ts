import { isCategoryOfSex } from '@aboio/domain/herd';
import type { MoveAction, ReadingAction, RegisterAction, VoiceCommand } from '@aboio/domain/voice';
import { requiresWeightConfirmation } from '@aboio/domain/weight';

import { convertToTag, convertToWeightKg, isPlausibleWeight } from '../segments/numberValues.ts';
import {
  hasKind,
  isKind,
  listNumbers,
  type NumberSegment,
  type Segment,
} from '../segments/segment.ts';
import {
  type AnimalNumbers,
  assignNumbers,
  assignWeighingNumbers,
  listAnimalNumbers,
} from './animalNumbers.ts';
import { extractMoveSlots } from './move.ts';
import { findName } from './names.ts';
import { listSubjects } from './reading.ts';
import { extractOutcome, type ReadingSubject } from './readingOutcome.ts';
import { extractTraits } from './register.ts';

/** Returns `pending` with the values of a correction or an answer, or undefined if they do not fit. */
export function amendCommand(pending: VoiceCommand, segments: Segment[]): VoiceCommand | undefined {
  switch (pending.action) {
    case 'weigh': {
      const numbers = amendNumbers(pending, segments, assignWeighingNumbers);
      return numbers && { ...pending, ...numbers };
    }
    case 'register':
      return amendRegistration(pending, segments);
    case 'reading':
      return amendReading(pending, segments);
    case 'move':
      return amendMove(pending, segments);
  }
}

function amendNumbers(
  pending: AnimalNumbers,
  segments: Segment[],
  assign: typeof assignNumbers,
): AnimalNumbers | undefined {
  const numbers = listAnimalNumbers(segments);
  const [first] = numbers;
  const isBareWeight =
    numbers.length === 1 && first?.role === 'bare' && isMeantAsWeight(first, pending);
  const spoken: AnimalNumbers | undefined = isBareWeight
    ? { weightKg: convertToWeightKg(first) }
    : assign(numbers);
  return (
    spoken && { tag: spoken.tag ?? pending.tag, weightKg: spoken.weightKg ?? pending.weightKg }
  );
}

/** A number alone fills the missing value. Otherwise it is the weight, unless it resembles only the tag. */
function isMeantAsWeight(number: NumberSegment, { tag, weightKg }: AnimalNumbers): boolean {
  const spokenKg = convertToWeightKg(number);
  if (spokenKg === undefined) return false;
  if (convertToTag(number) === undefined) return true;
  if (tag === undefined) return false;
  if (weightKg === undefined || !requiresWeightConfirmation(weightKg, spokenKg)) return true;
  if (!isPlausibleWeight(number)) return false;
  const digitCount = number.value.length;
  return digitCount !== tag.length || digitCount === String(Math.trunc(weightKg)).length;
}

function amendRegistration(
  pending: RegisterAction,
  segments: Segment[],
): RegisterAction | undefined {
  // A registration needs no weight, so a number alone corrects a weight only if one was read back.
  const numbers = amendNumbers(
    pending.weightKg === undefined ? {} : pending,
    segments,
    assignNumbers,
  );
  if (!numbers) return undefined;
  const traits = extractTraits(segments);
  const sex = traits.sex ?? pending.sex;
  const category = traits.category ?? pending.category;
  return {
    ...pending,
    tag: numbers.tag ?? pending.tag,
    sex,
    category: category && sex && !isCategoryOfSex(category, sex) ? undefined : category,
    breedName: traits.breedName ?? pending.breedName,
    lotName: traits.lotName ?? pending.lotName,
    weightKg: numbers.weightKg,
  };
}

function amendReading(pending: ReadingAction, segments: Segment[]): ReadingAction {
  const spokenSubject = hasKind(segments, 'subject') ? listSubjects(segments)[0] : undefined;
  const { type, score, status } = extractOutcome(spokenSubject ?? getSubject(pending), segments);
  const isSameSubject =
    type === pending.type && (!spokenSubject || spokenSubject === getSubject(pending));
  const retained = isSameSubject ? pending : undefined;
  const tag = convertToTag(listNumbers(segments, 'tag', 'likelyTag', 'bare')[0]);
  return {
    ...pending,
    type,
    score: score ?? retained?.score,
    status: status ?? retained?.status,
    tag: type === 'animal' ? (tag ?? pending.tag) : undefined,
    lotName: findName(segments, 'lot') ?? pending.lotName,
    paddockName: findName(segments, 'paddock') ?? pending.paddockName,
  };
}

function getSubject({ type, status }: ReadingAction): ReadingSubject {
  if (type !== 'infrastructure') return type;
  if (status === 'fence_broken') return 'fence';
  if (status === 'gate_broken') return 'gate';
  return status === 'trough_broken' ? 'trough' : 'structure';
}

function amendMove(pending: MoveAction, segments: Segment[]): MoveAction | undefined {
  const spoken = extractMoveSlots(
    segments.filter((segment) => !isKind(segment, 'no', 'pause', 'correction')),
  );
  const hasSubject = (pending.tag ?? pending.lotName) !== undefined;
  // A number alone could be the tag or the number of a lot or paddock.
  const isAmbiguous =
    hasSubject && listNumbers(segments, 'bare').some(({ value }) => value.length < 3);
  if (!spoken || isAmbiguous) return undefined;

  // A lot with no preposition is the destination, unless the only lot read back is the one that moves.
  const isMovedLot =
    !hasSubject ||
    (pending.lotName !== undefined && pending.toPaddockName !== undefined) ||
    (spoken.toLotName ?? spoken.toPaddockName) !== undefined;
  const lotName = isMovedLot ? spoken.lotName : undefined;
  const toLotName = isMovedLot ? spoken.toLotName : spoken.lotName;
  const replacesDestination =
    (toLotName ?? spoken.toPaddockName) !== undefined &&
    hasKind(segments, 'no', 'correction') &&
    !(pending.toLotName && pending.toPaddockName);
  const retained = replacesDestination ? undefined : pending;
  return {
    action: 'move',
    tag: lotName ? undefined : (spoken.tag ?? pending.tag),
    lotName: spoken.tag ? undefined : (lotName ?? pending.lotName),
    toLotName: toLotName ?? retained?.toLotName,
    toPaddockName: spoken.toPaddockName ?? retained?.toPaddockName,
  };
}
