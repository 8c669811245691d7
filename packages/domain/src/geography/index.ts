export * from './labels.ts';
export * from './polygon.ts';
export * from './viewport.ts';
