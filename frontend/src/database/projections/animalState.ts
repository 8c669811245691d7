import type { CalendarDate } from '@aboio/domain/calendar';
import { animalTable, movementTable } from '@aboio/domain/herd';
import type { RowsByTable } from '@aboio/domain/sync';
import { type Weighing, weighingTable } from '@aboio/domain/weight';
import { uniq } from 'es-toolkit';

import type { FarmScope } from '../context';
import type { FarmTransaction } from '../farmTransaction';
import { getSurvivorIdsOfMergedAnimals, refreshAnimalIdentities } from './animalIdentities';
import { listChangedRows } from './changedRows';
import { refreshDailyWeights } from './dailyWeights';
import { indexMovementAnimals, refreshPlacements } from './placements';

const EARLIEST_DATE: CalendarDate = '0000-01-01';

/** Refreshes the derived columns, placements and daily weights of the affected animals. */
export async function refreshAnimalState(
  scope: FarmTransaction,
  changedRows: RowsByTable,
): Promise<void> {
  const animals = listChangedRows(changedRows, animalTable);
  const movements = listChangedRows(changedRows, movementTable);
  const weighings = listChangedRows(changedRows, weighingTable);
  if (animals.length + movements.length + weighings.length === 0) {
    return;
  }

  const editedIds = await refreshAnimalIdentities(
    scope,
    animals.map((animal) => animal.id),
  );
  await indexMovementAnimals(scope, movements);
  if (scope.defersAnimalHistories) {
    return;
  }

  const survivorIds = await getSurvivorIdsOfMergedAnimals(scope);
  const getSurvivorId = (animalId: string): string => survivorIds.get(animalId) ?? animalId;

  const staleDates = getEarliestDates(weighings, getSurvivorId);
  editedIds.forEach((animalId) => staleDates.set(animalId, EARLIEST_DATE));
  const idsWithNewFirstDate = await refreshDailyWeights(scope, staleDates);

  const movedIds = movements.flatMap((movement) => movement.animalIds).map(getSurvivorId);
  await refreshPlacements(scope, uniq([...editedIds, ...idsWithNewFirstDate, ...movedIds]));
}

/** Recomputes the derived state of every animal of the farm from its synced rows. */
export async function rebuildAnimalState(scope: FarmTransaction): Promise<void> {
  const animalIds = await listStoredAnimalIds(scope);
  await refreshAnimalIdentities(scope, animalIds);
  await rebuildAnimalHistories(scope, animalIds);
}

/** Recomputes all the daily weights and placements of `animalIds`. */
export async function rebuildAnimalHistories(
  scope: FarmTransaction,
  animalIds: string[],
): Promise<void> {
  await refreshDailyWeights(scope, new Map(animalIds.map((id) => [id, EARLIEST_DATE])));
  await refreshPlacements(scope, animalIds);
}

/** Includes deleted animals. The ids ascend, as the keys of the derived tables do. */
export async function listStoredAnimalIds({ database, farmId }: FarmScope): Promise<string[]> {
  const rows = await database.getAll<{ id: string }>(
    'SELECT id FROM animals WHERE farmId = :farmId ORDER BY id',
    { farmId },
  );
  return rows.map(({ id }) => id);
}

function getEarliestDates(
  weighings: Weighing[],
  getSurvivorId: (animalId: string) => string,
): Map<string, CalendarDate> {
  const earliestDates = new Map<string, CalendarDate>();
  for (const { animalId, date } of weighings) {
    const survivorId = getSurvivorId(animalId);
    const earliestDate = earliestDates.get(survivorId);
    if (earliestDate === undefined || date < earliestDate) {
      earliestDates.set(survivorId, date);
    }
  }
  return earliestDates;
}
