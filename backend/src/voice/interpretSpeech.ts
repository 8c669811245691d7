import {
  type InterpretRequest,
  type VoiceAction,
  voiceActionSchema,
  type VoiceCommand,
} from '@aboio/domain/voice';
import { isEqual, isUndefined, omitBy } from 'es-toolkit';

import { interpretCommand } from './interpretCommand.ts';
import { interpretReply, isNewCommand } from './interpretReply.ts';
import { FarmNames } from './segments/FarmNames.ts';
import { segmentPhrase } from './segments/segmentPhrase.ts';

/** What follows "observação" is free text, and is not interpreted. */
const NOTES_PATTERN = /\b(?:com (?:a )?)?(?:observa[cç](?:[aã]o|[oõ]es)|obs)\b[\s:,.]*(.*)/isu;

/** Returns `unknown` for talk that is not a command and for a reply that changes nothing. */
export function interpretSpeech(request: InterpretRequest): VoiceAction {
  const [text = '', notes] = request.text.split(NOTES_PATTERN).map((part) => part.trim());
  // With no reading to annotate, "observação: cerca caída" is itself the reading.
  const isNotesOnly = text === '' && request.pendingAction?.action !== 'reading';
  const command = findCommand(isNotesOnly ? (notes ?? '') : text, request);
  if (!command) return { action: 'unknown' };

  const annotated = command.action === 'reading' && notes ? { ...command, notes } : command;
  const action = voiceActionSchema.parse(omitBy(annotated, isUndefined));
  return isEqual(action, request.pendingAction) ? { action: 'unknown' } : action;
}

function findCommand(text: string, request: InterpretRequest): VoiceCommand | undefined {
  const { pendingAction } = request;
  const names = new FarmNames(request);
  const phrase = segmentPhrase(text, names);
  const command = interpretCommand(phrase, text, names);
  if (!pendingAction || (command && isNewCommand(command, pendingAction, phrase))) return command;
  return interpretReply(phrase, pendingAction, names);
}
