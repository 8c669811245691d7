import type { ScaleReading } from '../devices/index.ts';
import { MIN_WEIGHT_KG } from '../weight/index.ts';
import {
  createVisit,
  type Identified,
  isIdentityCertain,
  isPaired,
  type Pair,
  type PairingEvent,
  type PairingState as State,
  type Visit,
} from './pairingState.ts';

/** Two stable weights that differ by no more than this may be the same load. */
const SAME_LOAD_TOLERANCE_KG = 2;

export function isSameLoad(leftKg: number | null, rightKg: number | null): boolean {
  return (
    leftKg !== null && rightKg !== null && Math.abs(leftKg - rightKg) <= SAME_LOAD_TOLERANCE_KG
  );
}

function updateCurrent<A extends Identified>(state: State<A>, fields: Partial<Visit<A>>): State<A> {
  return { ...state, current: { ...state.current, ...fields } };
}

function resetCurrent<A extends Identified>(state: State<A>): State<A> {
  return { ...state, current: createVisit(state.current.id + 1) };
}

function removeQueued<A extends Identified>(state: State<A>, visitId: number): State<A> {
  return { ...state, queued: state.queued.filter(({ id }) => id !== visitId) };
}

/** Starts the next visit. A pair is queued, and keeps the load that is on the scale. */
function endVisit<A extends Identified>(state: State<A>): State<A> {
  const { current, queued } = state;
  const next = { ...resetCurrent(state), previous: current };
  return isPaired(current)
    ? {
        ...next,
        queued: [...queued, current],
        loadOwnerId: current.id,
        residualKg: current.weightKg,
      }
    : next;
}

/** True for the animal that was just weighed, whose chip stays in range as it walks away. */
function isJustWeighed({ previous }: State<Identified>, animal: Identified): boolean {
  return previous !== null && isPaired(previous) && previous.animal.id === animal.id;
}

/** A paired weight follows only a small drift: a larger change is an animal stepping on or off. */
function fillWeight<A extends Identified>(state: State<A>): State<A> {
  const { current, stableKg } = state;
  const isAvailable = stableKg !== null && state.loadOwnerId === null;
  const isAccepted = current.weightKg === null || isSameLoad(current.weightKg, stableKg);
  if (current.animal === null || !isAvailable || !isAccepted) {
    return state;
  }
  return updateCurrent(state, {
    weightKg: stableKg,
    isWeightUncertain: current.isWeightUncertain || isSameLoad(state.residualKg, stableKg),
  });
}

function applyFirstChip<A extends Identified>(state: State<A>, animal: A): State<A> {
  const { previous } = state;
  const mayHaveLeft =
    previous !== null && (!isIdentityCertain(previous) || previous.animal?.id === animal.id);
  const hasStableLoad = state.stableKg !== null && state.loadOwnerId === null;
  const isAnimalUncertain = isJustWeighed(state, animal) || (mayHaveLeft && !hasStableLoad);
  return updateCurrent(state, { animal, weightKg: null, isAnimalUncertain });
}

function applySecondChip<A extends Identified>(state: State<A>, animal: A): State<A> {
  if (isPaired(state.current) && isIdentityCertain(state.current)) {
    return updateCurrent(endVisit(state), { animal });
  }
  if (state.isLoaded && state.loadOwnerId === null) {
    return updateCurrent(state, { conflictingAnimal: animal });
  }
  return updateCurrent(resetCurrent(state), { animal, isAnimalUncertain: true });
}

function applyChip<A extends Identified>(state: State<A>, animal: A): State<A> {
  const { current } = state;
  if (isJustWeighed(state, animal)) {
    const isStillOnScale = state.isLoaded && state.loadOwnerId !== null;
    return current.animal || isStillOnScale ? state : applyFirstChip(state, animal);
  }
  if (current.animal === null || isJustWeighed(state, current.animal)) {
    return applyFirstChip(state, animal);
  }
  if (current.animal.id !== animal.id) {
    return applySecondChip(state, animal);
  }
  return isSameLoad(current.weightKg, state.stableKg)
    ? updateCurrent(state, { isAnimalUncertain: false })
    : state;
}

