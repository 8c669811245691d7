import { pick } from 'es-toolkit';
import type { z } from 'zod';

import { batchFormSchema, convertToAnimalBatch } from '@/features/herd/forms/batchForm';

import type { MovementDraft } from '../movementDraft';
import { movementFieldsSchema } from './movementFields';

export const purchaseSchema = batchFormSchema
  .safeExtend(movementFieldsSchema.shape)
  .refine(({ birthDate, date }) => birthDate === null || birthDate <= date, {
    path: ['date'],
    error: 'movement_before_birth',
  });

export function convertToPurchaseDraft(values: z.output<typeof purchaseSchema>): MovementDraft {
  return {
    ...pick(values, ['date', 'toLotId', 'toPaddockId', 'notes']),
    reason: 'purchase',
    animalIds: [],
    newAnimals: convertToAnimalBatch(values),
    deathCause: null,
  };
}
