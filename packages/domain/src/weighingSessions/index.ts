export * from './drafting.ts';
export * from './pairingReducer.ts';
export * from './pairingState.ts';
export { isSameLoad } from './pairingTransitions.ts';
export * from './summary.ts';
export * from './tables.ts';
