import type { CalendarDate } from '@aboio/domain/calendar';

import type { FarmScope } from '@/database/context';

/** Finds one of `animalIds` that was born after `date` or had left the herd before it. */
export function findAbsentAnimal(
  { database }: FarmScope,
  animalIds: string[],
  date: CalendarDate,
): Promise<{ tag: string; birthDate: CalendarDate | null } | null> {
  return database.getFirst(
    `SELECT tag, birthDate
     FROM animals
     WHERE id IN (SELECT value FROM json_each(:animalIds))
       AND (exitDate < :date OR (birthDate > :date AND NOT isBirthDateEstimated))
     LIMIT 1`,
    { animalIds: JSON.stringify(animalIds), date },
  );
}
