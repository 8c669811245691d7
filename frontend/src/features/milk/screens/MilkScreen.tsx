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
import { useGetMilkDayQuery, useListMilkingCowsQuery } from '../store/milkApi';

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
  const dayQuery = useGetMilkDayQuery({ farmId, date: selection.date });
  const cowsQuery = useListMilkingCowsQuery(
    { farmId, date: selection.date, animalId },
    { refetchOnMountOrArgChange: true },
  );
  const day = dayQuery.currentData;
  const unit = t('milk.units.litres');

  function renderBody(): ReactNode {
    const failedQuery = [dayQuery, cowsQuery].find(({ error }) => error);
    if (failedQuery) {
      return (
        <QueryErrorView
          error={failedQuery.error}
          onRetry={() => Promise.all([dayQuery.refetch(), cowsQuery.refetch()])}
        />
      );
    }
    if (!day || !cowsQuery.currentData) return <ListSkeleton />;
    return (
      <MilkingList
        cows={cowsQuery.currentData}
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
            label={t(`milk.shiftMeans.${selection.shift}`)}
            value={formatNumber(day?.shifts[selection.shift].meanLitres)}
            unit={unit}
          />
        </MetricRow>
      </ScreenHeader>
      {renderBody()}
    </Screen>
  );
}
