import type { CalendarDate } from '@aboio/domain/calendar';
import type { Category, Sex } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';

import { ACTIVE_ANIMAL_CONDITION, getFilterParameters, type HerdFilters } from './filterSql';

export interface ActiveAnimal {
  animalId: string;
  tag: string;
  name: string | null;
  eid: string | null;
  sex: Sex;
  category: Category;
  breedId: string | null;
  birthDate: CalendarDate | null;
  lotId: string | null;
  paddockId: string | null;
  lastWeightKg: number | null;
  lastWeighedAt: CalendarDate | null;
}

interface GroupTotals {
  headCount: number;
  meanWeightKg: number | null;
}

/** Returns the animals in the natural order of their tags. */
export function listActiveAnimals(scope: FarmScope, filters: HerdFilters): Promise<ActiveAnimal[]> {
  return scope.database.getAll(
    `SELECT id AS animalId, tag, name, eid, sex, category, breedId, birthDate, lotId, paddockId,
       lastWeightKg, lastWeighedAt
     FROM animals
     WHERE ${ACTIVE_ANIMAL_CONDITION}
     ORDER BY tagSortKey`,
    getFilterParameters(scope, filters),
  );
}

/** Returns one group for each combination of `columns`, ordered by them. */
export function listActiveAnimalGroups<Column extends Exclude<keyof ActiveAnimal, 'animalId'>>(
  scope: FarmScope,
  filters: HerdFilters,
  columns: readonly Column[],
): Promise<(Pick<ActiveAnimal, Column> & GroupTotals)[]> {
  return scope.database.getAll(
    `SELECT ${columns.join()}, COUNT(*) AS headCount, AVG(lastWeightKg) AS meanWeightKg
     FROM animals
     WHERE ${ACTIVE_ANIMAL_CONDITION}
     GROUP BY ${columns.join()}
     ORDER BY ${columns.join()}`,
    getFilterParameters(scope, filters),
  );
}
