import { isCategoryOfSex } from '@aboio/domain/herd';
import type { RegisterAction } from '@aboio/domain/voice';

import { hasKind, type Segment } from '../segments/segment.ts';
import { assignNumbers, listAnimalNumbers } from './animalNumbers.ts';
import { findAgeDays, findDamTag, isCalvingVerb, removeParents } from './birth.ts';
import { findName, hasConflictingValues } from './names.ts';

export function extractRegistration(phrase: Segment[]): RegisterAction | undefined {
  // What precedes "pariu" describes the dam.
  const calvingIndex = phrase.findIndex(isCalvingVerb);
  const segments = removeParents(phrase.slice(Math.max(calvingIndex, 0)));
  const numbers = assignNumbers(listAnimalNumbers(segments));
  if (
    !numbers ||
    hasKind(segments, 'subject') ||
    hasConflictingValues(segments, 'category', 'sex', 'lot')
  )
    return undefined;

  const namesAnimal = numbers.tag !== undefined || hasKind(segments, 'category', 'sex', 'animal');
  const hasVerb = hasKind(segments, 'registerVerb', 'addVerb', 'recordVerb');
  const describesAnimal = numbers.tag !== undefined && hasKind(segments, 'breed', 'sex');
  const isVerbOnly = !hasKind(segments, 'word', 'lot', 'paddock', 'herd', 'number', 'filler');
  const isRegistration = namesAnimal
    ? hasVerb || describesAnimal
    : hasKind(segments, 'registerVerb') && isVerbOnly && calvingIndex < 0;
  if (!isRegistration) return undefined;

  const traits = extractTraits(segments);
  const isNewborn =
    calvingIndex >= 0 || segments.some(({ value }) => /^nasc(eu|imento)/.test(value));
  const category = traits.category ?? (isNewborn ? 'bezerro' : undefined);
  const parents = phrase.filter((segment) => !segments.includes(segment));
  const birth = category === 'bezerro' && {
    ageDays: findAgeDays(phrase),
    damTag: findDamTag(parents),
  };
  return { action: 'register', ...numbers, ...traits, category, ...birth };
}

/** A category implies its sex. When the two contradict each other, both are left to be asked. */
export function extractTraits(segments: Segment[]): Omit<RegisterAction, 'action'> {
  const category = segments.find((segment) => segment.kind === 'category');
  const sex = segments.find((segment) => segment.kind === 'sex')?.value ?? category?.sex;
  const isContradictory = category && sex && !isCategoryOfSex(category.value, sex);
  return {
    ...(isContradictory ? {} : { sex, category: category?.value }),
    breedName: hasConflictingValues(segments, 'breed') ? undefined : findName(segments, 'breed'),
    lotName: findName(segments, 'lot'),
  };
}
