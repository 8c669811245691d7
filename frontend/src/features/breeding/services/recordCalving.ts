import { isSameCalving, MAX_SAME_CALVING_GAP_DAYS } from '@aboio/domain/breeding';
import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { createTagKey, type Sex } from '@aboio/domain/herd';

import type { Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';
import { type AnimalSummary, getAnimal } from '@/features/herd/repositories/animalRepository';
import { getNextProvisionalTag } from '@/features/herd/repositories/tagRepository';
import { buildAnimalRegistration } from '@/features/herd/services/registerAnimal';
import { formatDate } from '@/i18n';

import { findFemale } from '../repositories/femaleRepository';
import { buildBreedingEvents } from './breedingEvents';

interface CalvingInput {
  damId: string;
  date: CalendarDate;
  notes?: string;
  /** Empty for a stillbirth. A null tag gives the calf a provisional one. */
  calves: { sex: Sex; tag: string | null; weightKg?: number | null }[];
}

async function assertNewCalving(
  scope: FarmScope,
  damId: string,
  date: CalendarDate,
): Promise<void> {
  const windowEndDate = addCalendarDays(date, MAX_SAME_CALVING_GAP_DAYS);
  const dam = await findFemale(scope, { animalId: damId, date: windowEndDate });
  if (dam?.lastCalvingDate && isSameCalving(dam.lastCalvingDate, date)) {
    throw new RuleError('calving_exists', { date: formatDate(dam.lastCalvingDate) });
  }
}

async function buildCalves(
  scope: FarmScope,
  { id: damId, breedId, lotId, paddockId }: AnimalSummary,
  { date, calves }: CalvingInput,
): Promise<Change[]> {
  const tagKeys = new Set<string>();
  const changes: Change[] = [];
  for (const [index, calf] of calves.entries()) {
    const tag = calf.tag ?? (await getNextProvisionalTag(scope, index));
    if (tagKeys.has(createTagKey(tag))) {
      throw new RuleError('tag_in_use', { field: 'tag', tag });
    }
    tagKeys.add(createTagKey(tag));
    const registration = await buildAnimalRegistration(scope, {
      ...calf,
      tag,
      category: 'bezerro',
      birthDate: date,
      entryReason: 'birth',
      entryDate: date,
      damId,
      breedId,
      lotId,
      paddockId,
    });
    changes.push(...registration);
  }
  return changes;
}

/** Saves the calving and registers its calves beside their dam, as one action. */
export async function recordCalving(context: FarmContext, input: CalvingInput): Promise<void> {
  const { date, notes } = input;
  await saveChanges(context, async (scope) => {
    const dam = await getAnimal(scope, input.damId);
    const events = await buildBreedingEvents(scope, {
      animalIds: [dam.id],
      kind: 'calving',
      date,
      notes,
    });
    await assertNewCalving(scope, dam.id, date);
    return [...events, ...(await buildCalves(scope, dam, input))];
  });
}
