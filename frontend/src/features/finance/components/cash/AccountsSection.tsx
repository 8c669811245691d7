import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyView,
  FloatingAction,
  ListRow,
  ListSkeleton,
  QueryErrorView,
  RowGroup,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarmId, useCanEdit, useSyncNow } from '@/store';

import { useListAccountBalancesQuery } from '../../store/accountsApi';
import { Amount } from '../Amount';

export function AccountsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('finance');
  const syncNow = useSyncNow();
  const shortcuts = useContributions('financeShortcuts');
  const {
    currentData: accounts,
    error,
    refetch,
  } = useListAccountBalancesQuery({ farmId: useActiveFarmId() });

  if (error) {
    return <QueryErrorView error={error} onRetry={refetch} />;
  }
  if (!accounts) {
    return <ListSkeleton rowCount={3} />;
  }
  return (
    <>
      <CardList
        items={accounts}
        getKey={(account) => account.id}
        getSection={({ isArchived }) => ({
          title: t(isArchived ? 'finance.accounts.archived' : 'finance.accounts.active'),
        })}
        renderItem={({ id, name, type, isArchived, balanceCents }) => (
          <ListRow
            icon={type === 'bank' ? 'business-outline' : 'cash-outline'}
            iconTone={isArchived ? 'neutral' : 'success'}
            title={name}
            subtitle={t(`finance.accounts.types.${type}`)}
            trailing={<Amount amountCents={balanceCents} />}
            onPress={() => navigation.navigate('AccountStatement', { accountId: id })}
          />
        )}
        empty={
          <EmptyView
            icon="wallet-outline"
            title={t('finance.accounts.emptyTitle')}
            message={t('finance.accounts.emptyMessage')}
          />
        }
        footer={
          <RowGroup>
            {shortcuts.map(({ label, description, icon, routeName }) => (
              <ListRow
                key={routeName}
                icon={icon}
                title={label}
                subtitle={description}
                onPress={() => navigation.dispatch(CommonActions.navigate(routeName))}
              />
            ))}
          </RowGroup>
        }
        onRefresh={syncNow}
        hasFloatingAction
      />
      {canEdit && (
        <FloatingAction
          label={t('finance.accounts.new')}
          onPress={() => navigation.navigate('FinancialAccountForm', {})}
        />
      )}
    </>
  );
}
