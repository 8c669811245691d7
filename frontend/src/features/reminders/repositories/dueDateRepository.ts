import type { CalendarDate } from '@aboio/domain/calendar';

import type { SqlReader } from '@/database/Database';
import { listFarms } from '@/database/farms';
import { canViewFinance } from '@/features/finance/permissions';
import { OPEN_ENTRY_CONDITION } from '@/features/finance/repositories/entryListRepository';

export interface DueDateCounts {
  dueDate: CalendarDate;
  payableCount: number;
  receivableCount: number;
}

/** Counts the open entries of every farm whose finance the user may see, from `startDate` on. */
export async function listDueDateCounts(
  database: SqlReader,
  startDate: CalendarDate,
): Promise<DueDateCounts[]> {
  const farms = (await listFarms(database)).filter((farm) => canViewFinance(farm.permissions));
  return database.getAll(
    `SELECT dueDate, SUM(kind = 'payable') AS payableCount,
       SUM(kind = 'receivable') AS receivableCount
     FROM entryStates
     WHERE farmId IN (SELECT value FROM json_each(:farmIds)) AND dueDate >= :startDate
       AND ${OPEN_ENTRY_CONDITION}
     GROUP BY dueDate
     ORDER BY dueDate`,
    { farmIds: JSON.stringify(farms.map(({ id }) => id)), startDate },
  );
}
