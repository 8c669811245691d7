import { calendarDateSchema } from '@aboio/domain/calendar';
import { calculateSettlementCents, positiveCentsSchema } from '@aboio/domain/finance';
import { idSchema } from '@aboio/domain/text';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  DateField,
  FormScreen,
  HeaderMetric,
  MetricRow,
  MoneyField,
  QueryScreen,
  useToast,
} from '@/components/ui';
import { formatCents } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useToday } from '@/store';

import { AccountField } from '../components/fields/AccountField';
import { getOnlyAccountId } from '../forms/getOnlyAccountId';
import { optionalCentsSchema } from '../forms/optionalCentsSchema';
import { formatEntryTitle } from '../labels';
import type { AccountBalance } from '../repositories/accountRepository';
import type { EntryItem } from '../repositories/entryRepository';
import { useListAccountBalancesQuery } from '../store/accountsApi';
import {
  useGetEntryDetailsQuery,
  useReverseSettlementMutation,
  useSettleEntryMutation,
} from '../store/entriesApi';

const formSchema = z.object({
  accountId: idSchema,
  date: calendarDateSchema,
  principalCents: positiveCentsSchema,
  interestCents: optionalCentsSchema,
  discountCents: optionalCentsSchema,
});

function SettlementForm({
  entry,
  accounts,
}: {
  entry: EntryItem;
  accounts: AccountBalance[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const today = useToday();
  const { showToast } = useToast();
  const [settleEntry] = useSettleEntryMutation();
  const [reverseSettlement] = useReverseSettlementMutation();
  const expectedAccount = accounts.find(
    ({ id, isArchived }) => id === entry.accountId && !isArchived,
  );
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      accountId: expectedAccount?.id ?? getOnlyAccountId(accounts),
      date: today,
      principalCents: entry.remainingCents,
      interestCents: null,
      discountCents: null,
    },
  });
  const { control } = form;
  const [principalCents, interestCents, discountCents] = useWatch({
    control,
    name: ['principalCents', 'interestCents', 'discountCents'],
  });
  const paidCents = calculateSettlementCents({
    principalCents,
    interestCents: interestCents ?? 0,
    discountCents: discountCents ?? 0,
  });
  const openCents = entry.remainingCents - principalCents;

  async function saveSettlement(values: z.output<typeof formSchema>): Promise<void> {
    const settlementId = await settleEntry({ farmId, entryId: entry.id, ...values }).unwrap();
    navigation.goBack();
    showToast({
      message: t('finance.settlement.saved', { amount: formatCents(paidCents) }),
      onUndo: () => reverseSettlement({ farmId, settlementId }).unwrap(),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('finance.settlement.title')}
      subtitle={formatEntryTitle(entry)}
      headerContent={
        <MetricRow>
          <HeaderMetric
            variant="display"
            label={t(`finance.settlement.total.${entry.kind}`)}
            value={formatCents(paidCents > 0 ? paidCents : null)}
          />
        </MetricRow>
      }
      submitLabel={t('finance.settlement.confirm')}
      submitIcon="checkmark-done"
      onSubmit={saveSettlement}
      errorFields={{
        date_in_future: 'date',
        principal_above_remaining: 'principalCents',
        amount_too_large: 'interestCents',
        discount_too_large: 'discountCents',
      }}
    >
      <AccountField control={control} name="accountId" label={t('finance.labels.account')} />
      <DateField
        control={control}
        name="date"
        label={t('finance.labels.date')}
        maximumDate={today}
      />
      <MoneyField
        control={control}
        name="principalCents"
        label={t('finance.settlement.principal')}
        hint={
          principalCents > 0 && openCents > 0
            ? t('finance.settlement.partialHint', { amount: formatCents(openCents) })
            : t('finance.settlement.fullHint')
        }
      />
      <View className="flex-row gap-3">
        <MoneyField
          control={control}
          name="interestCents"
          label={t('finance.labels.interest')}
          className="flex-1"
        />
        <MoneyField
          control={control}
          name="discountCents"
          label={t('finance.labels.discount')}
          className="flex-1"
        />
      </View>
    </FormScreen>
  );
}

export function SettlementScreen(): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const { entryId } = useRouteParams('Settlement');
  const entryQuery = useGetEntryDetailsQuery({ farmId, entryId });
  const accountsQuery = useListAccountBalancesQuery({ farmId });
  const title = t('finance.settlement.title');
  return (
    <QueryScreen title={title} query={entryQuery}>
      {({ entry }) => (
        <QueryScreen title={title} query={accountsQuery}>
          {(accounts) => <SettlementForm entry={entry} accounts={accounts} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
