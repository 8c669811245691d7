import { type TransferInput, transferSchema } from '@aboio/domain/finance';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  FormScreen,
  MoneyField,
  Notice,
  pickChangedFields,
  QueryScreen,
  TextField,
  useToast,
} from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion, useToday } from '@/store';

import { AccountField } from '../components/fields/AccountField';
import type { Transfer } from '../repositories/cashItemRepository';
import {
  useDeleteAccountTransferMutation,
  useGetAccountTransferQuery,
  useRecordAccountTransferMutation,
  useUpdateAccountTransferMutation,
} from '../store/cashApi';

function TransferForm({ transfer }: { transfer?: Transfer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const today = useToday();
  const { showToast } = useToast();
  const [recordTransfer] = useRecordAccountTransferMutation();
  const seenVersion = useSeenVersion();
  const [updateTransfer] = useUpdateAccountTransferMutation();
  const [deleteTransfer] = useDeleteAccountTransferMutation();
  const [initialValues] = useState<Partial<TransferInput>>(
    transfer?.fields ?? {
      fromAccountId: undefined,
      toAccountId: undefined,
      amountCents: undefined,
      date: today,
      description: t('finance.labels.transfer'),
    },
  );
  const form = useForm<TransferInput>({
    resolver: zodResolver(transferSchema),
    defaultValues: initialValues,
  });
  const { control } = form;

  async function saveTransfer(values: TransferInput): Promise<void> {
    if (transfer) {
      const fields = pickChangedFields(values, initialValues);
      await updateTransfer({
        farmId,
        seenVersion,
        transferId: transfer.transferId,
        fields,
      }).unwrap();
      showToast({ message: t('finance.saved') });
    } else {
      const transferId = await recordTransfer({ farmId, ...values }).unwrap();
      showToast({
        message: t('finance.cash.created'),
        onUndo: () => deleteTransfer({ farmId, transferId }).unwrap(),
      });
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('finance.labels.transfer')}
      submitLabel={t('common.actions.save')}
      onSubmit={saveTransfer}
      errorFields={{ date_in_future: 'date' }}
    >
      <AccountField control={control} name="fromAccountId" label={t('finance.cash.fromAccount')} />
      <AccountField control={control} name="toAccountId" label={t('finance.cash.toAccount')} />
      <MoneyField control={control} name="amountCents" label={t('finance.labels.amount')} />
      <DateField
        control={control}
        name="date"
        label={t('finance.labels.date')}
        maximumDate={today}
      />
      <TextField control={control} name="description" label={t('finance.labels.description')} />
      <Notice message={t('finance.cash.transferNote')} />
    </FormScreen>
  );
}

export function NewAccountTransferScreen(): ReactNode {
  return <TransferForm />;
}

export function EditAccountTransferScreen(): ReactNode {
  const { t } = useTranslation();
  const { transferId } = useRouteParams('EditAccountTransfer');
  const query = useGetAccountTransferQuery({ farmId: useActiveFarmId(), transferId });
  return (
    <QueryScreen title={t('finance.labels.transfer')} query={query}>
      {(transfer) => <TransferForm transfer={transfer} />}
    </QueryScreen>
  );
}
