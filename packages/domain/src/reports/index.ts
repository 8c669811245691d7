export * from './periods.ts';
export * from './ratio.ts';
