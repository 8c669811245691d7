import { RuleError } from '@aboio/domain/errors';
import {
  type InterpretRequest,
  MAX_VOICE_NAME_COUNT,
  MAX_VOICE_TEXT_LENGTH,
  type VoiceAction,
  voiceActionSchema,
} from '@aboio/domain/voice';

import { SessionExpiredError } from '@/api/errors';
import type { ApiClient } from '@/api/HttpClient';
import type { FarmScope } from '@/database/context';
import {
  listSelectableRows,
  type NamedTableName,
} from '@/features/herd/repositories/nameRepository';

const INTERPRET_TIMEOUT_MS = 8000;

async function listNames(scope: FarmScope, tableName: NamedTableName): Promise<string[]> {
  const rows = await listSelectableRows(scope, tableName);
  return rows.slice(0, MAX_VOICE_NAME_COUNT).map(({ name }) => name);
}

/** Sends `request` with the farm's names. Any failure of the call but an expired session is `voice_offline`. */
export async function interpretText(
  scope: FarmScope,
  client: ApiClient,
  request: InterpretRequest,
): Promise<VoiceAction> {
  if (request.text.length > MAX_VOICE_TEXT_LENGTH) {
    return { action: 'unknown' };
  }
  const data: InterpretRequest = {
    ...request,
    lotNames: await listNames(scope, 'lots'),
    paddockNames: await listNames(scope, 'paddocks'),
    breedNames: await listNames(scope, 'breeds'),
  };
  try {
    return await client.request(
      { method: 'POST', url: '/voice/interpret', data, timeout: INTERPRET_TIMEOUT_MS },
      voiceActionSchema,
    );
  } catch (error) {
    throw error instanceof SessionExpiredError
      ? error
      : new RuleError('voice_offline', { cause: String(error) });
  }
}
