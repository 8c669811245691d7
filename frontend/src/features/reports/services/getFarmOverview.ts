import { getCropYearPeriod } from '@aboio/domain/finance';
import type { CalendarDate } from '@aboio/domain/calendar';
import { calculateFarmStocking, sumHerdTotals } from '@aboio/domain/stocking';
import { calculateGainPerDay } from '@aboio/domain/weight';

import type { FarmScope } from '@/database/context';
import { listHerdGroups } from '@/features/paddocks/repositories/herdGroupRepository';
import { listPaddockSummaries } from '@/features/paddocks/repositories/paddockRepository';

import { CLEARED_FILTERS } from '../model';
import { getTotalGain } from '../repositories/gainRepository';

interface FarmOverview {
  headCount: number;
  /** Over the safra that contains `today`. */
  gainKgPerDay: number | null;
  animalUnitsPerHa: number | null;
}

export async function getFarmOverview(
  scope: FarmScope,
  { today }: { today: CalendarDate },
): Promise<FarmOverview> {
  const { gainKg, dayCount } = await getTotalGain(scope, {
    ...CLEARED_FILTERS,
    period: getCropYearPeriod(today),
  });
  return {
    headCount: sumHerdTotals(await listHerdGroups(scope)).headCount,
    gainKgPerDay: calculateGainPerDay(gainKg, dayCount),
    animalUnitsPerHa: calculateFarmStocking(await listPaddockSummaries(scope)).animalUnitsPerHa,
  };
}
