import { animalTable, hasSerialNumber, MAX_BATCH_HEAD_COUNT } from '@aboio/domain/herd';
import { weightKgSchema } from '@aboio/domain/weight';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';

import type { AnimalBatch } from '../services/registerAnimalBatch';
import { convertTraits, TRAIT_FORM_DEFAULTS, traitFormSchema } from './traitForm';

export const TAG_MODES = ['sequence', 'provisional'] as const;

/** A form adds its own fields with `safeExtend`. */
export const batchFormSchema = traitFormSchema
  .extend({
    tagMode: z.enum(TAG_MODES),
    firstTag: z.string().trim(),
    headCount: z
      .int('head_count_out_of_range')
      .min(1, 'head_count_out_of_range')
      .max(MAX_BATCH_HEAD_COUNT, 'head_count_out_of_range'),
    weightKg: weightKgSchema.nullable(),
    origin: animalTable.fields.shape.origin,
  })
  .refine(({ tagMode, firstTag }) => tagMode === 'provisional' || hasSerialNumber(firstTag), {
    path: ['firstTag'],
    error: 'tag_without_number',
  });

export type BatchFormValues = z.input<typeof batchFormSchema>;

export const BATCH_FORM_DEFAULTS: DefaultValues<BatchFormValues> = {
  ...TRAIT_FORM_DEFAULTS,
  tagMode: 'sequence',
  firstTag: '',
  headCount: undefined,
  weightKg: null,
  origin: null,
};

/** For the `errorFields` prop of the form's screen. */
export const BATCH_ERROR_FIELDS = {
  tag_in_use: 'firstTag',
  category_sex_mismatch: 'category',
} as const;

/** Leaves out the fields that a form added to `batchFormSchema`. */
export function convertToAnimalBatch(values: z.output<typeof batchFormSchema>): AnimalBatch {
  const { sex, category, birthDate, isBirthDateEstimated, breedId } = convertTraits(values);
  return {
    firstTag: values.tagMode === 'sequence' ? values.firstTag : null,
    headCount: values.headCount,
    weightKg: values.weightKg,
    origin: values.origin,
    sex,
    category,
    birthDate,
    isBirthDateEstimated,
    breedId,
  };
}
