export * from './calendarDate.ts';
export * from './timeZone.ts';
