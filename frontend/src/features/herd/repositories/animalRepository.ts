import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import {
  type Animal,
  type AnimalStatus,
  animalTable,
  type Category,
  createTagKey,
  type Sex,
} from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import { findRow } from '@/database/rowReader';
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

/** Every stored field of an animal, with its summary. */
export type AnimalRecord = Animal & AnimalSummary;

/** The tables that an `AnimalSummary` is read from. */
export const ANIMAL_SUMMARY_TABLES = ['animals', 'breeds', 'lots', 'paddocks'];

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
export async function findAnimal(
  scope: FarmScope,
  animalId: string,
): Promise<AnimalSummary | null> {
  const [animal] = await listAnimalsWhere(
    scope,
    'animals.id = (SELECT survivorId FROM animals WHERE id = :animalId)',
    { animalId },
  );
  return animal ?? null;
}

export async function getAnimal(scope: FarmScope, animalId: string): Promise<AnimalSummary> {
  const animal = await findAnimal(scope, animalId);
  if (!animal) {
    throw new RuleError('row_not_found', { tableName: 'animals', rowId: animalId });
  }
  return animal;
}

export async function findAnimalRecord(
  scope: FarmScope,
  { animalId }: { animalId: string },
): Promise<AnimalRecord | null> {
  const summary = await findAnimal(scope, animalId);
  const row = summary && (await findRow(scope, animalTable, summary.id));
  return summary && row && { ...row, ...summary };
}

/** Sold and dead animals count. */
export async function hasAnimals({ database, farmId }: FarmScope): Promise<boolean> {
  const row = await database.getFirst(
    "SELECT 1 FROM animals WHERE farmId = :farmId AND status <> 'deleted' LIMIT 1",
    { farmId },
  );
  return row !== null;
}

export async function hasWeighingBefore(
  { database }: FarmScope,
  animalId: string,
  date: CalendarDate,
): Promise<boolean> {
  const row = await database.getFirst(
    'SELECT 1 FROM dailyWeights WHERE animalId = :animalId AND date < :date LIMIT 1',
    { animalId, date },
  );
  return row !== null;
}

/** Returns more than one animal only for duplicates made offline. */
export function listAnimalsByTag(scope: FarmScope, tag: string): Promise<AnimalSummary[]> {
  return listAnimalsWhere(scope, 'tagKey = :tagKey', { tagKey: createTagKey(tag) });
}

export function listAnimalsByEid(scope: FarmScope, eid: string): Promise<AnimalSummary[]> {
  return listAnimalsWhere(scope, 'eid = :eid', { eid });
}

export async function findAnimalByTag(
  scope: FarmScope,
  tag: string,
): Promise<AnimalSummary | null> {
  const [animal] = await listAnimalsByTag(scope, tag);
  return animal ?? null;
}

export async function findAnimalByEid(
  scope: FarmScope,
  eid: string,
): Promise<AnimalSummary | null> {
  const [animal] = await listAnimalsByEid(scope, eid);
  return animal ?? null;
}

/** Sold and dead animals match too. The oldest active animal comes first. */
function listAnimalsWhere(
  { database, farmId }: FarmScope,
  condition: string,
  parameters: SqlParameters,
): Promise<AnimalSummary[]> {
  // The unary plus stops the planner from choosing an index on farmId, which matches most rows.
  return database.getAll<AnimalSummary>(
    `${SELECT_ANIMAL_SUMMARIES}
     WHERE ${condition} AND +animals.farmId = :farmId AND status <> 'deleted'
     ORDER BY status <> 'active', animals.id`,
    { ...parameters, farmId },
  );
}
