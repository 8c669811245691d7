import type { InterpretRequest, VoiceAction, VoiceCommand } from '@aboio/domain/voice';

const COMMANDS: Record<string, VoiceCommand> = {
  'pesar brinco 12 com 380 quilos': { action: 'weigh', tag: '12', weightKg: 380 },
  'pesar brinco 12': { action: 'weigh', tag: '12' },
  'cadastrar novilha': { action: 'register', sex: 'F', category: 'novilha' },
  'cadastrar novilha 77': { action: 'register', tag: '77', sex: 'F', category: 'novilha' },
};

const WEIGHTS_KG_BY_REPLY: Record<string, number> = { 'não, 421': 421, '380 quilos': 380 };

/** A fake of `POST /voice/interpret` that knows a few fixed phrases. */
export function interpretFixedPhrase({
  text,
  pendingAction,
}: InterpretRequest): Promise<VoiceAction> {
  const weightKg = WEIGHTS_KG_BY_REPLY[text];
  if (pendingAction?.action === 'weigh' && weightKg !== undefined) {
    return Promise.resolve({ ...pendingAction, weightKg });
  }
  return Promise.resolve(COMMANDS[text] ?? { action: 'unknown' });
}
