export * from './farm.ts';
export * from './states.ts';
