import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  Notice,
  RecordFallbackScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components/ui';
import { formatLotName } from '@/features/herd/labels';
import { HerdMetrics } from '@/features/paddocks/components/HerdFigures';
import { joinDetails } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useContributions } from '@/registry/useContributions';
import {
  useActiveFarmId,
  useCanEdit,
  useCanRecordFieldWork,
  useCanView,
  useSyncNow,
} from '@/store';

import { LotActionBar } from '../components/LotActionBar';
import { LotHeaderActions } from '../components/LotHeaderActions';
import { LotPaddocks } from '../components/LotPaddocks';
import { LotWeightCard } from '../components/LotWeightCard';
import { useGetLotSummaryQuery } from '../store/lotsApi';

export function LotDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lotId } = useRouteParams('LotDetail');
  const syncNow = useSyncNow();
  const canViewHerd = useCanView('herd');
  const canEdit = useCanEdit('herd');
  const canMove = useCanRecordFieldWork();
  const sections = useContributions('lotDetailSections');
  const query = useGetLotSummaryQuery({ farmId: useActiveFarmId(), lotId });
  const lot = query.currentData;

  if (query.error || !lot) {
    return <RecordFallbackScreen title={t('herd.labels.lot')} query={query} />;
  }
  const isDeleted = lot.deletedAt !== null;
  const hasAnimals = lot.headCount > 0;

  return (
    <Screen>
      <ScreenHeader
        title={formatLotName(lot.name)}
        subtitle={joinDetails(
          t('herd.labels.lot'),
          lot.purpose !== 'outro' && t(`herd.lotPurposes.${lot.purpose}`),
        )}
        actions={canEdit && !isDeleted && <LotHeaderActions lot={lot} />}
      />
      <ScrollBody onRefresh={syncNow}>
        {isDeleted && <Notice tone="warning" message={t('lots.detail.deletedNotice')} />}
        {!isDeleted && !lot.active && <Notice message={t('lots.detail.inactiveNotice')} />}
        {lot.weighedCount > 0 && <LotWeightCard totalWeightKg={lot.totalWeightKg} />}
        <HerdMetrics totals={lot} />
        <RowGroup>
          {hasAnimals && canViewHerd && (
            <ListRow
              icon="cow"
              title={t('lots.detail.viewAnimals')}
              onPress={() =>
                navigation.navigate('AnimalList', { title: formatLotName(lot.name), lotId })
              }
            />
          )}
          <ListRow
            icon="swap-horizontal"
            title={t('movements.history.title')}
            onPress={() => navigation.navigate('MovementHistory', { lotId })}
          />
        </RowGroup>
        {hasAnimals && <LotPaddocks lot={lot} />}
        {sections.map((Section, index) => (
          <Section key={index} lotId={lotId} />
        ))}
      </ScrollBody>
      {canMove && <LotActionBar lot={lot} />}
    </Screen>
  );
}
