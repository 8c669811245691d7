import type { CalendarDate, Instant } from '@aboio/domain/calendar';

import type { FarmScope } from '@/database/context';

export async function getLatestMovementTime(
  { database, farmId }: FarmScope,
  date: CalendarDate,
): Promise<Instant | null> {
  const { recordedAt } = await database.getOne<{ recordedAt: Instant | null }>(
    'SELECT MAX(recordedAt) AS recordedAt FROM movements WHERE farmId = :farmId AND date = :date',
    { farmId, date },
  );
  return recordedAt;
}

/** Finds the birth that entered the animal into the herd, unless other animals share it. */
export function findOwnBirthMovement(
  { database }: FarmScope,
  animalId: string,
): Promise<{ id: string } | null> {
  return database.getFirst<{ id: string }>(
    `SELECT movements.id
     FROM placements
     CROSS JOIN movements ON movements.id = placements.movementId
     WHERE animalId = :animalId AND placements.reason = 'birth'
       AND json_array_length(animalIds) = 1`,
    { animalId },
  );
}
