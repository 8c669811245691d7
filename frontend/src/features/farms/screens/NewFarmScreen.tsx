import { createFarmRequestSchema, STATE_CODES, STATES } from '@aboio/domain/farms';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v7 as createId } from 'uuid';
import type { z } from 'zod';

import { DecimalField, FormScreen, Notice, SelectField, TextField } from '@/components/ui';
import { openFarm, useAppDispatch } from '@/store';

import { useCreateFarmMutation } from '../store/farmsApi';

const formSchema = createFarmRequestSchema.omit({ id: true });

const STATE_OPTIONS = STATE_CODES.map((code) => ({
  value: code,
  label: `${STATES[code].name} (${code})`,
}));

export function NewFarmScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createFarm] = useCreateFarmMutation();
  // One id for every attempt, so a retry after a lost response creates no second farm.
  const [farmId] = useState(() => createId());
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', city: '', state: undefined, areaHa: undefined },
  });

  async function saveFarm(values: z.infer<typeof formSchema>): Promise<void> {
    await createFarm({ id: farmId, ...values }).unwrap();
    await dispatch(openFarm(farmId));
  }

  return (
    <FormScreen
      form={form}
      title={t('farms.newFarm')}
      submitLabel={t('farms.form.create')}
      onSubmit={saveFarm}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('farms.form.name')}
        placeholder={t('farms.form.namePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <TextField
        control={form.control}
        name="city"
        label={t('farms.form.city')}
        autoCapitalize="words"
      />
      <SelectField
        control={form.control}
        name="state"
        label={t('farms.form.state')}
        options={STATE_OPTIONS}
      />
      <DecimalField
        control={form.control}
        name="areaHa"
        label={t('farms.form.area')}
        unit={t('common.units.hectare')}
      />
      <Notice message={t('farms.form.connectionNote')} />
    </FormScreen>
  );
}
