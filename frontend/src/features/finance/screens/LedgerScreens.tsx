import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  HeaderAction,
  HeaderMetric,
  MetricRow,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { formatCents } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit } from '@/store';

import { AddRecordAction } from '../components/AddRecordAction';
import { LedgerList } from '../components/linked/LedgerList';
import { formatPeriod } from '../labels';
import { useGetCostCentreSummaryQuery } from '../store/costCentresApi';

export function LinkedLedgerScreen(): ReactNode {
  const { t } = useTranslation();
  const { link, name } = useRouteParams('LinkedLedger');
  const canEdit = useCanEdit('finance');
  return (
    <Screen>
      <ScreenHeader title={t('finance.sections.entries')} subtitle={name} />
      <LedgerList target={link} />
      {canEdit && (
        <ActionBar>
          <AddRecordAction link={link} />
        </ActionBar>
      )}
    </Screen>
  );
}

export function CostCentreLedgerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const target = useRouteParams('CostCentreLedger');
  const canEdit = useCanEdit('finance');
  const { costCentreId, period } = target;
  const { currentData: summary } = useGetCostCentreSummaryQuery({
    farmId: useActiveFarmId(),
    period,
  });
  const centre = summary?.centres.find(({ id }) => id === costCentreId);
  const totals = costCentreId ? centre : summary?.unassigned;

  return (
    <Screen>
      <ScreenHeader
        title={
          centre?.name ??
          t(costCentreId ? 'finance.labels.costCentre' : 'finance.costCentres.unassigned')
        }
        subtitle={formatPeriod(period)}
        actions={
          canEdit &&
          centre?.deletedAt === null && (
            <HeaderAction
              icon="create-outline"
              label={t('finance.costCentres.edit')}
              onPress={() => navigation.navigate('CostCentreForm', { costCentreId: centre.id })}
            />
          )
        }
      >
        <MetricRow>
          <HeaderMetric
            label={t('finance.labels.expense')}
            value={formatCents(totals?.expenseCents)}
          />
          <HeaderMetric
            label={t('finance.labels.income')}
            value={formatCents(totals?.incomeCents)}
          />
        </MetricRow>
      </ScreenHeader>
      <LedgerList target={target} />
    </Screen>
  );
}
