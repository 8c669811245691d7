import { groupBy, mean, memoize, sum } from 'es-toolkit';

import { addCalendarMonths, type CalendarDate, countDaysBetween } from '../calendar/index.ts';
import { allocateCents, splitCentsEvenly } from './money.ts';

export interface MonthlyLotCost {
  lotId: string;
  /** The first day of the month. */
  month: CalendarDate;
  costCents: number;
}

/** The animals that were in a lot from `startDate` until the day before `endDate`. */
export interface Cohort {
  lotId: string;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  animalIds: string[];
}

export interface LotCostAllocation {
  centsByAnimal: Map<string, number>;
  /** The costs of the months in which their lot was empty. */
  unallocatedCents: number;
}

const getDayIndex = memoize((date: CalendarDate) => countDaysBetween('1970-01-01', date));
const getNextMonth = memoize((month: CalendarDate) => addCalendarMonths(month, 1));

/**
 * Splits each cost by head-days in its lot and month. The members of a cohort have equal
 * head-days, so the work grows with cohorts × months and not with animals × months.
 */
export function allocateLotCosts(
  costs: readonly MonthlyLotCost[],
  cohorts: readonly Cohort[],
): LotCostAllocation {
  const shares = cohorts.map(({ lotId, animalIds, startDate, endDate }) => ({
    lotId,
    animalIds,
    startIndex: getDayIndex(startDate),
    endIndex: endDate === null ? Infinity : getDayIndex(endDate),
    costCents: 0,
  }));
  const sharesByLot = groupBy(shares, (share) => share.lotId);

  let unallocatedCents = 0;
  for (const { lotId, month, costCents } of costs) {
    const lotShares = sharesByLot[lotId] ?? [];
    const monthStartIndex = getDayIndex(month);
    const monthEndIndex = getDayIndex(getNextMonth(month));
    const headDays = lotShares.map(({ animalIds, startIndex, endIndex }) => {
      const dayCount = Math.min(endIndex, monthEndIndex) - Math.max(startIndex, monthStartIndex);
      return animalIds.length * Math.max(dayCount, 0);
    });
    if (sum(headDays) === 0) {
      unallocatedCents += costCents;
      continue;
    }
    const allocatedCents = allocateCents(costCents, headDays);
    lotShares.forEach((share, index) => {
      share.costCents += allocatedCents[index] ?? 0;
    });
  }

  const centsByAnimal = new Map<string, number>();
  for (const { animalIds, costCents } of shares) {
    const memberCents = splitCentsEvenly(costCents, animalIds.length);
    animalIds.forEach((animalId, index) => {
      centsByAnimal.set(animalId, (centsByAnimal.get(animalId) ?? 0) + (memberCents[index] ?? 0));
    });
  }
  return { centsByAnimal, unallocatedCents };
}

/** Splits by weight. An unknown weight counts as the mean; with none known, the split is even. */
export function allocateTradeCents(
  totalCents: number,
  weightsKg: readonly (number | null)[],
): number[] {
  const knownWeightsKg = weightsKg.filter((weightKg) => weightKg !== null);
  if (knownWeightsKg.length === 0) {
    return splitCentsEvenly(totalCents, weightsKg.length);
  }
  const meanWeightKg = mean(knownWeightsKg);
  return allocateCents(
    totalCents,
    weightsKg.map((weightKg) => weightKg ?? meanWeightKg),
  );
}
