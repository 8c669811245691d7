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

/**
 * One row per cow and date. A day is complete unless it has fewer milkings than the cow's rounded
 * mean over that day and the three measured days on each side.
 */
function buildCowDaysSql(condition: string): string {
  return `(
    SELECT cowId, date, sum(volumeLitres) AS volumeLitres,
      count(*) >= round(avg(count(*)) OVER (
        PARTITION BY cowId ORDER BY date ROWS BETWEEN 3 PRECEDING AND 3 FOLLOWING
      )) AS isComplete
    FROM ${buildMilkingsSql(condition)}
    GROUP BY cowId, date
  )`;
}

/** Also reads the 35 days before the period, to reach the previous day of a monthly measurement. */
const COW_DAYS_IN_PERIOD = `(
  SELECT * FROM ${buildCowDaysSql(
    "milkings.farmId = :farmId AND date BETWEEN date(:startDate, '-35 days') AND :endDate",
  )}
  WHERE date >= :startDate
)`;

const TOTAL_COLUMNS = `sum(days.volumeLitres) AS volumeLitres,
  total(days.volumeLitres) FILTER (WHERE isComplete) AS completeDayLitres,
  sum(isComplete) AS completeDayCount`;

export interface MeasuredTotal {
  volumeLitres: number;
  completeDayLitres: number;
  /** Counts each cow on each date. */
  completeDayCount: number;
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

/** Lists her complete days, oldest first. */
export function listCowDailyVolumes(
  { database }: FarmScope,
  animalId: string,
): Promise<DailyVolume[]> {
  return database.getAll(
    `SELECT date, volumeLitres
     FROM ${buildCowDaysSql('member.survivorId = :animalId')}
     WHERE isComplete
     ORDER BY date`,
    { animalId },
  );
}

export function listHerdDailyVolumes(
  { database, farmId }: FarmScope,
  period: Period,
): Promise<(MeasuredTotal & { date: CalendarDate; cowCount: number })[]> {
  return database.getAll(
    `SELECT date, ${TOTAL_COLUMNS}, count(*) AS cowCount
     FROM ${COW_DAYS_IN_PERIOD} AS days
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

export interface CowTotal extends MeasuredTotal {
  animalId: string;
  tag: string;
  name: string | null;
}

/** The highest daily mean comes first. */
export function listCowTotals(
  { database, farmId }: FarmScope,
  period: Period,
): Promise<CowTotal[]> {
  return database.getAll(
    `SELECT cowId AS animalId, tag, name, ${TOTAL_COLUMNS}
     FROM ${COW_DAYS_IN_PERIOD} AS days
     CROSS JOIN animals ON animals.id = cowId
     GROUP BY cowId
     ORDER BY completeDayLitres / completeDayCount DESC, tagSortKey`,
    { farmId, ...period },
  );
}
