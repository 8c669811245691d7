import type { VoiceAction } from '@aboio/domain/voice';
import { isEqual, omit } from 'es-toolkit';

import { interpretSpeech } from '@backend/voice/interpretSpeech.ts';

import type { LabelledPhrase } from './phraseSets.ts';

/** `incomplete` is `unknown` or an absent value. `wrong` is an action or value that was not meant. */
export type Grade = 'exact' | 'incomplete' | 'wrong';

export function gradePhrase({ request, expected }: LabelledPhrase): Grade {
  const actual = removeVerbatimNotes(interpretSpeech(request), request.text);
  if (isEqual(actual, expected)) return 'exact';
  const isSubset = isEqual({ ...expected, ...actual }, expected);
  return actual.action === 'unknown' || isSubset ? 'incomplete' : 'wrong';
}

/** Notes that repeat the whole phrase cannot be wrong, so the labels leave them out. */
function removeVerbatimNotes(action: VoiceAction, text: string): VoiceAction {
  return action.action === 'reading' && action.notes === text ? omit(action, ['notes']) : action;
}
