import { pick } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickChangedFields, QueryScreen, useToast } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion, useToday } from '@/store';

import { CashForm, type CashValues, convertToCashFields } from '../components/cash/CashForm';
import {
  createClassificationValues,
  readClassificationValues,
} from '../forms/classificationValues';
import { getOnlyAccountId } from '../forms/getOnlyAccountId';
import type { CashItem } from '../repositories/cashItemRepository';
import type { CashInput } from '../services/cashTransactions';
import { useListAccountBalancesQuery } from '../store/accountsApi';
import {
  useDeleteCashTransactionMutation,
  useGetCashItemQuery,
  useRecordCashTransactionMutation,
  useUpdateCashTransactionMutation,
} from '../store/cashApi';

export function NewCashTransactionScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { direction, link, accountId } = useRouteParams('NewCashTransaction');
  const farmId = useActiveFarmId();
  const today = useToday();
  const { showToast } = useToast();
  const accountsQuery = useListAccountBalancesQuery({ farmId });
  const [recordTransaction] = useRecordCashTransactionMutation();
  const [deleteTransaction] = useDeleteCashTransactionMutation();

  async function saveTransaction(fields: CashInput): Promise<void> {
    const transactionId = await recordTransaction({ farmId, ...fields }).unwrap();
    navigation.goBack();
    showToast({
      message: t('finance.cash.created'),
      onUndo: () => deleteTransaction({ farmId, transactionId }).unwrap(),
    });
  }

  return (
    <QueryScreen title={t(`finance.cash.directions.${direction}`)} query={accountsQuery}>
      {(accounts) => (
        <CashForm
          direction={direction}
          initialValues={{
            description: '',
            amountCents: undefined,
            date: today,
            accountId: accountId ?? getOnlyAccountId(accounts),
            classification: createClassificationValues(link),
          }}
          onSave={saveTransaction}
        />
      )}
    </QueryScreen>
  );
}

function EditCashForm({ item }: { item: CashItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const seenVersion = useSeenVersion();
  const [updateTransaction] = useUpdateCashTransactionMutation();
  const direction = item.amountCents > 0 ? 'income' : 'expense';
  const [initialValues] = useState<CashValues>({
    ...pick(item, ['description', 'date', 'accountId']),
    amountCents: Math.abs(item.amountCents),
    classification: readClassificationValues(item),
  });

  async function saveTransaction(allFields: CashInput): Promise<void> {
    const fields = pickChangedFields(allFields, convertToCashFields(initialValues, direction));
    await updateTransaction({ farmId, seenVersion, transactionId: item.id, fields }).unwrap();
    navigation.goBack();
    showToast({ message: t('finance.saved') });
  }

  return <CashForm direction={direction} initialValues={initialValues} onSave={saveTransaction} />;
}

export function EditCashTransactionScreen(): ReactNode {
  const { t } = useTranslation();
  const { transactionId } = useRouteParams('EditCashTransaction');
  const query = useGetCashItemQuery({ farmId: useActiveFarmId(), transactionId });
  return (
    <QueryScreen title={t('finance.labels.cashTransaction')} query={query}>
      {(item) => <EditCashForm item={item} />}
    </QueryScreen>
  );
}
