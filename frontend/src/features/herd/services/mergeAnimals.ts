import { RuleError } from '@aboio/domain/errors';
import { type Animal, animalTable, mergeAnimalFields } from '@aboio/domain/herd';
import { keyBy } from 'es-toolkit';

import { buildUpdate, type Change } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { saveChangeGroups } from '@/database/saveChanges';

/** The lesser id survives, so two phones that merge the same pair agree. */
function buildMerge(left: Animal, right: Animal): Change[] {
  const [survivor, duplicate] = left.id < right.id ? [left, right] : [right, left];
  return [
    buildUpdate(animalTable, duplicate.id, { mergedIntoId: survivor.id }),
    buildUpdate(animalTable, survivor.id, mergeAnimalFields(survivor, duplicate)),
  ];
}

/** Each pair of ids becomes one animal with the history of both. */
export function mergeAnimals(
  context: FarmContext,
  { idPairs }: { idPairs: [string, string][] },
): Promise<void> {
  return saveChangeGroups(context, async (scope) => {
    const animals = await listRows(scope, animalTable, {
      where: 'id IN (SELECT value FROM json_each(:animalIds)) AND survivorId = id',
      parameters: { animalIds: JSON.stringify(idPairs.flat()) },
    });
    const animalsById = keyBy(animals, (animal) => animal.id);

    function getUnmergedAnimal(rowId: string): Animal {
      const animal = animalsById[rowId];
      if (!animal) {
        throw new RuleError('row_not_found', { tableName: animalTable.name, rowId });
      }
      return animal;
    }

    return idPairs.map(([leftId, rightId]) =>
      buildMerge(getUnmergedAnimal(leftId), getUnmergedAnimal(rightId)),
    );
  });
}
