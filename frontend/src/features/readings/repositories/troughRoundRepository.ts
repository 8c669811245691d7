import type { CalendarDate } from '@aboio/domain/calendar';
import { compareNaturally } from '@aboio/domain/text';
import { partition } from 'es-toolkit';

import type { FarmScope } from '@/database/context';

import type { ReadingSummary } from './readingRepository';

/** A lot with active animals, and its latest trough reading. */
export interface LotTrough {
  lotId: string;
  lotName: string;
  /** Null when the lot is in no paddock or in several. */
  paddockId: string | null;
  paddockName: string | null;
  readingId: string | null;
  score: ReadingSummary['score'];
  date: CalendarDate | null;
}

export interface TroughRound {
  pending: LotTrough[];
  completed: LotTrough[];
}

/** Splits the lots by whether their trough has a reading dated `today`. */
export async function getTroughRound(
  { database, farmId }: FarmScope,
  { today }: { today: CalendarDate },
): Promise<TroughRound> {
  const troughs = await database.getAll<LotTrough>(
    `SELECT lots.id AS lotId, lots.name AS lotName, paddocks.id AS paddockId,
       paddocks.name AS paddockName, latest.id AS readingId, latest.score, latest.date
     FROM (
       SELECT lotId, iif(min(paddockId) = max(paddockId), min(paddockId), NULL) AS paddockId
       FROM animals
       WHERE farmId = :farmId AND status = 'active'
       GROUP BY lotId
     ) AS occupancy
     JOIN lots ON lots.id = occupancy.lotId
     LEFT JOIN paddocks ON paddocks.id = occupancy.paddockId
     LEFT JOIN readings AS latest ON latest.id = (
       SELECT id FROM readings
       WHERE subjectId = lots.id AND type = 'trough' AND deletedAt IS NULL
       ORDER BY date DESC, takenAt DESC
       LIMIT 1
     )`,
    { farmId },
  );
  troughs.sort((left, right) => compareNaturally(left.lotName, right.lotName));
  const [completed, pending] = partition(troughs, ({ date }) => date === today);
  return { pending, completed };
}
