import { calculateRatio } from '@aboio/domain/reports';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  ChipRow,
  FilterChip,
  HeaderMetric,
  ListSkeleton,
  MetricRow,
  NoResultsView,
  RecordFallbackScreen,
  Screen,
  ScreenHeader,
  useConfirm,
} from '@/components/ui';
import { AnimalSearchField } from '@/features/herd/components/AnimalSearchField';
import { useNameOptions } from '@/features/herd/hooks/useNameOptions';
import { formatCount, formatPercent } from '@/i18n';
import { useRouteParams } from '@/navigation/routes';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useActiveFarmId, useToday } from '@/store';

import { CheckRow } from '../components/CheckRow';
import { DateChip } from '../components/DateChip';
import { useFemaleSearch } from '../hooks/useFemaleSearch';
import type { CheckCandidate } from '../services/pregnancyChecks';
import { useListCheckCandidatesQuery, useSetCheckResultMutation } from '../store/breedingApi';

const PREGNANCY_DAY_COUNTS = [30, 45, 60, 90, 120, 150, 180, 210, 240];

function CheckProgress({ females }: { females: CheckCandidate[] }): ReactNode {
  const { t } = useTranslation();
  const checkedCount = females.filter(({ isPregnant }) => isPregnant !== null).length;
  const pregnantCount = females.filter(({ isPregnant }) => isPregnant).length;
  return (
    <MetricRow>
      <HeaderMetric
        label={t('breeding.check.checked')}
        value={formatCount(checkedCount)}
        unit={t('breeding.check.outOf', { total: females.length })}
      />
      <HeaderMetric
        label={t('breeding.statusGroups.pregnant')}
        value={formatCount(pregnantCount)}
      />
      <HeaderMetric
        label={t('breeding.check.rate')}
        value={formatPercent(calculateRatio(pregnantCount * 100, checkedCount))}
      />
    </MetricRow>
  );
}

export function PregnancyCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePlatformServices();
  const confirm = useConfirm();
  const farmId = useActiveFarmId();
  const [lotId, setLotId] = useState(useRouteParams('PregnancyCheck').lotId);
  const [date, setDate] = useState(useToday());
  const [pregnancyDays, setPregnancyDays] = useState<number | null>(null);
  const lotOptions = useNameOptions('lots', lotId);
  const query = useListCheckCandidatesQuery({ farmId, date, lotId });
  const females = query.currentData;
  const { matches, searchProps } = useFemaleSearch(females ?? []);
  const [setCheckResult] = useSetCheckResultMutation();
  const title = t('breeding.kinds.pregnancyCheck');

  function confirmRemoval(tag: string): Promise<boolean> {
    return confirm({
      title: t('breeding.check.removeTitle', { tag }),
      message: t('breeding.detail.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
  }

  async function saveResult(
    { id: animalId, tag }: CheckCandidate,
    isPregnant: boolean | null,
  ): Promise<void> {
    if (isPregnant !== null || (await confirmRemoval(tag))) {
      await setCheckResult({ farmId, animalId, date, isPregnant, pregnancyDays }).unwrap();
      haptics.vibrate('selection');
    }
  }

  if (query.error) {
    return <RecordFallbackScreen title={title} query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={t('breeding.check.autoSave')}>
        <CheckProgress females={females ?? []} />
      </ScreenHeader>
      <CardList
        items={matches}
        getKey={({ id }) => id}
        renderItem={(female) => (
          <CheckRow female={female} onChange={(isPregnant) => saveResult(female, isPregnant)} />
        )}
        header={
          <>
            <AnimalSearchField {...searchProps} />
            <ChipRow>
              <FilterChip
                label={t('herd.labels.lot')}
                options={lotOptions}
                value={lotId}
                onChange={setLotId}
              />
              <DateChip date={date} onChange={setDate} />
              <FilterChip
                label={t('breeding.check.pregnancyAge')}
                allLabel={t('breeding.check.fromService')}
                options={PREGNANCY_DAY_COUNTS.map((dayCount) => ({
                  value: dayCount,
                  label: t('breeding.pregnancyAge', { dayCount }),
                }))}
                value={pregnancyDays}
                onChange={setPregnancyDays}
              />
            </ChipRow>
          </>
        }
        empty={
          females ? (
            <NoResultsView message={t('breeding.list.noResults')} />
          ) : (
            <ListSkeleton isPadded={false} />
          )
        }
      />
    </Screen>
  );
}
