import { type FlowTotals, getCropYearPeriod, getMonthPeriod } from '@aboio/domain/finance';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  CardList,
  Chip,
  Divider,
  EmptyView,
  FloatingAction,
  ListSkeleton,
  Notice,
  QueryErrorView,
  RowGroup,
} from '@/components/ui';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit, useSyncNow, useToday } from '@/store';

import { useGetCostCentreSummaryQuery } from '../../store/costCentresApi';
import { AmountLine } from '../AmountLine';
import { PeriodStepper } from '../PeriodStepper';
import { CostCentreRow } from './CostCentreRow';

function ResultCard({ incomeCents, expenseCents }: FlowTotals): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <AmountLine variant="flow" label={t('finance.labels.income')} amountCents={incomeCents} />
      <AmountLine variant="flow" label={t('finance.labels.expense')} amountCents={-expenseCents} />
      <Divider />
      <AmountLine
        variant="total"
        label={t('finance.labels.result')}
        amountCents={incomeCents - expenseCents}
      />
    </Card>
  );
}

export function CostCentresSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('finance');
  const syncNow = useSyncNow();
  const [date, setDate] = useState(useToday());
  const [isCropYear, setIsCropYear] = useState(false);
  const period = isCropYear ? getCropYearPeriod(date) : getMonthPeriod(date);
  const {
    data: summary,
    error,
    refetch,
  } = useGetCostCentreSummaryQuery({ farmId: useActiveFarmId(), period });

  if (error) {
    return <QueryErrorView error={error} onRetry={refetch} />;
  }
  if (!summary) {
    return <ListSkeleton />;
  }
  const { centres, unassigned, total } = summary;

  function renderRow(
    costCentreId: string | null,
    name: string,
    totals: FlowTotals,
    depth = 0,
  ): ReactNode {
    return (
      <CostCentreRow
        name={name}
        depth={depth}
        totals={totals}
        farmExpenseCents={total.expenseCents}
        onPress={() => navigation.navigate('CostCentreLedger', { costCentreId, period })}
      />
    );
  }

  return (
    <>
      <CardList
        items={centres}
        getKey={(centre) => centre.id}
        renderItem={(centre) => {
          const isArchived = centre.isArchived || centre.deletedAt !== null;
          const name = joinDetails(centre.name, isArchived && t('finance.labels.archived'));
          return renderRow(centre.id, name, centre, centre.depth);
        }}
        header={
          <>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <PeriodStepper
                date={date}
                unit={isCropYear ? 'cropYear' : 'month'}
                onChange={setDate}
              />
              <Chip
                role="checkbox"
                label={t('finance.period.units.cropYear')}
                icon={isCropYear ? 'checkmark' : undefined}
                isSelected={isCropYear}
                onPress={() => setIsCropYear(!isCropYear)}
              />
            </View>
            <ResultCard {...total} />
          </>
        }
        footer={
          <>
            {unassigned.incomeCents + unassigned.expenseCents > 0 && (
              <RowGroup>
                {renderRow(null, t('finance.costCentres.unassigned'), unassigned)}
              </RowGroup>
            )}
            <Notice message={t('finance.costCentres.note')} />
          </>
        }
        empty={
          <EmptyView
            icon="git-branch-outline"
            title={t('finance.costCentres.emptyTitle')}
            message={t('finance.costCentres.emptyMessage')}
          />
        }
        onRefresh={syncNow}
        hasFloatingAction
      />
      {canEdit && (
        <FloatingAction
          label={t('finance.costCentres.new')}
          onPress={() => navigation.navigate('CostCentreForm', {})}
        />
      )}
    </>
  );
}
