import type { CalendarDate, Instant } from '@aboio/domain/calendar';
import { lotTable } from '@aboio/domain/herd';
import {
  type DraftRange,
  type WeighingSession,
  weighingSessionTable,
} from '@aboio/domain/weighingSessions';
import { compact } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { createKeysetPage, type Page } from '@/database/paging';
import { getRow, listRows, listRowsByIds } from '@/database/rowReader';

import { getWeightTotals, type SessionArgs, type WeightTotals } from './sessionWeighingRepository';

const PAGE_SIZE = 15;

export interface NamedDraftRange extends DraftRange {
  /** Exclusive, and null for the last range. */
  maxKg: number | null;
  lotName: string | null;
}

export interface SessionDetail extends WeighingSession {
  lotName: string | null;
  draftRanges: NamedDraftRange[];
}

export interface SessionListItem extends WeightTotals {
  id: string;
  date: CalendarDate;
  endedAt: Instant | null;
  lotName: string | null;
}

type SessionCursor = Pick<SessionListItem, 'date' | 'id'>;

/** A draft range whose lot has been deleted leaves its animals where they are. */
export async function getSessionDetail(
  scope: FarmScope,
  { sessionId }: SessionArgs,
): Promise<SessionDetail> {
  const session = await getRow(scope, weighingSessionTable, sessionId);
  const lotIds = compact([session, ...session.draftRanges].map(({ lotId }) => lotId));
  const lots = await listRowsByIds(scope, lotTable, lotIds);
  return {
    ...session,
    lotName: lots.find(({ id }) => id === session.lotId)?.name ?? null,
    draftRanges: session.draftRanges.map(({ minKg, lotId }, index, ranges) => {
      const lot = lots.find(({ id, deletedAt }) => id === lotId && deletedAt === null);
      const maxKg = ranges[index + 1]?.minKg ?? null;
      return { minKg, maxKg, lotId: lot?.id ?? null, lotName: lot?.name ?? null };
    }),
  };
}

/** Returns this user's newest open session, or else their newest ended one. */
export async function findOwnSession(scope: FarmScope): Promise<WeighingSession | null> {
  const [session] = await listRows(scope, weighingSessionTable, {
    where: 'createdBy = :userId',
    orderBy: 'endedAt IS NOT NULL, date DESC, id DESC',
    limit: 1,
    parameters: { userId: scope.userId },
  });
  return session ?? null;
}

/** Newest first. */
export async function listSessions(
  scope: FarmScope,
  _args: object,
  cursor: SessionCursor | null,
): Promise<Page<SessionListItem, SessionCursor>> {
  const sessions = await scope.database.getAll<Omit<SessionListItem, keyof WeightTotals>>(
    `SELECT sessions.id, sessions.date, sessions.endedAt, lots.name AS lotName
     FROM weighingSessions AS sessions
     LEFT JOIN lots ON lots.id = sessions.lotId
     WHERE sessions.farmId = :farmId AND sessions.deletedAt IS NULL
       AND (:id IS NULL OR (sessions.date, sessions.id) < (:date, :id))
     ORDER BY sessions.date DESC, sessions.id DESC
     LIMIT ${PAGE_SIZE}`,
    { farmId: scope.farmId, date: cursor?.date ?? null, id: cursor?.id ?? null },
  );
  const items = await Promise.all(
    sessions.map(async (session) => ({
      ...session,
      ...(await getWeightTotals(scope, { sessionId: session.id })),
    })),
  );
  return createKeysetPage(items, PAGE_SIZE, ['date', 'id']);
}
