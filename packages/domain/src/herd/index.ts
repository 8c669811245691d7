export * from './animal.ts';
export * from './breed.ts';
export * from './category.ts';
export * from './identification.ts';
export * from './lot.ts';
export * from './movement.ts';
export * from './paddock.ts';
export * from './placement.ts';
