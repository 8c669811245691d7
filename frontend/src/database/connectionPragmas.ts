import type { Database } from './Database';

/** Holds what the reports scan on a farm of 50,000 head. A smaller farm never fills it. */
const CACHE_SIZE_KIB = 96 * 1024;
const SMALL_CACHE_SIZE_KIB = 24 * 1024;

/** `synchronous = FULL` keeps a committed record through a sudden loss of battery power. */
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -${CACHE_SIZE_KIB};
  PRAGMA temp_store = MEMORY;
`;

function setCacheSize(database: Database, sizeKib: number): Promise<void> {
  return database.transact((transaction) =>
    transaction.executeScript(`PRAGMA cache_size = -${sizeKib}`),
  );
}

/** For work that touches each page about once, so that its memory does not grow with the farm. */
export async function runWithSmallCache(
  database: Database,
  work: () => Promise<void>,
): Promise<void> {
  await setCacheSize(database, SMALL_CACHE_SIZE_KIB);
  try {
    await work();
  } finally {
    await setCacheSize(database, CACHE_SIZE_KIB);
  }
}
