import type { CalendarDate } from '@aboio/domain/calendar';
import type { Occupancy } from '@aboio/domain/stocking';

import type { FarmScope } from '@/database/context';
import { listMatchingAnimalIds } from '@/features/herd/repositories/animalListRepository';

import { countNewAnimals, type MovementDraft } from '../movementDraft';

export type AnimalSelection = { animalIds: string[] } | { lotId: string } | { paddockId: string };

export interface DraftSummary {
  headCount: number;
  weighedCount: number;
  /** The sum of the last weights of the `weighedCount` animals. */
  totalWeightKg: number;
}

export interface Arrival {
  toPaddockId: string;
  animalIds: string[];
  newHeadCount: number;
}

export interface ProjectedOccupancy extends Occupancy {
  name: string;
}

const IS_SELECTED = 'animals.id IN (SELECT value FROM json_each(:animalIds))';

/** Leaves out the animals of `selection` that are sold, dead or deleted. */
export async function listMovableAnimalIds(
  scope: FarmScope,
  { selection }: { selection: AnimalSelection },
): Promise<string[]> {
  if (!('animalIds' in selection)) {
    return listMatchingAnimalIds(scope, { filter: selection });
  }
  const rows = await scope.database.getAll<{ id: string }>(
    `SELECT id FROM animals WHERE ${IS_SELECTED} AND +farmId = :farmId AND status = 'active'`,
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
     WHERE ${IS_SELECTED}`,
    { animalIds: JSON.stringify(draft.animalIds) },
  );
}

/** Returns the paddock's occupancy after `arrival`. Animals that are already in it count once. */
export function getProjectedOccupancy(
  { database, farmId }: FarmScope,
  { toPaddockId, animalIds, newHeadCount }: Arrival,
): Promise<ProjectedOccupancy> {
  return database.getOne<ProjectedOccupancy>(
    `SELECT name, capacityHead,
       :newHeadCount
       + (SELECT COUNT(*) FROM animals WHERE ${IS_SELECTED} AND paddockId IS NOT :toPaddockId)
       + (
         SELECT COUNT(*) FROM placements
         WHERE paddockId = :toPaddockId AND status = 'active' AND endDate IS NULL
       ) AS headCount
     FROM paddocks
     WHERE id = :toPaddockId AND farmId = :farmId`,
    { farmId, toPaddockId, newHeadCount, animalIds: JSON.stringify(animalIds) },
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
     WHERE ${IS_SELECTED} AND entryDate > :afterDate AND reason <> 'registration'
     LIMIT 1`,
    { afterDate, animalIds: JSON.stringify(animalIds) },
  );
}
