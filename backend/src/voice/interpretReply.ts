import type { RegisterAction, VoiceCommand } from '@aboio/domain/voice';

import { isNonCommand } from './interpretCommand.ts';
import type { FarmNames } from './segments/FarmNames.ts';
import { hasKind, isKind, type Segment } from './segments/segment.ts';
import { applySelfCorrections } from './segments/selfCorrection.ts';
import { amendCommand } from './slots/amendCommand.ts';
import { findCorrectedDamTag, isCalvingVerb } from './slots/birth.ts';
import { hasConflictingValues } from './slots/names.ts';

/** Interprets `phrase` as a correction of `pending` or as the answer to a missing value. */
export function interpretReply(
  phrase: Segment[],
  pending: VoiceCommand,
  names: FarmNames,
): VoiceCommand | undefined {
  const segments = applySelfCorrections(removeRejectedValues(phrase, pending), names);
  if (pending.action === 'register' && isBirth(pending)) {
    const damTag = findCorrectedDamTag(segments);
    if (damTag !== undefined) return { ...pending, damTag };
    // The cow is the dam, so her tag and category must not become the calf's.
    if (segments.some((segment) => segment.value === 'vaca' || isCalvingVerb(segment)))
      return undefined;
  }
  // Talk near the phone must not change a value, so a reply may have no unknown word.
  if (
    isNonCommand(segments) ||
    hasKind(segments, 'word') ||
    hasConflictingValues(segments, 'sex', 'category')
  )
    return undefined;
  return amendCommand(pending, segments);
}

/** Returns true when `spoken`, the interpretation of `phrase` alone, replaces all of `pending`. */
export function isNewCommand(
  spoken: VoiceCommand,
  pending: VoiceCommand,
  phrase: Segment[],
): boolean {
  // "Troca o brinco pra 55" reads as a move with no destination.
  if (spoken.action === 'move' && hasKind(phrase, 'to') && !hasKind(phrase, 'lot', 'paddock'))
    return false;
  const target = getTarget(spoken);
  if (spoken.action !== pending.action) {
    const hasVerb = hasKind(
      phrase,
      'weighVerb',
      'weightCue',
      'moveVerb',
      'addVerb',
      'recordVerb',
      'to',
    );
    const completesRegistration =
      pending.action === 'register' &&
      pending.tag === undefined &&
      !hasKind(phrase, 'weighVerb', 'moveVerb');
    if (spoken.action === 'reading' || hasKind(phrase, 'registerVerb')) return true;
    if (hasVerb && target !== undefined && !completesRegistration) return true;
  }
  if (isSecondBirth(spoken, pending, phrase)) return true;
  if (isSecondReading(spoken, pending) && !isCorrection(phrase)) return true;
  const pendingTarget = getTarget(pending);
  const hasOtherTarget =
    target !== undefined && pendingTarget !== undefined && target !== pendingTarget;
  return hasOtherTarget && !isCorrection(phrase);
}

/** A reading of another type must not inherit the notes or the target of the pending one. */
function isSecondReading(spoken: VoiceCommand, pending: VoiceCommand): boolean {
  return (
    spoken.action === 'reading' && pending.action === 'reading' && spoken.type !== pending.type
  );
}

function isBirth({ ageDays, damTag }: RegisterAction): boolean {
  return (ageDays ?? damTag) !== undefined;
}

/** Another cow's calf must not inherit the tag or the weight of the pending registration. */
function isSecondBirth(spoken: VoiceCommand, pending: VoiceCommand, phrase: Segment[]): boolean {
  if (spoken.action !== 'register' || pending.action !== 'register') return false;
  const namesOtherDam = spoken.damTag !== undefined && spoken.damTag !== pending.damTag;
  return (
    namesOtherDam &&
    (phrase.some(isCalvingVerb) || (pending.damTag !== undefined && !isCorrection(phrase)))
  );
}

function isCorrection(phrase: Segment[]): boolean {
  return hasKind(phrase, 'no', 'correction');
}

function getTarget(command: VoiceCommand): string | undefined {
  if (command.action === 'reading') return command.tag ?? command.lotName ?? command.paddockName;
  return command.action === 'move' ? (command.tag ?? command.lotName) : command.tag;
}

/**
 * Removes 412 from "não é 412, é 421". Dictation often omits the comma of "não, é 421", so a value
 * after "não" is rejected only if it is the pending one or another of its kind follows.
 */
function removeRejectedValues(phrase: Segment[], pending: VoiceCommand): Segment[] {
  const pendingValues = Object.values(pending).map(String);
  return phrase.filter((segment, index) => {
    const introducer = phrase
      .slice(0, index)
      .findLast(
        (previous) =>
          !isKind(previous, 'filler', 'article', 'to', 'in', 'tagCue', 'weightCue', 'scoreCue'),
      );
    if (
      !isKind(introducer, 'no') ||
      !isKind(segment, 'number', 'lot', 'paddock', 'breed', 'sex', 'category', 'condition')
    )
      return true;
    // "Não tá vazando" must not become "vazando".
    if (segment.kind === 'condition' && /^(es)?ta$/.test(phrase[index - 1]?.value ?? ''))
      return false;
    // "Bezerra" and "bezerro" are one category.
    const isPending =
      pendingValues.includes(segment.value) &&
      (segment.kind !== 'category' || pendingValues.includes(segment.sex));
    return !isPending && !hasReplacement(segment, phrase.slice(index + 1));
  });
}

function hasReplacement(segment: Segment, rest: Segment[]): boolean {
  return segment.kind !== 'number' && !hasKind(rest, 'to') && hasKind(rest, segment.kind);
}
