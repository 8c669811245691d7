import { type Lot, lotTable } from '@aboio/domain/herd';
import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  ChoiceField,
  FormScreen,
  pickChangedFields,
  RecordFallbackScreen,
  TextField,
  useToast,
} from '@/components/ui';
import { LOT_PURPOSE_OPTIONS } from '@/features/herd/labels';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion } from '@/store';

import {
  useCreateLotMutation,
  useGetLotSummaryQuery,
  useUpdateLotMutation,
} from '../store/lotsApi';

const formSchema = lotTable.fields.omit({ active: true });

export function LotFormScreen(): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const params = useRouteParams('LotForm');
  const query = useGetLotSummaryQuery(params ? { farmId, ...params } : skipToken);

  if (params && !query.currentData) {
    return <RecordFallbackScreen title={t('lots.form.editTitle')} query={query} />;
  }
  return <LotForm lot={query.currentData} />;
}

function LotForm({ lot }: { lot?: Lot }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const [createLot] = useCreateLotMutation();
  const seenVersion = useSeenVersion();
  const [updateLot] = useUpdateLotMutation();
  const form = useForm<z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { name: lot?.name ?? '', purpose: lot?.purpose },
  });
  const { defaultValues = {} } = form.formState;

  async function saveLot(values: z.output<typeof formSchema>): Promise<void> {
    if (lot) {
      const changedFields = pickChangedFields(values, defaultValues);
      await updateLot({ farmId, seenVersion, lotId: lot.id, ...changedFields }).unwrap();
      navigation.goBack();
    } else {
      navigation.replace('LotDetail', { lotId: await createLot({ farmId, ...values }).unwrap() });
    }
    showToast({ message: t('lots.form.saved') });
  }

  return (
    <FormScreen
      form={form}
      title={t(lot ? 'lots.form.editTitle' : 'lots.new')}
      submitLabel={t('lots.form.save')}
      onSubmit={saveLot}
      errorFields={{ lot_name_in_use: 'name' }}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('herd.labels.name')}
        placeholder={t('lots.form.namePlaceholder')}
        autoCapitalize="words"
      />
      <ChoiceField
        control={form.control}
        name="purpose"
        label={t('herd.labels.purpose')}
        options={LOT_PURPOSE_OPTIONS}
      />
    </FormScreen>
  );
}
