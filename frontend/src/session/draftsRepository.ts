import type { SqlReader } from '@/database/Database';

/**
 * Counts, on every farm, the unfinished work that has no op yet: reading forms, pairs held at the
 * chute and fence walks.
 */
export async function countDrafts(database: SqlReader): Promise<number> {
  const { draftCount } = await database.getOne<{ draftCount: number }>(
    `SELECT
       (SELECT COUNT(*) FROM readingDrafts)
       + (SELECT COALESCE(SUM(json_array_length(pairs)), 0)
          FROM unsavedPairs
          CROSS JOIN weighingSessions ON weighingSessions.id = unsavedPairs.sessionId
          WHERE weighingSessions.deletedAt IS NULL AND weighingSessions.endedAt IS NULL)
       + (SELECT COUNT(*)
          FROM fenceDrafts
          CROSS JOIN paddocks ON paddocks.id = fenceDrafts.paddockId
          WHERE paddocks.deletedAt IS NULL AND json_array_length(vertices) > 0)
       AS draftCount`,
  );
  return draftCount;
}
