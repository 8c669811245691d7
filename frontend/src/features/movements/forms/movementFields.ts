import type { CalendarDate } from '@aboio/domain/calendar';
import { movementTable } from '@aboio/domain/herd';
import type { z } from 'zod';

import type { DraftReason } from '../movementDraft';

export interface MovementPrefill {
  reason?: DraftReason;
  /** With `purchase`, even an empty array selects registered animals in place of new ones. */
  animalIds?: string[];
  /** Moves the whole lot. */
  lotId?: string;
  /** Moves every animal in the paddock. */
  paddockId?: string;
  toLotId?: string | null;
  toPaddockId?: string | null;
  /** For a birth. */
  damId?: string;
  breedId?: string | null;
}

/** The fields that every movement form has. */
export const movementFieldsSchema = movementTable.fields.pick({
  date: true,
  toLotId: true,
  toPaddockId: true,
  notes: true,
});
export type MovementFieldValues = z.output<typeof movementFieldsSchema>;

export const MOVEMENT_ERROR_FIELDS = {
  date_in_future: 'date',
  movement_before_entry: 'date',
  movement_lot_unavailable: 'toLotId',
  movement_paddock_unavailable: 'toPaddockId',
  movement_destination_required: 'toPaddockId',
} as const;

export function createMovementDefaults(
  { toLotId, toPaddockId }: MovementPrefill,
  today: CalendarDate,
): MovementFieldValues {
  return { date: today, toLotId: toLotId ?? null, toPaddockId: toPaddockId ?? null, notes: '' };
}
