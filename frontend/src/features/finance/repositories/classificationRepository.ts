import { compareNaturally } from '@aboio/domain/text';

import type { FarmScope } from '@/database/context';

/** Concurrent edits can leave `linkType` and `linkId` at odds, so readers go by these instead. */
export interface ClassificationLabels {
  costCentreName: string | null;
  lotName: string | null;
  animalTag: string | null;
  activity: string | null;
}

/** Returns the SQL columns of `ClassificationLabels`, but for `activity`, for rows of `source`. */
export function buildLabelColumns(source: string): string {
  return `
    (SELECT name FROM costCentres WHERE id = ${source}.costCentreId) AS costCentreName,
    (SELECT name FROM lots WHERE id = ${source}.linkId) AS lotName,
    (
      SELECT survivor.tag
      FROM animals JOIN animals AS survivor ON survivor.id = animals.survivorId
      WHERE animals.id = ${source}.linkId
    ) AS animalTag`;
}

export async function listActivities({ database, farmId }: FarmScope): Promise<string[]> {
  const rows = await database.getAll<{ activity: string }>(
    `SELECT activity FROM entries WHERE farmId = :farmId AND activity IS NOT NULL
     UNION
     SELECT activity FROM cashTransactions WHERE farmId = :farmId AND activity IS NOT NULL`,
    { farmId },
  );
  return rows.map(({ activity }) => activity).sort(compareNaturally);
}
