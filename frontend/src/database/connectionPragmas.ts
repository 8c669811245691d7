import type { Database } from './Database';

/** Holds what the reports scan on a farm of 50,000 head. A smaller farm never fills it. */
const CACHE_SIZE_KIB = 96 * 1024;
const SMALL_CACHE_SIZE_KIB = 24 * 1024;
/** SQLite's default. */
const CHECKPOINT_PAGE_COUNT = 1000;

/** `synchronous = FULL` keeps a committed record through a sudden loss of battery power. */
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -${CACHE_SIZE_KIB};
  PRAGMA temp_store = MEMORY;
`;

async function runWithPragma<Result>(
  database: Database,
  pragma: { name: string; value: number; defaultValue: number },
  work: () => Promise<Result>,
): Promise<Result> {
  function setPragma(value: number): Promise<void> {
    return database.transact((transaction) =>
      transaction.executeScript(`PRAGMA ${pragma.name} = ${value}`),
    );
  }

  await setPragma(pragma.value);
  try {
    return await work();
  } finally {
    await setPragma(pragma.defaultValue);
  }
}

/** For work that touches each page about once, so that its memory does not grow with the farm. */
export function runWithSmallCache(database: Database, work: () => Promise<void>): Promise<void> {
  const pragma = {
    name: 'cache_size',
    value: -SMALL_CACHE_SIZE_KIB,
    defaultValue: -CACHE_SIZE_KIB,
  };
  return runWithPragma(database, pragma, work);
}

/**
 * For a large commit that the user waits for. It is durable once it is in the write-ahead log, and
 * the next commit, normally the sync's, copies the log into the database file.
 */
export function runWithoutCheckpoint<Result>(
  database: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  const pragma = { name: 'wal_autocheckpoint', value: 0, defaultValue: CHECKPOINT_PAGE_COUNT };
  return runWithPragma(database, pragma, work);
}
