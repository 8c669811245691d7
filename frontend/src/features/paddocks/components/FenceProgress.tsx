import { isSelfIntersecting, measurePolygon, type Vertex } from '@aboio/domain/geography';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconTile,
  MetricRow,
  MetricTile,
  Notice,
  ScrollBody,
  StateView,
} from '@/components/ui';
import { formatCount, formatNumber } from '@/i18n';
import type { LocationFix } from '@/platform/locationProvider';

import { FenceMap } from './FenceMap';

export const MIN_VERTEX_COUNT = 3;

interface FenceProgressProps {
  vertices: Vertex[];
  fix: LocationFix | null;
}

export function FenceProgress({ vertices, fix }: FenceProgressProps): ReactNode {
  const { t } = useTranslation();
  if (vertices.length === 0) {
    return (
      <ScrollBody>
        <StateView
          picture={<IconTile icon="walk-outline" size={72} />}
          title={t('paddocks.fence.introTitle')}
          message={t('paddocks.fence.introMessage')}
        />
      </ScrollBody>
    );
  }

  const measures = vertices.length >= MIN_VERTEX_COUNT ? measurePolygon(vertices) : null;
  return (
    <ScrollBody>
      <MetricRow>
        <MetricTile label={t('paddocks.fence.corners')} value={formatCount(vertices.length)} />
        <MetricTile
          label={t('herd.labels.area')}
          value={formatNumber(measures?.areaHa, 2)}
          unit={t('common.units.hectare')}
        />
        <MetricTile
          label={t('paddocks.fence.perimeter')}
          value={formatCount(measures?.perimeterM)}
          unit={t('paddocks.fence.meters')}
        />
      </MetricRow>
      {isSelfIntersecting(vertices) && (
        <Notice tone="warning" message={t('paddocks.errors.polygon_self_intersecting')} />
      )}
      <Card className="min-h-48 flex-1">
        <FenceMap vertices={vertices} position={fix} />
      </Card>
    </ScrollBody>
  );
}
