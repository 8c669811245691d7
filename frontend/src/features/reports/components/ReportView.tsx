import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  DetailSkeleton,
  EmptyView,
  NoResultsView,
  QueryErrorView,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useActiveFarmId, useToday } from '@/store';

import {
  CLEARED_FILTERS,
  createDefaultSelection,
  type FilterSelection,
  formatReportDates,
  hasClearableFilter,
  type ReportDefinition,
  resolveFilters,
} from '../model';
import { useGetReportQuery } from '../store/reportsApi';
import { ExportBar } from './ExportBar';
import { ReportFilterBar } from './filters/ReportFilterBar';
import { MethodAction } from './MethodAction';
import { ReportList } from './ReportList';
import { ReportSummary } from './ReportSummary';

interface ReportViewProps {
  definition: ReportDefinition;
  initialSelection?: Partial<FilterSelection>;
}

export function ReportView({ definition, initialSelection }: ReportViewProps): ReactNode {
  const { t } = useTranslation();
  const { id: reportId, texts, filterNames, tableNames } = definition;
  const today = useToday();
  const [selection, setSelection] = useState({
    ...createDefaultSelection(definition),
    ...initialSelection,
  });
  const [isUntouched, setIsUntouched] = useState(true);
  const filters = resolveFilters(definition, selection, today);
  const { currentData, error, refetch } = useGetReportQuery({
    farmId: useActiveFarmId(),
    reportId,
    filters,
    tableNames,
  });
  const report = error ? undefined : currentData;
  const rowCount = report?.table.rows.length ?? 0;

  function changeSelection(change: Partial<FilterSelection>): void {
    setSelection({ ...selection, ...change });
    setIsUntouched(false);
  }

  // A farm with no animal of the default category gets the report for all of its animals.
  if (
    isUntouched &&
    report &&
    rowCount === 0 &&
    selection.category === definition.defaultCategory
  ) {
    changeSelection({ category: null });
  }

  function renderFallback(): ReactElement {
    if (error) {
      return (
        <View className="pt-8">
          <QueryErrorView error={error} onRetry={refetch} />
        </View>
      );
    }
    if (!report) {
      return <DetailSkeleton isPadded={false} />;
    }
    if (hasClearableFilter(selection)) {
      return (
        <NoResultsView
          title={t('reports.noResultsTitle')}
          message={t('reports.noResultsMessage')}
          onClear={() => changeSelection(CLEARED_FILTERS)}
        />
      );
    }
    const defaultTitle = t(
      filterNames.includes('period') ? 'reports.emptyPeriodTitle' : 'reports.emptyTitle',
    );
    return (
      <View className="pt-6">
        <EmptyView
          icon={definition.icon}
          title={texts.emptyTitle ?? defaultTitle}
          message={texts.empty}
        />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={texts.title}
        subtitle={formatReportDates(definition, filters, today)}
        actions={<MethodAction texts={texts} />}
      />
      <ReportList
        table={report?.table}
        fallback={renderFallback()}
        header={
          <>
            <ReportFilterBar
              definition={definition}
              selection={selection}
              period={filters.period}
              onChange={changeSelection}
            />
            {report && rowCount > 0 && <ReportSummary report={report} />}
          </>
        }
      />
      {rowCount > 0 && <ExportBar reportId={reportId} filters={filters} rowCount={rowCount} />}
    </Screen>
  );
}
