export * from './errors';
export * from './formatDates';
export * from './formatNumbers';
export * from './instance';
