import { SYNC_MIGRATION } from './001-sync';
import { HERD_MIGRATION } from './002-herd';
import { WEIGHING_SESSIONS_MIGRATION } from './003-weighingSessions';
import { READINGS_MIGRATION } from './004-readings';
import { FINANCE_MIGRATION } from './005-finance';
import { HUSBANDRY_MIGRATION } from './006-husbandry';
import { RESTORE_MIGRATION } from './007-restore';
import { REPORT_INDEXES_MIGRATION } from './008-reportIndexes';

/** Append only: `PRAGMA user_version` holds the count of the migrations that a file has had. */
export const MIGRATIONS: readonly string[] = [
  SYNC_MIGRATION,
  HERD_MIGRATION,
  WEIGHING_SESSIONS_MIGRATION,
  READINGS_MIGRATION,
  FINANCE_MIGRATION,
  HUSBANDRY_MIGRATION,
  RESTORE_MIGRATION,
  REPORT_INDEXES_MIGRATION,
];
