import type { CalendarDate } from '@aboio/domain/calendar';
import type { MilkingShift } from '@aboio/domain/milk';
import { calculateRatio } from '@aboio/domain/reports';
import { sumBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';

import { listMilkingsOnDate, listTankTotals, type Milking } from '../repositories/milkRepository';

export interface ShiftVolumes {
  litresByCowId: Partial<Record<string, number>>;
  meanLitres: number | null;
}

export interface MilkDay {
  tankLitres: number | null;
  measuredLitres: number | null;
  shifts: Record<MilkingShift, ShiftVolumes>;
}

function sumLitres(milkings: Milking[]): number | null {
  return milkings.length > 0 ? sumBy(milkings, ({ volumeLitres }) => volumeLitres) : null;
}

function summarizeShift(dayMilkings: Milking[], shift: MilkingShift): ShiftVolumes {
  const milkings = dayMilkings.filter((milking) => milking.shift === shift);
  return {
    litresByCowId: Object.fromEntries(
      milkings.map(({ cowId, volumeLitres }) => [cowId, volumeLitres]),
    ),
    meanLitres: calculateRatio(sumLitres(milkings), milkings.length),
  };
}

export async function getMilkDay(
  scope: FarmScope,
  { date }: { date: CalendarDate },
): Promise<MilkDay> {
  const milkings = await listMilkingsOnDate(scope, date);
  const [tankTotal] = await listTankTotals(scope, { startDate: date, endDate: date });
  return {
    tankLitres: tankTotal?.volumeLitres ?? null,
    measuredLitres: sumLitres(milkings),
    shifts: {
      morning: summarizeShift(milkings, 'morning'),
      afternoon: summarizeShift(milkings, 'afternoon'),
      night: summarizeShift(milkings, 'night'),
    },
  };
}
