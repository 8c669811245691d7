import type { TableDefinition } from '../tables/index.ts';
import { photoTable } from './photo.ts';
import { readingTable } from './reading.ts';

export const READING_TABLES: readonly TableDefinition[] = [readingTable, photoTable];
