import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyView,
  ListSkeleton,
  Notice,
  QueryErrorView,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { formatPeriod } from '@/features/finance/labels';
import { useRouteParams } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { ReportList } from '../components/ReportList';
import { useGetReportSourcesQuery } from '../store/reportsApi';

export function ReportSourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const filters = useRouteParams('ReportSources');
  const {
    currentData: table,
    error,
    refetch,
  } = useGetReportSourcesQuery({ farmId: useActiveFarmId(), ...filters });

  function renderFallback(): ReactElement {
    if (error) {
      return <QueryErrorView error={error} onRetry={refetch} />;
    }
    return table ? (
      <EmptyView icon="wallet-outline" title={t('reports.emptyPeriodTitle')} />
    ) : (
      <ListSkeleton isPadded={false} />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={
          filters.activities?.[0] ??
          t(`reports.finance.sources.${filters.isProjection ? 'projectionTitle' : 'title'}`)
        }
        subtitle={formatPeriod(filters.period)}
      />
      <ReportList
        table={error ? undefined : table}
        header={filters.lotId !== null && <Notice message={t('reports.finance.sources.notice')} />}
        fallback={renderFallback()}
      />
    </Screen>
  );
}
