import { breedingEventTable } from '@aboio/domain/breeding';
import type { CalendarDate } from '@aboio/domain/calendar';
import { keyBy } from 'es-toolkit';

import { buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import type { Page } from '@/database/paging';
import { saveChanges } from '@/database/saveChanges';

import { listAnimalBreedingEvents, listLatestChecks } from '../repositories/eventRepository';
import { countFemales, type Female, type FemaleFilter } from '../repositories/femaleRepository';
import { buildBreedingEvents } from './breedingEvents';
import { type FemaleListArgs, listFemalePage } from './femaleList';

export interface CheckCandidate extends Female {
  /** The result of her check on the list's date, or null when she has none. */
  isPregnant: boolean | null;
  pregnancyDays: number | null;
}

export interface CheckProgress {
  femaleCount: number;
  checkedCount: number;
  pregnantCount: number;
}

export async function listCheckCandidates(
  scope: FarmScope,
  args: FemaleListArgs,
  cursor: number | null = null,
): Promise<Page<CheckCandidate>> {
  const checks = await listLatestChecks(scope, { startDate: args.date, endDate: args.date });
  const checksByFemale = keyBy(checks, ({ animalId }) => animalId);
  const { items: females, nextCursor } = await listFemalePage(scope, args, cursor);
  const items = females.map((female) => ({
    ...female,
    isPregnant: checksByFemale[female.id]?.isPregnant ?? null,
    pregnancyDays: checksByFemale[female.id]?.pregnancyDays ?? null,
  }));
  return { items, nextCursor };
}

export async function getCheckProgress(
  scope: FarmScope,
  filter: FemaleFilter,
): Promise<CheckProgress> {
  const checks = await listLatestChecks(scope, { startDate: filter.date, endDate: filter.date });
  const checkedIds = checks.map(({ animalId }) => animalId);
  const pregnantIds = checks.filter(({ isPregnant }) => isPregnant).map(({ animalId }) => animalId);
  return {
    femaleCount: await countFemales(scope, filter),
    checkedCount: await countFemales(scope, { ...filter, animalIds: checkedIds }),
    pregnantCount: await countFemales(scope, { ...filter, animalIds: pregnantIds }),
  };
}

interface CheckResult {
  animalId: string;
  date: CalendarDate;
  /** Null removes the check. */
  isPregnant: boolean | null;
  pregnancyDays?: number | null;
}

/** Corrects the female's check of that date when she already has one. */
export async function setCheckResult(
  context: FarmContext,
  { animalId, date, isPregnant, pregnancyDays }: CheckResult,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const events = await listAnimalBreedingEvents(scope, animalId);
    const checks = events.filter((event) => event.kind === 'pregnancyCheck' && event.date === date);
    if (isPregnant === null) {
      return checks.map(({ id }) => buildDelete(breedingEventTable, id));
    }
    const result = { isPregnant, pregnancyDays: isPregnant ? pregnancyDays : null };
    if (checks.length > 0) {
      return checks.map(({ id }) => buildUpdate(breedingEventTable, id, result));
    }
    return buildBreedingEvents(scope, {
      animalIds: [animalId],
      kind: 'pregnancyCheck',
      date,
      ...result,
    });
  });
}
