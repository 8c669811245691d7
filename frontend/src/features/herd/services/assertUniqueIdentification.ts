import { RuleError } from '@aboio/domain/errors';

import type { FarmScope } from '@/database/context';

import { findAnimalByEid, findAnimalByTag } from '../repositories/animalRepository';

interface Identification {
  /** The animal being edited, which may keep its own tag and EID. */
  animalId?: string;
  tag?: string;
  eid?: string | null;
}

export async function assertUniqueIdentification(
  scope: FarmScope,
  { animalId, tag, eid }: Identification,
): Promise<void> {
  const tagHolder = tag ? await findAnimalByTag(scope, tag) : null;
  if (tagHolder && tagHolder.id !== animalId) {
    throw new RuleError('tag_in_use', { field: 'tag', tag: tagHolder.tag });
  }
  const eidHolder = eid ? await findAnimalByEid(scope, eid) : null;
  if (eidHolder && eidHolder.id !== animalId) {
    throw new RuleError('eid_in_use', { field: 'eid', tag: eidHolder.tag });
  }
}
