import { countDaysBetween } from '@aboio/domain/calendar';

import type { Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';
import { type Female, listFemales } from '@/features/breeding/repositories/femaleRepository';

import type { SeedOptions } from '../seedStep.ts';
import { buildPastEvents, type EventPlan } from './buildPastEvents.ts';

/** The days of the season's timed inseminations, counted back from today. */
const INSEMINATION_DAYS = [68, 24];
const MIN_POSTPARTUM_DAYS = 40;
const CHECK_DELAY_DAYS = 35;
const CONCEPTION_RATE = 0.58;
const SIRES = ['Nelore PO 4412', 'Nelore PO 3870', 'Angus 217'];

function planSeason({ lastCalvingDate }: Female, { today, random }: SeedOptions): EventPlan[] {
  const calvingDay = lastCalvingDate ? countDaysBetween(lastCalvingDate, today) : Infinity;
  const day = INSEMINATION_DAYS.find(
    (candidateDay) => calvingDay - candidateDay >= MIN_POSTPARTUM_DAYS,
  );
  if (day === undefined) {
    return [];
  }
  return [
    { kind: 'insemination', day, sire: random.pickItem(SIRES) },
    {
      kind: 'pregnancyCheck',
      day: day - CHECK_DELAY_DAYS,
      isPregnant: random.nextBoolean(CONCEPTION_RATE),
    },
  ];
}

/** The herd's calves already imply their dams' calvings. */
export async function seedBreeding(scope: FarmScope, options: SeedOptions): Promise<Change[]> {
  const females = await listFemales(scope, { date: options.today, lotId: null });
  return females
    .filter(({ category }) => category === 'vaca')
    .flatMap((cow) => buildPastEvents(cow.id, options.today, planSeason(cow, options)));
}
