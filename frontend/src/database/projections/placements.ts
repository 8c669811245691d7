import type { CalendarDate } from '@aboio/domain/calendar';
import type { AnimalStatus, Movement } from '@aboio/domain/herd';

import { insertMany, joinColumns, updateMany, writeMany } from '../bulkWrite';
import type { FarmTransaction } from '../farmTransaction';
import { derivePlacementHistories, type PlacementHistory } from './placementHistories';

interface AnimalColumns {
  id: string;
  status: AnimalStatus;
  lotId: string | null;
  paddockId: string | null;
  entryDate: CalendarDate | null;
  exitDate: CalendarDate | null;
}

const PLACEMENT_COLUMNS = [
  'movementId',
  'reason',
  'status',
  'startDate',
  'endDate',
  'lotId',
  'paddockId',
  'fromLotId',
  'fromPaddockId',
] as const;
const STORED_VALUES = joinColumns(PLACEMENT_COLUMNS);
const NEW_VALUES = joinColumns(PLACEMENT_COLUMNS, 'excluded');

const DELETE_SURPLUS_PLACEMENTS = `
  DELETE FROM placements
  WHERE (animalId, position) IN (
    SELECT animalId, position
    FROM source
    CROSS JOIN json_each(source.animalIds) AS animal
    CROSS JOIN placements ON animalId = animal.value AND position >= source.placementCount
  )`;

// Most of a history is unchanged, and rewriting a row would also rewrite its index entries.
const UPSERT_CHANGED_PLACEMENTS = `
  INSERT INTO placements (farmId, animalId, position, ${STORED_VALUES})
  SELECT :farmId, animal.value, source.position, ${joinColumns(PLACEMENT_COLUMNS, 'source')}
  FROM source
  CROSS JOIN json_each(source.animalIds) AS animal
  WHERE true
  ON CONFLICT (animalId, position) DO UPDATE SET (${STORED_VALUES}) = (${NEW_VALUES})
  WHERE (${STORED_VALUES}) IS NOT (${NEW_VALUES})`;

/** `animalIds` is immutable, so an index entry never changes. Readers join `movements`. */
export function indexMovementAnimals(
  { database, farmId }: FarmTransaction,
  movements: Movement[],
): Promise<void> {
  return insertMany(database, {
    tableName: 'movementAnimals',
    farmId,
    columns: ['animalId', 'movementId'],
    rows: movements.flatMap(({ id, animalIds }) =>
      animalIds.map((animalId) => ({ animalId, movementId: id })),
    ),
    onConflict: 'ON CONFLICT DO NOTHING',
  });
}

export async function refreshPlacements(
  scope: FarmTransaction,
  animalIds: string[],
): Promise<void> {
  if (animalIds.length > 0) {
    await storeHistories(scope, await derivePlacementHistories(scope, animalIds));
  }
}

async function storeHistories(
  { database, farmId }: FarmTransaction,
  histories: PlacementHistory[],
): Promise<void> {
  await writeMany(database, {
    tableName: 'placements',
    sql: DELETE_SURPLUS_PLACEMENTS,
    columns: ['animalIds', 'placementCount'],
    rows: histories.map(({ animalIds, placements }) => ({
      animalIds,
      placementCount: placements.length,
    })),
  });
  await writeMany(database, {
    tableName: 'placements',
    farmId,
    sql: UPSERT_CHANGED_PLACEMENTS,
    columns: ['position', ...PLACEMENT_COLUMNS, 'animalIds'],
    rows: histories.flatMap(({ animalIds, placements }) =>
      placements.map((placement, position) => ({ position, animalIds, ...placement })),
    ),
  });
  await updateMany(database, {
    tableName: 'animals',
    columns: ['status', 'lotId', 'paddockId', 'entryDate', 'exitDate'],
    rows: histories.flatMap(listAnimalColumns),
  });
}

function listAnimalColumns({
  animalIds,
  isDeleted,
  placements,
}: PlacementHistory): AnimalColumns[] {
  const current = placements.at(-1);
  return animalIds.map((id) => ({
    id,
    status: isDeleted ? 'deleted' : (current?.status ?? 'active'),
    lotId: current?.lotId ?? null,
    paddockId: current?.paddockId ?? null,
    entryDate: placements[0]?.startDate ?? null,
    exitDate: current && current.status !== 'active' ? current.startDate : null,
  }));
}
