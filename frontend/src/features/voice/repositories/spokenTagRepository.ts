import { createTagKey } from '@aboio/domain/herd';
import { createSpokenTagKey } from '@aboio/domain/voice';

import type { FarmScope } from '@/database/context';
import {
  type AnimalSummary,
  SELECT_ANIMAL_SUMMARIES,
} from '@/features/herd/repositories/animalRepository';

const UNSPOKEN_CHARACTERS = '0 -–_./\\,:;#*+()[]°\'"';

/** Finds `BR-0450` by "BR450". Sold and dead animals match too. */
export async function listAnimalsBySpokenTag(
  { database, farmId }: FarmScope,
  spokenTag: string,
): Promise<AnimalSummary[]> {
  const spokenKey = createSpokenTagKey(spokenTag);
  const characters = createTagKey(spokenKey);
  // A candidate has the spoken characters in order, and no other letter or digit.
  const candidates = await database.getAll<AnimalSummary>(
    `${SELECT_ANIMAL_SUMMARIES}
     WHERE animals.rowid IN (
         SELECT rowid FROM animals
         WHERE tagKey LIKE :pattern AND ltrim(tagKey, :allowedCharacters) = ''
       )
       AND +animals.farmId = :farmId AND status <> 'deleted'
     ORDER BY tag, animals.id`,
    {
      farmId,
      pattern: `%${[...characters].join('%')}%`,
      allowedCharacters: characters + UNSPOKEN_CHARACTERS,
    },
  );
  return candidates.filter(({ tag }) => createSpokenTagKey(tag) === spokenKey);
}
