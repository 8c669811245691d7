import type { Instant } from '@aboio/domain/calendar';
import { animalTable, breedTable, lotTable, movementTable, paddockTable } from '@aboio/domain/herd';
import type { AcceptedRow, ImportPlan } from '@aboio/domain/herdImport';
import { weighingTable } from '@aboio/domain/weight';
import { chunk, groupBy, partition } from 'es-toolkit';

import { buildCreate, buildUpdate, type Change } from '@/database/changes';

/** Keeps a group within one request, even when every row has the longest notes. */
const MAX_REGISTRATION_HEAD_COUNT = 50;

function buildRecords(row: AcceptedRow, recordedAt: Instant): Change[] {
  const animalId = row.animal.id;
  return [
    ...row.movements.map((movement) =>
      buildCreate(movementTable, { animalIds: [animalId], recordedAt, ...movement }),
    ),
    ...row.weighings.map((weighing) =>
      buildCreate(weighingTable, { animalId, source: 'manual', recordedAt, ...weighing }),
    ),
  ];
}

/**
 * Every row of `rows` has the same `registration`, so they share one movement. It comes first,
 * because the sync status describes a group by its first change.
 */
function buildRegistrationGroup(rows: AcceptedRow[], recordedAt: Instant): Change[] {
  const registration = rows[0]?.registration;
  if (!registration) {
    throw new Error('rows must start with a row that has a registration');
  }
  const animalIds = rows.map(({ animal }) => animal.id);
  return [
    buildCreate(movementTable, { animalIds, recordedAt, ...registration }),
    ...rows.map(({ animal: { id, tag, sex, category }, fields }) =>
      buildCreate(animalTable, { tag, sex, category, ...fields }, id),
    ),
    ...rows.flatMap((row) => buildRecords(row, recordedAt)),
  ];
}

function buildStoredAnimalGroup(row: AcceptedRow, recordedAt: Instant): Change[] {
  const { animal, fields } = row;
  const updates =
    Object.keys(fields).length > 0 ? [buildUpdate(animalTable, animal.id, fields)] : [];
  return [...updates, ...buildRecords(row, recordedAt)];
}

function groupByRegistration(rows: AcceptedRow[]): AcceptedRow[][] {
  return Object.values(groupBy(rows, (row) => JSON.stringify(row.registration))).flatMap(
    (matchingRows) => chunk(matchingRows, MAX_REGISTRATION_HEAD_COUNT),
  );
}

/**
 * Returns the sync groups of an import. A group follows those that create what it refers to, so dams
 * are linked last. Records share `recordedAt`, and their ascending ids keep the order of the sheet.
 */
export function buildImportGroups(plan: ImportPlan, recordedAt: Instant): Change[][] {
  const rows = plan.rows.filter((row) => row.outcome !== 'rejected');
  const [newRows, storedRows] = partition(rows, (row) => row.registration !== undefined);
  const groups = [
    ...plan.newBreeds.map(({ id, name }) => [buildCreate(breedTable, { name }, id)]),
    ...plan.newLots.map(({ id, ...fields }) => [buildCreate(lotTable, fields, id)]),
    ...plan.newPaddocks.map(({ id, name }) => [buildCreate(paddockTable, { name }, id)]),
    ...groupByRegistration(newRows).map((group) => buildRegistrationGroup(group, recordedAt)),
    ...storedRows.map((row) => buildStoredAnimalGroup(row, recordedAt)),
    ...rows.map(({ animal, damId }) =>
      damId ? [buildUpdate(animalTable, animal.id, { damId })] : [],
    ),
  ];
  return groups.filter((changes) => changes.length > 0);
}
