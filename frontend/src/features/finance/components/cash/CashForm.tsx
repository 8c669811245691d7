import { cashTransactionTable, positiveCentsSchema } from '@aboio/domain/finance';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type DefaultValues, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { DateField, FormScreen, MoneyField, TextField } from '@/components/ui';
import { useToday } from '@/store';

import {
  classificationValuesSchema,
  convertToClassification,
} from '../../forms/classificationValues';
import type { CashInput } from '../../services/cashTransactions';
import { AccountField } from '../fields/AccountField';
import { ClassificationFields } from '../fields/ClassificationFields';

export type CashDirection = 'income' | 'expense';

const formSchema = cashTransactionTable.fields
  .pick({ description: true, date: true, accountId: true })
  .extend({ amountCents: positiveCentsSchema, classification: classificationValuesSchema });
export type CashValues = z.output<typeof formSchema>;

export function convertToCashFields(
  { classification, amountCents, ...values }: CashValues,
  direction: CashDirection,
): CashInput {
  return {
    ...values,
    ...convertToClassification(classification),
    amountCents: direction === 'income' ? amountCents : -amountCents,
  };
}

interface CashFormProps {
  direction: CashDirection;
  initialValues: DefaultValues<CashValues>;
  onSave: (fields: CashInput) => Promise<void>;
}

export function CashForm({ direction, initialValues, onSave }: CashFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm<CashValues>({
    resolver: zodResolver(formSchema),
    defaultValues: initialValues,
  });
  const { control } = form;

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={t(`finance.cash.directions.${direction}`)}
        submitLabel={t('common.actions.save')}
        onSubmit={(values) => onSave(convertToCashFields(values, direction))}
        errorFields={{ date_in_future: 'date' }}
      >
        <TextField
          control={control}
          name="description"
          label={t('finance.labels.description')}
          placeholder={t(`finance.cash.placeholders.${direction}`)}
        />
        <MoneyField control={control} name="amountCents" label={t('finance.labels.amount')} />
        <AccountField control={control} name="accountId" label={t('finance.labels.account')} />
        <DateField
          control={control}
          name="date"
          label={t('finance.labels.date')}
          maximumDate={today}
        />
        <ClassificationFields />
      </FormScreen>
    </FormProvider>
  );
}
