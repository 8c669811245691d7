export * from './bands.ts';
export * from './occupation.ts';
export * from './periods.ts';
export * from './production.ts';
export * from './projection.ts';
export * from './ratio.ts';
