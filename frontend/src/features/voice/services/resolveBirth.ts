import { MIN_BREEDING_AGE_MONTHS } from '@aboio/domain/breeding';
import { addCalendarDays, addCalendarMonths } from '@aboio/domain/calendar';
import type { RegisterAction } from '@aboio/domain/voice';

import type { FarmScope } from '@/database/context';
import { getFarmToday } from '@/database/farms';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import type { AnimalRegistration } from '@/features/herd/services/registerAnimal';
import { t } from '@/i18n';

import { formatBirth } from '../labels';
import { listAnimalsBySpokenTag } from '../repositories/spokenTagRepository';

interface Birth {
  /** The calf has its dam's breed, lot and paddock. */
  fields: Partial<AnimalRegistration>;
  dam: AnimalSummary | undefined;
  /** The date and the dam, as they are read back. */
  text: string;
  warnings: string[];
}

async function findDam(scope: FarmScope, damTag: string): Promise<AnimalSummary | undefined> {
  const matches = await listAnimalsBySpokenTag(scope, damTag);
  const latestBirthDate = addCalendarMonths(await getFarmToday(scope), -MIN_BREEDING_AGE_MONTHS);
  const females = matches
    .filter(({ sex, status }) => sex === 'F' && status === 'active')
    .filter(({ birthDate }) => birthDate === null || birthDate <= latestBirthDate);
  return females.length === 1 ? females[0] : undefined;
}

/** `fields` is empty unless the registration is a calf's, and names its birth or its dam. */
export async function resolveBirth(
  scope: FarmScope,
  { category, ageDays, damTag }: RegisterAction,
): Promise<Birth> {
  // A command keeps `ageDays` and `damTag` after its category is corrected.
  if (category !== 'bezerro') {
    return { fields: {}, dam: undefined, text: '', warnings: [] };
  }
  const dam = damTag === undefined ? undefined : await findDam(scope, damTag);
  const birthDate =
    ageDays === undefined ? undefined : addCalendarDays(await getFarmToday(scope), -ageDays);
  return {
    fields: {
      ...(birthDate && { birthDate, entryDate: birthDate, entryReason: 'birth' }),
      ...(dam && {
        damId: dam.id,
        breedId: dam.breedId,
        lotId: dam.lotId,
        paddockId: dam.paddockId,
      }),
    },
    dam,
    text: formatBirth({ ageDays, damTag: dam?.tag }),
    warnings: damTag !== undefined && !dam ? [t('voice.unknownDam', { tag: damTag })] : [],
  };
}
