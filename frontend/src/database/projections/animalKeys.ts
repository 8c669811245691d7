import { type Animal, createTagKey } from '@aboio/domain/herd';
import { createNaturalSortKey, normalizeText } from '@aboio/domain/text';
import { compact } from 'es-toolkit';

export const ANIMAL_KEY_COLUMNS = ['tagKey', 'tagSortKey', 'searchText'] as const;

/** These are written with the row, because a later update would rewrite its index entries. */
export function addAnimalKeys(
  animal: Animal,
): Animal & Record<(typeof ANIMAL_KEY_COLUMNS)[number], string> {
  const { tag, name, eid } = animal;
  return {
    tagKey: createTagKey(tag),
    tagSortKey: createNaturalSortKey(tag),
    searchText: normalizeText(compact([tag, name, eid]).join('|')),
    ...animal,
  };
}
