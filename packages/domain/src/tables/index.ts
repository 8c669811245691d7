export * from './policies.ts';
export * from './tableDefinition.ts';
