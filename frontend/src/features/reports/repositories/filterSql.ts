import type { SqlParameters } from '@/platform/database';
import type { FarmScope } from '@/database/context';

import type { ReportFilters } from '../model';

export type HerdFilters = Pick<ReportFilters, 'period' | 'lotId' | 'paddockId' | 'category'>;

/** For a row with `lotId` and `paddockId`. */
export const LOCATION_CONDITION = `(:lotId IS NULL OR lotId = :lotId)
  AND (:paddockId IS NULL OR paddockId = :paddockId)`;

/** For a row with `animalId`. An animal has no history of categories, so this is its current one. */
export const CATEGORY_CONDITION = `(
  :category IS NULL
  OR +animalId IN (SELECT id FROM animals WHERE farmId = :farmId AND category = :category)
)`;

/** For a row of `animals`. */
export const ACTIVE_ANIMAL_CONDITION = `animals.farmId = :farmId AND status = 'active'
  AND ${LOCATION_CONDITION} AND (:category IS NULL OR category = :category)`;

/** Returns the parameters of the conditions above, with `:startDate` and `:endDate`. */
export function getFilterParameters(
  { farmId }: FarmScope,
  { period, lotId, paddockId, category }: HerdFilters,
): SqlParameters {
  return { farmId, ...period, lotId, paddockId, category };
}
