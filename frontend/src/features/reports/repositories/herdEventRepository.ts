import type { CalendarDate } from '@aboio/domain/calendar';
import type { AnimalStatus, Category, DeathCause, MovementReason, Sex } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';

import {
  ACTIVE_ANIMAL_CONDITION,
  CATEGORY_CONDITION,
  getFilterParameters,
  type HerdFilters,
  LOCATION_CONDITION,
} from './filterSql';

export const HERD_EVENT_TABLES = [
  'animals',
  'placements',
  'movements',
  'lots',
  'paddocks',
  'breeds',
];

export interface HeadCountChange {
  date: CalendarDate;
  reason: MovementReason;
  /** Negative when more animals left than arrived. */
  headCount: number;
}

/** The animals of one movement that share an origin and a destination. */
export interface MovementLeg {
  movementId: string;
  date: CalendarDate;
  reason: MovementReason;
  headCount: number;
  fromLotId: string | null;
  fromPaddockId: string | null;
  lotId: string | null;
  paddockId: string | null;
}

export interface AnimalEvent {
  animalId: string;
  date: CalendarDate;
  lotId: string | null;
  paddockId: string | null;
  deathCause: DeathCause | null;
  tag: string;
  sex: Sex;
  category: Category;
  status: AnimalStatus;
  breedId: string | null;
  damTag: string | null;
  lastWeightKg: number | null;
}

const PERIOD_PLACEMENT_CONDITION = `farmId = :farmId AND startDate BETWEEN :startDate AND :endDate
  AND ${CATEGORY_CONDITION}`;

// Every placement but the changes of paddock alone, read from an index a fifth of the table's size.
// `change` adds the animal to the lot that it enters and takes it from the one that it left.
const HERD_CHANGES = `(
  SELECT *,
    (status = 'active' AND (:lotId IS NULL OR lotId IS :lotId))
      - (position > 0 AND (:lotId IS NULL OR fromLotId IS :lotId)) AS change
  FROM placements INDEXED BY lotChangesByAnimal
  WHERE (lotId IS NOT fromLotId OR status <> 'active') OR position = 0
)`;

/** Counts the herd on the day before the period. An animal with no movement has always been there. */
export async function countOpeningHerd(scope: FarmScope, filters: HerdFilters): Promise<number> {
  const { headCount } = await scope.database.getOne<{ headCount: number }>(
    `SELECT TOTAL(change) + (
       SELECT COUNT(*) FROM animals
       WHERE ${ACTIVE_ANIMAL_CONDITION} AND lotId IS NULL AND entryDate IS NULL
     ) AS headCount
     FROM ${HERD_CHANGES}
     WHERE startDate < :startDate AND farmId = :farmId AND ${CATEGORY_CONDITION}`,
    getFilterParameters(scope, filters),
  );
  return headCount;
}

// In the herd or lot when the period starts, or entering it during the period.
const SELECT_EXPOSED_IN_HERD = `
  SELECT animalId
  FROM ${HERD_CHANGES}
  WHERE startDate <= :endDate AND farmId = :farmId AND ${CATEGORY_CONDITION}
  GROUP BY animalId
  HAVING SUM(IIF(startDate < :startDate, change, change > 0)) > 0`;

const SELECT_EXPOSED_IN_PADDOCK = `
  SELECT DISTINCT animalId
  FROM placements INDEXED BY placementsByPaddock
  WHERE paddockId = :paddockId AND status = 'active' AND farmId = :farmId
    AND startDate <= :endDate AND (endDate IS NULL OR endDate >= :startDate)
    AND ${LOCATION_CONDITION} AND ${CATEGORY_CONDITION}`;

/** Counts the animals that were present at any time in the period. */
export async function countExposedAnimals(scope: FarmScope, filters: HerdFilters): Promise<number> {
  const { headCount } = await scope.database.getOne<{ headCount: number }>(
    `SELECT COUNT(*) AS headCount
     FROM (${filters.paddockId ? SELECT_EXPOSED_IN_PADDOCK : SELECT_EXPOSED_IN_HERD})`,
    getFilterParameters(scope, filters),
  );
  return headCount;
}

export function listHeadCountChanges(
  scope: FarmScope,
  filters: HerdFilters,
): Promise<HeadCountChange[]> {
  return scope.database.getAll(
    `SELECT startDate AS date, reason, SUM(change) AS headCount
     FROM ${HERD_CHANGES}
     WHERE change <> 0 AND ${PERIOD_PLACEMENT_CONDITION}
     GROUP BY date, reason`,
    getFilterParameters(scope, filters),
  );
}

/** Returns the latest first. A lot or paddock matches as the origin or as the destination. */
export function listMovementLegs(scope: FarmScope, filters: HerdFilters): Promise<MovementLeg[]> {
  return scope.database.getAll(
    `SELECT movementId, startDate AS date, reason, COUNT(*) AS headCount,
       fromLotId, fromPaddockId, lotId, paddockId
     FROM placements
     WHERE ${PERIOD_PLACEMENT_CONDITION} AND reason <> 'registration'
       AND (:lotId IS NULL OR :lotId IN (lotId, fromLotId))
       AND (:paddockId IS NULL OR :paddockId IN (paddockId, fromPaddockId))
     GROUP BY date, movementId, reason, fromLotId, fromPaddockId
     ORDER BY date DESC, movementId DESC`,
    getFilterParameters(scope, filters),
  );
}

/** Returns the latest first, each with the lot and paddock where it happened. */
export function listAnimalEvents(
  scope: FarmScope,
  filters: HerdFilters,
  reason: 'birth' | 'death',
): Promise<AnimalEvent[]> {
  return scope.database.getAll(
    `SELECT animalId, startDate AS date, events.lotId, events.paddockId, movements.deathCause,
       animals.tag, animals.sex, animals.category, animals.status, animals.breedId,
       animals.lastWeightKg, dams.tag AS damTag
     FROM (
       SELECT * FROM placements
       WHERE ${LOCATION_CONDITION} AND (animalId, position) IN (
         SELECT animalId, position FROM ${HERD_CHANGES}
         WHERE reason = :reason AND ${PERIOD_PLACEMENT_CONDITION}
       )
     ) AS events
     CROSS JOIN animals ON animals.id = animalId
     CROSS JOIN movements ON movements.id = movementId
     LEFT JOIN animals AS dams
       ON dams.id = (SELECT survivorId FROM animals AS linked WHERE linked.id = animals.damId)
     ORDER BY startDate DESC, animals.tagSortKey`,
    { ...getFilterParameters(scope, filters), reason },
  );
}
