export * from './permissions.ts';
export * from './subscription.ts';
