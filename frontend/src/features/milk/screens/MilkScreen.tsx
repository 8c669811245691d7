import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  HeaderMetric,
  ListSkeleton,
  MetricRow,
  QueryErrorView,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatNumber, formatTime } from '@/i18n';
import { useRouteParams } from '@/navigation/routes';
import { useActiveFarm, useToday } from '@/store';

import { MilkingList, type MilkingSelection } from '../components/MilkingList';
import { useGetMilkDayQuery } from '../store/milkApi';

const AFTERNOON_START_TIME = '12:00';

export function MilkScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: farmId, timeZone } = useActiveFarm();
  const today = useToday();
  const time = formatTime(useNow().toISOString(), timeZone);
  const { animalId, date = today } = useRouteParams('Milk');
  const [selection, setSelection] = useState<MilkingSelection>({
    date,
    shift: time < AFTERNOON_START_TIME ? 'morning' : 'afternoon',
    cowId: animalId ?? null,
  });
  const {
    currentData: day,
    error,
    refetch,
  } = useGetMilkDayQuery({ farmId, date: selection.date, animalId });
  const unit = t('milk.units.litres');

  function renderBody(): ReactNode {
    if (error) return <QueryErrorView error={error} onRetry={refetch} />;
    if (!day) return <ListSkeleton />;
    return (
      <MilkingList
        day={day}
        selection={selection}
        onSelect={(change) => setSelection((current) => ({ ...current, ...change }))}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('milk.title')}>
        <MetricRow>
          <HeaderMetric
            label={t('milk.labels.tank')}
            value={formatNumber(day?.tankLitres)}
            unit={unit}
          />
          <HeaderMetric
            label={t('milk.labels.measured')}
            value={formatNumber(day?.measuredLitres)}
            unit={unit}
          />
          <HeaderMetric
            label={t('milk.labels.meanPerCow')}
            value={formatNumber(day?.meanLitresPerCow)}
            unit={unit}
          />
        </MetricRow>
      </ScreenHeader>
      {renderBody()}
    </Screen>
  );
}
