import { zodResolver } from '@hookform/resolvers/zod';
import { isUndefined, omitBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import {
  ANIMAL_ERROR_FIELDS,
  ANIMAL_FORM_DEFAULTS,
  type AnimalFormOutput,
  animalFormSchema,
  type AnimalFormValues,
  convertToRegistration,
  createNextAnimalDefaults,
} from '../../forms/animalForm';
import { useRegisterAnimalMutation } from '../../store/animalsApi';
import { AnimalFormFields } from './AnimalFormFields';

export function NewAnimalForm({
  prefill = {},
}: {
  prefill?: Partial<AnimalFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const [registerAnimal] = useRegisterAnimalMutation();
  const form = useForm<AnimalFormValues, unknown, AnimalFormOutput>({
    resolver: zodResolver(animalFormSchema),
    defaultValues: { ...ANIMAL_FORM_DEFAULTS, ...omitBy(prefill, isUndefined) },
  });

  async function saveAnimal(values: AnimalFormOutput): Promise<void> {
    await registerAnimal({ farmId, ...convertToRegistration(values) }).unwrap();
    showToast({ message: t('herd.form.registered', { tag: values.tag }) });
  }

  async function saveAndLeave(values: AnimalFormOutput): Promise<void> {
    await saveAnimal(values);
    navigation.goBack();
  }

  async function saveAndContinue(values: AnimalFormOutput): Promise<void> {
    await saveAnimal(values);
    // `reset` drops the input references that `setFocus` needs.
    form.setFocus('tag');
    form.reset(createNextAnimalDefaults(values));
  }

  return (
    <FormScreen
      form={form}
      title={t('herd.form.newTitle')}
      submitLabel={t('common.actions.save')}
      onSubmit={saveAndLeave}
      secondarySubmit={{ label: t('herd.form.saveAndContinue'), onSubmit: saveAndContinue }}
      errorFields={ANIMAL_ERROR_FIELDS}
    >
      <AnimalFormFields form={form} />
    </FormScreen>
  );
}
