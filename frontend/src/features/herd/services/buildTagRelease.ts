import { animalTable, MAX_TAG_LENGTH } from '@aboio/domain/herd';

import { buildUpdate, type Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';

import { findAnimalByTag, listAnimalsByTag } from '../repositories/animalRepository';

/** Renames each sold or dead holder of `tag` after its exit year: `1234` becomes `1234 (2026)`. */
export async function buildTagRelease(
  scope: FarmScope,
  newHolderId: string,
  tag: string,
): Promise<Change[]> {
  const changes: Change[] = [];
  const assignedTags = new Set<string>();
  for (const holder of await listAnimalsByTag(scope, tag)) {
    if (holder.id !== newHolderId && holder.exitDate !== null) {
      const exitYear = holder.exitDate.slice(0, 4);
      const retiredTag = await createRetiredTag(scope, holder.tag, exitYear, assignedTags);
      assignedTags.add(retiredTag);
      changes.push(buildUpdate(animalTable, holder.id, { tag: retiredTag }));
    }
  }
  return changes;
}

/** A feedlot can reuse a tag twice in one year, which gives `1234 (2026-2)`. */
async function createRetiredTag(
  scope: FarmScope,
  tag: string,
  exitYear: string,
  assignedTags: ReadonlySet<string>,
): Promise<string> {
  for (let ordinal = 1; ; ordinal += 1) {
    const suffix = ordinal === 1 ? ` (${exitYear})` : ` (${exitYear}-${ordinal})`;
    const retiredTag = tag.slice(0, MAX_TAG_LENGTH - suffix.length) + suffix;
    if (!assignedTags.has(retiredTag) && !(await findAnimalByTag(scope, retiredTag))) {
      return retiredTag;
    }
  }
}
