import type { CalendarDate, Instant } from '@aboio/domain/calendar';
import type { DailyWeight } from '@aboio/domain/weight';

import type { FarmScope } from '@/database/context';

/** Returns the animal's last daily weight on or before `date`. */
export function findWeightAsOf(
  { database }: FarmScope,
  animalId: string,
  date: CalendarDate,
): Promise<DailyWeight | null> {
  return database.getFirst<DailyWeight>(
    `SELECT date, weightKg
     FROM dailyWeights
     WHERE animalId = :animalId AND date <= :date
     ORDER BY date DESC
     LIMIT 1`,
    { animalId, date },
  );
}

export async function getLatestWeighingTime(
  { database }: FarmScope,
  animalId: string,
  date: CalendarDate,
): Promise<Instant | null> {
  const { recordedAt } = await database.getOne<{ recordedAt: Instant | null }>(
    `SELECT MAX(recordedAt) AS recordedAt
     FROM weighings
     WHERE animalId IN (SELECT id FROM animals WHERE survivorId = :animalId) AND date = :date`,
    { animalId, date },
  );
  return recordedAt;
}
