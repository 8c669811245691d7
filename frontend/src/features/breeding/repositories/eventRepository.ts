import { type BreedingEvent, breedingEventTable } from '@aboio/domain/breeding';
import type { CalendarDate, Instant } from '@aboio/domain/calendar';
import type { Period } from '@aboio/domain/finance';
import type { Category } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import { findRow, listRows } from '@/database/rowReader';
import { type AnimalSummary, findAnimal } from '@/features/herd/repositories/animalRepository';
import { buildLotOnDateSql, MERGED_ANIMAL_IDS_SQL } from '@/features/herd/repositories/animalSql';

/** Oldest first. */
export function listAnimalBreedingEvents(
  scope: FarmScope,
  animalId: string,
): Promise<BreedingEvent[]> {
  return listRows(scope, breedingEventTable, {
    where: `animalId IN (${MERGED_ANIMAL_IDS_SQL})`,
    orderBy: 'date, recordedAt, id',
    parameters: { animalId },
  });
}

export async function findBreedingEvent(
  scope: FarmScope,
  { eventId }: { eventId: string },
): Promise<{ event: BreedingEvent; animal: AnimalSummary } | null> {
  const event = await findRow(scope, breedingEventTable, eventId);
  const animal = event && (await findAnimal(scope, event.animalId));
  return event && animal && { event, animal };
}

export async function getLatestEventTime(
  { database, farmId }: FarmScope,
  date: CalendarDate,
): Promise<Instant | null> {
  const row = await database.getFirst<{ recordedAt: Instant | null }>(
    'SELECT max(recordedAt) AS recordedAt FROM breedingEvents WHERE farmId = :farmId AND date = :date',
    { farmId, date },
  );
  return row?.recordedAt ?? null;
}

export interface LatestCheck {
  animalId: string;
  tag: string;
  category: Category;
  date: CalendarDate;
  /** The female's lot on `date`. */
  lotId: string | null;
  isPregnant: boolean;
  pregnancyDays: number | null;
}

/** Returns each female's last pregnancy check in `period`, also for those sold or dead since. */
export async function listLatestChecks(
  { database, farmId }: FarmScope,
  period: Period,
): Promise<LatestCheck[]> {
  const rows = await database.getAll<Omit<LatestCheck, 'isPregnant'> & { isPregnant: number }>(
    `SELECT femaleId AS animalId, tag, category, date, isPregnant, pregnancyDays,
       ${buildLotOnDateSql('checks.femaleId', 'checks.date')} AS lotId
     FROM (
       SELECT animals.id AS femaleId, animals.tag, animals.tagSortKey, animals.category, date, isPregnant, pregnancyDays,
         row_number() OVER (
           PARTITION BY animals.id ORDER BY date DESC, recordedAt DESC, events.id DESC
         ) AS recency
       FROM breedingEvents AS events
       CROSS JOIN animals AS member ON member.id = events.animalId
       CROSS JOIN animals ON animals.id = member.survivorId AND animals.status <> 'deleted'
       WHERE events.farmId = :farmId AND date BETWEEN :startDate AND :endDate
         AND kind = 'pregnancyCheck' AND events.deletedAt IS NULL
     ) AS checks
     WHERE recency = 1
     ORDER BY tagSortKey`,
    { farmId, ...period },
  );
  return rows.map((row) => ({ ...row, isPregnant: row.isPregnant === 1 }));
}
