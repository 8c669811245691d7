import { getOccupancyLevel } from '@aboio/domain/stocking';

import type { FarmScope } from '@/database/context';
import { t } from '@/i18n';

import type { MovementWarning } from '../contributions';
import { countNewAnimals, type MovementDraft } from '../movementDraft';
import { getProjectedOccupancy, type ProjectedOccupancy } from '../repositories/draftRepository';

export function formatProjectedOccupancy(occupancy: ProjectedOccupancy): string {
  const { name, headCount, capacityHead } = occupancy;
  const animals = t('herd.animalCount', { count: headCount });
  return capacityHead === null
    ? t('movements.capacity.unlimited', { name, animals })
    : t('movements.capacity.limited', { name, animals, capacityHead });
}

export async function findCapacityWarning(
  scope: FarmScope,
  draft: MovementDraft,
): Promise<MovementWarning | null> {
  const { toPaddockId, animalIds } = draft;
  if (toPaddockId === null) {
    return null;
  }
  const newHeadCount = countNewAnimals(draft);
  const occupancy = await getProjectedOccupancy(scope, { toPaddockId, animalIds, newHeadCount });
  if (getOccupancyLevel(occupancy) !== 'overCapacity') {
    return null;
  }
  return { title: t('movements.capacity.exceeded'), message: formatProjectedOccupancy(occupancy) };
}
