import { breedingEventTable } from '@aboio/domain/breeding';
import { animalTable, createTagKey, tagSchema } from '@aboio/domain/herd';
import { idSchema } from '@aboio/domain/text';
import { weightKgSchema } from '@aboio/domain/weight';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { convertToAppError } from '@/i18n';

const commonSchema = breedingEventTable.fields
  .pick({ date: true, notes: true })
  .extend({ animalIds: z.array(idSchema) });
const { kind, sire, pregnancyDays } = breedingEventTable.fields.shape;
const animalIds = commonSchema.shape.animalIds.min(1, 'required');

const calfSchema = z.object({
  sex: animalTable.fields.shape.sex.nullable().pipe(animalTable.fields.shape.sex),
  tag: tagSchema.nullable(),
  weightKg: weightKgSchema.nullable(),
});

/** Each kind requires only the fields that it shows. */
export const breedingFormSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({
      ...commonSchema.shape,
      kind: kind.extract(['insemination', 'naturalService']),
      animalIds,
      sire,
    }),
    z.object({
      ...commonSchema.shape,
      kind: kind.extract(['pregnancyCheck']),
      animalIds,
      isPregnant: z.boolean('check_without_result'),
      pregnancyDays,
    }),
    z.object({
      ...commonSchema.shape,
      kind: kind.extract(['calving']),
      damId: idSchema,
      calves: z.array(calfSchema),
    }),
    z.object({
      ...commonSchema.shape,
      kind: kind.extract(['abortion', 'weaning', 'dryOff']),
      animalIds,
    }),
  ],
  'required',
);

export type BreedingFormValues = z.input<typeof breedingFormSchema>;
export type BreedingFormOutput = z.output<typeof breedingFormSchema>;

export interface BreedingFieldsProps {
  control: Control<BreedingFormValues, unknown, BreedingFormOutput>;
}

export const BLANK_CALF: z.input<typeof calfSchema> = { sex: null, tag: null, weightKg: null };

/** Returns the calving's field that `error` refuses. Of twins with one tag, that is the last. */
export function findCalvingErrorField(
  error: unknown,
  values: BreedingFormOutput,
): 'damId' | `calves.${number}.tag` | null {
  if (values.kind !== 'calving') {
    return null;
  }
  const { code, parameters } = convertToAppError(error);
  if (code !== 'tag_in_use') {
    return code === 'animal_is_male' ? 'damId' : null;
  }
  const calfIndex = values.calves
    .map(({ tag }) => tag && createTagKey(tag))
    .lastIndexOf(createTagKey(String(parameters.tag)));
  return calfIndex < 0 ? null : `calves.${calfIndex}.tag`;
}
