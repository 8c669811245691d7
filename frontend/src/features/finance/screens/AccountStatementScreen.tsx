import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction, HeaderMetric, MetricRow, Screen, ScreenHeader } from '@/components/ui';
import { formatCents } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit } from '@/store';

import { Statement } from '../components/cash/Statement';
import { useListAccountBalancesQuery } from '../store/accountsApi';

export function AccountStatementScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { accountId } = useRouteParams('AccountStatement');
  const canEdit = useCanEdit('finance');
  const { currentData: accounts } = useListAccountBalancesQuery({ farmId: useActiveFarmId() });
  const account = accounts?.find(({ id }) => id === accountId);

  return (
    <Screen>
      <ScreenHeader
        title={account?.name ?? t('finance.labels.account')}
        subtitle={t('finance.statement.title')}
        actions={
          canEdit &&
          account?.deletedAt === null && (
            <HeaderAction
              icon="create-outline"
              label={t('finance.accounts.edit')}
              onPress={() => navigation.navigate('FinancialAccountForm', { accountId })}
            />
          )
        }
      >
        <MetricRow>
          <HeaderMetric
            variant="display"
            label={t('finance.statement.currentBalance')}
            value={formatCents(account?.balanceCents)}
          />
        </MetricRow>
      </ScreenHeader>
      <Statement accountId={accountId} />
    </Screen>
  );
}
