import type { CalendarDate } from '@aboio/domain/calendar';
import { treatmentTable } from '@aboio/domain/health';
import { idSchema } from '@aboio/domain/text';
import { z } from 'zod';

import type { TreatmentInput } from '../services/treatments';

export const TARGET_KINDS = ['lot', 'animals'] as const;

export interface TreatmentPrefill {
  animalIds?: string[];
  lotId?: string;
  sessionId?: string;
  productId?: string;
  date?: CalendarDate;
}

export const treatmentFormSchema = treatmentTable.fields
  .pick({
    productId: true,
    date: true,
    dose: true,
    nextDoseDate: true,
    notes: true,
    sessionId: true,
  })
  .extend({
    targetKind: z.enum([...TARGET_KINDS, 'session']),
    lotId: idSchema.nullable(),
    animalIds: z.array(idSchema),
  })
  .refine(({ targetKind, lotId }) => targetKind !== 'lot' || lotId !== null, {
    path: ['lotId'],
    error: 'required',
    when: () => true,
  })
  .refine(({ targetKind, animalIds }) => targetKind !== 'animals' || animalIds.length > 0, {
    path: ['animalIds'],
    error: 'required',
    when: () => true,
  });

export type TreatmentFormValues = z.input<typeof treatmentFormSchema>;
export type TreatmentFormOutput = z.output<typeof treatmentFormSchema>;

export function convertToTreatmentInput(values: TreatmentFormOutput): TreatmentInput {
  const { targetKind, lotId, animalIds, sessionId, ...fields } = values;
  if (sessionId !== null) {
    return { ...fields, target: { sessionId } };
  }
  return { ...fields, target: targetKind === 'lot' && lotId !== null ? { lotId } : { animalIds } };
}
