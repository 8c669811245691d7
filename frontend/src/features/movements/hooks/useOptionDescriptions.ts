import { formatLotPaddocks } from '@/features/lots/formatLotPaddocks';
import { useGetLotOverviewQuery } from '@/features/lots/store/lotsApi';
import { formatPaddockState } from '@/features/paddocks/occupancy';
import type { PaddockSummary } from '@/features/paddocks/repositories/paddockRepository';
import { useListPaddockSummariesQuery } from '@/features/paddocks/store/paddocksApi';
import { joinDetails, t } from '@/i18n';
import { useActiveFarmId, useToday } from '@/store';

function formatOccupancy({ headCount, capacityHead }: PaddockSummary): string | false {
  if (capacityHead === null) {
    return headCount > 0 && t('herd.animalCount', { count: headCount });
  }
  return t(headCount > 0 ? 'movements.capacity.used' : 'movements.capacity.unused', {
    headCount,
    capacityHead,
  });
}

/** Returns, by paddock id, its days of rest or occupation and its capacity. */
export function usePaddockDescriptions(): ReadonlyMap<string, string> {
  const today = useToday();
  const { currentData: paddocks = [] } = useListPaddockSummariesQuery({
    farmId: useActiveFarmId(),
  });
  return new Map(
    paddocks.map((paddock) => [
      paddock.id,
      joinDetails(formatPaddockState(paddock, today), formatOccupancy(paddock)),
    ]),
  );
}

/** Returns, by lot id, its head count and its paddocks. */
export function useLotDescriptions(): ReadonlyMap<string, string> {
  const { currentData: overview } = useGetLotOverviewQuery({ farmId: useActiveFarmId() });
  return new Map(
    overview?.lots.map((lot) => [
      lot.id,
      joinDetails(t('herd.animalCount', { count: lot.headCount }), formatLotPaddocks(lot)),
    ]),
  );
}
