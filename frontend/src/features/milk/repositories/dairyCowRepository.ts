import type { CalendarDate } from '@aboio/domain/calendar';

import type { FarmScope } from '@/database/context';
import { type Female, listFemalesWhere } from '@/features/breeding/repositories/femaleRepository';

/** Lists the active females of dairy lots, and those of `includedIds` wherever they are. */
export function listDairyFemales(
  scope: FarmScope,
  date: CalendarDate,
  includedIds: string[],
): Promise<Female[]> {
  return listFemalesWhere(
    scope,
    `animals.id IN (
       SELECT id
       FROM animals INDEXED BY animalsByLot
       WHERE farmId = :farmId AND status = 'active'
         AND lotId IN (SELECT id FROM lots WHERE purpose = 'leite')
       UNION
       SELECT value FROM json_each(:includedIds)
     )`,
    { date, includedIds: JSON.stringify(includedIds) },
  );
}
