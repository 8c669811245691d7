/**
 * `synchronous = FULL` keeps a committed record through a sudden loss of battery power. A pull
 * rewrites the same pages in many commits, and a checkpoint every 32 MB copies each of them once.
 */
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA wal_autocheckpoint = 8000;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;
`;
