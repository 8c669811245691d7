import type { CalendarDate } from '../calendar/index.ts';
import { compareText } from '../text/index.ts';
import type { Movement, MovementReason } from './movement.ts';

export type MovementEvent = Pick<
  Movement,
  'id' | 'reason' | 'date' | 'recordedAt' | 'toLotId' | 'toPaddockId'
>;

/** Where an animal was from `startDate` until the day before `endDate`. */
export interface Placement {
  movementId: string;
  /** The effect on this animal. Only its first placement is a registration, birth or purchase. */
  reason: MovementReason;
  status: 'active' | 'sold' | 'dead';
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  /** A sold or dead animal keeps its last lot and paddock. */
  lotId: string | null;
  paddockId: string | null;
  fromLotId: string | null;
  fromPaddockId: string | null;
}

/** Returns one animal's placements in chronological order. The last one is its current state. */
export function derivePlacements(
  movements: readonly MovementEvent[],
  firstWeighingDate: CalendarDate | null,
): Placement[] {
  const orderedMovements = [...movements].sort(compareMovements);
  const registration = orderedMovements.find(({ reason }) => reason === 'registration');
  const entry =
    orderedMovements.find(({ reason }) => reason === 'birth' || reason === 'purchase') ??
    registration;
  if (!entry) {
    return [];
  }

  const startDate =
    entry === registration
      ? findEarliestDate(entry.date, [orderedMovements[0]?.date, firstWeighingDate])
      : entry.date;
  let current: Placement = {
    movementId: entry.id,
    reason: entry.reason,
    status: 'active',
    startDate,
    endDate: null,
    // A birth or purchase recorded for a registered animal replaces the registration.
    lotId: entry.toLotId ?? registration?.toLotId ?? null,
    paddockId: entry.toPaddockId ?? registration?.toPaddockId ?? null,
    fromLotId: null,
    fromPaddockId: null,
  };

  const endedPlacements: Placement[] = [];
  for (const movement of orderedMovements) {
    if (movement !== entry && movement !== registration && current.status === 'active') {
      const next = applyMovement(current, movement);
      endedPlacements.push({ ...current, endDate: next.startDate });
      current = next;
    }
  }
  return [...endedPlacements, current];
}

function applyMovement(current: Placement, movement: MovementEvent): Placement {
  const next: Placement = {
    ...current,
    movementId: movement.id,
    startDate: movement.date > current.startDate ? movement.date : current.startDate,
    fromLotId: current.lotId,
    fromPaddockId: current.paddockId,
  };
  switch (movement.reason) {
    case 'sale':
      return { ...next, reason: 'sale', status: 'sold' };
    case 'death':
      return { ...next, reason: 'death', status: 'dead' };
    default:
      return {
        ...next,
        reason: 'transfer',
        lotId: movement.toLotId ?? current.lotId,
        paddockId: movement.toPaddockId ?? current.paddockId,
      };
  }
}

function compareMovements(left: MovementEvent, right: MovementEvent): number {
  return (
    compareText(left.date, right.date) ||
    compareText(left.recordedAt, right.recordedAt) ||
    compareText(left.id, right.id)
  );
}

function findEarliestDate(
  date: CalendarDate,
  candidates: (CalendarDate | null | undefined)[],
): CalendarDate {
  return candidates.reduce<CalendarDate>(
    (earliest, candidate) => (candidate && candidate < earliest ? candidate : earliest),
    date,
  );
}
