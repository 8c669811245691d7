export * from './vocabulary.ts';
export * from './tables.ts';
