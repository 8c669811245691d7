import type { Instant } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { readingTable, TROUGH_SCORES } from '@aboio/domain/readings';

import { buildUpdate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { listProblemReports } from '../repositories/problemRepository';
import { findReading, type ReadingSummary } from '../repositories/readingRepository';

export const EMPTY_TROUGH = { type: 'trough', score: TROUGH_SCORES.empty, status: null } as const;

export async function getReading(scope: FarmScope, readingId: string): Promise<ReadingSummary> {
  const reading = await findReading(scope, { readingId });
  if (!reading) {
    throw new RuleError('row_not_found', { tableName: readingTable.name, rowId: readingId });
  }
  return reading;
}

/** A null `resolvedAt` opens the problem again. */
export function buildResolution(reports: ReadingSummary[], resolvedAt: Instant | null): Change[] {
  return reports.map((report) => buildUpdate(readingTable, report.id, { resolvedAt }));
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
