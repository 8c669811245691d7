import type { CalendarDate, Instant } from '@aboio/domain/calendar';
import type { Reading, ReadingType } from '@aboio/domain/readings';

import type { FarmScope } from '@/database/context';
import { createKeysetPage, type Page } from '@/database/paging';
import { UNASSIGNED } from '@/features/herd/animalQuery';
import type { SqlParameters } from '@/platform/database';

const PAGE_SIZE = 50;

/** The tables that a `ReadingSummary` is read from. */
export const READING_SUMMARY_TABLES = [
  'readings',
  'photos',
  'animals',
  'lots',
  'paddocks',
  'authors',
];

/** A reading with the names that it refers to. `animalId` and `subjectId` follow a merge. */
export interface ReadingSummary extends Omit<
  Reading,
  'version' | 'createdAt' | 'createdBy' | 'updatedAt' | 'updatedBy' | 'deletedAt'
> {
  subjectId: string | null;
  animalTag: string | null;
  lotName: string | null;
  paddockName: string | null;
  authorName: string | null;
  photoCount: number;
}

export interface ReadingFilter {
  type?: ReadingType | null;
  /** `lotId` and `paddockId` also accept `UNASSIGNED`. */
  lotId?: string | null;
  paddockId?: string | null;
  startDate?: CalendarDate | null;
  problemState?: 'open' | 'resolved' | null;
}

type ReadingCursor = { takenAt: Instant; id: string };

/** Matches the readings of `:subjectId`, and those of its merged duplicates if it is an animal. */
export const HAS_SUBJECT = `readings.subjectId IN (
  SELECT :subjectId UNION SELECT id FROM animals WHERE survivorId = :subjectId
)`;

/** Returns the newest first. */
export function listReadingsWhere(
  { database, farmId }: FarmScope,
  condition: string,
  parameters: SqlParameters = {},
  limit = -1,
): Promise<ReadingSummary[]> {
  // `likely` stops the planner from preferring an index on farmId, which matches most rows.
  return database.getAll<ReadingSummary>(
    `SELECT readings.id, type, score, readings.status, readings.notes, lat, lng, accuracyM,
       takenAt, date, resolvedAt,
       coalesce(animals.survivorId, subjectId) AS subjectId,
       coalesce(animals.survivorId, animalId) AS animalId, survivors.tag AS animalTag,
       readings.lotId, lots.name AS lotName, readings.paddockId, paddocks.name AS paddockName,
       authors.name AS authorName,
       (SELECT count(*) FROM photos WHERE readingId = readings.id AND deletedAt IS NULL) AS photoCount
     FROM readings
     LEFT JOIN animals ON animals.id = animalId
     LEFT JOIN animals AS survivors ON survivors.id = animals.survivorId
     LEFT JOIN lots ON lots.id = readings.lotId
     LEFT JOIN paddocks ON paddocks.id = readings.paddockId
     LEFT JOIN authors ON authors.farmId = readings.farmId AND authors.id = readings.createdBy
     WHERE likely(readings.farmId = :farmId) AND readings.deletedAt IS NULL AND ${condition}
     ORDER BY takenAt DESC, readings.id DESC
     LIMIT :limit`,
    { ...parameters, farmId, limit },
  );
}

export async function findReading(
  scope: FarmScope,
  { readingId }: { readingId: string },
): Promise<ReadingSummary | null> {
  const [reading] = await listReadingsWhere(scope, 'readings.id = :readingId', { readingId });
  return reading ?? null;
}

export function listAnimalReadings(scope: FarmScope, animalId: string): Promise<ReadingSummary[]> {
  return listReadingsWhere(scope, HAS_SUBJECT, { subjectId: animalId });
}

export function listLatestReadings(
  scope: FarmScope,
  { filter, limit }: { filter: ReadingFilter; limit: number },
  cursor: ReadingCursor | null = null,
): Promise<ReadingSummary[]> {
  const conditions = [cursor ? '(takenAt, readings.id) < (:takenAt, :id)' : 'true'];
  const parameters: SqlParameters = { ...cursor };
  for (const column of ['type', 'lotId', 'paddockId'] as const) {
    const value = filter[column];
    if (value) {
      conditions.push(`readings.${column} IS :${column}`);
      parameters[column] = value === UNASSIGNED ? null : value;
    }
  }
  if (filter.startDate) {
    // The bound on takenAt ends the index scan.
    conditions.push(`date >= :startDate AND takenAt >= date(:startDate, '-1 day')`);
    parameters.startDate = filter.startDate;
  }
  if (filter.problemState) {
    conditions.push(filter.problemState === 'open' ? 'isOpenProblem' : 'resolvedAt IS NOT NULL');
  }
  return listReadingsWhere(scope, conditions.join(' AND '), parameters, limit);
}

export async function listReadings(
  scope: FarmScope,
  { filter }: { filter: ReadingFilter },
  cursor: ReadingCursor | null,
): Promise<Page<ReadingSummary, ReadingCursor>> {
  const items = await listLatestReadings(scope, { filter, limit: PAGE_SIZE }, cursor);
  return createKeysetPage(items, PAGE_SIZE, ['takenAt', 'id']);
}

/** Returns the last score of each of the trough's three latest dates, oldest first. */
export async function listRecentTroughScores(
  { database }: FarmScope,
  { subjectId }: { subjectId: string },
): Promise<number[]> {
  // SQLite takes `score` from the row that has the maximum.
  const rows = await database.getAll<{ score: number }>(
    `SELECT score, max(takenAt)
     FROM readings
     WHERE subjectId = :subjectId AND type = 'trough' AND deletedAt IS NULL
     GROUP BY date
     ORDER BY date DESC
     LIMIT 3`,
    { subjectId },
  );
  return rows.map((row) => row.score).reverse();
}
