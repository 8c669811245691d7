import { type CalendarDate, countCompletedMonths, countDaysBetween } from '@aboio/domain/calendar';
import {
  type Category,
  LOT_PURPOSES,
  qualifyNumericName,
  type Sex,
  SEXES,
} from '@aboio/domain/herd';

import { formatAdg, formatKg, joinDetails, t } from '@/i18n';

import type { AnimalSummary } from './repositories/animalRepository';
import type { ProjectedOccupancy } from './repositories/arrivalRepository';

const MIN_MONTH_COUNT_SHOWN_IN_YEARS = 48;

export const SEX_OPTIONS = SEXES.map((value) => ({ value, label: t(`herd.sexes.${value}`) }));

export const LOT_PURPOSE_OPTIONS = LOT_PURPOSES.map((value) => ({
  value,
  label: t(`herd.lotPurposes.${value}`),
}));

/** A female `bezerro` is "Bezerra". */
export function formatCategory(category: Category, sex?: Sex | null): string {
  return category === 'bezerro' && sex === 'F'
    ? t('herd.femaleCalf')
    : t(`herd.categories.${category}`);
}

/** `12 dias`, `26 meses` or `7 anos`. The age of a sold or dead animal stops at its exit. */
export function formatAge(
  { birthDate, exitDate }: Pick<AnimalSummary, 'birthDate' | 'exitDate'>,
  today: CalendarDate,
): string | null {
  if (birthDate === null) {
    return null;
  }
  const endDate = exitDate ?? today;
  const monthCount = countCompletedMonths(birthDate, endDate);
  if (monthCount < 1) {
    return t('herd.age.days', { count: Math.max(0, countDaysBetween(birthDate, endDate)) });
  }
  return monthCount < MIN_MONTH_COUNT_SHOWN_IN_YEARS
    ? t('herd.age.months', { count: monthCount })
    : t('herd.age.years', { count: Math.floor(monthCount / 12) });
}

/** `Brinco 1234` or `Brinco 1234 · Mimosa` */
export function formatAnimalLabel({ tag, name }: Pick<AnimalSummary, 'tag' | 'name'>): string {
  return joinDetails(t('herd.tagTitle', { tag }), name);
}

/** `349 kg · 1,338 kg/dia` */
export function formatMeanWeightAndGain(meanWeightKg: number, gainKgPerDay: number | null): string {
  return joinDetails(
    formatKg(Math.round(meanWeightKg)),
    gainKgPerDay !== null && formatAdg(gainKgPerDay),
  );
}

export function formatLotName(name: string | null): string {
  return qualifyNumericName(t('herd.labels.lot'), name);
}

export function formatPaddockName(name: string | null): string {
  return qualifyNumericName(t('herd.labels.paddock'), name);
}

export function formatProjectedOccupancy(occupancy: ProjectedOccupancy): string {
  const { headCount, capacityHead } = occupancy;
  const name = formatPaddockName(occupancy.name);
  const animals = t('herd.animalCount', { count: headCount });
  return capacityHead === null
    ? t('movements.capacity.unlimited', { name, animals })
    : t('movements.capacity.limited', { name, animals, capacityHead });
}
