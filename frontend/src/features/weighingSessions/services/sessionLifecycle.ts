import { type SessionSettings, weighingSessionTable } from '@aboio/domain/weighingSessions';

import { buildCreate, buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { getFarmToday } from '@/database/farms';
import { saveChanges } from '@/database/saveChanges';

import type { SessionArgs } from '../repositories/sessionWeighingRepository';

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

/** An empty session is kept too, because an offline phone may have weighed animals in it. */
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
