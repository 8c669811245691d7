export * from './apiError.ts';
export * from './RuleError.ts';
