import { compact } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import type { TimelineEntry } from '@/features/herd/contributions';
import { formatLotName, formatPaddockName } from '@/features/herd/labels';
import { joinDetails, t } from '@/i18n';

import { formatRoute, REASON_STYLES } from '../labels';
import { listAnimalPlacements, type NamedPlacement } from '../repositories/placementRepository';

/** Returns the rows that an animal's movements add to its timeline. */
export async function listMovementEntries(
  scope: FarmScope,
  { animalId }: { animalId: string },
): Promise<TimelineEntry[]> {
  const placements = await listAnimalPlacements(scope, animalId);
  return placements.filter(hasEffect).map((placement) => ({
    id: placement.movementId,
    date: placement.startDate,
    recordedAt: placement.recordedAt,
    link: { name: 'MovementDetail', params: { movementId: placement.movementId } },
    ...REASON_STYLES[placement.reason],
    ...describePlacement(placement),
  }));
}

/** The second registration of a merged animal is derived as a transfer that may change nothing. */
function hasEffect(placement: NamedPlacement): boolean {
  const { reason, lotName, fromLotName, paddockName, fromPaddockName } = placement;
  return reason !== 'transfer' || lotName !== fromLotName || paddockName !== fromPaddockName;
}

function describePlacement(placement: NamedPlacement): Pick<TimelineEntry, 'title' | 'detail'> {
  const { reason, deathCause } = placement;
  const lotName = formatLotName(placement.lotName);
  const fromLotName = formatLotName(placement.fromLotName);
  const paddockName = formatPaddockName(placement.paddockName);
  const fromPaddockName = formatPaddockName(placement.fromPaddockName);
  const reasonLabel = t(`herd.movementReasons.${reason}`);
  if (reason !== 'transfer') {
    return {
      title: joinDetails(reasonLabel, deathCause && t(`herd.deathCauses.${deathCause}`)),
      detail: joinDetails(lotName, paddockName),
    };
  }
  const [title = reasonLabel, detail] = compact([
    lotName !== fromLotName && formatRoute(fromLotName, lotName),
    paddockName !== fromPaddockName && formatRoute(fromPaddockName, paddockName),
  ]);
  return { title, detail };
}
