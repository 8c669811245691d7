export * from './normalization.ts';
export * from './schemas.ts';
