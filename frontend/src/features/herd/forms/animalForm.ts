import { animalTable, createTagKey, eidSchema, sisbovSchema } from '@aboio/domain/herd';
import { idSchema } from '@aboio/domain/text';
import { weightKgSchema } from '@aboio/domain/weight';
import { omitBy, pick } from 'es-toolkit';
import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { AnimalRecord } from '../repositories/animalRepository';
import type { AnimalRegistration } from '../services/registerAnimal';
import type { AnimalEdit } from '../services/updateAnimal';
import { convertTraits, TRAIT_FORM_DEFAULTS, traitFormSchema } from './traitForm';

/** An EID or SISBOV number is printed in groups, so it may be typed or pasted with spaces. */
const digitGroupsSchema = z.string().transform((text) => text.replace(/\s/g, ''));

export const animalFormSchema = traitFormSchema.extend({
  ...animalTable.fields.pick({ tag: true, name: true, origin: true, damId: true, notes: true })
    .shape,
  eid: digitGroupsSchema.pipe(eidSchema).nullable(),
  sisbov: digitGroupsSchema.pipe(sisbovSchema).nullable(),
  lotId: idSchema.nullable(),
  paddockId: idSchema.nullable(),
  weightKg: weightKgSchema.nullable(),
  /** The key of the tag that the user agreed to take from a sold or dead animal. */
  reusedTagKey: z.string().nullable(),
});

export type AnimalFormValues = z.input<typeof animalFormSchema>;
export type AnimalFormOutput = z.output<typeof animalFormSchema>;
export type AnimalForm = UseFormReturn<AnimalFormValues, unknown, AnimalFormOutput>;

export const ANIMAL_FORM_DEFAULTS: DefaultValues<AnimalFormValues> = {
  ...TRAIT_FORM_DEFAULTS,
  tag: '',
  eid: null,
  name: null,
  origin: null,
  damId: null,
  sisbov: null,
  notes: '',
  lotId: null,
  paddockId: null,
  weightKg: null,
  reusedTagKey: null,
};

export const ANIMAL_ERROR_FIELDS = {
  tag_in_use: 'tag',
  eid_in_use: 'eid',
  category_sex_mismatch: 'category',
  date_in_future: 'birthDate',
  birth_after_weighing: 'birthDate',
  dam_is_same_animal: 'damId',
} as const;

export function convertToFormValues(animal: AnimalRecord): AnimalFormOutput {
  return {
    ...pick(animal, ['tag', 'eid', 'name', 'sex', 'category', 'birthDate', 'breedId']),
    ...pick(animal, ['lotId', 'paddockId', 'origin', 'damId', 'sisbov', 'notes']),
    estimatedBirthDate: animal.isBirthDateEstimated ? animal.birthDate : null,
    weightKg: null,
    reusedTagKey: null,
  };
}

export function convertToRegistration({
  reusedTagKey,
  ...values
}: AnimalFormOutput): AnimalRegistration {
  return { ...convertTraits(values), reusesTag: reusedTagKey === createTagKey(values.tag) };
}

/** Returns only what the user changed, so that saving never reverts an edit pulled meanwhile. */
export function convertToEdit(
  initialValues: AnimalFormOutput,
  values: AnimalFormOutput,
): AnimalEdit {
  const initialFields = convertToRegistration(initialValues);
  return omitBy(convertToRegistration(values), (value, field) => value === initialFields[field]);
}

/** Keeps what the next animal of the same group is likely to share. */
export function createNextAnimalDefaults(
  values: AnimalFormOutput,
): DefaultValues<AnimalFormValues> {
  return {
    ...ANIMAL_FORM_DEFAULTS,
    ...pick(values, ['sex', 'category', 'breedId', 'lotId', 'paddockId', 'origin']),
  };
}
