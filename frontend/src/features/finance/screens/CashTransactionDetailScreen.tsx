import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  DetailGroup,
  HeroMetric,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  ScrollBody,
  useConfirm,
  useToast,
} from '@/components/ui';
import { formatCents, formatDate, formatSigned } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit } from '@/store';

import { listAccountDetails } from '../components/cash/accountDetails';
import { listClassificationDetails } from '../components/classificationDetails';
import type { CashItem } from '../repositories/cashItemRepository';
import {
  useDeleteAccountTransferMutation,
  useDeleteCashTransactionMutation,
  useGetCashItemQuery,
} from '../store/cashApi';

function CashItemActions({ item }: { item: CashItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const [deleteTransaction] = useDeleteCashTransactionMutation();
  const [deleteTransfer] = useDeleteAccountTransferMutation();
  const { id: transactionId, transferId, amountCents } = item;

  function openForm(): void {
    if (transferId) {
      navigation.navigate('EditAccountTransfer', { transferId });
    } else {
      navigation.navigate('EditCashTransaction', { transactionId });
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('finance.cash.deleteTitle'),
      message: t(transferId ? 'finance.cash.deleteTransferMessage' : 'finance.cash.deleteMessage', {
        amount: formatCents(Math.abs(amountCents)),
      }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const deletion = transferId
      ? deleteTransfer({ farmId, transferId })
      : deleteTransaction({ farmId, transactionId });
    await deletion.unwrap();
    navigation.goBack();
    showToast({ message: t('finance.cash.deleted') });
  }

  return (
    <ActionBar direction="row">
      <Button
        variant="dangerOutline"
        icon="trash-outline"
        label={t('common.actions.delete')}
        className="flex-1"
        onPress={confirmDeletion}
      />
      <Button
        icon="create-outline"
        label={t('common.actions.edit')}
        className="flex-1"
        onPress={openForm}
      />
    </ActionBar>
  );
}

function CashItemDetail({ item }: { item: CashItem }): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCanEdit('finance');
  const isTransfer = item.transferId !== null;
  const direction = item.amountCents > 0 ? 'income' : 'expense';
  return (
    <Screen>
      <ScreenHeader
        title={item.description}
        subtitle={
          isTransfer ? t('finance.labels.transfer') : t(`finance.cash.directions.${direction}`)
        }
      />
      <ScrollBody>
        <HeroMetric
          label={t('finance.labels.amount')}
          value={
            isTransfer
              ? formatCents(Math.abs(item.amountCents))
              : formatSigned(item.amountCents, formatCents)
          }
        />
        <DetailGroup
          details={[
            [t('finance.labels.date'), formatDate(item.date)],
            ...listAccountDetails(item),
            ...listClassificationDetails(item),
          ]}
        />
        {isTransfer && <Notice message={t('finance.cash.transferNote')} />}
      </ScrollBody>
      {canEdit && <CashItemActions item={item} />}
    </Screen>
  );
}

export function CashTransactionDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { transactionId } = useRouteParams('CashTransactionDetail');
  const query = useGetCashItemQuery({ farmId: useActiveFarmId(), transactionId });
  return (
    <QueryScreen title={t('finance.labels.cashTransaction')} query={query}>
      {(item) => <CashItemDetail item={item} />}
    </QueryScreen>
  );
}
