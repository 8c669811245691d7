import type { CalendarDate } from '@aboio/domain/calendar';
import type { Category, Sex } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import { createOffsetPage, type Page } from '@/database/paging';

import { FROM_DOSES_BY_ANIMAL, FROM_DOSES_BY_TREATMENT } from './doseSql';

/** An animal in withdrawal on a date. An end date is the last day, or null when none is in force. */
export interface Withdrawal {
  animalId: string;
  tag: string;
  category: Category;
  sex: Sex;
  lotId: string | null;
  lotName: string | null;
  productNames: string | null;
  meatEndDate: CalendarDate | null;
  milkEndDate: CalendarDate | null;
}

const PAGE_SIZE = 50;
const MEAT_DAYS = 'treatments.meatWithdrawalDays';

/** Applies on a farm with a dairy lot, to females that are not known to be under a year old. */
const MILK_DAYS = `iif(
  animals.sex = 'F'
  AND (animals.birthDate IS NULL OR animals.birthDate <= date(:date, '-1 year'))
  AND EXISTS (
    SELECT 1 FROM lots WHERE farmId = :farmId AND purpose = 'leite' AND deletedAt IS NULL
  ),
  treatments.milkWithdrawalDays,
  0
)`;

/** `dayCount` is a SQL expression. */
function buildInForceSql(dayCount: string): string {
  return `(${dayCount} > 0 AND doses.date BETWEEN date(:date, -${dayCount} || ' days') AND :date)`;
}

function buildEndDateSql(dayCount: string): string {
  return `max(date(doses.date, ${dayCount} || ' days')) FILTER (WHERE ${buildInForceSql(dayCount)})`;
}

function buildWithdrawalSql(fromClause: string, animalCondition: string): string {
  // The first in-force condition reads no animal, so it skips expired doses in the index.
  return `
    SELECT animals.id AS animalId, animals.tag, animals.category, animals.sex, animals.lotId,
      (SELECT name FROM lots WHERE id = animals.lotId) AS lotName,
      ltrim(group_concat(DISTINCT ' ' || products.name)) AS productNames,
      ${buildEndDateSql(MEAT_DAYS)} AS meatEndDate,
      ${buildEndDateSql(MILK_DAYS)} AS milkEndDate
    ${fromClause}
    WHERE treatments.farmId = :farmId AND ${animalCondition}
      AND ${buildInForceSql(`max(${MEAT_DAYS}, treatments.milkWithdrawalDays)`)}
      AND ${buildInForceSql(`max(${MEAT_DAYS}, ${MILK_DAYS})`)}
    GROUP BY animals.id
    ORDER BY animals.tagSortKey, animals.id`;
}

const SELECT_ACTIVE_WITHDRAWALS = buildWithdrawalSql(
  FROM_DOSES_BY_TREATMENT,
  "animals.status = 'active'",
);

/** Lists the active animals that are in withdrawal on `date`. */
export function listWithdrawals(
  { database, farmId }: FarmScope,
  { date }: { date: CalendarDate },
): Promise<Withdrawal[]> {
  return database.getAll(SELECT_ACTIVE_WITHDRAWALS, { farmId, date });
}

export async function listWithdrawalPage(
  { database, farmId }: FarmScope,
  { date }: { date: CalendarDate },
  cursor: number | null = null,
): Promise<Page<Withdrawal>> {
  const offset = cursor ?? 0;
  const items = await database.getAll<Withdrawal>(
    `${SELECT_ACTIVE_WITHDRAWALS} LIMIT :limit OFFSET :offset`,
    { farmId, date, limit: PAGE_SIZE, offset },
  );
  return createOffsetPage(items, PAGE_SIZE, offset);
}

export async function countWithdrawals(
  { database, farmId }: FarmScope,
  { date }: { date: CalendarDate },
): Promise<number> {
  const { headCount } = await database.getOne<{ headCount: number }>(
    `SELECT count(*) AS headCount FROM (${SELECT_ACTIVE_WITHDRAWALS})`,
    { farmId, date },
  );
  return headCount;
}

export function listAnimalWithdrawals(
  { database, farmId }: FarmScope,
  { animalIds, date }: { animalIds: string[]; date: CalendarDate },
): Promise<Withdrawal[]> {
  return database.getAll(
    buildWithdrawalSql(
      FROM_DOSES_BY_ANIMAL,
      'animals.id IN (SELECT value FROM json_each(:animalIds))',
    ),
    { farmId, date, animalIds: JSON.stringify(animalIds) },
  );
}
