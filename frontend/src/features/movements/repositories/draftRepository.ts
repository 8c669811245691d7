import type { FarmScope } from '@/database/context';

import type { MovementDraft } from '../movementDraft';

export interface DraftSummary {
  headCount: number;
  weighedCount: number;
  /** The sum of the last weights of the `weighedCount` animals. */
  totalWeightKg: number;
}

export function summarizeMovementDraft(
  { database }: FarmScope,
  { animalIds }: Pick<MovementDraft, 'animalIds'>,
): Promise<DraftSummary> {
  return database.getOne<DraftSummary>(
    `SELECT COUNT(*) AS headCount, COUNT(lastWeightKg) AS weighedCount,
       TOTAL(lastWeightKg) AS totalWeightKg
     FROM animals
     WHERE id IN (SELECT value FROM json_each(:animalIds))`,
    { animalIds: JSON.stringify(animalIds) },
  );
}
