import type { CalendarDate } from '@aboio/domain/calendar';
import type { DeathCause, MovementReason } from '@aboio/domain/herd';

/** A movement that is filled in and not yet saved. It is serializable, so a route can carry it. */
export interface MovementDraft {
  reason: Exclude<MovementReason, 'registration'>;
  date: CalendarDate;
  /** Animals that are already registered. Empty when the movement brings new ones. */
  animalIds: string[];
  toLotId: string | null;
  toPaddockId: string | null;
  deathCause: DeathCause | null;
  notes: string;
}
