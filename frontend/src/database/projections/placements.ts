import type { CalendarDate } from '@aboio/domain/calendar';
import {
  type AnimalStatus,
  derivePlacements,
  type Movement,
  type MovementEvent,
  type Placement,
} from '@aboio/domain/herd';
import { keyBy, uniq } from 'es-toolkit';

import { insertMany, updateMany } from '../bulkWrite';
import type { FarmTransaction } from '../farmTransaction';

interface AnimalHistory {
  id: string;
  isDeleted: boolean;
  placements: Placement[];
}

interface PlacementColumns {
  id: string;
  status: AnimalStatus;
  lotId: string | null;
  paddockId: string | null;
  entryDate: CalendarDate | null;
  exitDate: CalendarDate | null;
}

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
  if (animalIds.length === 0) {
    return;
  }
  const { database, farmId } = scope;
  const histories = await deriveHistories(scope, animalIds);

  await database.write(
    'placements',
    'DELETE FROM placements WHERE animalId IN (SELECT value FROM json_each(:animalIds))',
    { animalIds: JSON.stringify(animalIds) },
  );
  await insertMany(database, {
    tableName: 'placements',
    farmId,
    columns: [
      'animalId',
      'position',
      'movementId',
      'reason',
      'status',
      'startDate',
      'endDate',
      'lotId',
      'paddockId',
      'fromLotId',
      'fromPaddockId',
    ],
    rows: histories.flatMap(({ id, placements }) =>
      placements.map((placement, position) => ({ ...placement, animalId: id, position })),
    ),
  });
  await updateMany(database, {
    tableName: 'animals',
    columns: ['status', 'lotId', 'paddockId', 'entryDate', 'exitDate'],
    rows: histories.map(getPlacementColumns),
  });
}

async function deriveHistories(
  { database }: FarmTransaction,
  animalIds: string[],
): Promise<AnimalHistory[]> {
  const rows = await database.getAll<{
    id: string;
    isDeleted: number;
    firstWeighedAt: CalendarDate | null;
    movementIds: string | null;
  }>(
    `SELECT id, deletedAt IS NOT NULL OR survivorId <> id AS isDeleted, firstWeighedAt,
       (
         SELECT group_concat(movementId)
         FROM animals AS member
         CROSS JOIN movementAnimals ON movementAnimals.animalId = member.id
         WHERE member.survivorId = animals.id
       ) AS movementIds
     FROM animals
     WHERE id IN (SELECT value FROM json_each(:animalIds))`,
    { animalIds: JSON.stringify(animalIds) },
  );
  const animals = rows.map((row) => ({
    ...row,
    movementIds: uniq(row.movementIds?.split(',') ?? []),
  }));

  const movements = await database.getAll<MovementEvent>(
    `SELECT id, reason, date, recordedAt, toLotId, toPaddockId
     FROM movements
     WHERE id IN (SELECT value FROM json_each(:movementIds)) AND deletedAt IS NULL`,
    { movementIds: JSON.stringify(uniq(animals.flatMap((animal) => animal.movementIds))) },
  );
  const movementsById = keyBy(movements, (movement) => movement.id);

  return animals.map(({ id, isDeleted, firstWeighedAt, movementIds }) => {
    const animalMovements = movementIds.flatMap((movementId) => movementsById[movementId] ?? []);
    return {
      id,
      isDeleted: isDeleted === 1,
      placements: isDeleted === 1 ? [] : derivePlacements(animalMovements, firstWeighedAt),
    };
  });
}

function getPlacementColumns({ id, isDeleted, placements }: AnimalHistory): PlacementColumns {
  const current = placements.at(-1);
  return {
    id,
    status: isDeleted ? 'deleted' : (current?.status ?? 'active'),
    lotId: current?.lotId ?? null,
    paddockId: current?.paddockId ?? null,
    entryDate: placements[0]?.startDate ?? null,
    exitDate: current && current.status !== 'active' ? current.startDate : null,
  };
}
