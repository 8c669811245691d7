import type { CalendarDate } from '@aboio/domain/calendar';
import type { DeathCause, MovementReason } from '@aboio/domain/herd';

import type { AnimalRegistration } from '@/features/herd/services/registerAnimal';
import type { AnimalBatch } from '@/features/herd/services/registerAnimalBatch';

export const DRAFT_REASONS = ['transfer', 'purchase', 'sale', 'birth', 'death'] as const;
export type DraftReason = (typeof DRAFT_REASONS)[number];

/** A movement that is filled in and not yet saved. It is serializable, so a route can carry it. */
export interface MovementDraft {
  reason: DraftReason;
  date: CalendarDate;
  /** Animals that are already registered. Empty when the draft has `newAnimals`. */
  animalIds: string[];
  /** The animals that a purchase or birth registers. */
  newAnimals?: AnimalBatch | AnimalRegistration;
  toLotId: string | null;
  toPaddockId: string | null;
  deathCause: DeathCause | null;
  notes: string;
  /** Set when the draft is a saved movement with a corrected date. */
  movementId?: string;
}

export function countNewAnimals({ newAnimals }: Pick<MovementDraft, 'newAnimals'>): number {
  if (!newAnimals) {
    return 0;
  }
  return 'headCount' in newAnimals ? newAnimals.headCount : 1;
}

/** A sold or dead animal goes to no lot or paddock. */
export function hasDestination(reason: MovementReason): boolean {
  return reason !== 'sale' && reason !== 'death';
}
