import { RuleError } from '@aboio/domain/errors';
import { animalTable, isProvisionalTag } from '@aboio/domain/herd';

import { buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { listAnimalsByIds } from '../repositories/animalListRepository';
import { listBatchTags } from './registerAnimalBatch';

/**
 * Gives consecutive tags to those of `animalIds` that have a provisional one, in its order.
 * Resolves with the number of animals changed.
 */
export async function replaceProvisionalTags(
  context: FarmContext,
  { animalIds, firstTag }: { animalIds: string[]; firstTag: string },
): Promise<number> {
  const changes = await saveChanges(context, async (scope) => {
    const animals = (await listAnimalsByIds(scope, { animalIds })).filter(({ tag }) =>
      isProvisionalTag(tag),
    );
    if (animals.length === 0) {
      throw new RuleError('provisional_tags_missing');
    }
    const tags = await listBatchTags(scope, { firstTag, headCount: animals.length });
    return animals.map(({ id }, index) => buildUpdate(animalTable, id, { tag: tags[index] }));
  });
  return changes.length;
}
