import type { CalendarDate } from '@aboio/domain/calendar';
import type { AnimalStatus, Category, Sex } from '@aboio/domain/herd';
import { createNaturalSortKey, normalizeText } from '@aboio/domain/text';
import { calculateGainPerDay } from '@aboio/domain/weight';

import type { FarmScope } from '@/database/context';
import { createOffsetPage, type Page } from '@/database/paging';
import type { SqlParameters } from '@/platform/database';

import { type AnimalSort, UNASSIGNED } from '../animalQuery';
import { type AnimalSummary, SELECT_ANIMAL_SUMMARIES } from './animalRepository';
import { IS_OF_BREEDING_AGE_SQL } from './breedingAgeSql';

/** An absent or null field does not filter. An id field also takes `UNASSIGNED`. */
export interface AnimalFilter {
  searchText?: string;
  /** Defaults to `active`. */
  status?: Exclude<AnimalStatus, 'deleted'> | 'any' | null;
  lotId?: string | null;
  paddockId?: string | null;
  breedId?: string | null;
  category?: Category | null;
  sex?: Sex | null;
  birthDate?: typeof UNASSIGNED;
  /** Matches any of these. Null stands for no origin. */
  origins?: (string | null)[];
  /** Leaves out the animals that are still calves on this date. */
  breedingAgeDate?: CalendarDate;
  /** This and the following bounds are inclusive. An animal without the value matches none. */
  minWeightKg?: number | null;
  maxWeightKg?: number | null;
  minBirthDate?: CalendarDate | null;
  maxBirthDate?: CalendarDate | null;
}

const SORT_EXPRESSIONS: Record<AnimalSort, string | null> = {
  tag: null,
  heaviest: 'lastWeightKg DESC',
  lightest: 'lastWeightKg NULLS LAST',
  highestGain: 'lastGainKg / lastGainDayCount DESC',
  lowestGain: 'lastGainKg / lastGainDayCount NULLS LAST',
  oldest: 'birthDate NULLS LAST',
  youngest: 'birthDate DESC',
};

export interface AnimalListArgs {
  filter: AnimalFilter;
  sort?: AnimalSort;
}

export interface AnimalTotals {
  headCount: number;
  /** Of the animals that have a weight. */
  meanWeightKg: number | null;
  /** The total gain of each animal's last interval, divided by the total animal-days. */
  gainKgPerDay: number | null;
}

const PAGE_SIZE = 50;
/** Fewer digits occur somewhere in nearly every EID. */
const MIN_EID_SEARCH_LENGTH = 4;
const EQUALITY_COLUMNS = ['lotId', 'paddockId', 'breedId', 'category', 'sex', 'birthDate'] as const;
const BOUND_CONDITIONS = [
  ['minWeightKg', 'lastWeightKg >= :minWeightKg'],
  ['maxWeightKg', 'lastWeightKg <= :maxWeightKg'],
  ['minBirthDate', 'birthDate >= :minBirthDate'],
  ['maxBirthDate', 'birthDate <= :maxBirthDate'],
] as const;

// `searchText` is `tag|name|eid`, without the parts that the animal lacks.
const MATCHES_ANY_PART = 'instr(searchText, :searchKey) > 0';
const MATCHES_TAG_OR_NAME = `instr(searchText, :searchKey)
  BETWEEN 1 AND length(searchText) - ifnull(length(eid), 0)`;

/** The tag as typed, then the same tag with other leading zeros, then tags that start with it. */
const SEARCH_RANK = `CASE
  WHEN tagSortKey = :sortKey THEN instr(searchText, :searchKey) <> 1
  WHEN instr(searchText, :searchKey) = 1 THEN 2
  ELSE 3
END`;

/** Removes the space that an EID is printed with. */
function createSearchKey({ searchText = '' }: AnimalFilter): string {
  return normalizeText(searchText).replace(/^(\d{3}) (\d{6,12})$/, '$1$2');
}

