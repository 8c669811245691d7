import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { type AnimalStatus, type Category, createTagKey, type Sex } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import type { SqlParameters } from '@/platform/database';

/** An animal with its derived state and the names that it refers to. */
export interface AnimalSummary {
  id: string;
  tag: string;
  eid: string | null;
  name: string | null;
  sex: Sex;
  category: Category;
  birthDate: CalendarDate | null;
  status: AnimalStatus;
  breedId: string | null;
  breedName: string | null;
  lotId: string | null;
  lotName: string | null;
  paddockId: string | null;
  paddockName: string | null;
  entryDate: CalendarDate | null;
  exitDate: CalendarDate | null;
  lastWeightKg: number | null;
  lastWeighedAt: CalendarDate | null;
  /** The last interval between daily weights. `calculateGainPerDay` turns it into the ADG. */
  lastGainKg: number | null;
  lastGainDayCount: number | null;
}

export const SELECT_ANIMAL_SUMMARIES = `
  SELECT animals.id, tag, eid, animals.name, sex, category, birthDate, status,
    breedId, breeds.name AS breedName, lotId, lots.name AS lotName,
    paddockId, paddocks.name AS paddockName, entryDate, exitDate,
    lastWeightKg, lastWeighedAt, lastGainKg, lastGainDayCount
  FROM animals
  LEFT JOIN breeds ON breeds.id = animals.breedId
  LEFT JOIN lots ON lots.id = animals.lotId
  LEFT JOIN paddocks ON paddocks.id = animals.paddockId`;

/** The id of a merged duplicate finds the animal that it was merged into. */
export function findAnimal(scope: FarmScope, animalId: string): Promise<AnimalSummary | null> {
  return findFirstAnimal(
    scope,
    'animals.id = (SELECT survivorId FROM animals WHERE id = :animalId)',
    { animalId },
  );
}

export async function getAnimal(scope: FarmScope, animalId: string): Promise<AnimalSummary> {
  const animal = await findAnimal(scope, animalId);
  if (!animal) {
    throw new RuleError('row_not_found', { tableName: 'animals', rowId: animalId });
  }
  return animal;
}

export function findAnimalByTag(scope: FarmScope, tag: string): Promise<AnimalSummary | null> {
  return findFirstAnimal(scope, 'tagKey = :tagKey', { tagKey: createTagKey(tag) });
}

export function findAnimalByEid(scope: FarmScope, eid: string): Promise<AnimalSummary | null> {
  return findFirstAnimal(scope, 'eid = :eid', { eid });
}

/** Sold and dead animals match too. Of duplicates made offline, the oldest active one is chosen. */
function findFirstAnimal(
  { database, farmId }: FarmScope,
  condition: string,
  parameters: SqlParameters,
): Promise<AnimalSummary | null> {
  // The unary plus stops the planner from choosing an index on farmId, which matches most rows.
  return database.getFirst<AnimalSummary>(
    `${SELECT_ANIMAL_SUMMARIES}
     WHERE ${condition} AND +animals.farmId = :farmId AND status <> 'deleted'
     ORDER BY status <> 'active', animals.id
     LIMIT 1`,
    { ...parameters, farmId },
  );
}
