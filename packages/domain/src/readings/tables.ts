import type { TableDefinition } from '../tables/index.ts';

export const READING_TABLES: readonly TableDefinition[] = [];
