import { startsWithRefusal, type VoiceCommand } from '@aboio/domain/voice';

import type { CommandReview } from './reviewCommand';

function getRecordKind(command: VoiceCommand): string {
  return command.action === 'reading' ? command.type : command.action;
}

/** The values that tell one record from another of its kind. */
function listIdentifyingValues(command: VoiceCommand): (string | undefined)[] {
  switch (command.action) {
    case 'reading':
      return [command.tag, command.lotName, command.paddockName, command.status];
    case 'move':
      return [command.tag, command.lotName];
    case 'weigh':
    case 'register':
      return [command.tag];
  }
}

/** Tells whether `next`, the interpretation of `text`, is another record and not a correction. */
export function replacesPendingCommand(
  { command, plan }: CommandReview,
  next: VoiceCommand,
  text: string,
): boolean {
  if (getRecordKind(command) !== getRecordKind(next)) {
    return true;
  }
  const nextValues = listIdentifyingValues(next);
  const hasOtherIdentity = listIdentifyingValues(command).some(
    (value, index) => value !== undefined && value !== nextValues[index],
  );
  // With no plan, the assistant has just asked for another tag or name.
  return hasOtherIdentity && plan !== null && !startsWithRefusal(text);
}
