import { type Movement, movementTable } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import { findRow } from '@/database/rowReader';
import { listAnimalsByIds } from '@/features/herd/repositories/animalListRepository';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';

interface MovementNames {
  toLotName: string | null;
  toPaddockName: string | null;
  authorName: string | null;
}

interface MovementOrigin {
  lotName: string | null;
  paddockName: string | null;
}

export interface MovementDetail extends MovementNames {
  movement: Movement;
  /** Each pair of lot and paddock that an animal was in before the movement. */
  origins: MovementOrigin[];
  animals: AnimalSummary[];
  /** The number of `animals` whose only entry into the herd is this movement. */
  dependentCount: number;
}

/** Returns null for a movement that was undone. */
export async function findMovementDetail(
  scope: FarmScope,
  { movementId }: { movementId: string },
): Promise<MovementDetail | null> {
  const movement = await findRow(scope, movementTable, movementId);
  if (!movement) {
    return null;
  }
  const { toLotId, toPaddockId, createdBy } = movement;
  const names = await scope.database.getOne<MovementNames>(
    `SELECT (SELECT name FROM lots WHERE id = :toLotId) AS toLotName,
       (SELECT name FROM paddocks WHERE id = :toPaddockId) AS toPaddockName,
       (SELECT name FROM authors WHERE id = :createdBy) AS authorName`,
    { toLotId, toPaddockId, createdBy },
  );
  const origins = await scope.database.getAll<MovementOrigin>(
    `SELECT lots.name AS lotName, paddocks.name AS paddockName
     FROM (SELECT DISTINCT fromLotId, fromPaddockId FROM placements WHERE movementId = :movementId)
     LEFT JOIN lots ON lots.id = fromLotId
     LEFT JOIN paddocks ON paddocks.id = fromPaddockId`,
    { movementId },
  );
  return {
    ...names,
    movement,
    origins,
    animals: await listAnimalsByIds(scope, movement),
    dependentCount: (await listDependentAnimalIds(scope, movement)).length,
  };
}

/** Returns the animals that would have no entry into the herd without `movement`. */
export async function listDependentAnimalIds(
  { database }: FarmScope,
  movement: Movement,
): Promise<string[]> {
  const rows = await database.getAll<{ animalId: string }>(
    `SELECT animalId
     FROM placements
     WHERE movementId = :movementId AND position = 0 AND NOT EXISTS (
       SELECT 1
       FROM animals AS member
       CROSS JOIN movementAnimals ON movementAnimals.animalId = member.id
       CROSS JOIN movements ON movements.id = movementAnimals.movementId
       WHERE member.survivorId = placements.animalId AND movements.id <> :movementId
         AND movements.reason IN ('registration', 'purchase', 'birth')
         AND movements.deletedAt IS NULL
     )`,
    { movementId: movement.id },
  );
  return rows.map(({ animalId }) => animalId);
}
