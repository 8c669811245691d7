import { MAX_WEIGHT_KG, requiresWeightConfirmation } from '@aboio/domain/weight';
import {
  isPaired,
  type PairedVisit,
  type PairingState,
  type Visit,
} from '@aboio/domain/weighingSessions';

import type { ChuteAnimal } from '../repositories/chuteRepository';

export type ChuteVisit = Visit<ChuteAnimal>;

export interface SavedVisit extends PairedVisit<ChuteAnimal> {
  weighingId: string;
}

export interface ChuteSnapshot {
  pairing: PairingState<ChuteAnimal>;
  lastSaved: SavedVisit | null;
}

export type ChuteWarning =
  | 'twoEids'
  | 'unknownEid'
  | 'leftHerd'
  | 'repeat'
  | 'outOfRange'
  | 'uncertainWeight'
  | 'uncertainAnimal'
  | 'weightChange';

export interface DisplayedVisit {
  visit: ChuteVisit;
  phase: 'live' | 'queued' | 'saved';
}

function findWeightWarning(visit: ChuteVisit, weightKg: number): ChuteWarning | null {
  if (weightKg > MAX_WEIGHT_KG) return 'outOfRange';
  if (visit.isWeightUncertain) return 'uncertainWeight';
  if (visit.isAnimalUncertain) return 'uncertainAnimal';
  const lastWeightKg = visit.animal?.record?.lastWeightKg ?? null;
  return requiresWeightConfirmation(lastWeightKg, weightKg) ? 'weightChange' : null;
}

/** Returns why `visit` needs the user. A visit with a warning is never saved automatically. */
export function findWarning(visit: ChuteVisit): ChuteWarning | null {
  const { animal, weightKg } = visit;
  if (animal === null) return null;
  if (visit.conflictingAnimal) return 'twoEids';
  if (animal.record === null) return 'unknownEid';
  if (animal.record.status !== 'active') return 'leftHerd';
  if (animal.sessionWeightKg !== null) return 'repeat';
  return weightKg === null ? null : findWeightWarning(visit, weightKg);
}

/** Returns the last visit if it ended without an EID or without a stable weight. */
export function findMissedVisit({ pairing: { previous } }: ChuteSnapshot): ChuteVisit | null {
  return previous && !isPaired(previous) ? previous : null;
}

/**
 * A saved animal stays on screen while it is on the scale, because its gate is still to be opened.
 * Otherwise the oldest unsaved pair comes first, so the save button keeps its target.
 */
export function selectDisplayedVisit({ pairing, lastSaved }: ChuteSnapshot): DisplayedVisit {
  const { current, queued, isLoaded, loadOwnerId } = pairing;
  const isIdle = current.animal === null && !isLoaded && queued.length === 0;
  const isLastVisit = lastSaved?.id === pairing.previous?.id;
  if (lastSaved && ((isLoaded && loadOwnerId === lastSaved.id) || (isIdle && isLastVisit))) {
    return { visit: lastSaved, phase: 'saved' };
  }
  return queued[0] ? { visit: queued[0], phase: 'queued' } : { visit: current, phase: 'live' };
}
