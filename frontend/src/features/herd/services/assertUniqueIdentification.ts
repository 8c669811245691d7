import { RuleError } from '@aboio/domain/errors';

import type { FarmScope } from '@/database/context';

import { listAnimalsByEid, listAnimalsByTag } from '../repositories/animalRepository';

interface Identification {
  /** The animal being edited, which may keep its own tag and EID. */
  animalId?: string;
  tag?: string;
  eid?: string | null;
  /** True when the same action renames the sold or dead holders of `tag`. */
  reusesTag?: boolean;
}

export async function assertUniqueIdentification(
  scope: FarmScope,
  { animalId, tag, eid, reusesTag }: Identification,
): Promise<void> {
  const tagHolder = (tag ? await listAnimalsByTag(scope, tag) : []).find(
    ({ id, status }) => id !== animalId && (status === 'active' || !reusesTag),
  );
  if (tagHolder) {
    throw new RuleError('tag_in_use', { field: 'tag', tag: tagHolder.tag });
  }
  const eidHolder = (eid ? await listAnimalsByEid(scope, eid) : []).find(
    ({ id }) => id !== animalId,
  );
  if (eidHolder) {
    throw new RuleError('eid_in_use', { field: 'eid', tag: eidHolder.tag });
  }
}
