import type { CalendarDate } from '@aboio/domain/calendar';
import {
  allocateLotCosts,
  type Cohort,
  type LotCostAllocation,
  type MonthlyLotCost,
} from '@aboio/domain/finance';

import type { FarmScope } from '@/database/context';

import { COST_CENTRE_CONDITION } from './costCentreRepository';

export interface AccrualParameters {
  endDate: CalendarDate;
  /** From `getCostCentreParameter`. */
  costCentreIds: string | null;
  /** Null covers every animal. */
  animalId: string | null;
}

/** The date from which an animal was in a lot. `lotId` is null once it has left the herd. */
type LotChange = [startDate: CalendarDate, lotId: string | null];

/** For a row of `ledgerItems`. Installments accrue on the due date of the first one. */
export const ACCRUAL_DATE = `COALESCE((SELECT dueDate FROM entries WHERE id = firstInstallmentId), date)`;

const ANIMAL_LOT_IDS = 'SELECT lotId FROM lotChanges WHERE animalId = :animalId';

function listMonthlyLotCosts(
  { database, farmId }: FarmScope,
  parameters: AccrualParameters,
): Promise<MonthlyLotCost[]> {
  const lotIds = parameters.animalId
    ? ANIMAL_LOT_IDS
    : 'SELECT id FROM lots WHERE farmId = :farmId';
  return database.getAll(
    `SELECT linkId AS lotId, date(${ACCRUAL_DATE}, 'start of month') AS month,
       SUM(expenseCents) AS costCents
     FROM ledgerItems
     WHERE linkId IN (${lotIds}) AND expenseCents > 0 AND tradeId IS NULL
       AND ${ACCRUAL_DATE} <= :endDate AND ${COST_CENTRE_CONDITION}
     GROUP BY linkId, month`,
    { ...parameters, farmId },
  );
}

/** Groups the animals that have the same lot history, and returns a cohort for each of its stays. */
async function listCohorts(
  { database, farmId }: FarmScope,
  animalId: string | null,
): Promise<Cohort[]> {
  const animalCondition = animalId
    ? `animalId IN (SELECT animalId FROM lotChanges WHERE lotId IN (${ANIMAL_LOT_IDS}))`
    : 'lotId IN (SELECT id FROM lots WHERE farmId = :farmId)';
  const groups = await database.getAll<{ history: string; animalIds: string }>(
    `SELECT history, group_concat(animalId ORDER BY animalId) AS animalIds
     FROM (
       SELECT animalId, json_group_array(
         json_array(startDate, IIF(status = 'active', lotId, NULL)) ORDER BY position
       ) AS history
       FROM lotChanges
       WHERE ${animalCondition}
       GROUP BY animalId
     )
     GROUP BY history
     ORDER BY history`,
    { farmId, animalId },
  );

  return groups.flatMap((group) => {
    const animalIds = group.animalIds.split(',');
    const changes = JSON.parse(group.history) as LotChange[];
    return changes.flatMap(([startDate, lotId], index) =>
      lotId === null
        ? []
        : { lotId, startDate, endDate: changes[index + 1]?.[0] ?? null, animalIds },
    );
  });
}

/** With `animalId`, covers only that animal's lots, so only its own share is complete. */
export async function getLotCostAllocation(
  scope: FarmScope,
  parameters: AccrualParameters,
): Promise<LotCostAllocation> {
  const costs = await listMonthlyLotCosts(scope, parameters);
  return allocateLotCosts(costs, await listCohorts(scope, parameters.animalId));
}
