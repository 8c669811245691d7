import type { CalendarDate } from '@aboio/domain/calendar';
import type { Period } from '@aboio/domain/finance';
import type { MilkingShift } from '@aboio/domain/milk';

import type { FarmScope } from '@/database/context';

export const MILKING_TABLES = ['milkings', 'animals'];

const PERIOD_CONDITION = 'milkings.farmId = :farmId AND date BETWEEN :startDate AND :endDate';

/** One row per cow, date and shift. Of the rows of merged duplicates, the last edited one counts. */
function buildMilkingsSql(condition: string): string {
  return `(
    SELECT member.survivorId AS cowId, date, shift, volumeLitres, max(milkings.updatedAt)
    FROM milkings
    JOIN animals AS member ON member.id = milkings.animalId
    CROSS JOIN animals AS survivor ON survivor.id = member.survivorId
    WHERE ${condition} AND milkings.deletedAt IS NULL AND volumeLitres IS NOT NULL
      AND survivor.status <> 'deleted'
    GROUP BY member.survivorId, date, shift
  )`;
}

export interface Milking {
  cowId: string;
  shift: MilkingShift;
  volumeLitres: number;
}

export function listMilkingsOnDate(
  { database, farmId }: FarmScope,
  date: CalendarDate,
): Promise<Milking[]> {
  return database.getAll(
    `SELECT cowId, shift, volumeLitres FROM ${buildMilkingsSql(PERIOD_CONDITION)}`,
    {
      farmId,
      startDate: date,
      endDate: date,
    },
  );
}

export interface DailyVolume {
  date: CalendarDate;
  volumeLitres: number;
}

/** Oldest first. */
export function listCowDailyVolumes(
  { database }: FarmScope,
  animalId: string,
): Promise<DailyVolume[]> {
  return database.getAll(
    `SELECT date, sum(volumeLitres) AS volumeLitres
     FROM ${buildMilkingsSql('member.survivorId = :animalId')}
     GROUP BY date
     ORDER BY date`,
    { animalId },
  );
}

export function listHerdDailyVolumes(
  { database, farmId }: FarmScope,
  period: Period,
): Promise<(DailyVolume & { cowCount: number })[]> {
  return database.getAll(
    `SELECT date, sum(volumeLitres) AS volumeLitres, count(DISTINCT cowId) AS cowCount
     FROM ${buildMilkingsSql(PERIOD_CONDITION)}
     GROUP BY date`,
    { farmId, ...period },
  );
}

export function listTankTotals(
  { database, farmId }: FarmScope,
  period: Period,
): Promise<DailyVolume[]> {
  return database.getAll(
    `SELECT date, volumeLitres
     FROM tankTotals
     WHERE farmId = :farmId AND date BETWEEN :startDate AND :endDate
       AND deletedAt IS NULL AND volumeLitres IS NOT NULL`,
    { farmId, ...period },
  );
}

export interface CowTotal {
  animalId: string;
  tag: string;
  name: string | null;
  volumeLitres: number;
  /** The count of dates on which her milk was measured. */
  dayCount: number;
}

/** The highest daily mean comes first. */
export function listCowTotals(
  { database, farmId }: FarmScope,
  period: Period,
): Promise<CowTotal[]> {
  return database.getAll(
    `SELECT cowId AS animalId, tag, name, sum(volumeLitres) AS volumeLitres,
       count(DISTINCT date) AS dayCount
     FROM ${buildMilkingsSql(PERIOD_CONDITION)} AS entries
     CROSS JOIN animals ON animals.id = cowId
     GROUP BY cowId
     ORDER BY sum(entries.volumeLitres) / count(DISTINCT date) DESC, tagSortKey`,
    { farmId, ...period },
  );
}
