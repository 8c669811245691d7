import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import { weighingTable } from '@aboio/domain/weight';
import { DEFAULT_SESSION_SETTINGS, weighingSessionTable } from '@aboio/domain/weighingSessions';

import { buildCreate, buildUpdate, type Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';

import type { SeedOptions } from '../seedStep.ts';

const HISTORY_DAY_COUNT = 60;
const MIN_SESSION_HEAD_COUNT = 10;

interface LotWeighing {
  lotId: string;
  date: CalendarDate;
  /** Separated by commas. */
  weighingIds: string;
}

/** Groups the herd's recent weighings into one ended session per lot and date. */
export async function seedWeighingSessions(
  { database, farmId }: FarmScope,
  { today }: SeedOptions,
): Promise<Change[]> {
  const lotWeighings = await database.getAll<LotWeighing>(
    `SELECT placements.lotId, weighings.date, group_concat(weighings.id) AS weighingIds
     FROM weighings
     CROSS JOIN placements
       ON placements.animalId = weighings.animalId AND placements.status = 'active'
       AND startDate <= weighings.date AND (endDate IS NULL OR endDate > weighings.date)
     WHERE weighings.farmId = :farmId AND weighings.date >= :startDate
     GROUP BY weighings.date, placements.lotId
     HAVING COUNT(*) >= ${MIN_SESSION_HEAD_COUNT}`,
    { farmId, startDate: addCalendarDays(today, -HISTORY_DAY_COUNT) },
  );
  return lotWeighings.flatMap(({ lotId, date, weighingIds }) => {
    const session = buildCreate(weighingSessionTable, {
      ...DEFAULT_SESSION_SETTINGS,
      lotId,
      date,
      endedAt: `${date}T15:00:00.000Z`,
    });
    const links = weighingIds
      .split(',')
      .map((id) => buildUpdate(weighingTable, id, { sessionId: session.rowId }));
    return [session, ...links];
  });
}
