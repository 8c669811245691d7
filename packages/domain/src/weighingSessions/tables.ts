import type { TableDefinition } from '../tables/index.ts';

export const WEIGHING_SESSION_TABLES: readonly TableDefinition[] = [];
