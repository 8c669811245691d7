import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion } from '@/store';

import {
  ANIMAL_ERROR_FIELDS,
  type AnimalFormOutput,
  animalFormSchema,
  type AnimalFormValues,
  convertToEdit,
  convertToFormValues,
} from '../../forms/animalForm';
import { formatAnimalLabel } from '../../labels';
import type { AnimalRecord } from '../../repositories/animalRepository';
import { useUpdateAnimalMutation } from '../../store/animalsApi';
import { AnimalFormFields } from './AnimalFormFields';

export function EditAnimalForm({ animal }: { animal: AnimalRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const seenVersion = useSeenVersion();
  const [updateAnimal] = useUpdateAnimalMutation();
  const [initialValues] = useState(() => convertToFormValues(animal));
  const form = useForm<AnimalFormValues, unknown, AnimalFormOutput>({
    resolver: zodResolver(animalFormSchema),
    defaultValues: initialValues,
  });

  async function saveEdit(values: AnimalFormOutput): Promise<void> {
    const edit = convertToEdit(initialValues, values);
    await updateAnimal({ farmId, seenVersion, animalId: animal.id, edit }).unwrap();
    showToast({ message: t('herd.form.updated') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('herd.form.editTitle')}
      subtitle={formatAnimalLabel(animal)}
      submitLabel={t('common.actions.save')}
      onSubmit={saveEdit}
      errorFields={ANIMAL_ERROR_FIELDS}
    >
      <AnimalFormFields form={form} animal={animal} />
    </FormScreen>
  );
}
