export * from './parseDecimal.ts';
export * from './roundToDecimals.ts';
