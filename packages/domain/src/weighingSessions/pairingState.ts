import type { ScaleReading } from '../devices/index.ts';

/** The pairing rule compares animals by `id` and carries their other fields along. */
export interface Identified {
  id: string;
}

/** One animal's passage over the scale. */
export interface Visit<Animal extends Identified> {
  id: number;
  animal: Animal | null;
  /** A second animal that was read under the same load. The user must choose between the two. */
  conflictingAnimal: Animal | null;
  weightKg: number | null;
  /** The EID may be another animal's. Reading it again under a stable weight clears this. */
  isAnimalUncertain: boolean;
  /** The weight may be the previous animal's. Only the user can accept it. */
  isWeightUncertain: boolean;
}

export interface Pair<Animal extends Identified> {
  animal: Animal;
  weightKg: number;
}

export type PairedVisit<Animal extends Identified> = Visit<Animal> & Pair<Animal>;

export interface PairingState<Animal extends Identified> {
  current: Visit<Animal>;
  previous: Visit<Animal> | null;
  /** Visits that ended with an unsaved pair, oldest first. No later reading changes them. */
  queued: PairedVisit<Animal>[];
  isLoaded: boolean;
  /** The weight on the scale, or null while it is empty or unstable. */
  stableKg: number | null;
  /** The visit that used the load. No other visit gets a weight until the scale unloads. */
  loadOwnerId: number | null;
  /** The weight of an earlier animal that may still be on the scale, or be on it again. */
  residualKg: number | null;
  /** True when an animal may have crossed the scale unnoticed since the last pair was made. */
  mayHaveMissedAnimal: boolean;
}

export type PairingEvent<Animal extends Identified> =
  | { type: 'eidRead'; animal: Animal }
  | { type: 'weightRead'; reading: ScaleReading }
  /** No EID has been read for so long that another animal may have taken the last one's turn. */
  | { type: 'eidExpired' }
  /** Readings may have been missed: the scale dropped or connected, or the app was not listening. */
  | { type: 'interrupted' }
  | { type: 'animalSelected'; visitId: number; animal: Animal }
  /** Replaces the fields of the animal with the same id. */
  | { type: 'animalUpdated'; animal: Animal }
  /** The user replaces the paired weight with the one now on the scale. */
  | { type: 'weightRetaken'; visitId: number }
  | ({ type: 'saved'; visitId: number } & Pair<Animal>)
  | { type: 'undone'; visitId: number }
  | { type: 'discarded'; visitId: number };

const EARLIER_RUN_VISIT_ID = 0;

export function createVisit<Animal extends Identified>(id: number): Visit<Animal> {
  return {
    id,
    animal: null,
    conflictingAnimal: null,
    weightKg: null,
    isAnimalUncertain: false,
    isWeightUncertain: false,
  };
}

export function createPairingState<Animal extends Identified>(): PairingState<Animal> {
  return {
    current: createVisit(1),
    previous: null,
    queued: [],
    isLoaded: false,
    stableKg: null,
    loadOwnerId: null,
    residualKg: null,
    mayHaveMissedAnimal: false,
  };
}

/**
 * For a session that already has pairs. The last animal may still be on the scale, and the user
 * must confirm each of `unsavedPairs`.
 */
export function resumePairingState<Animal extends Identified>(
  unsavedPairs: readonly Pair<Animal>[],
): PairingState<Animal> {
  return {
    ...createPairingState<Animal>(),
    queued: unsavedPairs.map((pair, index) => ({
      ...createVisit<Animal>(index + 1),
      ...pair,
      isAnimalUncertain: true,
    })),
    current: createVisit(unsavedPairs.length + 1),
    loadOwnerId: EARLIER_RUN_VISIT_ID,
  };
}

export function isPaired<Animal extends Identified>(
  visit: Visit<Animal>,
): visit is PairedVisit<Animal> {
  return visit.animal !== null && visit.weightKg !== null;
}

export function isIdentityCertain(visit: Visit<Identified>): boolean {
  return visit.animal !== null && visit.conflictingAnimal === null && !visit.isAnimalUncertain;
}

/** Oldest first. */
export function listUnsavedPairs<Animal extends Identified>(
  state: PairingState<Animal>,
): PairedVisit<Animal>[] {
  return [...state.queued, state.current].filter(isPaired);
}
