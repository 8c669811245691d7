import type { Instant } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { readingTable, TROUGH_SCORES } from '@aboio/domain/readings';

import { buildUpdate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { listProblemReports } from '../repositories/problemRepository';
import { findReading, type ReadingSummary } from '../repositories/readingRepository';

const EMPTY_TROUGH = { type: 'trough', score: TROUGH_SCORES.empty, status: null } as const;

type ScoredReading = Pick<ReadingSummary, 'id' | 'score' | 'lotId' | 'paddockId' | 'takenAt'>;

export async function getReading(scope: FarmScope, readingId: string): Promise<ReadingSummary> {
  const reading = await findReading(scope, { readingId });
  if (!reading) {
    throw new RuleError('row_not_found', { tableName: readingTable.name, rowId: readingId });
  }
  return reading;
}

/** A null `resolvedAt` opens the problem again. */
function buildResolution(reports: ReadingSummary[], resolvedAt: Instant | null): Change[] {
  return reports.map((report) => buildUpdate(readingTable, report.id, { resolvedAt }));
}

/** Returns the lot or paddock of a trough that has feed, and null for any other reading. */
function getFedSubjectId({ score, lotId, paddockId }: ScoredReading): string | null {
  return score !== null && score !== TROUGH_SCORES.empty ? (lotId ?? paddockId) : null;
}

async function listEarlierEmptyReports(
  scope: FarmScope,
  reading: ScoredReading,
  resolvedAt: Instant | null,
): Promise<ReadingSummary[]> {
  const subjectId = getFedSubjectId(reading);
  if (subjectId === null) {
    return [];
  }
  const reports = await listProblemReports(scope, { ...EMPTY_TROUGH, subjectId, resolvedAt });
  return reports.filter(({ id, takenAt }) => id !== reading.id && takenAt <= reading.takenAt);
}

/** Feed in a trough resolves the earlier reports that it was empty. */
export async function buildFeedResolution(
  scope: FarmScope,
  reading: ScoredReading,
): Promise<Change[]> {
  return buildResolution(await listEarlierEmptyReports(scope, reading, null), reading.takenAt);
}

/** Opens again the empty-trough reports that `reading` resolved. */
export async function buildFeedReversal(
  scope: FarmScope,
  reading: ScoredReading,
): Promise<Change[]> {
  return buildResolution(await listEarlierEmptyReports(scope, reading, reading.takenAt), null);
}

export async function buildFeedCorrection(
  scope: FarmScope,
  saved: ScoredReading,
  edited: ScoredReading,
): Promise<Change[]> {
  if (getFedSubjectId(saved) === getFedSubjectId(edited)) {
    return [];
  }
  return [
    ...(await buildFeedReversal(scope, saved)),
    ...(await buildFeedResolution(scope, edited)),
  ];
}

export async function setProblemResolved(
  context: FarmContext,
  { readingId, isResolved }: { readingId: string; isResolved: boolean },
): Promise<void> {
  const resolvedAt = isResolved ? context.clock.now().toISOString() : null;
  await saveChanges(context, async (scope) => {
    const reports = await listProblemReports(scope, await getReading(scope, readingId));
    return buildResolution(reports, resolvedAt);
  });
}
