import type { VoiceCommand } from '@aboio/domain/voice';

import { t, translateError } from '@/i18n';
import { logUnexpectedError } from '@/i18n/errors';

import { joinSpokenParts } from '../labels';
import type { CommandPlan, PlanContext, ReviewContext } from './commandPlan';
import { planMovement } from './planMovement';
import { planReading } from './planReading';
import { planRegistration } from './planRegistration';
import { planWeighing } from './planWeighing';
import { AmbiguityError, type Choice } from './resolveReferences';

const MAX_SPOKEN_CHOICE_COUNT = 5;

export interface CommandReview {
  command: VoiceCommand;
  chosenIds: readonly string[];
  /** Null while a value is missing, ambiguous or against a rule. */
  plan: CommandPlan | null;
  /** The request for confirmation, or the question that must be answered first. */
  prompt: string;
  choices: Choice[];
}

function planCommand(context: PlanContext, command: VoiceCommand): Promise<CommandPlan> {
  switch (command.action) {
    case 'weigh':
      return planWeighing(context, command);
    case 'register':
      return planRegistration(context, command);
    case 'reading':
      return planReading(context, command);
    case 'move':
      return planMovement(context, command);
  }
}

/** Never rejects: whatever stops `command` from being saved becomes the prompt. */
export async function reviewCommand(
  context: ReviewContext,
  command: VoiceCommand,
  chosenIds: readonly string[] = [],
): Promise<CommandReview> {
  try {
    const plan = await planCommand({ ...context, chosenIds }, command);
    const summary = t(`voice.summaries.${command.action}`, { values: plan.values });
    return { command, chosenIds, plan, prompt: t('voice.confirmation', { summary }), choices: [] };
  } catch (error) {
    logUnexpectedError(error);
    const choices = error instanceof AmbiguityError ? error.choices : [];
    return { command, chosenIds, plan: null, prompt: translateError(error), choices };
  }
}

export function formatReadBack({ plan, prompt, choices }: CommandReview): string {
  const warnings = (plan?.warnings ?? []).map((warning) => t('voice.warning', { warning }));
  const options = choices
    .slice(0, MAX_SPOKEN_CHOICE_COUNT)
    .map(
      ({ label, detail }, index) =>
        `${t('voice.choice', { position: index + 1, label: joinSpokenParts(label, detail) })}.`,
    );
  return [...warnings, prompt, ...options].join(' ');
}
