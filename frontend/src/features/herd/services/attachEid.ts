import { animalTable } from '@aboio/domain/herd';

import { buildUpdate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { getAnimal } from '../repositories/animalRepository';
import { assertUniqueIdentification } from './assertUniqueIdentification';

interface EidAttachment {
  animalId: string;
  eid: string;
}

export async function buildEidAttachment(
  scope: FarmScope,
  { animalId, eid }: EidAttachment,
): Promise<Change> {
  const animal = await getAnimal(scope, animalId);
  await assertUniqueIdentification(scope, { animalId: animal.id, eid });
  return buildUpdate(animalTable, animal.id, { eid });
}

/** Replaces any EID that the animal has. The field permission allows it. */
export async function attachEid(context: FarmContext, attachment: EidAttachment): Promise<void> {
  await saveChanges(context, async (scope) => [await buildEidAttachment(scope, attachment)]);
}
