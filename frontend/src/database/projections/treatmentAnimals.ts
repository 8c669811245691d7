import { type Treatment, treatmentTable } from '@aboio/domain/health';
import type { RowsByTable } from '@aboio/domain/sync';
import { type Weighing, weighingTable } from '@aboio/domain/weight';
import { uniq } from 'es-toolkit';

import type { FarmTransaction } from '../farmTransaction';
import { listChangedRows } from './changedRows';

const TREATMENT_IDS = '(SELECT value FROM json_each(:treatmentIds))';
const ANIMAL_IDS = '(SELECT value FROM json_each(:animalIds))';
const INSERT_ENTRIES =
  'INSERT OR IGNORE INTO treatmentAnimals (treatmentId, farmId, animalId, date)';

function buildSessionInsertSql(weighingCondition: string): string {
  return `${INSERT_ENTRIES}
    SELECT treatments.id, treatments.farmId, weighings.animalId, max(weighings.date)
    FROM treatments
    CROSS JOIN weighings ON weighings.sessionId = treatments.sessionId
    WHERE treatments.id IN ${TREATMENT_IDS} AND treatments.deletedAt IS NULL
      AND weighings.deletedAt IS NULL AND ${weighingCondition}
    GROUP BY treatments.id, weighings.animalId`;
}

export async function refreshTreatmentAnimals(
  scope: FarmTransaction,
  changedRows: RowsByTable,
): Promise<void> {
  await indexTreatments(scope, listChangedRows(changedRows, treatmentTable));
  await indexSessionWeighings(
    scope,
    listChangedRows(changedRows, weighingTable).filter(({ sessionId }) => sessionId !== null),
  );
}

async function indexTreatments(
  { database }: FarmTransaction,
  treatments: Treatment[],
): Promise<void> {
  if (treatments.length === 0) {
    return;
  }
  const parameters = { treatmentIds: JSON.stringify(treatments.map(({ id }) => id)) };
  await database.write(
    'treatmentAnimals',
    `DELETE FROM treatmentAnimals WHERE treatmentId IN ${TREATMENT_IDS}`,
    parameters,
  );
  await database.write(
    'treatmentAnimals',
    `${INSERT_ENTRIES}
     SELECT treatments.id, farmId, animal.value, date
     FROM treatments, json_each(treatments.animalIds) AS animal
     WHERE treatments.id IN ${TREATMENT_IDS} AND deletedAt IS NULL`,
    parameters,
  );
  await database.write('treatmentAnimals', buildSessionInsertSql('true'), parameters);
}

async function indexSessionWeighings(
  { database }: FarmTransaction,
  weighings: Weighing[],
): Promise<void> {
  if (weighings.length === 0) {
    return;
  }
  const treatments = await database.getAll<{ id: string }>(
    'SELECT id FROM treatments WHERE sessionId IN (SELECT value FROM json_each(:sessionIds))',
    { sessionIds: JSON.stringify(uniq(weighings.map(({ sessionId }) => sessionId))) },
  );
  if (treatments.length === 0) {
    return;
  }
  const parameters = {
    treatmentIds: JSON.stringify(treatments.map(({ id }) => id)),
    animalIds: JSON.stringify(weighings.map(({ animalId }) => animalId)),
  };
  await database.write(
    'treatmentAnimals',
    `DELETE FROM treatmentAnimals
     WHERE treatmentId IN ${TREATMENT_IDS} AND animalId IN ${ANIMAL_IDS}`,
    parameters,
  );
  await database.write(
    'treatmentAnimals',
    buildSessionInsertSql(`weighings.animalId IN ${ANIMAL_IDS}`),
    parameters,
  );
}
