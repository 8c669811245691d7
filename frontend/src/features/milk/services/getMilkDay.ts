import { countDaysInMilk } from '@aboio/domain/breeding';
import type { CalendarDate } from '@aboio/domain/calendar';
import type { MilkingShift } from '@aboio/domain/milk';
import { calculateRatio } from '@aboio/domain/reports';
import { compact, groupBy, keyBy, sumBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import type { Female } from '@/features/breeding/repositories/femaleRepository';
import { listAnimalWithdrawals } from '@/features/health/repositories/withdrawalRepository';

import { listDairyFemales } from '../repositories/dairyCowRepository';
import { listMilkingsOnDate, listTankTotals } from '../repositories/milkRepository';

export interface MilkingCow extends Female {
  daysInMilk: number | null;
  /** The last day of a milk withdrawal that is in force. */
  milkEndDate: CalendarDate | null;
  volumesLitres: Partial<Record<MilkingShift, number>>;
}

export interface MilkDay {
  cows: MilkingCow[];
  tankLitres: number | null;
  measuredLitres: number | null;
  meanLitresPerCow: number | null;
}

/** A cow with no recorded calving counts as in milk, so a new farm can start with no history. */
function isInMilk({ category, lastCalvingDate, dryOffDate }: Female): boolean {
  return dryOffDate === null && (lastCalvingDate !== null || category === 'vaca');
}

/** Lists the cows in milk, those already measured on `date`, and the one with `animalId`. */
export async function getMilkDay(
  scope: FarmScope,
  { date, animalId }: { date: CalendarDate; animalId?: string },
): Promise<MilkDay> {
  const milkings = await listMilkingsOnDate(scope, date);
  const milkingsByCow = groupBy(milkings, ({ cowId }) => cowId);
  const measuredIds = Object.keys(milkingsByCow);
  const includedIds = compact([...measuredIds, animalId]);
  const females = (await listDairyFemales(scope, date, includedIds)).filter(
    (female) => isInMilk(female) || includedIds.includes(female.id),
  );
  const withdrawals = keyBy(
    await listAnimalWithdrawals(scope, { animalIds: females.map(({ id }) => id), date }),
    (withdrawal) => withdrawal.animalId,
  );
  const [tankTotal] = await listTankTotals(scope, { startDate: date, endDate: date });
  const measuredLitres = milkings.length > 0 ? sumBy(milkings, (row) => row.volumeLitres) : null;

  return {
    cows: females.map((female) => ({
      ...female,
      daysInMilk: countDaysInMilk(female, date),
      milkEndDate: withdrawals[female.id]?.milkEndDate ?? null,
      volumesLitres: Object.fromEntries(
        (milkingsByCow[female.id] ?? []).map(({ shift, volumeLitres }) => [shift, volumeLitres]),
      ),
    })),
    tankLitres: tankTotal?.volumeLitres ?? null,
    measuredLitres,
    meanLitresPerCow: calculateRatio(measuredLitres, measuredIds.length),
  };
}
