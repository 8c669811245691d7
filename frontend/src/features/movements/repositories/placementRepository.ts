import type { Instant } from '@aboio/domain/calendar';
import type { DeathCause, Placement } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';

export interface NamedPlacement extends Pick<Placement, 'movementId' | 'reason' | 'startDate'> {
  recordedAt: Instant;
  deathCause: DeathCause | null;
  lotName: string | null;
  paddockName: string | null;
  fromLotName: string | null;
  fromPaddockName: string | null;
}

export function listAnimalPlacements(
  { database }: FarmScope,
  animalId: string,
): Promise<NamedPlacement[]> {
  return database.getAll<NamedPlacement>(
    `SELECT movementId, placements.reason, startDate, recordedAt, deathCause,
       (SELECT name FROM lots WHERE id = lotId) AS lotName,
       (SELECT name FROM paddocks WHERE id = paddockId) AS paddockName,
       (SELECT name FROM lots WHERE id = fromLotId) AS fromLotName,
       (SELECT name FROM paddocks WHERE id = fromPaddockId) AS fromPaddockName
     FROM placements
     JOIN movements ON movements.id = movementId
     WHERE animalId = :animalId
     ORDER BY position`,
    { animalId },
  );
}
