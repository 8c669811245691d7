import type { CalendarDate } from '@aboio/domain/calendar';
import { getReadingSeverity } from '@aboio/domain/readings';
import { keyBy, partition } from 'es-toolkit';

import type { FarmScope } from '@/database/context';

import { HAS_SUBJECT, listReadingsWhere, type ReadingSummary } from './readingRepository';

/** The unresolved readings that have one type, status and subject. */
export interface OpenProblem {
  latestReading: ReadingSummary;
  reportCount: number;
  firstDate: CalendarDate;
}

type ProblemKey = Pick<ReadingSummary, 'type' | 'score' | 'status' | 'subjectId' | 'resolvedAt'>;

/** Returns urgent problems first, then the newest. Leaves out animals that have left the herd. */
export async function listOpenProblems(scope: FarmScope): Promise<OpenProblem[]> {
  const groups = await scope.database.getAll<Omit<OpenProblem, 'latestReading'> & { id: string }>(
    `SELECT count(*) AS reportCount, min(date) AS firstDate,
       json_group_array(readings.id ORDER BY takenAt DESC, readings.id DESC) ->> 0 AS id
     FROM readings INDEXED BY readingsWithOpenProblem
     LEFT JOIN animals ON animals.id = animalId
     LEFT JOIN animals AS survivors ON survivors.id = animals.survivorId
     WHERE readings.farmId = :farmId AND isOpenProblem
       AND (animalId IS NULL OR survivors.status = 'active')
     GROUP BY type, readings.status, coalesce(survivors.id, subjectId)`,
    { farmId: scope.farmId },
  );
  const groupsById = keyBy(groups, (group) => group.id);
  const readings = await listReadingsWhere(
    scope,
    'readings.id IN (SELECT value FROM json_each(:readingIds))',
    { readingIds: JSON.stringify(Object.keys(groupsById)) },
  );
  return partition(readings, (reading) => getReadingSeverity(reading) === 'urgent')
    .flat()
    .map((latestReading) => {
      const { reportCount = 1, firstDate = latestReading.date } =
        groupsById[latestReading.id] ?? {};
      return { latestReading, reportCount, firstDate };
    });
}

/** Returns the reports of one problem: the open ones, or those that were resolved together. */
export function listProblemReports(
  scope: FarmScope,
  { type, score, status, subjectId, resolvedAt }: ProblemKey,
): Promise<ReadingSummary[]> {
  // The unary plus makes the planner use the index on subjectId, not the one on type.
  return listReadingsWhere(
    scope,
    `${HAS_SUBJECT} AND +type = :type AND score IS :score AND readings.status IS :status
     AND resolvedAt IS :resolvedAt`,
    { type, score, status, subjectId, resolvedAt },
  );
}
