import type { CalendarDate } from '@aboio/domain/calendar';
import type { Category, Sex } from '@aboio/domain/herd';
import { MIN_RELIABLE_INTERVAL_DAYS } from '@aboio/domain/reports';

import type { FarmScope } from '@/database/context';

import { ACTIVE_ANIMAL_CONDITION, getFilterParameters, type HerdFilters } from './filterSql';
import { buildPeriodWeightsSql } from './periodWeightsSql';

export const GAIN_TABLES = ['animals', 'dailyWeights', 'placements', 'lots', 'breeds'];

export interface Gain {
  gainKg: number;
  /** The animal-days of the intervals. */
  dayCount: number;
}

export interface GroupGain extends Gain {
  headCount: number;
}

interface ListedAnimal {
  animalId: string;
  tag: string;
  sex: Sex;
  category: Category;
  lotId: string | null;
}

interface WeightAndGain extends Gain {
  weightKg: number;
  date: CalendarDate;
}

type LatestGain = ListedAnimal & { [Key in keyof WeightAndGain]: WeightAndGain[Key] | null };

interface MeanWeight {
  lotId: string | null;
  bucketKey: string;
  meanWeightKg: number;
  headCount: number;
}

const GROUP_GAIN_COLUMNS = `TOTAL(gainKg) AS gainKg, TOTAL(dayCount) AS dayCount,
  COUNT(DISTINCT animalId) AS headCount`;

export function getTotalGain(scope: FarmScope, filters: HerdFilters): Promise<GroupGain> {
  return scope.database.getOne(
    `SELECT ${GROUP_GAIN_COLUMNS}
     FROM ${buildPeriodWeightsSql(filters, { needsLot: false })}
     WHERE dayCount > 0`,
    getFilterParameters(scope, filters),
  );
}

export function listLotGains(
  scope: FarmScope,
  filters: HerdFilters,
): Promise<(GroupGain & { lotId: string | null })[]> {
  return scope.database.getAll(
    `SELECT lotId, ${GROUP_GAIN_COLUMNS}
     FROM ${buildPeriodWeightsSql(filters, { needsLot: true })}
     WHERE dayCount > 0
     GROUP BY lotId`,
    getFilterParameters(scope, filters),
  );
}

export function listBreedOriginGains(
  scope: FarmScope,
  filters: HerdFilters,
): Promise<(GroupGain & { breedId: string | null; origin: string | null })[]> {
  return scope.database.getAll(
    `SELECT breedId, origin, SUM(gainKg) AS gainKg, SUM(dayCount) AS dayCount, COUNT(*) AS headCount
     FROM (
       SELECT breedId, origin, SUM(gainKg) AS gainKg, SUM(dayCount) AS dayCount
       FROM ${buildPeriodWeightsSql(filters, { needsLot: false })}
       WHERE dayCount > 0
       GROUP BY animalId
     )
     GROUP BY breedId, origin`,
    getFilterParameters(scope, filters),
  );
}

/** Sums each animal's reliable intervals, and returns the fastest gain first. */
export function listAnimalGains(
  scope: FarmScope,
  filters: HerdFilters,
): Promise<(ListedAnimal & WeightAndGain)[]> {
  // With a single MAX, SQLite takes the ungrouped columns from the row that holds the maximum.
  return scope.database.getAll(
    `SELECT animalId, tag, sex, category, lotId, weightKg, MAX(date) AS date,
       SUM(gainKg) AS gainKg, SUM(dayCount) AS dayCount
     FROM ${buildPeriodWeightsSql(filters, { needsLot: true })}
     WHERE dayCount >= ${MIN_RELIABLE_INTERVAL_DAYS}
     GROUP BY animalId
     ORDER BY SUM(gainKg) / SUM(dayCount) DESC, length(tag), tag`,
    getFilterParameters(scope, filters),
  );
}

/**
 * Averages each animal's last weight among the dates whose first `keyLength` characters match.
 * Leaves out birth weights, which would be a lot's whole mean in a month when it was not weighed.
 */
export function listMeanWeights(
  scope: FarmScope,
  filters: HerdFilters,
  keyLength: number,
): Promise<MeanWeight[]> {
  return scope.database.getAll(
    `SELECT lotId, bucketKey, AVG(weightKg) AS meanWeightKg, COUNT(*) AS headCount
     FROM (
       SELECT substr(date, 1, :keyLength) AS bucketKey, MAX(date), weightKg, lotId
       FROM ${buildPeriodWeightsSql(filters, { needsLot: true })}
       WHERE dayCount > 0 OR date IS NOT birthDate
       GROUP BY animalId, bucketKey
     )
     GROUP BY lotId, bucketKey
     ORDER BY bucketKey DESC`,
    { ...getFilterParameters(scope, filters), keyLength },
  );
}

/** Returns each active animal with its last weight and its latest reliable interval. */
export function listLatestGains(scope: FarmScope, filters: HerdFilters): Promise<LatestGain[]> {
  return scope.database.getAll(
    `SELECT id AS animalId, tag, sex, category, lotId, lastWeightKg AS weightKg,
       lastWeighedAt AS date, gainKg, dayCount
     FROM animals
     LEFT JOIN dailyWeights ON animalId = id AND dailyWeights.date = (
       SELECT date FROM dailyWeights
       WHERE animalId = animals.id AND dayCount >= ${MIN_RELIABLE_INTERVAL_DAYS}
       ORDER BY date DESC LIMIT 1
     )
     WHERE ${ACTIVE_ANIMAL_CONDITION}
     ORDER BY tagSortKey`,
    getFilterParameters(scope, filters),
  );
}
