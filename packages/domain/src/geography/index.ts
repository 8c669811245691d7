export * from './polygon.ts';
