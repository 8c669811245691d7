import { DEFAULT_GESTATION_DAYS } from '@aboio/domain/herd';
import { createId } from '@aboio/domain/ids';

import type { EventPlan } from '../breeding/buildPastEvents.ts';
import type { Random } from '../Random.ts';

// A small Girolando dairy that calves all year. Every `day` counts back from today.

const COW_NAMES = `Mimosa Estrela Malhada Princesa Jabuticaba Boneca Pintada Morena Fartura Cigana
  Açucena Baronesa Canela Serena Violeta Paçoca Aurora Granfina Cabocla Roseira Pitanga Fumaça
  Esmeralda Andorinha`.split(/\s+/);

const CALVING_INTERVAL_DAYS = 360;
const DAYS_TO_SERVICE = 85;
const DAYS_TO_CHECK = DAYS_TO_SERVICE + 35;
export const LACTATION_DAYS = DAYS_TO_SERVICE + DEFAULT_GESTATION_DAYS - 60;
const PEAK_DAY_IN_MILK = 55;
const CURVE_STEEPNESS = 0.24;

export interface DairyCow {
  id: string;
  name: string;
  calvingDay: number;
  peakLitres: number;
  hasConceived: boolean;
}

export function planCows(random: Random): DairyCow[] {
  return COW_NAMES.map((name, index) => {
    // A step that shares no factor with the interval spreads the calvings over the year.
    const calvingDay = 3 + ((150 + index * 137) % CALVING_INTERVAL_DAYS);
    return {
      id: createId(),
      name,
      calvingDay,
      peakLitres: random.nextAround(25, 9),
      hasConceived: calvingDay > 200 || random.nextBoolean(0.6),
    };
  });
}

export function planEvents({ calvingDay, hasConceived }: DairyCow): EventPlan[] {
  return [
    { kind: 'calving', day: calvingDay },
    { kind: 'insemination', day: calvingDay - DAYS_TO_SERVICE, sire: 'Holandês 9054' },
    { kind: 'pregnancyCheck', day: calvingDay - DAYS_TO_CHECK, isPregnant: hasConceived },
    { kind: 'dryOff', day: calvingDay - LACTATION_DAYS },
  ];
}

/** Follows Wood's lactation curve. Returns 0 outside the lactation. */
export function calculateDailyLitres({ calvingDay, peakLitres }: DairyCow, day: number): number {
  const daysInMilk = calvingDay - day;
  if (daysInMilk <= 0 || daysInMilk >= LACTATION_DAYS) {
    return 0;
  }
  const peakRatio = daysInMilk / PEAK_DAY_IN_MILK;
  return peakLitres * (peakRatio * Math.exp(1 - peakRatio)) ** CURVE_STEEPNESS;
}
