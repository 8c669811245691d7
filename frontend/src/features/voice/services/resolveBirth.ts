import { addCalendarDays } from '@aboio/domain/calendar';
import type { RegisterAction } from '@aboio/domain/voice';

import type { FarmScope } from '@/database/context';
import { getFarmToday } from '@/database/farms';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import type { AnimalRegistration } from '@/features/herd/services/registerAnimal';
import { t } from '@/i18n';

import { listAnimalsBySpokenTag } from '../repositories/spokenTagRepository';

interface Birth {
  /** The calf has its dam's breed, lot and paddock. */
  fields: Partial<AnimalRegistration>;
  dam: AnimalSummary | undefined;
  warnings: string[];
}

async function findDam(scope: FarmScope, damTag: string): Promise<AnimalSummary | undefined> {
  const matches = await listAnimalsBySpokenTag(scope, damTag);
  const females = matches.filter(({ sex, status }) => sex === 'F' && status === 'active');
  return females.length === 1 ? females[0] : undefined;
}

/** `fields` is empty for a registration that names no birth and no dam. */
export async function resolveBirth(
  scope: FarmScope,
  { ageDays, damTag }: RegisterAction,
): Promise<Birth> {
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
    warnings: damTag !== undefined && !dam ? [t('voice.unknownDam', { tag: damTag })] : [],
  };
}
