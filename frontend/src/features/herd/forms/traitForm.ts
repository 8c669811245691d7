import { calendarDateSchema } from '@aboio/domain/calendar';
import { animalTable } from '@aboio/domain/herd';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

/** The fields that the forms for one animal and for many share. */
export const traitFormSchema = animalTable.fields
  .pick({ sex: true, category: true, birthDate: true, breedId: true })
  .extend({
    /** The date that a typed age gave. `birthDate` is an estimate while it equals this. */
    estimatedBirthDate: calendarDateSchema.nullable(),
  });

export type TraitFormValues = z.input<typeof traitFormSchema>;
type TraitFormOutput = z.output<typeof traitFormSchema>;

export const TRAIT_FORM_DEFAULTS = {
  sex: undefined,
  category: undefined,
  birthDate: null,
  estimatedBirthDate: null,
  breedId: null,
} satisfies DefaultValues<TraitFormValues>;

/** Replaces `estimatedBirthDate` with the flag that an animal stores. */
export function convertTraits<Values extends TraitFormOutput>(
  values: Values,
): Omit<Values, 'estimatedBirthDate'> & { isBirthDateEstimated: boolean } {
  const { estimatedBirthDate, ...fields } = values;
  return {
    ...fields,
    isBirthDateEstimated: values.birthDate !== null && values.birthDate === estimatedBirthDate,
  };
}
