export * from './schedule.ts';
export * from './tables.ts';
