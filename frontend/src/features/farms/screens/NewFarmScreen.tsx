import { createFarmRequestSchema } from '@aboio/domain/farms';
import { createId } from '@aboio/domain/ids';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormScreen, Notice } from '@/components/ui';
import { openFarm, useAppDispatch } from '@/store';

import { FarmFields } from '../components/FarmFields';
import { useCreateFarmMutation } from '../store/farmsApi';

const formSchema = createFarmRequestSchema.omit({ id: true });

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
      <FormProvider {...form}>
        <FarmFields />
      </FormProvider>
      <Notice message={t('farms.form.connectionNote')} />
    </FormScreen>
  );
}
