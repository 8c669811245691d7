import {
  createVisit,
  type Identified,
  type Pair,
  type PairingEvent,
  type PairingState as State,
  type Visit,
} from './pairingState.ts';
import {
  applyEid,
  applyInterruption,
  applyWeight,
  endVisit,
  expireEid,
  fillWeight,
  resetCurrentVisit,
  updateCurrentVisit,
} from './pairingTransitions.ts';

function removeQueued<A extends Identified>(state: State<A>, visitId: number): State<A> {
  return { ...state, queued: state.queued.filter(({ id }) => id !== visitId) };
}

function updateVisits<A extends Identified>(
  state: State<A>,
  isMatch: (visit: Visit<A>) => boolean,
  fields: Partial<Omit<Visit<A>, 'weightKg'>> & { animal: A },
): State<A> {
  const queued = state.queued.map((visit) => (isMatch(visit) ? { ...visit, ...fields } : visit));
  return updateCurrentVisit({ ...state, queued }, isMatch(state.current) ? fields : {});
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
  return state.current.animal
    ? state
    : updateCurrentVisit(state, { animal, isAnimalUncertain: true });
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

/** Frees the load for the right EID, unless the next animal has already been read. */
function applyUndo<A extends Identified>(state: State<A>, visitId: number): State<A> {
  if (state.loadOwnerId !== visitId || state.current.animal !== null) {
    return state;
  }
  return updateCurrentVisit(
    { ...state, loadOwnerId: null, previous: null },
    { isWeightUncertain: true },
  );
}

/** A discarded animal may stay on the scale while the EID of the one behind it is read. */
function applyDiscard<A extends Identified>(state: State<A>, visitId: number): State<A> {
  const { current, residualKg } = state;
  return current.id === visitId
    ? resetCurrentVisit({ ...state, residualKg: current.weightKg ?? residualKg })
    : removeQueued(state, visitId);
}

function applyEvent<A extends Identified>(state: State<A>, event: PairingEvent<A>): State<A> {
  switch (event.type) {
    case 'eidRead':
      return applyEid(state, event.animal);
    case 'weightRead':
      return applyWeight(state, event.reading);
    case 'eidExpired':
      return expireEid(state);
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
        ? updateCurrentVisit(state, { weightKg: null })
        : state;
    case 'saved':
      return applySave(state, event.visitId, event);
    case 'undone':
      return applyUndo(state, event.visitId);
    case 'discarded':
      return applyDiscard(state, event.visitId);
  }
}

/** Decides which weight belongs to which animal. docs/devices.md states the rule. */
export function reducePairing<A extends Identified>(
  state: State<A>,
  event: PairingEvent<A>,
): State<A> {
  return fillWeight(applyEvent(state, event));
}
