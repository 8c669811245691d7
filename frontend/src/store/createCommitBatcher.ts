import type { CommitListener } from '@/database/Database';

/** Runs `flush` one call at a time. The commits that arrive meanwhile share its next call. */
export function createCommitBatcher(
  flush: (tableNames: string[]) => Promise<void>,
): CommitListener {
  let queuedNames: Set<string> | null = null;
  let latestFlush = Promise.resolve();

  function flushQueuedNames(): Promise<void> {
    const tableNames = [...(queuedNames ?? [])];
    queuedNames = null;
    return flush(tableNames);
  }

  return (tableNames) => {
    if (!queuedNames) {
      latestFlush = latestFlush.then(flushQueuedNames);
    }
    queuedNames = new Set([...(queuedNames ?? []), ...tableNames]);
  };
}
