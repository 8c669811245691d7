import { isCategoryOfSex } from '@aboio/domain/herd';
import type { RegisterAction } from '@aboio/domain/voice';

import { convertToTag } from '../segments/numberValues.ts';
import { hasKind, isKind, listNumbers, type Segment } from '../segments/segment.ts';
import { assignNumbers, listAnimalNumbers } from './animalNumbers.ts';
import { findName, hasConflictingValues } from './names.ts';

const CALVING_VERB_PATTERN = /^(pariu|deu cria)( ontem)?$/;
const BIRTH_VERB_PATTERN = /^(nasc|pariu|deu cria)/;
const PARENT_WORDS = new Set(['mae', 'pai', 'filho', 'filha', 'cria']);
const SIRE_WORDS = new Set(['pai', 'touro']);
const TODAY_WORDS = new Set(['hoje', 'agora', 'recem', 'madrugada', 'manha', 'tarde', 'noite']);

export function extractRegistration(phrase: Segment[]): RegisterAction | undefined {
  // What precedes "pariu" describes the dam.
  const calvingIndex = phrase.findIndex(({ value }) => CALVING_VERB_PATTERN.test(value));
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

/** Returns undefined unless `phrase` tells of a birth today or yesterday. */
function findAgeDays(phrase: Segment[]): RegisterAction['ageDays'] {
  const verb = phrase.find(
    ({ kind, value }) => kind === 'registerVerb' && BIRTH_VERB_PATTERN.test(value),
  );
  // An unknown word may name another date, as in "nasceu no Natal".
  const hasUnknownWord = phrase.some(
    ({ kind, value }) => kind === 'word' && !TODAY_WORDS.has(value) && !PARENT_WORDS.has(value),
  );
  if (!verb || hasUnknownWord || listNumbers(phrase, 'quantity').length > 0) return undefined;
  if (verb.value.endsWith('ontem')) return 1;

  // "Nascido aqui" gives an origin and no date.
  const isOrigin =
    verb.value.startsWith('nascid') && !phrase.some(({ value }) => TODAY_WORDS.has(value));
  return isOrigin ? undefined : 0;
}

export function findDamTag(parents: Segment[]): string | undefined {
  const numbers = listNumbers(parents, 'tag', 'likelyTag', 'bare');
  const namesSire = parents.some(({ value }) => SIRE_WORDS.has(value));
  return numbers.length === 1 && !namesSire ? convertToTag(numbers[0]) : undefined;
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

/** Removes "da vaca 12" from "nasceu um bezerro da vaca 12", whose tag is not the calf's. */
function removeParents(segments: Segment[]): Segment[] {
  const isCalf = segments.some(({ value }) => value === 'bezerro' || value.startsWith('nasc'));
  for (const [index, { value }] of segments.entries()) {
    if (!PARENT_WORDS.has(value) && !(isCalf && value === 'da')) continue;
    const rest = segments.slice(index + 1);
    const endIndex = rest.findIndex(
      (segment) =>
        segment.value === 'bezerro' ||
        !isKind(segment, 'from', 'of', 'category', 'tagCue', 'filler', 'article'),
    );
    if (isKind(rest[endIndex], 'number')) {
      return removeParents([...segments.slice(0, index), ...rest.slice(endIndex + 1)]);
    }
  }
  return segments;
}
