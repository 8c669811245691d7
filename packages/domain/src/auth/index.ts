export * from './account.ts';
export * from './session.ts';
