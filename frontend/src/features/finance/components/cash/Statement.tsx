import { getMonthPeriod } from '@aboio/domain/finance';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList, ListSkeleton, Notice, QueryErrorView } from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatDate } from '@/i18n';
import { useActiveFarmId, useSyncNow, useToday } from '@/store';

import {
  useGetStatementSummaryQuery,
  useListStatementLinesInfiniteQuery,
} from '../../store/cashApi';
import { AddRecordAction } from '../AddRecordAction';
import { PeriodStepper } from '../PeriodStepper';
import { StatementExportButton } from './StatementExportButton';
import { StatementRow } from './StatementRow';
import { StatementSummaryCard } from './StatementSummaryCard';

interface StatementProps {
  /** Null covers every account. */
  accountId: string | null;
  /** Shown beside the month. */
  accountFilter?: ReactNode;
}

export function Statement({ accountId, accountFilter }: StatementProps): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const [month, setMonth] = useState(useToday());
  const args = { farmId: useActiveFarmId(), accountId, period: getMonthPeriod(month) };
  const summaryQuery = useGetStatementSummaryQuery(args);
  const linesQuery = useListStatementLinesInfiniteQuery(args);
  const { items: lines, pagingProps } = usePagedItems(linesQuery, linesQuery.data);

  const error = summaryQuery.error ?? linesQuery.error;
  if (error) {
    return (
      <QueryErrorView
        error={error}
        onRetry={() => Promise.all([summaryQuery.refetch(), linesQuery.refetch()])}
      />
    );
  }
  if (!summaryQuery.data || !lines) {
    return <ListSkeleton />;
  }
  return (
    <>
      <CardList
        items={lines}
        getKey={(line) => line.id}
        getSection={(line) => ({ title: formatDate(line.date) })}
        renderItem={(line) => <StatementRow line={line} showsAccount={accountId === null} />}
        header={
          <>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <PeriodStepper date={month} onChange={setMonth} />
              {accountFilter}
            </View>
            <StatementSummaryCard summary={summaryQuery.data}>
              {lines.length > 0 && (
                <StatementExportButton accountId={accountId} period={args.period} />
              )}
            </StatementSummaryCard>
          </>
        }
        empty={
          <Notice
            icon="swap-vertical"
            title={t('finance.statement.emptyTitle')}
            message={t('finance.statement.emptyMessage')}
          />
        }
        onRefresh={syncNow}
        hasFloatingAction
        {...pagingProps}
      />
      <AddRecordAction accountId={accountId ?? undefined} />
    </>
  );
}
