export * from './breedingState.ts';
export * from './calvings.ts';
export * from './tables.ts';
