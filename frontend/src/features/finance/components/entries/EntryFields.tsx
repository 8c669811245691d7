import type { EntryKind } from '@aboio/domain/finance';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, MoneyField, TextField } from '@/components/ui';

import type { EntryValues } from '../../forms/entryValues';
import { AccountField } from '../fields/AccountField';
import { ClassificationFields } from '../fields/ClassificationFields';
import { CounterpartyField } from '../fields/CounterpartyField';

interface EntryFieldsProps extends PropsWithChildren {
  kind: EntryKind;
  /** A trade sets the amount of its entries, and its animals take the place of a link. */
  belongsToTrade?: boolean;
}

/** Edits the form in the enclosing `FormProvider`. `children` follow the due date. */
export function EntryFields({
  kind,
  belongsToTrade = false,
  children,
}: EntryFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<EntryValues>();
  return (
    <>
      <TextField
        control={control}
        name="description"
        label={t('finance.labels.description')}
        placeholder={t(`finance.entryForm.placeholders.${kind}`)}
      />
      <MoneyField
        control={control}
        name="amountCents"
        label={t('finance.labels.amount')}
        readOnly={belongsToTrade}
        hint={belongsToTrade ? t('finance.entryForm.tradeAmountHint') : undefined}
      />
      <DateField control={control} name="dueDate" label={t('finance.labels.dueDate')} />
      {children}
      <CounterpartyField
        control={control}
        name="counterparty"
        label={t(`finance.counterparties.${kind}`)}
        kind={kind}
        isTrade={belongsToTrade}
      />
      <ClassificationFields isLinkable={!belongsToTrade} />
      <AccountField
        control={control}
        name="accountId"
        label={t('finance.entry.expectedAccount')}
        isOptional
      />
    </>
  );
}
