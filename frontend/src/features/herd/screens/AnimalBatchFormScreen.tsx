import { idSchema } from '@aboio/domain/text';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormScreen, useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { BatchFields } from '../components/form/BatchFields';
import { PlacementFields } from '../components/form/PlacementFields';
import {
  BATCH_ERROR_FIELDS,
  BATCH_FORM_DEFAULTS,
  batchFormSchema,
  convertToAnimalBatch,
} from '../forms/batchForm';
import { useDeleteAnimalsMutation, useRegisterAnimalBatchMutation } from '../store/animalsApi';

const formSchema = batchFormSchema.safeExtend({
  lotId: idSchema.nullable(),
  paddockId: idSchema.nullable(),
});

export function AnimalBatchFormScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const [registerAnimalBatch] = useRegisterAnimalBatchMutation();
  const [deleteAnimals] = useDeleteAnimalsMutation();
  const form = useForm<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { ...BATCH_FORM_DEFAULTS, lotId: null, paddockId: null },
  });
  const headCount = useWatch({ control: form.control, name: 'headCount' });

  async function saveBatch(values: z.output<typeof formSchema>): Promise<void> {
    const animalIds = await registerAnimalBatch({
      ...convertToAnimalBatch(values),
      farmId,
      lotId: values.lotId,
      paddockId: values.paddockId,
    }).unwrap();
    showToast({
      message: t('herd.batch.registered', { count: animalIds.length }),
      onUndo: () => deleteAnimals({ farmId, animalIds }).unwrap(),
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('herd.batch.title')}
      submitLabel={t('herd.batch.save')}
      onSubmit={saveBatch}
      errorFields={BATCH_ERROR_FIELDS}
    >
      <BatchFields form={form} />
      <FormProvider {...form}>
        <PlacementFields newHeadCount={headCount || 0} />
      </FormProvider>
    </FormScreen>
  );
}
