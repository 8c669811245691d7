import type { ScaleReading } from '../devices/index.ts';
import { MIN_WEIGHT_KG } from '../weight/index.ts';
import {
  createVisit,
  type Identified,
  isIdentityCertain,
  isPaired,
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

export function updateCurrentVisit<A extends Identified>(
  state: State<A>,
  fields: Partial<Visit<A>>,
): State<A> {
  return { ...state, current: { ...state.current, ...fields } };
}

export function resetCurrentVisit<A extends Identified>(state: State<A>): State<A> {
  return { ...state, current: createVisit(state.current.id + 1) };
}

/** Starts the next visit. A pair is queued, and keeps the load that is on the scale. */
export function endVisit<A extends Identified>(state: State<A>): State<A> {
  const { current, queued } = state;
  const next = { ...resetCurrentVisit(state), previous: current };
  return isPaired(current)
    ? {
        ...next,
        queued: [...queued, current],
        loadOwnerId: current.id,
        residualKg: current.weightKg,
      }
    : next;
}

/** True for the animal that was just weighed, whose EID stays in range as it walks away. */
function isJustWeighed({ previous }: State<Identified>, animal: Identified): boolean {
  return previous !== null && isPaired(previous) && previous.animal.id === animal.id;
}

/** A paired weight follows only a small drift: a larger change is an animal stepping on or off. */
export function fillWeight<A extends Identified>(state: State<A>): State<A> {
  const { current, stableKg } = state;
  const isAvailable = stableKg !== null && state.loadOwnerId === null;
  const isAccepted = current.weightKg === null || isSameLoad(current.weightKg, stableKg);
  if (current.animal === null || !isAvailable || !isAccepted) {
    return state;
  }
  const mayHaveMissedAnimal = state.mayHaveMissedAnimal && current.weightKg !== null;
  return updateCurrentVisit(
    { ...state, mayHaveMissedAnimal },
    {
      weightKg: stableKg,
      isWeightUncertain: current.isWeightUncertain || isSameLoad(state.residualKg, stableKg),
    },
  );
}

/** True when the EID belongs to the unused load on the scale or, if there is none, to the next. */
function isEidCertain(state: State<Identified>, animal: Identified): boolean {
  if (state.stableKg !== null && state.loadOwnerId === null) {
    return !isJustWeighed(state, animal);
  }
  const { previous } = state;
  const mayBePrevious =
    previous !== null && (!isIdentityCertain(previous) || previous.animal?.id === animal.id);
  const mayBeTheUsedLoad =
    state.loadOwnerId !== null && !isSameLoad(state.residualKg, state.stableKg);
  return !state.mayHaveMissedAnimal && !mayBePrevious && !mayBeTheUsedLoad;
}

function applyFirstEid<A extends Identified>(state: State<A>, animal: A): State<A> {
  const isAnimalUncertain = !isEidCertain(state, animal);
  return updateCurrentVisit(state, { animal, weightKg: null, isAnimalUncertain });
}

function applySecondEid<A extends Identified>(state: State<A>, animal: A): State<A> {
  if (isPaired(state.current) && isIdentityCertain(state.current)) {
    return applyFirstEid(endVisit(state), animal);
  }
  if (state.isLoaded && state.loadOwnerId === null) {
    return updateCurrentVisit(state, { conflictingAnimal: animal });
  }
  return updateCurrentVisit(resetCurrentVisit(state), { animal, isAnimalUncertain: true });
}

/** The animal that was just weighed is still in range, so the next load may be that animal again. */
function applyLateEid<A extends Identified>(state: State<A>, animal: A): State<A> {
  const isStillOnScale = state.isLoaded && state.loadOwnerId !== null;
  if (isStillOnScale) {
    return state;
  }
  const next = { ...state, residualKg: state.stableKg ?? state.previous?.weightKg ?? null };
  return state.current.animal ? next : applyFirstEid(next, animal);
}

export function applyEid<A extends Identified>(state: State<A>, animal: A): State<A> {
  const { current } = state;
  if (isJustWeighed(state, animal)) {
    return applyLateEid(state, animal);
  }
  if (current.animal === null || isJustWeighed(state, current.animal)) {
    return applyFirstEid(state, animal);
  }
  if (current.animal.id !== animal.id) {
    return applySecondEid(state, animal);
  }
  return isSameLoad(current.weightKg, state.stableKg)
    ? updateCurrentVisit(state, { isAnimalUncertain: false })
    : state;
}

export function applyWeight<A extends Identified>(
  state: State<A>,
  { kg, stable }: ScaleReading,
): State<A> {
  if (kg >= MIN_WEIGHT_KG) {
    const loaded = { ...state, isLoaded: true, stableKg: stable ? kg : null };
    const pairedKg = state.loadOwnerId === null ? state.current.weightKg : state.residualKg;
    const isLoadUsed = state.loadOwnerId !== null || pairedKg !== null;
    // Another animal may have stepped on before the scale reached zero.
    return stable && isLoadUsed && !isSameLoad(pairedKg, kg)
      ? expireEid({ ...loaded, mayHaveMissedAnimal: true })
      : loaded;
  }
  const next = state.isLoaded && state.loadOwnerId === null ? endVisit(state) : state;
  // An animal that jumps gives an unstable zero, and then its own weight again. One that backs off
  // and returns gives a stable zero, which therefore proves nothing about an EID read before it.
  const { animal } = next.current;
  const hasEarlyEid = animal !== null && !isJustWeighed(next, animal);
  const residualKg = stable && !hasEarlyEid ? null : next.residualKg;
  return { ...next, isLoaded: false, stableKg: null, loadOwnerId: null, residualKg };
}

export function expireEid<A extends Identified>(state: State<A>): State<A> {
  const isAwaitingWeight = state.current.animal !== null && state.current.weightKg === null;
  return isAwaitingWeight ? updateCurrentVisit(state, { isAnimalUncertain: true }) : state;
}

export function applyInterruption<A extends Identified>(state: State<A>): State<A> {
  const next = isPaired(state.current) ? endVisit(state) : expireEid(state);
  const mayHaveMissedAnimal = next.mayHaveMissedAnimal || state.isLoaded;
  return { ...next, isLoaded: false, stableKg: null, mayHaveMissedAnimal };
}
