import { getOccupancyLevel } from '@aboio/domain/stocking';

import type { FarmScope } from '@/database/context';
import { formatPaddockName } from '@/features/herd/labels';
import { t } from '@/i18n';

import type { MovementWarning } from '../contributions';
import { countNewAnimals, type MovementDraft } from '../movementDraft';
import { getProjectedOccupancy, type ProjectedOccupancy } from '../repositories/draftRepository';

export function formatProjectedOccupancy(occupancy: ProjectedOccupancy): string {
  const { headCount, capacityHead } = occupancy;
  const name = formatPaddockName(occupancy.name);
  const animals = t('herd.animalCount', { count: headCount });
  return capacityHead === null
    ? t('movements.capacity.unlimited', { name, animals })
    : t('movements.capacity.limited', { name, animals, capacityHead });
}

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
