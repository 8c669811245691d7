import type { CalendarDate } from '@aboio/domain/calendar';
import { derivePlacements, type MovementEvent, type Placement } from '@aboio/domain/herd';
import { keyBy, uniq } from 'es-toolkit';

import type { FarmScope } from '../context';

/** Animals that were always moved together share one history, which is derived once. */
export interface PlacementHistory {
  animalIds: string[];
  isDeleted: boolean;
  placements: Placement[];
}

interface HistoryRow {
  /** Separated by commas, as is `movementIds`. */
  animalIds: string;
  isDeleted: number;
  firstWeighedAt: CalendarDate | null;
  movementIds: string | null;
}

const SELECT_HISTORIES = `
  WITH history AS MATERIALIZED (
    SELECT id, deletedAt IS NOT NULL OR survivorId <> id AS isDeleted, firstWeighedAt,
      (
        SELECT group_concat(movementId)
        FROM animals AS member
        CROSS JOIN movementAnimals ON movementAnimals.animalId = member.id
        WHERE member.survivorId = animals.id
      ) AS movementIds
    FROM animals
    WHERE id IN (SELECT value FROM json_each(:animalIds))
  )
  SELECT group_concat(id) AS animalIds, isDeleted, firstWeighedAt, movementIds
  FROM history
  GROUP BY isDeleted, firstWeighedAt, movementIds`;

export async function derivePlacementHistories(
  { database }: FarmScope,
  animalIds: string[],
): Promise<PlacementHistory[]> {
  const rows = await database.getAll<HistoryRow>(SELECT_HISTORIES, {
    animalIds: JSON.stringify(animalIds),
  });
  const groups = rows.map((row) => ({
    ...row,
    movementIds: uniq(row.movementIds?.split(',') ?? []),
  }));

  const movements = await database.getAll<MovementEvent>(
    `SELECT id, reason, date, recordedAt, toLotId, toPaddockId
     FROM movements
     WHERE id IN (SELECT value FROM json_each(:movementIds)) AND deletedAt IS NULL`,
    { movementIds: JSON.stringify(uniq(groups.flatMap((group) => group.movementIds))) },
  );
  const movementsById = keyBy(movements, (movement) => movement.id);

  return groups.map((group) => {
    const isDeleted = group.isDeleted === 1;
    const groupMovements = group.movementIds.flatMap((id) => movementsById[id] ?? []);
    return {
      animalIds: group.animalIds.split(','),
      isDeleted,
      placements: isDeleted ? [] : derivePlacements(groupMovements, group.firstWeighedAt),
    };
  });
}
