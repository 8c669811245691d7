import type { CalendarDate } from '@aboio/domain/calendar';
import { type GrazingPeriod, mergeGrazingPeriods } from '@aboio/domain/stocking';

import type { FarmScope } from '@/database/context';

/** Returns the periods in which the paddock held at least one animal, oldest first. */
export async function listGrazingPeriods(
  { database }: FarmScope,
  paddockId: string,
): Promise<GrazingPeriod[]> {
  return mergeGrazingPeriods(
    await database.getAll<GrazingPeriod>(
      `SELECT DISTINCT endDate, startDate
       FROM placements
       WHERE paddockId = :paddockId AND status = 'active'`,
      { paddockId },
    ),
  );
}

/**
 * Returns, by paddock id, the date since which it has been occupied without a gap, or else empty.
 * The date is null for a paddock that never held an animal.
 */
export async function getStateStartDates({
  database,
  farmId,
}: FarmScope): Promise<Map<string, CalendarDate | null>> {
  // Each step moves `startDate` back over the placements that ended since it, so the history
  // before the current occupation is never read.
  const rows = await database.getAll<{ paddockId: string; date: CalendarDate | null }>(
    `WITH RECURSIVE occupation (paddockId, startDate, searchedFromDate) AS (
       SELECT id,
         (
           SELECT MIN(startDate) FROM placements
           WHERE paddockId = paddocks.id AND status = 'active' AND endDate IS NULL
         ),
         '9999-12-31'
       FROM paddocks
       WHERE farmId = :farmId
       UNION ALL
       SELECT paddockId,
         (
           SELECT MIN(startDate) FROM placements
           WHERE paddockId = occupation.paddockId AND status = 'active'
             AND endDate >= occupation.startDate AND endDate < occupation.searchedFromDate
         ),
         startDate
       FROM occupation
       WHERE startDate < searchedFromDate
     )
     SELECT paddockId,
       COALESCE(
         MIN(startDate),
         (
           SELECT MAX(endDate) FROM placements
           WHERE paddockId = occupation.paddockId AND status = 'active'
         )
       ) AS date
     FROM occupation
     GROUP BY paddockId`,
    { farmId },
  );
  return new Map(rows.map(({ paddockId, date }) => [paddockId, date]));
}
