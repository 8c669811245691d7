import { useEffect, useMemo } from 'react';

import { useToast } from '@/components/ui';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarmId } from '@/store';

import type { MapPoint, MapPointSource } from '../contributions';
import { useListMapPointsQuery } from '../store/paddocksApi';

export interface SourcedMapPoint extends MapPoint {
  source: MapPointSource;
}

export function useMapPoints(): SourcedMapPoint[] {
  const { showError } = useToast();
  const sources = useContributions('mapPointSources');
  const { currentData: pointsBySource, error } = useListMapPointsQuery({
    farmId: useActiveFarmId(),
    tableNames: sources.flatMap((source) => source.tableNames),
  });

  useEffect(() => {
    if (error) {
      showError(error);
    }
  }, [error, showError]);

  return useMemo(
    () =>
      sources.flatMap((source, index) =>
        (pointsBySource?.[index] ?? []).map((point) => ({ ...point, source })),
      ),
    [sources, pointsBySource],
  );
}
