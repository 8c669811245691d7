export * from './outcome.ts';
export * from './photo.ts';
export * from './reading.ts';
export * from './tables.ts';
export * from './vocabulary.ts';
