import type { CalendarDate } from '@aboio/domain/calendar';

import type { FarmScope } from '@/database/context';
import { listMatchingAnimalIds } from '@/features/herd/repositories/animalListRepository';
import {
  IS_SELECTED_ANIMAL_SQL,
  LATER_TRANSFERS_SQL,
} from '@/features/herd/repositories/animalSql';
import type { SqlParameters } from '@/platform/database';

import { countNewAnimals, type MovementDraft } from '../movementDraft';

export type AnimalSelection = { animalIds: string[] } | { lotId: string } | { paddockId: string };

export interface DraftSummary {
  headCount: number;
  weighedCount: number;
  /** The sum of the last weights of the `weighedCount` animals. */
  totalWeightKg: number;
}

const IS_MOVED_LATER = `EXISTS (${LATER_TRANSFERS_SQL} AND movements.id IS NOT :movementId)`;

/** Leaves out the animals of `selection` that are sold, dead or deleted. */
export async function listMovableAnimalIds(
  scope: FarmScope,
  { selection }: { selection: AnimalSelection },
): Promise<string[]> {
  if (!('animalIds' in selection)) {
    return listMatchingAnimalIds(scope, { filter: selection });
  }
  const rows = await scope.database.getAll<{ id: string }>(
    `SELECT id FROM animals WHERE ${IS_SELECTED_ANIMAL_SQL} AND +farmId = :farmId AND status = 'active'`,
    { farmId: scope.farmId, animalIds: JSON.stringify(selection.animalIds) },
  );
  return rows.map(({ id }) => id);
}

export async function summarizeMovementDraft(
  { database }: FarmScope,
  draft: Pick<MovementDraft, 'animalIds' | 'newAnimals'>,
): Promise<DraftSummary> {
  if (draft.newAnimals) {
    const headCount = countNewAnimals(draft);
    const weightKg = draft.newAnimals.weightKg ?? 0;
    return {
      headCount,
      weighedCount: weightKg > 0 ? headCount : 0,
      totalWeightKg: headCount * weightKg,
    };
  }
  return database.getOne<DraftSummary>(
    `SELECT COUNT(*) AS headCount, COUNT(lastWeightKg) AS weighedCount,
       TOTAL(lastWeightKg) AS totalWeightKg
     FROM animals
     WHERE ${IS_SELECTED_ANIMAL_SQL}`,
    { animalIds: JSON.stringify(draft.animalIds) },
  );
}

/** Finds one of `animalIds` that entered the herd by birth or purchase after `afterDate`. */
export function findEnteredAnimal(
  { database }: FarmScope,
  animalIds: string[],
  afterDate: CalendarDate = '0000-01-01',
): Promise<{ tag: string } | null> {
  return database.getFirst<{ tag: string }>(
    `SELECT tag
     FROM animals
     CROSS JOIN placements ON placements.animalId = animals.id AND position = 0
     WHERE ${IS_SELECTED_ANIMAL_SQL} AND entryDate > :afterDate AND reason <> 'registration'
     LIMIT 1`,
    { afterDate, animalIds: JSON.stringify(animalIds) },
  );
}

/** Counts those of `animalIds` that had not left the herd by the end of `date`. */
export function countAnimalsRemainingAfter(
  scope: FarmScope,
  animalIds: string[],
  date: CalendarDate,
): Promise<number> {
  return countAnimalsWhere(scope, animalIds, 'exitDate IS NULL OR exitDate > :date', { date });
}

/** Counts those of `animalIds` that have another movement dated after `date`. */
export function countAnimalsMovedAfter(
  scope: FarmScope,
  { animalIds, date, movementId }: MovementDraft,
): Promise<number> {
  return countAnimalsWhere(scope, animalIds, IS_MOVED_LATER, {
    date,
    movementId: movementId ?? null,
  });
}

/** Counts those of `animalIds` that have another movement or a weighing dated after `date`. */
export function countAnimalsHandledAfter(
  scope: FarmScope,
  { animalIds, date, movementId }: MovementDraft,
): Promise<number> {
  const condition = `lastWeighedAt > :date OR ${IS_MOVED_LATER}`;
  return countAnimalsWhere(scope, animalIds, condition, { date, movementId: movementId ?? null });
}

/** Counts those of `animalIds` whose next movement after `movementId` is dated up to `date`. */
export function countAnimalsReordered(
  scope: FarmScope,
  { animalIds, date, movementId }: MovementDraft,
): Promise<number> {
  const condition = `EXISTS (
    SELECT 1
    FROM placements AS corrected
    CROSS JOIN placements AS later
      ON later.animalId = corrected.animalId AND later.position > corrected.position
    WHERE corrected.animalId = animals.id AND +corrected.movementId = :movementId
      AND later.startDate <= :date
  )`;
  return countAnimalsWhere(scope, animalIds, condition, { date, movementId: movementId ?? null });
}

/** Counts those of `animalIds` that are in another lot or paddock than the destination. */
export function countAnimalsOutsideDestination(
  scope: FarmScope,
  { animalIds, toLotId, toPaddockId }: MovementDraft,
): Promise<number> {
  const condition =
    'lotId IS NOT ifnull(:toLotId, lotId) OR paddockId IS NOT ifnull(:toPaddockId, paddockId)';
  return countAnimalsWhere(scope, animalIds, condition, { toLotId, toPaddockId });
}

async function countAnimalsWhere(
  { database }: FarmScope,
  animalIds: string[],
  condition: string,
  parameters: SqlParameters,
): Promise<number> {
  const { headCount } = await database.getOne<{ headCount: number }>(
    `SELECT COUNT(*) AS headCount FROM animals WHERE ${IS_SELECTED_ANIMAL_SQL} AND (${condition})`,
    { ...parameters, animalIds: JSON.stringify(animalIds) },
  );
  return headCount;
}
