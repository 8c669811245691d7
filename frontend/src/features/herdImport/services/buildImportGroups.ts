import type { Instant } from '@aboio/domain/calendar';
import { animalTable, breedTable, lotTable, movementTable, paddockTable } from '@aboio/domain/herd';
import type { AcceptedRow, ImportPlan } from '@aboio/domain/herdImport';
import { weighingTable } from '@aboio/domain/weight';

import { buildCreate, buildUpdate, type Change } from '@/database/changes';

function buildAnimalChanges({ animal, isNewAnimal, fields }: AcceptedRow): Change[] {
  const { id, tag, sex, category } = animal;
  if (isNewAnimal) {
    return [buildCreate(animalTable, { ...fields, tag, sex, category }, id)];
  }
  return Object.keys(fields).length > 0 ? [buildUpdate(animalTable, id, fields)] : [];
}

function buildRowChanges(row: AcceptedRow, recordedAt: Instant): Change[] {
  const animalId = row.animal.id;
  return [
    ...buildAnimalChanges(row),
    ...row.movements.map((movement) =>
      buildCreate(movementTable, { animalIds: [animalId], recordedAt, ...movement }),
    ),
    ...row.weighings.map((weighing) =>
      buildCreate(weighingTable, { animalId, source: 'manual', recordedAt, ...weighing }),
    ),
  ];
}

/**
 * Returns one sync group for each row. A group follows those that create what it refers to, so dams
 * are linked last. Records share `recordedAt`, and their ascending ids keep the order of the sheet.
 */
export function buildImportGroups(plan: ImportPlan, recordedAt: Instant): Change[][] {
  const rows = plan.rows.filter((row) => row.outcome !== 'rejected');
  const groups = [
    ...plan.newBreeds.map(({ id, name }) => [buildCreate(breedTable, { name }, id)]),
    ...plan.newLots.map(({ id, name }) => [buildCreate(lotTable, { name, purpose: 'outro' }, id)]),
    ...plan.newPaddocks.map(({ id, name }) => [buildCreate(paddockTable, { name }, id)]),
    ...rows.map((row) => buildRowChanges(row, recordedAt)),
    ...rows.map(({ animal, damId }) =>
      damId ? [buildUpdate(animalTable, animal.id, { damId })] : [],
    ),
  ];
  return groups.filter((changes) => changes.length > 0);
}
