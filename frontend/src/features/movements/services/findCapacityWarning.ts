import { getOccupancyLevel } from '@aboio/domain/stocking';

import type { FarmScope } from '@/database/context';
import { formatProjectedOccupancy } from '@/features/herd/labels';
import { getProjectedOccupancy } from '@/features/herd/repositories/arrivalRepository';
import { t } from '@/i18n';

import type { MovementWarning } from '../contributions';
import { countNewAnimals, type MovementDraft } from '../movementDraft';

export async function findCapacityWarning(
  scope: FarmScope,
  draft: MovementDraft,
): Promise<MovementWarning | null> {
  const { reason, date, toPaddockId, animalIds } = draft;
  // A calf is born wherever its dam is, so a birth leaves the user nothing to confirm.
  if (toPaddockId === null || reason === 'birth') {
    return null;
  }
  const newHeadCount = countNewAnimals(draft);
  const occupancy = await getProjectedOccupancy(scope, {
    date,
    toPaddockId,
    animalIds,
    newHeadCount,
  });
  if (getOccupancyLevel(occupancy) !== 'overCapacity') {
    return null;
  }
  return { title: t('movements.capacity.exceeded'), message: formatProjectedOccupancy(occupancy) };
}
