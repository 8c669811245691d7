import type { CalendarDate } from '@aboio/domain/calendar';
import type { Occupancy } from '@aboio/domain/stocking';

import type { FarmScope } from '@/database/context';

import { IS_SELECTED_ANIMAL_SQL, LATER_TRANSFERS_SQL } from './animalSql';

export interface Arrival {
  date: CalendarDate;
  toPaddockId: string;
  animalIds: string[];
  newHeadCount: number;
}

export interface ProjectedOccupancy extends Occupancy {
  name: string;
}

/**
 * Returns the paddock's occupancy today, given `arrival`. Animals that are already in it count once,
 * and those that a later transfer takes to another paddock do not count.
 */
export function getProjectedOccupancy(
  { database, farmId }: FarmScope,
  { date, toPaddockId, animalIds, newHeadCount }: Arrival,
): Promise<ProjectedOccupancy> {
  return database.getOne<ProjectedOccupancy>(
    `SELECT name, capacityHead,
       :newHeadCount
       + (
         SELECT COUNT(*) FROM animals
         WHERE ${IS_SELECTED_ANIMAL_SQL} AND paddockId IS NOT :toPaddockId
           AND NOT EXISTS (${LATER_TRANSFERS_SQL} AND movements.toPaddockId IS NOT NULL)
       )
       + (
         SELECT COUNT(*) FROM placements
         WHERE paddockId = :toPaddockId AND status = 'active' AND endDate IS NULL
       ) AS headCount
     FROM paddocks
     WHERE id = :toPaddockId AND farmId = :farmId`,
    { farmId, date, toPaddockId, newHeadCount, animalIds: JSON.stringify(animalIds) },
  );
}
