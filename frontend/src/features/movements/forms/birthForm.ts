import { animalTable, tagSchema } from '@aboio/domain/herd';
import { weightKgSchema } from '@aboio/domain/weight';
import type { z } from 'zod';

import type { MovementDraft } from '../movementDraft';
import { movementFieldsSchema } from './movementFields';

export const birthSchema = movementFieldsSchema.extend({
  ...animalTable.fields.pick({ sex: true, breedId: true, damId: true }).shape,
  /** Null gives the calf a provisional tag. */
  tag: tagSchema.nullable(),
  weightKg: weightKgSchema.nullable(),
});

export function convertToBirthDraft(values: z.output<typeof birthSchema>): MovementDraft {
  const { date, toLotId, toPaddockId, notes, tag, ...traits } = values;
  const calf = { ...traits, category: 'bezerro', birthDate: date } as const;
  return {
    reason: 'birth',
    date,
    toLotId,
    toPaddockId,
    notes,
    animalIds: [],
    newAnimals: tag === null ? { ...calf, headCount: 1, firstTag: null } : { ...calf, tag },
    deathCause: null,
  };
}
