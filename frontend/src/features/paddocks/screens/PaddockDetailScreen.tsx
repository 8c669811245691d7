import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Notice,
  RecordFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components/ui';
import { formatPaddockName } from '@/features/herd/labels';
import { formatHectares, joinDetails } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarmId, useCanEdit, useCanRecordFieldWork, useSyncNow } from '@/store';

import { GrazingHistory } from '../components/GrazingHistory';
import { HerdMetrics } from '../components/HerdFigures';
import { OccupancyCard } from '../components/OccupancyCard';
import { PaddockHeaderActions } from '../components/PaddockHeaderActions';
import { PaddockLots } from '../components/PaddockLots';
import { PolygonCard } from '../components/PolygonCard';
import { StockingMetrics } from '../components/StockingMetrics';
import { useGetPaddockDetailQuery } from '../store/paddocksApi';

export function PaddockDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { paddockId } = useRouteParams('PaddockDetail');
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const canEdit = useCanEdit('herd');
  const canMove = useCanRecordFieldWork();
  const sections = useContributions('paddockDetailSections');
  const query = useGetPaddockDetailQuery({ farmId: useActiveFarmId(), paddockId });
  const paddock = query.currentData;

  if (query.error || !paddock) {
    return <RecordFallbackScreen title={t('herd.labels.paddock')} query={query} />;
  }
  const isDeleted = paddock.deletedAt !== null;
  const isOccupied = paddock.headCount > 0;
  const area = paddock.areaHa === null ? t('paddocks.noArea') : formatHectares(paddock.areaHa);

  return (
    <Screen>
      <ScreenHeader
        title={formatPaddockName(paddock.name)}
        subtitle={joinDetails(t('herd.labels.paddock'), area)}
        actions={canEdit && !isDeleted && <PaddockHeaderActions paddock={paddock} />}
      />
      <ScrollBody onRefresh={syncNow}>
        {isDeleted && <Notice tone="warning" message={t('paddocks.detail.deletedNotice')} />}
        <OccupancyCard paddock={paddock} />
        {isOccupied && (
          <>
            <StockingMetrics paddocks={[paddock]} />
            <HerdMetrics totals={paddock} />
            <PaddockLots paddock={paddock} />
          </>
        )}
        <PolygonCard paddock={paddock} canEdit={canEdit && !isDeleted} />
        <GrazingHistory periods={paddock.grazingPeriods} />
        {sections.map((Section, index) => (
          <Section key={index} paddockId={paddockId} />
        ))}
      </ScrollBody>
      {canMove && (isOccupied || !isDeleted) && (
        <ActionBar direction="row">
          {!isDeleted && (
            <Button
              variant={isOccupied ? 'outline' : 'primary'}
              icon={isOccupied ? undefined : 'enter-outline'}
              label={t('paddocks.detail.moveIn')}
              onPress={() => navigation.navigate('MovementForm', { toPaddockId: paddockId })}
              className="flex-1"
            />
          )}
          {isOccupied && (
            <Button
              label={t('paddocks.detail.moveOut')}
              onPress={() => navigation.navigate('MovementForm', { paddockId })}
              className="flex-1"
            />
          )}
        </ActionBar>
      )}
    </Screen>
  );
}
