import { getOccupancyLevel } from '@aboio/domain/stocking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import { formatProjectedOccupancy } from '../../labels';
import type { Arrival } from '../../repositories/arrivalRepository';
import { useGetProjectedOccupancyQuery } from '../../store/placementApi';

export function OccupancyNotice(arrival: Arrival): ReactNode {
  const { t } = useTranslation();
  const { data: occupancy } = useGetProjectedOccupancyQuery({
    farmId: useActiveFarmId(),
    ...arrival,
  });
  if (!occupancy) {
    return null;
  }
  const message = formatProjectedOccupancy(occupancy);
  return getOccupancyLevel(occupancy) === 'overCapacity' ? (
    <Notice tone="warning" title={t('movements.capacity.exceeded')} message={message} />
  ) : (
    <Notice tone="success" icon="fence" message={message} />
  );
}
