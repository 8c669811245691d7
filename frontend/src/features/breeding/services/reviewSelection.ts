import { type BreedingEventKind, isService } from '@aboio/domain/breeding';
import type { CalendarDate } from '@aboio/domain/calendar';
import { partition } from 'es-toolkit';

import type { FarmScope } from '@/database/context';

import { listFemales } from '../repositories/femaleRepository';

export interface EventSelection {
  animalIds: string[];
  kind: BreedingEventKind;
  date: CalendarDate;
}

interface SelectionReview {
  eligibleIds: string[];
  /** Calves and males. */
  nonBreedingCount: number;
  /** Counted only for a service, which would end their confirmed pregnancy. */
  pregnantCount: number;
}

export async function reviewSelection(
  scope: FarmScope,
  { animalIds, kind, date }: EventSelection,
): Promise<SelectionReview> {
  const females = await listFemales(scope, { animalIds, date, lotId: null });
  const [pregnantFemales, eligibleFemales] = partition(
    females,
    ({ breedingStatus }) => isService(kind) && breedingStatus === 'pregnant',
  );
  return {
    eligibleIds: eligibleFemales.map(({ id }) => id),
    nonBreedingCount: animalIds.length - females.length,
    pregnantCount: pregnantFemales.length,
  };
}
