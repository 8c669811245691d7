import type { CalendarDate, Instant } from '@aboio/domain/calendar';
import { type DailyWeight, type Weighing, weighingTable } from '@aboio/domain/weight';

import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { MERGED_ANIMAL_IDS_SQL } from '@/features/herd/repositories/animalSql';

/** Returns the animal's last weight on or before `date`. */
export function findWeightAsOf(
  { database }: FarmScope,
  animalId: string,
  date: CalendarDate,
  excludedWeighingId: string | null = null,
): Promise<DailyWeight | null> {
  return database.getFirst<DailyWeight>(
    `SELECT date, weightKg
     FROM weighings
     WHERE animalId IN (${MERGED_ANIMAL_IDS_SQL})
       AND date <= :date AND id IS NOT :excludedWeighingId AND deletedAt IS NULL
     ORDER BY date DESC, recordedAt DESC, id DESC
     LIMIT 1`,
    { animalId, date, excludedWeighingId },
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
     WHERE animalId IN (${MERGED_ANIMAL_IDS_SQL}) AND date = :date`,
    { animalId, date },
  );
  return recordedAt;
}

/** Returns the newest weighing first. */
export function listAnimalWeighings(scope: FarmScope, animalId: string): Promise<Weighing[]> {
  return listRows(scope, weighingTable, {
    where: `animalId IN (${MERGED_ANIMAL_IDS_SQL})`,
    orderBy: 'date DESC, recordedAt DESC, id DESC',
    parameters: { animalId },
  });
}

/** Returns the oldest weight first. */
export function listDailyWeights(
  { database }: FarmScope,
  animalId: string,
): Promise<DailyWeight[]> {
  return database.getAll<DailyWeight>(
    'SELECT date, weightKg FROM dailyWeights WHERE animalId = :animalId ORDER BY date',
    { animalId },
  );
}
