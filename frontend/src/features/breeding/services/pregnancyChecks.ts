import { breedingEventTable } from '@aboio/domain/breeding';
import type { CalendarDate } from '@aboio/domain/calendar';

import { buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { listAnimalBreedingEvents, listLatestChecks } from '../repositories/eventRepository';
import { type Female, listFemales } from '../repositories/femaleRepository';
import { buildBreedingEvents } from './breedingEvents';

export interface CheckCandidate extends Female {
  /** The result of her check on the list's date, or null when she has none. */
  isPregnant: boolean | null;
}

export async function listCheckCandidates(
  scope: FarmScope,
  { date, lotId }: { date: CalendarDate; lotId: string | null },
): Promise<CheckCandidate[]> {
  const checks = await listLatestChecks(scope, { startDate: date, endDate: date });
  const results = new Map(checks.map(({ animalId, isPregnant }) => [animalId, isPregnant]));
  const females = await listFemales(scope, { date, lotId });
  return females.map((female) => ({ ...female, isPregnant: results.get(female.id) ?? null }));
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
