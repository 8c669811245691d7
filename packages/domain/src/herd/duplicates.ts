import { compact, uniq } from 'es-toolkit';

import type { FieldsInput } from '../tables/index.ts';
import type { Animal, AnimalStatus, animalTable } from './animal.ts';
import { createTagKey } from './identification.ts';
import { isProvisionalTag } from './tagSequence.ts';

type Identity = Pick<Animal, 'tag' | 'eid' | 'sex'> & { status: AnimalStatus };

/**
 * True when nothing tells the two records apart, so they may be merged without review. Two
 * offline phones may share a series of provisional tags, so such a tag proves nothing.
 */
export function areIndistinguishable(left: Identity, right: Identity): boolean {
  return (
    createTagKey(left.tag) === createTagKey(right.tag) &&
    !isProvisionalTag(left.tag) &&
    left.sex === right.sex &&
    left.status === right.status &&
    (left.eid === null || right.eid === null || left.eid === right.eid)
  );
}

/** The survivor keeps its values, takes the duplicate's where it has none, and gets both notes. */
export function mergeAnimalFields(
  survivor: Animal,
  duplicate: Animal,
): Partial<FieldsInput<typeof animalTable>> {
  const { birthDate, isBirthDateEstimated } = survivor.birthDate === null ? duplicate : survivor;
  const damIds = compact([survivor.damId, duplicate.damId]);
  return {
    eid: survivor.eid ?? duplicate.eid,
    name: survivor.name ?? duplicate.name,
    birthDate,
    isBirthDateEstimated,
    breedId: survivor.breedId ?? duplicate.breedId,
    origin: survivor.origin ?? duplicate.origin,
    damId: damIds.find((damId) => damId !== survivor.id && damId !== duplicate.id) ?? null,
    sisbov: survivor.sisbov ?? duplicate.sisbov,
    notes: uniq(compact([survivor.notes, duplicate.notes])).join('\n'),
  };
}
