import { RuleError } from '@aboio/domain/errors';
import { animalTable, createTagSequence } from '@aboio/domain/herd';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { getNextProvisionalTag, listTagsInUse } from '../repositories/tagRepository';
import { assertValidTraits } from './assertValidTraits';
import { buildHerdEntry, type HerdEntry, omitHerdEntry } from './buildHerdEntry';

export interface BatchTags {
  headCount: number;
  /** The first of `headCount` consecutive tags. Null gives provisional tags. */
  firstTag: string | null;
}

type SharedFields = Omit<
  FieldsInput<typeof animalTable>,
  'tag' | 'eid' | 'name' | 'sisbov' | 'mergedIntoId'
>;

export interface AnimalBatch extends BatchTags, SharedFields, HerdEntry {}

/** Rejects when an animal holds one of the tags. */
export async function listBatchTags(
  scope: FarmScope,
  { firstTag, headCount }: BatchTags,
): Promise<string[]> {
  const tags = createTagSequence(firstTag ?? (await getNextProvisionalTag(scope)), headCount);
  const [tagInUse] = await listTagsInUse(scope, tags);
  if (tagInUse !== undefined) {
    throw new RuleError('tag_in_use', { field: 'firstTag', tag: tagInUse });
  }
  return tags;
}

/** The entry movement comes first, so the sync status shows the head count of the batch. */
export async function buildAnimalBatch(scope: FarmScope, batch: AnimalBatch): Promise<Change[]> {
  const { firstTag, headCount, ...fields } = omitHerdEntry(batch);
  await assertValidTraits(scope, fields);
  const tags = await listBatchTags(scope, { firstTag, headCount });
  const animals = tags.map((tag) => buildCreate(animalTable, { ...fields, tag }));
  const animalIds = animals.map((animal) => animal.rowId);
  return [...(await buildHerdEntry(scope, animalIds, batch)), ...animals];
}

/** Resolves with the ids of the animals. */
export async function registerAnimalBatch(
  context: FarmContext,
  batch: AnimalBatch,
): Promise<string[]> {
  const changes = await saveChanges(context, (scope) => buildAnimalBatch(scope, batch));
  return changes.filter(({ table }) => table === animalTable).map(({ rowId }) => rowId);
}