function applyWeight<A extends Identified>(
  state: State<A>,
  { kg, stable }: ScaleReading,
): State<A> {
  if (kg >= MIN_WEIGHT_KG) {
    return { ...state, isLoaded: true, stableKg: stable ? kg : null };
  }
  const next = state.isLoaded && state.loadOwnerId === null ? endVisit(state) : state;
  // An animal that jumps also gives an unstable zero, and then its own weight again.
  const residualKg = stable ? null : next.residualKg;
  return { ...next, isLoaded: false, stableKg: null, loadOwnerId: null, residualKg };
}

function expireChip<A extends Identified>(state: State<A>): State<A> {
  const isAwaitingWeight = state.current.animal !== null && state.current.weightKg === null;
  return isAwaitingWeight ? updateCurrent(state, { isAnimalUncertain: true }) : state;
}

function applyInterruption<A extends Identified>(state: State<A>): State<A> {
  const next = isPaired(state.current) ? endVisit(state) : expireChip(state);
  return { ...next, isLoaded: false, stableKg: null };
}

function updateVisits<A extends Identified>(
  state: State<A>,
  isMatch: (visit: Visit<A>) => boolean,
  fields: Partial<Omit<Visit<A>, 'weightKg'>> & { animal: A },
): State<A> {
  const queued = state.queued.map((visit) => (isMatch(visit) ? { ...visit, ...fields } : visit));
  return updateCurrent({ ...state, queued }, isMatch(state.current) ? fields : {});
}

function applySelection<A extends Identified>(
  state: State<A>,
  visitId: number,
  animal: A,
): State<A> {
  const isMatch = (visit: Visit<A>): boolean => visit.id === visitId;
  if ([...state.queued, state.current].some(isMatch)) {
    return updateVisits(state, isMatch, {
      animal,
      conflictingAnimal: null,
      isAnimalUncertain: false,
    });
  }
  // The visit ended while the user was choosing, so the animal may have left with it.
  return state.current.animal ? state : updateCurrent(state, { animal, isAnimalUncertain: true });
}

function applySave<A extends Identified>(
  state: State<A>,
  visitId: number,
  pair: Pair<A>,
): State<A> {
  const savedVisit = { ...createVisit<A>(visitId), animal: pair.animal, weightKg: pair.weightKg };
  if (state.current.id === visitId) {
    return removeQueued(endVisit({ ...state, current: savedVisit }), visitId);
  }
  const previous = state.previous?.id === visitId ? savedVisit : state.previous;
  return removeQueued({ ...state, previous }, visitId);
}

/** Frees the load for the right chip, unless the next animal has already been read. */
function applyUndo<A extends Identified>(state: State<A>, visitId: number): State<A> {
  if (state.loadOwnerId !== visitId || state.current.animal !== null) {
    return state;
  }
  return updateCurrent(
    { ...state, loadOwnerId: null, previous: null },
    { isWeightUncertain: true },
  );
}

function applyEvent<A extends Identified>(state: State<A>, event: PairingEvent<A>): State<A> {
  switch (event.type) {
    case 'chipRead':
      return applyChip(state, event.animal);
    case 'weightRead':
      return applyWeight(state, event.reading);
    case 'chipExpired':
      return expireChip(state);
    case 'interrupted':
      return applyInterruption(state);
    case 'animalSelected':
      return applySelection(state, event.visitId, event.animal);
    case 'animalUpdated':
      return updateVisits(state, ({ animal }) => animal?.id === event.animal.id, {
        animal: event.animal,
      });
    case 'weightRetaken':
      return state.current.id === event.visitId && state.stableKg !== null
        ? updateCurrent(state, { weightKg: null })
        : state;
    case 'saved':
      return applySave(state, event.visitId, event);
    case 'undone':
      return applyUndo(state, event.visitId);
    case 'discarded':
      return state.current.id === event.visitId
        ? resetCurrent(state)
        : removeQueued(state, event.visitId);
  }
}

/** Decides which weight belongs to which animal. docs/devices.md states the rule. */
export function reducePairing<A extends Identified>(
  state: State<A>,
  event: PairingEvent<A>,
): State<A> {
  return fillWeight(applyEvent(state, event));
}
