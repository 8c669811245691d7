import type { CalendarDate } from '@aboio/domain/calendar';
import { DEATH_CAUSES } from '@aboio/domain/herd';
import { idSchema } from '@aboio/domain/text';
import { z } from 'zod';

import { hasDestination, type MovementDraft } from '../movementDraft';
import type { AnimalSelection } from '../repositories/draftRepository';
import {
  createMovementDefaults,
  movementFieldsSchema,
  type MovementPrefill,
} from './movementFields';

/** The reasons that apply to animals that are already registered. */
export const HERD_MOVEMENT_REASONS = ['transfer', 'sale', 'death', 'purchase'] as const;
export const SELECTION_FIELDS = ['animalIds', 'lotId', 'paddockId'] as const;

export const herdMovementSchema = movementFieldsSchema
  .extend({
    reason: z.enum(HERD_MOVEMENT_REASONS),
    /** The field that says which animals move. */
    selectionField: z.enum(SELECTION_FIELDS),
    animalIds: z.array(z.string()),
    lotId: idSchema.nullable(),
    paddockId: idSchema.nullable(),
    deathCause: z.enum(DEATH_CAUSES).nullable(),
  })
  .superRefine((values, context) => {
    const { selectionField } = values;
    if (!values[selectionField]?.length) {
      context.addIssue({ code: 'custom', path: [selectionField], message: 'required' });
    }
    if (values.reason === 'death' && values.deathCause === null) {
      context.addIssue({ code: 'custom', path: ['deathCause'], message: 'required' });
    }
  });
export type HerdMovementValues = z.output<typeof herdMovementSchema>;

export function createHerdMovementDefaults(
  prefill: MovementPrefill,
  today: CalendarDate,
): HerdMovementValues {
  return {
    ...createMovementDefaults(prefill, today),
    reason: HERD_MOVEMENT_REASONS.find((reason) => reason === prefill.reason) ?? 'transfer',
    selectionField: SELECTION_FIELDS.find((field) => prefill[field]) ?? 'animalIds',
    animalIds: prefill.animalIds ?? [],
    lotId: prefill.lotId ?? null,
    paddockId: prefill.paddockId ?? null,
    deathCause: null,
  };
}

export function getAnimalSelection({
  selectionField,
  animalIds = [],
  lotId,
  paddockId,
}: Partial<HerdMovementValues>): AnimalSelection {
  switch (selectionField) {
    case 'lotId':
      return lotId ? { lotId } : { animalIds: [] };
    case 'paddockId':
      return paddockId ? { paddockId } : { animalIds: [] };
    default:
      return { animalIds };
  }
}

/** Drops the values of fields that `values.reason` hides. */
export function convertToMovementDraft(
  values: HerdMovementValues,
  animalIds: string[],
): MovementDraft {
  const { reason, date, notes } = values;
  return {
    reason,
    date,
    notes,
    animalIds,
    toLotId: hasDestination(reason) ? values.toLotId : null,
    toPaddockId: hasDestination(reason) ? values.toPaddockId : null,
    deathCause: reason === 'death' ? values.deathCause : null,
  };
}
