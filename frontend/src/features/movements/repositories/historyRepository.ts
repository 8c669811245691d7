import type { CalendarDate, Instant } from '@aboio/domain/calendar';
import type { DeathCause, MovementReason } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import { createKeysetPage, type Page } from '@/database/paging';

const PAGE_SIZE = 40;

interface HistoryCursor {
  date: CalendarDate;
  recordedAt: Instant;
  id: string;
}

export interface MovementSummary extends HistoryCursor {
  reason: MovementReason;
  deathCause: DeathCause | null;
  headCount: number;
  firstTag: string | null;
  /** Null when the animals came from several lots or from none. */
  fromLotName: string | null;
  toLotName: string | null;
  toPaddockName: string | null;
}

interface HistoryFilter {
  reason?: MovementReason | null;
  /** Matches the movements into this lot and those of animals that were in it. */
  lotId?: string | null;
}

const FIRST_CURSOR: HistoryCursor = { date: '9999-12-31', recordedAt: '', id: '' };

/** Newest first. Registrations are left out, because they move no animal. */
export async function listMovements(
  { database, farmId }: FarmScope,
  { reason = null, lotId = null }: HistoryFilter,
  cursor: HistoryCursor | null = null,
): Promise<Page<MovementSummary, HistoryCursor>> {
  const items = await database.getAll<MovementSummary>(
    `SELECT id, date, recordedAt, reason, deathCause, json_array_length(animalIds) AS headCount,
       (SELECT tag FROM animals WHERE animals.id = animalIds ->> 0) AS firstTag,
       (
         SELECT name FROM lots
         WHERE lots.id = (SELECT MAX(fromLotId) FROM placements WHERE movementId = movements.id)
           AND lots.id = (
             SELECT fromLotId FROM placements WHERE movementId = movements.id ORDER BY fromLotId
           )
       ) AS fromLotName,
       (SELECT name FROM lots WHERE lots.id = toLotId) AS toLotName,
       (SELECT name FROM paddocks WHERE paddocks.id = toPaddockId) AS toPaddockName
     FROM movements
     WHERE farmId = :farmId AND reason <> 'registration' AND deletedAt IS NULL
       AND (date, recordedAt, id) < (:date, :recordedAt, :id)
       AND (:reason IS NULL OR reason = :reason)
       AND (
         :lotId IS NULL OR toLotId = :lotId
         OR EXISTS (SELECT 1 FROM placements WHERE movementId = movements.id AND fromLotId = :lotId)
       )
     ORDER BY date DESC, recordedAt DESC, id DESC
     LIMIT ${PAGE_SIZE}`,
    { farmId, reason, lotId, ...(cursor ?? FIRST_CURSOR) },
  );
  return createKeysetPage(items, PAGE_SIZE, ['date', 'recordedAt', 'id']);
}
