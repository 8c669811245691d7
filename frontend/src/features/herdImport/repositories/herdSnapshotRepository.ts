import { createTagKey } from '@aboio/domain/herd';
import {
  type HerdAnimal,
  type HerdSnapshot,
  type HerdWeighing,
  listTagSpellings,
} from '@aboio/domain/herdImport';

import type { FarmScope } from '@/database/context';
import { listSelectableRows } from '@/features/herd/repositories/nameRepository';

interface Identifiers {
  tags: string[];
  eids: string[];
}

interface AnimalRow extends Omit<HerdAnimal, 'isBirthDateEstimated'> {
  isBirthDateEstimated: number;
}

async function listAnimals(
  { database, farmId }: FarmScope,
  { tags, eids }: Identifiers,
): Promise<HerdAnimal[]> {
  const tagKeys = tags.flatMap(listTagSpellings).map(createTagKey);
  // The unary plus stops the planner from choosing an index on farmId, which matches most rows.
  const rows = await database.getAll<AnimalRow>(
    `SELECT id, tag, eid, name, sex, category, birthDate, breedId, origin, damId, sisbov, notes,
       isBirthDateEstimated, status, lotId, paddockId, exitDate
     FROM animals
     WHERE (tagKey IN (SELECT value FROM json_each(:tagKeys))
         OR (tagKey GLOB '0*' AND ltrim(tagKey, '0') IN (SELECT value FROM json_each(:tagKeys)))
         OR eid IN (SELECT value FROM json_each(:eids)))
       AND +farmId = :farmId AND status <> 'deleted'`,
    { farmId, tagKeys: JSON.stringify(tagKeys), eids: JSON.stringify(eids) },
  );
  return rows.map((row) => ({ ...row, isBirthDateEstimated: row.isBirthDateEstimated === 1 }));
}

function listWeighings({ database }: FarmScope, animalIds: string[]): Promise<HerdWeighing[]> {
  return database.getAll<HerdWeighing>(
    `SELECT animals.survivorId AS animalId, weighings.date, weightKg, recordedAt
     FROM json_each(:animalIds) AS survivor
     CROSS JOIN animals ON animals.survivorId = survivor.value
     CROSS JOIN weighings ON weighings.animalId = animals.id
     WHERE weighings.deletedAt IS NULL`,
    { animalIds: JSON.stringify(animalIds) },
  );
}

export async function loadHerdSnapshot(
  scope: FarmScope,
  identifiers: Identifiers,
): Promise<HerdSnapshot> {
  const animals = await listAnimals(scope, identifiers);
  const animalIds = animals.map((animal) => animal.id);
  return {
    animals,
    weighings: await listWeighings(scope, animalIds),
    breeds: await listSelectableRows(scope, 'breeds'),
    lots: await listSelectableRows(scope, 'lots'),
    paddocks: await listSelectableRows(scope, 'paddocks'),
  };
}
