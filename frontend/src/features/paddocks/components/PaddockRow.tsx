import { calculateOccupancyPercent, calculateStockingRate } from '@aboio/domain/stocking';
import type { ReactNode } from 'react';

import { ListRow, StatusPill, Text } from '@/components/ui';
import { formatPaddockName } from '@/features/herd/labels';
import { formatHectares, formatNumber, formatPercent, joinDetails, t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/store';

import { formatPaddockState, getOccupancyTone } from '../occupancy';
import type { PaddockSummary } from '../repositories/paddockRepository';
import { HeadCount, WeightLine } from './HerdFigures';
import { PolygonThumbnail } from './PolygonThumbnail';

function formatStocking(paddock: PaddockSummary): string {
  if (paddock.areaHa === null) {
    return t('paddocks.noArea');
  }
  const { headPerHa, animalUnitsPerHa } = calculateStockingRate(paddock);
  return joinDetails(
    formatHectares(paddock.areaHa),
    Boolean(headPerHa) && t('paddocks.headPerHa', { value: formatNumber(headPerHa) }),
    Boolean(animalUnitsPerHa) &&
      t('paddocks.animalUnitsPerHa', { value: formatNumber(animalUnitsPerHa) }),
  );
}

interface PaddockRowProps {
  paddock: PaddockSummary;
  /** Leaves out the stocking and weight lines. */
  isCompact?: boolean;
}

export function PaddockRow({ paddock, isCompact }: PaddockRowProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const tone = getOccupancyTone(paddock);
  const percent = calculateOccupancyPercent(paddock);

  const figures = (
    <>
      <HeadCount headCount={paddock.headCount} />
      {percent !== null && <StatusPill label={formatPercent(percent, 0)} tone={tone} />}
    </>
  );
  return (
    <ListRow
      testID="paddock-row"
      leading={<PolygonThumbnail polygon={paddock.polygon} tone={tone} />}
      title={joinDetails(
        formatPaddockName(paddock.name),
        paddock.deletedAt && t('paddocks.deleted'),
      )}
      subtitle={formatPaddockState(paddock, today)}
      trailing={paddock.headCount > 0 ? figures : undefined}
      onPress={() => navigation.navigate('PaddockDetail', { paddockId: paddock.id })}
    >
      {!isCompact && (
        <>
          <Text variant="caption" color="muted" className="mt-0.5">
            {formatStocking(paddock)}
          </Text>
          <WeightLine totals={paddock} />
        </>
      )}
    </ListRow>
  );
}
