import type { RegisterAction } from '@aboio/domain/voice';

import { convertToTag } from '../segments/numberValues.ts';
import { hasKind, isKind, listNumbers, type Segment } from '../segments/segment.ts';

const CALVING_VERB_PATTERN = /^(pariu|deu cria)( ontem)?$/;
const BIRTH_VERB_PATTERN = /^(nasc|pariu|deu cria)/;
const UNDATED_BIRTH_VERBS = new Set(['nasceu', 'pariu', 'deu cria']);
const PARENT_WORDS = new Set(['mae', 'pai', 'filho', 'filha', 'cria']);
const DAM_WORDS = new Set(['mae', 'filho', 'filha', 'da', 'vaca']);
const SIRE_WORDS = new Set(['pai', 'touro']);
const TODAY_WORDS = new Set(['hoje', 'agora', 'recem', 'madrugada', 'manha', 'tarde', 'noite']);

export function isCalvingVerb({ value }: Segment): boolean {
  return CALVING_VERB_PATTERN.test(value);
}

/** Rewrites "pariu um macho ontem" as "pariu ontem um macho". A separate "ontem" gives `unknown`. */
export function joinYesterdayToBirthVerb(segments: Segment[]): Segment[] {
  const verb = segments.find(({ value }) => UNDATED_BIRTH_VERBS.has(value));
  const adverb = segments.find(({ value }) => value === 'ontem');
  const mayDateOtherEvent =
    hasKind(segments, 'weighVerb', 'weightCue', 'moveVerb', 'to', 'condition', 'subject') ||
    segments.some(({ value }) => value === 'hoje');
  if (!verb || !adverb || mayDateOtherEvent) return segments;

  const datedVerb: Segment = { kind: 'registerVerb', value: `${verb.value} ontem` };
  return segments
    .filter((segment) => segment !== adverb)
    .map((segment) => (segment === verb ? datedVerb : segment));
}

/** Returns undefined unless `phrase` tells of a birth today or yesterday. */
export function findAgeDays(phrase: Segment[]): RegisterAction['ageDays'] {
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

/** Returns 31 for "não, a mãe é a 31" and "é da novilha 31", which name the dam and nothing else. */
export function findCorrectedDamTag(reply: Segment[]): string | undefined {
  const namesOnlyDam = reply.every(
    (segment) =>
      DAM_WORDS.has(segment.value) ||
      segment.value === 'novilha' ||
      isKind(segment, 'number', 'tagCue', 'no', 'correction', 'pause', 'filler', 'article'),
  );
  return namesOnlyDam && reply.some(({ value }) => DAM_WORDS.has(value))
    ? findDamTag(reply)
    : undefined;
}

/** Removes "da vaca 12" from "nasceu um bezerro da vaca 12", whose tag is not the calf's. */
export function removeParents(segments: Segment[]): Segment[] {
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
