import { breedTable, DEFAULT_GESTATION_DAYS } from '@aboio/domain/herd';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  Button,
  FormSheet,
  IntegerField,
  pickChangedFields,
  TextField,
  useConfirm,
} from '@/components/ui';
import { useActiveFarmId, useSeenVersion } from '@/store';

import type { BreedSummary } from '../repositories/breedRepository';
import {
  useCreateBreedMutation,
  useDeleteBreedMutation,
  useUpdateBreedMutation,
} from '../store/breedsApi';

interface BreedSheetProps {
  /** Absent for a new breed. */
  breed?: BreedSummary;
  onClose: () => void;
}

function DeleteBreedButton({ breed, onClose }: Required<BreedSheetProps>): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const confirm = useConfirm();
  const [deleteBreed] = useDeleteBreedMutation();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('herd.breeds.deleteTitle', { name: breed.name }),
      message: t('herd.breeds.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteBreed({ farmId, breedId: breed.id }).unwrap();
      onClose();
    }
  }

  return (
    <Button variant="dangerOutline" label={t('herd.breeds.delete')} onPress={confirmAndDelete} />
  );
}

export function BreedSheet({ breed, onClose }: BreedSheetProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const [createBreed] = useCreateBreedMutation();
  const seenVersion = useSeenVersion();
  const [updateBreed] = useUpdateBreedMutation();
  const form = useForm({
    resolver: zodResolver(breedTable.fields),
    defaultValues: {
      name: breed?.name ?? '',
      gestationDays: breed?.gestationDays ?? DEFAULT_GESTATION_DAYS,
    },
  });

  function saveBreed(fields: z.output<typeof breedTable.fields>): Promise<void> {
    if (!breed) {
      return createBreed({ farmId, ...fields }).unwrap();
    }
    const changedFields = pickChangedFields(fields, breed);
    return updateBreed({ farmId, seenVersion, breedId: breed.id, ...changedFields }).unwrap();
  }

  return (
    <FormSheet
      form={form}
      title={t(breed ? 'herd.breeds.edit' : 'herd.named.breeds.create')}
      onSubmit={saveBreed}
      onClose={onClose}
      errorFields={{ breed_name_in_use: 'name' }}
      secondaryAction={
        breed?.headCount === 0 && <DeleteBreedButton breed={breed} onClose={onClose} />
      }
    >
      <TextField control={form.control} name="name" label={t('herd.labels.name')} />
      <IntegerField
        control={form.control}
        name="gestationDays"
        label={t('herd.labels.gestationDays')}
      />
    </FormSheet>
  );
}
