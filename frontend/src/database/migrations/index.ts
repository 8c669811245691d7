import { SYNC_MIGRATION } from './001-sync';
import { HERD_MIGRATION } from './002-herd';

/** Append only: `PRAGMA user_version` holds the count of the migrations that a file has had. */
export const MIGRATIONS: readonly string[] = [SYNC_MIGRATION, HERD_MIGRATION];
