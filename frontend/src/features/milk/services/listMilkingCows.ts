import { countDaysInMilk } from '@aboio/domain/breeding';
import type { CalendarDate } from '@aboio/domain/calendar';
import { compact, keyBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import type { Female } from '@/features/breeding/repositories/femaleRepository';
import { listAnimalWithdrawals } from '@/features/health/repositories/withdrawalRepository';

import { listDairyFemales } from '../repositories/dairyCowRepository';
import { listMilkingsOnDate } from '../repositories/milkRepository';

export interface MilkingCow extends Female {
  daysInMilk: number | null;
  /** The last day of a milk withdrawal that is in force. */
  milkEndDate: CalendarDate | null;
}

/** A cow with no recorded calving counts as in milk, so a new farm can start with no history. */
function isInMilk({ category, lastCalvingDate, dryOffDate }: Female): boolean {
  return dryOffDate === null && (lastCalvingDate !== null || category === 'vaca');
}

/** Lists the cows in milk, those already measured on `date`, and the one with `animalId`. */
export async function listMilkingCows(
  scope: FarmScope,
  { date, animalId }: { date: CalendarDate; animalId?: string },
): Promise<MilkingCow[]> {
  const milkings = await listMilkingsOnDate(scope, date);
  const includedIds = new Set(compact([...milkings.map(({ cowId }) => cowId), animalId]));
  const females = (await listDairyFemales(scope, date, [...includedIds])).filter(
    (female) => isInMilk(female) || includedIds.has(female.id),
  );
  const withdrawals = keyBy(
    await listAnimalWithdrawals(scope, { animalIds: females.map(({ id }) => id), date }),
    (withdrawal) => withdrawal.animalId,
  );
  return females.map((female) => ({
    ...female,
    daysInMilk: countDaysInMilk(female, date),
    milkEndDate: withdrawals[female.id]?.milkEndDate ?? null,
  }));
}
