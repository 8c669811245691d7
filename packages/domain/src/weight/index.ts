export * from './averageDailyGain.ts';
export * from './units.ts';
export * from './weighing.ts';
