import {
  ACCOUNT_TYPES,
  type FinancialAccount,
  financialAccountTable,
  signedCentsSchema,
} from '@aboio/domain/finance';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  ChoiceField,
  FormScreen,
  MoneyField,
  pickChangedFields,
  QueryScreen,
  TextField,
  useToast,
} from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion } from '@/store';

import { RemovalButton } from '../components/RemovalButton';
import {
  useCreateFinancialAccountMutation,
  useLazyIsAccountInUseQuery,
  useListAccountBalancesQuery,
  useRemoveFinancialAccountMutation,
  useUpdateFinancialAccountMutation,
} from '../store/accountsApi';

const formSchema = financialAccountTable.fields
  .pick({ name: true, type: true })
  .extend({ openingBalanceCents: signedCentsSchema.nullish().transform((cents) => cents ?? 0) });

function AccountForm({ account }: { account?: FinancialAccount }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { newId } = useRouteParams('FinancialAccountForm');
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const [createAccount] = useCreateFinancialAccountMutation();
  const seenVersion = useSeenVersion();
  const [updateAccount] = useUpdateFinancialAccountMutation();
  const [removeAccount] = useRemoveFinancialAccountMutation();
  const [checkIsInUse] = useLazyIsAccountInUseQuery();
  const [initialValues] = useState({
    name: account?.name ?? '',
    type: account?.type ?? 'bank',
    openingBalanceCents: account?.openingBalanceCents,
  });
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: initialValues });
  const { control } = form;

  async function saveAccount(values: z.output<typeof formSchema>): Promise<void> {
    if (account) {
      const fields = pickChangedFields(values, initialValues);
      await updateAccount({ farmId, seenVersion, accountId: account.id, fields }).unwrap();
    } else {
      await createAccount({ farmId, newId, ...values }).unwrap();
    }
    navigation.goBack();
    showToast({ message: t('finance.accounts.saved') });
  }

  return (
    <FormScreen
      form={form}
      title={t(account ? 'finance.accounts.edit' : 'finance.accounts.new')}
      submitLabel={t('common.actions.save')}
      onSubmit={saveAccount}
    >
      <TextField
        control={control}
        name="name"
        label={t('finance.labels.name')}
        placeholder={t('finance.accounts.namePlaceholder')}
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('finance.labels.type')}
        options={ACCOUNT_TYPES.map((value) => ({
          value,
          label: t(`finance.accounts.types.${value}`),
        }))}
      />
      <MoneyField
        control={control}
        name="openingBalanceCents"
        label={t('finance.labels.openingBalance')}
        hint={t('finance.accounts.openingBalanceHint')}
        isSigned
      />
      {account && (
        <RemovalButton
          name={account.name}
          isArchived={account.isArchived}
          checkIsInUse={() => checkIsInUse({ farmId, accountId: account.id }).unwrap()}
          onRemove={() => removeAccount({ farmId, accountId: account.id }).unwrap()}
          onUnarchive={() =>
            updateAccount({ farmId, accountId: account.id, fields: { isArchived: false } }).unwrap()
          }
        />
      )}
    </FormScreen>
  );
}

export function FinancialAccountFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { accountId } = useRouteParams('FinancialAccountForm');
  const query = useListAccountBalancesQuery({ farmId: useActiveFarmId() });
  return (
    <QueryScreen title={t('finance.labels.account')} query={query}>
      {(accounts) => <AccountForm account={accounts.find(({ id }) => id === accountId)} />}
    </QueryScreen>
  );
}