function buildCondition(
  farmId: string,
  filter: AnimalFilter,
): { condition: string; parameters: SqlParameters } {
  const searchKey = createSearchKey(filter);
  const status = filter.status ?? 'active';
  const sortKey = createNaturalSortKey(searchKey);
  const parameters: SqlParameters = { farmId, status, searchKey, sortKey };
  const conditions = [
    'farmId = :farmId',
    status === 'any' ? "status IN ('active', 'sold', 'dead')" : 'status = :status',
  ];
  for (const column of EQUALITY_COLUMNS) {
    const value = filter[column];
    if (value) {
      conditions.push(`${column} IS :${column}`);
      parameters[column] = value === UNASSIGNED ? null : value;
    }
  }
  for (const [field, condition] of BOUND_CONDITIONS) {
    const bound = filter[field] ?? null;
    if (bound !== null) {
      conditions.push(condition);
      parameters[field] = bound;
    }
  }
  if (filter.origins) {
    conditions.push("ifnull(origin, '') IN (SELECT ifnull(value, '') FROM json_each(:origins))");
    parameters.origins = JSON.stringify(filter.origins);
  }
  if (filter.breedingAgeDate) {
    conditions.push(IS_OF_BREEDING_AGE_SQL);
    parameters.date = filter.breedingAgeDate;
  }
  if (searchKey !== '') {
    const matchesText =
      searchKey.length < MIN_EID_SEARCH_LENGTH ? MATCHES_TAG_OR_NAME : MATCHES_ANY_PART;
    conditions.push(`(${matchesText} OR +tagSortKey = :sortKey)`);
  }
  return { condition: conditions.join(' AND '), parameters };
}

function buildOrder({ filter, sort = 'tag' }: AnimalListArgs): string {
  const searchRank = createSearchKey(filter) === '' ? null : SEARCH_RANK;
  return [searchRank, SORT_EXPRESSIONS[sort], 'tagSortKey', 'animals.rowid']
    .filter((expression) => expression !== null)
    .join(', ');
}

/** `cursor` is the number of rows on the earlier pages. */
export async function listAnimals(
  { database, farmId }: FarmScope,
  args: AnimalListArgs,
  cursor: number | null = null,
): Promise<Page<AnimalSummary>> {
  const { condition, parameters } = buildCondition(farmId, args.filter);
  const order = buildOrder(args);
  const offset = cursor ?? 0;
  // The subquery sorts row ids only, so the joins run for one page.
  const items = await database.getAll<AnimalSummary>(
    `${SELECT_ANIMAL_SUMMARIES}
     WHERE animals.rowid IN (
       SELECT rowid FROM animals WHERE ${condition} ORDER BY ${order} LIMIT :limit OFFSET :offset
     )
     ORDER BY ${order}`,
    { ...parameters, limit: PAGE_SIZE, offset },
  );
  return createOffsetPage(items, PAGE_SIZE, offset);
}

/** Returns the animal with `eid`, or null when no such animal matches `filter`. */
export async function findScannedAnimal(
  scope: FarmScope,
  { eid, filter }: { eid: string; filter: AnimalFilter },
): Promise<AnimalSummary | null> {
  const { items } = await listAnimals(scope, { filter: { ...filter, searchText: eid } });
  return items.find((animal) => animal.eid === eid) ?? null;
}

export async function listMatchingAnimalIds(
  { database, farmId }: FarmScope,
  { filter }: { filter: AnimalFilter },
): Promise<string[]> {
  const { condition, parameters } = buildCondition(farmId, filter);
  const rows = await database.getAll<{ id: string }>(
    `SELECT id FROM animals WHERE ${condition} ORDER BY tagSortKey`,
    parameters,
  );
  return rows.map((row) => row.id);
}

export async function getAnimalTotals(
  { database, farmId }: FarmScope,
  { filter }: { filter: AnimalFilter },
): Promise<AnimalTotals> {
  const { condition, parameters } = buildCondition(farmId, filter);
  const { headCount, meanWeightKg, gainKg, dayCount } = await database.getOne<{
    headCount: number;
    meanWeightKg: number | null;
    gainKg: number | null;
    dayCount: number | null;
  }>(
    `SELECT COUNT(*) AS headCount, AVG(lastWeightKg) AS meanWeightKg,
       SUM(lastGainKg) AS gainKg, SUM(lastGainDayCount) AS dayCount
     FROM animals
     WHERE ${condition}`,
    parameters,
  );
  return { headCount, meanWeightKg, gainKgPerDay: calculateGainPerDay(gainKg, dayCount) };
}

/** Returns the animals in tag order. The id of a merged duplicate gives its survivor. */
export function listAnimalsByIds(
  { database, farmId }: FarmScope,
  { animalIds }: { animalIds: readonly string[] },
): Promise<AnimalSummary[]> {
  return database.getAll<AnimalSummary>(
    `${SELECT_ANIMAL_SUMMARIES}
     WHERE animals.id IN (
         SELECT survivorId FROM animals WHERE id IN (SELECT value FROM json_each(:animalIds))
       )
       AND +animals.farmId = :farmId AND status <> 'deleted'
     ORDER BY tagSortKey`,
    { farmId, animalIds: JSON.stringify(animalIds) },
  );
}
