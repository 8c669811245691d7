import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, type FormFieldProps, PickerBox } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import { formatAnimalLabel } from '../../labels';
import type { AnimalFilter } from '../../repositories/animalListRepository';
import type { AnimalSummary } from '../../repositories/animalRepository';
import { useFindAnimalQuery, useListAnimalsByIdsQuery } from '../../store/animalsApi';
import { AnimalMultiPickerSheet, AnimalPickerSheet } from './AnimalPickerSheets';

const MAX_PREVIEW_TAG_COUNT = 8;

interface AnimalFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  /** Limits the choice. The default offers every active animal. */
  filter?: AnimalFilter;
}

/** The form value is an animal's id or null. */
export function AnimalField<Values extends FieldValues, Output>({
  control,
  name,
  filter,
  onSelect,
  ...fieldProps
}: AnimalFieldProps<Values, Output> & { onSelect?: (animal: AnimalSummary) => void }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const animalId: string | null = field.value;
  const { currentData: animal } = useFindAnimalQuery(animalId ? { farmId, animalId } : skipToken);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field ref={ref} error={fieldState.error} {...fieldProps}>
      <PickerBox
        label={fieldProps.label}
        valueText={animal ? formatAnimalLabel(animal) : undefined}
        placeholder={t('herd.selection.pickAnimal')}
        icon="search-outline"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => field.onChange(null) : undefined}
      />
      <AnimalPickerSheet
        isOpen={isOpen}
        title={fieldProps.label}
        filter={filter}
        onSelect={(selectedAnimal) => {
          field.onChange(selectedAnimal.id);
          onSelect?.(selectedAnimal);
        }}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

/** The form value is an array of ids. */
export function AnimalsField<Values extends FieldValues, Output>({
  control,
  name,
  filter,
  ...fieldProps
}: AnimalFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const animalIds: string[] = field.value;
  const { currentData: previewAnimals = [] } = useListAnimalsByIdsQuery({
    farmId: useActiveFarmId(),
    animalIds: animalIds.slice(0, MAX_PREVIEW_TAG_COUNT),
  });
  const [isOpen, setIsOpen] = useState(false);
  const onlyAnimal = animalIds.length === 1 ? previewAnimals[0] : undefined;
  const countText =
    animalIds.length > 0 ? t('herd.animalCount', { count: animalIds.length }) : undefined;
  const tagPreview = t('herd.selection.tagPreview', {
    tags: previewAnimals.map((animal) => animal.tag).join(', '),
    count: Math.max(0, animalIds.length - MAX_PREVIEW_TAG_COUNT),
  });

  return (
    <Field
      ref={ref}
      error={fieldState.error}
      hint={onlyAnimal ? undefined : tagPreview}
      {...fieldProps}
    >
      <PickerBox
        label={fieldProps.label}
        valueText={onlyAnimal ? formatAnimalLabel(onlyAnimal) : countText}
        placeholder={t('herd.selection.pickAnimals')}
        icon="search-outline"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <AnimalMultiPickerSheet
        isOpen={isOpen}
        title={fieldProps.label}
        filter={filter}
        animalIds={animalIds}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
