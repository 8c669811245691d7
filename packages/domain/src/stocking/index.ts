export * from './grazingPeriods.ts';
export * from './herdTotals.ts';
export * from './occupancy.ts';
export * from './stockingRate.ts';
