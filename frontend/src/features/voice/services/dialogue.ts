import {
  classifyReply,
  isNoTagReply,
  isUndoRequest,
  type InterpretRequest,
  parseChoiceIndex,
  removeNoTagPhrase,
  type VoiceAction,
  type VoiceCommand,
} from '@aboio/domain/voice';

import { getNextProvisionalTag } from '@/features/herd/repositories/tagRepository';
import { t, translateError } from '@/i18n';
import { logUnexpectedError } from '@/i18n/errors';

import type { ReviewContext, Undo } from './commandPlan';
import { replacesPendingCommand } from './replacesPendingCommand';
import { type CommandReview, reviewCommand } from './reviewCommand';

export interface DialogueContext extends ReviewContext {
  interpret: (request: InterpretRequest) => Promise<VoiceAction>;
}

export interface SavedRecord {
  command: VoiceCommand;
  values: string;
  undo: Undo;
}

/** What has been said so far. Each exported function returns the dialogue after one user action. */
export interface Dialogue {
  pending: CommandReview | null;
  /** The outcome of the last user action. */
  feedback: { text: string; tone: 'success' | 'neutral' | 'warning' | 'error' } | null;
  lastSaved: SavedRecord | null;
  /** True while a spoken request to undo `lastSaved` awaits confirmation. */
  isUndoPending: boolean;
  savedCount: number;
}

export const EMPTY_DIALOGUE: Dialogue = {
  pending: null,
  feedback: null,
  lastSaved: null,
  isUndoPending: false,
  savedCount: 0,
};

function addFeedback(
  dialogue: Dialogue,
  key:
    | 'notUnderstood'
    | 'cancelled'
    | 'replaced'
    | 'undone'
    | 'kept'
    | 'nothingToUndo'
    | 'undoForbidden',
): Dialogue {
  const tone = key === 'replaced' ? 'warning' : 'neutral';
  return { ...dialogue, feedback: { text: t(`voice.feedback.${key}`), tone } };
}

export async function setCommand(
  context: DialogueContext,
  dialogue: Dialogue,
  command: VoiceCommand,
  chosenIds = dialogue.pending?.chosenIds,
): Promise<Dialogue> {
  return { ...dialogue, pending: await reviewCommand(context, command, chosenIds) };
}

export async function selectChoice(
  context: DialogueContext,
  dialogue: Dialogue,
  choiceIndex: number,
): Promise<Dialogue> {
  const { pending } = dialogue;
  const choice = pending?.choices[choiceIndex];
  if (!pending || !choice) {
    return addFeedback(dialogue, 'notUnderstood');
  }
  return setCommand(context, dialogue, pending.command, [...pending.chosenIds, choice.id]);
}

export function cancelCommand(dialogue: Dialogue): Dialogue {
  return addFeedback({ ...dialogue, pending: null }, 'cancelled');
}

/** The only function that saves. After a failure the command stays pending, reviewed again. */
export async function confirmCommand(
  context: DialogueContext,
  dialogue: Dialogue,
): Promise<Dialogue> {
  if (!dialogue.pending?.plan) {
    return dialogue;
  }
  const { command, plan } = dialogue.pending;
  try {
    const undo = await plan.save();
    return {
      ...dialogue,
      pending: null,
      feedback: { text: t(`voice.saved.${command.action}`), tone: 'success' },
      lastSaved: { command, values: plan.values, undo },
      savedCount: dialogue.savedCount + 1,
    };
  } catch (error) {
    logUnexpectedError(error);
    const text = t('voice.feedback.saveFailed', { reason: translateError(error) });
    return setCommand(context, { ...dialogue, feedback: { text, tone: 'error' } }, command);
  }
}

export async function undoLastSave(dialogue: Dialogue): Promise<Dialogue> {
  if (!dialogue.lastSaved?.undo) {
    return dialogue;
  }
  await dialogue.lastSaved.undo();
  return addFeedback(
    { ...dialogue, lastSaved: null, savedCount: dialogue.savedCount - 1 },
    'undone',
  );
}

function requestUndo(dialogue: Dialogue): Dialogue {
  const { lastSaved } = dialogue;
  if (!lastSaved?.undo) {
    return addFeedback(dialogue, lastSaved ? 'undoForbidden' : 'nothingToUndo');
  }
  const summary = t('voice.undoSummary', {
    action: t(`voice.actions.${lastSaved.command.action}`).toLowerCase(),
    values: lastSaved.values,
  });
  return {
    ...dialogue,
    isUndoPending: true,
    feedback: { text: t('voice.confirmation', { summary }), tone: 'warning' },
  };
}

export async function handleUndoReply(
  context: DialogueContext,
  dialogue: Dialogue,
  text: string,
): Promise<Dialogue> {
  const reply = isUndoRequest(text) ? 'confirm' : classifyReply(text);
  if (reply === 'other') {
    return handleUtterance(context, dialogue, text);
  }
  return reply === 'confirm' ? undoLastSave(dialogue) : addFeedback(dialogue, 'kept');
}

/** The interpreter reads "sem" as a negation, so it gets the phrase again without "sem brinco". */
async function handleUnknownUtterance(
  context: DialogueContext,
  dialogue: Dialogue,
  text: string,
): Promise<Dialogue> {
  const remainder = removeNoTagPhrase(text);
  const action = remainder === null ? null : await context.interpret({ text: remainder });
  if (action?.action !== 'register' || action.tag !== undefined) {
    return addFeedback(dialogue, 'notUnderstood');
  }
  const command = { ...action, tag: await getNextProvisionalTag(context) };
  const nextDialogue = dialogue.pending ? addFeedback(dialogue, 'replaced') : dialogue;
  return setCommand(context, nextDialogue, command, []);
}

export async function handleUtterance(
  context: DialogueContext,
  dialogue: Dialogue,
  text: string,
): Promise<Dialogue> {
  const { pending } = dialogue;
  const reply = classifyReply(text);
  if (reply === 'confirm') {
    return confirmCommand(context, dialogue);
  }
  if (reply === 'cancel' && pending) {
    return cancelCommand(dialogue);
  }
  if (isUndoRequest(text)) {
    return pending ? cancelCommand(dialogue) : requestUndo(dialogue);
  }
  if (pending?.command.action === 'register' && isNoTagReply(text)) {
    const tag = await getNextProvisionalTag(context);
    return setCommand(context, dialogue, { ...pending.command, tag });
  }
  const choiceIndex = parseChoiceIndex(text);
  if (choiceIndex !== null) {
    return selectChoice(context, dialogue, choiceIndex);
  }
  const action = await context.interpret({ text, pendingAction: pending?.command });
  if (action.action === 'unknown') {
    return handleUnknownUtterance(context, dialogue, text);
  }
  if (pending && replacesPendingCommand(pending, action, text)) {
    return setCommand(context, addFeedback(dialogue, 'replaced'), action, []);
  }
  return setCommand(context, dialogue, action);
}
