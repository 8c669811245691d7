import { MAX_PUSH_OPERATION_COUNT } from '@aboio/domain/sync';
import { type SessionSettings, weighingSessionTable } from '@aboio/domain/weighingSessions';
import { weighingTable } from '@aboio/domain/weight';
import { chunk } from 'es-toolkit';

import { buildCreate, buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { getFarmToday } from '@/database/farms';
import { saveChangeGroups, saveChanges } from '@/database/saveChanges';

import { listWeighingIds, type SessionArgs } from '../repositories/sessionWeighingRepository';

/** Resolves with the id of the session. */
export async function startSession(
  context: FarmContext,
  settings: SessionSettings,
): Promise<string> {
  const [session] = await saveChanges(context, async (scope) => [
    buildCreate(weighingSessionTable, { ...settings, date: await getFarmToday(scope) }),
  ]);
  return session.rowId;
}

export async function updateSession(
  context: FarmContext,
  { sessionId, ...settings }: SessionArgs & Partial<SessionSettings>,
): Promise<void> {
  await saveChanges(context, () => [buildUpdate(weighingSessionTable, sessionId, settings)]);
}

export async function endSession(context: FarmContext, { sessionId }: SessionArgs): Promise<void> {
  const endedAt = context.clock.now().toISOString();
  await saveChanges(context, () => [buildUpdate(weighingSessionTable, sessionId, { endedAt })]);
}

export async function reopenSession(
  context: FarmContext,
  { sessionId }: SessionArgs,
): Promise<void> {
  await saveChanges(context, () => [
    buildUpdate(weighingSessionTable, sessionId, { endedAt: null }),
  ]);
}

/** Also deletes its weighings. Its draft movements stay, because the animals did change lots. */
export function deleteSession(context: FarmContext, { sessionId }: SessionArgs): Promise<void> {
  return saveChangeGroups(context, async (scope) => {
    const weighingIds = await listWeighingIds(scope, { sessionId });
    const deletions = weighingIds.map((weighingId) => buildDelete(weighingTable, weighingId));
    return chunk(
      [buildDelete(weighingSessionTable, sessionId), ...deletions],
      MAX_PUSH_OPERATION_COUNT,
    );
  });
}
