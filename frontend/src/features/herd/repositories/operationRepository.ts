import type { FarmScope } from '@/database/context';

/** Grows with each change saved on this phone, and is unaffected by a sync. */
export async function getLastOperationSequence({ database }: FarmScope): Promise<number> {
  const row = await database.getFirst<{ seq: number }>(
    "SELECT seq FROM sqlite_sequence WHERE name = 'syncOperations'",
  );
  return row?.seq ?? 0;
}
