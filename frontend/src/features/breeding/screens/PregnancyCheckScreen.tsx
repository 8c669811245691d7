import { calculateRatio } from '@aboio/domain/reports';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  HeaderMetric,
  MetricRow,
  Screen,
  ScreenHeader,
  useConfirm,
} from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatCount, formatPercent } from '@/i18n';
import { useRouteParams } from '@/navigation/routes';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useActiveFarmId, useToday } from '@/store';

import { CheckRow } from '../components/CheckRow';
import { DateChip } from '../components/DateChip';
import { EmptyFemaleList } from '../components/EmptyFemaleList';
import { CLEARED_SEARCH, FemaleListControls } from '../components/FemaleListControls';
import { PregnancyDaysSheet } from '../components/PregnancyDaysSheet';
import type { CheckCandidate, CheckProgress } from '../services/pregnancyChecks';
import {
  useGetCheckProgressQuery,
  useListCheckCandidatesInfiniteQuery,
  useSetCheckResultMutation,
} from '../store/breedingApi';

function ProgressFigures({ progress }: { progress: CheckProgress | undefined }): ReactNode {
  const { t } = useTranslation();

  return (
    <MetricRow>
      <HeaderMetric
        label={t('breeding.check.checked')}
        value={formatCount(progress?.checkedCount)}
        unit={progress && t('breeding.check.outOf', { total: progress.femaleCount })}
      />
      <HeaderMetric
        label={t('breeding.statusGroups.pregnant')}
        value={formatCount(progress?.pregnantCount)}
      />
      <HeaderMetric
        label={t('breeding.check.rate')}
        value={formatPercent(
          progress && calculateRatio(progress.pregnantCount * 100, progress.checkedCount),
        )}
      />
    </MetricRow>
  );
}

export function PregnancyCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePlatformServices();
  const confirm = useConfirm();
  const farmId = useActiveFarmId();
  const [search, setSearch] = useState({ ...CLEARED_SEARCH, ...useRouteParams('PregnancyCheck') });
  const [date, setDate] = useState(useToday());
  const [sheetFemale, setSheetFemale] = useState<CheckCandidate | null>(null);
  const { searchText, lotId } = useDeferredValue(search);
  const query = useListCheckCandidatesInfiniteQuery({ farmId, date, lotId, searchText });
  const { items: females, pagingProps } = usePagedItems(
    query,
    query.error ? undefined : query.currentData,
  );
  const { currentData: progress } = useGetCheckProgressQuery(
    { farmId, date, lotId },
    { skip: query.isError },
  );
  const [setCheckResult] = useSetCheckResultMutation();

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
    pregnancyDays: number | null = null,
  ): Promise<void> {
    if (isPregnant !== null || (await confirmRemoval(tag))) {
      await setCheckResult({ farmId, animalId, date, isPregnant, pregnancyDays }).unwrap();
      haptics.vibrate('selection');
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('breeding.kinds.pregnancyCheck')}
        subtitle={t('breeding.check.autoSave')}
      >
        <ProgressFigures progress={progress} />
      </ScreenHeader>
      <CardList
        items={females ?? []}
        getKey={({ id }) => id}
        renderItem={(female) => (
          <CheckRow
            female={female}
            onChange={(isPregnant) => saveResult(female, isPregnant)}
            onPressDays={() => setSheetFemale(female)}
          />
        )}
        header={
          query.data && (
            <FemaleListControls search={search} onChange={setSearch}>
              <DateChip date={date} onChange={setDate} />
            </FemaleListControls>
          )
        }
        empty={
          <EmptyFemaleList
            query={query}
            hasFilter={Boolean(searchText || lotId)}
            onClearFilter={() => setSearch(CLEARED_SEARCH)}
          />
        }
        {...pagingProps}
      />
      {sheetFemale && (
        <PregnancyDaysSheet
          female={sheetFemale}
          onSelect={(dayCount) => saveResult(sheetFemale, true, dayCount)}
          onClose={() => setSheetFemale(null)}
        />
      )}
    </Screen>
  );
}
