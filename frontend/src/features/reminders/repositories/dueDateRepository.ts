import { canViewFinance } from '@aboio/domain/access';
import type { CalendarDate } from '@aboio/domain/calendar';

import type { SqlReader } from '@/database/Database';
import { listFarms } from '@/database/farms';
import { OPEN_ENTRY_CONDITION } from '@/features/finance/repositories/entryListRepository';

export interface DueDateCounts {
  farmId: string;
  /** Null when the user sees the finance of only one farm. */
  farmName: string | null;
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
  const rows = await database.getAll<Omit<DueDateCounts, 'farmName'>>(
    `SELECT farmId, dueDate, SUM(kind = 'payable') AS payableCount,
       SUM(kind = 'receivable') AS receivableCount
     FROM entryStates
     WHERE farmId IN (SELECT value FROM json_each(:farmIds)) AND dueDate >= :startDate
       AND ${OPEN_ENTRY_CONDITION}
     GROUP BY dueDate, farmId
     ORDER BY dueDate`,
    { farmIds: JSON.stringify(farms.map(({ id }) => id)), startDate },
  );
  const farmNames = new Map(farms.length > 1 ? farms.map(({ id, name }) => [id, name]) : []);
  return rows.map((row) => ({ ...row, farmName: farmNames.get(row.farmId) ?? null }));
}
