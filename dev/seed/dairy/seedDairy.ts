import { addCalendarDays } from '@aboio/domain/calendar';
import {
  deriveMilkingId,
  deriveTankTotalId,
  milkingTable,
  tankTotalTable,
} from '@aboio/domain/milk';
import { roundToDecimals } from '@aboio/domain/numbers';
import { range, sumBy } from 'es-toolkit';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';

import { buildPastEvents } from '../breeding/buildPastEvents.ts';
import { buildProductHistories } from '../health/treatmentPlan.ts';
import type { SeedOptions } from '../seedStep.ts';
import { buildDairyHerd } from './buildDairyHerd.ts';
import { calculateDailyLitres, type DairyCow, planCows, planEvents } from './dairyPlan.ts';

const TANK_DAYS = range(1, 61);
/** Each cow's milk is measured every two weeks. */
const MEASUREMENT_DAYS = range(1, 156, 14);
const SHIFT_SHARES = [
  ['morning', 0.58],
  ['afternoon', 0.42],
] as const;

function buildMilkings(cow: DairyCow, { today, random }: SeedOptions): Change[] {
  return MEASUREMENT_DAYS.filter((day) => calculateDailyLitres(cow, day) > 0).flatMap((day) =>
    SHIFT_SHARES.map(([shift, share]) => {
      const date = addCalendarDays(today, -day);
      const volumeLitres = roundToDecimals(
        calculateDailyLitres(cow, day) * random.nextAround(share, 0.04),
        1,
      );
      return buildCreate(
        milkingTable,
        { animalId: cow.id, date, shift, volumeLitres },
        deriveMilkingId(cow.id, date, shift),
      );
    }),
  );
}

function buildTankTotals(
  farmId: string,
  cows: DairyCow[],
  { today, random }: SeedOptions,
): Change[] {
  return TANK_DAYS.map((day) => {
    const date = addCalendarDays(today, -day);
    const herdLitres = sumBy(cows, (cow) => calculateDailyLitres(cow, day));
    const volumeLitres = Math.round(herdLitres * random.nextAround(0.95, 0.03));
    return buildCreate(tankTotalTable, { date, volumeLitres }, deriveTankTotalId(farmId, date));
  });
}

function buildTreatments(cows: DairyCow[], { today }: SeedOptions): Change[] {
  const animalIds = cows.map(({ id }) => id);
  return buildProductHistories(today, [
    {
      name: 'Vacina de leptospirose',
      kind: 'vaccine',
      doses: [{ day: 170, dose: 5, animalIds, nextDoseAfterDays: 180 }],
    },
    {
      name: 'Antimastítico',
      kind: 'antibiotic',
      doseUnit: 'tube',
      meatWithdrawalDays: 7,
      milkWithdrawalDays: 4,
      doses: [
        {
          day: 1,
          dose: 1,
          animalIds: animalIds.slice(2, 3),
          notes: 'Mastite no quarto traseiro direito',
        },
      ],
    },
  ]);
}

export async function seedDairy(scope: FarmScope, options: SeedOptions): Promise<Change[]> {
  const cows = planCows(options.random);
  return [
    ...(await buildDairyHerd(scope, cows, options)),
    ...cows.flatMap((cow) => buildPastEvents(cow.id, options.today, planEvents(cow))),
    ...cows.flatMap((cow) => buildMilkings(cow, options)),
    ...buildTankTotals(scope.farmId, cows, options),
    ...buildTreatments(cows, options),
  ];
}
