import { SERIES_KINDS, seriesLengthSchema } from '@aboio/domain/finance';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField, FormScreen, IntegerField, useToast } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useToday } from '@/store';

import { EntryFields } from '../components/entries/EntryFields';
import { createClassificationValues } from '../forms/classificationValues';
import { convertToEntryFields, entryValuesSchema } from '../forms/entryValues';
import { formatSchedule } from '../labels';
import { useCreateEntriesMutation } from '../store/entriesApi';

const REPETITIONS = ['single', ...SERIES_KINDS] as const;
const DEFAULT_SERIES_LENGTH = 3;

// The length of a single entry is hidden, so whatever was left in that field must not fail.
const formSchema = z.discriminatedUnion('repetition', [
  entryValuesSchema.extend({
    repetition: z.literal('single'),
    seriesLength: seriesLengthSchema.catch(1),
  }),
  entryValuesSchema.extend({ repetition: z.enum(SERIES_KINDS), seriesLength: seriesLengthSchema }),
]);

export function NewEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { kind, link, copiedValues } = useRouteParams('NewEntry');
  const farmId = useActiveFarmId();
  const today = useToday();
  const { showToast } = useToast();
  const [createEntries] = useCreateEntriesMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      description: '',
      amountCents: undefined,
      repetition: 'single',
      seriesLength: DEFAULT_SERIES_LENGTH,
      classification: createClassificationValues(link),
      counterparty: null,
      accountId: null,
      ...copiedValues,
      dueDate: today,
    },
  });
  const { control } = form;
  const [repetition, seriesLength, amountCents, dueDate] = useWatch({
    control,
    name: ['repetition', 'seriesLength', 'amountCents', 'dueDate'],
  });

  async function saveEntries({
    repetition,
    seriesLength,
    ...values
  }: z.output<typeof formSchema>): Promise<void> {
    const series = repetition === 'single' ? {} : { seriesKind: repetition, seriesLength };
    const entryIds = await createEntries({
      farmId,
      kind,
      ...series,
      ...convertToEntryFields(values),
    }).unwrap();
    navigation.goBack();
    showToast({ message: t('finance.entryForm.created', { count: entryIds.length }) });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={t(`finance.entryForm.newTitle.${kind}`)}
        submitLabel={t('common.actions.save')}
        onSubmit={saveEntries}
        errorFields={{ installment_below_one_cent: 'seriesLength', date_invalid: 'dueDate' }}
      >
        <EntryFields kind={kind}>
          <ChoiceField
            control={control}
            name="repetition"
            label={t('finance.labels.series')}
            options={REPETITIONS.map((value) => ({
              value,
              label: t(`finance.entryForm.seriesKinds.${value}`),
            }))}
          />
          {repetition !== 'single' && (
            <IntegerField
              control={control}
              name="seriesLength"
              label={t(`finance.entryForm.seriesLengths.${repetition}`)}
              hint={formatSchedule({ seriesKind: repetition, seriesLength, amountCents, dueDate })}
            />
          )}
        </EntryFields>
      </FormScreen>
    </FormProvider>
  );
}
